import {
  addCalendarDays,
  getRuleOnDate,
  isRoutineScheduled,
  type CalendarDate,
} from '@dayleaf/core';
import {
  createRoutineHistory,
  getCurrentStreak,
  getRoutineDayState,
  type RoutineHistory,
} from '@dayleaf/core/routines';
import { and, between, isNull, sql } from 'drizzle-orm';
import type { ItemStatus } from '@/shared/api/generated';
import { groupBy } from '@/shared/utils/collections';
import type { Database } from './database';
import { findEntity } from './entities';
import { ITEM_LIST_COLUMNS, matchItems, type ItemListEntry } from './items';
import { items, routineLogs } from './schema/entities';
import { isAnyOf } from './tableRows';

/** Covers the current week, whichever day it starts on. */
const RECENT_DAY_COUNT = 14;
const LOOKBACK_GROWTH_FACTOR = 8;

/** Sorts after every wall-clock time. */
export const NO_TIME = '24:00';

export interface TrackedRoutine extends ItemListEntry {
  history: RoutineHistory;
}

export interface RoutineProgress extends TrackedRoutine {
  streak: number;
}

export function listRoutines({ orm }: Database, statuses: ItemStatus[]): Promise<ItemListEntry[]> {
  return orm
    .select(ITEM_LIST_COLUMNS)
    .from(items)
    .where(matchItems(['routine'], statuses));
}

/** Pairs each of `routines` with its logs in `range`, or with all its logs. */
export async function loadRoutineHistories(
  { orm }: Database,
  routines: ItemListEntry[],
  range?: { startDate: CalendarDate; endDate: CalendarDate },
): Promise<TrackedRoutine[]> {
  if (routines.length === 0) return [];
  const { itemId, date, done, skipped, deletedAt } = routineLogs;
  const routineIds = routines.map(({ item }) => item.id);
  // Grouping the dates brings a long history out of SQLite in a few rows rather than thousands.
  const logGroups = await orm
    .select({ itemId, done, skipped, dates: sql<string>`group_concat(${date})` })
    .from(routineLogs)
    .where(
      and(
        isAnyOf(itemId, routineIds),
        range && between(date, range.startDate, range.endDate),
        isNull(deletedAt),
      ),
    )
    .groupBy(itemId, done, skipped);
  const groupsByItemId = groupBy(logGroups, (group) => group.itemId);

  return routines.map((routine) => {
    const logs = (groupsByItemId.get(routine.item.id) ?? []).flatMap((group) =>
      group.dates
        .split(',')
        .map((logDate) => ({ date: logDate, done: group.done, skipped: group.skipped })),
    );
    return { ...routine, history: createRoutineHistory(routine.item, logs) };
  });
}

/** Reads `dayCount` days of logs, and looks further back only for streaks that span all of them. */
async function loadProgress(
  database: Database,
  routines: ItemListEntry[],
  today: CalendarDate,
  dayCount: number,
): Promise<RoutineProgress[]> {
  if (routines.length === 0) return [];
  const range = { startDate: addCalendarDays(today, -dayCount), endDate: today };
  const resolvedRoutines: RoutineProgress[] = [];
  const unresolvedRoutines: ItemListEntry[] = [];
  for (const routine of await loadRoutineHistories(database, routines, range)) {
    const { streak, breakDate } = getCurrentStreak(routine.history, today);
    if (breakDate >= range.startDate) resolvedRoutines.push({ ...routine, streak });
    else unresolvedRoutines.push(routine);
  }
  return resolvedRoutines.concat(
    await loadProgress(database, unresolvedRoutines, today, dayCount * LOOKBACK_GROWTH_FACTOR),
  );
}

/** Returns today's routines first, by time of day. Each `history` holds at least the last two weeks. */
export async function listRoutineProgress(
  database: Database,
  statuses: ItemStatus[],
  today: CalendarDate,
): Promise<RoutineProgress[]> {
  const routines = await listRoutines(database, statuses);
  const progress = await loadProgress(database, routines, today, RECENT_DAY_COUNT);
  const getSortKey = ({ item }: ItemListEntry): string =>
    [
      isRoutineScheduled(item, today) ? 0 : 1,
      getRuleOnDate(item, today)?.time ?? NO_TIME,
      item.createdAt,
      item.id,
    ].join();
  return progress.sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
}

/** Returns the open routines that are scheduled or logged on `date`, with their streaks as of it. */
export async function listRoutineOccurrences(
  database: Database,
  date: CalendarDate,
): Promise<ItemListEntry[]> {
  const routines = await listRoutineProgress(database, ['open'], date);
  return routines.flatMap(({ history, streak, ...entry }) => {
    const state = getRoutineDayState(history, date, date);
    if (state === 'unscheduled') return [];
    const occurrence = { date, isDone: state === 'done', isSkipped: state === 'skipped', streak };
    return [{ ...entry, occurrence }];
  });
}

/** Returns a routine with all its logs, or null when `itemId` is in Trash or is not a routine. */
export async function findTrackedRoutine(
  database: Database,
  itemId: string,
): Promise<TrackedRoutine | null> {
  const item = await findEntity(database, 'item', itemId);
  if (item?.type !== 'routine' || item.deletedAt !== null) return null;
  const [routine] = await loadRoutineHistories(database, [{ item, projectTitle: null }]);
  return routine ?? null;
}
