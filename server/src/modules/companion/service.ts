import { COMPANION_REQUEST_TIMEOUT_MS } from '@dayleaf/core/companion';
import { httpErrors } from '@fastify/sensible';
import type { AppContext } from '../../context';
import type { Executor } from '../../db/database';
import { enforceHourlyLimit } from '../rate-limits/service';
import type { CompanionRequest } from '../sync/entities/companion';
import { applyServerChanges } from '../sync/server-changes';
import { runSyncTransaction } from '../sync/sync-transaction';
import { enqueueCompanionJob } from './job-queue';
import { findCompanionRequest } from './repository';
import type { CompanionSubmission } from './schemas';

const ATTACHMENT_REQUEST_LIMIT = { name: 'companion requests with attachments', maxCount: 200 };

export async function getCompanionRequest(
  executor: Executor,
  ownerId: string,
  requestId: string,
): Promise<CompanionRequest> {
  const request = await findCompanionRequest(executor, ownerId, requestId);
  if (!request) throw httpErrors.notFound('No companion request has this id');
  return request;
}

/** A row in state `sent` may have arrived through sync, in which case it has no job yet. */
function needsJob({ state, updatedAt }: CompanionRequest): boolean {
  if (state === 'running') return Date.now() - Date.parse(updatedAt) > COMPANION_REQUEST_TIMEOUT_MS;
  return state !== 'done';
}

/** Stores and enqueues a request. Submitting its id again retries it if it failed or is stuck. */
export function submitCompanionRequest(
  context: AppContext,
  ownerId: string,
  { id, input, attachments, ...settings }: CompanionSubmission,
): Promise<CompanionRequest> {
  return runSyncTransaction(context, [ownerId], async (transaction) => {
    const { executor } = transaction;
    const existingRequest = await findCompanionRequest(executor, ownerId, id);
    if (existingRequest && !needsJob(existingRequest)) return existingRequest;

    const hasAttachments = attachments.length > 0;
    if (hasAttachments)
      await enforceHourlyLimit(executor, { ...ATTACHMENT_REQUEST_LIMIT, subject: ownerId });
    await applyServerChanges(transaction, ownerId, [
      {
        entityType: 'companionRequest',
        entityId: id,
        changedFields: { input, attachments, state: 'sent', replyText: '', resultCards: [] },
      },
    ]);
    await enqueueCompanionJob(executor, {
      taskName: hasAttachments ? 'answerAttachmentRequest' : 'answerTextRequest',
      ownerId,
      requestId: id,
      settings,
      interruptionCount: 0,
    });
    return getCompanionRequest(executor, ownerId, id);
  });
}
