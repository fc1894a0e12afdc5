// Every local edit goes through these commands. Each writes the row, its search text and an
// outbox mutation in one transaction.
import {
  applyChangedFields,
  createId,
  ENTITY_DEFINITIONS,
  type FieldValues,
  type REQUIRED_FIELDS,
} from '@dayleaf/core';
import type { Database } from '@/repositories/database';
import {
  deleteEntityRows,
  findEntities,
  findEntity,
  saveEntityRows,
} from '@/repositories/entities';
import { enqueueMutations } from '@/services/sync/enqueueMutations';
import type { Entity, EntityType } from '@/shared/api/entities';
import { UserFacingError } from '@/shared/utils/UserFacingError';
import { getCurrentValues, selectChangedFields } from './changedFields';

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
  if (!entity) throw new UserFacingError('This is no longer in your notebook.');
  return entity;
}

/** Writes those of `fields` that differ from the stored values, and returns the entity. */
export function updateEntity<Type extends EntityType>(
  database: Database,
  entityType: Type,
  entityId: string,
  fields: EntityFields<Type>,
  options: UpdateOptions = {},
): Promise<Entity<Type>> {
  return database.runTransaction(async (transaction) => {
    const entity = await getEntity(transaction, entityType, entityId);
    const changedFields: FieldValues = selectChangedFields(entityType, entity, fields);
    if (Object.keys(changedFields).length === 0) return entity;

    const updatedAt = new Date().toISOString();
    const updatedEntity = { ...applyChangedFields(entityType, entity, changedFields), updatedAt };
    const baseRevision = Math.min(entity.revision, options.baseRevision ?? Infinity);
    await saveEntityRows(transaction, entityType, [updatedEntity]);
    await enqueueMutations(transaction, entityType, [
      { entityId, changedFields, updatedAt, baseRevision },
    ]);
    transaction.edits.push({
      entityType,
      entityId,
      previousFields: getCurrentValues(entityType, entity, changedFields),
      changedFields,
    });
    return updatedEntity;
  });
}

/** Sets `deletedAt`. A container's contents stay as they are, and are hidden through their ancestor. */
export async function deleteEntity(
  database: Database,
  entityType: EntityType,
  entityId: string,
): Promise<void> {
  await updateEntity(database, entityType, entityId, { deletedAt: new Date().toISOString() });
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
