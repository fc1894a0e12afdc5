import type { PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useFrameStep } from '@/features/boards/hooks/useFrameStep';
import { createLongPressDrag } from '@/features/boards/utils/longPressDrag';
import { FADE_DURATION_MS } from '@/shared/constants/motion';
import type { CardSlot } from '../utils/dragGeometry';
import {
  advanceAutoScroll,
  findCardSlot,
  getPlaceholderPosition,
  updateDropTarget,
  type DragState,
} from './useDragState';

/** A finger that stays within this distance has pressed the card, not moved it. */
const MOVE_THRESHOLD = 8;
const TIMING = { duration: FADE_DURATION_MS };

export interface DragResult {
  source: CardSlot;
  target: CardSlot;
  /** True when the card was held and released without moving. */
  isLongPress: boolean;
}

interface DragGestureOptions {
  state: DragState;
  columnCount: number;
  isEnabled: boolean;
  isDragging: boolean;
  onLift(source: CardSlot): void;
  onDrop(result: DragResult): void;
}

/**
 * One gesture for the whole board, so a drag outlives its card's cell, which the list recycles.
 * It runs on the UI thread, and calls React only to lift and to drop.
 */
export function useDragGesture({
  state,
  columnCount,
  isEnabled,
  isDragging,
  onLift,
  onDrop,
}: DragGestureOptions): PanGesture {
  const grabOffset = useSharedValue({ x: 0, y: 0 });

  useFrameStep(isDragging, (seconds) => {
    'worklet';
    advanceAutoScroll(state, columnCount, seconds);
  });

  return createLongPressDrag()
    .enabled(isEnabled)
    .onTouchesDown(({ allTouches: [touch] }, manager) => {
      'worklet';
      const isOnCard = touch !== undefined && findCardSlot(state, touch, columnCount) !== null;
      if (!isOnCard || state.phase.get() !== 'idle') manager.fail();
    })
    .onStart(({ x, y }) => {
      'worklet';
      const source = findCardSlot(state, { x, y }, columnCount);
      if (!source) return;
      state.phase.set('lifted');
      state.source.set(source);
      state.target.set(source);
      const position = getPlaceholderPosition(state);
      grabOffset.set({ x: x - position.x, y: y - position.y });
      state.cardPosition.set(position);
      state.liftProgress.set(withTiming(1, TIMING));
      scheduleOnRN(onLift, source);
    })
    .onUpdate(({ x, y, translationX, translationY }) => {
      'worklet';
      if (state.phase.get() === 'idle') return;
      state.pointer.set({ x, y });
      state.cardPosition.set({ x: x - grabOffset.get().x, y: y - grabOffset.get().y });
      if (Math.hypot(translationX, translationY) > MOVE_THRESHOLD) state.phase.set('moving');
      if (state.phase.get() === 'moving') updateDropTarget(state, columnCount);
    })
    .onEnd((_event, isReleased) => {
      'worklet';
      if (state.phase.get() === 'idle') return;
      if (!isReleased) state.target.set(state.source.get());
      const result = {
        source: state.source.get(),
        target: state.target.get(),
        isLongPress: isReleased && state.phase.get() === 'lifted',
      };
      state.phase.set('dropping');
      state.liftProgress.set(
        withTiming(0, TIMING, () => {
          state.phase.set('idle');
          scheduleOnRN(onDrop, result);
        }),
      );
    });
}
