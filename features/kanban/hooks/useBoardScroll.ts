import { useRef, useState } from 'react';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  type AnimatedRef,
  type ScrollHandlerProcessed,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { BoardViewProps } from '@/features/boards/boardView';
import { COLUMN_STRIDE, COLUMN_WIDTH, getColumnLeft } from '../utils/dragGeometry';
import type { DragState } from './useDragState';

interface BoardScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  handleScroll: ScrollHandlerProcessed;
  handleContentSizeChange(): void;
  activeColumnIndex: number;
  /** Scrolls to a column, unless all of it is in view. */
  revealColumn(columnIndex: number): void;
}

/** The board's horizontal scroll view. During a drag `state.scrollX` drives it; otherwise it drives `state.scrollX`. */
export function useBoardScroll(
  state: DragState,
  {
    initialViewport,
    onViewportChange,
  }: Pick<BoardViewProps, 'initialViewport' | 'onViewportChange'>,
): BoardScroll {
  const initialX = initialViewport?.x ?? 0;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  /** Where to scroll once the content has a size. Null from then on. */
  const pendingXRef = useRef<number | null>(initialX);
  const [activeColumnIndex, setActiveColumnIndex] = useState(Math.round(initialX / COLUMN_STRIDE));

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    if (state.phase.get() !== 'moving') state.scrollX.set(contentOffset.x);
  });

  function handleColumnChange(columnIndex: number): void {
    setActiveColumnIndex(columnIndex);
    onViewportChange?.({ x: columnIndex * COLUMN_STRIDE, y: 0, scale: 1 });
  }

  useAnimatedReaction(
    () => state.scrollX.get(),
    (x, previousX) => {
      if (previousX === null) return;
      if (state.phase.get() === 'moving') scrollTo(scrollRef, x, 0, false);
      const columnIndex = Math.round(x / COLUMN_STRIDE);
      if (columnIndex !== Math.round(previousX / COLUMN_STRIDE))
        scheduleOnRN(handleColumnChange, Math.max(0, columnIndex));
    },
  );

  function handleContentSizeChange(): void {
    if (pendingXRef.current)
      scrollRef.current?.scrollTo({ x: pendingXRef.current, animated: false });
    pendingXRef.current = null;
  }

  function revealColumn(columnIndex: number): void {
    setActiveColumnIndex(columnIndex);
    const x = columnIndex * COLUMN_STRIDE;
    const left = getColumnLeft(columnIndex) - state.scrollX.get();
    if (pendingXRef.current !== null) pendingXRef.current = x;
    else if (left < 0 || left + COLUMN_WIDTH > state.viewportSize.get().w)
      scrollRef.current?.scrollTo({ x });
  }

  return { scrollRef, handleScroll, handleContentSizeChange, activeColumnIndex, revealColumn };
}
