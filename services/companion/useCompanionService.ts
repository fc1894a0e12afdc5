import { use, useEffect } from 'react';
import { usePlatform } from '@/services/platform/PlatformAdapters';
import { AccountSessionContext } from '@/services/session/SessionContext';
import { startCompanion } from './startCompanion';

/** Runs the active account's companion requests and retrospectives. Mounted once, at the root. */
export function useCompanionService(): void {
  const session = use(AccountSessionContext);
  const { crashReporter } = usePlatform();
  useEffect(() => {
    if (session) return startCompanion(session, crashReporter.reportError);
  }, [session, crashReporter]);
}
