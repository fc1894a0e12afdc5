import { MAX_SHEET_ELEMENT_COUNT, resolveMutation } from '@dayleaf/core';
import type { AppContext } from '../../context';
import type { Executor } from '../../db/database';
import { revokeSharingOfRemovedProjects } from '../sharing/push-effects';
import {
  deleteUnreferencedAttachments,
  listReferencedAttachmentIds,
} from '../trash/attachment-references';
import { purgeDependentEntities } from '../trash/purge-dependents';
import { applyMutations } from './apply-mutations';
import { loadProcessedResults, saveProcessedResults } from './processed-mutations';
import type { Mutation, MutationResult, PushRequest } from './schemas';
import { findMutationsOverSheetLimit } from './sheet-limit';
import { runSyncTransaction } from './sync-transaction';
import { validateMutation } from './validate-mutation';

/** Separates the mutations to apply from those whose result is already known: retries and rejections. */
async function selectNewMutations(
  executor: Executor,
  ownerId: string,
  inputs: PushRequest['mutations'],
): Promise<{ mutations: Mutation[]; knownResults: MutationResult[] }> {
  const knownResults = await loadProcessedResults(
    executor,
    ownerId,
    inputs.map((input) => input.id),
  );
  const seenIds = new Set(knownResults.map((result) => result.id));
  const validMutations: Mutation[] = [];

  for (const input of inputs) {
    if (seenIds.has(input.id)) continue;
    seenIds.add(input.id);
    const validation = validateMutation(input);
    if ('mutation' in validation) validMutations.push(validation.mutation);
    else knownResults.push({ id: input.id, status: 'rejected', message: validation.message });
  }

  const excessMutations = await findMutationsOverSheetLimit(executor, ownerId, validMutations);
  for (const { id } of excessMutations) {
    knownResults.push({
      id,
      status: 'rejected',
      message: `sheetId exceeds the limit of ${MAX_SHEET_ELEMENT_COUNT} elements`,
    });
  }
  return {
    mutations: validMutations.filter((mutation) => !excessMutations.includes(mutation)),
    knownResults,
  };
}

/** Applies a batch in one transaction and returns one result per mutation, in the request's order. */
export async function pushMutations(
  context: AppContext,
  ownerId: string,
  request: PushRequest,
): Promise<MutationResult[]> {
  const origin = { ...request, serverTimestamp: new Date().toISOString() };

  const results = await runSyncTransaction(context, [ownerId], async (transaction) => {
    const { mutations, knownResults } = await selectNewMutations(
      transaction.executor,
      ownerId,
      request.mutations,
    );
    const resolvedMutations = mutations.map((mutation) => ({
      id: mutation.id,
      ...resolveMutation(mutation, origin),
    }));
    const purges = resolvedMutations.filter((mutation) => mutation.operation === 'purge');
    const attachmentIds = await listReferencedAttachmentIds(transaction.executor, ownerId, purges);
    const outcomes = await applyMutations(transaction, ownerId, resolvedMutations);

    const changedEntities = [...outcomes.values()].flatMap((outcome) => outcome.nextEntity ?? []);
    const orphanIds = await purgeDependentEntities(transaction, ownerId, changedEntities);
    await deleteUnreferencedAttachments(transaction.executor, ownerId, attachmentIds);
    await revokeSharingOfRemovedProjects(context, transaction, ownerId, changedEntities);

    const newResults = resolvedMutations.flatMap((mutation): MutationResult[] => {
      const outcome = outcomes.get(mutation);
      if (!outcome) return [];
      const status = orphanIds.has(mutation.entityId) ? 'purged' : outcome.status;
      return [{ id: mutation.id, status, message: outcome.message }];
    });
    await saveProcessedResults(
      transaction.executor,
      ownerId,
      newResults.filter((result) => result.status !== 'rejected'),
    );
    return [...knownResults, ...newResults];
  });

  const resultsById = new Map(results.map((result) => [result.id, result]));
  return request.mutations.flatMap(({ id }) => resultsById.get(id) ?? []);
}
