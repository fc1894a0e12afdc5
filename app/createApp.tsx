import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { AppLockGate } from '@/features/appLock/components/AppLockGate';
import { ErrorBoundary } from '@/features/recovery/components/ErrorBoundary';
import type { PlatformAdapters } from '@/services/platform/PlatformAdapters';
import { createSessionManager } from '@/services/session/sessionManager';
import { AccountProviders } from './AccountProviders';
import { AppProviders } from './AppProviders';
import { AppNavigation } from './navigation/AppNavigation';
import { resetInitialUrl } from './navigation/linking';
import { startDeviceServices } from './startDeviceServices';
import { StartupGate } from './StartupGate';

/** Returns the root component. Device services start here, because the OS can run them without any UI. */
export function createApp(platform: PlatformAdapters): ComponentType {
  const sessionManager = createSessionManager(platform);
  startDeviceServices(platform, sessionManager);
  void preventAutoHideAsync();

  return function App(): ReactElement {
    // Android can start a new activity, with a new URL, in a process that is still running.
    useEffect(() => resetInitialUrl, []);
    return (
      <AppProviders platform={platform} sessionManager={sessionManager}>
        <ErrorBoundary>
          <StartupGate>
            <AppLockGate>
              <AccountProviders>
                <AppNavigation />
              </AccountProviders>
            </AppLockGate>
          </StartupGate>
        </ErrorBoundary>
      </AppProviders>
    );
  };
}
