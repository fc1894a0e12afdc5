import { ENTITY_TYPES, type EntityType } from '@dayleaf/core';
import { httpErrors } from '@fastify/sensible';
import { eq, sql } from 'drizzle-orm';
import type { Database, Executor } from '../../db/database';
import { accounts } from '../../db/tables/accounts';
import { syncEpochs } from '../../db/tables/sync';
import { ENTITY_SQL } from './entity-sql';
import type { EntityChange, PullResponse } from './schemas';

const MAX_PAGE_ROW_COUNT = 2000;
const MAX_PAGE_JSON_LENGTH = 4_000_000;

/** The last revision that the page takes from a table; `entityType` is null for tombstones. */
type PageSource = { entityType: EntityType | null; lastRevision: number };

async function loadSyncState(
  executor: Executor,
  ownerId: string,
): Promise<{ latestRevision: number; syncEpoch: string }> {
  const [state] = await executor
    .select({ latestRevision: accounts.revision, syncEpoch: syncEpochs.id })
    .from(accounts)
    .crossJoin(syncEpochs)
    .where(eq(accounts.id, ownerId));
  if (!state) throw httpErrors.notFound('The account no longer exists');
  return state;
}

/** Finds the tables and revisions of the next page without reading any content. */
async function findPageSources(
  executor: Executor,
  ownerId: string,
  cursor: number,
): Promise<PageSource[]> {
  const nextRows = sql`where owner_id = ${ownerId} and revision > ${cursor} order by revision limit ${MAX_PAGE_ROW_COUNT}`;
  const selections = [
    ...ENTITY_TYPES.map(
      (entityType) =>
        sql`(select ${entityType} as entity_type, revision, json_length from ${ENTITY_SQL[entityType].table} ${nextRows})`,
    ),
    sql`(select null, revision, 0 from tombstones ${nextRows})`,
  ];
  const { rows } = await executor.execute<PageSource>(sql`
    select entity_type as "entityType", max(revision)::float8 as "lastRevision"
    from (
      select entity_type, revision, sum(json_length) over (order by revision) - json_length as preceding_length
      from (${sql.join(selections, sql` union all `)}) as candidates
      order by revision limit ${MAX_PAGE_ROW_COUNT}
    ) as page
    where preceding_length < ${MAX_PAGE_JSON_LENGTH}
    group by entity_type`);
  return rows;
}

async function loadChanges(
  executor: Executor,
  ownerId: string,
  cursor: number,
  { entityType, lastRevision }: PageSource,
): Promise<EntityChange[]> {
  const selection = entityType
    ? sql`${entityType} as "entityType", id as "entityId", ${ENTITY_SQL[entityType].entityJson} as entity from ${ENTITY_SQL[entityType].table}`
    : sql`entity_type as "entityType", entity_id as "entityId", null as entity from tombstones`;
  const { rows } = await executor.execute<EntityChange>(sql`
    select ${selection}
    where owner_id = ${ownerId} and revision > ${cursor} and revision <= ${lastRevision}
    order by revision`);
  return rows;
}

async function loadPage(
  executor: Executor,
  ownerId: string,
  cursor: number,
): Promise<PullResponse> {
  const state = await loadSyncState(executor, ownerId);
  const sources =
    cursor < state.latestRevision ? await findPageSources(executor, ownerId, cursor) : [];
  const changes: EntityChange[] = [];
  for (const source of sources)
    changes.push(...(await loadChanges(executor, ownerId, cursor, source)));

  const nextCursor =
    sources.length > 0
      ? Math.max(...sources.map((source) => source.lastRevision))
      : state.latestRevision;
  return {
    ...state,
    changes,
    cursor: nextCursor,
    hasMore: nextCursor < state.latestRevision,
    serverTimestamp: new Date().toISOString(),
  };
}

/** Returns the next page of changes after `cursor`. One snapshot covers all tables, so none is skipped. */
export function pullChanges(
  database: Database,
  ownerId: string,
  cursor: number,
): Promise<PullResponse> {
  return database.transaction((executor) => loadPage(executor, ownerId, cursor), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}
