import type { Frame, Point } from '@dayleaf/core/board';
import { dequal } from 'dequal';
import { BOARD_TOOLBAR_CLEARANCE } from '@/features/boards/boardView';
import type { Canvas } from '../hooks/useCanvas';
import { getContentBounds } from '../utils/scene';
import { fitViewport, revealFrame, zoomViewport } from '../utils/viewport';

const ACTION_BAR_CLEARANCE = 64;
const READABLE_SCALE = 0.8;

/** Returns the height of the view that the toolbar, action bar and keyboard leave free. */
export function getUncoveredHeight({ viewFrame }: Canvas, keyboardOverlap: number): number {
  return viewFrame.h - Math.max(BOARD_TOOLBAR_CLEARANCE, keyboardOverlap) - ACTION_BAR_CLEARANCE;
}

export function showFrame(canvas: Canvas, frame: Frame, keyboardOverlap = 0): void {
  const { viewport, viewFrame } = canvas;
  const area = { w: viewFrame.w, h: getUncoveredHeight(canvas, keyboardOverlap) };
  const current = viewport.getViewport();
  const target = revealFrame(current, frame, area, READABLE_SCALE);
  if (!dequal(current, target)) viewport.animateViewport(target);
}

export function fitToContent({ viewport, viewFrame, scene }: Canvas): void {
  viewport.animateViewport(fitViewport(getContentBounds(scene), viewFrame));
}

export function zoomByFactor({ viewport, viewFrame }: Canvas, factor: number): void {
  const center = { x: viewFrame.w / 2, y: viewFrame.h / 2 };
  viewport.animateViewport(zoomViewport(viewport.getViewport(), center, factor));
}

/** Shows the next half screen in `direction`, a unit vector. */
export function panHalfScreen({ viewport, viewFrame }: Canvas, direction: Point): void {
  const { x, y, scale } = viewport.getViewport();
  viewport.animateViewport({
    x: x - (direction.x * viewFrame.w) / 2,
    y: y - (direction.y * viewFrame.h) / 2,
    scale,
  });
}
