import { useState } from 'react';
import type { SheetVisibility } from '@/shared/components/BottomSheet';

export interface SheetState<Name extends string> {
  /** False until the first opening. Until then, a list row need not mount its sheets. */
  hasOpened: boolean;
  openSheet(name: Name): void;
  getVisibility(name: Name): SheetVisibility;
}

/**
 * Tracks which of a component's sheets is open. A change of `ownerId` closes it, so that the sheet
 * of a recycled list row never acts on the row's next item.
 */
export function useSheetState<Name extends string>(ownerId?: string): SheetState<Name> {
  const [activeSheet, setActiveSheet] = useState<{ name: Name; ownerId?: string } | null>(null);
  const [hasOpened, setHasOpened] = useState(false);
  if (activeSheet && activeSheet.ownerId !== ownerId) setActiveSheet(null);
  return {
    hasOpened,
    openSheet: (name) => {
      setHasOpened(true);
      setActiveSheet({ name, ownerId });
    },
    getVisibility: (name) => ({
      isOpen: activeSheet?.name === name,
      onClose: () => setActiveSheet((sheet) => (sheet?.name === name ? null : sheet)),
    }),
  };
}
