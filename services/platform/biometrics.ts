/** `unavailable` means that the phone has no screen lock to check against. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'unavailable';

export interface Biometrics {
  /** Shows the system's face or fingerprint prompt, which falls back to the phone's passcode. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
