import type { DrawingBounds, StrokePoint } from '@dayleaf/core/drawing';

const MIN_SCALE = 0.25;
const MAX_SCALE = 8;

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface CanvasSize {
  width: number;
  height: number;
}

/** A drawing point appears on screen at `point * scale + (x, y)`. */
export interface DrawingViewport extends ScreenPoint {
  scale: number;
}

export type TouchPair = [ScreenPoint, ScreenPoint];

export const IDENTITY_VIEWPORT: DrawingViewport = { x: 0, y: 0, scale: 1 };

export function toDrawingPoint({ x, y, scale }: DrawingViewport, point: ScreenPoint): StrokePoint {
  return [(point.x - x) / scale, (point.y - y) / scale];
}

function getMidpoint([first, second]: TouchPair): ScreenPoint {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

function getSpan([first, second]: TouchPair): number {
  return Math.max(1, Math.hypot(first.x - second.x, first.y - second.y));
}

/** Zooms and pans so that the point between two fingers stays between them. */
export function applyPinch(
  viewport: DrawingViewport,
  previousTouches: TouchPair,
  touches: TouchPair,
): DrawingViewport {
  const requestedScale = (viewport.scale * getSpan(touches)) / getSpan(previousTouches);
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, requestedScale));
  const [anchorX, anchorY] = toDrawingPoint(viewport, getMidpoint(previousTouches));
  const midpoint = getMidpoint(touches);
  return { x: midpoint.x - anchorX * scale, y: midpoint.y - anchorY * scale, scale };
}

/** Centres `bounds` in the canvas, zoomed out as far as needed and never in. */
export function fitBounds(bounds: DrawingBounds, { width, height }: CanvasSize): DrawingViewport {
  const scale = Math.max(MIN_SCALE, Math.min(1, width / bounds.width, height / bounds.height));
  return {
    x: width / 2 - (bounds.x + bounds.width / 2) * scale,
    y: height / 2 - (bounds.y + bounds.height / 2) * scale,
    scale,
  };
}
