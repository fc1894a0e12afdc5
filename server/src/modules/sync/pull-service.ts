import { ENTITY_TYPES } from '@dayleaf/core';
import { httpErrors } from '@fastify/sensible';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { accounts } from '../../db/tables/accounts';
import { syncEpochs } from '../../db/tables/sync';
import { ENTITY_SQL } from './entity-sql';
import type { PullResponse } from './schemas';

/** A device stores a page in one transaction, which its screens' queries wait for. */
const MAX_PAGE_ROW_COUNT = sql`1000`;
const MAX_PAGE_JSON_LENGTH = sql`4000000`;

// Planning a statement on every table takes longer than running it. The subqueries hide the
// values from the planner, which then keeps one plan for all requests.
const OWNER_ID = sql`(select ${sql.placeholder('ownerId')}::uuid)`;
const CURSOR = sql`(select ${sql.placeholder('cursor')}::bigint)`;

const TABLE_SELECTIONS = [
  ...ENTITY_TYPES.map((entityType) => {
    const { table, entityJson } = ENTITY_SQL[entityType];
    return sql`
      select owner_id, revision, json_length,
        ${entityType}::text as entity_type, id as entity_id, ${entityJson} as entity
      from ${table}`.inlineParams();
  }),
  sql`select owner_id, revision, 0, entity_type, entity_id, 'null' from tombstones`,
];

const UNPULLED_ROWS = sql`
  (${sql.join(TABLE_SELECTIONS, sql` union all `)}) as synced_rows
  where owner_id = ${OWNER_ID} and revision > ${CURSOR}`;

/** Finds the last revision of the page without reading any content. */
const PAGE = sql`(
  select max(revision) as last_revision
  from (
    select revision, sum(json_length) over (order by revision) - json_length as preceding_length
    from ${UNPULLED_ROWS} order by revision limit ${MAX_PAGE_ROW_COUNT}
  ) as candidates
  where preceding_length < ${MAX_PAGE_JSON_LENGTH}) as page`;

const CHANGES_JSON = sql<string>`(
  select coalesce(string_agg(change, ',' order by revision), '')
  from (
    select revision,
      concat('{"entityType":"', entity_type, '","entityId":"', entity_id, '","entity":', entity, '}') as change
    from ${UNPULLED_ROWS} and revision <= page.last_revision
  ) as changes)`;

/** Returns the page of changes after `cursor` as the JSON text of a `PullResponse`. */
type PullChanges = (ownerId: string, cursor: number) => Promise<string>;

/**
 * A pull is one statement, so one snapshot covers all tables and no change is skipped. Its rows
 * were validated on push, so PostgreSQL's JSON reaches the device without being parsed here.
 */
export function preparePullChanges(database: Database): PullChanges {
  const statement = database
    .select({
      changesJson: CHANGES_JSON,
      cursor: sql<number>`coalesce(page.last_revision, accounts.revision)::float8`,
      latestRevision: accounts.revision,
      syncEpoch: sql<string>`(select id from ${syncEpochs})`,
    })
    .from(accounts)
    .crossJoin(PAGE)
    .where(eq(accounts.id, OWNER_ID))
    .prepare('pull_changes');

  return async (ownerId, cursor) => {
    const [row] = await statement.execute({ ownerId, cursor });
    if (!row) throw httpErrors.notFound('The account no longer exists');
    const { changesJson, ...state } = row;
    const otherFields: Omit<PullResponse, 'changes'> = {
      ...state,
      hasMore: state.cursor < state.latestRevision,
      serverTimestamp: new Date().toISOString(),
    };
    return `{"changes":[${changesJson}],${JSON.stringify(otherFields).slice(1)}`;
  };
}
