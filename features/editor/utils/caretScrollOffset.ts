import type { CaretBounds } from '@/services/platform/richEditor';

const CARET_MARGIN = 24;

/** Returns the scroll offset that brings `caret` into `viewport`, or null when it is already there. */
export function getCaretScrollOffset(
  caret: CaretBounds,
  viewport: { offset: number; height: number },
): number | null {
  const minOffset = caret.bottom + CARET_MARGIN - viewport.height;
  const maxOffset = Math.max(0, caret.top - CARET_MARGIN);
  if (viewport.offset < minOffset) return minOffset;
  return viewport.offset > maxOffset ? maxOffset : null;
}
