import type { Database } from '@/repositories/database';
import { findEntity } from '@/repositories/entities';
import { createEntity } from '@/services/commands/entities';
import { PROJECT_COLORS } from '@/shared/constants/projectColors';
import { groupBy, splitIntoChunks } from '@/shared/utils/collections';
import type { ReportProgress } from '@/shared/utils/progress';
import { createMissingEntities, findExistingIds, resolveEntityIds } from './importIds';
import { createCardWriter, type CardWriter } from './saveCards';
import type { ImportedItem, ImportedProject, ParsedImport } from './types';

const CHUNK_SIZE = 500;

export interface ImportResult {
  addedItemCount: number;
  addedProjectCount: number;
}

async function resolveEntityId(
  database: Database,
  entityType: 'folder' | 'project',
  sourceId: string,
): Promise<string> {
  return (await resolveEntityIds(database, entityType, [sourceId]))(sourceId);
}

/** Returns null for a folder in Trash, which would hide a project that is put in it. */
async function saveFolder(database: Database, name: string): Promise<string | null> {
  const id = await resolveEntityId(database, 'folder', name);
  const folder =
    (await findEntity(database, 'folder', id)) ??
    (await createEntity(database, 'folder', { id, name }));
  return folder.deletedAt ? null : id;
}

function saveProject(
  database: Database,
  project: ImportedProject,
  projectIndex: number,
): Promise<{ isNew: boolean; cardWriter: CardWriter }> {
  return database.runTransaction(async (transaction) => {
    const id = await resolveEntityId(transaction, 'project', project.id);
    const cardWriter = createCardWriter(id, project);
    if (await findEntity(transaction, 'project', id)) return { isNew: false, cardWriter };

    await createEntity(transaction, 'project', {
      id,
      title: project.title,
      color: PROJECT_COLORS[projectIndex % PROJECT_COLORS.length],
      folderId: project.folderName && (await saveFolder(transaction, project.folderName)),
      archivedAt: project.isArchived ? new Date().toISOString() : null,
    });
    await cardWriter.createFirstSheet(transaction);
    return { isNew: true, cardWriter };
  });
}

/** Returns the number of `items` that were new. */
function saveItems(
  database: Database,
  items: ImportedItem[],
  cardWriter: CardWriter | undefined,
): Promise<number> {
  return database.runTransaction(async (transaction) => {
    const sourceIds = items.flatMap((item) => [item.id, ...item.linkedItemIds]);
    const getItemId = await resolveEntityIds(transaction, 'item', sourceIds);
    const newItems = items.map(({ projectId: _projectId, ...item }) => ({
      ...item,
      id: getItemId(item.id),
      linkedItemIds: item.linkedItemIds.map(getItemId),
      // Lists that sort by the last edit then keep the order that the source had.
      updatedAt: item.createdAt,
    }));
    const addedCount = await createMissingEntities(transaction, 'item', newItems);
    await cardWriter?.addCards(
      transaction,
      newItems.map(({ id }) => id),
    );
    return addedCount;
  });
}

/** Returns how many of `items` an earlier import has added. */
export async function countImportedItems(
  database: Database,
  items: ImportedItem[],
  reportProgress?: ReportProgress,
): Promise<number> {
  let importedCount = 0;
  const chunks = splitIntoChunks(
    items.map(({ id }) => id),
    CHUNK_SIZE,
  );
  for (const [index, sourceIds] of chunks.entries()) {
    await reportProgress?.(index / chunks.length);
    const getItemId = await resolveEntityIds(database, 'item', sourceIds);
    importedCount += (await findExistingIds(database, 'item', sourceIds.map(getItemId))).size;
  }
  return importedCount;
}

/**
 * Adds what the account doesn't have yet and changes no existing row. Each chunk commits by
 * itself, so an interrupted import is finished by running it again.
 */
export async function saveImport(
  database: Database,
  { projects, items }: ParsedImport,
  reportProgress?: ReportProgress,
): Promise<ImportResult> {
  const result: ImportResult = { addedItemCount: 0, addedProjectCount: 0 };
  const cardWritersByProjectId = new Map<string | null, CardWriter>();
  for (const [index, project] of projects.entries()) {
    const { isNew, cardWriter } = await saveProject(database, project, index);
    cardWritersByProjectId.set(project.id, cardWriter);
    if (isNew) result.addedProjectCount += 1;
  }

  let savedCount = 0;
  for (const [projectId, projectItems] of groupBy(items, (item) => item.projectId)) {
    for (const chunk of splitIntoChunks(projectItems, CHUNK_SIZE)) {
      await reportProgress?.(savedCount / items.length);
      result.addedItemCount += await saveItems(
        database,
        chunk,
        cardWritersByProjectId.get(projectId),
      );
      savedCount += chunk.length;
    }
  }
  return result;
}
