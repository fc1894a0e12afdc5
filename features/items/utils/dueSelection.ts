import {
  getDueDate,
  getDueTime,
  type CalendarDate,
  type DueFields,
  type WallClockTime,
} from '@dayleaf/core';

/** A due date as a picker shows it. A null `time` means all day, and a null `date` no date. */
export interface DueSelection {
  date: CalendarDate | null;
  time: WallClockTime | null;
}

export const NO_DUE_DATE: DueSelection = { date: null, time: null };

export function getDueSelection(dueFields: DueFields, timeZone: string): DueSelection {
  return { date: getDueDate(dueFields, timeZone), time: getDueTime(dueFields, timeZone) };
}
