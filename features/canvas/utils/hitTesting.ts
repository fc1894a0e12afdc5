// Android drops touches on views outside their parent's bounds, which is where most of a canvas
// lies. One surface therefore takes every touch, and these functions find what it landed on.
import { layoutTable, SECTION_METRICS, type Frame, type Point } from '@dayleaf/core/board';
import type { TableCell } from '@/services/commands/canvasElements';
import { MIN_TOUCH_TARGET } from '@/shared/constants/layout';
import type { CanvasNode } from '../canvasTypes';
import { getMinSize, isCollectionEntry } from './elementKinds';

/** Further out, elements are too small to aim at, so a drag pans unless it starts on the selection. */
const MIN_DIRECT_MOVE_SCALE = 0.35;
const RESIZE_HANDLE_RADIUS = MIN_TOUCH_TARGET / 2;

export type DragMode = 'pan' | 'marquee' | 'move' | 'resize';

/** What the UI thread knows of a node. */
export interface DragTarget {
  elementId: string;
  frame: Frame;
  isSection: boolean;
  isSelected: boolean;
  hasResizeHandle: boolean;
}

export interface TapTarget {
  node: CanvasNode;
  part: 'body' | 'collapseToggle' | 'checkbox' | 'sectionBackground';
  cell?: TableCell;
}

function containsPoint({ x, y, w, h }: Frame, point: Point): boolean {
  'worklet';
  return point.x >= x && point.x <= x + w && point.y >= y && point.y <= y + h;
}

/** `candidates` run from back to front. */
export function findTopmost<Candidate extends { frame: Frame }>(
  candidates: readonly Candidate[],
  point: Point,
): Candidate | undefined {
  'worklet';
  return candidates.filter(({ frame }) => containsPoint(frame, point)).pop();
}

export function getMarqueeFrame(start: Point, offset: Point): Frame {
  'worklet';
  return {
    x: start.x + Math.min(0, offset.x),
    y: start.y + Math.min(0, offset.y),
    w: Math.abs(offset.x),
    h: Math.abs(offset.y),
  };
}

export function hasResizeHandle(node: CanvasNode, selectedIds: ReadonlySet<string>): boolean {
  return selectedIds.size === 1 && selectedIds.has(node.element.id) && getMinSize(node) !== null;
}

export function createDragTarget(node: CanvasNode, selectedIds: ReadonlySet<string>): DragTarget {
  return {
    elementId: node.element.id,
    frame: node.frame,
    isSection: node.element.kind === 'section',
    isSelected: selectedIds.has(node.element.id),
    hasResizeHandle: hasResizeHandle(node, selectedIds),
  };
}

/** Decides what one finger does when it starts to drag at `point`. `isHeld` follows a long press. */
export function chooseDragMode(
  targets: readonly DragTarget[],
  point: Point,
  { scale, isSelecting, isHeld }: { scale: number; isSelecting: boolean; isHeld: boolean },
): { mode: DragMode; elementId?: string } {
  'worklet';
  const resizeTarget = targets.find((target) => {
    const { x, y, w, h } = target.frame;
    // The handle never covers the centre of a small element, which must stay movable.
    const radius = Math.min(RESIZE_HANDLE_RADIUS / scale, w / 3);
    return target.hasResizeHandle && Math.hypot(x + w - point.x, y + h - point.y) <= radius;
  });
  if (resizeTarget) return { mode: 'resize', elementId: resizeTarget.elementId };

  const target = findTopmost(targets, point);
  if (target) {
    // A section can fill the screen, so only its header moves it at once.
    const isOnBackground =
      target.isSection && point.y > target.frame.y + SECTION_METRICS.headerHeight;
    const movesDirectly = !isSelecting && !isOnBackground && scale >= MIN_DIRECT_MOVE_SCALE;
    if (target.isSelected || isHeld || movesDirectly)
      return { mode: 'move', elementId: target.elementId };
  }
  return { mode: isSelecting ? 'marquee' : 'pan' };
}

function getTableCell({ element, frame }: CanvasNode, point: Point): TableCell {
  const { rows, columns } = layoutTable(element.content.rows, frame.w);
  return {
    rowIndex: rows.filter((row) => frame.y + row.y <= point.y).length - 1,
    columnIndex: columns.filter((column) => frame.x + column.x <= point.x).length - 1,
  };
}

/** The count beside a collapsed mind node lies outside the node's frame. */
function isOnBranchCount({ element, frame, contentCount }: CanvasNode, point: Point): boolean {
  if (element.kind !== 'mindNode' || !element.collapsed || contentCount === 0) return false;
  const y = frame.y + (frame.h - MIN_TOUCH_TARGET) / 2;
  return containsPoint(
    { x: frame.x + frame.w, y, w: MIN_TOUCH_TARGET, h: MIN_TOUCH_TARGET },
    point,
  );
}

export function findTapTarget(nodes: readonly CanvasNode[], point: Point): TapTarget | undefined {
  const collapsedBranch = nodes.find((candidate) => isOnBranchCount(candidate, point));
  if (collapsedBranch) return { node: collapsedBranch, part: 'collapseToggle' };

  const node = findTopmost(nodes, point);
  if (!node) return undefined;
  const { element, frame } = node;
  const isOnLeadingControl = point.x < frame.x + MIN_TOUCH_TARGET;
  if (element.kind === 'table') return { node, part: 'body', cell: getTableCell(node, point) };
  if (isCollectionEntry(node) && isOnLeadingControl) return { node, part: 'checkbox' };
  if (element.kind !== 'section') return { node, part: 'body' };
  if (point.y > frame.y + SECTION_METRICS.headerHeight) return { node, part: 'sectionBackground' };
  return { node, part: isOnLeadingControl ? 'collapseToggle' : 'body' };
}
