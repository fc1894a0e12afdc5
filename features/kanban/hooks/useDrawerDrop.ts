import { createId } from '@dayleaf/core';
import type { Point } from '@dayleaf/core/board';
import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { BoardViewHandle, BoardViewProps } from '@/features/boards/boardView';
import { addCard, moveCard } from '@/services/commands/cards';
import type { LiftedSlot } from '../utils/dragGeometry';
import type { ColumnWithCards } from '../utils/kanbanColumns';
import { getDropSlot, updateDropTarget, type DragState } from './useDragState';

/** An item from the drawer leaves no gap, and its placeholder is as tall as a one-line card. */
const DRAWER_SOURCE: LiftedSlot = { columnIndex: -1, cardIndex: -1, height: 56 };

interface DrawerDropOptions {
  state: DragState;
  columns: ColumnWithCards[];
  /** Where the board's viewport is in the window. */
  viewportOrigin: Point;
  revealCard(cardId: string): void;
  revealColumn(columnIndex: number): void;
}

interface DrawerDrop extends Pick<BoardViewHandle, 'dropItem'> {
  /** True while an item from the drawer is held over the board. */
  isHovering: boolean;
}

/** Feeds a drag from the item drawer into `state`, so that it has a card's placeholder and auto-scroll. */
export function useDrawerDrop(
  { sheet, editing, isSorted, drawerDropPoint }: Omit<BoardViewProps, 'ref'>,
  { state, columns, viewportOrigin, revealCard, revealColumn }: DrawerDropOptions,
): DrawerDrop {
  const [isHovering, setIsHovering] = useState(false);
  const columnCount = columns.length;

  const toViewportPoint = ({ x, y }: Point): Point => {
    'worklet';
    return { x: x - viewportOrigin.x, y: y - viewportOrigin.y };
  };

  useAnimatedReaction(
    () => drawerDropPoint?.get() ?? null,
    (windowPoint, previousPoint) => {
      const isOverBoard = windowPoint !== null;
      if (isOverBoard !== (previousPoint !== null)) {
        state.source.set(DRAWER_SOURCE);
        state.phase.set(isOverBoard ? 'moving' : 'idle');
        scheduleOnRN(setIsHovering, isOverBoard);
      }
      if (!isOverBoard) return;
      state.pointer.set(toViewportPoint(windowPoint));
      updateDropTarget(state, columnCount);
    },
  );

  function addCardAt(itemId: string, windowPoint: Point): void {
    const { columnIndex, cardIndex } = getDropSlot(
      state,
      toViewportPoint(windowPoint),
      columnCount,
      DRAWER_SOURCE,
    );
    const column = columns[columnIndex];
    if (!column) return;
    const nextCardId = isSorted ? undefined : (column.cards[cardIndex]?.element.id ?? null);
    revealColumn(columnIndex);
    void editing?.runEdit(async (database) => {
      const card = await addCard(database, { sheetId: sheet.id, itemId });
      await moveCard(database, { cardId: card.id, columnId: column.id, nextCardId });
    });
  }

  function addCardInOwnColumn(itemId: string): void {
    const cardId = createId();
    revealCard(cardId);
    void editing?.runEdit((database) =>
      addCard(database, { id: cardId, sheetId: sheet.id, itemId }),
    );
  }

  return {
    isHovering,
    dropItem: (itemId, windowPoint) =>
      windowPoint ? addCardAt(itemId, windowPoint) : addCardInOwnColumn(itemId),
  };
}
