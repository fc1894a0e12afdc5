import type { Database } from '@/repositories/database';
import { isWithinFolder, loadProjectTree } from '@/repositories/projectTree';
import type { Project } from '@/shared/api/generated';
import { UserFacingError } from '@/shared/utils/UserFacingError';
import { addElements, createCardWithTodo } from './cards';
import { createEntity, updateEntity, type NewEntity } from './entities';
import { PROJECT_TEMPLATES, type ProjectTemplateName } from './projectTemplates';
import { addSheet } from './sheets';

export function createProject(
  database: Database,
  {
    templateName = 'blank',
    ...fields
  }: NewEntity<'project'> & { templateName?: ProjectTemplateName },
): Promise<Project> {
  return database.runTransaction(async (transaction) => {
    const project = await createEntity(transaction, 'project', fields);
    for (const { todoTitles = [], elements = [], ...sheetFields } of PROJECT_TEMPLATES[
      templateName
    ]) {
      const sheet = await addSheet(transaction, { projectId: project.id, ...sheetFields });
      await addElements(transaction, sheet.id, elements);
      for (const title of todoTitles)
        await createCardWithTodo(transaction, { sheetId: sheet.id, title });
    }
    return project;
  });
}

export function markProjectOpened(database: Database, projectId: string): Promise<Project> {
  return updateEntity(database, 'project', projectId, { lastOpenedAt: new Date().toISOString() });
}

export async function setArchived(
  database: Database,
  entityType: 'folder' | 'project' | 'sheet',
  entityId: string,
  isArchived: boolean,
): Promise<void> {
  await updateEntity(database, entityType, entityId, {
    archivedAt: isArchived ? new Date().toISOString() : null,
  });
}

export function moveFolder(
  database: Database,
  folderId: string,
  parentId: string | null,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (isWithinFolder(await loadProjectTree(transaction), parentId, folderId))
      throw new UserFacingError("A folder can't go inside itself.");
    await updateEntity(transaction, 'folder', folderId, { parentId });
  });
}
