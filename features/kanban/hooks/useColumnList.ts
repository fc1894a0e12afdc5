import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { scrollTo, useAnimatedReaction, useAnimatedRef } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { ColumnCard } from '../utils/kanbanColumns';
import { setCardEdges, setScrollY, type DragState } from './useDragState';

/** Each request is a new object, so that one card can be revealed twice. */
export interface RevealRequest {
  cardId: string;
}

interface ColumnListOptions {
  state: DragState;
  columnIndex: number;
  cards: ColumnCard[];
  isDragging: boolean;
  /** Keeps the end of the list in view as cards are added and the keyboard opens. */
  followsEnd: boolean;
  revealRequest: RevealRequest | null;
  onReveal(columnIndex: number): void;
}

type ColumnListProps = Pick<
  FlashListProps<ColumnCard>,
  'onLoad' | 'onScroll' | 'onCommitLayoutEffect' | 'onLayout' | 'onContentSizeChange'
> & { ref: RefObject<FlashListRef<ColumnCard> | null> };

/** Returns the props that mirror a column's layout into `state`, and let a drag or Find scroll it. */
export function useColumnList({
  state,
  columnIndex,
  cards,
  isDragging,
  followsEnd,
  revealRequest,
  onReveal,
}: ColumnListOptions): ColumnListProps {
  const listRef = useRef<FlashListRef<ColumnCard>>(null);
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const [isLoaded, setIsLoaded] = useState(false);
  const { scrollYs, phase } = state;

  useAnimatedReaction(
    () => scrollYs.get()[columnIndex] ?? 0,
    (y, previousY) => {
      if (isLoaded && phase.get() === 'moving' && y !== previousY)
        scrollTo(scrollViewRef, 0, y, false);
    },
  );

  // A column that changes position brings its scroll offset along, and a drag may have overshot it.
  useEffect(() => {
    if (!isDragging)
      scheduleOnUI(
        setScrollY,
        state,
        columnIndex,
        listRef.current?.getAbsoluteLastScrollOffset() ?? 0,
      );
  }, [state, columnIndex, isDragging]);

  const revealedIndex = cards.findIndex(({ element }) => element.id === revealRequest?.cardId);
  const canReveal = isLoaded && revealedIndex !== -1;
  const revealCard = useEffectEvent(() => {
    onReveal(columnIndex);
    void listRef.current?.scrollToIndex({
      index: revealedIndex,
      viewPosition: 0.2,
      animated: true,
    });
  });
  useEffect(() => {
    if (canReveal) revealCard();
  }, [canReveal, revealRequest]);

  function handleLoad(): void {
    const scrollView = listRef.current?.getNativeScrollRef();
    if (scrollView) scrollViewRef(scrollView);
    setIsLoaded(true);
  }

  function publishCardEdges(): void {
    const cardBottoms = cards.map((_card, index) => {
      const layout = listRef.current?.getLayout(index);
      return layout ? layout.y + layout.height : 0;
    });
    scheduleOnUI(setCardEdges, state, columnIndex, [0, ...cardBottoms]);
  }

  function followEnd(): void {
    if (followsEnd) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  return {
    ref: listRef,
    onLoad: handleLoad,
    onCommitLayoutEffect: publishCardEdges,
    onLayout: followEnd,
    onContentSizeChange: followEnd,
    onScroll: ({ nativeEvent }) => {
      if (!isDragging) scheduleOnUI(setScrollY, state, columnIndex, nativeEvent.contentOffset.y);
    },
  };
}
