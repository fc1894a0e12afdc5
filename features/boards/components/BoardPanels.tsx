import { useState, type ReactElement, type RefObject } from 'react';
import type { SheetState } from '@/features/items/hooks/useSheetState';
import type { Sheet } from '@/shared/api/generated';
import { OptionSheet, type Option } from '@/shared/components/OptionSheet';
import type { BoardViewHandle, VisibleElement } from '../boardView';
import type { Board } from '../hooks/useBoard';
import type { DrawerDrag } from '../hooks/useDrawerDrag';
import { listSheetTags } from '../utils/boardFilter';
import type { BoardSortOrder } from '../utils/boardSort';
import { AddMenu } from './AddMenu';
import type { BoardPanelName } from './BoardToolbar';
import { ElementMenu } from './ElementMenu';
import { FilterSheet } from './FilterSheet';
import { ItemDrawer } from './ItemDrawer';
import { MoveElementsSheet } from './MoveElementsSheet';

const SORT_OPTIONS: Option<BoardSortOrder>[] = [
  { value: 'manual', label: 'Manual', icon: 'move' },
  { value: 'due', label: 'Due date', icon: 'calendar' },
  { value: 'priority', label: 'Priority', icon: 'flag' },
  { value: 'title', label: 'Title', icon: 'type' },
];

interface BoardPanelsProps {
  board: Board;
  panels: SheetState<BoardPanelName>;
  viewRef: RefObject<BoardViewHandle | null>;
  /** What the element menu and "Move to" act on. */
  targetElements: VisibleElement[];
  otherSheets: Sheet[];
  drawerDropPoint: DrawerDrag['dropPoint'];
}

/** The bottom sheets that the toolbar and the elements open. */
export function BoardPanels({
  board,
  panels,
  viewRef,
  targetElements,
  otherSheets,
  drawerDropPoint,
}: BoardPanelsProps): ReactElement {
  const { openSheet, getVisibility } = panels;
  const drawer = getVisibility('drawer');

  // An action deselects or removes its elements, which the menu keeps showing while it closes.
  const [menuElements, setMenuElements] = useState(targetElements);
  const isMenuOpen = getVisibility('actions').isOpen || getVisibility('move').isOpen;
  if (isMenuOpen && menuElements !== targetElements) setMenuElements(targetElements);

  return (
    <>
      <FilterSheet
        {...getVisibility('filter')}
        filter={board.filter}
        sheetTags={listSheetTags(board.itemsById)}
        onChange={board.setFilter}
      />
      <OptionSheet
        {...getVisibility('sort')}
        title={board.sheet.mode === 'kanban' ? 'Sort cards' : 'Sort collections'}
        options={SORT_OPTIONS}
        selectedValue={board.sortOrder}
        onSelect={board.setSortOrder}
      />
      <AddMenu
        {...getVisibility('add')}
        board={board}
        onAddElement={(kind) => viewRef.current?.addElement(kind)}
        onOpenDrawer={() => openSheet('drawer')}
      />
      <ElementMenu
        {...getVisibility('actions')}
        board={board}
        elements={menuElements}
        onMove={() => openSheet('move')}
      />
      <MoveElementsSheet
        {...getVisibility('move')}
        board={board}
        elements={menuElements}
        otherSheets={otherSheets}
      />
      {drawer.isOpen && (
        <ItemDrawer
          sheetId={board.sheet.id}
          dropPoint={drawerDropPoint}
          onAddItem={(itemId, windowPoint) => viewRef.current?.dropItem(itemId, windowPoint)}
          onClose={drawer.onClose}
        />
      )}
    </>
  );
}
