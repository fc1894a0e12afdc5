import type { Point, Size } from '@dayleaf/core/board';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useFrameStep } from '@/features/boards/hooks/useFrameStep';
import type { DragMode } from '../utils/hitTesting';
import { getAutoPanVelocity, toCanvasPoint } from '../utils/viewport';
import { readViewport, type SharedViewport } from './useViewport';

const ORIGIN = { x: 0, y: 0 };

export interface DragState {
  mode: DragMode | 'idle';
  elementId?: string;
  /** Where the finger went down and where it is now, in view coordinates. */
  startPointer: Point;
  pointer: Point;
  /** Where the finger went down and how far it has gone, in canvas coordinates. */
  start: Point;
  offset: Point;
}

export function moveDragPointer(
  drag: SharedValue<DragState>,
  viewport: SharedViewport,
  pointer: Point,
): void {
  'worklet';
  const state = drag.get();
  const point = toCanvasPoint(readViewport(viewport), pointer);
  drag.set({
    ...state,
    pointer,
    offset: { x: point.x - state.start.x, y: point.y - state.start.y },
  });
}

export function getDragPoint({ start, offset }: DragState): Point {
  'worklet';
  return { x: start.x + offset.x, y: start.y + offset.y };
}

/** Returns the UI thread's state of the drag. While `isDragging`, a finger near an edge pans the viewport. */
export function useDragTracker(
  viewport: SharedViewport,
  viewSize: Size,
  isDragging: boolean,
): SharedValue<DragState> {
  const drag = useSharedValue<DragState>({
    mode: 'idle',
    startPointer: ORIGIN,
    pointer: ORIGIN,
    start: ORIGIN,
    offset: ORIGIN,
  });

  useFrameStep(isDragging, (seconds) => {
    'worklet';
    const { mode, pointer, startPointer } = drag.get();
    const velocity = getAutoPanVelocity(pointer, startPointer, viewSize);
    if (mode === 'idle' || mode === 'pan' || (velocity.x === 0 && velocity.y === 0)) return;
    viewport.x.set(viewport.x.get() + velocity.x * seconds);
    viewport.y.set(viewport.y.get() + velocity.y * seconds);
    moveDragPointer(drag, viewport, pointer);
  });

  return drag;
}
