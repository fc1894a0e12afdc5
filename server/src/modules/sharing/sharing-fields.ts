import type { Project } from '../sync/entities/board';
import { applyServerChanges } from '../sync/server-changes';
import type { SyncTransaction } from '../sync/sync-transaction';

/** Writes the fields of `project` that a push cannot, and so sends them to the owner's devices. */
export function updateSharingFields(
  transaction: SyncTransaction,
  project: Pick<Project, 'ownerId' | 'id'>,
  changedFields: Partial<Pick<Project, 'isPublic' | 'shareSlug' | 'pendingTransferTo'>>,
): Promise<void> {
  return applyServerChanges(transaction, project.ownerId, [
    { entityType: 'project', entityId: project.id, changedFields },
  ]);
}
