import {
  EXPIRING_TYPES,
  getAttachmentCutoff,
  getTrashCutoff,
  type EntityBatch,
} from '@dayleaf/core/trash';
import { listUnreferencedAttachments } from '@/repositories/attachmentReferences';
import { deleteAttachmentRows } from '@/repositories/attachments';
import type { Database } from '@/repositories/database';
import { findEntities } from '@/repositories/entities';
import { getSyncState } from '@/repositories/syncState';
import { listExpiredIds, type TrashEntryKey } from '@/repositories/trash';
import { getAttachmentPath, type AttachmentContext } from '@/services/attachments/attachmentStore';
import { purgeWithDependents } from '@/services/commands/trash';
import { groupBy } from '@/shared/utils/collections';

/** An `AccountSession` is one. */
type PurgeContext = Pick<AttachmentContext, 'database' | 'files'>;

/** Purges `roots`, then deletes the rows of the attachments that only they referenced, and returns those ids. */
async function purgeWithAttachments(database: Database, roots: EntityBatch[]): Promise<string[]> {
  if (roots.length === 0) return [];
  // An attachment that is unreferenced already may belong to an editor that has not saved yet.
  const unrelatedIds = new Set((await listUnreferencedAttachments(database)).map(({ id }) => id));
  await purgeWithDependents(database, roots);
  const releasedIds = (await listUnreferencedAttachments(database))
    .map(({ id }) => id)
    .filter((id) => !unrelatedIds.has(id));
  await deleteAttachmentRows(database, releasedIds);
  return releasedIds;
}

/** Deletes the rows of attachments that have long been unreferenced, and returns their ids. */
async function deleteAbandonedAttachments(
  database: Database,
  serverTimestamp: string,
): Promise<string[]> {
  // `createdAt` is the device's time, so both clocks must agree that the grace period is over.
  const cutoffs = [serverTimestamp, new Date().toISOString()].map(getAttachmentCutoff);
  const abandonedIds = (await listUnreferencedAttachments(database))
    .filter(({ createdAt }) => cutoffs.every((cutoff) => createdAt < cutoff))
    .map(({ id }) => id);
  await deleteAttachmentRows(database, abandonedIds);
  return abandonedIds;
}

/** Runs after the rows' deletion has committed, so that a row always has its bytes. */
async function deleteAttachmentFiles(
  { database, files }: PurgeContext,
  attachmentIds: string[],
): Promise<void> {
  for (const attachmentId of attachmentIds)
    await files.deleteFile(getAttachmentPath(database.accountId, attachmentId));
}

/** Skips an entry that another device has restored since `entries` was listed. */
export async function deleteForever(
  context: PurgeContext,
  entries: TrashEntryKey[],
): Promise<void> {
  const attachmentIds = await context.database.runTransaction(async (transaction) => {
    const roots: EntityBatch[] = [];
    for (const [entityType, group] of groupBy(entries, (entry) => entry.entityType)) {
      const entities = await findEntities(
        transaction,
        entityType,
        group.map((entry) => entry.entityId),
      );
      const entityIds = entities.filter((entity) => entity.deletedAt !== null).map(({ id }) => id);
      roots.push({ entityType, entityIds });
    }
    return purgeWithAttachments(transaction, roots);
  });
  await deleteAttachmentFiles(context, attachmentIds);
}

/**
 * Returns the last server time at which this device held everything that the server did. It is
 * null while a restore, or the server's own `deletedAt`, may still be waiting to be pulled.
 */
export async function getPurgeTimestamp(database: Database): Promise<string | null> {
  const syncState = await getSyncState(database);
  if (!syncState || syncState.hasUnpulledPush || syncState.cursor < syncState.latestRevision)
    return null;
  return syncState.serverTimestamp;
}

/** Purges what has expired by the server's clock. The device's clock can only postpone a purge. */
export async function purgeExpiredTrash(context: PurgeContext): Promise<void> {
  const attachmentIds = await context.database.runTransaction(async (transaction) => {
    const serverTimestamp = await getPurgeTimestamp(transaction);
    if (serverTimestamp === null) return [];

    const roots: EntityBatch[] = [];
    for (const entityType of EXPIRING_TYPES) {
      const entityIds = await listExpiredIds(
        transaction,
        entityType,
        getTrashCutoff(serverTimestamp),
      );
      if (entityIds.length > 0) roots.push({ entityType, entityIds });
    }
    return [
      ...(await purgeWithAttachments(transaction, roots)),
      ...(await deleteAbandonedAttachments(transaction, serverTimestamp)),
    ];
  });
  await deleteAttachmentFiles(context, attachmentIds);
}
