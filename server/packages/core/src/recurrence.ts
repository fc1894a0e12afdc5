import {
  countDaysBetween,
  getDayOfMonth,
  getMonthEnd,
  getWeekday,
  getWeekStart,
  listCalendarDates,
  toUtcMidnight,
  type CalendarDate,
  type WallClockTime,
} from './calendar-date';

export interface RecurrenceRule {
  freq: 'daily' | 'weekly' | 'monthly';
  /** Weekdays (0 is Sunday) for `weekly`, days of the month for `monthly`. Empty means the day of `startDate`. */
  days: number[];
  interval: number;
  startDate: CalendarDate;
  time: WallClockTime | null;
}

export interface RoutineSchedule {
  routineRule: RecurrenceRule | null;
  /** Earlier rules, oldest first. Each governs the dates up to and including its `endDate`. */
  routineRuleHistory: (RecurrenceRule & { endDate: CalendarDate })[];
}

// Intervals count Monday-based weeks, so the week-start setting never moves an occurrence.
const MONDAY = 1;
const MIN_MONTH_LENGTH = 28;

function getMonthIndex(date: CalendarDate): number {
  const midnight = toUtcMidnight(date);
  return midnight.getUTCFullYear() * 12 + midnight.getUTCMonth();
}

function matchesRuleDays({ freq, days, startDate }: RecurrenceRule, date: CalendarDate): boolean {
  switch (freq) {
    case 'daily':
      return true;
    case 'weekly':
      return (days.length > 0 ? days : [getWeekday(startDate)]).includes(getWeekday(date));
    case 'monthly': {
      const dayOfMonth = getDayOfMonth(date);
      const isMonthEnd = dayOfMonth >= MIN_MONTH_LENGTH && date === getMonthEnd(date);
      return (days.length > 0 ? days : [getDayOfMonth(startDate)]).some((day) =>
        isMonthEnd ? day >= dayOfMonth : day === dayOfMonth,
      );
    }
  }
}

/** Counts the days, weeks or months from the start of the rule to `date`. */
function countRulePeriods({ freq, startDate }: RecurrenceRule, date: CalendarDate): number {
  switch (freq) {
    case 'daily':
      return countDaysBetween(startDate, date);
    case 'weekly':
      return Math.floor(countDaysBetween(getWeekStart(startDate, MONDAY), date) / 7);
    case 'monthly':
      return getMonthIndex(date) - getMonthIndex(startDate);
  }
}

/** Streaks and statistics call this for every day of years, so the cheapest conditions come first. */
export function isRuleOccurrence(rule: RecurrenceRule, date: CalendarDate): boolean {
  if (date < rule.startDate || !matchesRuleDays(rule, date)) return false;
  return rule.interval === 1 || countRulePeriods(rule, date) % rule.interval === 0;
}

/** Returns the rule that governs `date`, so that a rule change never rewrites past days. */
export function getRuleOnDate(
  schedule: RoutineSchedule,
  date: CalendarDate,
): RecurrenceRule | null {
  return schedule.routineRuleHistory.find((rule) => date <= rule.endDate) ?? schedule.routineRule;
}

export function isRoutineScheduled(schedule: RoutineSchedule, date: CalendarDate): boolean {
  const rule = getRuleOnDate(schedule, date);
  return rule !== null && isRuleOccurrence(rule, date);
}

export function listRoutineDates(
  schedule: RoutineSchedule,
  startDate: CalendarDate,
  endDate: CalendarDate,
): CalendarDate[] {
  return listCalendarDates(startDate, endDate).filter((date) => isRoutineScheduled(schedule, date));
}
