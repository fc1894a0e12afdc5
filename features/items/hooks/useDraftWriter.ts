import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Database } from '@/repositories/database';
import { useAccountSession } from '@/services/session/SessionContext';

const WRITE_DELAY_MS = 300;

type DraftWrite = (database: Database) => Promise<void>;

interface DraftWriter {
  /** Replaces the pending write. */
  scheduleWrite(write: DraftWrite): void;
  cancelWrite(): void;
  flushWrite(): void;
}

function createDraftWriter(database: Database): DraftWriter {
  let pendingWrite: DraftWrite | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelWrite(): void {
    clearTimeout(timer);
    timer = undefined;
    pendingWrite = undefined;
  }

  function flushWrite(): void {
    // After a failed write the text is still on screen, and saving it reports the failure.
    if (pendingWrite) void Promise.allSettled([pendingWrite(database)]);
    cancelWrite();
  }

  function scheduleWrite(write: DraftWrite): void {
    pendingWrite = write;
    // Timers stop in the background, where the system may end the app.
    if (AppState.currentState === 'background') flushWrite();
    else timer ??= setTimeout(flushWrite, WRITE_DELAY_MS);
  }

  return { scheduleWrite, cancelWrite, flushWrite };
}

/** Throttles the writes of a draft. A pending write runs at once on unmount and when the app leaves the foreground. */
export function useDraftWriter(): DraftWriter {
  const { database } = useAccountSession();
  const [writer] = useState(() => createDraftWriter(database));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', writer.flushWrite);
    return () => {
      subscription.remove();
      writer.flushWrite();
    };
  }, [writer]);
  return writer;
}
