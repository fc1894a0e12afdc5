import type { EntityRelation } from '@dayleaf/core/trash';
import { and, lt, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { EntityType } from '@/shared/api/entities';
import type { ItemType } from '@/shared/api/generated';
import type { Database } from './database';
import { ENTITY_TABLES } from './schema/entities';
import { TRASHED_FOLDER_IDS } from './trashedContainers';

export const TRASH_ENTITY_TYPES = [
  'item',
  'page',
  'folder',
  'project',
  'sheet',
] satisfies EntityType[];

type TrashEntityType = (typeof TRASH_ENTITY_TYPES)[number];

export interface TrashEntryKey {
  entityType: TrashEntityType;
  entityId: string;
}

export interface TrashEntry extends TrashEntryKey {
  /** An item's `type`; otherwise the entity type. */
  category: ItemType | Exclude<TrashEntityType, 'item'>;
  title: string;
  /** Set for a sheet. */
  projectTitle: string | null;
  deletedAt: string;
}

type TrashRow = [TrashEntityType, string, TrashEntry['category'], string, string | null, string];

/** A page without a title is known by its first words. */
const PAGE_TITLE = sql`coalesce(
  nullif(title, ''), (select substr(atom, 1, 80) from json_tree(content) where key = 'text'), '')`;

/** Returns what was deleted at or after `cutoff`, latest first. A container is one entry. */
export async function listTrashEntries({ orm }: Database, cutoff: string): Promise<TrashEntry[]> {
  const rows = await orm.values<TrashRow>(sql`
    select 'item', id, type, title, null, deleted_at from items where deleted_at >= ${cutoff}
    union all
    select 'page', id, 'page', ${PAGE_TITLE}, null, deleted_at from pages where deleted_at >= ${cutoff}
    union all
    select 'folder', id, 'folder', name, null, deleted_at from folders where deleted_at >= ${cutoff}
    union all
    select 'project', id, 'project', title, null, deleted_at from projects where deleted_at >= ${cutoff}
    union all
    select 'sheet', id, 'sheet', title, (select title from projects where id = project_id), deleted_at
    from sheets where deleted_at >= ${cutoff}
    order by deleted_at desc, title`);
  return rows.map(([entityType, entityId, category, title, projectTitle, deletedAt]) => ({
    entityType,
    entityId,
    category,
    title,
    projectTitle,
    deletedAt,
  }));
}

/** Omits rows with changes that the server has not applied: their `deletedAt` may be the device's own. */
export async function listExpiredIds(
  { orm }: Database,
  entityType: EntityType,
  cutoff: string,
): Promise<string[]> {
  const table = ENTITY_TABLES[entityType];
  const rows = await orm
    .select({ id: table.id })
    .from(table)
    .where(and(lt(table.deletedAt, cutoff), sql`id not in (select entity_id from outbox)`));
  return rows.map((row) => row.id);
}

export async function listChildIds(
  { orm }: Database,
  { childType, parentField, isParentOptional }: EntityRelation,
  parentIds: string[],
): Promise<string[]> {
  const rows = await orm.values<[string]>(sql`
    select id from ${ENTITY_TABLES[childType]}
    where ${sql.identifier(toSnakeCase(parentField))} in (select value from json_each(${JSON.stringify(parentIds)}))
      ${sql`and deleted_at is null`.if(isParentOptional)}`);
  return rows.flat();
}

/** Returns whether `folderId` exists and neither it nor an ancestor is in Trash. */
export async function isFolderVisible({ orm }: Database, folderId: string): Promise<boolean> {
  const rows = await orm.values(
    sql`select 1 from folders where id = ${folderId} and id not in ${TRASHED_FOLDER_IDS}`,
  );
  return rows.length > 0;
}
