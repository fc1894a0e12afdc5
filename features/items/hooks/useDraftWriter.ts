import type { Database } from '@/repositories/database';
import { useAccountSession } from '@/services/session/SessionContext';
import { useDeferredTask } from './useDeferredTask';

const WRITE_DELAY_MS = 300;

interface DraftWriter {
  /** Replaces the pending write. */
  scheduleWrite(write: (database: Database) => Promise<void>): void;
  cancelWrite(): void;
  flushWrite(): void;
}

/** Throttles the writes of a draft. */
export function useDraftWriter(): DraftWriter {
  const { database } = useAccountSession();
  const { scheduleTask, cancelTask, flushTask } = useDeferredTask(WRITE_DELAY_MS);
  return {
    // After a failed write the text is still on screen, and saving it reports the failure.
    scheduleWrite: (write) => scheduleTask(() => Promise.allSettled([write(database)])),
    cancelWrite: cancelTask,
    flushWrite: flushTask,
  };
}
