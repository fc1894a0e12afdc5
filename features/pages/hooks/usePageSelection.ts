import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useBackButton } from '@/shared/hooks/useBackButton';

export interface PageSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  selectPages(pageIds: string[]): void;
  togglePage(pageId: string): void;
  endSelection(): void;
}

export function usePageSelection(): PageSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isScreenFocused = useIsFocused();
  const endSelection = (): void => setSelectedIds(null);
  useBackButton(isScreenFocused && selectedIds !== null, endSelection);

  function togglePage(pageId: string): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(pageId)) nextIds.add(pageId);
    setSelectedIds(nextIds);
  }

  return {
    selectedIds,
    selectPages: (pageIds) => setSelectedIds(new Set(pageIds)),
    togglePage,
    endSelection,
  };
}
