import { casual } from 'chrono-node/en';
import type { CalendarDate, WallClockTime } from '../calendar-date';
import type { RecurrenceRule } from '../recurrence';
import { getCalendarDate, getTimeZoneOffsetMinutes, getWallClockTime } from '../time-zone';

export interface PhraseOptions {
  referenceTime: Date | string;
  timeZone: string;
  locale: string;
}

export interface ParsedItemPhrase {
  title: string;
  /** `title` with the date and time words left in, for when the user removes the date. */
  titleWithDateText: string;
  type: 'todo' | 'routine' | 'memo' | 'reminder' | 'event';
  dueDate: CalendarDate | null;
  dueTime: WallClockTime | null;
  priority: 'none' | 'low' | 'medium' | 'high';
  tags: string[];
  routineRule: RecurrenceRule | null;
  hasUnresolvedDate: boolean;
}

export function parseItemPhrase(
  text: string,
  { referenceTime, timeZone }: PhraseOptions,
): ParsedItemPhrase {
  const instant = new Date(referenceTime);
  const [match] = casual.parse(
    text,
    { instant, timezone: getTimeZoneOffsetMinutes(instant, timeZone) },
    { forwardDate: true },
  );
  return {
    title: text.replace(match?.text ?? '', '').trim(),
    titleWithDateText: text.trim(),
    type: 'todo',
    dueDate: match ? getCalendarDate(match.date(), timeZone) : null,
    dueTime: match?.start.isCertain('hour') ? getWallClockTime(match.date(), timeZone) : null,
    priority: 'none',
    tags: [],
    routineRule: null,
    hasUnresolvedDate: false,
  };
}
