import { normalizeSearchText } from '@dayleaf/core';
import { and, sql, type SQL } from 'drizzle-orm';
import type { ItemStatus } from '@/shared/api/generated';
import type { Database } from './database';
import type { PageRequest } from './items';
import { loadSearchResults, type SearchCategory, type SearchResult } from './searchResults';
import { TRASHED_PROJECT_IDS } from './trashedContainers';

export const SEARCH_PAGE_SIZE = 50;

/** Keeps a pasted text within SQLite's limits on pattern length and expression depth. */
const MAX_QUERY_LENGTH = 1000;

export interface SearchFilters {
  query: string;
  category?: SearchCategory | null;
  /** `tag` and `status` match only items. */
  tag?: string | null;
  status?: ItemStatus | null;
}

export interface SearchPage {
  results: SearchResult[];
  /** The number of results over all pages. */
  totalCount: number;
  /** Ignores the `category` filter, so that every chip keeps its count. */
  countsByCategory: Partial<Record<SearchCategory, number>>;
}

// A row in Trash has no entry, but one that is hidden through an ancestor does.
const IS_OUTSIDE_TRASH = sql`case entity_type
  when 'item' then 1
  when 'project' then entity_id not in ${TRASHED_PROJECT_IDS}
  when 'boardElement' then exists (
    select 1 from board_elements
    join sheets on sheets.id = board_elements.sheet_id
    join projects on projects.id = sheets.project_id
    where board_elements.id = entity_id and sheets.deleted_at is null
      and projects.id not in ${TRASHED_PROJECT_IDS})
  else 1 end`;

/** Returns the distinct, normalized words of `query`. */
export function listSearchTerms(query: string): string[] {
  return [
    ...new Set(
      normalizeSearchText(query)
        .slice(0, MAX_QUERY_LENGTH)
        .match(/[^\s\0]+/g),
    ),
  ];
}

/** Matches the rows whose `column` contains every one of `terms`. */
export function matchTerms(column: SQL, terms: string[]): SQL {
  const conditions = terms.map(
    (term) => sql`${column} like ${`%${term.replace(/[\\%_]/g, '\\$&')}%`} escape '\\'`,
  );
  return and(...conditions) ?? sql`1`;
}

function matchTag(tag: string): SQL {
  // Each tag is one line of the entry. The first condition spares most rows the concatenation.
  const tagLine = `\n#${normalizeSearchText(tag)}`;
  return sql`${matchTerms(sql`text`, [tagLine])} and instr(text || char(10), ${`${tagLine}\n`})`;
}

/**
 * Returns one page of what contains every word of `query`: title matches first, and within each
 * group the most recently written first. One scan yields the order and every count.
 */
export async function searchItems(
  database: Database,
  { query, category, tag, status }: SearchFilters,
  { offset, limit }: PageRequest = { offset: 0, limit: SEARCH_PAGE_SIZE },
): Promise<SearchPage> {
  const terms = listSearchTerms(query);
  const condition = and(
    matchTerms(sql`text`, terms),
    tag ? matchTag(tag) : undefined,
    status ? sql`status = ${status}` : undefined,
    IS_OUTSIDE_TRASH,
  );
  // Parallel arrays in one value cost far less to bring out of SQLite than a row per match.
  const [row = ['[]', '[]', '[]']] = await database.orm.values<[string, string, string]>(sql`
    select json_group_array(rowid), json_group_array(category), json_group_array(${matchTerms(sql`title`, terms)})
    from search_entries where ${condition}`);
  const rowIds: number[] = JSON.parse(row[0]);
  const categories: SearchCategory[] = JSON.parse(row[1]);
  const titleMatchFlags: number[] = JSON.parse(row[2]);

  const countsByCategory: SearchPage['countsByCategory'] = {};
  for (const name of categories) countsByCategory[name] = (countsByCategory[name] ?? 0) + 1;

  const textMatches: number[] = [];
  const titleMatches: number[] = [];
  rowIds.forEach((rowId, index) => {
    if (!category || categories[index] === category)
      (titleMatchFlags[index] ? titleMatches : textMatches).push(rowId);
  });
  // Each write replaces an entry under a new rowid, so the scan runs from the oldest to the newest.
  const rankedRowIds = textMatches.concat(titleMatches).reverse();

  return {
    results: await loadSearchResults(database, rankedRowIds.slice(offset, offset + limit)),
    totalCount: rankedRowIds.length,
    countsByCategory,
  };
}
