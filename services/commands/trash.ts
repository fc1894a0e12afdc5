import { collectDependents, type EntityBatch } from '@dayleaf/core/trash';
import type { Database } from '@/repositories/database';
import { isFolderVisible, listChildIds, type TrashEntryKey } from '@/repositories/trash';
import { getEntity, purgeEntities, updateEntity } from './entities';

/** Returns `folderId`, or null for the root when that folder is in Trash or gone. */
async function getRestoreFolderId(
  database: Database,
  folderId: string | null,
): Promise<string | null> {
  return folderId !== null && (await isFolderVisible(database, folderId)) ? folderId : null;
}

/** Makes an entry visible again. A sheet brings back its project, without which it cannot be opened. */
export function restoreFromTrash(
  database: Database,
  { entityType, entityId }: TrashEntryKey,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (entityType === 'folder') {
      const folder = await getEntity(transaction, 'folder', entityId);
      const parentId = await getRestoreFolderId(transaction, folder.parentId);
      await updateEntity(transaction, 'folder', entityId, { parentId });
    } else if (entityType === 'project') {
      const project = await getEntity(transaction, 'project', entityId);
      const folderId = await getRestoreFolderId(transaction, project.folderId);
      await updateEntity(transaction, 'project', entityId, { folderId });
    } else if (entityType === 'sheet') {
      const { projectId } = await getEntity(transaction, 'sheet', entityId);
      await restoreFromTrash(transaction, { entityType: 'project', entityId: projectId });
    }
    await updateEntity(transaction, entityType, entityId, { deletedAt: null });
  });
}

/** Purges `roots` and the rows that depend on them. */
export function purgeWithDependents(database: Database, roots: EntityBatch[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const dependents = await collectDependents(roots, (relation, parentIds) =>
      listChildIds(transaction, relation, parentIds),
    );
    // Children go first: each purge then reaches the server with its own base revision, which
    // recovers text that this device never saw, before the server's cascade would discard it.
    for (const { entityType, entityIds } of [...roots, ...dependents].reverse())
      await purgeEntities(transaction, entityType, entityIds);
  });
}
