import {
  EXPIRING_TYPES,
  getAttachmentCutoff,
  getTrashCutoff,
  type EntityBatch,
} from '@dayleaf/core/trash';
import type { AppContext } from '../../context';
import { runSyncTransaction, type SyncTransaction } from '../sync/sync-transaction';
import {
  deleteUnreferencedAttachments,
  listAttachmentIdsCreatedBefore,
} from './attachment-references';
import { purgeWithDependents } from './purge-dependents';
import { listExpiredIds, listPurgeableOwnerIds } from './repository';

async function purgeAccountTrash(
  transaction: SyncTransaction,
  ownerId: string,
  now: string,
): Promise<void> {
  const { executor } = transaction;
  const roots: EntityBatch[] = [];
  for (const entityType of EXPIRING_TYPES) {
    const entityIds = await listExpiredIds(executor, ownerId, entityType, getTrashCutoff(now));
    roots.push({ entityType, entityIds });
  }
  await purgeWithDependents(transaction, ownerId, roots);

  const oldIds = await listAttachmentIdsCreatedBefore(executor, ownerId, getAttachmentCutoff(now));
  await deleteUnreferencedAttachments(executor, ownerId, oldIds);
}

/** The daily job. Each account has its own transaction, and one that fails is retried the next day. */
export async function purgeExpiredTrash(context: AppContext): Promise<void> {
  const now = new Date().toISOString();
  for (const ownerId of await listPurgeableOwnerIds(context.database, getTrashCutoff(now))) {
    try {
      await runSyncTransaction(context, [ownerId], (transaction) =>
        purgeAccountTrash(transaction, ownerId, now),
      );
    } catch (error) {
      context.logger.error({ err: error, ownerId }, 'Trash purge failed');
    }
  }
}
