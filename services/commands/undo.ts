import { applyChangedFields, splitIntoMergeUnits, type FieldValues } from '@dayleaf/core';
import { dequal } from 'dequal';
import type { Database, EntityEdit } from '@/repositories/database';
import { findEntities } from '@/repositories/entities';
import type { Entity, EntityType } from '@/shared/api/entities';
import { groupBy } from '@/shared/utils/collections';
import { getCurrentValues } from './changedFields';
import { updateEntities } from './entities';

/** Runs `command` in one transaction and returns its edits, which `revertEdits` can undo. */
export function recordEdits(
  database: Database,
  command: (database: Database) => Promise<unknown>,
): Promise<EntityEdit[]> {
  return database.runTransaction(async (transaction) => {
    const startIndex = transaction.edits.length;
    await command(transaction);
    return transaction.edits.slice(startIndex);
  });
}

function hasValues(entityType: EntityType, entity: Entity, unitFields: FieldValues): boolean {
  // The server replaces the time of a deletion with its own, so only its presence is compared.
  if ('deletedAt' in unitFields)
    return (entity.deletedAt === null) === (unitFields.deletedAt === null);
  return dequal(getCurrentValues(entityType, entity, unitFields), unitFields);
}

function getRevertedFields(
  entity: Entity,
  { entityType, previousFields, changedFields }: EntityEdit,
): FieldValues {
  if (previousFields === null) return { deletedAt: new Date().toISOString() };

  const previousUnits = splitIntoMergeUnits(entityType, previousFields);
  let revertedEntity = entity;
  for (const [unitName, unitFields] of splitIntoMergeUnits(entityType, changedFields)) {
    if (hasValues(entityType, entity, unitFields))
      revertedEntity = applyChangedFields(
        entityType,
        revertedEntity,
        previousUnits.get(unitName) ?? {},
      );
  }
  return getCurrentValues(entityType, revertedEntity, changedFields);
}

/** Reverts the latest edit of every entity in one batch, and then the edits before those. */
async function revertEditsOfType(
  database: Database,
  entityType: EntityType,
  edits: EntityEdit[],
): Promise<void> {
  if (edits.length === 0) return;
  const latestEditsById = new Map(edits.map((edit) => [edit.entityId, edit]));
  const entities = await findEntities(database, entityType, [...latestEditsById.keys()]);
  const updates = entities.flatMap((entity) => {
    const edit = latestEditsById.get(entity.id);
    return edit ? [{ entityId: entity.id, fields: getRevertedFields(entity, edit) }] : [];
  });
  await updateEntities(database, entityType, updates);

  const earlierEdits = edits.filter((edit) => latestEditsById.get(edit.entityId) !== edit);
  await revertEditsOfType(database, entityType, earlierEdits);
}

/**
 * Undoes `edits`, except for fields that were changed again since, as by another device. Returns
 * the edits that it made; reverting those redoes the original.
 */
export function revertEdits(database: Database, edits: EntityEdit[]): Promise<EntityEdit[]> {
  return recordEdits(database, async (transaction) => {
    for (const [entityType, editsOfType] of groupBy(edits, (edit) => edit.entityType))
      await revertEditsOfType(transaction, entityType, editsOfType);
  });
}
