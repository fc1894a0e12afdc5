import type { Point, Size } from '@dayleaf/core/board';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { GUTTER, MIN_TOUCH_TARGET } from '@/shared/constants/layout';
import {
  CARD_MARGIN,
  COLUMN_GAP,
  COLUMN_HEADER_HEIGHT,
  COLUMN_WIDTH,
  findCardIndex,
  getAutoScrollSpeed,
  getColumnLeft,
  getInsertionIndex,
  getNearestColumnIndex,
  getPlaceholderTop,
  type CardSlot,
  type LiftedSlot,
} from '../utils/dragGeometry';

type DragPhase = 'idle' | 'lifted' | 'moving' | 'dropping';

/** What the UI thread knows of the board. Points are relative to the board's viewport. */
export interface DragState {
  viewportSize: SharedValue<Size>;
  scrollX: SharedValue<number>;
  /** By column index. */
  scrollYs: SharedValue<Record<number, number>>;
  /** By column index: each card's top, then the last card's bottom. */
  cardEdges: SharedValue<Record<number, number[]>>;
  /** Where the card of the current or last drag came from, and where it would land. */
  source: SharedValue<LiftedSlot>;
  target: SharedValue<CardSlot>;
  pointer: SharedValue<Point>;
  /** The top-left corner of the lifted card. */
  cardPosition: SharedValue<Point>;
  /** Runs from 0, when the card lies in its column, to 1. */
  liftProgress: SharedValue<number>;
  phase: SharedValue<DragPhase>;
}

export function useDragState(): DragState {
  return {
    viewportSize: useSharedValue({ w: 0, h: 0 }),
    scrollX: useSharedValue(0),
    scrollYs: useSharedValue<Record<number, number>>({}),
    cardEdges: useSharedValue<Record<number, number[]>>({}),
    source: useSharedValue({ columnIndex: -1, cardIndex: -1, height: 0 }),
    target: useSharedValue({ columnIndex: -1, cardIndex: -1 }),
    pointer: useSharedValue({ x: 0, y: 0 }),
    cardPosition: useSharedValue({ x: 0, y: 0 }),
    liftProgress: useSharedValue(0),
    phase: useSharedValue<DragPhase>('idle'),
  };
}

// React schedules these two setters on the UI thread, so that updates of different columns all apply.
export function setScrollY(state: DragState, columnIndex: number, scrollY: number): void {
  'worklet';
  state.scrollYs.set({ ...state.scrollYs.get(), [columnIndex]: scrollY });
}

export function setCardEdges(state: DragState, columnIndex: number, cardEdges: number[]): void {
  'worklet';
  state.cardEdges.set({ ...state.cardEdges.get(), [columnIndex]: cardEdges });
}

function locatePoint(
  state: DragState,
  point: Point,
  columnCount: number,
): { columnIndex: number; cardEdges: number[]; contentY: number } {
  'worklet';
  const columnIndex = getNearestColumnIndex(point.x + state.scrollX.get(), columnCount);
  return {
    columnIndex,
    cardEdges: state.cardEdges.get()[columnIndex] ?? [],
    contentY: point.y - COLUMN_HEADER_HEIGHT + (state.scrollYs.get()[columnIndex] ?? 0),
  };
}

export function findCardSlot(
  state: DragState,
  point: Point,
  columnCount: number,
): LiftedSlot | null {
  'worklet';
  const { columnIndex, cardEdges, contentY } = locatePoint(state, point, columnCount);
  const cardIndex = findCardIndex(cardEdges, contentY);
  const isPastColumn = point.x + state.scrollX.get() > getColumnLeft(columnIndex) + COLUMN_WIDTH;
  if (cardIndex === -1 || point.y < COLUMN_HEADER_HEIGHT || isPastColumn) return null;
  return {
    columnIndex,
    cardIndex,
    height: (cardEdges[cardIndex + 1] ?? 0) - (cardEdges[cardIndex] ?? 0),
  };
}

export function getDropSlot(
  state: DragState,
  point: Point,
  columnCount: number,
  source: CardSlot,
): CardSlot {
  'worklet';
  const { columnIndex, cardEdges, contentY } = locatePoint(state, point, columnCount);
  const liftedIndex = source.columnIndex === columnIndex ? source.cardIndex : -1;
  return { columnIndex, cardIndex: getInsertionIndex(cardEdges, contentY, liftedIndex) };
}

/** Moves `state.target` to the slot under the finger. */
export function updateDropTarget(state: DragState, columnCount: number): void {
  'worklet';
  const { columnIndex, cardIndex } = state.target.get();
  const slot = getDropSlot(state, state.pointer.get(), columnCount, state.source.get());
  if (slot.columnIndex !== columnIndex || slot.cardIndex !== cardIndex) state.target.set(slot);
}

export function getPlaceholderPosition(state: DragState): Point {
  'worklet';
  const target = state.target.get();
  const top = getPlaceholderTop(
    state.cardEdges.get()[target.columnIndex] ?? [],
    state.source.get(),
    target,
  );
  return {
    x: getColumnLeft(target.columnIndex) + CARD_MARGIN - state.scrollX.get(),
    y: COLUMN_HEADER_HEIGHT + top - (state.scrollYs.get()[target.columnIndex] ?? 0),
  };
}

/** Scrolls the board, and the column under the finger, while the finger is near an edge. */
export function advanceAutoScroll(state: DragState, columnCount: number, seconds: number): void {
  'worklet';
  if (state.phase.get() !== 'moving') return;
  const point = state.pointer.get();
  const { w, h } = state.viewportSize.get();
  const scrollX = state.scrollX.get();
  const maxScrollX = Math.max(scrollX, getColumnLeft(columnCount) - COLUMN_GAP + GUTTER - w);
  state.scrollX.set(clamp(scrollX + getAutoScrollSpeed(point.x, w) * seconds, 0, maxScrollX));

  const { columnIndex } = state.target.get();
  const listHeight = h - COLUMN_HEADER_HEIGHT;
  const scrollY = state.scrollYs.get()[columnIndex] ?? 0;
  const source = state.source.get();
  const placeholderHeight = source.columnIndex === columnIndex ? 0 : source.height;
  const contentHeight =
    (state.cardEdges.get()[columnIndex]?.at(-1) ?? 0) + placeholderHeight + MIN_TOUCH_TARGET;
  const distanceY = getAutoScrollSpeed(point.y - COLUMN_HEADER_HEIGHT, listHeight) * seconds;
  const newScrollY = clamp(scrollY + distanceY, 0, Math.max(scrollY, contentHeight - listHeight));
  if (newScrollY !== scrollY) setScrollY(state, columnIndex, newScrollY);
  updateDropTarget(state, columnCount);
}
