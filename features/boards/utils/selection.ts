import type { VisibleElement } from '../boardView';

type GroupedElement = Pick<VisibleElement, 'id' | 'groupId'>;

/** Returns `elementIds` and the other members of their groups. An id that is not in `elements` is kept. */
export function expandGroups(
  elements: readonly GroupedElement[],
  elementIds: string[],
): Set<string> {
  const ids = new Set(elementIds);
  const groupIds = new Set(elements.filter(({ id }) => ids.has(id)).map(({ groupId }) => groupId));
  for (const { id, groupId } of elements) if (groupId && groupIds.has(groupId)) ids.add(id);
  return ids;
}

/** Returns `selectedIds` with an element and its group added, or removed if it was selected. */
export function toggleElement(
  elements: readonly GroupedElement[],
  selectedIds: ReadonlySet<string>,
  elementId: string,
): Set<string> {
  const toggledIds = expandGroups(elements, [elementId]);
  return selectedIds.has(elementId)
    ? new Set([...selectedIds].filter((id) => !toggledIds.has(id)))
    : new Set([...selectedIds, ...toggledIds]);
}

/** Returns what an action on `elementId` affects: the selection if it is part of it, or else its group. */
export function listAffectedElements<Element extends GroupedElement>(
  elements: readonly Element[],
  selectedIds: ReadonlySet<string>,
  elementId: string,
): Element[] {
  const affectedIds = selectedIds.has(elementId)
    ? selectedIds
    : expandGroups(elements, [elementId]);
  return elements.filter((element) => affectedIds.has(element.id));
}
