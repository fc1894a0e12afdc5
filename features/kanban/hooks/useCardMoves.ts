import { useMemo, useState } from 'react';
import type { BoardViewProps, CardItem } from '@/features/boards/boardView';
import { listAffectedElements } from '@/features/boards/utils/selection';
import { moveCards } from '@/services/commands/cards';
import { playLightHaptic } from '@/shared/utils/haptics';
import { showToast } from '@/shared/utils/toast';
import type { CardSlot } from '../utils/dragGeometry';
import {
  applyCardMove,
  getDropDestination,
  groupCardsByColumn,
  listCardElements,
  type ColumnWithCards,
} from '../utils/kanbanColumns';
import type { DragResult } from './useDragGesture';

interface Lift {
  /** Shown for the whole drag, so that another device's edit cannot move cards under the finger. */
  columns: ColumnWithCards[];
  cardId: string;
  item: CardItem;
  /** The lifted card with its group or selection. */
  movedIds: string[];
}

/** `columns` is shown from a drop until the stored board differs from `storedColumns`. */
interface PendingMove {
  storedColumns: ColumnWithCards[];
  columns: ColumnWithCards[];
}

interface CardMoves {
  columns: ColumnWithCards[];
  lift: Lift | null;
  /** By column index: how many drops have rearranged the column. */
  dropCounts: Record<number, number>;
  liftCard(source: CardSlot): void;
  dropCard(result: DragResult): void;
}

/** React's half of a drag: which columns to show, and the one write on drop. */
export function useCardMoves({
  sheet,
  elements,
  itemsById,
  isSorted,
  editing,
}: Omit<BoardViewProps, 'ref'>): CardMoves {
  const [lift, setLift] = useState<Lift | null>(null);
  const [pendingMove, setPendingMove] = useState<PendingMove | null>(null);
  const [dropCounts, setDropCounts] = useState<Record<number, number>>({});
  // Its identity ends a pending move, so it is memoized explicitly.
  const storedColumns = useMemo(
    () => groupCardsByColumn(sheet.columns, elements, itemsById),
    [sheet.columns, elements, itemsById],
  );
  const columns =
    lift?.columns ??
    (pendingMove?.storedColumns === storedColumns ? pendingMove.columns : storedColumns);

  function createLift({ columnIndex, cardIndex }: CardSlot): Lift | null {
    const card = columns[columnIndex]?.cards[cardIndex];
    if (!card || !editing) return null;
    const movedElements = listAffectedElements(
      listCardElements(columns),
      editing.selectedIds,
      card.element.id,
    );
    return {
      columns,
      cardId: card.element.id,
      item: card.item,
      movedIds: movedElements.map(({ id }) => id),
    };
  }

  function liftCard(source: CardSlot): void {
    playLightHaptic();
    setLift(createLift(source));
  }

  async function saveMove(cardIds: string[], source: CardSlot, target: CardSlot): Promise<void> {
    const destination = getDropDestination(columns, cardIds, source, target);
    if (!destination || !editing) return;
    playLightHaptic();
    setPendingMove({ storedColumns, columns: applyCardMove(columns, cardIds, destination) });
    const newCounts = [source, target].map(({ columnIndex }) => [
      columnIndex,
      (dropCounts[columnIndex] ?? 0) + 1,
    ]);
    setDropCounts({ ...dropCounts, ...Object.fromEntries(newCounts) });

    // A sorted view never rewrites the manual order.
    const nextCardId = isSorted ? undefined : destination.nextCardId;
    const isSaved = await editing.runEdit((database) =>
      moveCards(database, { cardIds, columnId: destination.columnId, nextCardId }),
    );
    if (!isSaved) setPendingMove(null);
  }

  function dropCard({ source, target, isLongPress }: DragResult): void {
    // A very short drag can end before the render that follows its lift.
    const droppedLift = lift ?? createLift(source);
    setLift(null);
    if (!droppedLift) return;
    if (isLongPress) return editing?.openElementMenu(droppedLift.cardId);

    if (source.columnIndex === target.columnIndex) {
      if (source.cardIndex === target.cardIndex) return;
      if (isSorted) return showToast('Sort by Manual to put cards in your own order.');
    }
    void saveMove(droppedLift.movedIds, source, target);
  }

  return { columns, lift, dropCounts, liftCard, dropCard };
}
