import {
  countJsonBytes,
  findExceededDocumentLimit,
  MAX_PUSH_BATCH_BYTES,
  MAX_PUSH_BATCH_SIZE,
} from '@dayleaf/core';
import { requeueMissingAttachments } from '@/repositories/attachmentReferences';
import type { Database } from '@/repositories/database';
import {
  deleteMutations,
  listPendingMutations,
  setMutationState,
  type OutboxMutation,
} from '@/repositories/outbox';
import { getDeviceId, getSyncState, saveSyncState } from '@/repositories/syncState';
import type { ApiClient } from '@/services/api/createApiClient';
import { pushMutations, type MutationResult } from '@/shared/api/generated';

// Well under the server's limit, so that a batch uploads within the timeout on a slow connection.
const TARGET_BATCH_BYTES = MAX_PUSH_BATCH_BYTES / 16;

/** Returns the leading `mutations` that fit in one request; always at least one. */
function takeBatch(mutations: OutboxMutation[]): OutboxMutation[] {
  let byteCount = 0;
  const overflowIndex = mutations.findIndex((mutation) => {
    byteCount += countJsonBytes(mutation);
    return byteCount > TARGET_BATCH_BYTES;
  });
  return overflowIndex === -1 ? mutations : mutations.slice(0, Math.max(1, overflowIndex));
}

/** A mutation past a limit is rejected here, because it could make the server refuse its whole batch. */
function rejectOversizedMutations(mutations: OutboxMutation[]): MutationResult[] {
  return mutations.flatMap(({ id, changedFields }): MutationResult[] => {
    const limit = Object.values(changedFields).map(findExceededDocumentLimit).find(Boolean);
    return limit
      ? [{ id, status: 'rejected', message: `changedFields exceeds the ${limit} limit` }]
      : [];
  });
}

async function sendBatch(
  database: Database,
  client: ApiClient,
  batch: OutboxMutation[],
): Promise<MutationResult[]> {
  const mutations = batch.map(({ sequence, state, rejectionMessage, ...mutation }) => mutation);
  const deviceId = await getDeviceId(database);
  const { data } = await pushMutations({
    client,
    body: { deviceId, clientTimestamp: new Date().toISOString(), mutations },
  });
  if (data.missingAttachmentIds)
    await requeueMissingAttachments(database, data.missingAttachmentIds);
  return data.results;
}

function saveResults(database: Database, results: MutationResult[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await deleteMutations(
      transaction,
      results.filter((result) => result.status === 'applied').map((result) => result.id),
    );
    const syncState = await getSyncState(transaction);
    if (syncState) await saveSyncState(transaction, { ...syncState, hasUnpulledPush: true });
    for (const { id, status, message } of results) {
      if (status !== 'applied') await setMutationState(transaction, id, status, message ?? null);
    }
  });
}

/** Sends every pending mutation, oldest first, and returns whether there were any. */
export async function pushOutbox(database: Database, client: ApiClient): Promise<boolean> {
  let pendingMutations = await listPendingMutations(database, MAX_PUSH_BATCH_SIZE);
  const hadMutations = pendingMutations.length > 0;
  while (pendingMutations.length > 0) {
    const batch = takeBatch(pendingMutations);
    const rejections = rejectOversizedMutations(batch);
    await saveResults(
      database,
      rejections.length > 0 ? rejections : await sendBatch(database, client, batch),
    );
    pendingMutations = await listPendingMutations(database, MAX_PUSH_BATCH_SIZE);
  }
  return hadMutations;
}
