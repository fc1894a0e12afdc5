import { addCalendarDays, countDaysBetween, getWeekStart, type CalendarDate } from '@dayleaf/core';
import { listWeekStarts } from '@dayleaf/core/records';
import type { RecordDateExtent } from '@/repositories/records';

const MIN_PAST_WEEK_COUNT = 3;
const DAYS_PER_PAGE = 13 * 7;
const PAGE_ORIGIN = '2000-01-01';

/**
 * Returns the first day of every week back to the earliest record, latest first. A future week is
 * listed only when it has a record, so that one far-off date does not bury the current week.
 */
export function listTableWeeks(
  { earliestDate, futureDates }: RecordDateExtent,
  today: CalendarDate,
  weekStartsOn: number,
): CalendarDate[] {
  const defaultStartDate = addCalendarDays(today, -7 * MIN_PAST_WEEK_COUNT);
  const startDate =
    earliestDate && earliestDate < defaultStartDate ? earliestDate : defaultStartDate;
  const weekStarts = new Set([
    ...listWeekStarts(startDate, today, weekStartsOn),
    ...futureDates.map((date) => getWeekStart(date, weekStartsOn)),
  ]);
  return [...weekStarts].reverse();
}

/** Returns the fixed 13-week span that contains `date`. */
export function getPageRange(date: CalendarDate): {
  startDate: CalendarDate;
  endDate: CalendarDate;
} {
  const pageIndex = Math.floor(countDaysBetween(PAGE_ORIGIN, date) / DAYS_PER_PAGE);
  const startDate = addCalendarDays(PAGE_ORIGIN, pageIndex * DAYS_PER_PAGE);
  return { startDate, endDate: addCalendarDays(startDate, DAYS_PER_PAGE - 1) };
}
