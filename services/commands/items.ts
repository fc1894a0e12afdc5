import {
  createDueFields,
  getCalendarDate,
  getDueTime,
  listAttachmentIds,
  type CalendarDate,
} from '@dayleaf/core';
import type { Database } from '@/repositories/database';
import type { Item } from '@/shared/api/generated';
import {
  createEntity,
  getEntity,
  updateEntity,
  type EntityFields,
  type NewEntity,
} from './entities';
import { getDefaultAlarmAt, getMovedAlarmAt } from './itemAlarms';
import { getRuleDays, getUpdatedRuleHistory } from './routineRules';

interface UpdateItemOptions {
  baseRevision?: number;
  /** Defaults to the time zone of the JavaScript runtime. */
  timeZone?: string;
}

function getRuntimeTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** A reminder's alarm defaults to its due time. */
export function createItem(database: Database, fields: NewEntity<'item'>): Promise<Item> {
  const {
    alarmAt = getDefaultAlarmAt(fields) ?? undefined,
    photos = fields.body ? listAttachmentIds(fields.body, ['photo']) : undefined,
  } = fields;
  return createEntity(database, 'item', { ...fields, alarmAt, photos });
}

function addDerivedFields(
  item: Item,
  fields: EntityFields<'item'>,
  timeZone: string | undefined,
): EntityFields<'item'> {
  const { body, dueAt, allDay = item.allDay } = fields;
  const allFields = { ...fields };
  if (body !== undefined) allFields.photos = listAttachmentIds(body, ['photo']);
  if (dueAt !== undefined && fields.alarmAt === undefined)
    allFields.alarmAt = getMovedAlarmAt(item, { dueAt, allDay }, timeZone ?? getRuntimeTimeZone());
  if (item.routineRule !== null)
    allFields.routineRuleHistory ??= getUpdatedRuleHistory(
      item,
      fields,
      timeZone ?? getRuntimeTimeZone(),
    );
  return allFields;
}

/**
 * Updates an item and the fields that follow from `fields`: `photos`, and unless they are given,
 * `alarmAt` and `routineRuleHistory`.
 */
export function updateItem(
  database: Database,
  itemId: string,
  fields: EntityFields<'item'>,
  { baseRevision, timeZone }: UpdateItemOptions = {},
): Promise<Item> {
  return database.runTransaction(async (transaction) => {
    const item = await getEntity(transaction, 'item', itemId);
    const allFields = addDerivedFields(item, fields, timeZone);
    return updateEntity(transaction, 'item', itemId, allFields, { baseRevision });
  });
}

/** Creates an open copy. The copy of a routine starts no earlier than today, so it has no missed days. */
export function duplicateItem(database: Database, itemId: string): Promise<Item> {
  return database.runTransaction(async (transaction) => {
    const item = await getEntity(transaction, 'item', itemId);
    let { routineRule } = item;
    if (routineRule) {
      const today = getCalendarDate(new Date(), getRuntimeTimeZone());
      if (routineRule.startDate < today)
        routineRule = { ...routineRule, days: getRuleDays(routineRule), startDate: today };
    }
    return createItem(transaction, {
      type: item.type,
      title: item.title,
      body: item.body,
      columnStatusId: item.columnStatusId,
      priority: item.priority,
      dueAt: item.dueAt,
      allDay: item.allDay,
      alarmAt: item.alarmAt,
      tags: item.tags,
      linkedItemIds: item.linkedItemIds,
      place: item.place,
      routineRule,
    });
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

function getArchivedFields({ type, status, closedAt }: Item): EntityFields<'item'> {
  return {
    status: 'archived',
    statusBeforeArchive: status,
    // A routine's schedule pauses at `closedAt`.
    closedAt: closedAt ?? (type === 'routine' ? new Date().toISOString() : null),
  };
}

function getUnarchivedFields({ statusBeforeArchive, closedAt }: Item): EntityFields<'item'> {
  const status = statusBeforeArchive ?? 'open';
  return { status, statusBeforeArchive: null, closedAt: status === 'open' ? null : closedAt };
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
    const fields = isArchived ? getArchivedFields(item) : getUnarchivedFields(item);
    return updateItem(transaction, itemId, fields);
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
    const dueFields = createDueFields(date, getDueTime(item, timeZone), timeZone);
    return updateItem(transaction, itemId, dueFields, { timeZone });
  });
}
