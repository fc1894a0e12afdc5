// The rules by which one field of the item editor affects others.
import {
  createDueFields,
  getPlainText,
  isCompletableType,
  isDocumentEmpty,
  truncateText,
  type CalendarDate,
} from '@dayleaf/core';
import type { ItemValues } from '@/repositories/itemDrafts';
import { getDefaultAlarmAt, getMovedAlarmAt } from '@/services/commands/itemAlarms';
import { EMPTY_ITEM_VALUES } from '@/services/commands/itemValues';
import { createDailyRule } from '@/services/commands/routineRules';
import type { ItemType, RoutineRule } from '@/shared/api/generated';
import { MORNING_TIME } from './defaultTime';
import type { DueSelection } from './dueSelection';

const DERIVED_TITLE_LENGTH = 60;

type ValueChanges = Partial<ItemValues>;

/** Everything except a memo starts today, unless `date` says otherwise. */
export function createInitialValues(
  type: ItemType,
  date: CalendarDate | undefined,
  today: CalendarDate,
  timeZone: string,
): ItemValues {
  if (type === 'routine')
    return { ...EMPTY_ITEM_VALUES, type, routineRule: createDailyRule(date ?? today) };
  const dueDate = date ?? (type === 'memo' ? null : today);
  return { ...EMPTY_ITEM_VALUES, type, ...createDueFields(dueDate, null, timeZone) };
}

/** Fills in what `type` needs. What it doesn't use stays until `prepareForSave`, so switching back loses nothing. */
export function getTypeChanges(
  values: ItemValues,
  type: ItemType,
  today: CalendarDate,
  timeZone: string,
): ValueChanges {
  if (type === values.type) return {};
  if (type === 'routine')
    return { type, alarmAt: null, routineRule: values.routineRule ?? createDailyRule(today) };
  // A routine's `alarmAt` is a switch, not a time.
  const alarmAt = values.type === 'routine' ? null : values.alarmAt;
  return {
    type,
    alarmAt: alarmAt ?? getDefaultAlarmAt({ ...values, type }),
    ...(type === 'event' && values.dueAt === null && createDueFields(today, null, timeZone)),
  };
}

export function getDueChanges(
  values: ItemValues,
  { date, time }: DueSelection,
  timeZone: string,
): ValueChanges {
  const dueFields = createDueFields(date, time, timeZone);
  return { ...dueFields, alarmAt: getMovedAlarmAt(values, dueFields, timeZone) };
}

/** A routine's alarm needs a time to ring at. */
export function getAlarmChanges(
  { type, routineRule }: ItemValues,
  alarmAt: string | null,
): ValueChanges {
  if (type !== 'routine' || routineRule === null || alarmAt === null) return { alarmAt };
  return { alarmAt, routineRule: { ...routineRule, time: routineRule.time ?? MORNING_TIME } };
}

export function getRuleChanges(routineRule: RoutineRule): ValueChanges {
  return routineRule.time === null ? { routineRule, alarmAt: null } : { routineRule };
}

/** Returns `title`, or the first line of the notes when only they were written. */
export function getEffectiveTitle({ title, body }: ItemValues): string {
  if (title.trim() !== '' || isDocumentEmpty(body)) return title;
  const [firstLine] = getPlainText(body).trim().split('\n');
  return firstLine ? truncateText(firstLine, DERIVED_TITLE_LENGTH) : 'Untitled';
}

export function hasUserContent({ title, body, tags, linkedItemIds, place }: ItemValues): boolean {
  return (
    title.trim() !== '' ||
    !isDocumentEmpty(body) ||
    tags.length > 0 ||
    linkedItemIds.length > 0 ||
    place !== null
  );
}

/** Clears the fields that the type doesn't use. */
export function prepareForSave(values: ItemValues): ItemValues {
  const { type, status } = values;
  const keepsStatus = isCompletableType(type) || status === 'archived';
  return {
    ...values,
    ...(type === 'routine' ? { dueAt: null, allDay: false } : { routineRule: null }),
    ...(!keepsStatus && { status: 'open', letGoReason: null }),
  };
}
