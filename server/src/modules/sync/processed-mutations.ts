import { lt, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import { processedMutations } from '../../db/tables/sync';
import type { MutationResult } from './schemas';

export async function loadProcessedResults(
  executor: Executor,
  ownerId: string,
  mutationIds: string[],
): Promise<MutationResult[]> {
  // The limit forces one index lookup per id; with `any`, the planner scans the account's history.
  const { rows } = await executor.execute<MutationResult>(sql`
    select id, status from unnest(${sql.param(mutationIds)}::uuid[]) as input_id, lateral (
      select id, status from ${processedMutations}
      where owner_id = ${ownerId} and id = input_id limit 1) as processed`);
  return rows;
}

export async function saveProcessedResults(
  executor: Executor,
  ownerId: string,
  results: MutationResult[],
): Promise<void> {
  const ids = sql.param(results.map((result) => result.id));
  const statuses = sql.param(results.map((result) => result.status));
  await executor.execute(sql`
    insert into ${processedMutations} (owner_id, id, status)
    select ${ownerId}, * from unnest(${ids}::uuid[], ${statuses}::text[])`);
}

/** A device retries a lost response at its next sync, so a year covers any realistic time offline. */
export async function deleteOldProcessedMutations(executor: Executor): Promise<void> {
  await executor
    .delete(processedMutations)
    .where(lt(processedMutations.createdAt, sql`now() - interval '1 year'`));
}
