import { canContain, COLLECTION_METRICS, expandFrame, type Frame } from '@dayleaf/core/board';
import type { CanvasNode } from '../canvasTypes';
import { buildElement, isMindBranch } from './elementKinds';
import { createScene } from './scene';
import type { MovingSet } from './selection';

const INSERTION_LINE_HEIGHT = 4;
const MIND_NODE_DROP_MARGIN = 6;

interface DropZone {
  /** Where the finger has to be. */
  frame: Frame;
  /** What lights up while it is there. */
  highlight: Frame;
  parentId: string;
  /** In a collection, the entry that the dropped cards go before. Absent at the end. */
  nextEntryId?: string;
}

/** One zone for each boundary between rows, and one for each end of the list. */
function listCollectionZones(
  nodes: readonly CanvasNode[],
  { element, frame }: CanvasNode,
  movingIds: ReadonlySet<string>,
): DropZone[] {
  const { headerHeight, rowHeight } = COLLECTION_METRICS;
  const entryIds = nodes.filter((node) => node.parent === element).map((node) => node.element.id);
  if (entryIds.length === 0) return [{ frame, highlight: frame, parentId: element.id }];

  return Array.from({ length: entryIds.length + 1 }, (_, index) => {
    const boundaryY = frame.y + headerHeight + index * rowHeight;
    const top = index === 0 ? frame.y : boundaryY - rowHeight / 2;
    const lineY = boundaryY - INSERTION_LINE_HEIGHT / 2;
    return {
      frame: { ...frame, y: top, h: boundaryY + rowHeight / 2 - top },
      highlight: { ...frame, y: lineY, h: INSERTION_LINE_HEIGHT },
      parentId: element.id,
      nextEntryId: entryIds.slice(index).find((id) => !movingIds.has(id)),
    };
  });
}

/** Returns the areas that accept all of the moving elements, from back to front. */
export function listDropZones(
  nodes: readonly CanvasNode[],
  { roots, elementIds }: MovingSet,
): DropZone[] {
  return nodes.flatMap((node): DropZone[] => {
    const { id, kind } = node.element;
    const acceptsRoot = (root: CanvasNode): boolean =>
      isMindBranch(root) ? kind === 'mindNode' : canContain(kind, root.element.kind);
    if (elementIds.has(id) || roots.length === 0 || !roots.every(acceptsRoot)) return [];
    if (kind === 'collection') return listCollectionZones(nodes, node, elementIds);
    const frame = kind === 'mindNode' ? expandFrame(node.frame, MIND_NODE_DROP_MARGIN) : node.frame;
    return [{ frame, highlight: frame, parentId: id }];
  });
}

/** Returns the areas that accept a card that is not on the canvas yet. */
export function listNewCardZones(nodes: readonly CanvasNode[]): DropZone[] {
  const roots = createScene([buildElement('card')]).nodes;
  return listDropZones(nodes, { roots, elementIds: new Set() });
}
