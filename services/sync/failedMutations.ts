import { requeueAttachments } from '@/repositories/attachments';
import type { Database } from '@/repositories/database';
import { findEntity } from '@/repositories/entities';
import { deleteMutations, listFailedMutations, type OutboxMutation } from '@/repositories/outbox';
import { getCurrentValues } from '@/services/commands/changedFields';
import type { Entity } from '@/shared/api/entities';
import { enqueueMutations } from './enqueueMutations';

export interface FailedChange {
  mutation: OutboxMutation;
  /** Null once the entity is purged. */
  entity: Entity | null;
}

export async function listFailedChanges(database: Database): Promise<FailedChange[]> {
  const mutations = await listFailedMutations(database);
  return Promise.all(
    mutations.map(async (mutation) => ({
      mutation,
      entity: await findEntity(database, mutation.entityType, mutation.entityId),
    })),
  );
}

/** Queues each rejected edit again with its fields' current values, and each rejected file. */
export function retryRejectedChanges(database: Database): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await requeueAttachments(transaction, 'rejected');
    for (const { mutation, entity } of await listFailedChanges(transaction)) {
      if (mutation.state !== 'rejected') continue;
      const { entityType, entityId, updatedAt, baseRevision } = mutation;
      const changedFields = entity
        ? getCurrentValues(entityType, entity, mutation.changedFields)
        : mutation.changedFields;
      await enqueueMutations(transaction, entityType, [
        { entityId, changedFields, updatedAt, baseRevision },
      ]);
    }
  });
}

export function dismissFailedChange(database: Database, mutationId: string): Promise<void> {
  return database.runTransaction((transaction) => deleteMutations(transaction, [mutationId]));
}
