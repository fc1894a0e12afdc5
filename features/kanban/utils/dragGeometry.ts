// The geometry of a card drag. Every function here also runs on the UI thread.
import { GUTTER, Spacing } from '@/shared/constants/layout';

export const COLUMN_WIDTH = 264;
export const COLUMN_GAP = 10;
export const COLUMN_STRIDE = COLUMN_WIDTH + COLUMN_GAP;
export const COLUMN_HEADER_HEIGHT = 44;
/** The space beside and below each card. */
export const CARD_MARGIN = Spacing.sm;
export const CARD_WIDTH = COLUMN_WIDTH - 2 * CARD_MARGIN;

/** Points per second. A column stays under the finger for 0.6 s, long enough to stop on it. */
export const MAX_AUTO_SCROLL_SPEED = 450;
const AUTO_SCROLL_EDGE_SIZE = 56;

/** As a drop target, `cardIndex` counts the column's cards without the lifted one. */
export interface CardSlot {
  columnIndex: number;
  cardIndex: number;
}

export interface LiftedSlot extends CardSlot {
  /** Includes the margin below the card. */
  height: number;
}

export function getColumnLeft(columnIndex: number): number {
  'worklet';
  return GUTTER + columnIndex * COLUMN_STRIDE;
}

/** Returns the index of the column nearest to `contentX`. */
export function getNearestColumnIndex(contentX: number, columnCount: number): number {
  'worklet';
  const columnIndex = Math.floor((contentX - GUTTER + COLUMN_GAP / 2) / COLUMN_STRIDE);
  return Math.max(0, Math.min(columnCount - 1, columnIndex));
}

/** `cardEdges` holds each card's top, then the last card's bottom. Returns -1 when no card is at `contentY`. */
export function findCardIndex(cardEdges: number[], contentY: number): number {
  'worklet';
  return Math.max(-1, cardEdges.findIndex((edge) => edge > contentY) - 1);
}

/** Counts the cards whose middle is above `contentY`, except the one at `liftedIndex`. */
export function getInsertionIndex(
  cardEdges: number[],
  contentY: number,
  liftedIndex: number,
): number {
  'worklet';
  let insertionIndex = 0;
  for (let index = 0; index < cardEdges.length - 1; index++) {
    if (((cardEdges[index] ?? 0) + (cardEdges[index + 1] ?? 0)) / 2 >= contentY) break;
    if (index !== liftedIndex) insertionIndex++;
  }
  return insertionIndex;
}

/** Returns the top of the placeholder in the column of `target`, whose cards have `cardEdges`. */
export function getPlaceholderTop(
  cardEdges: number[],
  source: LiftedSlot,
  target: CardSlot,
): number {
  'worklet';
  const isBelowSource =
    target.columnIndex === source.columnIndex && target.cardIndex > source.cardIndex;
  return isBelowSource
    ? (cardEdges[target.cardIndex + 1] ?? 0) - source.height
    : (cardEdges[target.cardIndex] ?? 0);
}

/** Returns how far the card in `slot` moves to close the gap at `source` and open one at `target`. */
export function getCardShift(slot: CardSlot, source: LiftedSlot, target: CardSlot): number {
  'worklet';
  const closedCount =
    slot.columnIndex === source.columnIndex && slot.cardIndex > source.cardIndex ? 1 : 0;
  const openedCount =
    slot.columnIndex === target.columnIndex && slot.cardIndex - closedCount >= target.cardIndex
      ? 1
      : 0;
  return (openedCount - closedCount) * source.height;
}

/** Returns the signed speed for a finger at `position` on an axis of `length`. It grows towards each edge. */
export function getAutoScrollSpeed(position: number, length: number): number {
  'worklet';
  const startDepth = Math.max(0, AUTO_SCROLL_EDGE_SIZE - position);
  const endDepth = Math.max(0, position - (length - AUTO_SCROLL_EDGE_SIZE));
  // A thumb rarely reaches the very edge, so the speed peaks two thirds of the way in.
  const fraction = (1.5 * (endDepth - startDepth)) / AUTO_SCROLL_EDGE_SIZE;
  return Math.max(-1, Math.min(1, fraction)) * MAX_AUTO_SCROLL_SPEED;
}
