import {
  addCalendarDays,
  getCalendarDate,
  getDayOfMonth,
  getWeekday,
  type CalendarDate,
  type RoutineSchedule,
} from '@dayleaf/core';
import { dequal } from 'dequal';
import type { Item, RoutineRule } from '@/shared/api/generated';

type RuleHistory = RoutineSchedule['routineRuleHistory'];

export function createDailyRule(startDate: CalendarDate): RoutineRule {
  return { freq: 'daily', days: [], interval: 1, startDate, time: null };
}

/** Returns `days`, or the day of `startDate` that an empty `days` stands for. */
export function getRuleDays({ freq, days, startDate }: RoutineRule): number[] {
  if (freq === 'daily' || days.length > 0) return days;
  return [freq === 'weekly' ? getWeekday(startDate) : getDayOfMonth(startDate)];
}

/** Returns the history in which `rule` keeps the days up to `endDate` that no earlier rule governs. */
function appendRule(history: RuleHistory, rule: RoutineRule, endDate: CalendarDate): RuleHistory {
  const previousRule = history.at(-1);
  const hasDays = previousRule ? previousRule.endDate < endDate : rule.startDate <= endDate;
  return hasDays ? [...history, { ...rule, endDate }] : history;
}

/** Returns the history in which nothing is scheduled from `pauseDate` until `today`. */
function appendPause(
  history: RuleHistory,
  rule: RoutineRule,
  pauseDate: CalendarDate,
  today: CalendarDate,
): RuleHistory {
  const endDate = addCalendarDays(today, -1);
  if (pauseDate > endDate || history.some((entry) => entry.endDate >= endDate)) return history;
  // A rule that starts after its end governs its days without an occurrence.
  const pauseRule = { ...rule, startDate: today, endDate };
  return [...appendRule(history, rule, addCalendarDays(pauseDate, -1)), pauseRule];
}

/**
 * Returns the history that leaves the days before today as they were when `changes` replaces the
 * rule or reopens the routine. The days that it spent archived stay unscheduled.
 */
export function getUpdatedRuleHistory(
  item: Item,
  changes: Partial<Pick<Item, 'routineRule' | 'status'>>,
  timeZone: string,
): RuleHistory {
  const { routineRule, routineRuleHistory } = item;
  if (routineRule === null) return routineRuleHistory;
  const isPaused = item.status !== 'open';
  const isResumed = isPaused && changes.status === 'open';
  const isRuleChanged =
    changes.routineRule !== undefined && !dequal(changes.routineRule, routineRule);
  if (!isResumed && !isRuleChanged) return routineRuleHistory;

  const today = getCalendarDate(new Date(), timeZone);
  const pauseDate = isPaused ? getCalendarDate(item.closedAt ?? item.updatedAt, timeZone) : today;
  const history = appendPause(routineRuleHistory, routineRule, pauseDate, today);
  return isRuleChanged ? appendRule(history, routineRule, addCalendarDays(today, -1)) : history;
}
