import { sql } from 'drizzle-orm';
import type { Item } from '@/shared/api/generated';
import type { Database } from './database';
import { getPreference, savePreference } from './preferences';
import { preferences } from './schema/local';

const KEY_PREFIX = 'itemDraft:';

/** What the item editor edits. Here `linkedItemIds` holds the links in both directions. */
export type ItemValues = Pick<
  Item,
  | 'type'
  | 'title'
  | 'body'
  | 'status'
  | 'columnStatusId'
  | 'letGoReason'
  | 'priority'
  | 'dueAt'
  | 'allDay'
  | 'alarmAt'
  | 'tags'
  | 'linkedItemIds'
  | 'routineRule'
  | 'place'
>;

/** Unsaved edits, kept on this device under the id that the item has or will get. */
export interface ItemDraft {
  values: ItemValues;
  /** The other fields are taken from the stored item when the draft is restored. */
  changedFieldNames: (keyof ItemValues)[];
  baseRevision: number;
}

export function getItemDraft(database: Database, itemId: string): Promise<ItemDraft | null> {
  return getPreference<ItemDraft>(database, KEY_PREFIX + itemId);
}

/** A null `draft` removes the stored one. */
export function saveItemDraft(
  database: Database,
  itemId: string,
  draft: ItemDraft | null,
): Promise<void> {
  return savePreference(database, KEY_PREFIX + itemId, draft, 'draft');
}

export function listItemDrafts({ orm }: Database): Promise<{ itemId: string; title: string }[]> {
  return orm
    .select({
      itemId: sql<string>`substr(${preferences.key}, ${KEY_PREFIX.length + 1})`,
      title: sql<string>`${preferences.value} ->> '$.values.title'`,
    })
    .from(preferences)
    .where(sql`${preferences.key} glob ${`${KEY_PREFIX}*`}`);
}
