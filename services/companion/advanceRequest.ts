import { COMPANION_REQUEST_TIMEOUT_MS } from '@dayleaf/core/companion';
import {
  findChatRequest,
  saveDelivery,
  type ChatRequest,
  type DeviceSettings,
} from '@/repositories/companion';
import { describeRequestError, isOfflineError } from '@/services/api/apiErrors';
import type { AccountSession } from '@/services/session/accountSession';
import { getCompanionRequest, submitCompanionRequest } from '@/shared/api/generated';
import { getRequestStatus } from './requestStatus';

const TIMEOUT_MESSAGE = 'This is taking too long. Nothing was changed.';

export interface RequestTimer {
  /** A value of `performance.now()`, which a wrong or corrected device clock does not affect. */
  startTimeMs: number;
}

/** The server answers from its own copy of the data, so files and pending edits go first. */
async function submitRequest(
  { apiClient, syncLoop, uploadLoop }: AccountSession,
  { id, input, attachments }: ChatRequest,
  settings: DeviceSettings,
): Promise<void> {
  if (attachments.length > 0) await uploadLoop.runNow();
  await syncLoop.runNow();
  await submitCompanionRequest({
    client: apiClient,
    body: { id, input, attachments, ...settings },
  });
  await syncLoop.runNow();
}

/** Returns whether the server has finished. Only sync stores the row, so revisions arrive in order. */
async function pollRequest(
  { apiClient, syncLoop }: AccountSession,
  { id, revision }: ChatRequest,
): Promise<boolean> {
  const { data } = await getCompanionRequest({ client: apiClient, path: { id } });
  if (data.revision !== revision) await syncLoop.runNow();
  return data.state === 'done' || data.state === 'failed';
}

/**
 * Submits or polls a pending request once, and only then applies the timeout, so that an answer
 * which finished while the app was away is shown. Submitting restarts `timer`.
 */
export async function advanceRequest(
  session: AccountSession,
  requestId: string,
  timer: RequestTimer,
): Promise<void> {
  const { database } = session;
  const request = await findChatRequest(database, requestId);
  if (!request || request.state === 'done') return saveDelivery(database, requestId, null);
  if (getRequestStatus(request) === 'failed') return;

  const settings = request.delivery?.status === 'queued' ? request.delivery.settings : null;
  const failRequest = (message: string): Promise<void> =>
    saveDelivery(database, requestId, { status: 'failed', message });
  // Read before the call, so that a call which the background interrupted is never the last.
  const isLastAttempt = performance.now() - timer.startTimeMs >= COMPANION_REQUEST_TIMEOUT_MS;

  try {
    if (settings) {
      await submitRequest(session, request, settings);
      timer.startTimeMs = performance.now();
      await saveDelivery(database, requestId, null);
    } else {
      const isFinished = await pollRequest(session, request);
      if (!isFinished && isLastAttempt) await failRequest(TIMEOUT_MESSAGE);
    }
  } catch (error) {
    const isRefused = settings !== null && !isOfflineError(error);
    if (isRefused || isLastAttempt) await failRequest(describeRequestError(error));
  }
}
