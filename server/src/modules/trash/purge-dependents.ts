import { ENTITY_TYPES, type EntityType, type StoredEntity } from '@dayleaf/core';
import { collectDependents, ENTITY_RELATIONS, type EntityBatch } from '@dayleaf/core/trash';
import { applyMutations } from '../sync/apply-mutations';
import { applyServerChanges } from '../sync/server-changes';
import type { SyncTransaction } from '../sync/sync-transaction';
import {
  deleteUnreferencedAttachments,
  listReferencedAttachmentIds,
} from './attachment-references';
import { listChildIds, listOrphanIds } from './repository';

const PURGE_DEVICE_ID = 'server-purge';

interface PurgeOptions {
  /** Keeps the text of each purged row as a recovered copy. */
  recoversText?: boolean;
}

function selectIdsOfType(entities: StoredEntity[], entityType: EntityType): string[] {
  return entities
    .filter((entity) => entity.entityType === entityType)
    .map((entity) => entity.entityId);
}

function listDependents(
  { executor }: SyncTransaction,
  ownerId: string,
  roots: EntityBatch[],
): Promise<EntityBatch[]> {
  return collectDependents(roots, (relation, parentIds) =>
    listChildIds(executor, ownerId, relation, parentIds),
  );
}

async function purgeBatches(
  transaction: SyncTransaction,
  ownerId: string,
  batches: EntityBatch[],
  { recoversText }: PurgeOptions = {},
): Promise<void> {
  const purge = {
    operation: 'purge',
    changedFields: {},
    deviceId: PURGE_DEVICE_ID,
    // A purge recovers the text written after its base revision.
    baseRevision: recoversText ? 0 : Infinity,
    updatedAt: new Date().toISOString(),
  } as const;
  const mutations = batches.flatMap(({ entityType, entityIds }) =>
    entityIds.map((entityId) => ({ ...purge, entityType, entityId })),
  );
  const attachmentIds = await listReferencedAttachmentIds(transaction.executor, ownerId, mutations);
  await applyMutations(transaction, ownerId, mutations);
  await deleteUnreferencedAttachments(transaction.executor, ownerId, attachmentIds);
}

/** Purges `roots`, the rows that depend on them, and the attachments that only they reference. */
export async function purgeWithDependents(
  transaction: SyncTransaction,
  ownerId: string,
  roots: EntityBatch[],
  options?: PurgeOptions,
): Promise<void> {
  const dependents = await listDependents(transaction, ownerId, roots);
  await purgeBatches(transaction, ownerId, [...roots, ...dependents], options);
}

/**
 * Handles rows that a stale device wrote into a purged parent, where nobody could ever see them.
 * Returns the ids of those that cannot move to the root, and so are purged.
 */
async function resolveOrphans(
  transaction: SyncTransaction,
  ownerId: string,
  entities: StoredEntity[],
): Promise<Set<string>> {
  const purgedIds = new Set<string>();
  for (const relation of ENTITY_RELATIONS) {
    const entityType = relation.childType;
    const childIds = selectIdsOfType(
      entities.filter(({ fields }) => fields?.[relation.parentField]),
      entityType,
    );
    if (childIds.length === 0) continue;

    const entityIds = await listOrphanIds(transaction.executor, ownerId, relation, childIds);
    if (relation.isParentOptional) {
      const changedFields = { [relation.parentField]: null };
      const changes = entityIds.map((entityId) => ({ entityType, entityId, changedFields }));
      await applyServerChanges(transaction, ownerId, changes);
    } else {
      await purgeWithDependents(transaction, ownerId, [{ entityType, entityIds }], {
        recoversText: true,
      });
      for (const entityId of entityIds) purgedIds.add(entityId);
    }
  }
  return purgedIds;
}

/** Completes the purges among the `changedEntities` of a push, and returns the ids of purged orphans. */
export async function purgeDependentEntities(
  transaction: SyncTransaction,
  ownerId: string,
  changedEntities: StoredEntity[],
): Promise<Set<string>> {
  const purgedEntities = changedEntities.filter((entity) => entity.fields === null);
  const roots = ENTITY_TYPES.map((entityType) => ({
    entityType,
    entityIds: selectIdsOfType(purgedEntities, entityType),
  }));
  await purgeBatches(transaction, ownerId, await listDependents(transaction, ownerId, roots));
  return resolveOrphans(transaction, ownerId, changedEntities);
}
