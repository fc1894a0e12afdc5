import { addCalendarDays, getInstantRange, type CalendarDate } from '@dayleaf/core';
import { and, count, desc, type SQL } from 'drizzle-orm';
import type { Item, ItemType } from '@/shared/api/generated';
import type { Database } from './database';
import { matchDueRange, matchItems } from './items';
import { items } from './schema/entities';

/** The types that All Today lists by due date, and that become overdue. */
export const TASK_TYPES: ItemType[] = ['todo', 'reminder'];

const DUE_ITEM_COLUMNS = {
  id: items.id,
  type: items.type,
  title: items.title,
  dueAt: items.dueAt,
  allDay: items.allDay,
};

export type DueItem = Pick<Item, keyof typeof DUE_ITEM_COLUMNS>;

export interface DueCount {
  date: CalendarDate;
  type: string;
  itemCount: number;
}

const DUE_COUNTS_SQL = `
  select due_range.value ->> 'date', items.type, count(*)
  from json_each(?) as due_range cross join items
  where items.deleted_at is null and items.type in ('todo', 'reminder', 'event') and items.status = 'open'
    and items.due_at >= due_range.value ->> 'startAt' and items.due_at < due_range.value ->> 'endAt'
    and items.all_day = due_range.value ->> 'allDay'
  group by 1, 2`;

/** Counts the open items of each type on each of `dates`, without loading them. */
export async function countDueItems(
  database: Database,
  dates: CalendarDate[],
  timeZone: string,
): Promise<DueCount[]> {
  const dueRanges = dates.flatMap((date) => [
    { date, allDay: false, ...getInstantRange(date, date, timeZone) },
    // An all-day `dueAt` is midnight UTC, so it sorts between the two dates.
    { date, allDay: true, startAt: date, endAt: addCalendarDays(date, 1) },
  ]);
  const rows = await database.runStatement(DUE_COUNTS_SQL, [JSON.stringify(dueRanges)]);
  return rows.map(([date, type, itemCount]) => ({
    date: String(date),
    type: String(type),
    itemCount: Number(itemCount),
  }));
}

/** Returns the first open tasks of `date`: those with a time in order, then the all-day ones. */
export function listTasksDueOn(
  { orm }: Database,
  date: CalendarDate,
  timeZone: string,
  limit: number,
): Promise<DueItem[]> {
  return orm
    .select(DUE_ITEM_COLUMNS)
    .from(items)
    .where(and(matchItems(TASK_TYPES, ['open']), matchDueRange(date, date, timeZone)))
    .orderBy(items.allDay, items.dueAt, items.createdAt)
    .limit(limit);
}

function matchOverdueTasks(today: CalendarDate, timeZone: string): SQL | undefined {
  return and(
    matchItems(TASK_TYPES, ['open']),
    matchDueRange(null, addCalendarDays(today, -1), timeZone),
  );
}

/** Returns how many tasks are overdue, and the `limit` that fell due last. */
export async function loadOverdueTasks(
  { orm }: Database,
  today: CalendarDate,
  timeZone: string,
  limit: number,
): Promise<{ tasks: DueItem[]; taskCount: number }> {
  const isOverdue = matchOverdueTasks(today, timeZone);
  const [total] = await orm.select({ taskCount: count() }).from(items).where(isOverdue);
  const tasks = await orm
    .select(DUE_ITEM_COLUMNS)
    .from(items)
    .where(isOverdue)
    .orderBy(desc(items.dueAt))
    .limit(limit);
  return { tasks, taskCount: total?.taskCount ?? 0 };
}
