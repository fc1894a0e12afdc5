import type { VisibleElement } from '@/features/boards/boardView';
import type { ElementChange } from '@/services/commands/canvasElements';
import { groupBy } from '@/shared/utils/collections';

/** Returns what `updateElements` will store. An element without a change keeps its identity. */
export function applyChanges(
  elements: VisibleElement[],
  changes: ElementChange[],
): VisibleElement[] {
  if (changes.length === 0) return elements;
  const changesById = groupBy(changes, (change) => change.id);
  return elements.map((element) =>
    (changesById.get(element.id) ?? []).reduce<VisibleElement>(
      (result, change) => ({
        ...result,
        ...change,
        content: { ...result.content, ...change.content },
      }),
      element,
    ),
  );
}

/** Appends `element` unless `elements` already holds its id. */
export function includeElement(
  elements: VisibleElement[],
  element: VisibleElement,
): VisibleElement[] {
  return elements.some(({ id }) => id === element.id) ? elements : [...elements, element];
}

/** Returns the changes that expand each collapsed section and branch that hides `elementId`. */
export function planAncestorExpansion(
  elements: VisibleElement[],
  elementId: string,
): ElementChange[] {
  const elementsById = new Map(elements.map((element) => [element.id, element]));
  // A Set's iterator also visits the ids that the loop adds, and so stops at a cycle.
  const pathIds = new Set([elementId]);
  for (const id of pathIds) pathIds.add(elementsById.get(id)?.parentId ?? id);
  return [...pathIds]
    .filter((id) => id !== elementId && elementsById.get(id)?.collapsed)
    .map((id) => ({ id, collapsed: false }));
}
