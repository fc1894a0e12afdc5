import { useEffect, useRef, useState } from 'react';
import type { BoardEditing, VisibleElement } from '../boardView';
import { expandGroups, toggleElement } from '../utils/selection';

const NO_IDS: ReadonlySet<string> = new Set();

export interface BoardSelectionControls extends Pick<
  BoardEditing,
  'selectedIds' | 'isSelecting' | 'setSelectedIds' | 'toggleSelected'
> {
  /** Enters Select mode with `elementIds` selected. */
  startSelecting(elementIds: string[]): void;
  clearSelection(): void;
}

/** `selectedIds` may name elements that are not shown, such as one that is still being created. */
export function useBoardSelection(elements: VisibleElement[]): BoardSelectionControls {
  const [selectedIds, setIds] = useState(NO_IDS);
  const [isSelecting, setIsSelecting] = useState(false);
  // Every element holds these functions, so they must keep their identity when `elements` changes.
  const elementsRef = useRef(elements);
  useEffect(() => {
    elementsRef.current = elements;
  }, [elements]);

  function setSelectedIds(elementIds: string[]): void {
    setIds(elementIds.length === 0 ? NO_IDS : expandGroups(elementsRef.current, elementIds));
  }

  function toggleSelected(elementId: string): void {
    const currentElements = elementsRef.current;
    setIds((ids) => toggleElement(currentElements, ids, elementId));
  }

  function startSelecting(elementIds: string[]): void {
    setSelectedIds(elementIds);
    setIsSelecting(true);
  }

  function clearSelection(): void {
    setIds(NO_IDS);
    setIsSelecting(false);
  }

  return {
    selectedIds,
    isSelecting,
    setSelectedIds,
    toggleSelected,
    startSelecting,
    clearSelection,
  };
}
