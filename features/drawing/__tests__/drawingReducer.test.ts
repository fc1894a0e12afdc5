import { createDrawingState, reduceDrawing, type DrawingAction } from '../utils/drawingReducer';
import { toDrawingPoint } from '../utils/drawingViewport';

const END_GESTURE: DrawingAction = { type: 'endGesture' };
const SELECT_ERASER: DrawingAction = { type: 'changeBrush', changes: { tool: 'eraser' } };

function moveTouches(...points: [number, number][]): DrawingAction {
  return { type: 'moveTouches', touches: points.map(([x, y]) => ({ x, y })) };
}

function drawHorizontalLine(y: number) {
  return [moveTouches([0, y]), moveTouches([100, y]), END_GESTURE];
}

function applyActions(...actions: DrawingAction[]) {
  return actions.reduce(reduceDrawing, createDrawingState([]));
}

it('adds a stroke when the finger lifts', () => {
  const { strokes } = applyActions(...drawHorizontalLine(10));

  expect(strokes).toMatchObject([
    {
      tool: 'pen',
      points: [
        [0, 10],
        [100, 10],
      ],
    },
  ]);
});

it('discards the stroke in progress when a second finger lands', () => {
  const { strokes } = applyActions(
    moveTouches([0, 0]),
    moveTouches([9, 9]),
    moveTouches([9, 9], [90, 90]),
    END_GESTURE,
  );

  expect(strokes).toEqual([]);
});

it('draws nothing with the finger that remains after a pinch', () => {
  const { strokes } = applyActions(
    moveTouches([0, 0], [90, 90]),
    { type: 'liftTouch' },
    moveTouches([30, 30]),
    END_GESTURE,
  );

  expect(strokes).toEqual([]);
});

it('zooms around the point between the fingers', () => {
  const { viewport } = applyActions(
    moveTouches([90, 50], [110, 50]),
    moveTouches([80, 50], [120, 50]),
  );

  expect(viewport.scale).toBe(2);
  expect(toDrawingPoint(viewport, { x: 100, y: 50 })).toEqual([100, 50]);
});

it('stores a stroke drawn while zoomed in drawing coordinates', () => {
  const zoomInTwice = [moveTouches([-10, 0], [10, 0]), moveTouches([-20, 0], [20, 0]), END_GESTURE];

  const { strokes } = applyActions(...zoomInTwice, ...drawHorizontalLine(10));

  expect(strokes[0].points.at(-1)).toEqual([50, 5]);
});

it('erases only the stroke that a fast movement crosses', () => {
  const { strokes } = applyActions(
    ...drawHorizontalLine(100),
    ...drawHorizontalLine(400),
    SELECT_ERASER,
    moveTouches([50, 0]),
    moveTouches([50, 200]),
    END_GESTURE,
  );

  expect(strokes.map(({ points }) => points[0])).toEqual([[0, 400]]);
});

it('erases nothing when the eraser gesture becomes a pinch', () => {
  const { strokes } = applyActions(
    ...drawHorizontalLine(10),
    SELECT_ERASER,
    moveTouches([50, 10]),
    moveTouches([50, 10], [90, 90]),
    END_GESTURE,
  );

  expect(strokes).toHaveLength(1);
});

it('undoes one stroke at a time', () => {
  const { strokes } = applyActions(...drawHorizontalLine(10), ...drawHorizontalLine(20), {
    type: 'undo',
  });

  expect(strokes).toHaveLength(1);
});

it('redoes an undone stroke', () => {
  const { strokes } = applyActions(...drawHorizontalLine(10), { type: 'undo' }, { type: 'redo' });

  expect(strokes).toHaveLength(1);
});
