import type { StoredEntity } from '@dayleaf/core';
import type { AppContext } from '../../context';
import type { SyncTransaction } from '../sync/sync-transaction';
import { listSharedProjectsInTrash } from './project-repository';
import { updateSharingFields } from './sharing-fields';
import { deleteRevokedTransfers } from './transfer-repository';
import { notifyParticipants } from './transfer-service';

const UNSHARED_FIELDS = { isPublic: false, shareSlug: null, pendingTransferTo: null };

/** Ends the public link and the offer of each project that a push trashed or purged. */
export async function revokeSharingOfRemovedProjects(
  context: AppContext,
  transaction: SyncTransaction,
  ownerId: string,
  changedEntities: StoredEntity[],
): Promise<void> {
  const { executor } = transaction;
  const containers = changedEntities.filter(
    ({ entityType }) => entityType === 'project' || entityType === 'folder',
  );
  if (containers.length === 0) return;

  // An offline device sends a deletion and its restore in one push, which must revoke all the same.
  const trashedIds = containers
    .filter((entity) => entity.fields?.deletedAt)
    .map((entity) => entity.entityId);
  for (const project of await listSharedProjectsInTrash(executor, ownerId, trashedIds))
    await updateSharingFields(transaction, project, UNSHARED_FIELDS);
  await notifyParticipants(context, transaction, await deleteRevokedTransfers(executor, ownerId));
}
