import { useState, type RefObject } from 'react';
import { groupCardsByColumn, listCardElements } from '@/features/kanban/utils/kanbanColumns';
import type { SheetContent } from '@/repositories/sheetContent';
import type { BoardElement, Sheet } from '@/shared/api/generated';
import { useToday } from '@/shared/hooks/useToday';
import type { BoardViewHandle, VisibleElement } from '../boardView';
import {
  EMPTY_FILTER,
  filterElements,
  getFilterShowing,
  type BoardFilter,
} from '../utils/boardFilter';
import { sortByPosition, sortElements, type BoardSortOrder } from '../utils/boardSort';
import { useBoardFind, type BoardFind } from './useBoardFind';
import { useBoardHistory, type BoardHistoryControls } from './useBoardHistory';
import { useBoardSelection, type BoardSelectionControls } from './useBoardSelection';
import { useElementActions, type ElementActions } from './useElementActions';
import { useElementReveal } from './useElementReveal';

/** The state of an open sheet, which its toolbar, menus and view share. */
export interface Board {
  sheet: Sheet;
  itemsById: SheetContent['itemsById'];
  /** Filtered and sorted. */
  elements: BoardElement[];
  /** Those of `elements` that the sheet's mode draws, in reading order. */
  shownElements: VisibleElement[];
  selectedElements: VisibleElement[];
  filter: BoardFilter;
  setFilter(filter: BoardFilter): void;
  sortOrder: BoardSortOrder;
  setSortOrder(sortOrder: BoardSortOrder): void;
  find: BoardFind;
  history: BoardHistoryControls;
  selection: BoardSelectionControls;
  actions: ElementActions;
}

interface BoardOptions {
  sheet: Sheet;
  content: SheetContent;
  viewRef: RefObject<BoardViewHandle | null>;
  /** The element to open on, as from a search result. */
  initialElement: BoardElement | undefined;
}

export function useBoard({ sheet, content, viewRef, initialElement }: BoardOptions): Board {
  const { itemsById } = content;
  const clock = useToday();
  const [filter, setFilter] = useState(
    initialElement ? getFilterShowing(initialElement, itemsById) : EMPTY_FILTER,
  );
  const [sortOrder, setSortOrder] = useState<BoardSortOrder>('manual');

  const elements = sortElements(
    filterElements(content, filter, clock),
    itemsById,
    sortOrder,
    clock.timeZone,
  );
  const columns = groupCardsByColumn(sheet.columns, elements, itemsById);
  const shownElements =
    sheet.mode === 'kanban' ? listCardElements(columns) : sortByPosition(elements);

  const revealElement = useElementReveal(viewRef, shownElements, initialElement?.id);
  const find = useBoardFind(shownElements, itemsById, revealElement);
  // A filter could hide what was just added, which would look like a failed save.
  const history = useBoardHistory(sheet.id, () => setFilter(EMPTY_FILTER));
  const selection = useBoardSelection(shownElements);
  const actions = useElementActions({
    sheet,
    columns,
    isSorted: sortOrder !== 'manual',
    runEdit: history.runEdit,
    clearSelection: selection.clearSelection,
    revealElement,
  });
  const selectedElements = shownElements.filter(({ id }) => selection.selectedIds.has(id));

  return {
    sheet,
    itemsById,
    elements,
    shownElements,
    selectedElements,
    filter,
    setFilter,
    sortOrder,
    setSortOrder,
    find,
    history,
    selection,
    actions,
  };
}
