import { getUtcDate, toUtcMidnight, type CalendarDate, type WallClockTime } from './calendar-date';
import { getCalendarDate, getWallClockTime, toInstant } from './time-zone';

export interface DueFields {
  dueAt: string | null;
  allDay: boolean;
}

/** An all-day `dueAt` is midnight UTC of its date, so it never shifts with the time zone. */
export function createDueFields(
  date: CalendarDate | null,
  time: WallClockTime | null,
  timeZone: string,
): DueFields {
  if (date === null) return { dueAt: null, allDay: false };
  if (time === null) return { dueAt: toUtcMidnight(date).toISOString(), allDay: true };
  return { dueAt: toInstant(date, time, timeZone).toISOString(), allDay: false };
}

export function getDueDate({ dueAt, allDay }: DueFields, timeZone: string): CalendarDate | null {
  if (dueAt === null) return null;
  return allDay ? getUtcDate(new Date(dueAt)) : getCalendarDate(dueAt, timeZone);
}

export function getDueTime({ dueAt, allDay }: DueFields, timeZone: string): WallClockTime | null {
  return dueAt === null || allDay ? null : getWallClockTime(dueAt, timeZone);
}
