import { Gesture, type PanGesture } from 'react-native-gesture-handler';

const LIFT_DELAY_MS = 300;

/** A pan that starts only after a long press, so that a swipe still scrolls. */
export function createLongPressDrag(): PanGesture {
  return Gesture.Pan()
    .activateAfterLongPress(LIFT_DELAY_MS)
    .maxPointers(1)
    .activeCursor('grabbing');
}
