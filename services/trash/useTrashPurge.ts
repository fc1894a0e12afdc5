import { use, useEffect } from 'react';
import { usePlatform } from '@/services/platform/PlatformAdapters';
import { AccountSessionContext } from '@/services/session/SessionContext';
import { startDailyPurge } from './startDailyPurge';

/** Runs the daily purge for the active account. */
export function useTrashPurge(): void {
  const session = use(AccountSessionContext);
  const { crashReporter } = usePlatform();
  useEffect(() => {
    if (session) return startDailyPurge(session, (error) => crashReporter.reportError(error));
  }, [session, crashReporter]);
}
