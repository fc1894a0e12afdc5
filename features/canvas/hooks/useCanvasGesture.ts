import type { Point } from '@dayleaf/core/board';
import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { chooseDragMode, type DragTarget } from '../utils/hitTesting';
import { toCanvasPoint, zoomViewport } from '../utils/viewport';
import { moveDragPointer, type DragState } from './useDragTracker';
import { readViewport, type SharedViewport } from './useViewport';

const TOUCH_SLOP = 8;
const LONG_PRESS_MS = 400;

interface CanvasGestureOptions {
  viewport: SharedViewport;
  drag: SharedValue<DragState>;
  /** Empty on a read-only board, where every drag pans. */
  dragTargets: DragTarget[];
  isSelecting: boolean;
  onTap(canvasPoint: Point): void;
  onDragStart(state: DragState): void;
  /** Receives null when a second finger or the system cancels the drag. */
  onDragEnd(state: DragState | null): void;
  onViewportSettled(): void;
}

/** Every callback of the returned gesture runs on the UI thread. */
export function useCanvasGesture({
  viewport,
  drag,
  dragTargets,
  isSelecting,
  onTap,
  onDragStart,
  onDragEnd,
  onViewportSettled,
}: CanvasGestureOptions): ComposedGesture {
  const targets = useSharedValue(dragTargets);
  const touchDownPointer = useSharedValue({ x: 0, y: 0 });
  const pinchCenter = useSharedValue({ x: 0, y: 0 });
  const hasPinched = useSharedValue(false);
  useEffect(() => targets.set(dragTargets), [targets, dragTargets]);

  const startDrag = (isHeld: boolean): void => {
    'worklet';
    if (drag.get().mode !== 'idle') return;
    const pointer = touchDownPointer.get();
    const start = toCanvasPoint(readViewport(viewport), pointer);
    const choice = chooseDragMode(targets.get(), start, {
      scale: viewport.scale.get(),
      isSelecting,
      isHeld,
    });
    const state = { ...choice, startPointer: pointer, pointer, start, offset: { x: 0, y: 0 } };
    drag.set(state);
    if (choice.mode !== 'pan') scheduleOnRN(onDragStart, state);
  };

  const switchToPan = (): void => {
    'worklet';
    const state = drag.get();
    if (state.mode === 'pan') return;
    if (state.mode !== 'idle') scheduleOnRN(onDragEnd, null);
    drag.set({ ...state, mode: 'pan' });
  };

  const startMomentum = (axis: SharedValue<number>, velocity: number): void => {
    'worklet';
    axis.set(
      withDecay({ velocity }, (isFinished) => {
        'worklet';
        if (isFinished) scheduleOnRN(onViewportSettled);
      }),
    );
  };

  const pan = Gesture.Pan()
    .minDistance(TOUCH_SLOP)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      'worklet';
      cancelAnimation(viewport.x);
      cancelAnimation(viewport.y);
      cancelAnimation(viewport.scale);
      touchDownPointer.set({ x, y });
      hasPinched.set(false);
      drag.set({ ...drag.get(), mode: 'idle' });
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
      'worklet';
      if (numberOfPointers > 1) switchToPan();
      else startDrag(false);
      if (drag.get().mode !== 'pan') return moveDragPointer(drag, viewport, { x, y });
      viewport.x.set(viewport.x.get() + changeX);
      viewport.y.set(viewport.y.get() + changeY);
    })
    .onFinalize(({ velocityX, velocityY }, isCompleted) => {
      'worklet';
      const state = drag.get();
      if (state.mode === 'idle') return;
      drag.set({ ...state, mode: 'idle' });
      scheduleOnRN(onViewportSettled);
      if (state.mode !== 'pan') {
        // After a long press that never moved, the pan ends without having been active.
        const isStationary = state.offset.x === 0 && state.offset.y === 0;
        scheduleOnRN(onDragEnd, isCompleted || isStationary ? state : null);
      } else if (isCompleted && !hasPinched.get()) {
        // Android reports one finger's velocity, which after a pinch would fling the canvas away.
        startMomentum(viewport.x, velocityX);
        startMomentum(viewport.y, velocityY);
      }
    });

  const pinch = Gesture.Pinch()
    .onTouchesMove(({ allTouches: [first, second] }) => {
      'worklet';
      // Touches are always relative to the view, which the gesture's own focal point is not.
      if (first && second)
        pinchCenter.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    })
    .onChange(({ scaleChange, numberOfPointers }) => {
      'worklet';
      if (numberOfPointers < 2) return;
      hasPinched.set(true);
      switchToPan();
      const zoomed = zoomViewport(readViewport(viewport), pinchCenter.get(), scaleChange);
      viewport.x.set(zoomed.x);
      viewport.y.set(zoomed.y);
      viewport.scale.set(zoomed.scale);
    });

  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_MS)
    .maxDistance(TOUCH_SLOP)
    .onStart(() => {
      'worklet';
      startDrag(true);
    });

  const tap = Gesture.Tap()
    .maxDistance(TOUCH_SLOP)
    .onEnd(({ x, y }, isCompleted) => {
      'worklet';
      if (isCompleted) scheduleOnRN(onTap, toCanvasPoint(readViewport(viewport), { x, y }));
    });

  return Gesture.Race(tap, Gesture.Simultaneous(pan, pinch, longPress));
}
