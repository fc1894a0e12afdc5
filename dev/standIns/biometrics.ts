import type { AuthenticationResult, Biometrics } from '@/services/platform/biometrics';

declare global {
  /** A browser test sets this to answer the prompts. */
  var standInAuthenticationResult: AuthenticationResult | undefined;
}

export function createStandInBiometrics(): Biometrics {
  return {
    authenticateUser: async () => globalThis.standInAuthenticationResult ?? 'success',
    setAppSwitcherProtection: async () => undefined,
  };
}
