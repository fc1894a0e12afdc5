import type { Drawing, Stroke, StrokePoint } from './drawing';

const BOUNDS_PADDING = 12;

/** Keeps a dot from being magnified, and a straight line from having an extreme aspect ratio. */
const MIN_BOUNDS_SIZE = 120;

export interface DrawingBounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

function getAxisRange(strokes: Stroke[], axis: 0 | 1): { start: number; size: number } {
  if (strokes.length === 0) return { start: 0, size: MIN_BOUNDS_SIZE };
  let min = Infinity;
  let max = -Infinity;
  for (const { points, width } of strokes) {
    for (const point of points) {
      min = Math.min(min, point[axis] - width);
      max = Math.max(max, point[axis] + width);
    }
  }
  const size = Math.ceil(Math.max(max - min + 2 * BOUNDS_PADDING, MIN_BOUNDS_SIZE));
  return { start: Math.round((min + max - size) / 2), size };
}

/** Returns the padded rectangle around every stroke, which is what a viewer shows. */
export function getDrawingBounds({ strokes }: Drawing): DrawingBounds {
  const horizontal = getAxisRange(strokes, 0);
  const vertical = getAxisRange(strokes, 1);
  return { x: horizontal.start, y: vertical.start, width: horizontal.size, height: vertical.size };
}

export function getDrawingAspectRatio(drawing: Drawing): number {
  const { width, height } = getDrawingBounds(drawing);
  return width / height;
}

function getDistanceToSegment(
  [x, y]: StrokePoint,
  [startX, startY]: StrokePoint,
  [endX, endY]: StrokePoint,
): number {
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const squaredLength = deltaX ** 2 + deltaY ** 2 || 1;
  const projection = ((x - startX) * deltaX + (y - startY) * deltaY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(x - startX - fraction * deltaX, y - startY - fraction * deltaY);
}

/** Returns whether the circle of `radius` around `center` touches `stroke`. */
export function intersectsStroke(stroke: Stroke, center: StrokePoint, radius: number): boolean {
  return stroke.points.some(
    (point, index) =>
      getDistanceToSegment(center, point, stroke.points[index + 1] ?? point) <=
      radius + stroke.width / 2,
  );
}
