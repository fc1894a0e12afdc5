import { createId, splitIntoMergeUnits, type FieldValues } from '@dayleaf/core';
import type { Transaction } from '@/repositories/database';
import {
  deleteMutations,
  getUnappliedMutations,
  insertMutations,
  type NewOutboxMutation,
  type OutboxMutation,
} from '@/repositories/outbox';
import type { EntityType } from '@/shared/api/entities';

export interface LocalChange {
  entityId: string;
  operation?: 'upsert' | 'purge';
  changedFields: FieldValues;
  updatedAt: string;
  baseRevision: number;
}

/** A mutation need not be sent when `change` overwrites all of it, as each autosave does the last. */
function isSuperseded(earlierMutation: OutboxMutation, change: LocalChange): boolean {
  if (change.operation === 'purge') return true;
  if (earlierMutation.operation === 'purge') return false;
  const { entityType } = earlierMutation;
  const newUnits = splitIntoMergeUnits(entityType, change.changedFields);
  return [...splitIntoMergeUnits(entityType, earlierMutation.changedFields).keys()].every(
    (unitName) => newUnits.has(unitName),
  );
}

/** An edit of a rejected field may be its correction, so it carries the rest of that mutation again. */
function includeRejectedFields(
  change: LocalChange,
  earlierMutations: OutboxMutation[],
): LocalChange {
  let { changedFields } = change;
  for (const mutation of [...earlierMutations].reverse()) {
    const sharesField = Object.keys(change.changedFields).some(
      (fieldName) => fieldName in mutation.changedFields,
    );
    // Stopping at any other mutation keeps older values from overtaking it.
    if (mutation.state !== 'rejected' || !sharesField) break;
    changedFields = { ...mutation.changedFields, ...changedFields };
  }
  return { ...change, changedFields };
}

/** Appends `changes`, which have distinct entity ids, to the outbox. */
export async function enqueueMutations(
  transaction: Transaction,
  entityType: EntityType,
  changes: LocalChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const mutationsByEntityId = await getUnappliedMutations(
    transaction,
    entityType,
    changes.map((change) => change.entityId),
  );
  const supersededIds: string[] = [];

  const mutations = changes.map((newChange): NewOutboxMutation => {
    const earlierMutations = mutationsByEntityId.get(newChange.entityId) ?? [];
    const change = includeRejectedFields(newChange, earlierMutations);
    supersededIds.push(
      ...earlierMutations
        .filter((mutation) => isSuperseded(mutation, change))
        .map((mutation) => mutation.id),
    );
    // Unsent fields hide pulled ones, so the user has seen nothing newer than the oldest unsent base.
    const baseRevision = Math.min(
      change.baseRevision,
      ...earlierMutations.map((mutation) => mutation.baseRevision),
    );
    return {
      id: createId(),
      entityType,
      operation: 'upsert',
      state: 'pending',
      ...change,
      baseRevision,
    };
  });

  await deleteMutations(transaction, supersededIds);
  await insertMutations(transaction, mutations);
}
