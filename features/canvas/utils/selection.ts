import {
  doFramesIntersect,
  listDescendantIds,
  SECTION_METRICS,
  type Frame,
} from '@dayleaf/core/board';
import { listAffectedElements } from '@/features/boards/utils/selection';
import type { CanvasNode, CanvasScene } from '../canvasTypes';
import { isMindBranch } from './elementKinds';

export interface MovingSet {
  /** The outermost moving nodes, which are the ones that can change their parent. */
  roots: CanvasNode[];
  /** `roots` and everything inside them. */
  elementIds: ReadonlySet<string>;
}

/** A marquee takes a section only by its header, so that it can also select within the section. */
export function listMarqueeIds(nodes: readonly CanvasNode[], marquee: Frame): string[] {
  return nodes
    .filter(({ element, frame }) =>
      doFramesIntersect(
        marquee,
        element.kind === 'section' ? { ...frame, h: SECTION_METRICS.headerHeight } : frame,
      ),
    )
    .map((node) => node.element.id);
}

/** Returns what a drag of `elementId` takes: the selection if it is part of it, otherwise its group. */
export function listDraggedIds(
  { elements }: CanvasScene,
  elementId: string,
  selectedIds: ReadonlySet<string>,
): string[] {
  return listAffectedElements(elements, selectedIds, elementId).map(({ id }) => id);
}

export function getMovingSet({ elements, nodes }: CanvasScene, draggedIds: string[]): MovingSet {
  const reachedIds = new Set([...draggedIds, ...listDescendantIds(elements, draggedIds)]);
  const outermostNodes = nodes.filter(
    ({ element, parent }) => reachedIds.has(element.id) && !(parent && reachedIds.has(parent.id)),
  );
  // A branch moves within its map, which has no meaning for the elements selected with it.
  const roots = outermostNodes.filter((node) => outermostNodes.length === 1 || !isMindBranch(node));
  const rootIds = roots.map((node) => node.element.id);
  return { roots, elementIds: new Set([...rootIds, ...listDescendantIds(elements, rootIds)]) };
}
