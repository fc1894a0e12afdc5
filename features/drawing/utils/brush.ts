import type { InkName, Stroke } from '@dayleaf/core/drawing';

export type BrushTool = Stroke['tool'] | 'eraser';
export type BrushSize = 'thin' | 'medium' | 'thick';

export interface Brush {
  tool: BrushTool;
  ink: InkName;
  size: BrushSize;
}

export const DEFAULT_BRUSH: Brush = { tool: 'pen', ink: 'graphite', size: 'medium' };

/** The eraser's width is in screen points, so zooming in makes it finer. The others are in drawing units. */
export const BRUSH_WIDTHS: Record<BrushTool, Record<BrushSize, number>> = {
  pen: { thin: 2.5, medium: 5, thick: 10 },
  highlighter: { thin: 12, medium: 22, thick: 34 },
  eraser: { thin: 10, medium: 22, thick: 44 },
};
