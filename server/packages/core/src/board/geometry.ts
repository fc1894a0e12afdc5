export interface Point {
  x: number;
  y: number;
}

export interface Size {
  w: number;
  h: number;
}

export interface Frame extends Point, Size {}

/** Frames that only share an edge do not intersect. */
export function doFramesIntersect(first: Frame, second: Frame): boolean {
  return (
    first.x < second.x + second.w &&
    second.x < first.x + first.w &&
    first.y < second.y + second.h &&
    second.y < first.y + first.h
  );
}

export function expandFrame({ x, y, w, h }: Frame, margin: number): Frame {
  return { x: x - margin, y: y - margin, w: w + 2 * margin, h: h + 2 * margin };
}

export function getFrameUnion(first: Frame, second: Frame): Frame {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    w: Math.max(first.x + first.w, second.x + second.w) - x,
    h: Math.max(first.y + first.h, second.y + second.h) - y,
  };
}

/** Returns the smallest frame that contains all of `frames`, or null when there are none. */
export function getBoundingFrame(frames: readonly Frame[]): Frame | null {
  return frames.length === 0 ? null : frames.reduce(getFrameUnion);
}
