import { AppState } from 'react-native';
import type { PlatformAdapters } from '@/services/platform/PlatformAdapters';
import type { SessionManager, SessionState } from '@/services/session/sessionManager';
import { startRefreshLoop } from '@/services/session/startRefreshLoop';
import { getDeviceTimeZone } from '@/shared/utils/deviceLocale';
import { createAlarmReconciler } from './createAlarmReconciler';

const THROTTLE_MS = 2000;

interface RunningAlarms {
  /** Reads the OS's state again and reconciles it. */
  refreshAlarms(): Promise<void>;
}

/** Keeps the OS's alarms in step with every saved account. Screens only save items and never call it. */
export function startAlarms(
  { alarms: scheduler, crashReporter }: PlatformAdapters,
  sessionManager: SessionManager,
): RunningAlarms {
  const { reconcileAlarms, invalidateSystemState } = createAlarmReconciler(scheduler);
  let mayHaveLostAlarms = scheduler.canLoseAlarms;
  let hasRequestedPermission = false;

  function requestPermission(): void {
    hasRequestedPermission = true;
    // The prompt stays open for as long as the user likes, so the run does not wait for it.
    scheduler.requestPermissions().then(refreshAlarms).catch(crashReporter.reportError);
  }

  async function reconcileSavedAccounts({ savedAccounts }: SessionState): Promise<void> {
    const accountStores = await Promise.all(
      savedAccounts.map(async ({ account }) => ({
        account,
        database: await sessionManager.getDatabase(account.id),
      })),
    );
    const isForeground = AppState.currentState === 'active';
    // Only opening the app ends a force stop, so headless runs need not reschedule.
    const { needsPermission } = await reconcileAlarms({
      accountStores,
      timeZone: getDeviceTimeZone(),
      reschedulesAll: mayHaveLostAlarms && isForeground,
    });
    if (!isForeground) return;
    mayHaveLostAlarms = false;
    if (needsPermission && !hasRequestedPermission) requestPermission();
  }

  function refreshAlarms(): Promise<void> {
    invalidateSystemState();
    return loop.runNow();
  }

  AppState.addEventListener('change', invalidateSystemState);
  const loop = startRefreshLoop({
    sessionManager,
    crashReporter,
    throttleMs: THROTTLE_MS,
    throttlesLocalEdits: false,
    refresh: reconcileSavedAccounts,
  });
  return { refreshAlarms };
}
