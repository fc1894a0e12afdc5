import type { EntityType, ResolvedMutation } from '@dayleaf/core';
import { applyMutations } from './apply-mutations';
import type { EntityByType } from './entities';
import type { SyncTransaction } from './sync-transaction';

const SERVER_DEVICE_ID = 'server';

/** A create or update of `changedFields`, or a purge when `changedFields` is null. */
export type ServerChange = {
  [Type in EntityType]: {
    entityType: Type;
    entityId: string;
    changedFields: Partial<EntityByType[Type]> | null;
  };
}[EntityType];

/**
 * Writes synced rows on the server's own authority: the changes are not validated, always win,
 * and may set server-owned fields. Devices receive them on their next pull.
 */
export async function applyServerChanges(
  transaction: SyncTransaction,
  ownerId: string,
  changes: ServerChange[],
): Promise<void> {
  const updatedAt = new Date().toISOString();
  const mutations = changes.map(({ entityType, entityId, changedFields }): ResolvedMutation => ({
    entityType,
    entityId,
    operation: changedFields === null ? 'purge' : 'upsert',
    changedFields: changedFields ?? {},
    deviceId: SERVER_DEVICE_ID,
    baseRevision: Infinity,
    updatedAt,
  }));
  for (const outcome of (await applyMutations(transaction, ownerId, mutations)).values()) {
    if (outcome.status === 'rejected') throw new Error(outcome.message);
  }
}
