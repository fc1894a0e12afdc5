import type { Drawing, InkName, Stroke, StrokePoint } from '@dayleaf/core/drawing';

const SEGMENT_COUNT = 24;

/** Returns a pen stroke along the quadratic Bézier curve from `start` to `end`. */
function createCurve(
  ink: InkName,
  start: StrokePoint,
  control: StrokePoint,
  end: StrokePoint,
): Stroke {
  const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index): StrokePoint => {
    const t = index / SEGMENT_COUNT;
    const getCoordinate = (axis: 0 | 1): number =>
      (1 - t) ** 2 * start[axis] + 2 * t * (1 - t) * control[axis] + t ** 2 * end[axis];
    return [getCoordinate(0), getCoordinate(1)];
  });
  return { tool: 'pen', ink, width: 5, points };
}

export const PLANT_DRAWING: Drawing = {
  strokes: [
    { ...createCurve('green', [212, 212], [232, 190], [256, 174]), tool: 'highlighter', width: 24 },
    { ...createCurve('green', [178, 244], [158, 228], [136, 214]), tool: 'highlighter', width: 22 },
    createCurve('red', [106, 332], [196, 324], [286, 332]),
    createCurve('red', [120, 332], [126, 385], [140, 436]),
    createCurve('red', [140, 436], [196, 440], [252, 436]),
    createCurve('red', [252, 436], [266, 385], [272, 332]),
    createCurve('green', [196, 326], [188, 260], [200, 196]),
    createCurve('green', [198, 226], [206, 162], [272, 160]),
    createCurve('green', [272, 160], [262, 226], [198, 226]),
    createCurve('green', [192, 258], [128, 256], [120, 202]),
    createCurve('green', [120, 202], [182, 200], [192, 258]),
  ],
};
