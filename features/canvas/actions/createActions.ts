import { findFreePosition, type Point } from '@dayleaf/core/board';
import type { VisibleElement } from '@/features/boards/boardView';
import type { ElementKind } from '@/shared/api/generated';
import { playLightHaptic } from '@/shared/utils/haptics';
import type { CanvasNode } from '../canvasTypes';
import type { EditableCanvas } from '../hooks/useCanvas';
import { applyChanges } from '../utils/applyChanges';
import { buildElement, ELEMENT_KINDS } from '../utils/elementKinds';
import { getLastOrder, listChildren, planInsertion } from '../utils/elementOrder';
import { findPositionInSection, planDrop } from '../utils/movePlans';
import { createScene, findNode } from '../utils/scene';
import { getMovingSet } from '../utils/selection';
import { toCanvasPoint } from '../utils/viewport';
import { editTableCell } from './tableActions';
import { showFrame } from './viewportActions';

/** A new element starts above the middle of the view, where the keyboard will not cover it. */
const INSERTION_HEIGHT_RATIO = 0.3;
const MIN_DRAWING_SIDE = 72;

/** Builds an element in the selected section, or else in free space near the middle of the view. */
function buildPositionedElement(
  { scene, editing, viewport, viewFrame }: EditableCanvas,
  kind: ElementKind,
  fields?: Partial<VisibleElement>,
): VisibleElement {
  const element = buildElement(kind, { ...fields, order: getLastOrder(scene.elements) });
  const [selectedId] = editing.selectedIds.size === 1 ? editing.selectedIds : [];
  const selected = findNode(scene, selectedId)?.element;
  if (kind !== 'section' && selected?.kind === 'section' && !selected.collapsed) {
    const position = findPositionInSection(scene.elements, selected, element);
    return { ...element, ...position, parentId: selected.id };
  }
  const viewPoint = { x: viewFrame.w / 2, y: viewFrame.h * INSERTION_HEIGHT_RATIO };
  const center = toCanvasPoint(viewport.getViewport(), viewPoint);
  // A mind map needs room for the branches that will grow to the right of its root.
  const size = kind === 'mindNode' ? ELEMENT_KINDS.section.initialSize : element;
  const preferredPoint = { x: center.x - size.w / 2, y: center.y - size.h / 2 };
  const { x, y } = findFreePosition(scene.elements, size, preferredPoint);
  return { ...element, x, y: y + (size.h - element.h) / 2 };
}

function insertElement(canvas: EditableCanvas, element: VisibleElement): Promise<boolean> {
  canvas.editing.setSelectedIds([element.id]);
  showFrame(canvas, element);
  return canvas.writer.saveNewElement(element);
}

export async function addElement(canvas: EditableCanvas, kind: ElementKind): Promise<void> {
  canvas.textEditor.finishEdit();
  if (kind === 'drawing') return canvas.setDialog({ type: 'drawing' });
  const element = buildPositionedElement(canvas, kind);
  if (kind === 'card') return startDraft(canvas, element);
  if (!(await insertElement(canvas, element))) return;
  if (kind === 'table') editTableCell(canvas, element, { rowIndex: 0, columnIndex: 0 });
  else canvas.textEditor.startEdit(element);
}

function startDraft(canvas: EditableCanvas, element: VisibleElement): void {
  canvas.textEditor.startEdit(element, { isDraft: true });
  canvas.editing.setSelectedIds([element.id]);
}

/** Starts a new entry of a collection, or a new child of a mind node. */
export function addChild(
  canvas: EditableCanvas,
  parent: VisibleElement,
  nextSiblingId?: string,
): void {
  const { x, y } = findNode(canvas.scene, parent.id)?.frame ?? parent;
  const child = buildElement(parent.kind === 'collection' ? 'card' : 'mindNode', { x, y });
  const insertion = planInsertion(canvas.scene.elements, [child.id], parent.id, nextSiblingId);
  if (parent.collapsed) canvas.toggleCollapsed(parent);
  void canvas.writer.saveChanges(insertion.filter(({ id }) => id !== child.id));
  startDraft(canvas, { ...child, ...insertion.find(({ id }) => id === child.id) });
}

export function addSibling(canvas: EditableCanvas, { element, parent }: CanvasNode): void {
  if (!parent) return;
  const siblings = listChildren(canvas.scene.elements, parent.id);
  addChild(canvas, parent, siblings[siblings.indexOf(element) + 1]?.id);
}

/** Adds a card for an existing item. At a `windowPoint`, it lands as a dragged card would. */
export function dropItem(canvas: EditableCanvas, itemId: string, windowPoint: Point | null): void {
  if (!windowPoint)
    return void insertElement(canvas, buildPositionedElement(canvas, 'card', { itemId }));

  const { viewport, viewFrame, scene } = canvas;
  const viewPoint = { x: windowPoint.x - viewFrame.x, y: windowPoint.y - viewFrame.y };
  const point = toCanvasPoint(viewport.getViewport(), viewPoint);
  const card = buildElement('card', { itemId, ...point, order: getLastOrder(scene.elements) });
  const sceneWithCard = createScene([...scene.elements, card]);
  const centeringOffset = { x: -card.w / 2, y: -card.h / 2 };
  const changes = planDrop(
    sceneWithCard,
    getMovingSet(sceneWithCard, [card.id]),
    centeringOffset,
    point,
  );
  const [droppedCard = card] = applyChanges([card], changes);
  playLightHaptic();
  void canvas.writer.saveNewElement(droppedCard);
}

/** Stores a drawing in `element`, or in a new element, whose frame takes the drawing's proportions. */
export function saveDrawing(
  canvas: EditableCanvas,
  element: VisibleElement | undefined,
  { attachmentId, aspectRatio }: { attachmentId: string; aspectRatio: number },
): void {
  const { w, h } = element ?? ELEMENT_KINDS.drawing.initialSize;
  const getSide = (ratio: number): number =>
    Math.max(MIN_DRAWING_SIDE, Math.round(Math.max(w, h) * Math.min(1, ratio)));
  const size = { w: getSide(aspectRatio), h: getSide(1 / aspectRatio) };
  if (element) return void canvas.writer.replaceDrawing(element, attachmentId, size);
  const fields = { ...size, content: { attachmentId } };
  void insertElement(canvas, buildPositionedElement(canvas, 'drawing', fields));
}
