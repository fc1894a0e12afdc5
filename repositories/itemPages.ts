import { getTimeZoneOffsetMinutes, MILLISECONDS_PER_DAY } from '@dayleaf/core';
import { and, count, desc, inArray, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import type { ItemStatus, ItemType } from '@/shared/api/generated';
import type { Database } from './database';
import { listItemEntries, matchItems, type ItemListEntry, type PageRequest } from './items';
import { items } from './schema/entities';

export type ItemSortOrder = 'dueAt' | 'priority' | 'title' | 'updatedAt' | 'closedAt';

export interface ItemPageFilter {
  type: ItemType;
  status: ItemStatus;
  sortOrder: ItemSortOrder;
  timeZone: string;
}

const ROW_ID = sql`items.rowid`;
const PRIORITY_RANK = sql`case ${items.priority} when 'high' then 0 when 'medium' then 1 when 'low' then 2 else 3 end`;

/** An all-day item sorts at the local midnight of its date, and an undated item last. */
function getDueOrder(timeZone: string): SQL[] {
  const offsetSeconds = getTimeZoneOffsetMinutes(new Date(), timeZone) * 60;
  return [
    sql`unixepoch(${items.dueAt}) - ${items.allDay} * ${offsetSeconds} nulls last`,
    sql`${items.createdAt}`,
  ];
}

/** Every order ends in a unique column, so that pages neither overlap nor skip a row. */
function getOrder({ sortOrder, timeZone }: ItemPageFilter): SQL[] {
  switch (sortOrder) {
    case 'dueAt':
      return [...getDueOrder(timeZone), ROW_ID];
    case 'priority':
      return [PRIORITY_RANK, ...getDueOrder(timeZone), ROW_ID];
    case 'title':
      return [sql`${items.title} collate nocase`, ROW_ID];
    default:
      return [desc(items[sortOrder]), desc(ROW_ID)];
  }
}

/**
 * Narrows a sort by due date to an index range that holds its first `rowCount` rows. The local
 * order differs from the stored order of `dueAt` by less than a day.
 */
async function matchEarliestDue(
  { orm }: Database,
  condition: SQL | undefined,
  rowCount: number,
): Promise<SQL | undefined> {
  const [lastRow] = await orm
    .select({ dueAt: items.dueAt })
    .from(items)
    .where(and(condition, isNotNull(items.dueAt)))
    .orderBy(items.dueAt)
    .limit(1)
    .offset(rowCount - 1);
  if (!lastRow?.dueAt) return condition;
  const endAt = new Date(Date.parse(lastRow.dueAt) + MILLISECONDS_PER_DAY).toISOString();
  // A timestamp past the year 9999 starts with a sign, and sorts before every other.
  return endAt > lastRow.dueAt ? and(condition, lt(items.dueAt, endAt)) : condition;
}

export async function loadItemPage(
  database: Database,
  filter: ItemPageFilter,
  { offset, limit }: PageRequest,
): Promise<ItemListEntry[]> {
  const { orm } = database;
  const order = getOrder(filter);
  let condition = matchItems([filter.type], [filter.status]);
  if (filter.sortOrder === 'dueAt')
    condition = await matchEarliestDue(database, condition, offset + limit);

  // Sorting row ids first reads bodies and project titles only for the rows of the page.
  const pageRowIds = orm
    .select({ rowId: ROW_ID })
    .from(items)
    .where(condition)
    .orderBy(...order)
    .limit(limit)
    .offset(offset);
  return listItemEntries(database, inArray(ROW_ID, pageRowIds), order);
}

export function loadTodoPage(
  database: Database,
  filter: Omit<ItemPageFilter, 'type'>,
  page: PageRequest,
): Promise<ItemListEntry[]> {
  return loadItemPage(database, { ...filter, type: 'todo' }, page);
}

export async function countItems(
  { orm }: Database,
  type: ItemType,
  status: ItemStatus,
): Promise<number> {
  const [row] = await orm
    .select({ itemCount: count() })
    .from(items)
    .where(matchItems([type], [status]));
  return row?.itemCount ?? 0;
}
