import {
  addCalendarDays,
  getMonthEnd,
  getMonthStart,
  listCalendarDates,
  type CalendarDate,
} from '@dayleaf/core';
import { listScheduledRoutines, type ScheduledRoutine } from '@/repositories/alarms';
import type { Database } from '@/repositories/database';
import { getPreference } from '@/repositories/preferences';
import {
  countDueItems,
  listTasksDueOn,
  loadOverdueTasks,
  type DueCount,
  type DueItem,
} from '@/repositories/widgets';
import { WEEK_START_KEY } from '@/services/hooks/useWeekStart';
import { getDeviceWeekStart } from '@/shared/utils/deviceLocale';

/** How many midnights an iOS widget can pass without the app running. */
export const TIMELINE_DAY_COUNT = 14;

/** What the largest widget holds. */
export const MAX_WIDGET_ROWS = 9;

export const WidgetNotices = {
  signedOut: 'Sign in to see your plans',
  locked: 'Hidden by app lock',
  expired: 'Open Dayleaf to catch up',
} as const;

export interface WidgetSources {
  today: CalendarDate;
  timeZone: string;
  weekStartsOn: number;
  /** The first tasks of each day of the timeline. */
  days: { date: CalendarDate; tasks: DueItem[] }[];
  overdue: { tasks: DueItem[]; taskCount: number };
  /** Covers every month that the timeline touches. */
  dueCounts: DueCount[];
  routines: ScheduledRoutine[];
  /** Says why there is no content, when that is not because nothing is planned. */
  notice: string | null;
}

export function createEmptySources(
  today: CalendarDate,
  timeZone: string,
  notice: string,
): WidgetSources {
  return {
    today,
    timeZone,
    weekStartsOn: getDeviceWeekStart(),
    days: [],
    overdue: { tasks: [], taskCount: 0 },
    dueCounts: [],
    routines: [],
    notice,
  };
}

export async function loadWidgetSources(
  database: Database,
  today: CalendarDate,
  timeZone: string,
): Promise<WidgetSources> {
  const lastDate = addCalendarDays(today, TIMELINE_DAY_COUNT - 1);
  const monthDates = listCalendarDates(getMonthStart(today), getMonthEnd(lastDate));
  // One query at a time, so that a screen's query never waits behind all of them.
  const days: WidgetSources['days'] = [];
  for (const date of listCalendarDates(today, lastDate))
    days.push({ date, tasks: await listTasksDueOn(database, date, timeZone, MAX_WIDGET_ROWS) });
  return {
    today,
    timeZone,
    weekStartsOn: (await getPreference<number>(database, WEEK_START_KEY)) ?? getDeviceWeekStart(),
    days,
    overdue: await loadOverdueTasks(database, today, timeZone, MAX_WIDGET_ROWS),
    dueCounts: await countDueItems(database, monthDates, timeZone),
    routines: await listScheduledRoutines(database, today, { requiresAlarm: false }),
    notice: null,
  };
}
