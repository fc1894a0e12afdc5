import {
  addCalendarDays,
  getDayOfMonth,
  getMonthEnd,
  getMonthStart,
  getUtcDate,
  getWeekday,
  getWeekStart,
  type CalendarDate,
  type WallClockTime,
} from '../calendar-date';
import { getCalendarDate, getWallClockTime } from '../time-zone';
import type { Duration } from './vocabulary/duration';

export const [SUNDAY, MONDAY, THURSDAY, FRIDAY, SATURDAY] = [0, 1, 4, 5, 6];

const [MIN_YEAR, MAX_YEAR] = [1900, 2199];
// February 29 can be eight years away.
const YEAR_OFFSETS = [0, 1, 2, 3, 4, 5, 6, 7, 8];
const DAYS_PER_MONTH = 30;
const MILLISECONDS_PER_MINUTE = 60_000;

/** The day from which an incomplete date is resolved, and whether forwards (1) or backwards (-1). */
export interface DateOrigin {
  today: CalendarDate;
  direction: 1 | -1;
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns null when there is no such date. `month` is 1 for January. */
export function createDate(year: number, month: number, day: number): CalendarDate | null {
  const midnight = new Date(Date.UTC(year, month - 1, day));
  const exists = midnight.getUTCMonth() === month - 1 && midnight.getUTCDate() === day;
  return exists && year >= MIN_YEAR && year <= MAX_YEAR ? getUtcDate(midnight) : null;
}

/** Reads "2027", "27" and "'27". */
export function parseYear(text: string): number {
  const year = Number(text.replace("'", ''));
  if (year >= 100) return year;
  return year + (year < 70 ? 2000 : 1900);
}

/** Returns the first date that `getDateInYear` yields, from today on in the origin's direction. */
export function findYearlyOccurrence(
  { today, direction }: DateOrigin,
  getDateInYear: (year: number) => CalendarDate | null,
): CalendarDate | null {
  for (const offset of YEAR_OFFSETS) {
    const date = getDateInYear(getYear(today) + offset * direction);
    if (date && (direction > 0 ? date >= today : date <= today)) return date;
  }
  return null;
}

export function getWeekdayOnOrAfter(date: CalendarDate, weekday: number): CalendarDate {
  return addCalendarDays(date, (weekday - getWeekday(date) + 7) % 7);
}

/** Returns `weekday` in the Monday-based week that is `weekOffset` weeks from that of `date`. */
export function getWeekdayInWeek(
  date: CalendarDate,
  weekday: number,
  weekOffset: number,
): CalendarDate {
  return getWeekdayOnOrAfter(addCalendarDays(getWeekStart(date, MONDAY), weekOffset * 7), weekday);
}

/** Returns the `position`th `weekday` of a month, or null when the month has fewer. */
export function getNthWeekday(
  monthStart: CalendarDate,
  weekday: number,
  position: number | 'last',
): CalendarDate | null {
  const monthEnd = getMonthEnd(monthStart);
  if (position === 'last') return getWeekStart(monthEnd, weekday);
  const date = addCalendarDays(getWeekdayOnOrAfter(monthStart, weekday), (position - 1) * 7);
  return date <= monthEnd ? date : null;
}

export function addWorkdays(date: CalendarDate, workdayCount: number): CalendarDate {
  const step = Math.sign(workdayCount);
  // Whole weeks are skipped at once, which leaves one to five workdays to step through.
  const weekCount = Math.max(0, Math.ceil(Math.abs(workdayCount) / 5) - 1);
  let remainingCount = Math.abs(workdayCount) - weekCount * 5;
  let result = addCalendarDays(date, step * weekCount * 7);
  while (remainingCount > 0) {
    result = addCalendarDays(result, step);
    if (![SATURDAY, SUNDAY].includes(getWeekday(result))) remainingCount -= 1;
  }
  return result;
}

/** Adds the calendar part of `duration`. Returns null past the supported years. */
export function addDuration(
  date: CalendarDate,
  duration: Duration,
  sign: 1 | -1,
): CalendarDate | null {
  const wholeMonths = Math.trunc(duration.months);
  const dayCount = Math.round(duration.days + (duration.months - wholeMonths) * DAYS_PER_MONTH);
  const approximateYear =
    getYear(date) + sign * (wholeMonths / 12 + (dayCount + duration.workdays) / 365);
  if (approximateYear < MIN_YEAR || approximateYear > MAX_YEAR) return null;

  const monthStart = getMonthStart(date, sign * wholeMonths);
  const dayOfMonth = Math.min(getDayOfMonth(date), getDayOfMonth(getMonthEnd(monthStart)));
  const shiftedDate = addCalendarDays(monthStart, dayOfMonth - 1 + sign * dayCount);
  return addWorkdays(shiftedDate, sign * duration.workdays);
}

/** Returns the date and time in `timeZone` once `minutes` have elapsed from `instant`. */
export function addElapsedMinutes(
  instant: Date,
  minutes: number,
  timeZone: string,
): { date: CalendarDate; time: WallClockTime } {
  const result = new Date(instant.getTime() + minutes * MILLISECONDS_PER_MINUTE);
  return { date: getCalendarDate(result, timeZone), time: getWallClockTime(result, timeZone) };
}
