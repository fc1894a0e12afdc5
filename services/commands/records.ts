import { createId, getOrderBetween, type CalendarDate, type FieldValues } from '@dayleaf/core';
import type { Database } from '@/repositories/database';
import { hasFieldValues, listRecordFields, listRecordIdsWithValue } from '@/repositories/records';
import type { RecordEntry, RecordField } from '@/shared/api/generated';
import { UserFacingError } from '@/shared/utils/UserFacingError';
import { createEntity, deleteEntity, getEntity, updateEntities, updateEntity } from './entities';

export type FieldDefinition = Pick<RecordField, 'name' | 'kind' | 'unit'>;

export interface RecordChanges {
  date?: CalendarDate;
  /** By field id. Null removes a value, and an absent field keeps its own. */
  values: Record<string, number | string | null>;
}

/** Adds a field as the last column. */
export function createRecordField(
  database: Database,
  definition: FieldDefinition,
): Promise<RecordField> {
  return database.runTransaction(async (transaction) => {
    const fields = await listRecordFields(transaction);
    const order = getOrderBetween(fields.at(-1)?.order, undefined);
    return createEntity(transaction, 'recordField', { ...definition, order });
  });
}

/** Refuses to change the `kind` of a field that has values. */
export function updateRecordField(
  database: Database,
  fieldId: string,
  definition: FieldDefinition,
): Promise<RecordField> {
  return database.runTransaction(async (transaction) => {
    const field = await getEntity(transaction, 'recordField', fieldId);
    if (definition.kind !== field.kind && (await hasFieldValues(transaction, fieldId)))
      throw new UserFacingError("This field has records, so its kind can't change.");
    return updateEntity(transaction, 'recordField', fieldId, definition);
  });
}

/** Moves a column to `targetIndex`. It writes one row, unless no order lies between its new neighbours. */
export function moveRecordField(
  database: Database,
  fieldId: string,
  targetIndex: number,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const fields = await listRecordFields(transaction);
    if (fields[targetIndex]?.id === fieldId) return;
    const otherFields = fields.filter((field) => field.id !== fieldId);
    const previousOrder = otherFields[targetIndex - 1]?.order;
    const nextOrder = otherFields[targetIndex]?.order;
    const order = getOrderBetween(previousOrder, nextOrder);
    if (order !== previousOrder && order !== nextOrder) {
      await updateEntity(transaction, 'recordField', fieldId, { order });
      return;
    }

    // Neighbours share an order when two devices each added a field while offline.
    const fieldIds = otherFields.map((field) => field.id);
    fieldIds.splice(targetIndex, 0, fieldId);
    const updates = fieldIds.map((entityId, index) => ({ entityId, fields: { order: index } }));
    await updateEntities(transaction, 'recordField', updates);
  });
}

/** Numbers are hidden through their deleted field. Text is removed, because search would still find it. */
export function deleteRecordField(database: Database, fieldId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const field = await getEntity(transaction, 'recordField', fieldId);
    await deleteEntity(transaction, 'recordField', fieldId);
    if (field.kind !== 'text') return;
    const recordIds = await listRecordIdsWithValue(transaction, fieldId);
    const fields: FieldValues = { values: { [fieldId]: null } };
    const updates = recordIds.map((entityId) => ({ entityId, fields }));
    await updateEntities(transaction, 'record', updates);
  });
}

export function createRecord(
  database: Database,
  { date, values }: Required<RecordChanges>,
  id: string = createId(),
): Promise<RecordEntry> {
  const presentValues: RecordEntry['values'] = {};
  for (const [fieldId, value] of Object.entries(values))
    if (value !== null) presentValues[fieldId] = value;
  return createEntity(database, 'record', { id, date, values: presentValues });
}

/** Restores a record that another device deleted meanwhile, so that the edit is not lost. */
export function updateRecord(
  database: Database,
  recordId: string,
  { date, values }: RecordChanges,
): Promise<RecordEntry> {
  // A change may hold null, which a stored record never does, so it is not a RecordEntry.
  const changedFields: FieldValues = { date, values, deletedAt: null };
  return updateEntity(database, 'record', recordId, changedFields);
}
