import type { Point } from '@dayleaf/core/board';
import { useEffect } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createLongPressDrag } from '../utils/longPressDrag';

/** How far a held row must travel before the drawer gives way to the board. */
const REVEAL_DISTANCE = 32;

export interface DrawerDrag {
  /** The finger, in the window. */
  pointer: SharedValue<Point>;
  /** `pointer` while a release would add the item to the board, and otherwise null. */
  dropPoint: SharedValue<Point | null>;
  isDrawerHidden: SharedValue<boolean>;
  /** The window coordinate above which a release cancels the drag. */
  boardTop: number;
}

export function useDrawerDrag(dropPoint: DrawerDrag['dropPoint'], boardTop: number): DrawerDrag {
  // A gesture whose view unmounts, as on Android's back button, never reports its end.
  useEffect(() => () => dropPoint.set(null), [dropPoint]);
  return {
    pointer: useSharedValue({ x: 0, y: 0 }),
    dropPoint,
    isDrawerHidden: useSharedValue(false),
    boardTop,
  };
}

/** `onRelease` receives null when the drag is cancelled or ends outside the board. */
export function createDrawerRowGesture(
  { pointer, dropPoint, isDrawerHidden, boardTop }: DrawerDrag,
  onLift: () => void,
  onRelease: (windowPoint: Point | null) => void,
): PanGesture {
  return createLongPressDrag()
    .onStart(({ absoluteX, absoluteY }) => {
      'worklet';
      pointer.set({ x: absoluteX, y: absoluteY });
      scheduleOnRN(onLift);
    })
    .onUpdate(({ absoluteX, absoluteY, translationX, translationY }) => {
      'worklet';
      pointer.set({ x: absoluteX, y: absoluteY });
      if (Math.hypot(translationX, translationY) > REVEAL_DISTANCE) isDrawerHidden.set(true);
      dropPoint.set(isDrawerHidden.get() && absoluteY >= boardTop ? pointer.get() : null);
    })
    .onEnd((_event, isReleased) => {
      'worklet';
      scheduleOnRN(onRelease, isReleased ? dropPoint.get() : null);
      dropPoint.set(null);
    });
}
