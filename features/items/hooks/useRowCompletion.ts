import { isCompletableType } from '@dayleaf/core';
import { useState } from 'react';
import type { Database } from '@/repositories/database';
import type { ItemListEntry } from '@/repositories/items';
import { completeItem, reopenItem } from '@/services/commands/items';
import { logRoutineDay } from '@/services/commands/routines';
import { useCommand } from '@/services/hooks/useCommand';
import { COMPLETION_PAUSE_MS, FADE_DURATION_MS } from '@/shared/constants/motion';
import { useToday } from '@/shared/hooks/useToday';
import { playLightHaptic } from '@/shared/utils/haptics';
import { showToast } from '@/shared/utils/toast';
import { ItemOperations } from '../utils/itemOperations';
import { useDeferredTask } from './useDeferredTask';

export interface RowCompletion {
  isCompletable: boolean;
  isChecked: boolean;
  /** True from the tick until the list delivers the completed entry. */
  isCompleting: boolean;
  toggleCompletion(): void;
}

function setEntryDone(
  database: Database,
  { item, occurrence }: ItemListEntry,
  isDone: boolean,
): Promise<unknown> {
  if (occurrence)
    return logRoutineDay(database, item.id, occurrence.date, isDone ? 'done' : 'open');
  return isDone ? completeItem(database, item.id) : reopenItem(database, item.id);
}

/** A tick is written once the row has paused and collapsed. A second tap before then cancels it. */
export function useRowCompletion(entry: ItemListEntry): RowCompletion {
  const { item, occurrence } = entry;
  const runCommand = useCommand();
  const { today } = useToday();
  const isDone = occurrence ? occurrence.isDone : item.status === 'done';
  const entryKey = [item.id, occurrence?.date, isDone].join();
  const [completingKey, setCompletingKey] = useState<string | null>(null);
  const deferredSave = useDeferredTask(COMPLETION_PAUSE_MS + FADE_DURATION_MS);
  const isCompleting = completingKey === entryKey;
  if (completingKey !== null && !isCompleting) setCompletingKey(null);

  async function saveCompletion(): Promise<void> {
    const isSaved = await runCommand((database) => setEntryDone(database, entry, true), {
      undoMessage: ItemOperations.complete.undoMessage,
    });
    if (!isSaved) setCompletingKey(null);
  }

  function toggleCompletion(): void {
    if (isDone) {
      void runCommand((database) => setEntryDone(database, entry, false), {
        undoMessage: ItemOperations.reopen.undoMessage,
      });
    } else if (isCompleting) {
      deferredSave.cancelTask();
      setCompletingKey(null);
    } else if (occurrence && occurrence.date > today) {
      showToast('You can tick this off when the day comes.');
    } else {
      playLightHaptic();
      setCompletingKey(entryKey);
      // A recycled row may still hold the tick of its previous entry.
      deferredSave.flushTask();
      deferredSave.scheduleTask(saveCompletion);
    }
  }

  return {
    isCompletable:
      occurrence !== undefined ||
      (isCompletableType(item.type) && (item.status === 'open' || isDone)),
    isChecked: isDone || isCompleting,
    isCompleting,
    toggleCompletion,
  };
}
