import type { AccountEventMap } from '@dayleaf/core';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { io, type Socket } from 'socket.io-client';
import type { AccountDatabase, ChangeTopic } from '@/repositories/database';
import { listPendingMutations } from '@/repositories/outbox';
import { getSyncState } from '@/repositories/syncState';
import type { AttachmentContext } from '@/services/attachments/attachmentStore';
import { uploadPendingAttachments } from '@/services/attachments/uploadAttachments';
import { createRetryLoop, type RetryLoop } from './createRetryLoop';
import { syncDatabase } from './syncDatabase';

interface SyncOptions extends AttachmentContext {
  database: AccountDatabase;
  apiUrl: string;
  token: string;
}

export interface RunningSync {
  syncLoop: RetryLoop;
  /** Separate from `syncLoop`, so that a slow photo never delays an edit. */
  uploadLoop: RetryLoop;
  socket: Socket<AccountEventMap>;
  stopSync(): void;
}

/** Syncs now, and again on each local edit, socket event, return to the foreground and reconnection. */
export function startSync({ apiUrl, token, ...context }: SyncOptions): RunningSync {
  const { database, apiClient } = context;
  const syncLoop = createRetryLoop(() => syncDatabase(database, apiClient));
  const uploadLoop = createRetryLoop(() => uploadPendingAttachments(context));

  function requestSyncAndUpload(): void {
    syncLoop.requestRun();
    uploadLoop.requestRun();
    // Socket.IO stops reconnecting once the server has refused a connection.
    if (!socket.active) socket.connect();
  }

  async function syncIfBehind(revision: number): Promise<void> {
    // The event for this device's own push arrives during the run that is about to pull it.
    await syncLoop.waitUntilIdle();
    if ((await getSyncState(database))?.cursor !== revision) syncLoop.requestRun();
  }

  async function sendLocalChanges(changedTopics: ReadonlySet<ChangeTopic>): Promise<void> {
    if (changedTopics.has('attachment')) uploadLoop.requestRun();
    if (changedTopics.has('outbox') && (await listPendingMutations(database, 1)).length > 0)
      syncLoop.requestRun();
  }

  const socket: Socket<AccountEventMap> = io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
  });
  socket.on('connect', requestSyncAndUpload);
  // A revoked session is disconnected first; the sync then receives its 401.
  socket.on('disconnect', syncLoop.requestRun);
  socket.on('revision', (revision) => syncIfBehind(revision).catch(syncLoop.requestRun));

  const unsubscribeFromDatabase = database.subscribe((changedTopics) =>
    sendLocalChanges(changedTopics).catch(syncLoop.requestRun),
  );
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected) requestSyncAndUpload();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') requestSyncAndUpload();
  });
  requestSyncAndUpload();

  function stopSync(): void {
    syncLoop.stop();
    uploadLoop.stop();
    socket.disconnect();
    unsubscribeFromDatabase();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  }

  return { syncLoop, uploadLoop, socket, stopSync };
}
