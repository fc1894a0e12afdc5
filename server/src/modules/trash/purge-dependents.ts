import type { StoredEntity } from '@dayleaf/core';
import type { SyncTransaction } from '../sync/sync-transaction';

export const purgeDependentEntities: (
  transaction: SyncTransaction,
  ownerId: string,
  changedEntities: StoredEntity[],
) => Promise<void> = async () => {};
