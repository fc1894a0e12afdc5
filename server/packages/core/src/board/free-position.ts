import { layoutCanvas } from './canvas-layout';
import { expandFrame, type Frame, type Point, type Size } from './geometry';
import type { LayoutElement } from './types';

const ELEMENT_GAP = 16;

/** Returns the nearest x on each side of `startX` at which `width` fits between `obstacles`. */
function listFreeXs(obstacles: Frame[], width: number, startX: number): number[] {
  const isBlocked = (x: number, obstacle: Frame): boolean =>
    x < obstacle.x + obstacle.w && obstacle.x < x + width;
  const rightX = [...obstacles]
    .sort((first, second) => first.x - second.x)
    .reduce((x, obstacle) => (isBlocked(x, obstacle) ? obstacle.x + obstacle.w : x), startX);
  const leftX = [...obstacles]
    .sort((first, second) => second.x + second.w - (first.x + first.w))
    .reduce((x, obstacle) => (isBlocked(x, obstacle) ? obstacle.x - width : x), startX);
  return [rightX, leftX];
}

/**
 * Returns the top-left corner nearest to `preferredPoint` at which `size` overlaps no element, even
 * once collapsed ones are expanded. Without `preferredPoint`, fills rightwards and down from (0, 0).
 */
export function findFreePosition(
  elements: readonly LayoutElement[],
  size: Size,
  preferredPoint?: Point,
): Point {
  const start = { x: Math.round(preferredPoint?.x ?? 0), y: Math.round(preferredPoint?.y ?? 0) };
  const minCoordinate = preferredPoint ? -Infinity : 0;
  const obstacles = layoutCanvas(
    elements.map((element) => (element.collapsed ? { ...element, collapsed: false } : element)),
  ).map(({ frame }) => expandFrame(frame, ELEMENT_GAP));
  // The nearest free position is level with `start`, or directly below or above an obstacle.
  const rowYs = [...new Set([start.y, ...obstacles.flatMap(({ y, h }) => [y + h, y - size.h])])]
    .filter((y) => y >= minCoordinate)
    .sort((first, second) => Math.abs(first - start.y) - Math.abs(second - start.y));

  let nearest = { position: start, distance: Infinity };
  for (const y of rowYs) {
    if (Math.abs(y - start.y) >= nearest.distance) break;
    const rowObstacles = obstacles.filter((frame) => y < frame.y + frame.h && frame.y < y + size.h);
    for (const x of listFreeXs(rowObstacles, size.w, start.x)) {
      const distance = Math.hypot(x - start.x, y - start.y);
      if (x >= minCoordinate && distance < nearest.distance)
        nearest = { position: { x, y }, distance };
    }
  }
  return nearest.position;
}
