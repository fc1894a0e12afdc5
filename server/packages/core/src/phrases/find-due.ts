import { addCalendarDays, type CalendarDate, type WallClockTime } from '../calendar-date';
import { getCalendarDate, getWallClockTime, toInstant } from '../time-zone';
import { addElapsedMinutes } from './date-arithmetic';
import { findExplicitZone, type ExplicitZone } from './explicit-zone';
import { findFragments } from './find-fragments';
import type { Fragment, LocatedFragment, PhraseReference } from './fragment';
import { areAdjacent } from './refiners/ambiguity';
import { formatMinuteOfDay, MINUTES_PER_DAY, resolveMinuteOfDay } from './resolve-time';
import type { Span } from './spans';
import { findTimeOffset } from './time-offset';
import type { DayPeriod } from './vocabulary/calendar';
import { getMinuteOfDay, isValidClockTime, parseClockTime } from './vocabulary/clock';

export interface PhraseOptions {
  referenceTime: Date | string;
  timeZone: string;
  locale: string;
}

interface DueOptions extends PhraseOptions {
  /** Resolves "Monday" and "March 3" to the most recent one. */
  isPast?: boolean;
  /** The text repeats, so its time is not tied to today. `dayPeriod` is the "morning" of "every morning". */
  recurrence?: { dayPeriod?: DayPeriod } | null;
}

interface DateAndTime {
  date: CalendarDate | null;
  time: WallClockTime | null;
}

export interface DuePhrase extends DateAndTime {
  /** False when `date` only follows from a time, as in "at 5". */
  hasExplicitDate: boolean;
  isUnresolved: boolean;
  /** The words that gave the date and time. */
  spans: Span[];
}

/** In "book a table for Friday tomorrow", the date after "for" is the subject and the other is due. */
function selectDateFragment(
  text: string,
  fragments: LocatedFragment[],
): LocatedFragment | undefined {
  const dateFragments = fragments.filter(({ date }) => date !== undefined);
  const isSubject = ({ start }: Span): boolean =>
    /^(?:for|from) /i.test(text.slice(start, start + 5)) ||
    /\b(?:about|of|re) $/i.test(text.slice(Math.max(0, start - 7), start));
  return dateFragments.find((fragment) => !isSubject(fragment)) ?? dateFragments[0];
}

function selectNearestFragment(
  text: string,
  candidates: LocatedFragment[],
  anchor: Span | undefined,
): LocatedFragment | undefined {
  return (
    candidates.find((candidate) => anchor && areAdjacent(text, candidate, anchor)) ?? candidates[0]
  );
}

/** Converts a time in `zone` to the device's. Without a date, it is the next such time. */
function convertFromZone(
  zone: ExplicitZone,
  date: CalendarDate | undefined,
  time: WallClockTime,
  { today, instant, timeZone }: PhraseReference,
): DateAndTime {
  const dueInstant = date
    ? zone.toInstant(date, time)
    : [-1, 0, 1, 2]
        .map((dayOffset) => zone.toInstant(addCalendarDays(today, dayOffset), time))
        .find((candidate) => candidate && candidate > instant);
  if (!dueInstant) return { date: null, time: null };
  return {
    date: getCalendarDate(dueInstant, timeZone),
    time: getWallClockTime(dueInstant, timeZone),
  };
}

function resolveDateAndTime(
  text: string,
  { date, time, dayPeriod, zone }: Fragment & { zone: ExplicitZone | null },
  reference: PhraseReference,
  isUpcoming: boolean,
): DateAndTime {
  const { today, instant, timeZone } = reference;
  const currentMinute =
    isUpcoming && (time || dayPeriod) && (date === undefined || date === today)
      ? getMinuteOfDay(parseClockTime(getWallClockTime(instant, timeZone)))
      : null;
  const minuteOfDay = resolveMinuteOfDay(time, { dayPeriod, text, currentMinute });
  if (minuteOfDay === null) return { date: date ?? null, time: null };

  const dueTime = formatMinuteOfDay(minuteOfDay);
  if (date === null) return { date, time: dueTime };
  const dueDate = addCalendarDays(date ?? today, Math.floor(minuteOfDay / MINUTES_PER_DAY));
  if (zone) return convertFromZone(zone, date && dueDate, dueTime, reference);

  const hasPassed = currentMinute !== null && minuteOfDay <= currentMinute;
  if (!date) return { date: addCalendarDays(dueDate, hasPassed ? 1 : 0), time: dueTime };
  // "Tonight", said after its default hour, has no time rather than one in the past.
  return { date: dueDate, time: hasPassed && !time ? null : dueTime };
}

function applyTimeOffset(text: string, due: DuePhrase, timeZone: string): DuePhrase {
  if (!due.date || !due.time) return due;
  const offset = findTimeOffset(text, due.spans);
  if (!offset) return due;
  return {
    ...due,
    ...addElapsedMinutes(toInstant(due.date, due.time, timeZone), offset.minutes, timeZone),
    spans: [...due.spans, offset],
  };
}

function createReference({ referenceTime, timeZone, locale, isPast }: DueOptions): PhraseReference {
  const instant = new Date(referenceTime);
  const today = getCalendarDate(instant, timeZone);
  return { instant, today, timeZone, locale, direction: isPast ? -1 : 1 };
}

/** Finds every date in `text` that exists, in order. */
export function findDates(text: string, options: PhraseOptions): (Span & { date: CalendarDate })[] {
  return findFragments(text, createReference(options)).flatMap(({ date, start, end }) =>
    date ? { date, start, end } : [],
  );
}

/** Finds the one date and time that `text` is due. `text` has single spaces and straight apostrophes. */
export function findDue(text: string, options: DueOptions): DuePhrase {
  const { timeZone, isPast = false, recurrence } = options;
  const reference = createReference(options);
  const fragments = findFragments(text, reference);
  const dateFragment = selectDateFragment(text, fragments);
  const candidates = fragments.filter(
    (fragment) => fragment === dateFragment || fragment.date === undefined,
  );
  const timeFragment = selectNearestFragment(
    text,
    candidates.filter(({ time }) => time),
    dateFragment,
  );
  const periodFragment = selectNearestFragment(
    text,
    candidates.filter(({ dayPeriod }) => dayPeriod),
    timeFragment ?? dateFragment,
  );
  const zone = timeFragment ? findExplicitZone(text.slice(timeFragment.end)) : null;
  if (timeFragment && zone) timeFragment.end += zone.length;

  const spans = [dateFragment, timeFragment, periodFragment].filter(
    (fragment) => fragment !== undefined,
  );
  const parts = {
    date: dateFragment?.date,
    time: timeFragment?.time,
    dayPeriod: periodFragment?.dayPeriod ?? recurrence?.dayPeriod,
    zone,
  };
  const due =
    parts.time && !isValidClockTime(parts.time)
      ? { date: null, time: null }
      : resolveDateAndTime(text, parts, reference, !isPast && !recurrence);
  const duePhrase = {
    ...due,
    hasExplicitDate: dateFragment !== undefined,
    isUnresolved: spans.length > 0 && due.date === null,
    spans,
  };
  return applyTimeOffset(text, duePhrase, timeZone);
}
