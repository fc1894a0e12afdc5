import type { CalendarDate } from '@dayleaf/core';
import {
  createRoutineHistory,
  getCurrentStreak,
  type RoutineHistory,
} from '@dayleaf/core/routines';
import { dequal } from 'dequal';
import { and, between, isNull, sql } from 'drizzle-orm';
import type { Item } from '@/shared/api/generated';
import type { Database } from './database';
import { routineLogs } from './schema/entities';
import { isAnyOf } from './tableRows';

export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Comma-separated, which brings a long history out of SQLite in two values rather than thousands. */
interface LogDates {
  doneDates: string | null;
  skippedDates: string | null;
}

interface StreakInputs {
  routine: Item;
  logDates: LogDates;
  today: CalendarDate;
}

const lastStreaksByItemId = new Map<string, { inputs: StreakInputs; streak: number }>();

/** Returns the logs in `range`, or all logs, by item id. A routine without any is absent. */
export async function loadLogDates(
  { orm }: Database,
  itemIds: string[],
  range?: DateRange,
): Promise<Map<string, LogDates>> {
  if (itemIds.length === 0) return new Map();
  const { itemId, date, done, skipped, deletedAt } = routineLogs;
  const rows = await orm
    .select({
      itemId,
      doneDates: sql<string | null>`group_concat(${date}) filter (where ${done})`,
      skippedDates: sql<string | null>`group_concat(${date}) filter (where ${skipped})`,
    })
    .from(routineLogs)
    .where(
      and(
        isAnyOf(itemId, itemIds),
        range && between(date, range.startDate, range.endDate),
        isNull(deletedAt),
      ),
    )
    .groupBy(itemId);
  return new Map(rows.map((row) => [row.itemId, row]));
}

export function parseRoutineHistory(routine: Item, logDates: LogDates | undefined): RoutineHistory {
  const skippedDates = logDates?.skippedDates?.split(',') ?? [];
  const doneDates = logDates?.doneDates?.split(',') ?? [];
  return createRoutineHistory(routine, [
    ...skippedDates.map((date) => ({ date, done: false, skipped: true })),
    ...doneDates.map((date) => ({ date, done: true, skipped: false })),
  ]);
}

/** Home reloads after every edit, so a streak of years is counted again only when `inputs` differ. */
export function getMemoizedStreak(inputs: StreakInputs): number {
  const { routine, logDates, today } = inputs;
  const lastStreak = lastStreaksByItemId.get(routine.id);
  if (lastStreak && dequal(lastStreak.inputs, inputs)) return lastStreak.streak;

  const { streak } = getCurrentStreak(parseRoutineHistory(routine, logDates), today);
  lastStreaksByItemId.set(routine.id, { inputs, streak });
  return streak;
}
