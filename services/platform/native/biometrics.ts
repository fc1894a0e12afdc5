import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { AuthenticationResult, Biometrics } from '../biometrics';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];
const FULL_BLUR_INTENSITY = 1;

async function authenticateUser(promptMessage: string): Promise<AuthenticationResult> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
  const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
  if (result.success) return 'success';
  return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
}

function setAppSwitcherProtection(isEnabled: boolean): Promise<void> {
  // Android blanks the switcher through FLAG_SECURE, which also blocks screenshots.
  if (Platform.OS === 'android')
    return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  return isEnabled
    ? enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync();
}

export function createNativeBiometrics(): Biometrics {
  return { authenticateUser, setAppSwitcherProtection };
}
