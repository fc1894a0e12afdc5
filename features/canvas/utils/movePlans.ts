// Each function returns the changes that one gesture makes, and writes nothing.
import {
  findFreePosition,
  getBoundingFrame,
  listDescendantIds,
  SECTION_METRICS,
  type Frame,
  type Point,
  type Size,
} from '@dayleaf/core/board';
import type { VisibleElement } from '@/features/boards/boardView';
import type { ElementChange } from '@/services/commands/canvasElements';
import type { CanvasNode, CanvasScene } from '../canvasTypes';
import { listDropZones } from './dropZones';
import { getMinSize, getResizedSize, isCollectionEntry, isMindBranch } from './elementKinds';
import { planInsertion } from './elementOrder';
import { findTopmost } from './hitTesting';
import type { MovingSet } from './selection';

function getCenter({ x, y, w, h }: Frame, offset: Point): Point {
  return { x: x + w / 2 + offset.x, y: y + h / 2 + offset.y };
}

export function planTranslation(
  { elements, nodes }: CanvasScene,
  { elementIds }: MovingSet,
  offset: Point,
): ElementChange[] {
  // An entry is drawn in its row, whatever position it has stored.
  const entryFrames = new Map(
    nodes.filter(isCollectionEntry).map(({ element, frame }) => [element.id, frame]),
  );
  return elements
    .filter(({ id }) => elementIds.has(id))
    .map((element) => {
      const { x, y } = entryFrames.get(element.id) ?? element;
      return { id: element.id, x: Math.round(x + offset.x), y: Math.round(y + offset.y) };
    });
}

/** Returns a position inside `section` that its contents leave free. */
export function findPositionInSection(
  elements: VisibleElement[],
  section: VisibleElement,
  size: Size,
): Point {
  const originX = section.x + SECTION_METRICS.padding;
  const originY = section.y + SECTION_METRICS.headerHeight;
  const contentIds = new Set(listDescendantIds(elements, [section.id]));
  const relativeContents = elements
    .filter(({ id }) => contentIds.has(id))
    .map((element) => ({ ...element, x: element.x - originX, y: element.y - originY }));
  const { x, y } = findFreePosition(relativeContents, size);
  return { x: originX + x, y: originY + y };
}

/** Moves elements to free space in a section, to the end of a collection, or with null out of both. */
export function planMoveToContainer(
  scene: CanvasScene,
  moving: MovingSet,
  container: VisibleElement | null,
): ElementChange[] {
  const rootIds = moving.roots.map((node) => node.element.id);
  if (container?.kind === 'collection') return planInsertion(scene.elements, rootIds, container.id);

  const bounds = getBoundingFrame(
    moving.roots.map((node) =>
      isCollectionEntry(node)
        ? { ...node.frame, w: node.element.w, h: node.element.h }
        : node.frame,
    ),
  );
  if (!bounds) return [];
  const { x, y } = container
    ? findPositionInSection(scene.elements, container, bounds)
    : findFreePosition(scene.elements, bounds, bounds);
  return [
    ...planTranslation(scene, moving, { x: x - bounds.x, y: y - bounds.y }),
    ...rootIds.map((id) => ({ id, parentId: container?.id ?? null })),
  ];
}

/** A branch that is dropped on no other node takes the position among its siblings nearest to the drop. */
function planBranchReorder(
  { elements, nodes }: CanvasScene,
  { element, frame, parent }: CanvasNode,
  offset: Point,
): ElementChange[] {
  const siblings = nodes.filter((node) => node.parent === parent && node.element !== element);
  const findNextSibling = (y: number): CanvasNode | undefined =>
    siblings.find((sibling) => sibling.frame.y + sibling.frame.h / 2 > y);
  const nextSibling = findNextSibling(getCenter(frame, offset).y);
  if (!parent || nextSibling === findNextSibling(frame.y)) return [];
  return planInsertion(elements, [element.id], parent.id, nextSibling?.element.id);
}

/** Returns the changes for a drag by `offset` that ends with the finger at `dropPoint`. */
export function planDrop(
  scene: CanvasScene,
  moving: MovingSet,
  offset: Point,
  dropPoint: Point,
): ElementChange[] {
  const { elements, nodes } = scene;
  const { roots } = moving;
  const rootIds = roots.map((node) => node.element.id);
  const zone = findTopmost(listDropZones(nodes, moving), dropPoint);
  const target = elements.find(({ id }) => id === zone?.parentId);
  const translation = planTranslation(scene, moving, offset);

  if (target && target.kind !== 'section') {
    const insertion = planInsertion(elements, rootIds, target.id, zone?.nextEntryId);
    return [...translation, ...insertion, { id: target.id, collapsed: false }];
  }
  if (target?.collapsed) return planMoveToContainer(scene, moving, target);
  const branch = roots.find(isMindBranch);
  if (branch) return planBranchReorder(scene, branch, offset);

  // Unless a selection is carried to a new section, each of its elements joins the one under it.
  const followsFinger =
    roots.length === 1 || (target && roots.every(({ parent }) => parent !== target));
  const sections = nodes.filter(
    ({ element: { id, kind, collapsed } }) =>
      kind === 'section' && !collapsed && !moving.elementIds.has(id),
  );
  const parentChanges = roots.map(({ element, frame, parent }): ElementChange => {
    const section = followsFinger
      ? target
      : findTopmost(sections, getCenter(frame, offset))?.element;
    // An unchanged parent is not written, so that an element keeps one that a filter hides.
    if (section?.id === parent?.id) return { id: element.id };
    return { id: element.id, parentId: section?.id ?? null };
  });
  return [...translation, ...parentChanges];
}

/** Stores the whole drawn frame, because a section may have grown past its stored one. */
export function planResize(node: CanvasNode, offset: Point): ElementChange[] {
  const minSize = getMinSize(node);
  if (!minSize) return [];
  return [{ id: node.element.id, ...node.frame, ...getResizedSize(node.frame, offset, minSize) }];
}
