import { MAX_SHEET_ELEMENT_COUNT } from '@dayleaf/core';
import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { listEntities } from '@/dev/testing/dataFixtures';
import { countSheetElements } from '@/repositories/sheetContent';
import { purgeEntities } from '@/services/commands/entities';
import { updateItem } from '@/services/commands/items';
import { saveImport } from '../saveImport';
import { createTickTickCsv, createTodoistCsv, createTrelloJson, parseText } from './importFixtures';

const ONE_CARD = parseText(createTrelloJson([{}]));

async function createImportedDatabase(content = ONE_CARD) {
  const database = await createTestDatabase();
  await saveImport(database, content);
  return { database, items: await listEntities(database, 'item') };
}

it("puts each item on a sheet of its project, inside the project's folder", async () => {
  const { database, items } = await createImportedDatabase(
    parseText(createTickTickCsv({ 'Folder Name': 'Home' })),
  );

  const [folder] = await listEntities(database, 'folder');
  const [project] = await listEntities(database, 'project');
  const [sheet] = await listEntities(database, 'sheet');
  expect([project.folderId, sheet.projectId]).toEqual([folder.id, project.id]);
  expect(await listEntities(database, 'boardElement')).toMatchObject([
    { sheetId: sheet.id, itemId: items[0].id },
  ]);
});

it('keeps two tasks with the same title apart', async () => {
  const { items } = await createImportedDatabase(parseText(createTodoistCsv({}, {})));

  expect(items).toHaveLength(2);
});

it('adds only what is new in a later export', async () => {
  const { database } = await createImportedDatabase();

  const result = await saveImport(database, parseText(createTrelloJson([{}, { name: 'Water' }])));

  expect(result).toEqual({ addedItemCount: 1, addedProjectCount: 0 });
  expect(await listEntities(database, 'boardElement')).toHaveLength(2);
});

it('leaves an item that was edited after an earlier import', async () => {
  const { database, items } = await createImportedDatabase();
  await updateItem(database, items[0].id, { title: 'Sow beans' });

  await saveImport(database, ONE_CARD);

  expect(await listEntities(database, 'item')).toMatchObject([{ title: 'Sow beans' }]);
});

it('imports an item that was deleted forever once, under a new id', async () => {
  const { database, items } = await createImportedDatabase();
  await purgeEntities(database, 'item', [items[0].id]);

  await saveImport(database, ONE_CARD);
  await saveImport(database, ONE_CARD);

  expect(await listEntities(database, 'item')).toEqual([
    expect.not.objectContaining({ id: items[0].id }),
  ]);
});

it('continues a board that is too large for one sheet on a second', async () => {
  const cards = Array.from({ length: MAX_SHEET_ELEMENT_COUNT + 1 }, () => ({}));

  const { database } = await createImportedDatabase(parseText(createTrelloJson(cards)));

  const sheets = (await listEntities(database, 'sheet')).sort(
    (left, right) => left.order - right.order,
  );
  expect(await Promise.all(sheets.map(({ id }) => countSheetElements(database, id)))).toEqual([
    MAX_SHEET_ELEMENT_COUNT,
    1,
  ]);
});
