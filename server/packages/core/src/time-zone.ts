import {
  addCalendarDays,
  getUtcDate,
  MILLISECONDS_PER_DAY,
  type CalendarDate,
  type WallClockTime,
} from './calendar-date';

const MILLISECONDS_PER_MINUTE = 60_000;
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/**
 * Returns a Date whose UTC fields are the wall clock of `instant` in `timeZone`, to the minute.
 * It reads numeric fields because @date-fns/tz needs Intl polyfills and their zone data on Hermes.
 */
function toWallClock(instant: Date, timeZone: string): Date {
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = getFormatter(timeZone)
    .format(instant)
    .split(/\D+/)
    .map(Number);
  // With hour12 off, some engines format the hour after midnight as 24.
  return new Date(Date.UTC(year, month - 1, day, hour % 24, minute));
}

/** Returns the minutes by which `timeZone` is ahead of UTC at `instant`. */
export function getTimeZoneOffsetMinutes(instant: Date, timeZone: string): number {
  const wallClockMinutes = toWallClock(instant, timeZone).getTime() / MILLISECONDS_PER_MINUTE;
  return wallClockMinutes - Math.floor(instant.getTime() / MILLISECONDS_PER_MINUTE);
}

export function getCalendarDate(instant: Date | string, timeZone: string): CalendarDate {
  return getUtcDate(toWallClock(new Date(instant), timeZone));
}

export function getWallClockTime(instant: Date | string, timeZone: string): WallClockTime {
  return toWallClock(new Date(instant), timeZone).toISOString().slice(11, 16);
}

/**
 * Returns the instant at which clocks in `timeZone` show `date` and `time`. A time that occurs
 * twice resolves to the first; a time that daylight saving skips moves forward by the gap.
 */
export function toInstant(date: CalendarDate, time: WallClockTime, timeZone: string): Date {
  const wallClockMs = Date.parse(`${date}T${time}:00.000Z`);
  const applyOffsetAt = (sampleMs: number): Date =>
    new Date(
      wallClockMs -
        getTimeZoneOffsetMinutes(new Date(sampleMs), timeZone) * MILLISECONDS_PER_MINUTE,
    );
  const isMatch = (instant: Date): boolean =>
    toWallClock(instant, timeZone).getTime() === wallClockMs;

  const withEarlierOffset = applyOffsetAt(wallClockMs - MILLISECONDS_PER_DAY);
  if (isMatch(withEarlierOffset)) return withEarlierOffset;
  const withLaterOffset = applyOffsetAt(wallClockMs + MILLISECONDS_PER_DAY);
  return isMatch(withLaterOffset) ? withLaterOffset : withEarlierOffset;
}

/** Returns the ISO instants that bound `startDate` to `endDate` in `timeZone`; `endAt` is exclusive. */
export function getInstantRange(
  startDate: CalendarDate,
  endDate: CalendarDate,
  timeZone: string,
): { startAt: string; endAt: string } {
  return {
    startAt: toInstant(startDate, '00:00', timeZone).toISOString(),
    endAt: toInstant(addCalendarDays(endDate, 1), '00:00', timeZone).toISOString(),
  };
}
