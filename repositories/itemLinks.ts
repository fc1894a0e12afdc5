import { and, desc, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Item } from '@/shared/api/generated';
import type { Database } from './database';
import type { PageRequest } from './items';
import { items } from './schema/entities';
import { searchEntries } from './schema/local';
import { listSearchTerms, matchTerms } from './search';
import { isAnyOf } from './tableRows';

export type ItemSummary = Pick<Item, 'id' | 'type' | 'title' | 'status'>;

const SUMMARY_COLUMNS = {
  id: items.id,
  type: items.type,
  title: items.title,
  status: items.status,
};

/** Returns the ids of the items that store a link to `itemId`. */
export async function listBacklinkIds({ orm }: Database, itemId: string): Promise<string[]> {
  // The first condition selects the `items_links` index, which holds only items that have links.
  const rows = await orm
    .select({ id: items.id })
    .from(items)
    .where(sql`${items.linkedItemIds} <> '[]' and instr(${items.linkedItemIds}, ${itemId}) > 0`);
  return rows.map((row) => row.id);
}

/** Returns those of `itemIds` that exist outside Trash, by title. */
export function listItemSummaries({ orm }: Database, itemIds: string[]): Promise<ItemSummary[]> {
  return orm
    .select(SUMMARY_COLUMNS)
    .from(items)
    .where(and(isAnyOf(items.id, itemIds), isNull(items.deletedAt)))
    .orderBy(items.title);
}

/** Returns the items whose title holds every word of `query`, the last edited first. */
export function searchItemTitles(
  { orm }: Database,
  query: string,
  { offset, limit }: PageRequest,
): Promise<ItemSummary[]> {
  const pageIds = orm
    .select({ id: searchEntries.entityId })
    .from(searchEntries)
    .where(
      and(
        eq(searchEntries.entityType, 'item'),
        matchTerms(sql`${searchEntries.title}`, listSearchTerms(query)),
      ),
    )
    // Each write replaces an entry under a new rowid, so this scan can stop at the end of the page.
    .orderBy(desc(sql`search_entries.rowid`))
    .limit(limit)
    .offset(offset);
  return orm
    .select(SUMMARY_COLUMNS)
    .from(items)
    .where(inArray(items.id, pageIds))
    .orderBy(desc(items.updatedAt), items.id);
}
