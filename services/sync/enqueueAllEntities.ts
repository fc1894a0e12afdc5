import { ENTITY_TYPES, MAX_PUSH_BATCH_SIZE } from '@dayleaf/core';
import { requeueAttachments } from '@/repositories/attachments';
import type { Transaction } from '@/repositories/database';
import { findEntities, listEntityIds, resetEntityRevisions } from '@/repositories/entities';
import { splitIntoChunks } from '@/shared/utils/collections';
import { enqueueMutations } from './enqueueMutations';

/** Queues every local row and attachment, for a server that has lost part of its history. */
export async function enqueueAllEntities(transaction: Transaction): Promise<void> {
  await resetEntityRevisions(transaction);
  await requeueAttachments(transaction, 'uploaded');

  for (const entityType of ENTITY_TYPES) {
    for (const entityIds of splitIntoChunks(
      await listEntityIds(transaction, entityType),
      MAX_PUSH_BATCH_SIZE,
    )) {
      const entities = await findEntities(transaction, entityType, entityIds);
      // Each row keeps its own updatedAt, so it loses to anything newer on the server.
      const changes = entities.map(({ id, ownerId, revision, updatedAt, ...changedFields }) => ({
        entityId: id,
        changedFields,
        updatedAt,
        baseRevision: 0,
      }));
      await enqueueMutations(transaction, entityType, changes);
    }
  }
}
