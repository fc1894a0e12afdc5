import {
  mergeMutation,
  type EntityType,
  type MutationOutcome,
  type ResolvedMutation,
  type StoredEntity,
} from '@dayleaf/core';
import { loadStoredEntities, saveStoredEntities } from './entity-repository';
import type { SyncTransaction } from './sync-transaction';

type Outcomes = Map<ResolvedMutation, MutationOutcome>;

/** Merges in memory between one read and one write, however many mutations there are. */
async function applyMutationsOfType(
  { executor, revisionsByAccountId }: SyncTransaction,
  ownerId: string,
  entityType: EntityType,
  mutations: ResolvedMutation[],
): Promise<Outcomes> {
  let revision = revisionsByAccountId.get(ownerId);
  if (revision === undefined) throw new Error(`The transaction does not lock ownerId ${ownerId}`);

  const storedEntities = await loadStoredEntities(
    executor,
    ownerId,
    entityType,
    mutations.map((mutation) => mutation.entityId),
  );
  const storedById = new Map(storedEntities.map((entity) => [entity.entityId, entity]));
  const changedById = new Map<string, StoredEntity>();
  const outcomes: Outcomes = new Map();

  for (const mutation of mutations) {
    const current = changedById.get(mutation.entityId) ?? storedById.get(mutation.entityId);
    const outcome = mergeMutation(current, mutation, revision + 1);
    outcomes.set(mutation, outcome);
    if (!outcome.nextEntity) continue;
    changedById.set(mutation.entityId, outcome.nextEntity);
    revision += 1;
  }

  await saveStoredEntities(executor, ownerId, entityType, [...changedById.values()]);
  revisionsByAccountId.set(ownerId, revision);
  return outcomes;
}

/** Applies `mutations`, then the conflict and recovered copies that they cause. */
export async function applyMutations(
  transaction: SyncTransaction,
  ownerId: string,
  mutations: ResolvedMutation[],
): Promise<Outcomes> {
  const outcomes: Outcomes = new Map();
  for (const entityType of new Set(mutations.map((mutation) => mutation.entityType))) {
    const mutationsOfType = mutations.filter((mutation) => mutation.entityType === entityType);
    const outcomesOfType = await applyMutationsOfType(
      transaction,
      ownerId,
      entityType,
      mutationsOfType,
    );
    for (const [mutation, outcome] of outcomesOfType) outcomes.set(mutation, outcome);
  }

  const copyMutations = [...outcomes.values()].flatMap((outcome) => outcome.copyMutation ?? []);
  if (copyMutations.length > 0) await applyMutations(transaction, ownerId, copyMutations);
  return outcomes;
}
