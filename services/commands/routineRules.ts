import {
  addCalendarDays,
  getDayOfMonth,
  getWeekday,
  type CalendarDate,
  type RoutineSchedule,
} from '@dayleaf/core';
import { dequal } from 'dequal';
import type { RoutineRule } from '@/shared/api/generated';

export function createDailyRule(startDate: CalendarDate): RoutineRule {
  return { freq: 'daily', days: [], interval: 1, startDate, time: null };
}

/** Returns `days`, or the day of `startDate` that an empty `days` stands for. */
export function getRuleDays({ freq, days, startDate }: RoutineRule): number[] {
  if (freq === 'daily' || days.length > 0) return days;
  return [freq === 'weekly' ? getWeekday(startDate) : getDayOfMonth(startDate)];
}

/** Returns the history in which the current rule keeps the days before `today` once `newRule` replaces it. */
export function getUpdatedRuleHistory(
  { routineRule, routineRuleHistory }: RoutineSchedule,
  newRule: RoutineRule | null,
  today: CalendarDate,
): RoutineSchedule['routineRuleHistory'] {
  if (routineRule === null || dequal(routineRule, newRule)) return routineRuleHistory;
  const endDate = addCalendarDays(today, -1);
  const previousRule = routineRuleHistory.at(-1);
  const hasPastDays = previousRule
    ? previousRule.endDate < endDate
    : routineRule.startDate <= endDate;
  return hasPastDays ? [...routineRuleHistory, { ...routineRule, endDate }] : routineRuleHistory;
}
