import { getDayOfMonth, getWeekday, type CalendarDate } from '@dayleaf/core';
import ICAL from 'ical.js';
import type { RoutineRule } from '@/shared/api/generated';

const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const SUPPORTED_PART = /^(FREQ|INTERVAL|COUNT|UNTIL|WKST|BYDAY|BYMONTHDAY|BYMONTH)=/;
const MAX_INTERVAL = 999;
const MONTHS_PER_YEAR = 12;
/** A routine clamps this day to the end of each month. */
const LAST_DAY_OF_MONTH = 31;

type Frequency = Pick<RoutineRule, 'freq' | 'interval' | 'days'>;

export interface Series {
  rule: RoutineRule;
  endDate: CalendarDate | null;
  occurrenceCount: number | null;
}

function parseRecur(text: string): ICAL.Recur | null {
  const parts = text
    .toUpperCase()
    .replace(/^RRULE:/, '')
    .split(';')
    .filter(Boolean);
  if (!parts.every((part) => SUPPORTED_PART.test(part))) return null;
  try {
    return ICAL.Recur.fromString(parts.join(';'));
  } catch {
    return null;
  }
}

function getWeeklyFrequency(
  { parts, interval, wkst }: ICAL.Recur,
  startDate: CalendarDate,
): Frequency | null {
  const days = parts.BYDAY?.map((code) => WEEKDAY_CODES.indexOf(code)) ?? [getWeekday(startDate)];
  // A routine counts Monday-based weeks, which pair a Sunday with other days than Sunday-based weeks do.
  const dependsOnWeekStart =
    interval > 1 && wkst !== ICAL.Time.MONDAY && days.length > 1 && days.includes(0);
  if (parts.BYMONTH || parts.BYMONTHDAY || days.includes(-1) || dependsOnWeekStart) return null;
  return { freq: 'weekly', interval, days };
}

function getMonthlyFrequency(
  { parts }: ICAL.Recur,
  interval: number,
  startDate: CalendarDate,
): Frequency | null {
  const days = parts.BYMONTHDAY?.map((day) => (day === -1 ? LAST_DAY_OF_MONTH : day)) ?? [
    getDayOfMonth(startDate),
  ];
  return parts.BYDAY || days.some((day) => day < 1) ? null : { freq: 'monthly', interval, days };
}

function getFrequency(recur: ICAL.Recur, startDate: CalendarDate): Frequency | null {
  const { freq, interval, parts } = recur;
  switch (freq) {
    case 'DAILY':
      if (parts.BYDAY && interval === 1) return getWeeklyFrequency(recur, startDate);
      return Object.keys(parts).length === 0 ? { freq: 'daily', interval, days: [] } : null;
    case 'WEEKLY':
      return getWeeklyFrequency(recur, startDate);
    case 'MONTHLY':
      return parts.BYMONTH ? null : getMonthlyFrequency(recur, interval, startDate);
    case 'YEARLY': {
      const hasOtherMonth = parts.BYMONTH?.some((month) => month !== Number(startDate.slice(5, 7)));
      return hasOtherMonth
        ? null
        : getMonthlyFrequency(recur, interval * MONTHS_PER_YEAR, startDate);
    }
    default:
      return null;
  }
}

/** Reads an RFC 5545 RRULE. Returns null when it is malformed or no routine rule has the same days. */
export function parseRecurrenceRule(text: string, startDate: CalendarDate): Series | null {
  const recur = parseRecur(text);
  const frequency = recur && getFrequency(recur, startDate);
  if (!recur || !frequency || frequency.interval > MAX_INTERVAL) return null;
  const days = [...new Set(frequency.days)].sort((left, right) => left - right);
  return {
    rule: { ...frequency, days, startDate, time: null },
    endDate: recur.until?.toString().slice(0, 10) ?? null,
    occurrenceCount: recur.count,
  };
}
