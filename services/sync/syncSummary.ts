import { listAttachments } from '@/repositories/attachments';
import type { Database } from '@/repositories/database';
import { countMutations } from '@/repositories/outbox';
import { getSyncState, type SyncState } from '@/repositories/syncState';

export interface SyncSummary {
  /** Edits and files that wait for a connection. */
  pendingCount: number;
  /** Edits and files that the server refused. They exist only on this device. */
  rejectedCount: number;
  /** Edits of entities that were deleted forever or transferred meanwhile. */
  purgedCount: number;
  syncState: SyncState | null;
}

export async function loadSyncSummary(database: Database): Promise<SyncSummary> {
  const countUnsent = async (state: 'pending' | 'rejected'): Promise<number> =>
    (await countMutations(database, state)) + (await listAttachments(database, state)).length;
  return {
    pendingCount: await countUnsent('pending'),
    rejectedCount: await countUnsent('rejected'),
    purgedCount: await countMutations(database, 'purged'),
    syncState: await getSyncState(database),
  };
}
