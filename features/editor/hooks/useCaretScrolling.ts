import { createContext, useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import type { RichBodyController } from '../utils/richBodyController';
import { getCaretScrollOffset } from '../utils/caretScrollOffset';

/** Lets `RichBody` hand its view to the `RichBodyScrollView` around it. */
export const BodyViewRefContext = createContext<RefObject<View | null> | null>(null);

interface CaretScrolling {
  scrollViewRef: RefObject<ScrollView | null>;
  contentViewRef: RefObject<View | null>;
  bodyViewRef: RefObject<View | null>;
  scrollHandlers: Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'onContentSizeChange'>;
}

/** Keeps the caret in view. The system does that for text inputs, but cannot see into a WebView. */
export function useCaretScrolling(store: RichBodyController['store']): CaretScrolling {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentViewRef = useRef<View>(null);
  const bodyViewRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function revealCaret(): void {
    const { caret } = store.getState();
    if (!caret || !contentViewRef.current) return;
    bodyViewRef.current?.measureLayout(contentViewRef.current, (_left, bodyTop) => {
      const caretInContent = { top: bodyTop + caret.top, bottom: bodyTop + caret.bottom };
      const y = getCaretScrollOffset(caretInContent, viewportRef.current);
      if (y !== null) scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  function revealCaretIfFocused(): void {
    if (store.getState().isFocused) revealCaret();
  }

  const handleCaretMove = useEffectEvent(revealCaret);
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.caret !== previousState.caret) handleCaretMove();
      }),
    [store],
  );

  return {
    scrollViewRef,
    contentViewRef,
    bodyViewRef,
    scrollHandlers: {
      onScroll: ({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealCaretIfFocused();
      },
      onContentSizeChange: revealCaretIfFocused,
    },
  };
}
