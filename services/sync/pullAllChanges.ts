import type { Database } from '@/repositories/database';
import { listUnhiddenChanges } from '@/repositories/hiddenChanges';
import { getSyncState, saveSyncState } from '@/repositories/syncState';
import type { ApiClient } from '@/services/api/createApiClient';
import { pullChanges } from '@/shared/api/generated';
import { applyPulledChanges } from './applyPulledChanges';
import { enqueueAllEntities } from './enqueueAllEntities';

/** Commits one page together with its cursor, and returns whether another page follows. */
async function pullNextPage(database: Database, client: ApiClient): Promise<boolean> {
  const syncState = await getSyncState(database);
  const { data } = await pullChanges({ client, query: { cursor: syncState?.cursor ?? 0 } });
  const { changes, hasMore, ...nextSyncState } = data;
  // A captive portal answers 200 with its own page, which must not pass for a restored server.
  if (!Array.isArray(changes))
    throw new Error('The response of GET /sync/pull has no changes array');
  const isServerRestored =
    syncState !== null &&
    (data.syncEpoch !== syncState.syncEpoch || data.cursor < syncState.cursor);

  await database.runTransaction(async (transaction) => {
    if (isServerRestored) await enqueueAllEntities(transaction);
    else await applyPulledChanges(transaction, changes);
    await saveSyncState(
      transaction,
      isServerRestored ? { ...nextSyncState, cursor: 0 } : nextSyncState,
    );
  });
  return hasMore || isServerRestored;
}

export async function pullAllChanges(database: Database, client: ApiClient): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await pullNextPage(database, client);

  // A mutation whose response was lost is acknowledged on its retry without a new revision, so
  // no pull repeats the merged row that the mutation was hiding.
  await database.runTransaction(async (transaction) =>
    applyPulledChanges(transaction, await listUnhiddenChanges(transaction)),
  );
}
