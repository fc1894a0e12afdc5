import type { Frame } from '@dayleaf/core/board';
import { useState, type RefObject } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** About the height of a project's header and tabs, so that the first render need not wait for layout. */
const ESTIMATED_HEADER_HEIGHT = 116;

interface ViewFrame {
  /** In window coordinates. */
  viewFrame: Frame;
  /** The height at the bottom of the view that the keyboard covers. */
  keyboardOverlap: number;
  measureView(): void;
}

export function useViewFrame(viewRef: RefObject<View | null>): ViewFrame {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const estimatedTop = insets.top + ESTIMATED_HEADER_HEIGHT;
  const [viewFrame, setViewFrame] = useState({
    x: 0,
    y: estimatedTop,
    w: width,
    h: height - estimatedTop - insets.bottom,
  });

  function measureView(): void {
    viewRef.current?.measure((_x, _y, w, h, x, y) => {
      // A screen that another covers can measure as empty.
      if (w > 0 && h > 0) setViewFrame({ x, y, w, h });
    });
  }

  const bottomMargin = Math.max(0, height - viewFrame.y - viewFrame.h);
  return { viewFrame, keyboardOverlap: Math.max(0, keyboardHeight - bottomMargin), measureView };
}
