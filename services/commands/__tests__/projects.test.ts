import { createId } from '@dayleaf/core';
import { createBoardFixture } from '@/dev/testing/createBoardFixture';
import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { loadProjectSummary } from '@/repositories/projectSummary';
import { listActiveProjects, loadProjectTree } from '@/repositories/projectTree';
import { listProjectSheets } from '@/repositories/sheets';
import { addCard } from '../cards';
import { createEntity, deleteEntity, updateEntity } from '../entities';
import { completeItem } from '../items';
import { createProject, moveFolder, setArchived } from '../projects';
import { moveSheet } from '../sheets';

async function createNestedFolders() {
  const database = await createTestDatabase();
  const parent = await createEntity(database, 'folder', { name: 'Parent' });
  const child = await createEntity(database, 'folder', { name: 'Child', parentId: parent.id });
  await createProject(database, { title: 'Lisbon', folderId: child.id });
  return { database, parent, child };
}

it.each([
  ['blank', 1, 0],
  ['trip', 3, 5],
  ['goal', 2, 4],
])(
  'creates a %s project with %i sheets and %i to-dos',
  async (templateName, sheetCount, openCount) => {
    const database = await createTestDatabase();

    const project = await createProject(database, { title: 'Lisbon', templateName });

    expect(await loadProjectSummary(database, project.id)).toMatchObject({ sheetCount, openCount });
  },
);

it('counts a to-do on two sheets once', async () => {
  const { database, project, otherSheetId, cards } = await createBoardFixture(['A', 'B']);
  await completeItem(database, cards[0].itemId);

  await addCard(database, { sheetId: otherSheetId, itemId: cards[1].itemId });

  expect(await loadProjectSummary(database, project.id)).toMatchObject({
    openCount: 1,
    doneCount: 1,
    nextTodos: [{ title: 'B' }],
  });
});

it('moves a sheet one tab to the right', async () => {
  const { database, project, sheetId } = await createBoardFixture([]);

  await moveSheet(database, sheetId, 1);

  expect(await listProjectSheets(database, project.id)).toMatchObject([
    { title: 'Ideas' },
    { title: 'Plan' },
  ]);
});

it('refuses to move a folder into its own descendant', async () => {
  const { database, parent, child } = await createNestedFolders();

  await expect(moveFolder(database, parent.id, child.id)).rejects.toThrow('inside itself');
});

it('shows one folder of a cycle at the root', async () => {
  const { database, parent, child } = await createNestedFolders();

  await updateEntity(database, 'folder', parent.id, { parentId: child.id });

  const { folders } = await loadProjectTree(database);
  expect(folders.filter((folder) => folder.parentId === null)).toHaveLength(1);
});

it('shows a project whose folder is missing at the root', async () => {
  const database = await createTestDatabase();

  await createProject(database, { title: 'Lisbon', folderId: createId() });

  expect((await loadProjectTree(database)).projects).toMatchObject([{ folderId: null }]);
});

it('hides everything inside a folder in Trash', async () => {
  const { database, parent } = await createNestedFolders();

  await deleteEntity(database, 'folder', parent.id);

  expect(await loadProjectTree(database)).toEqual({ folders: [], projects: [] });
});

it('treats a project inside an archived folder as archived', async () => {
  const { database, parent } = await createNestedFolders();

  await setArchived(database, 'folder', parent.id, true);

  expect(listActiveProjects(await loadProjectTree(database))).toEqual([]);
});
