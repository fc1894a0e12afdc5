import { hierarchy, tree as createTreeLayout } from 'd3-hierarchy';
import { compareByOrder } from '../kanban';
import type { ElementTree } from './element-tree';
import type { Frame, Size } from './geometry';
import { estimateLineCount, estimateTextWidth } from './text-metrics';
import type { Connector, LayoutElement, LayoutNode } from './types';

export const MIND_NODE_METRICS = {
  root: { fontSize: 16, lineHeight: 22 },
  branch: { fontSize: 14, lineHeight: 20 },
  paddingX: 12,
  paddingY: 8,
  minTextWidth: 56,
  maxTextWidth: 180,
  columnGap: 72,
  rowGap: 16,
} as const;

/** The colours that the root's branches take in turn, unless a node has its own. */
const BRANCH_COLORS = ['orange', 'blue', 'purple', 'green', 'pink', 'yellow'];

interface Branch<Element> {
  element: Element;
  size: Size;
  descendantCount: number;
  visibleChildren: Branch<Element>[];
}

function getMindNodeSize(text: string, isRoot: boolean): Size {
  const { paddingX, paddingY, minTextWidth, maxTextWidth } = MIND_NODE_METRICS;
  const { fontSize, lineHeight } = MIND_NODE_METRICS[isRoot ? 'root' : 'branch'];
  const unwrappedWidth = Math.ceil(estimateTextWidth(text, fontSize));
  const textWidth = Math.min(maxTextWidth, Math.max(minTextWidth, unwrappedWidth));
  return {
    w: textWidth + 2 * paddingX,
    h: estimateLineCount(text, fontSize, textWidth) * lineHeight + 2 * paddingY,
  };
}

function buildBranch<Element extends LayoutElement>(
  tree: ElementTree<Element>,
  element: Element,
  isRoot: boolean,
): Branch<Element> {
  const children = [...tree.getChildren(element.id)]
    .sort(compareByOrder)
    .map((child) => buildBranch(tree, child, false));
  return {
    element,
    size: getMindNodeSize(element.content.text ?? '', isRoot),
    descendantCount: children.reduce((sum, child) => sum + 1 + child.descendantCount, 0),
    visibleChildren: element.collapsed ? [] : children,
  };
}

function createConnector(parentFrame: Frame, frame: Frame): Connector {
  return {
    start: { x: parentFrame.x + parentFrame.w, y: parentFrame.y + parentFrame.h / 2 },
    end: { x: frame.x, y: frame.y + frame.h / 2 },
  };
}

/** Returns the SVG path of a curve that leaves `start` and reaches `end` horizontally. */
export function getConnectorPath({ start, end }: Connector): string {
  const middleX = (start.x + end.x) / 2;
  return `M${start.x} ${start.y}C${middleX} ${start.y} ${middleX} ${end.y} ${end.x} ${end.y}`;
}

/** Keeps `root` at its position and puts each level of its descendants in a column to the right. */
export function layoutMindMap<Element extends LayoutElement>(
  tree: ElementTree<Element>,
  root: Element,
  section: Element | null,
): LayoutNode<Element>[] {
  const { columnGap, rowGap } = MIND_NODE_METRICS;
  // With a node size of 1, d3's separation and its `x`, the vertical axis here, are in points.
  const positionedRoot = createTreeLayout<Branch<Element>>()
    .nodeSize([1, 1])
    .separation((first, second) => (first.data.size.h + second.data.size.h) / 2 + rowGap)(
    hierarchy(buildBranch(tree, root, true), (branch) => branch.visibleChildren),
  );
  const centerY = root.y + positionedRoot.data.size.h / 2;
  const columnXs = [root.x];
  const nodesByBranch = new Map<Branch<Element>, LayoutNode<Element>>();

  // The walk is breadth-first, so a column's widest node is known before the next column starts.
  positionedRoot.each(({ data: branch, depth, parent, x: offsetY }, index) => {
    const { element, size, descendantCount } = branch;
    const frame = { x: columnXs[depth] ?? root.x, y: centerY + offsetY - size.h / 2, ...size };
    columnXs[depth + 1] = Math.max(columnXs[depth + 1] ?? -Infinity, frame.x + size.w + columnGap);
    const parentNode = parent ? nodesByBranch.get(parent.data) : undefined;
    const branchColor =
      depth === 1 ? BRANCH_COLORS[(index - 1) % BRANCH_COLORS.length] : parentNode?.color;
    nodesByBranch.set(branch, {
      element,
      frame,
      parent: parentNode?.element ?? section,
      contentCount: descendantCount,
      color: element.content.color ?? branchColor,
      connector: parentNode && createConnector(parentNode.frame, frame),
    });
  });
  return [...nodesByBranch.values()];
}
