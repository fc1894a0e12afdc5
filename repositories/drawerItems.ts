import { and, desc, gt, sql, type SQL } from 'drizzle-orm';
import type { Item, ItemType } from '@/shared/api/generated';
import type { Database } from './database';
import { matchItems, type PageRequest } from './items';
import { items } from './schema/entities';
import { listSearchTerms, matchTerms } from './search';

export type DrawerItem = Pick<Item, 'id' | 'type' | 'title'>;

interface DrawerQuery {
  sheetId: string;
  types: ItemType[];
  searchText: string;
}

function matchSearchText(searchText: string): SQL {
  const words = listSearchTerms(searchText);
  // Always true. It makes SQLite walk the `items_updated` index in place of sorting every item.
  if (words.length === 0) return gt(items.updatedAt, '');
  const hasEveryWord = matchTerms(sql`text`, words);
  return sql`${items.id} in (select entity_id from search_entries where ${hasEveryWord})`;
}

/** Returns the open items that have no card on the sheet, the most recently edited first. */
export function listDrawerItems(
  { orm }: Database,
  { sheetId, types, searchText }: DrawerQuery,
  { offset, limit }: PageRequest,
): Promise<DrawerItem[]> {
  const hasNoCard = sql`${items.id} not in (
    select item_id from board_elements
    where sheet_id = ${sheetId} and deleted_at is null and item_id is not null)`;
  return orm
    .select({ id: items.id, type: items.type, title: items.title })
    .from(items)
    .where(and(matchItems(types, ['open']), hasNoCard, matchSearchText(searchText)))
    .orderBy(desc(items.updatedAt))
    .limit(limit)
    .offset(offset);
}
