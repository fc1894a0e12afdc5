import { getUtcDate, type CalendarDate } from '@dayleaf/core';
import type { AccountSession } from '@/services/session/accountSession';
import { getPurgeTimestamp, purgeExpiredTrash } from './purgeTrash';

/**
 * Purges expired Trash now, then once on each of the server's days, and returns the function that
 * stops it. Only a pull advances the server time that decides a purge, so no timer is needed.
 */
export function startDailyPurge(
  session: Pick<AccountSession, 'database' | 'files'>,
  onError: (error: unknown) => void,
): () => void {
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
