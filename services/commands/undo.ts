import { splitIntoMergeUnits, type FieldValues } from '@dayleaf/core';
import { dequal } from 'dequal';
import type { Database, EntityEdit } from '@/repositories/database';
import { findEntity } from '@/repositories/entities';
import type { Entity, EntityType } from '@/shared/api/entities';
import { getCurrentValues } from './changedFields';
import { deleteEntity, updateEntity } from './entities';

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

async function revertEdit(
  database: Database,
  { entityType, entityId, previousFields, changedFields }: EntityEdit,
): Promise<void> {
  const entity = await findEntity(database, entityType, entityId);
  if (!entity) return;
  if (previousFields === null) return deleteEntity(database, entityType, entityId);

  const previousUnits = splitIntoMergeUnits(entityType, previousFields);
  for (const [unitName, unitFields] of splitIntoMergeUnits(entityType, changedFields)) {
    if (hasValues(entityType, entity, unitFields))
      await updateEntity(database, entityType, entityId, previousUnits.get(unitName) ?? {});
  }
}

/**
 * Undoes `edits`, except for fields that were changed again since, as by another device. Returns
 * the edits that it made; reverting those redoes the original.
 */
export function revertEdits(database: Database, edits: EntityEdit[]): Promise<EntityEdit[]> {
  return recordEdits(database, async (transaction) => {
    for (const edit of [...edits].reverse()) await revertEdit(transaction, edit);
  });
}
