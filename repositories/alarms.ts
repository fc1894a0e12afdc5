import type { CalendarDate } from '@dayleaf/core';
import { and, eq, gt, gte, isNotNull, isNull, ne, or } from 'drizzle-orm';
import type { Item } from '@/shared/api/generated';
import { groupBy } from '@/shared/utils/collections';
import type { Database } from './database';
import { matchItems } from './items';
import { items, routineLogs } from './schema/entities';

const SCHEDULE_COLUMNS = {
  id: items.id,
  type: items.type,
  title: items.title,
  dueAt: items.dueAt,
  allDay: items.allDay,
  alarmAt: items.alarmAt,
  routineRule: items.routineRule,
  routineRuleHistory: items.routineRuleHistory,
};

/** The fields that say when an item is due and rings. */
export type ScheduledItem = Pick<Item, keyof typeof SCHEDULE_COLUMNS>;

export interface ScheduledRoutine extends ScheduledItem {
  /** The days from today on that are already done or skipped. */
  settledDates: CalendarDate[];
}

/** Returns the open items, routines aside, whose alarms are the first to follow `now`. */
export function listUpcomingAlarmItems(
  { orm }: Database,
  now: Date,
  limit: number,
): Promise<ScheduledItem[]> {
  // `matchItems` would steer SQLite to a list index, which it would have to read whole and sort.
  const isOpen = and(ne(items.type, 'routine'), eq(items.status, 'open'), isNull(items.deletedAt));
  return orm
    .select(SCHEDULE_COLUMNS)
    .from(items)
    .where(and(gt(items.alarmAt, now.toISOString()), isOpen))
    .orderBy(items.alarmAt, items.id)
    .limit(limit);
}

export async function listScheduledRoutines(
  { orm }: Database,
  today: CalendarDate,
  { requiresAlarm }: { requiresAlarm: boolean },
): Promise<ScheduledRoutine[]> {
  const routines = await orm
    .select(SCHEDULE_COLUMNS)
    .from(items)
    .where(
      and(matchItems(['routine'], ['open']), requiresAlarm ? isNotNull(items.alarmAt) : undefined),
    );
  const { itemId, date, done, skipped, deletedAt } = routineLogs;
  const settledLogs = await orm
    .select({ itemId, date })
    .from(routineLogs)
    .where(and(gte(date, today), isNull(deletedAt), or(eq(done, true), eq(skipped, true))));
  const logsByItemId = groupBy(settledLogs, (log) => log.itemId);
  return routines.map((routine) => ({
    ...routine,
    settledDates: (logsByItemId.get(routine.id) ?? []).map((log) => log.date),
  }));
}
