import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AppState, BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { usePlatform } from '@/services/platform/PlatformAdapters';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { NoticeScreen } from '@/shared/components/NoticeScreen';
import { dismissKeyboard } from '@/shared/utils/keyboard';
import { unlockApp, useAppLockStore } from '../appLockStore';

/** Draws above any native modal that is open, such as the photo viewer. */
function TopmostWindow({ children }: { children: ReactNode }): ReactElement {
  // iOS refuses to present a second modal from the root view controller.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      aria-label="App lock"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}

function UnlockPrompt(): ReactElement {
  const { biometrics } = usePlatform();
  const hasUnlockFailed = useAppLockStore((state) => state.hasUnlockFailed);

  useEffect(() => {
    // The keyboard has its own window, and would keep typing into the editor underneath.
    dismissKeyboard();
    if (AppState.currentState !== 'background') {
      void unlockApp(biometrics);
      return;
    }
    // iOS mounts the app in the background for a notification's button, where no prompt can show.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      subscription.remove();
      void unlockApp(biometrics);
    });
    return () => subscription.remove();
  }, [biometrics]);

  return (
    <NoticeScreen title="Dayleaf is locked" message="Unlock to pick up where you left off.">
      {hasUnlockFailed && (
        <Banner tone="danger" icon="alert-circle" message="Couldn't confirm it's you. Try again." />
      )}
      <Button label="Unlock" icon="unlock" size="large" onPress={() => unlockApp(biometrics)} />
    </NoticeScreen>
  );
}

/** Without `isLocked` it is only the cover that the app switcher shows. */
export function LockScreen({ isLocked }: { isLocked: boolean }): ReactElement {
  return (
    <TopmostWindow>{isLocked ? <UnlockPrompt /> : <NoticeScreen title="Dayleaf" />}</TopmostWindow>
  );
}
