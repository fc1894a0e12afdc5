import { createDueFields, getDueTime, listAttachmentIds, type CalendarDate } from '@dayleaf/core';
import type { Database } from '@/repositories/database';
import type { Item } from '@/shared/api/generated';
import {
  createEntity,
  getEntity,
  updateEntity,
  type EntityFields,
  type NewEntity,
} from './entities';

/** A reminder's alarm defaults to its due time. */
export function createItem(database: Database, fields: NewEntity<'item'>): Promise<Item> {
  const defaultAlarmAt = fields.type === 'reminder' && !fields.allDay ? fields.dueAt : undefined;
  const photos = fields.body ? listAttachmentIds(fields.body, ['photo']) : undefined;
  return createEntity(database, 'item', { alarmAt: defaultAlarmAt, photos, ...fields });
}

/** Returns the alarm of `item` moved by as much as its due time moves to `dueAt`. */
function getMovedAlarmAt(item: Item, dueAt: string | null): string | null {
  if (item.alarmAt === null || item.dueAt === null || dueAt === null) return item.alarmAt;
  return new Date(
    Date.parse(item.alarmAt) + Date.parse(dueAt) - Date.parse(item.dueAt),
  ).toISOString();
}

/** Updates an item and the fields that follow from `fields`: `photos`, and `alarmAt` unless it is given. */
export function updateItem(
  database: Database,
  itemId: string,
  fields: EntityFields<'item'>,
  options?: { baseRevision?: number },
): Promise<Item> {
  return database.runTransaction(async (transaction) => {
    const derivedFields: EntityFields<'item'> = {};
    if (fields.body !== undefined) derivedFields.photos = listAttachmentIds(fields.body, ['photo']);
    if (fields.dueAt !== undefined)
      derivedFields.alarmAt = getMovedAlarmAt(
        await getEntity(transaction, 'item', itemId),
        fields.dueAt,
      );
    return updateEntity(transaction, 'item', itemId, { ...derivedFields, ...fields }, options);
  });
}

export function completeItem(database: Database, itemId: string): Promise<Item> {
  return updateItem(database, itemId, {
    status: 'done',
    closedAt: new Date().toISOString(),
    letGoReason: null,
    statusBeforeArchive: null,
  });
}

export function letGoOfItem(database: Database, itemId: string, reason: string): Promise<Item> {
  return updateItem(database, itemId, {
    status: 'letGo',
    closedAt: new Date().toISOString(),
    letGoReason: reason.trim() || null,
    statusBeforeArchive: null,
  });
}

export function reopenItem(database: Database, itemId: string): Promise<Item> {
  return updateItem(database, itemId, {
    status: 'open',
    closedAt: null,
    letGoReason: null,
    statusBeforeArchive: null,
  });
}

/** Unarchiving restores the status that the item had before. */
export function setItemArchived(
  database: Database,
  itemId: string,
  isArchived: boolean,
): Promise<Item> {
  return database.runTransaction(async (transaction) => {
    const item = await getEntity(transaction, 'item', itemId);
    if (isArchived === (item.status === 'archived')) return item;
    return updateItem(
      transaction,
      itemId,
      isArchived
        ? { status: 'archived', statusBeforeArchive: item.status }
        : { status: item.statusBeforeArchive ?? 'open', statusBeforeArchive: null },
    );
  });
}

/** Moves an item to `date` and keeps its time of day. */
export function moveItemToDate(
  database: Database,
  itemId: string,
  date: CalendarDate,
  timeZone: string,
): Promise<Item> {
  return database.runTransaction(async (transaction) => {
    const item = await getEntity(transaction, 'item', itemId);
    return updateItem(
      transaction,
      itemId,
      createDueFields(date, getDueTime(item, timeZone), timeZone),
    );
  });
}
