/** A date without a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

/** A time of day without a time zone, as 24-hour `HH:mm`. */
export type WallClockTime = string;

export const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns midnight UTC of `date`. Arithmetic on it is unaffected by daylight saving. */
export function toUtcMidnight(date: CalendarDate): Date {
  return new Date(`${date}T00:00:00.000Z`);
}

export function getUtcDate(instant: Date): CalendarDate {
  return instant.toISOString().slice(0, 10);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getUtcDate(new Date(toUtcMidnight(date).getTime() + dayCount * MILLISECONDS_PER_DAY));
}

/** Returns `endDate` minus `startDate` in days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (
    (toUtcMidnight(endDate).getTime() - toUtcMidnight(startDate).getTime()) / MILLISECONDS_PER_DAY
  );
}

/** Returns every date from `startDate` to `endDate`, both included. */
export function listCalendarDates(startDate: CalendarDate, endDate: CalendarDate): CalendarDate[] {
  const length = Math.max(0, countDaysBetween(startDate, endDate) + 1);
  return Array.from({ length }, (_, index) => addCalendarDays(startDate, index));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return toUtcMidnight(date).getUTCDay();
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

/** Returns the first day of the week of `date`. `weekStartsOn` is 0 for Sunday. */
export function getWeekStart(date: CalendarDate, weekStartsOn: number): CalendarDate {
  return addCalendarDays(date, -((getWeekday(date) - weekStartsOn + 7) % 7));
}

/** Returns the first day of the month that is `monthOffset` months from the month of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  const midnight = toUtcMidnight(date);
  return getUtcDate(
    new Date(Date.UTC(midnight.getUTCFullYear(), midnight.getUTCMonth() + monthOffset, 1)),
  );
}

export function getMonthEnd(date: CalendarDate): CalendarDate {
  return addCalendarDays(getMonthStart(date, 1), -1);
}
