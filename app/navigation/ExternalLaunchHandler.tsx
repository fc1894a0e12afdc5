import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useSyncExternalStore } from 'react';
import { useLockStatus } from '@/features/appLock/appLockStore';
import { openQuickCapture } from '@/features/capture/quickCaptureStore';
import { useOpenItem } from '@/features/items/hooks/useOpenItem';
import { AccountContext } from '@/services/session/SessionContext';
import { setLaunchRequest, useLaunchRequestStore } from './launchRequestStore';

/** The navigator registers with its container only after the effects of its children have run. */
function useIsNavigationReady(): boolean {
  const container = use(NavigationContainerRefContext);
  if (!container) throw new Error('useIsNavigationReady requires a NavigationContainer');
  return useSyncExternalStore(
    (onChange) => container.addListener('ready', onChange),
    container.isReady,
  );
}

/** Carries out the pending launch request once the app is unlocked and signed in. */
export function ExternalLaunchHandler(): null {
  const openItem = useOpenItem();
  const account = use(AccountContext);
  const isUnlocked = useLockStatus() === 'unlocked';
  const canNavigate = useIsNavigationReady() && isUnlocked;
  const request = useLaunchRequestStore((state) => state.request);

  useEffect(() => {
    if (!request || !canNavigate || !account?.displayName) return;
    setLaunchRequest(null);
    if (request.type === 'quickAdd') {
      openQuickCapture();
      return;
    }
    // The ids differ when the alarm's account needed a sign-in and the user chose another one.
    const { accountId, itemId, itemType } = request.alarm;
    if (accountId === account.id) openItem({ id: itemId, type: itemType });
  }, [request, canNavigate, account, openItem]);

  return null;
}
