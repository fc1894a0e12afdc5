import type { PlatformAdapters } from '@/services/platform/PlatformAdapters';
import type { SessionManager } from '@/services/session/sessionManager';

export const startDeviceServices: (
  platform: PlatformAdapters,
  sessionManager: SessionManager,
) => void = () => {};
