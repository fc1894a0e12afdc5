import { addCalendarDays, getInstantRange, toUtcMidnight, type CalendarDate } from '@dayleaf/core';
import { and, eq, gte, inArray, isNull, lt, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Item, ItemStatus, ItemType } from '@/shared/api/generated';
import type { ChangeTopic, Database } from './database';
import { items } from './schema/entities';
import { decodeRow, getColumnList } from './tableRows';
import { TRASHED_PROJECT_IDS } from './trashedContainers';

export interface PageRequest {
  offset: number;
  limit: number;
}

/** What a list row shows: an item, and the project that it has a card in. */
export interface ItemListEntry {
  item: Item;
  projectTitle: string | null;
  /** Set when the row stands for one day of a routine. */
  occurrence?: { date: CalendarDate; isDone: boolean; isSkipped: boolean; streak: number };
}

const PROJECT_TITLE = sql`(
  select projects.title from board_elements
  join sheets on sheets.id = board_elements.sheet_id
  join projects on projects.id = sheets.project_id
  where board_elements.item_id = items.id and board_elements.deleted_at is null
    and sheets.deleted_at is null and projects.id not in ${TRASHED_PROJECT_IDS}
  limit 1)`;

export async function listItemEntries(
  { orm }: Database,
  condition: SQL | undefined,
  order: SQLWrapper[],
): Promise<ItemListEntry[]> {
  const rows = await orm.values<[projectTitle: string | null, ...itemValues: unknown[]]>(sql`
    select ${PROJECT_TITLE}, ${getColumnList(items)} from items
    where ${condition} order by ${sql.join(order, sql`, `)}`);
  return rows.map((row) => ({ projectTitle: row[0], item: decodeRow(items, row.slice(1)) }));
}

/** What `listItemEntries` reads. */
export const ITEM_LIST_TOPICS: ChangeTopic[] = [
  'item',
  'boardElement',
  'sheet',
  'project',
  'folder',
];

/** Matches items outside Trash. It is the prefix of every list index, so start each condition with it. */
export function matchItems(types: ItemType[], statuses: ItemStatus[]): SQL | undefined {
  return and(isNull(items.deletedAt), inArray(items.type, types), inArray(items.status, statuses));
}

/** Matches items due from `startDate` (null for no lower bound) to `endDate`, both included. */
export function matchDueRange(
  startDate: CalendarDate | null,
  endDate: CalendarDate,
  timeZone: string,
): SQL | undefined {
  const timedRange = getInstantRange(startDate ?? endDate, endDate, timeZone);
  const timedStartAt = startDate ? timedRange.startAt : '';
  const allDayStartAt = startDate ? toUtcMidnight(startDate).toISOString() : '';
  const allDayEndAt = toUtcMidnight(addCalendarDays(endDate, 1)).toISOString();
  return and(
    // The outer bounds cover both kinds of due date, so that SQLite reads one index range.
    gte(items.dueAt, timedStartAt < allDayStartAt ? timedStartAt : allDayStartAt),
    lt(items.dueAt, timedRange.endAt > allDayEndAt ? timedRange.endAt : allDayEndAt),
    or(
      and(eq(items.allDay, true), gte(items.dueAt, allDayStartAt), lt(items.dueAt, allDayEndAt)),
      and(
        eq(items.allDay, false),
        gte(items.dueAt, timedStartAt),
        lt(items.dueAt, timedRange.endAt),
      ),
    ),
  );
}

export async function hasAnyItem({ orm }: Database): Promise<boolean> {
  const rows = await orm
    .select({ id: items.id })
    .from(items)
    .where(isNull(items.deletedAt))
    .limit(1);
  return rows.length > 0;
}

/** Returns the open items of `types` that are due on or before `date`, earliest first. */
export function listOpenItemsDueBy(
  database: Database,
  types: ItemType[],
  date: CalendarDate,
  timeZone: string,
): Promise<ItemListEntry[]> {
  const condition = and(matchItems(types, ['open']), matchDueRange(null, date, timeZone));
  return listItemEntries(database, condition, [items.dueAt, items.createdAt]);
}

export function listItemsCompletedOn(
  database: Database,
  types: ItemType[],
  date: CalendarDate,
  timeZone: string,
): Promise<ItemListEntry[]> {
  const { startAt, endAt } = getInstantRange(date, date, timeZone);
  const condition = and(
    matchItems(types, ['done']),
    gte(items.closedAt, startAt),
    lt(items.closedAt, endAt),
  );
  return listItemEntries(database, condition, [items.closedAt]);
}
