import type { Database } from '@/repositories/database';
import { findEntity } from '@/repositories/entities';
import { updateEntity } from '@/services/commands/entities';
import type { AccountSession } from '@/services/session/accountSession';
import { createRetrospective, type Retrospective } from '@/shared/api/generated';
import { getDeviceLocale, getDeviceTimeZone } from '@/shared/utils/deviceLocale';

async function findPendingRetrospective(
  database: Database,
  id: string,
): Promise<Retrospective | null> {
  const retrospective = await findEntity(database, 'retrospective', id);
  const isPending = retrospective?.status === 'pending' && retrospective.deletedAt === null;
  return isPending ? retrospective : null;
}

/** Pushes pending edits, has the server write the retrospective `id`, and pulls its text. */
export async function submitRetrospective(
  { database, apiClient, syncLoop }: AccountSession,
  id: string,
): Promise<void> {
  await syncLoop.runNow();
  const retrospective = await findPendingRetrospective(database, id);
  if (!retrospective) return;
  const { from, to } = retrospective;
  await createRetrospective({
    client: apiClient,
    body: { id, from, to, timeZone: getDeviceTimeZone(), locale: getDeviceLocale() },
  });
  await syncLoop.runNow();
}

export function failRetrospective(database: Database, id: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (await findPendingRetrospective(transaction, id))
      await updateEntity(transaction, 'retrospective', id, { status: 'failed' });
  });
}
