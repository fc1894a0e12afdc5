import { compareByOrder } from '@dayleaf/core';
import type { VisibleElement } from '@/features/boards/boardView';
import type { ElementChange } from '@/services/commands/canvasElements';
import { getInsertionOrders } from '@/services/commands/manualOrder';

export function listChildren(
  elements: VisibleElement[],
  parentId: string | null,
): VisibleElement[] {
  return elements.filter((element) => element.parentId === parentId).sort(compareByOrder);
}

/** Returns the `order` that puts a new element after, and so in front of, all of `elements`. */
export function getLastOrder(elements: VisibleElement[]): number {
  return elements.reduce((order, element) => Math.max(order, element.order + 1), 0);
}

/** Makes `elementIds` children of `parentId`, before `nextSiblingId` or else at the end. */
export function planInsertion(
  elements: VisibleElement[],
  elementIds: string[],
  parentId: string,
  nextSiblingId?: string,
): ElementChange[] {
  const siblings = listChildren(elements, parentId);
  const orders = getInsertionOrders(siblings, elementIds, nextSiblingId ?? null);
  return orders.map((change) => ({ ...change, parentId }));
}

/** Moves `element` one position among its siblings. Returns no change at the end of the list. */
export function planOrderStep(
  elements: VisibleElement[],
  { id, parentId }: VisibleElement,
  step: -1 | 1,
): ElementChange[] {
  const siblings = listChildren(elements, parentId);
  const targetIndex = siblings.findIndex((sibling) => sibling.id === id) + step;
  if (parentId === null || !siblings[targetIndex]) return [];
  const nextSibling = siblings[step === 1 ? targetIndex + 1 : targetIndex];
  return planInsertion(elements, [id], parentId, nextSibling?.id);
}
