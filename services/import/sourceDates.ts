import {
  getCalendarDate,
  getWallClockTime,
  toInstant,
  toUtcMidnight,
  type CalendarDate,
} from '@dayleaf/core';
import ICAL from 'ical.js';
import { addDetail, type SourceDate, type SourceItem } from './sourceContent';

const ISO_DATE_TIME =
  /^([1-8]\d{3})[-/.](\d\d?)[-/.](\d\d?)(?:[T ](\d\d?):(\d\d)(?::([0-5]\d(?:\.\d+)?))? ?(?:(Z|UTC)|([+-]\d\d):?(\d\d)?)?)?$/i;
const DAY_AND_MONTH = /(?:^|\s)(\d\d?)[-/.](\d\d?)(?:[-/.]\d{2,4})?(?:\s|$)/;
const DATE_FORMAT = new Intl.DateTimeFormat('en-US', {
  timeZone: 'UTC',
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});
const validityByTimeZone = new Map<string, boolean>();

export function isKnownTimeZone(timeZone: string): boolean {
  if (!validityByTimeZone.has(timeZone)) {
    try {
      getCalendarDate(new Date(0), timeZone);
      validityByTimeZone.set(timeZone, true);
    } catch {
      validityByTimeZone.set(timeZone, false);
    }
  }
  return validityByTimeZone.get(timeZone) === true;
}

/** Returns `timeZone`, or `fallbackTimeZone` when it is empty or unknown. */
export function resolveTimeZone(
  item: SourceItem,
  timeZone: string,
  fallbackTimeZone: string,
): string {
  if (timeZone !== '' && isKnownTimeZone(timeZone)) return timeZone;
  addDetail(item, 'Time zone', timeZone, 'unknownTimeZone');
  return fallbackTimeZone;
}

/** Returns null when `epochMs` is NaN or outside the years 1000 to 8999, which the server accepts. */
export function toTimestamp(epochMs: number): string | null {
  const instant = new Date(epochMs);
  const year = instant.getUTCFullYear();
  return year >= 1000 && year <= 8999 ? instant.toISOString() : null;
}

export function createAllDayDate(date: CalendarDate, deviceTimeZone: string): SourceDate {
  return {
    dueAt: toUtcMidnight(date).toISOString(),
    allDay: true,
    date,
    getInstantOn: (otherDate) => toInstant(otherDate, '00:00', deviceTimeZone),
  };
}

export function createTimedDate(epochMs: number, timeZone: string): SourceDate | null {
  const dueAt = toTimestamp(epochMs);
  if (dueAt === null) return null;
  return {
    dueAt,
    allDay: false,
    date: getCalendarDate(dueAt, timeZone),
    getInstantOn: (date) => toInstant(date, getWallClockTime(dueAt, timeZone), timeZone),
  };
}

/** Reads a year-first date with an optional time. A time without an offset is in `timeZone`. */
export function parseIsoDate(text: string, timeZone: string): SourceDate | null {
  const match = ISO_DATE_TIME.exec(text);
  if (!match) return null;
  const [
    ,
    year,
    month = '',
    day = '',
    hour,
    minute,
    seconds = 0,
    utcSuffix,
    offsetHours,
    offsetMinutes = '00',
  ] = match;
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const time = hour ? `${hour.padStart(2, '0')}:${minute}` : '00:00';
  // Date.parse moves February 30 into March instead of refusing it.
  if (!toTimestamp(Date.parse(`${date}T${time}:00Z`))?.startsWith(date)) return null;
  if (!hour) return createAllDayDate(date, timeZone);

  const offset = offsetHours ? `${offsetHours}:${offsetMinutes}` : utcSuffix && 'Z';
  const minuteMs = offset
    ? Date.parse(`${date}T${time}:00${offset}`)
    : toInstant(date, time, timeZone).getTime();
  return createTimedDate(minuteMs + Math.round(Number(seconds) * 1000), timeZone);
}

/** Returns whether `text` holds a date such as 01/02/2024, which reads as two different days. */
export function isAmbiguousDate(text: string): boolean {
  const [, first, second] = (DAY_AND_MONTH.exec(text) ?? []).map(Number);
  return (
    first !== undefined && second !== undefined && first !== second && Math.max(first, second) <= 12
  );
}

function keepUnreadableDate(item: SourceItem, label: string, text: string): void {
  addDetail(item, label, text, isAmbiguousDate(text) ? 'ambiguousDate' : 'unreadableDate');
}

/** Like `parseIsoDate`, but keeps an unreadable `text` in the body of `item`. */
export function readIsoDate(
  item: SourceItem,
  label: string,
  text: string,
  timeZone: string,
): SourceDate | null {
  const sourceDate = parseIsoDate(text, timeZone);
  if (!sourceDate) keepUnreadableDate(item, label, text);
  return sourceDate;
}

/** Returns the instant that is an ISO 8601 `duration` after `start`, or null when there is none. */
export function addIsoDuration(
  start: SourceDate | null | undefined,
  duration: string,
): string | null {
  if (!start) return null;
  const startMs = start.allDay ? start.getInstantOn(start.date).getTime() : Date.parse(start.dueAt);
  try {
    return toTimestamp(startMs + ICAL.Duration.fromString(duration).toSeconds() * 1000);
  } catch {
    return null;
  }
}

/** Returns "Mar 29, 2023" or "Mar 29, 2023 at 18:30". */
export function describeDate(
  { dueAt, allDay }: { dueAt: string; allDay?: boolean },
  timeZone: string,
): string {
  if (allDay) return DATE_FORMAT.format(new Date(dueAt));
  const date = DATE_FORMAT.format(toUtcMidnight(getCalendarDate(dueAt, timeZone)));
  return `${date} at ${getWallClockTime(dueAt, timeZone)}`;
}
