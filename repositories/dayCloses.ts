import { addCalendarDays, getDayCloseId, getInstantRange, type CalendarDate } from '@dayleaf/core';
import { and, eq, gte, isNull, lt } from 'drizzle-orm';
import type { DayClose } from '@/shared/api/generated';
import type { Database } from './database';
import { findEntity } from './entities';
import {
  hasAnyItem,
  listOpenItemsDueBy,
  matchDueRange,
  matchItems,
  type ItemListEntry,
} from './items';
import { items, routineLogs } from './schema/entities';

/** What the day closing screen shows. */
export interface DayReview {
  dayClose: DayClose | null;
  /** Overdue to-dos included. */
  openTodos: ItemListEntry[];
  /** To-dos, reminders and routines. */
  doneCount: number;
}

export interface DayClosingStatus {
  dayClose: DayClose | null;
  openTodoCount: number;
  isYesterdayUnclosed: boolean;
}

export async function findDayClose(
  database: Database,
  date: CalendarDate,
): Promise<DayClose | null> {
  const dayClose = await findEntity(database, 'dayClose', getDayCloseId(database.accountId, date));
  return dayClose?.deletedAt === null ? dayClose : null;
}

async function countDoneOn(
  { orm }: Database,
  date: CalendarDate,
  timeZone: string,
): Promise<number> {
  const { startAt, endAt } = getInstantRange(date, date, timeZone);
  const itemCount = await orm.$count(
    items,
    and(
      matchItems(['todo', 'reminder'], ['done']),
      gte(items.closedAt, startAt),
      lt(items.closedAt, endAt),
    ),
  );
  const doneLogs = await orm
    .select({ id: routineLogs.id })
    .from(routineLogs)
    .innerJoin(items, and(eq(items.id, routineLogs.itemId), isNull(items.deletedAt)))
    .where(
      and(eq(routineLogs.date, date), eq(routineLogs.done, true), isNull(routineLogs.deletedAt)),
    );
  return itemCount + doneLogs.length;
}

export async function loadDayReview(
  database: Database,
  date: CalendarDate,
  timeZone: string,
): Promise<DayReview> {
  return {
    dayClose: await findDayClose(database, date),
    openTodos: await listOpenItemsDueBy(database, ['todo'], date, timeZone),
    doneCount: await countDoneOn(database, date, timeZone),
  };
}

async function hasItemCreatedBefore({ orm }: Database, timestamp: string): Promise<boolean> {
  const rows = await orm
    .select({ id: items.id })
    .from(items)
    .where(lt(items.createdAt, timestamp))
    .limit(1);
  return rows.length > 0;
}

/** Returns null for an empty account, which has no day to close. */
export async function loadDayClosingStatus(
  database: Database,
  today: CalendarDate,
  timeZone: string,
): Promise<DayClosingStatus | null> {
  if (!(await hasAnyItem(database))) return null;
  return {
    dayClose: await findDayClose(database, today),
    openTodoCount: await database.orm.$count(
      items,
      and(matchItems(['todo'], ['open']), matchDueRange(null, today, timeZone)),
    ),
    // Someone who started today has no yesterday in the notebook.
    isYesterdayUnclosed:
      (await findDayClose(database, addCalendarDays(today, -1))) === null &&
      (await hasItemCreatedBefore(database, getInstantRange(today, today, timeZone).startAt)),
  };
}
