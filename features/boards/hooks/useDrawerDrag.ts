import type { Point } from '@dayleaf/core/board';
import type { PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createLongPressDrag } from '../utils/longPressDrag';

/** How far a held row must travel before the drawer gives way to the board. */
const REVEAL_DISTANCE = 32;

export interface DrawerDrag {
  /** The finger, in the window. */
  pointer: SharedValue<Point>;
  isOverBoard: SharedValue<boolean>;
}

export function useDrawerDrag(): DrawerDrag {
  return { pointer: useSharedValue({ x: 0, y: 0 }), isOverBoard: useSharedValue(false) };
}

/** `onRelease` receives null when the drag is cancelled or never reached the board. */
export function createDrawerRowGesture(
  { pointer, isOverBoard }: DrawerDrag,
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
      if (Math.hypot(translationX, translationY) > REVEAL_DISTANCE) isOverBoard.set(true);
    })
    .onEnd((_event, isReleased) => {
      'worklet';
      scheduleOnRN(onRelease, isReleased && isOverBoard.get() ? pointer.get() : null);
    });
}
