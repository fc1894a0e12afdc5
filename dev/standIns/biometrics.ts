import type { Biometrics } from '@/services/platform/biometrics';

export function createStandInBiometrics(): Biometrics {
  return {};
}
