import {
  addCalendarDays,
  countDaysBetween,
  getCalendarDate,
  getDueDate,
  getWallClockTime,
  toInstant,
  type DueFields,
} from '@dayleaf/core';
import type { Item } from '@/shared/api/generated';

export type AlarmFields = Pick<Item, 'type' | 'dueAt' | 'allDay' | 'alarmAt'>;

/** A reminder rings at its due time. Other items have no alarm until one is set. */
export function getDefaultAlarmAt({ type, dueAt, allDay }: Partial<AlarmFields>): string | null {
  return type === 'reminder' && !allDay ? (dueAt ?? null) : null;
}

/** Returns the `alarmAt` that `item` has after its due date changes to `newDue`. */
export function getMovedAlarmAt(
  item: AlarmFields,
  newDue: DueFields,
  timeZone: string,
): string | null {
  const { type, alarmAt, dueAt, allDay } = item;
  if (type === 'routine' || (dueAt === newDue.dueAt && allDay === newDue.allDay)) return alarmAt;
  if (alarmAt === null) {
    // A reminder with a due time and no alarm had its alarm turned off.
    return dueAt !== null && !allDay ? null : getDefaultAlarmAt({ type, ...newDue });
  }

  const date = getDueDate(item, timeZone);
  const newDate = getDueDate(newDue, timeZone);
  if (dueAt === null || date === null) return alarmAt;
  if (newDue.dueAt === null || newDate === null) return null;
  if (newDue.allDay) {
    const dayCount = countDaysBetween(date, newDate);
    const alarmDate = addCalendarDays(getCalendarDate(alarmAt, timeZone), dayCount);
    return toInstant(alarmDate, getWallClockTime(alarmAt, timeZone), timeZone).toISOString();
  }
  const leadMs = allDay ? 0 : Date.parse(dueAt) - Date.parse(alarmAt);
  return new Date(Date.parse(newDue.dueAt) - leadMs).toISOString();
}
