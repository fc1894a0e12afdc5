import type { EntityType, StoredEntity } from '@dayleaf/core';
import { sql } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import { ENTITY_SQL } from './entity-sql';

type StoredEntityRow = Pick<StoredEntity, 'entityId' | 'revision' | 'fields' | 'fieldWrites'>;

/** Returns the rows and tombstones that exist among `entityIds`. */
export async function loadStoredEntities(
  executor: Executor,
  ownerId: string,
  entityType: EntityType,
  entityIds: string[],
): Promise<StoredEntity[]> {
  const { table, entityJson } = ENTITY_SQL[entityType];
  // The limit forces one index lookup per id, also while a new account has no planner statistics.
  const { rows } = await executor.execute<StoredEntityRow>(sql`
    select stored.* from unnest(${sql.param([...new Set(entityIds)])}::uuid[]) as input_id, lateral (
      select id as "entityId", revision::float8, ${entityJson}::json as fields, field_writes as "fieldWrites"
      from ${table} where owner_id = ${ownerId} and id = input_id
      union all
      select entity_id, revision::float8, null, '[]' from tombstones
      where owner_id = ${ownerId} and entity_id = input_id and entity_type = ${entityType}
      limit 1) as stored`);
  return rows.map((row) => ({ ...row, entityType }));
}

async function upsertRows(
  executor: Executor,
  ownerId: string,
  entityType: EntityType,
  entities: StoredEntity[],
): Promise<void> {
  const { table, columnNames, recordDefinition, upsertAssignments } = ENTITY_SQL[entityType];
  const rows = entities.map(({ entityId, revision, fields, fieldWrites }) => ({
    fieldWrites,
    jsonLength: JSON.stringify(fields).length,
    ...fields,
    ownerId,
    id: entityId,
    revision,
  }));
  await executor.execute(sql`
    insert into ${table} (${columnNames})
    select * from json_to_recordset(${JSON.stringify(rows)}) as input (${recordDefinition})
    on conflict (owner_id, id) do update set ${upsertAssignments}`);
}

async function replaceRowsWithTombstones(
  executor: Executor,
  ownerId: string,
  entityType: EntityType,
  entities: StoredEntity[],
): Promise<void> {
  const ids = sql.param(entities.map((entity) => entity.entityId));
  const revisions = sql.param(entities.map((entity) => entity.revision));
  await executor.execute(
    sql`delete from ${ENTITY_SQL[entityType].table} where owner_id = ${ownerId} and id = any(${ids}::uuid[])`,
  );
  await executor.execute(sql`
    insert into tombstones (owner_id, entity_type, entity_id, revision)
    select ${ownerId}, ${entityType}, * from unnest(${ids}::uuid[], ${revisions}::bigint[])
    on conflict (owner_id, entity_id, entity_type) do update set revision = excluded.revision`);
}

/** Writes `entities`, which are of `entityType` and have distinct ids. */
export async function saveStoredEntities(
  executor: Executor,
  ownerId: string,
  entityType: EntityType,
  entities: StoredEntity[],
): Promise<void> {
  const liveEntities = entities.filter((entity) => entity.fields !== null);
  const purgedEntities = entities.filter((entity) => entity.fields === null);
  if (liveEntities.length > 0) await upsertRows(executor, ownerId, entityType, liveEntities);
  if (purgedEntities.length > 0)
    await replaceRowsWithTombstones(executor, ownerId, entityType, purgedEntities);
}
