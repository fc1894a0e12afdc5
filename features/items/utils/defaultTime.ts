import {
  getCalendarDate,
  getWallClockTime,
  type CalendarDate,
  type WallClockTime,
} from '@dayleaf/core';

export const MORNING_TIME = '09:00';

/** Returns the time that a picker starts on: the next full hour when `date` is today, or else the morning. */
export function getDefaultTime(date: CalendarDate, timeZone: string): WallClockTime {
  const now = new Date();
  if (date !== getCalendarDate(now, timeZone)) return MORNING_TIME;
  const nextHour = Number(getWallClockTime(now, timeZone).slice(0, 2)) + 1;
  return nextHour === 24 ? '23:59' : `${String(nextHour).padStart(2, '0')}:00`;
}
