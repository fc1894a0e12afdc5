import type { AppContext } from '../../context';
import { sanitizeJson, sanitizeText } from '../../sanitize-json';
import type { CompanionRequest } from '../sync/entities/companion';
import { applyServerChanges } from '../sync/server-changes';
import { runSyncTransaction } from '../sync/sync-transaction';
import { companionCardSchema } from './card-schemas';
import type { CompanionEngine } from './engines/engine';
import {
  removeStandbyJob,
  scheduleStandbyJob,
  STANDBY_DELAY_MS,
  type CompanionJob,
} from './job-queue';
import { loadAttachments } from './load-attachments';
import { findCompanionRequest } from './repository';

const HEARTBEAT_INTERVAL_MS = STANDBY_DELAY_MS / 4;
// A request that keeps taking the server down with it must not run forever.
const MAX_INTERRUPTION_COUNT = 3;

type RequestFields = Partial<Pick<CompanionRequest, 'state' | 'replyText' | 'resultCards'>>;

/** The first answer is final, because a device may already have accepted its cards. */
function updateUnansweredRequest(
  context: AppContext,
  { ownerId, requestId }: CompanionJob,
  changedFields: RequestFields,
): Promise<void> {
  return runSyncTransaction(context, [ownerId], async (transaction) => {
    const request = await findCompanionRequest(transaction.executor, ownerId, requestId);
    if (!request || request.state === 'done') return;
    await applyServerChanges(transaction, ownerId, [
      { entityType: 'companionRequest', entityId: requestId, changedFields },
    ]);
  });
}

async function answerRequest(
  { database }: AppContext,
  engine: CompanionEngine,
  { ownerId, settings }: CompanionJob,
  request: CompanionRequest,
  signal: AbortSignal,
): Promise<RequestFields> {
  const { attachments, notices } = await loadAttachments(database, ownerId, request.attachments);
  const input = { ...settings, ownerId, text: request.input, signal };
  const reply = await engine.complete(input, attachments);
  return {
    state: 'done',
    replyText: sanitizeText(reply.text),
    resultCards: companionCardSchema.array().parse(sanitizeJson([...reply.cards, ...notices])),
  };
}

/** Moves a request through `running` to `done` or `failed`. When `signal` aborts, the standby job resumes it. */
export async function runCompanionJob(
  context: AppContext,
  engine: CompanionEngine,
  job: CompanionJob,
  signal: AbortSignal,
): Promise<void> {
  const { database, logger } = context;
  const request = await findCompanionRequest(database, job.ownerId, job.requestId);
  if (!request || request.state === 'done' || request.state === 'failed') return;
  if (job.interruptionCount > MAX_INTERRUPTION_COUNT)
    return updateUnansweredRequest(context, job, { state: 'failed' });

  await scheduleStandbyJob(database, job);
  const heartbeat = setInterval(() => {
    scheduleStandbyJob(database, job).catch((err) => logger.warn({ err }, 'Job heartbeat failed'));
  }, HEARTBEAT_INTERVAL_MS);
  try {
    await updateUnansweredRequest(context, job, { state: 'running' });
    const answer = await answerRequest(context, engine, job, request, signal);
    await updateUnansweredRequest(context, job, answer);
  } catch (err) {
    if (signal.aborted) return;
    logger.error({ err }, 'Companion request failed');
    await updateUnansweredRequest(context, job, { state: 'failed' });
  } finally {
    clearInterval(heartbeat);
  }
  await removeStandbyJob(database, job);
}
