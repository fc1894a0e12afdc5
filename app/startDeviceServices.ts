import { restoreAppLock, useAppLockStore } from '@/features/appLock/appLockStore';
import { applyAlarmAction } from '@/services/alarms/applyAlarmAction';
import { startAlarms } from '@/services/alarms/startAlarms';
import type { Alarm } from '@/services/platform/alarms';
import type { PlatformAdapters } from '@/services/platform/PlatformAdapters';
import type { SessionManager } from '@/services/session/sessionManager';
import { startWidgets } from '@/services/widgets/startWidgets';
import { getDeviceTimeZone } from '@/shared/utils/deviceLocale';
import { setLaunchRequest } from './navigation/launchRequestStore';

async function handleAlarmPress(
  sessionManager: SessionManager,
  action: 'open' | 'done' | 'snooze',
  alarm: Alarm,
): Promise<void> {
  await sessionManager.restoreAccounts();
  const { savedAccounts } = sessionManager.store.getState();
  if (!savedAccounts.some(({ account }) => account.id === alarm.accountId)) return;

  if (action === 'open') {
    await sessionManager.switchAccount(alarm.accountId);
    setLaunchRequest({ type: 'alarm', alarm });
    return;
  }
  const database = await sessionManager.getDatabase(alarm.accountId);
  await applyAlarmAction(database, action, alarm, getDeviceTimeZone());
}

/** Starts alarms and widgets. It runs at bundle load, also when the OS starts the app without a UI. */
export function startDeviceServices(
  platform: PlatformAdapters,
  sessionManager: SessionManager,
): void {
  const { refreshAlarms } = startAlarms(platform, sessionManager);
  const widgetLoop = startWidgets(platform, sessionManager, async () => {
    await restoreAppLock(platform.secureStorage);
    return useAppLockStore.getState().isEnabled;
  });
  useAppLockStore.subscribe((appLock, previousAppLock) => {
    if (appLock.isEnabled !== previousAppLock.isEnabled) widgetLoop.requestRun();
  });

  platform.alarms.setEventListener(async (event) => {
    if (event.type !== 'systemChange')
      await handleAlarmPress(sessionManager, event.type, event.alarm).catch(
        platform.crashReporter.reportError,
      );
    // A headless process may end once this settles. Each loop handles its own failure.
    await Promise.allSettled([
      refreshAlarms(),
      widgetLoop.runNow(),
      sessionManager.store.getState().activeSession?.syncLoop.runNow(),
    ]);
  });
}
