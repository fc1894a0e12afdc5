import {
  addCalendarDays,
  countDaysBetween,
  toUtcMidnight,
  type CalendarDate,
  type WallClockTime,
} from '@dayleaf/core';
import { getDeviceLocale, is24HourClock } from './deviceLocale';

const DATE_STYLES = {
  /** Jan 8 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Jan 8, 2027 */
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Fri, Jan 8 */
  short: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Fri, Jan 8, 2027 */
  shortWithYear: { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' },
  /** Friday, January 8 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Friday, January 8, 2027 */
  longWithYear: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const REFERENCE_SUNDAY = '2023-01-01';

// Constructing a formatter costs far more than using one, above all on Hermes.
const formattersByKey = new Map<string, Intl.DateTimeFormat>();

function formatUtcFields(instant: Date, options: Intl.DateTimeFormatOptions): string {
  const locale = getDeviceLocale();
  const key = locale + JSON.stringify(options);
  const formatter =
    formattersByKey.get(key) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  formattersByKey.set(key, formatter);
  return formatter.format(instant);
}

export function formatDate(date: CalendarDate, style: keyof typeof DATE_STYLES): string {
  return formatUtcFields(toUtcMidnight(date), DATE_STYLES[style]);
}

/** `weekday` is 0 for Sunday. */
export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'weekdayShort' | 'weekdayNarrow',
): string {
  return formatDate(addCalendarDays(REFERENCE_SUNDAY, weekday), style);
}

export function formatTime(time: WallClockTime): string {
  const uses24Hours = is24HourClock();
  const hourOptions: Intl.DateTimeFormatOptions =
    uses24Hours === null ? {} : { hourCycle: uses24Hours ? 'h23' : 'h12' };
  return formatUtcFields(new Date(`${REFERENCE_SUNDAY}T${time}:00Z`), {
    hour: 'numeric',
    minute: '2-digit',
    ...hourOptions,
  });
}

/** Returns "Fri, Jan 8", with the year when it is not the year of `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'shortWithYear');
}

/** Returns "Yesterday", "Today" or "Tomorrow", or else the short date. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatShortDate(date, today);
}

/** Returns "Fri, Jan 15 · 6:00 PM", or the date alone when `time` is null. */
export function formatDateAndTime(
  date: CalendarDate,
  time: WallClockTime | null,
  today: CalendarDate,
): string {
  const dateText = formatShortDate(date, today);
  return time === null ? dateText : `${dateText} · ${formatTime(time)}`;
}
