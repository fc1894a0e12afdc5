import { useState } from 'react';
import { updateEntity } from '@/services/commands/entities';
import { useCommand } from '@/services/hooks/useCommand';
import type { Sheet } from '@/shared/api/generated';

interface SheetMode {
  /** `storedSheet` in the mode that this device shows. */
  sheet: Sheet | undefined;
  selectMode(mode: Sheet['mode']): void;
}

/** The stored mode applies only as a sheet opens, so another device cannot swap the view during a drag or an edit. */
export function useSheetMode(storedSheet: Sheet | undefined): SheetMode {
  const runCommand = useCommand();
  const [shown, setShown] = useState<Pick<Sheet, 'id' | 'mode'> | undefined>(storedSheet);
  if (shown?.id !== storedSheet?.id) setShown(storedSheet);

  function selectMode(mode: Sheet['mode']): void {
    if (!storedSheet) return;
    setShown({ id: storedSheet.id, mode });
    void runCommand((database) => updateEntity(database, 'sheet', storedSheet.id, { mode }));
  }

  return {
    sheet: storedSheet && { ...storedSheet, mode: shown?.mode ?? storedSheet.mode },
    selectMode,
  };
}
