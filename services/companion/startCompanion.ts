import { AppState } from 'react-native';
import { listPendingRequestIds } from '@/repositories/companion';
import { listPendingRetrospectiveIds } from '@/repositories/retrospectives';
import type { AccountSession } from '@/services/session/accountSession';
import { createRetryLoop } from '@/services/sync/createRetryLoop';
import { advanceRequest, type RequestTimer } from './advanceRequest';
import { failRetrospective, submitRetrospective } from './submitRetrospective';

// The socket normally announces an answer at once. Polling covers a socket that is down.
const POLL_INTERVAL_MS = 1000;

/**
 * Drives the account's pending requests and retrospectives, whichever screen is open. All of them
 * are in the local store, so they resume after a restart. Returns the function that stops it.
 */
export function startCompanion(
  session: AccountSession,
  onError: (error: unknown) => void,
): () => void {
  const { database } = session;
  const loop = createRetryLoop(startPendingTasks);
  const busyIds = new Set<string>();
  let timersByRequestId = new Map<string, RequestTimer>();
  let pollTimeout: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  /** Runs one task at a time for each `id`. Different ids run side by side, so an upload blocks no other. */
  function startTask(id: string, task: () => Promise<void>): void {
    if (busyIds.has(id)) return;
    busyIds.add(id);
    void task()
      .catch((error) => isStopped || onError(error))
      .finally(() => busyIds.delete(id));
  }

  async function writeRetrospective(id: string): Promise<void> {
    try {
      await submitRetrospective(session, id);
    } catch {
      // Switching accounts aborts the call, and the retrospective resumes on switching back.
      if (!isStopped) await failRetrospective(database, id);
    }
  }

  async function startPendingTasks(): Promise<void> {
    const requestIds = await listPendingRequestIds(database);
    const retrospectiveIds = await listPendingRetrospectiveIds(database);
    clearTimeout(pollTimeout);
    if (isStopped) return;

    // A request that is no longer pending loses its timer, so a retry gets the whole timeout.
    timersByRequestId = new Map(
      requestIds.map((id) => [id, timersByRequestId.get(id) ?? { startTimeMs: performance.now() }]),
    );
    for (const [id, timer] of timersByRequestId)
      startTask(id, () => advanceRequest(session, id, timer));
    for (const id of retrospectiveIds) startTask(id, () => writeRetrospective(id));

    const hasPendingWork = requestIds.length + retrospectiveIds.length > 0;
    if (hasPendingWork && AppState.currentState !== 'background')
      pollTimeout = setTimeout(loop.requestRun, POLL_INTERVAL_MS);
  }

  const unsubscribeFromDatabase = database.subscribe((changedTopics) => {
    if (changedTopics.has('companionRequest') || changedTopics.has('retrospective'))
      loop.requestRun();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') loop.requestRun();
  });
  loop.requestRun();

  return () => {
    isStopped = true;
    loop.stop();
    clearTimeout(pollTimeout);
    unsubscribeFromDatabase();
    appStateSubscription.remove();
  };
}
