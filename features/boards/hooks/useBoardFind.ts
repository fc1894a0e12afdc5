import { useState } from 'react';
import type { BoardViewProps, VisibleElement } from '../boardView';
import { findMatchingIds } from '../utils/boardFind';

export interface BoardFind {
  /** Null while Find is closed. */
  searchText: string | null;
  matchCount: number;
  activeIndex: number;
  matches: BoardViewProps['matches'];
  setSearchText(searchText: string | null): void;
  /** Wraps around at either end. */
  stepMatch(direction: -1 | 1): void;
}

/** `elements` is in the order in which Find steps. */
export function useBoardFind(
  elements: VisibleElement[],
  itemsById: BoardViewProps['itemsById'],
  revealElement: (elementId: string) => void,
): BoardFind {
  const [searchText, setText] = useState<string | null>(null);
  const [activeId, setActiveId] = useState<string>();
  const matchIds = findMatchingIds(elements, itemsById, searchText ?? '');
  const activeIndex = Math.max(
    0,
    matchIds.findIndex((id) => id === activeId),
  );
  const activeElementId = matchIds[activeIndex];

  function activateMatch(elementId: string | undefined): void {
    setActiveId(elementId);
    if (elementId) revealElement(elementId);
  }

  return {
    searchText,
    matchCount: matchIds.length,
    activeIndex,
    matches: activeElementId ? { elementIds: new Set(matchIds), activeElementId } : undefined,
    setSearchText: (text) => {
      setText(text);
      activateMatch(findMatchingIds(elements, itemsById, text ?? '')[0]);
    },
    stepMatch: (direction) =>
      activateMatch(matchIds.at((activeIndex + direction) % matchIds.length)),
  };
}
