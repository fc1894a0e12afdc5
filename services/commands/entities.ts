// Every local edit goes through these commands. Each writes the row, its search text and an
// outbox mutation in one transaction.
import {
  applyChangedFields,
  createId,
  ENTITY_DEFINITIONS,
  type REQUIRED_FIELDS,
} from '@dayleaf/core';
import type { Database } from '@/repositories/database';
import {
  deleteEntityRows,
  findEntities,
  findEntity,
  saveEntityRows,
} from '@/repositories/entities';
import { enqueueMutations, type LocalChange } from '@/services/sync/enqueueMutations';
import type { Entity, EntityType } from '@/shared/api/entities';
import { UserFacingError } from '@/shared/utils/UserFacingError';
import { getCurrentValues, selectChangedFields } from './changedFields';

const MISSING_ENTITY_MESSAGE = 'This is no longer in your notebook.';

type ServerOwnedField =
  'id' | 'ownerId' | 'revision' | 'updatedAt' | 'isPublic' | 'shareSlug' | 'pendingTransferTo';

export type EntityFields<Type extends EntityType> = Partial<Omit<Entity<Type>, ServerOwnedField>>;

export type NewEntity<Type extends EntityType> = EntityFields<Type> &
  Pick<Entity<Type>, (typeof REQUIRED_FIELDS)[Type][number] & keyof Entity<Type>> & {
    id?: string;
    /** For imported and restored rows, which keep the time of their last edit. */
    updatedAt?: string;
  };

interface UpdateOptions {
  /**
   * The entity's `revision` when an editor loaded its text. If another device's text has arrived
   * since, the server then keeps both.
   */
  baseRevision?: number;
}

export interface EntityUpdate<Type extends EntityType> extends UpdateOptions {
  entityId: string;
  fields: EntityFields<Type>;
}

/** Creates many entities with a constant number of statements. */
export function createEntities<Type extends EntityType>(
  database: Database,
  entityType: Type,
  newEntities: NewEntity<Type>[],
): Promise<Entity<Type>[]> {
  const now = new Date().toISOString();
  const creations = newEntities.map(({ id: entityId = createId(), updatedAt = now, ...fields }) => {
    const changedFields = Object.fromEntries(
      Object.entries(fields).filter(([, value]) => value !== undefined),
    );
    return { entityId, updatedAt, changedFields, baseRevision: 0 };
  });
  // NewEntity requires each field that has no default, so these rows are whole.
  const entities = creations.map(({ entityId, updatedAt, changedFields }) => {
    const metadata = {
      id: entityId,
      ownerId: database.accountId,
      revision: 0,
      createdAt: updatedAt,
      updatedAt,
      deletedAt: null,
    };
    return applyChangedFields(
      entityType,
      { ...ENTITY_DEFINITIONS[entityType].defaults, ...metadata },
      changedFields,
    ) as Entity<Type>;
  });

  return database.runTransaction(async (transaction) => {
    await saveEntityRows(transaction, entityType, entities);
    await enqueueMutations(transaction, entityType, creations);
    for (const { entityId, changedFields } of creations)
      transaction.edits.push({ entityType, entityId, previousFields: null, changedFields });
    return entities;
  });
}

export async function createEntity<Type extends EntityType>(
  database: Database,
  entityType: Type,
  newEntity: NewEntity<Type>,
): Promise<Entity<Type>> {
  const [entity] = await createEntities(database, entityType, [newEntity]);
  if (!entity) throw new Error(`createEntities returned no ${entityType}`);
  return entity;
}

/** Like `findEntity`, for a command that cannot go on without the entity. */
export async function getEntity<Type extends EntityType>(
  database: Database,
  entityType: Type,
  entityId: string,
): Promise<Entity<Type>> {
  const entity = await findEntity(database, entityType, entityId);
  if (!entity) throw new UserFacingError(MISSING_ENTITY_MESSAGE);
  return entity;
}

/**
 * Writes those fields of `updates` that differ from the stored values, with a constant number of
 * statements. `updates` have distinct ids, and the entities are returned in their order.
 */
export function updateEntities<Type extends EntityType>(
  database: Database,
  entityType: Type,
  updates: EntityUpdate<Type>[],
): Promise<Entity<Type>[]> {
  return database.runTransaction(async (transaction) => {
    const entityIds = updates.map((update) => update.entityId);
    const storedEntities = await findEntities(transaction, entityType, entityIds);
    const entitiesById = new Map(storedEntities.map((entity) => [entity.id, entity]));
    const updatedAt = new Date().toISOString();
    const changedEntities: Entity<Type>[] = [];
    const changes: LocalChange[] = [];

    const entities = updates.map(({ entityId, fields, baseRevision = Infinity }) => {
      const entity = entitiesById.get(entityId);
      if (!entity) throw new UserFacingError(MISSING_ENTITY_MESSAGE);
      const changedFields = selectChangedFields(entityType, entity, fields);
      if (Object.keys(changedFields).length === 0) return entity;

      const changedEntity = { ...applyChangedFields(entityType, entity, changedFields), updatedAt };
      const previousFields = getCurrentValues(entityType, entity, changedFields);
      changedEntities.push(changedEntity);
      changes.push({
        entityId,
        changedFields,
        updatedAt,
        baseRevision: Math.min(entity.revision, baseRevision),
      });
      transaction.edits.push({ entityType, entityId, previousFields, changedFields });
      return changedEntity;
    });

    await saveEntityRows(transaction, entityType, changedEntities);
    await enqueueMutations(transaction, entityType, changes);
    return entities;
  });
}

export async function updateEntity<Type extends EntityType>(
  database: Database,
  entityType: Type,
  entityId: string,
  fields: EntityFields<Type>,
  options: UpdateOptions = {},
): Promise<Entity<Type>> {
  const [entity] = await updateEntities(database, entityType, [{ entityId, fields, ...options }]);
  if (!entity) throw new Error(`updateEntities returned no ${entityType}`);
  return entity;
}

/** Sets `deletedAt`. A container's contents stay as they are, and are hidden through their ancestor. */
export async function deleteEntities(
  database: Database,
  entityType: EntityType,
  entityIds: string[],
): Promise<void> {
  const fields = { deletedAt: new Date().toISOString() };
  await updateEntities(
    database,
    entityType,
    entityIds.map((entityId) => ({ entityId, fields })),
  );
}

export function deleteEntity(
  database: Database,
  entityType: EntityType,
  entityId: string,
): Promise<void> {
  return deleteEntities(database, entityType, [entityId]);
}

/** Deletes forever, on this device and on the server. */
export function purgeEntities(
  database: Database,
  entityType: EntityType,
  entityIds: string[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const entities = await findEntities(transaction, entityType, entityIds);
    const updatedAt = new Date().toISOString();
    await deleteEntityRows(transaction, entityType, entityIds);
    await enqueueMutations(
      transaction,
      entityType,
      entities.map(({ id, revision }) => ({
        entityId: id,
        operation: 'purge',
        changedFields: {},
        updatedAt,
        baseRevision: revision,
      })),
    );
  });
}
