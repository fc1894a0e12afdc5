import { count, eq, ne } from 'drizzle-orm';
import type { EntityType } from '@/shared/api/entities';
import { groupBy } from '@/shared/utils/collections';
import type { Database, Transaction } from './database';
import { outbox } from './schema/local';
import { isAnyOf, selectRows, upsertRows } from './tableRows';

export type OutboxMutation = typeof outbox.$inferSelect;
export type NewOutboxMutation = typeof outbox.$inferInsert;

/** Returns the mutations of `entityIds` that the server has not applied, oldest first, by entity id. */
export async function getUnappliedMutations(
  database: Database,
  entityType: EntityType,
  entityIds: string[],
): Promise<Map<string, OutboxMutation[]>> {
  const rows = await selectRows(database, outbox, 'entityId', entityIds);
  const mutations = rows
    .filter((row) => row.entityType === entityType)
    .sort((left, right) => left.sequence - right.sequence);
  return groupBy(mutations, (mutation) => mutation.entityId);
}

export function listPendingMutations({ orm }: Database, limit: number): Promise<OutboxMutation[]> {
  return orm
    .select()
    .from(outbox)
    .where(eq(outbox.state, 'pending'))
    .orderBy(outbox.sequence)
    .limit(limit);
}

export function listFailedMutations({ orm }: Database): Promise<OutboxMutation[]> {
  return orm.select().from(outbox).where(ne(outbox.state, 'pending')).orderBy(outbox.sequence);
}

export async function countMutations(
  { orm }: Database,
  state: OutboxMutation['state'],
): Promise<number> {
  const [row] = await orm
    .select({ mutationCount: count() })
    .from(outbox)
    .where(eq(outbox.state, state));
  return row?.mutationCount ?? 0;
}

export async function insertMutations(
  transaction: Transaction,
  mutations: NewOutboxMutation[],
): Promise<void> {
  await upsertRows(transaction, outbox, mutations);
  transaction.changedTopics.add('outbox');
}

export async function setMutationState(
  transaction: Transaction,
  mutationId: string,
  state: OutboxMutation['state'],
  rejectionMessage: string | null,
): Promise<void> {
  await transaction.orm
    .update(outbox)
    .set({ state, rejectionMessage })
    .where(eq(outbox.id, mutationId));
  transaction.changedTopics.add('outbox');
}

export async function deleteMutations(
  transaction: Transaction,
  mutationIds: string[],
): Promise<void> {
  if (mutationIds.length === 0) return;
  await transaction.orm.delete(outbox).where(isAnyOf(outbox.id, mutationIds));
  transaction.changedTopics.add('outbox');
}
