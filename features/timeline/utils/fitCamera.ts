import {
  BASE_WORLD_SIZE,
  projectToWorld,
  unprojectFromWorld,
  type LngLat,
  type MapCamera,
} from '@/shared/utils/mercator';

/** Leaves room for a pin's label and for the map's buttons. */
const PADDING = { x: 96, y: 40 };
const WORLD_CAMERA: MapCamera = { center: [0, 25], zoom: 0 };

export interface MapSize {
  width: number;
  height: number;
}

/** Returns the shortest span around the world that holds all of `sortedXs`. `end` may exceed 1. */
function getWrappedSpan(sortedXs: number[]): { start: number; end: number } {
  let span = { start: sortedXs[0] ?? 0, end: sortedXs.at(-1) ?? 0 };
  for (const [index, x] of sortedXs.entries()) {
    const nextX = sortedXs[index + 1];
    if (nextX !== undefined && x + 1 - nextX < span.end - span.start)
      span = { start: nextX, end: x + 1 };
  }
  return span;
}

/** Returns the closest camera, up to `maxZoom`, that shows all of `positions` on a map of `size`. */
export function fitCamera(positions: LngLat[], size: MapSize, maxZoom: number): MapCamera {
  if (positions.length === 0) return { ...WORLD_CAMERA };
  const points = positions.map(projectToWorld);
  const { start, end } = getWrappedSpan(points.map(([x]) => x).sort((left, right) => left - right));
  const top = points.reduce((minY, [, y]) => Math.min(minY, y), Infinity);
  const bottom = points.reduce((maxY, [, y]) => Math.max(maxY, y), -Infinity);

  const worldSize = Math.min(
    Math.max(1, size.width - 2 * PADDING.x) / (end - start),
    Math.max(1, size.height - 2 * PADDING.y) / (bottom - top),
  );
  return {
    center: unprojectFromWorld([(start + end) / 2, (top + bottom) / 2]),
    zoom: Math.min(Math.max(Math.log2(worldSize / BASE_WORLD_SIZE), 0), maxZoom),
  };
}
