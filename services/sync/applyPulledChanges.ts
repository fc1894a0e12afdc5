import { applyChangedFields } from '@dayleaf/core';
import { dequal } from 'dequal';
import type { Transaction } from '@/repositories/database';
import {
  deleteEntityRows,
  findEntities,
  saveEntityRows,
  saveEntityRowsSilently,
} from '@/repositories/entities';
import { replaceHiddenChanges } from '@/repositories/hiddenChanges';
import { getUnappliedMutations } from '@/repositories/outbox';
import type { Entity, EntityType } from '@/shared/api/entities';
import type { EntityChange } from '@/shared/api/generated';
import { groupBy } from '@/shared/utils/collections';

/** Returns whether `entities` only echo this device's own edits, with the server's revision and clock. */
async function isEcho(
  transaction: Transaction,
  entityType: EntityType,
  entities: Entity[],
): Promise<boolean> {
  const storedEntities = await findEntities(
    transaction,
    entityType,
    entities.map(({ id }) => id),
  );
  const storedById = new Map(storedEntities.map((entity) => [entity.id, entity]));
  return entities.every((entity) => {
    const { id, revision, createdAt, updatedAt } = entity;
    return dequal(entity, { ...storedById.get(id), revision, createdAt, updatedAt });
  });
}

async function applyChangesOfType(
  transaction: Transaction,
  entityType: EntityType,
  changes: EntityChange[],
): Promise<void> {
  const pulledIds = changes.map((change) => change.entityId);
  const mutationsByEntityId = await getUnappliedMutations(transaction, entityType, pulledIds);
  const entities: Entity[] = [];
  const purgedIds: string[] = [];
  const hiddenChanges = changes.filter((change) => mutationsByEntityId.has(change.entityId));

  for (const { entityId, entity: pulledEntity } of changes) {
    const localMutations = mutationsByEntityId.get(entityId) ?? [];
    if (
      pulledEntity === null ||
      localMutations.some((mutation) => mutation.operation === 'purge')
    ) {
      // Unsent text stays in the outbox, and the server turns it into a recovered copy.
      purgedIds.push(entityId);
      continue;
    }
    let entity = pulledEntity;
    for (const { changedFields, updatedAt } of localMutations)
      entity = applyChangedFields(entityType, entity, { ...changedFields, updatedAt });
    entities.push(entity);
  }

  if (await isEcho(transaction, entityType, entities))
    await saveEntityRowsSilently(transaction, entityType, entities);
  else await saveEntityRows(transaction, entityType, entities);
  await deleteEntityRows(transaction, entityType, purgedIds);
  await replaceHiddenChanges(transaction, pulledIds, hiddenChanges);
}

/** Stores pulled rows. Local fields that the server has not applied stay over the pulled ones. */
export async function applyPulledChanges(
  transaction: Transaction,
  changes: EntityChange[],
): Promise<void> {
  for (const [entityType, changesOfType] of groupBy(changes, (change) => change.entityType)) {
    await applyChangesOfType(transaction, entityType, changesOfType);
  }
}
