import { useState } from 'react';

/** The state of a sheet that acts on a target. */
export interface TargetSheet<Target> {
  /** Null until the first opening. It outlives `isOpen`, so the sheet keeps its content while it closes. */
  target: Target | null;
  isOpen: boolean;
  /** As a `key`, it gives each opening a new form. `reopen` leaves it as it is. */
  openCount: number;
  open(target: Target): void;
  reopen(): void;
  close(): void;
}

export function useTargetSheet<Target>(): TargetSheet<Target> {
  const [target, setTarget] = useState<Target | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [openCount, setOpenCount] = useState(0);
  return {
    target,
    isOpen,
    openCount,
    open: (newTarget) => {
      setTarget(newTarget);
      setIsOpen(true);
      setOpenCount((count) => count + 1);
    },
    reopen: () => setIsOpen(true),
    close: () => setIsOpen(false),
  };
}
