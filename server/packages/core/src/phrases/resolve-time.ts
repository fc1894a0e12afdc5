import type { WallClockTime } from '../calendar-date';
import type { DayPeriod } from './vocabulary/calendar';
import { getMinuteOfDay, type ClockTime } from './vocabulary/clock';

export const MINUTES_PER_DAY = 24 * 60;

const HALF_DAY_MINUTES = 12 * 60;
const DEFAULT_HOURS: Record<DayPeriod, number> = {
  morning: 9,
  afternoon: 15,
  evening: 18,
  night: 20,
};
const MORNING_CUE = /\b(?:breakfast|brunch|wake|get up|alarm|sunrise|morning|stand-?up)\b/i;
const EVENING_CUE =
  /\b(?:dinner|supper|drinks|party|movie|film|cinema|concert|gig|pub|theat(?:re|er)|night|evening|bed|bedtime|sunset)\b/i;

interface TimeCues {
  dayPeriod?: DayPeriod;
  /** The whole phrase, whose subject may tell AM from PM. */
  text: string;
  /** The current minute of the day when the time may be today's, and otherwise null. */
  currentMinute: number | null;
}

function isAfternoon(
  { hour, minute }: ClockTime,
  { dayPeriod, text, currentMinute }: TimeCues,
): boolean {
  if (dayPeriod === 'night') return hour >= 5 && hour < 12;
  if (dayPeriod) return dayPeriod !== 'morning';
  if (hour === 12) return true;
  if (hour >= 4 && MORNING_CUE.test(text)) return false;
  if (hour <= 6 || EVENING_CUE.test(text)) return true;
  // From 7 to 11, the next occurrence is tonight's once this morning's has passed.
  const morningMinute = hour * 60 + minute;
  return (
    currentMinute !== null &&
    morningMinute <= currentMinute &&
    currentMinute < morningMinute + HALF_DAY_MINUTES
  );
}

/** Returns the minutes from the start of the named day, which exceed a day for "tonight at 1". */
export function resolveMinuteOfDay(time: ClockTime | undefined, cues: TimeCues): number | null {
  if (!time) return cues.dayPeriod ? DEFAULT_HOURS[cues.dayPeriod] * 60 : null;
  const minuteOfDay = time.hasMeridiem
    ? getMinuteOfDay(time)
    : (time.hour % 12) * 60 + time.minute + (isAfternoon(time, cues) ? HALF_DAY_MINUTES : 0);
  const isAfterMidnight = cues.dayPeriod === 'night' && minuteOfDay < 5 * 60;
  return minuteOfDay + (isAfterMidnight ? MINUTES_PER_DAY : 0);
}

export function formatMinuteOfDay(minuteOfDay: number): WallClockTime {
  return new Date(minuteOfDay * 60_000).toISOString().slice(11, 16);
}
