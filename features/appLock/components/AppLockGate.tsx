import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { usePlatform } from '@/services/platform/PlatformAdapters';
import {
  applyAppState,
  lockApp,
  restoreAppLock,
  useAppLockStore,
  useLockStatus,
} from '../appLockStore';
import { LockScreen } from './LockScreen';

/** Hides `children` while the app is locked. They stay mounted, so an open editor keeps its text. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement | null {
  const { secureStorage, biometrics, crashReporter } = usePlatform();
  const isRestored = useAppLockStore((state) => state.isRestored);
  const isEnabled = useAppLockStore((state) => state.isEnabled);
  const status = useLockStatus();
  const [restoreError, setRestoreError] = useState<unknown>(null);

  useEffect(() => {
    restoreAppLock(secureStorage).catch(setRestoreError);
    const subscription = AppState.addEventListener('change', applyAppState);
    return () => {
      subscription.remove();
      // Android can destroy the activity and keep the process, and so this store.
      lockApp();
    };
  }, [secureStorage]);

  useEffect(() => {
    biometrics.setAppSwitcherProtection(isEnabled).catch(crashReporter.reportError);
  }, [biometrics, crashReporter, isEnabled]);

  if (restoreError) throw restoreError;
  if (!isRestored) return null;
  const isHidden = status !== 'unlocked';
  return (
    <>
      <View
        // A flattened view would reparent the native screens each time that it is hidden.
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.content, isHidden && styles.hiddenContent]}
      >
        {children}
      </View>
      {isHidden && <LockScreen isLocked={status === 'locked'} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hiddenContent: { opacity: 0, pointerEvents: 'none' },
});
