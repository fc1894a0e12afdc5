import {
  getDrawingBounds,
  intersectsStroke,
  type Stroke,
  type StrokePoint,
} from '@dayleaf/core/drawing';
import { BRUSH_WIDTHS, DEFAULT_BRUSH, type Brush } from './brush';
import {
  applyPinch,
  fitBounds,
  IDENTITY_VIEWPORT,
  toDrawingPoint,
  type CanvasSize,
  type DrawingViewport,
  type ScreenPoint,
  type TouchPair,
} from './drawingViewport';

/** What the fingers on the canvas are doing. Nothing reaches `strokes` until the last one lifts. */
type ActiveGesture =
  | { type: 'draw'; stroke: Stroke }
  | { type: 'erase'; remainingStrokes: Stroke[]; lastPoint: StrokePoint }
  | { type: 'pinch'; lastTouches: TouchPair | null };

export interface DrawingEditorState {
  strokes: Stroke[];
  undoStack: Stroke[][];
  redoStack: Stroke[][];
  brush: Brush;
  viewport: DrawingViewport;
  gesture: ActiveGesture | null;
}

export type DrawingAction =
  | { type: 'moveTouches'; touches: ScreenPoint[] }
  | { type: 'changeBrush'; changes: Partial<Brush> }
  | { type: 'fitCanvas'; canvasSize: CanvasSize }
  | { type: 'liftTouch' | 'endGesture' | 'undo' | 'redo' };

export function createDrawingState(strokes: Stroke[]): DrawingEditorState {
  return {
    strokes,
    undoStack: [],
    redoStack: [],
    brush: DEFAULT_BRUSH,
    viewport: IDENTITY_VIEWPORT,
    gesture: null,
  };
}

/** Tests points along the whole movement, because a fast finger jumps over thin strokes. */
function eraseAlongSegment(
  strokes: Stroke[],
  [startX, startY]: StrokePoint,
  [endX, endY]: StrokePoint,
  radius: number,
): Stroke[] {
  const stepCount = Math.max(1, Math.ceil(Math.hypot(endX - startX, endY - startY) / radius));
  const centers = Array.from({ length: stepCount }, (_, index): StrokePoint => {
    const fraction = (index + 1) / stepCount;
    return [startX + (endX - startX) * fraction, startY + (endY - startY) * fraction];
  });
  const remainingStrokes = strokes.filter(
    (stroke) => !centers.some((center) => intersectsStroke(stroke, center, radius)),
  );
  return remainingStrokes.length === strokes.length ? strokes : remainingStrokes;
}

function moveBrush(
  { strokes, brush, viewport, gesture }: DrawingEditorState,
  touch: ScreenPoint,
): ActiveGesture {
  const point = toDrawingPoint(viewport, touch);
  const width = BRUSH_WIDTHS[brush.tool][brush.size];
  if (brush.tool !== 'eraser') {
    const points = gesture?.type === 'draw' ? [...gesture.stroke.points, point] : [point];
    return { type: 'draw', stroke: { tool: brush.tool, ink: brush.ink, width, points } };
  }
  const { remainingStrokes, lastPoint } =
    gesture?.type === 'erase' ? gesture : { remainingStrokes: strokes, lastPoint: point };
  const radius = width / 2 / viewport.scale;
  return {
    type: 'erase',
    remainingStrokes: eraseAlongSegment(remainingStrokes, lastPoint, point, radius),
    lastPoint: point,
  };
}

/** A second finger discards what the first one began, and the gesture stays a pinch to its end. */
function moveTouches(
  state: DrawingEditorState,
  [first, second]: ScreenPoint[],
): DrawingEditorState {
  const { gesture, viewport } = state;
  if (first && second) {
    const lastTouches = gesture?.type === 'pinch' ? gesture.lastTouches : null;
    return {
      ...state,
      viewport: lastTouches ? applyPinch(viewport, lastTouches, [first, second]) : viewport,
      gesture: { type: 'pinch', lastTouches: [first, second] },
    };
  }
  if (!first || gesture?.type === 'pinch') return state;
  return { ...state, gesture: moveBrush(state, first) };
}

function getStrokesAfterGesture({ strokes, gesture }: DrawingEditorState): Stroke[] {
  if (gesture?.type === 'draw') return [...strokes, gesture.stroke];
  return gesture?.type === 'erase' ? gesture.remainingStrokes : strokes;
}

function endGesture(state: DrawingEditorState): DrawingEditorState {
  const strokes = getStrokesAfterGesture(state);
  if (strokes === state.strokes) return { ...state, gesture: null };
  return {
    ...state,
    strokes,
    undoStack: [state.strokes, ...state.undoStack],
    redoStack: [],
    gesture: null,
  };
}

export function reduceDrawing(
  state: DrawingEditorState,
  action: DrawingAction,
): DrawingEditorState {
  switch (action.type) {
    case 'moveTouches':
      return moveTouches(state, action.touches);
    case 'liftTouch':
      // The next pair of touches may be other fingers, so it must not be compared with the last.
      return state.gesture?.type === 'pinch'
        ? { ...state, gesture: { type: 'pinch', lastTouches: null } }
        : state;
    case 'endGesture':
      return endGesture(state);
    case 'changeBrush':
      return { ...state, brush: { ...state.brush, ...action.changes } };
    case 'fitCanvas':
      return { ...state, viewport: fitBounds(getDrawingBounds(state), action.canvasSize) };
    case 'undo': {
      const [strokes, ...undoStack] = state.undoStack;
      return strokes
        ? { ...state, strokes, undoStack, redoStack: [state.strokes, ...state.redoStack] }
        : state;
    }
    case 'redo': {
      const [strokes, ...redoStack] = state.redoStack;
      return strokes
        ? { ...state, strokes, redoStack, undoStack: [state.strokes, ...state.undoStack] }
        : state;
    }
  }
}
