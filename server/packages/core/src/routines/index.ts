import {
  addCalendarDays,
  getDayOfMonth,
  getUtcDate,
  listCalendarDates,
  type CalendarDate,
} from '../calendar-date';
import { isRoutineScheduled, type RoutineSchedule } from '../recurrence';

/** `due` is a scheduled day, today or later, that has no log yet. */
export type RoutineDayState = 'done' | 'skipped' | 'missed' | 'due' | 'unscheduled';

/** A routine's schedule together with what was logged for it. */
export interface RoutineHistory {
  schedule: RoutineSchedule;
  statesByDate: ReadonlyMap<CalendarDate, 'done' | 'skipped'>;
}

export interface RoutineStatistics {
  doneCount: number;
  missedCount: number;
  skippedCount: number;
  /** Done days as a fraction of done and missed days; null while there are neither. */
  completionRate: number | null;
  bestStreak: number;
}

interface Routine extends RoutineSchedule {
  status: string;
  closedAt: string | null;
  updatedAt: string;
}

/** A routine that is no longer open ends before the day of `closedAt`, or else of its last edit, so it collects no more missed days. */
function getEffectiveSchedule(routine: Routine): RoutineSchedule {
  const { routineRule, routineRuleHistory } = routine;
  if (routine.status === 'open' || routineRule === null) return { routineRule, routineRuleHistory };
  const endDate = addCalendarDays(getUtcDate(new Date(routine.closedAt ?? routine.updatedAt)), -1);
  return {
    routineRule: null,
    routineRuleHistory: [...routineRuleHistory, { ...routineRule, endDate }],
  };
}

export function createRoutineHistory(
  routine: Routine,
  logs: { date: CalendarDate; done: boolean; skipped: boolean }[],
): RoutineHistory {
  const statesByDate = new Map<CalendarDate, 'done' | 'skipped'>();
  for (const { date, done, skipped } of logs) {
    if (done || skipped) statesByDate.set(date, done ? 'done' : 'skipped');
  }
  return { schedule: getEffectiveSchedule(routine), statesByDate };
}

export function getRoutineDayState(
  { schedule, statesByDate }: RoutineHistory,
  date: CalendarDate,
  today: CalendarDate,
): RoutineDayState {
  const loggedState = statesByDate.get(date);
  if (loggedState) return loggedState;
  if (!isRoutineScheduled(schedule, date)) return 'unscheduled';
  return date < today ? 'missed' : 'due';
}

function getEarliestDate(dates: CalendarDate[], latestDate: CalendarDate): CalendarDate {
  return dates.reduce((earliest, date) => (date < earliest ? date : earliest), latestDate);
}

/** Returns the start of the earliest rule, and `today` at the latest. */
function getScheduleStart(schedule: RoutineSchedule, today: CalendarDate): CalendarDate {
  const rules = [...schedule.routineRuleHistory, schedule.routineRule];
  return getEarliestDate(
    rules.flatMap((rule) => rule?.startDate ?? []),
    today,
  );
}

/** Within a month it builds no Date, which would dominate the walk over a long streak. */
function getPreviousDate(date: CalendarDate): CalendarDate {
  const dayOfMonth = getDayOfMonth(date);
  if (dayOfMonth === 1) return addCalendarDays(date, -1);
  return date.slice(0, 8) + String(dayOfMonth - 1).padStart(2, '0');
}

/** Days logged before the schedule began count only while they are consecutive. */
function isStreakBreak(state: RoutineDayState, isBeforeSchedule: boolean): boolean {
  return state === 'missed' || (state === 'unscheduled' && isBeforeSchedule);
}

/**
 * Counts the done days after `breakDate`, the latest day that broke a streak. The result depends
 * on no log before `breakDate`, so a caller that holds only recent logs can tell if it is exact.
 */
export function getCurrentStreak(
  history: RoutineHistory,
  today: CalendarDate,
): { streak: number; breakDate: CalendarDate } {
  const scheduleStart = getScheduleStart(history.schedule, today);
  let streak = 0;
  for (let date = today; ; date = getPreviousDate(date)) {
    const state = getRoutineDayState(history, date, today);
    if (isStreakBreak(state, date < scheduleStart)) return { streak, breakDate: date };
    if (state === 'done') streak += 1;
  }
}

/** Covers `range`, or else every day up to `today`. */
export function getRoutineStatistics(
  history: RoutineHistory,
  today: CalendarDate,
  range?: { startDate: CalendarDate; endDate: CalendarDate },
): RoutineStatistics {
  const scheduleStart = getScheduleStart(history.schedule, today);
  const startDate =
    range?.startDate ?? getEarliestDate([...history.statesByDate.keys()], scheduleStart);
  const dayCounts = { done: 0, missed: 0, skipped: 0, due: 0, unscheduled: 0 };
  let streak = 0;
  let bestStreak = 0;

  for (const date of listCalendarDates(startDate, range?.endDate ?? today)) {
    const state = getRoutineDayState(history, date, today);
    dayCounts[state] += 1;
    if (isStreakBreak(state, date < scheduleStart)) streak = 0;
    if (state === 'done') streak += 1;
    bestStreak = Math.max(bestStreak, streak);
  }

  const ratedCount = dayCounts.done + dayCounts.missed;
  return {
    doneCount: dayCounts.done,
    missedCount: dayCounts.missed,
    skippedCount: dayCounts.skipped,
    completionRate: ratedCount === 0 ? null : dayCounts.done / ratedCount,
    bestStreak,
  };
}
