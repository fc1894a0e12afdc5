import type { EntityType } from '@dayleaf/core';
import { EXPIRING_TYPES, type EntityRelation } from '@dayleaf/core/trash';
import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Executor } from '../../db/database';
import { ENTITY_TABLES } from '../../db/tables/entities';

/** Returns the `id` column of `query`. */
export async function selectIds(executor: Executor, query: SQL): Promise<string[]> {
  const { rows } = await executor.execute<{ id: string }>(query);
  return rows.map((row) => row.id);
}

export function listChildIds(
  executor: Executor,
  ownerId: string,
  { childType, parentField, isParentOptional }: EntityRelation,
  parentIds: string[],
): Promise<string[]> {
  return selectIds(
    executor,
    sql`
      select id from ${ENTITY_TABLES[childType]}
      where owner_id = ${ownerId}
        and ${sql.identifier(toSnakeCase(parentField))} = any(${sql.param(parentIds)}::uuid[])
        ${sql`and deleted_at is null`.if(isParentOptional)}`,
  );
}

/** Returns those of `childIds` whose parent was purged. A parent that has yet to arrive makes no orphan. */
export function listOrphanIds(
  executor: Executor,
  ownerId: string,
  { parentType, childType, parentField }: EntityRelation,
  childIds: string[],
): Promise<string[]> {
  return selectIds(
    executor,
    sql`
      select child.id from ${ENTITY_TABLES[childType]} as child
      join tombstones on tombstones.owner_id = child.owner_id
        and tombstones.entity_id = child.${sql.identifier(toSnakeCase(parentField))}
        and tombstones.entity_type = ${parentType}
      where child.owner_id = ${ownerId} and child.id = any(${sql.param(childIds)}::uuid[])`,
  );
}

export function listExpiredIds(
  executor: Executor,
  ownerId: string,
  entityType: EntityType,
  cutoff: string,
): Promise<string[]> {
  return selectIds(
    executor,
    sql`select id from ${ENTITY_TABLES[entityType]} where owner_id = ${ownerId} and deleted_at < ${cutoff}`,
  );
}

/** Returns the accounts that have an attachment, or a row deleted before `cutoff`. */
export function listPurgeableOwnerIds(executor: Executor, cutoff: string): Promise<string[]> {
  const ownerQueries = EXPIRING_TYPES.map(
    (entityType) =>
      sql`select owner_id from ${ENTITY_TABLES[entityType]} where deleted_at < ${cutoff}`,
  );
  return selectIds(
    executor,
    sql.join([sql`select owner_id as id from attachments`, ...ownerQueries], sql` union `),
  );
}
