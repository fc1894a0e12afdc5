import { AppState } from 'react-native';
import type { ChangeTopic } from '@/repositories/database';
import type { CrashReporter } from '@/services/platform/crashReporter';
import { createRetryLoop, type RetryLoop } from '@/services/sync/createRetryLoop';
import { useClockStore } from '@/shared/hooks/useToday';
import type { SessionManager, SessionState } from './sessionManager';

const WATCHED_TOPICS: ChangeTopic[] = ['item', 'routineLog', 'preference'];

interface RefreshLoopOptions {
  sessionManager: SessionManager;
  crashReporter: CrashReporter;
  /** How long pulled changes wait in the foreground, so that a long first sync causes few runs. */
  throttleMs: number;
  throttlesLocalEdits: boolean;
  refresh(sessionState: SessionState): Promise<void>;
}

/**
 * Keeps something outside the app, such as its alarms, in step with the local store. It runs
 * `refresh` now, and after each change of items, accounts, app state, date or time zone.
 * Start it before the accounts are restored.
 */
export function startRefreshLoop({
  sessionManager,
  crashReporter,
  throttleMs,
  throttlesLocalEdits,
  refresh,
}: RefreshLoopOptions): RetryLoop {
  const { store } = sessionManager;
  const loop = createRetryLoop(runRefresh);
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;

  async function runRefresh(): Promise<void> {
    clearTimeout(throttleTimer);
    throttleTimer = undefined;
    await sessionManager.restoreAccounts();
    const sessionState = store.getState();
    try {
      await refresh(sessionState);
    } catch (error) {
      // A sign-out closes its database during a run, and has already requested the next run.
      if (store.getState() !== sessionState) return;
      if (loop.statusStore.getState().lastError === null) crashReporter.reportError(error);
      throw error;
    }
  }

  function handleDatabaseChange(changedTopics: ReadonlySet<ChangeTopic>): void {
    if (!WATCHED_TOPICS.some((topic) => changedTopics.has(topic))) return;
    const isUrgentEdit = changedTopics.has('outbox') && !throttlesLocalEdits;
    // The OS suspends timers in the background.
    if (isUrgentEdit || AppState.currentState === 'background') loop.requestRun();
    else throttleTimer ??= setTimeout(loop.requestRun, throttleMs);
  }

  store.subscribe(({ isRestored, activeSession }) => {
    // Subscribing twice has no effect. It is never undone, because an editor can save after a switch.
    activeSession?.database.subscribe(handleDatabaseChange);
    if (isRestored) loop.requestRun();
  });
  useClockStore.subscribe((clock, previousClock) => {
    if (clock.today !== previousClock.today || clock.timeZone !== previousClock.timeZone)
      loop.requestRun();
  });
  AppState.addEventListener('change', loop.requestRun);
  loop.requestRun();
  return loop;
}
