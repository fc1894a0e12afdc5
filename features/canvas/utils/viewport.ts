import type { Frame, Point, Size } from '@dayleaf/core/board';
import { BOARD_TOOLBAR_CLEARANCE } from '@/features/boards/boardView';
import type { Viewport } from '../canvasTypes';

const MIN_SCALE = 0.02;
const MAX_SCALE = 3;
const VIEW_PADDING = 16;
const TILE_SIZE = 192;
const AUTO_PAN_EDGE_WIDTH = 40;
const AUTO_PAN_MIN_TRAVEL = 24;
const AUTO_PAN_MAX_POINTS_PER_SECOND = 560;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function toCanvasPoint({ x, y, scale }: Viewport, viewPoint: Point): Point {
  'worklet';
  return { x: (viewPoint.x - x) / scale, y: (viewPoint.y - y) / scale };
}

/** Multiplies the scale by `factor` and keeps the canvas point under `focalPoint` still. */
export function zoomViewport(viewport: Viewport, focalPoint: Point, factor: number): Viewport {
  'worklet';
  const scale = clampValue(viewport.scale * factor, MIN_SCALE, MAX_SCALE);
  const anchor = toCanvasPoint(viewport, focalPoint);
  return { x: focalPoint.x - anchor.x * scale, y: focalPoint.y - anchor.y * scale, scale };
}

/** Returns the visible part of the canvas and a margin, in whole tiles so that it seldom changes. */
export function getMountedRegion(viewport: Viewport, viewSize: Size): Frame {
  'worklet';
  const tileSize = TILE_SIZE / 2 ** Math.round(Math.log2(viewport.scale));
  const start = toCanvasPoint(viewport, { x: 0, y: 0 });
  const end = toCanvasPoint(viewport, { x: viewSize.w, y: viewSize.h });
  const x = Math.floor(start.x / tileSize - 0.5) * tileSize;
  const y = Math.floor(start.y / tileSize - 0.5) * tileSize;
  return {
    x,
    y,
    w: Math.ceil(end.x / tileSize + 0.5) * tileSize - x,
    h: Math.ceil(end.y / tileSize + 0.5) * tileSize - y,
  };
}

/** Shows all of `bounds` from the top of the view, centred horizontally and never enlarged. */
export function fitViewport(bounds: Frame | null, viewSize: Size): Viewport {
  if (!bounds) return { x: VIEW_PADDING, y: VIEW_PADDING, scale: 1 };
  const widthRatio = (viewSize.w - 2 * VIEW_PADDING) / bounds.w;
  const heightRatio = (viewSize.h - BOARD_TOOLBAR_CLEARANCE - VIEW_PADDING) / bounds.h;
  const scale = clampValue(Math.min(widthRatio, heightRatio), MIN_SCALE, 1);
  return {
    x: viewSize.w / 2 - (bounds.x + bounds.w / 2) * scale,
    y: VIEW_PADDING - bounds.y * scale,
    scale,
  };
}

function getRevealShift(start: number, length: number, viewLength: number): number {
  const startShift = VIEW_PADDING - start;
  const endShift = viewLength - VIEW_PADDING - (start + length);
  return clampValue(0, Math.min(startShift, endShift), Math.max(startShift, endShift));
}

/** Zooms in to at least `minScale`, then pans as little as it takes to bring `frame` into `area`. */
export function revealFrame(
  viewport: Viewport,
  frame: Frame,
  area: Size,
  minScale: number,
): Viewport {
  const scale = Math.max(viewport.scale, minScale);
  const x = viewport.x + (frame.x + frame.w / 2) * (viewport.scale - scale);
  const y = viewport.y + (frame.y + frame.h / 2) * (viewport.scale - scale);
  return {
    x: x + getRevealShift(x + frame.x * scale, frame.w * scale, area.w),
    y: y + getRevealShift(y + frame.y * scale, frame.h * scale, area.h),
    scale,
  };
}

function getAxisVelocity(position: number, startPosition: number, viewLength: number): number {
  'worklet';
  // A drag that begins beside an edge pans only once it has moved towards that edge.
  const travel = position - startPosition;
  if (Math.abs(travel) < AUTO_PAN_MIN_TRAVEL) return 0;
  const edgeDistance = travel < 0 ? position : viewLength - position;
  if (edgeDistance >= AUTO_PAN_EDGE_WIDTH) return 0;
  const strength = Math.min(1, 1 - edgeDistance / AUTO_PAN_EDGE_WIDTH);
  return -Math.sign(travel) * strength * AUTO_PAN_MAX_POINTS_PER_SECOND;
}

/** Returns the change per second of the viewport's `x` and `y` while a drag is at `pointer`. */
export function getAutoPanVelocity(pointer: Point, startPointer: Point, viewSize: Size): Point {
  'worklet';
  return {
    x: getAxisVelocity(pointer.x, startPointer.x, viewSize.w),
    y: getAxisVelocity(pointer.y, startPointer.y, viewSize.h - BOARD_TOOLBAR_CLEARANCE),
  };
}
