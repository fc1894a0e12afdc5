import { deriveId } from '@dayleaf/core';
import type { Database } from '@/repositories/database';
import { findEntities } from '@/repositories/entities';
import { getReplacementIds } from '@/repositories/purgedIds';
import { createEntities, type NewEntity } from '@/services/commands/entities';
import type { EntityType } from '@/shared/api/entities';

/** Returns a function from each of `sourceIds` to its entity id, which is the same on every import. */
export async function resolveEntityIds(
  database: Database,
  entityType: EntityType,
  sourceIds: string[],
): Promise<(sourceId: string) => string> {
  // JSON escapes lone surrogates, which the uuid package cannot encode.
  const derivedIds = new Map(
    sourceIds.map((sourceId) => [
      sourceId,
      deriveId(database.accountId, JSON.stringify([entityType, sourceId])),
    ]),
  );
  const replacementIds = await getReplacementIds(database, [...derivedIds.values()]);
  return function getEntityId(sourceId) {
    const id = derivedIds.get(sourceId);
    if (id === undefined)
      throw new RangeError(`sourceId of a ${entityType} is not among sourceIds`);
    return replacementIds.get(id) ?? id;
  };
}

export async function findExistingIds(
  database: Database,
  entityType: EntityType,
  entityIds: string[],
): Promise<Set<string>> {
  const entities = await findEntities(database, entityType, entityIds);
  return new Set(entities.map(({ id }) => id));
}

/** Creates those of `entities` that don't exist, in Trash or elsewhere, and returns their number. */
export async function createMissingEntities<Type extends EntityType>(
  database: Database,
  entityType: Type,
  entities: (NewEntity<Type> & { id: string })[],
): Promise<number> {
  const existingIds = await findExistingIds(
    database,
    entityType,
    entities.map(({ id }) => id),
  );
  const missingEntities = entities.filter(({ id }) => !existingIds.has(id));
  await createEntities(database, entityType, missingEntities);
  return missingEntities.length;
}
