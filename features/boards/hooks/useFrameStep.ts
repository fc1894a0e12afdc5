import { useEffect } from 'react';
import { useFrameCallback } from 'react-native-reanimated';

/** Keeps a stalled frame from making an auto-scroll jump. */
const MAX_FRAME_DURATION_MS = 50;

/** While `isActive`, calls the worklet `onStep` on the UI thread with the duration of each frame. */
export function useFrameStep(isActive: boolean, onStep: (seconds: number) => void): void {
  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    onStep(Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS) / 1000);
  }, false);
  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);
}
