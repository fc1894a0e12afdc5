import type { DocumentNode } from '@dayleaf/core';
import { count, desc, isNull, sql } from 'drizzle-orm';
import type { Page } from '@/shared/api/generated';
import type { Database } from './database';
import type { PageRequest } from './items';
import { pages } from './schema/entities';

/** More blocks than the tallest thumbnail has lines. */
const PREVIEW_BLOCK_COUNT = 30;

export interface ShelfPage extends Pick<Page, 'id' | 'title' | 'themeId' | 'createdAt'> {
  /** The first blocks of the page's content. */
  preview: DocumentNode;
}

// Cutting the content in SQLite keeps long pages from being parsed on the JavaScript thread.
const preview = sql`(
  select json_group_array(json(value))
  from (select value from json_each(${pages.content}, '$.content') limit ${PREVIEW_BLOCK_COUNT})
)`.mapWith((blocksJson: string): DocumentNode => ({
  type: 'doc',
  content: JSON.parse(blocksJson),
}));

/** Returns the pages outside Trash, newest first. */
export function listShelfPages(
  { orm }: Database,
  { offset, limit }: PageRequest,
): Promise<ShelfPage[]> {
  const { id, title, themeId, createdAt } = pages;
  return orm
    .select({ id, title, themeId, createdAt, preview })
    .from(pages)
    .where(isNull(pages.deletedAt))
    .orderBy(desc(pages.createdAt))
    .limit(limit)
    .offset(offset);
}

export async function listShelfPageIds({ orm }: Database): Promise<string[]> {
  const rows = await orm.select({ id: pages.id }).from(pages).where(isNull(pages.deletedAt));
  return rows.map((row) => row.id);
}

export async function countShelfPages({ orm }: Database): Promise<number> {
  const [row] = await orm.select({ pageCount: count() }).from(pages).where(isNull(pages.deletedAt));
  return row?.pageCount ?? 0;
}
