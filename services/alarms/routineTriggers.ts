import {
  addCalendarDays,
  countDaysBetween,
  getCalendarDate,
  isRoutineScheduled,
  isRuleOccurrence,
  listCalendarDates,
  toInstant,
  type CalendarDate,
  type RecurrenceRule,
  type WallClockTime,
} from '@dayleaf/core';
import type { ScheduledRoutine } from '@/repositories/alarms';
import type { Alarm } from '@/services/platform/alarms';

/** How many occurrences of one routine are scheduled ahead where no repeating trigger covers them. */
const MAX_ONE_TIME_TRIGGERS = 10;

/** A longer window is searched only when the one before it holds too few triggers. */
const SEARCH_WINDOW_DAY_COUNTS = [7, 62, 366];

interface RoutineTrigger extends Pick<Alarm, 'repeatIntervalDays'> {
  routine: ScheduledRoutine;
  date: CalendarDate;
  time: WallClockTime;
}

type TriggerDate = Pick<RoutineTrigger, 'date' | 'repeatIntervalDays'>;

/**
 * `dates` are consecutive, from the first on which the routine's time is still ahead. iOS cannot
 * delay or skip a firing of a repeating trigger, so one is used only where every firing is due.
 * A daily routine ticked off early thus becomes six weekly triggers, plus one-time triggers for
 * today's weekday.
 */
function listTriggerDates(
  routine: ScheduledRoutine,
  rule: RecurrenceRule,
  dates: CalendarDate[],
): TriggerDate[] {
  const isDueOn = (date: CalendarDate): boolean =>
    !routine.settledDates.includes(date) && isRoutineScheduled(routine, date);

  function listRepeatingDates(repeatIntervalDays: 1 | 7): TriggerDate[] {
    if (rule.interval !== 1 || rule.freq === 'monthly') return [];
    const isInterrupted = (startDate: CalendarDate): boolean =>
      routine.settledDates.some(
        (date) => date > startDate && countDaysBetween(startDate, date) % repeatIntervalDays === 0,
      );
    return dates
      .slice(0, repeatIntervalDays)
      .filter((date) => isRuleOccurrence(rule, date) && isDueOn(date) && !isInterrupted(date))
      .map((date) => ({ date, repeatIntervalDays }));
  }

  const dailyDates = rule.freq === 'daily' ? listRepeatingDates(1) : [];
  if (dailyDates.length > 0) return dailyDates;

  const weeklyDates = listRepeatingDates(7);
  const oneTimeDates = dates
    .filter((_, index) => !weeklyDates.some((weekly) => weekly.date === dates[index % 7]))
    .filter(isDueOn)
    .slice(0, MAX_ONE_TIME_TRIGGERS);
  return [...weeklyDates, ...oneTimeDates.map((date) => ({ date, repeatIntervalDays: null }))];
}

function getSortKey({ date, time, routine }: RoutineTrigger): string {
  return date + time + routine.id;
}

/** Returns the first `limit` triggers of `routines` after `now`, as wall-clock times in `timeZone`. */
export function listRoutineTriggers(
  routines: ScheduledRoutine[],
  now: Date,
  timeZone: string,
  limit: number,
): RoutineTrigger[] {
  if (routines.length === 0) return [];
  const today = getCalendarDate(now, timeZone);
  let triggers: RoutineTrigger[] = [];

  for (const dayCount of SEARCH_WINDOW_DAY_COUNTS) {
    const dates = listCalendarDates(today, addCalendarDays(today, dayCount));
    triggers = routines.flatMap((routine) => {
      const rule = routine.routineRule;
      if (!rule?.time) return [];
      const { time } = rule;
      const remainingDates = toInstant(today, time, timeZone) > now ? dates : dates.slice(1);
      return listTriggerDates(routine, rule, remainingDates).map((triggerDate) => ({
        ...triggerDate,
        routine,
        time,
      }));
    });
    if (triggers.length >= limit) break;
  }
  return triggers
    .sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1))
    .slice(0, limit);
}
