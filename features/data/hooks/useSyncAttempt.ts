import { useIsOffline } from '@/services/hooks/useIsOffline';
import { useAccountSession } from '@/services/session/SessionContext';

/** Returns a function that fetches other devices' edits if it can. Backup and restore work without them. */
export function useSyncAttempt(): () => Promise<void> {
  const { syncLoop } = useAccountSession();
  const isOffline = useIsOffline();
  return async function attemptSync() {
    if (!isOffline) await Promise.allSettled([syncLoop.runNow()]);
  };
}
