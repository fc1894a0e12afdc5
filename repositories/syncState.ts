import { createId } from '@dayleaf/core';
import type { Database } from './database';
import { getPreference, savePreference } from './preferences';

export interface SyncState {
  cursor: number;
  syncEpoch: string;
  /** The account's revision on the server at the last pull; above `cursor` while pages remain. */
  latestRevision: number;
  /** The server's clock at the last pull. Unlike the device's clock, it may decide a purge. */
  serverTimestamp: string;
  /** Set from a push until the next pull, while `deletedAt` may still be on the device's clock. */
  hasUnpulledPush?: boolean;
}

/** Returns null until the first pull. */
export function getSyncState(database: Database): Promise<SyncState | null> {
  return getPreference<SyncState>(database, 'syncState');
}

export function saveSyncState(database: Database, syncState: SyncState): Promise<void> {
  return savePreference(database, 'syncState', syncState, 'syncState');
}

/** The id lives with the data, so that a reinstalled app counts as a device that has seen nothing. */
export function getDeviceId(database: Database): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const storedDeviceId = await getPreference<string>(transaction, 'deviceId');
    if (storedDeviceId) return storedDeviceId;
    const deviceId = createId();
    await savePreference(transaction, 'deviceId', deviceId);
    return deviceId;
  });
}
