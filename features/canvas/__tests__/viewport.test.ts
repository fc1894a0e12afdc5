import {
  fitViewport,
  getAutoPanVelocity,
  getMountedRegion,
  revealFrame,
  toCanvasPoint,
  zoomViewport,
} from '../utils/viewport';

const VIEW_SIZE = { w: 400, h: 700 };
const IDENTITY = { x: 0, y: 0, scale: 1 };

describe('zoomViewport', () => {
  it('keeps the canvas point under the fingers still', () => {
    const viewport = { x: 30, y: -80, scale: 0.5 };
    const focalPoint = { x: 120, y: 300 };

    const zoomed = zoomViewport(viewport, focalPoint, 2);

    expect(toCanvasPoint(zoomed, focalPoint)).toEqual(toCanvasPoint(viewport, focalPoint));
  });

  it('stops at the maximum scale', () => {
    expect(zoomViewport(IDENTITY, { x: 0, y: 0 }, 100).scale).toBe(3);
  });
});

describe('fitViewport', () => {
  it('shrinks wide content to the view', () => {
    expect(fitViewport({ x: -100, y: 0, w: 736, h: 100 }, VIEW_SIZE)).toEqual({
      x: 66,
      y: 16,
      scale: 0.5,
    });
  });

  it('does not enlarge small content', () => {
    expect(fitViewport({ x: 0, y: 0, w: 50, h: 50 }, VIEW_SIZE).scale).toBe(1);
  });
});

describe('revealFrame', () => {
  it('leaves the viewport alone when the frame is visible', () => {
    expect(revealFrame(IDENTITY, { x: 50, y: 50, w: 100, h: 100 }, VIEW_SIZE, 1)).toEqual(IDENTITY);
  });

  it('pans a frame above the bottom of the uncovered area', () => {
    const viewport = revealFrame(
      IDENTITY,
      { x: 50, y: 500, w: 100, h: 100 },
      { w: 400, h: 300 },
      1,
    );

    expect(viewport).toEqual({ x: 0, y: -316, scale: 1 });
  });

  it('zooms in to minScale', () => {
    expect(
      revealFrame({ ...IDENTITY, scale: 0.1 }, { x: 0, y: 0, w: 100, h: 100 }, VIEW_SIZE, 0.8)
        .scale,
    ).toBe(0.8);
  });
});

describe('getMountedRegion', () => {
  it('stays the same during a short pan', () => {
    expect(getMountedRegion({ x: -20, y: -20, scale: 1 }, VIEW_SIZE)).toEqual(
      getMountedRegion(IDENTITY, VIEW_SIZE),
    );
  });

  it('reaches past every edge of the view', () => {
    const { x, y, w, h } = getMountedRegion(IDENTITY, VIEW_SIZE);

    expect(Math.min(-x, -y, x + w - VIEW_SIZE.w, y + h - VIEW_SIZE.h)).toBeGreaterThan(90);
  });
});

describe('getAutoPanVelocity', () => {
  const center = { x: 200, y: 300 };

  it('is zero away from the edges', () => {
    expect(getAutoPanVelocity({ x: 300, y: 400 }, center, VIEW_SIZE)).toEqual({ x: 0, y: 0 });
  });

  it('is capped past an edge', () => {
    expect(getAutoPanVelocity({ x: 900, y: 300 }, center, VIEW_SIZE)).toEqual({ x: -560, y: 0 });
  });

  it('is zero for a drag that has only begun beside an edge', () => {
    expect(getAutoPanVelocity({ x: 395, y: 300 }, { x: 390, y: 300 }, VIEW_SIZE).x).toBe(0);
  });
});
