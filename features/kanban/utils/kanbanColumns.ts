import { compareByOrder, getColumnIndex } from '@dayleaf/core';
import type { Point } from '@dayleaf/core/board';
import type { BoardViewProps, CardItem, VisibleElement } from '@/features/boards/boardView';
import { getCardItem } from '@/repositories/sheetContent';
import type { CardDestination } from '@/services/commands/cards';
import type { SheetColumn } from '@/shared/api/generated';
import type { CardSlot } from './dragGeometry';

export interface ColumnCard {
  element: VisibleElement;
  item: CardItem;
}

export interface ColumnWithCards extends SheetColumn {
  cards: ColumnCard[];
}

/** Returns the columns from left to right. Cards keep the order of `elements`. */
export function groupCardsByColumn(
  sheetColumns: SheetColumn[],
  elements: VisibleElement[],
  itemsById: BoardViewProps['itemsById'],
): ColumnWithCards[] {
  const columns = sheetColumns
    .map((column): ColumnWithCards => ({ ...column, cards: [] }))
    .sort(compareByOrder);
  for (const element of elements) {
    const item = getCardItem(element, itemsById);
    if (item) columns[getColumnIndex(item, columns)]?.cards.push({ element, item });
  }
  return columns;
}

/** Returns every card's element, column by column. */
export function listCardElements(columns: ColumnWithCards[]): VisibleElement[] {
  return columns.flatMap((column) => column.cards.map((card) => card.element));
}

function findNextCardId(cards: ColumnCard[], movedIds: string[]): string | null {
  return cards.find(({ element }) => !movedIds.includes(element.id))?.element.id ?? null;
}

/** Returns where `movedIds` land when the card lifted from `source` is dropped on `target`. */
export function getDropDestination(
  columns: ColumnWithCards[],
  movedIds: string[],
  source: CardSlot,
  target: CardSlot,
): CardDestination | null {
  const column = columns[target.columnIndex];
  if (!column) return null;
  const isBelowSource =
    target.columnIndex === source.columnIndex && target.cardIndex > source.cardIndex;
  const cardsBelow = column.cards.slice(target.cardIndex + (isBelowSource ? 1 : 0));
  return { columnId: column.id, nextCardId: findNextCardId(cardsBelow, movedIds) };
}

/** Returns where `movedIds` land after one step in `direction`, or null at the edge of the board. */
export function getStepDestination(
  columns: ColumnWithCards[],
  movedIds: string[],
  direction: Point,
): CardDestination | null {
  const isMoved = ({ element }: ColumnCard): boolean => movedIds.includes(element.id);
  const sourceIndex = columns.findIndex((column) => column.cards.some(isMoved));
  const column = sourceIndex === -1 ? undefined : columns[sourceIndex + direction.x];
  if (!column) return null;
  if (direction.x !== 0) return { columnId: column.id, nextCardId: null };

  const otherCards = column.cards.filter((card) => !isMoved(card));
  const cardIndex = column.cards.findIndex(isMoved) + direction.y;
  if (cardIndex < 0 || cardIndex > otherCards.length) return null;
  return { columnId: column.id, nextCardId: otherCards[cardIndex]?.element.id ?? null };
}

/** Returns `columns` as they will be once the move is stored. */
export function applyCardMove(
  columns: ColumnWithCards[],
  movedIds: string[],
  { columnId, nextCardId }: CardDestination,
): ColumnWithCards[] {
  const movedIdSet = new Set(movedIds);
  const movedCards = columns
    .flatMap((column) => column.cards)
    .filter(({ element }) => movedIdSet.has(element.id));
  return columns.map((column) => {
    const cards = column.cards.filter(({ element }) => !movedIdSet.has(element.id));
    if (column.id === columnId) {
      const nextIndex = cards.findIndex(({ element }) => element.id === nextCardId);
      cards.splice(nextIndex === -1 ? cards.length : nextIndex, 0, ...movedCards);
    }
    return { ...column, cards };
  });
}
