import {
  addCalendarDays,
  getRuleOnDate,
  isRoutineScheduled,
  type CalendarDate,
} from '@dayleaf/core';
import { getCurrentStreak, getRoutineDayState, type RoutineHistory } from '@dayleaf/core/routines';
import type { ItemStatus } from '@/shared/api/generated';
import type { Database } from './database';
import { findEntity } from './entities';
import { listItemEntries, matchItems, type ItemListEntry } from './items';
import {
  getMemoizedStreak,
  loadLogDates,
  parseRoutineHistory,
  type DateRange,
} from './routineLogs';
import { items } from './schema/entities';

/** Covers the current week and most streaks. */
const RECENT_DAY_COUNT = 60;

/** Sorts after every wall-clock time. */
export const NO_TIME = '24:00';

export interface TrackedRoutine extends ItemListEntry {
  history: RoutineHistory;
}

export interface RoutineProgress extends TrackedRoutine {
  streak: number;
}

export function listRoutines(database: Database, statuses: ItemStatus[]): Promise<ItemListEntry[]> {
  return listItemEntries(database, matchItems(['routine'], statuses), [items.createdAt]);
}

/** Pairs each of `routines` with its logs in `range`, or with all its logs. */
export async function loadRoutineHistories(
  database: Database,
  routines: ItemListEntry[],
  range?: DateRange,
): Promise<TrackedRoutine[]> {
  const itemIds = routines.map(({ item }) => item.id);
  const logDatesByItemId = await loadLogDates(database, itemIds, range);
  return routines.map((routine) => ({
    ...routine,
    history: parseRoutineHistory(routine.item, logDatesByItemId.get(routine.item.id)),
  }));
}

/** Reads the recent logs, and a whole history only for a streak that spans all of those. */
async function loadProgress(
  database: Database,
  routines: ItemListEntry[],
  today: CalendarDate,
): Promise<RoutineProgress[]> {
  const startDate = addCalendarDays(today, -RECENT_DAY_COUNT);
  const trackedRoutines = await loadRoutineHistories(database, routines, {
    startDate,
    endDate: today,
  });
  const recentProgress = trackedRoutines.map((routine) => ({
    routine,
    ...getCurrentStreak(routine.history, today),
  }));
  const longStreakIds = recentProgress
    .filter(({ breakDate }) => breakDate < startDate)
    .map(({ routine }) => routine.item.id);
  const allLogDatesByItemId = await loadLogDates(database, longStreakIds);

  return recentProgress.map(({ routine, streak }) => {
    const logDates = allLogDatesByItemId.get(routine.item.id);
    return {
      ...routine,
      streak: logDates ? getMemoizedStreak({ routine: routine.item, logDates, today }) : streak,
    };
  });
}

/** Returns today's routines first, by time of day. Each `history` holds at least the last two weeks. */
export async function listRoutineProgress(
  database: Database,
  statuses: ItemStatus[],
  today: CalendarDate,
): Promise<RoutineProgress[]> {
  const routines = await listRoutines(database, statuses);
  const progress = await loadProgress(database, routines, today);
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
