import type { AppStateStatus } from 'react-native';
import { create } from 'zustand';
import type { AuthenticationResult, Biometrics } from '@/services/platform/biometrics';
import type { SecureStorage } from '@/services/platform/secureStorage';

// The lock belongs to the device, so it covers every saved account.
const APP_LOCK_KEY = 'appLock';

export interface AppLockOptions {
  isEnabled: boolean;
  /** How long the app may stay in the background before it locks. */
  timeoutMs: number;
}

interface AppLockState extends AppLockOptions {
  isRestored: boolean;
  /** Applies only while `isEnabled`. `covered` hides content outside the foreground and needs no unlock. */
  status: 'unlocked' | 'covered' | 'locked';
  backgroundedAtMs: number | null;
  isAuthenticating: boolean;
  hasUnlockFailed: boolean;
}

export const useAppLockStore = create<AppLockState>(() => ({
  isEnabled: false,
  // Android counts a photo picker or a share sheet as leaving the app.
  timeoutMs: 60_000,
  isRestored: false,
  status: 'locked',
  backgroundedAtMs: null,
  isAuthenticating: false,
  hasUnlockFailed: false,
}));

export function useLockStatus(): AppLockState['status'] {
  return useAppLockStore(({ isEnabled, status }) => (isEnabled ? status : 'unlocked'));
}

/** Loads the stored options. Later calls do nothing. */
export async function restoreAppLock(storage: SecureStorage): Promise<void> {
  if (useAppLockStore.getState().isRestored) return;
  const storedOptions: Partial<AppLockOptions> = JSON.parse(
    (await storage.getItem(APP_LOCK_KEY)) ?? '{}',
  );
  useAppLockStore.setState({ ...storedOptions, isRestored: true });
}

export async function saveAppLock(storage: SecureStorage, options: AppLockOptions): Promise<void> {
  await storage.setItem(APP_LOCK_KEY, JSON.stringify(options));
  useAppLockStore.setState(options);
}

export function lockApp(): void {
  useAppLockStore.setState({ status: 'locked', backgroundedAtMs: null });
}

function markUnlocked(): void {
  useAppLockStore.setState({ status: 'unlocked', backgroundedAtMs: null });
}

export function applyAppState(appState: AppStateStatus): void {
  const { status, backgroundedAtMs, timeoutMs } = useAppLockStore.getState();
  if (status === 'locked') return;
  if (appState !== 'active') {
    useAppLockStore.setState({
      status: 'covered',
      backgroundedAtMs: backgroundedAtMs ?? (appState === 'background' ? Date.now() : null),
    });
    return;
  }
  // The absolute value also locks after the clock was set back.
  if (backgroundedAtMs !== null && Math.abs(Date.now() - backgroundedAtMs) >= timeoutMs) lockApp();
  else markUnlocked();
}

/** Shows the system's prompt, one at a time. Success also unlocks, since the prompt can background the app. */
export async function confirmIdentity(
  biometrics: Biometrics,
  promptMessage: string,
): Promise<AuthenticationResult> {
  if (useAppLockStore.getState().isAuthenticating) return 'cancelled';
  useAppLockStore.setState({ isAuthenticating: true, hasUnlockFailed: false });
  const result = await biometrics.authenticateUser(promptMessage).catch(() => 'failed' as const);
  useAppLockStore.setState({ isAuthenticating: false });
  // Removing the phone's screen lock takes its passcode, and must not shut the owner out for good.
  if (result === 'success' || result === 'unavailable') markUnlocked();
  return result;
}

export async function unlockApp(biometrics: Biometrics): Promise<void> {
  const result = await confirmIdentity(biometrics, 'Unlock Dayleaf');
  useAppLockStore.setState({ hasUnlockFailed: result === 'failed' });
}
