import type { StoredEntity } from '@dayleaf/core';
import type { AppContext } from '../../context';
import type { SyncTransaction } from '../sync/sync-transaction';

export const revokeSharingOfRemovedProjects: (
  context: AppContext,
  transaction: SyncTransaction,
  ownerId: string,
  changedEntities: StoredEntity[],
) => Promise<void> = async () => {};
