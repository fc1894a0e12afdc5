// Storage of any synced entity. Local edits go through services/commands, which also fill the outbox.
import type { Entity, EntityType } from '@/shared/api/entities';
import type { Database, Transaction } from './database';
import { ENTITY_TABLES } from './schema/entities';
import { tombstones } from './schema/local';
import { deleteSearchEntries, saveSearchEntries } from './searchIndex';
import { isAnyOf, selectRows, upsertRows } from './tableRows';

/** Returns the entities that exist among `entityIds`, those in Trash included, in no particular order. */
export async function findEntities<Type extends EntityType>(
  database: Database,
  entityType: Type,
  entityIds: string[],
): Promise<Entity<Type>[]> {
  const rows: Entity[] = await selectRows(database, ENTITY_TABLES[entityType], 'id', entityIds);
  // ENTITY_TABLES pairs each table with its entity, which TypeScript cannot follow through `Type`.
  return rows as Entity<Type>[];
}

export async function findEntity<Type extends EntityType>(
  database: Database,
  entityType: Type,
  entityId: string,
): Promise<Entity<Type> | null> {
  const [entity] = await findEntities(database, entityType, [entityId]);
  return entity ?? null;
}

export async function listEntityIds(database: Database, entityType: EntityType): Promise<string[]> {
  const table = ENTITY_TABLES[entityType];
  const rows = await database.orm.select({ id: table.id }).from(table);
  return rows.map((row) => row.id);
}

/** Returns those of `entityIds` that were purged, and so cannot be created again. */
export async function findPurgedIds(
  database: Database,
  entityType: EntityType,
  entityIds: string[],
): Promise<Set<string>> {
  const rows = await selectRows(database, tombstones, 'entityId', entityIds);
  return new Set(rows.filter((row) => row.entityType === entityType).map((row) => row.entityId));
}

/** Like `saveEntityRows`, for a write that changes nothing on screen and so reloads no query. */
export async function saveEntityRowsSilently<Type extends EntityType>(
  transaction: Transaction,
  entityType: Type,
  entities: Entity<Type>[],
): Promise<void> {
  await upsertRows<(typeof ENTITY_TABLES)[EntityType]>(
    transaction,
    ENTITY_TABLES[entityType],
    entities,
  );
  await saveSearchEntries(transaction, entityType, entities);
}

/** Writes whole rows and their search text. */
export async function saveEntityRows<Type extends EntityType>(
  transaction: Transaction,
  entityType: Type,
  entities: Entity<Type>[],
): Promise<void> {
  if (entities.length === 0) return;
  await saveEntityRowsSilently(transaction, entityType, entities);
  transaction.changedTopics.add(entityType);
}

/** Replaces rows and their search text with tombstones. */
export async function deleteEntityRows(
  transaction: Transaction,
  entityType: EntityType,
  entityIds: string[],
): Promise<void> {
  if (entityIds.length === 0) return;
  const table = ENTITY_TABLES[entityType];
  await transaction.orm.delete(table).where(isAnyOf(table.id, entityIds));
  await upsertRows(
    transaction,
    tombstones,
    entityIds.map((entityId) => ({ entityType, entityId })),
  );
  await deleteSearchEntries(transaction, entityType, entityIds);
  transaction.changedTopics.add(entityType);
}

/** Forgets every revision and tombstone, which mean nothing to a server restored from a backup. */
export async function resetEntityRevisions({ orm }: Transaction): Promise<void> {
  for (const table of Object.values(ENTITY_TABLES)) await orm.update(table).set({ revision: 0 });
  await orm.delete(tombstones);
}
