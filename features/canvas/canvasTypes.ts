import type { LayoutNode } from '@dayleaf/core/board';
import type { BoardViewport, VisibleElement } from '@/features/boards/boardView';
import type { TableCell } from '@/services/commands/canvasElements';

export type CanvasNode = LayoutNode<VisibleElement>;

export interface CanvasScene {
  elements: VisibleElement[];
  /** The layout of `elements`, from back to front. */
  nodes: CanvasNode[];
}

/** The canvas point `p` is drawn at `p * scale + (x, y)` in the view. */
export type Viewport = BoardViewport;

export interface TextEdit {
  /** The element as it was when editing began. */
  element: VisibleElement;
  cell?: TableCell;
  text: string;
  /** A draft is stored only once it has text. */
  isDraft: boolean;
}
