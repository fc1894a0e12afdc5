import { and, eq, lt, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import { processedMutations } from '../../db/tables/sync';
import type { MutationResult } from './schemas';

export function loadProcessedResults(
  executor: Executor,
  ownerId: string,
  mutationIds: string[],
): Promise<MutationResult[]> {
  return executor
    .select({ id: processedMutations.id, status: processedMutations.status })
    .from(processedMutations)
    .where(
      and(
        eq(processedMutations.ownerId, ownerId),
        sql`${processedMutations.id} = any(${sql.param(mutationIds)}::uuid[])`,
      ),
    );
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
