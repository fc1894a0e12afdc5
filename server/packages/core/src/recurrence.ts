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

function getMonthIndex(date: CalendarDate): number {
  const midnight = toUtcMidnight(date);
  return midnight.getUTCFullYear() * 12 + midnight.getUTCMonth();
}

export function isRuleOccurrence(rule: RecurrenceRule, date: CalendarDate): boolean {
  if (date < rule.startDate) return false;
  switch (rule.freq) {
    case 'daily':
      return countDaysBetween(rule.startDate, date) % rule.interval === 0;
    case 'weekly': {
      const weekdays = rule.days.length > 0 ? rule.days : [getWeekday(rule.startDate)];
      const weekCount = Math.floor(
        countDaysBetween(getWeekStart(rule.startDate, MONDAY), date) / 7,
      );
      return weekCount % rule.interval === 0 && weekdays.includes(getWeekday(date));
    }
    case 'monthly': {
      const days = rule.days.length > 0 ? rule.days : [getDayOfMonth(rule.startDate)];
      const monthCount = getMonthIndex(date) - getMonthIndex(rule.startDate);
      const lastDay = getDayOfMonth(getMonthEnd(date));
      return (
        monthCount % rule.interval === 0 &&
        days.some((day) => Math.min(day, lastDay) === getDayOfMonth(date))
      );
    }
  }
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
