import { getUtcDate, type CalendarDate } from '@dayleaf/core';
import { use, useEffect } from 'react';
import { usePlatform } from '@/services/platform/PlatformAdapters';
import type { AccountSession } from '@/services/session/accountSession';
import { AccountSessionContext } from '@/services/session/SessionContext';
import { getPurgeTimestamp, purgeExpiredTrash } from './purgeTrash';

/** Only a pull advances the server time that decides a purge, so no timer is needed. */
function startDailyPurge(session: AccountSession, onError: (error: unknown) => void): () => void {
  let lastPurgeDate: CalendarDate | null = null;

  async function purgeIfDue(): Promise<void> {
    const serverTimestamp = await getPurgeTimestamp(session.database);
    if (serverTimestamp === null) return;
    const serverDate = getUtcDate(new Date(serverTimestamp));
    if (serverDate === lastPurgeDate) return;
    lastPurgeDate = serverDate;
    await purgeExpiredTrash(session);
  }

  purgeIfDue().catch(onError);
  return session.database.subscribe((changedTopics) => {
    if (changedTopics.has('syncState')) purgeIfDue().catch(onError);
  });
}

/** Purges the active account's expired Trash at start, then once on each of the server's days. */
export function useTrashPurge(): void {
  const session = use(AccountSessionContext);
  const { crashReporter } = usePlatform();
  useEffect(() => {
    if (session) return startDailyPurge(session, (error) => crashReporter.reportError(error));
  }, [session, crashReporter]);
}
