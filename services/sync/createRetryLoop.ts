import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface RetryLoopStatus {
  isRunning: boolean;
  /** The error of the last run; null after a success. */
  lastError: unknown;
}

export interface RetryLoop {
  statusStore: StoreApi<RetryLoopStatus>;
  /** Settles with a run that starts after this call. */
  runNow(): Promise<void>;
  /** Like `runNow`, for a caller that leaves a failure to the status and the retry. */
  requestRun(): void;
  /** Resolves once the runs that have started or are waiting have ended. */
  waitUntilIdle(): Promise<void>;
  stop(): void;
}

/** Runs `task` one at a time, joins the requests that wait, and retries a failure with backoff. */
export function createRetryLoop(task: () => Promise<void>): RetryLoop {
  const statusStore = createStore<RetryLoopStatus>(() => ({ isRunning: false, lastError: null }));
  const enqueue = pLimit(1);
  let waitingRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function scheduleRetry(): void {
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** failureCount);
    failureCount += 1;
    // Jitter keeps all devices from returning to a restarted server at once.
    retryTimer = setTimeout(requestRun, delayMs * (0.5 + Math.random() / 2));
  }

  async function runTask(): Promise<void> {
    waitingRun = null;
    if (isStopped) return;
    clearTimeout(retryTimer);
    statusStore.setState({ isRunning: true });
    try {
      await task();
      failureCount = 0;
      statusStore.setState({ isRunning: false, lastError: null });
    } catch (error) {
      statusStore.setState({ isRunning: false, lastError: error });
      if (!isStopped) scheduleRetry();
      throw error;
    }
  }

  function runNow(): Promise<void> {
    waitingRun ??= enqueue(runTask);
    return waitingRun;
  }

  function requestRun(): void {
    void Promise.allSettled([runNow()]);
  }

  return {
    statusStore,
    runNow,
    requestRun,
    waitUntilIdle: () => enqueue(() => undefined),
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
