import type { TreeElement } from './types';

export interface ElementTree<Element> {
  roots: Element[];
  /** Keeps the order of the elements that the tree was built from. */
  getChildren(elementId: string): Element[];
}

export function canContain(
  parentKind: TreeElement['kind'],
  childKind: TreeElement['kind'],
): boolean {
  if (parentKind === 'collection') return childKind === 'card';
  if (parentKind === 'mindNode') return childKind === 'mindNode';
  return parentKind === 'section';
}

/** Two devices can each move one element into the other. The lowest id of a cycle becomes a root. */
function breakCycles(parentIdById: Map<string, string>): void {
  const visitedIds = new Set<string>();
  for (const startId of [...parentIdById.keys()]) {
    const path: string[] = [];
    let currentId: string | undefined = startId;
    while (currentId !== undefined && !visitedIds.has(currentId)) {
      visitedIds.add(currentId);
      path.push(currentId);
      currentId = parentIdById.get(currentId);
    }
    if (currentId === undefined || !path.includes(currentId)) continue;
    const cycleIds = path.slice(path.indexOf(currentId));
    parentIdById.delete(cycleIds.reduce((lowestId, id) => (id < lowestId ? id : lowestId)));
  }
}

/** Every element appears once. One whose parent is missing, or cannot contain it, is a root. */
export function buildElementTree<Element extends TreeElement>(
  elements: readonly Element[],
): ElementTree<Element> {
  const elementsById = new Map(elements.map((element) => [element.id, element]));
  const parentIdById = new Map<string, string>();
  for (const { id, kind, parentId } of elements) {
    const parent = parentId === null ? undefined : elementsById.get(parentId);
    if (parent && canContain(parent.kind, kind)) parentIdById.set(id, parent.id);
  }
  breakCycles(parentIdById);

  const childrenByParentId = new Map<string | undefined, Element[]>();
  for (const element of elements) {
    const parentId = parentIdById.get(element.id);
    const siblings = childrenByParentId.get(parentId);
    if (siblings) siblings.push(element);
    else childrenByParentId.set(parentId, [element]);
  }
  return {
    roots: childrenByParentId.get(undefined) ?? [],
    getChildren: (elementId) => childrenByParentId.get(elementId) ?? [],
  };
}

/** Returns the ids of everything inside `elementIds` at any depth, without `elementIds` themselves. */
export function listDescendantIds(
  elements: readonly TreeElement[],
  elementIds: Iterable<string>,
): string[] {
  const tree = buildElementTree(elements);
  const reachedIds = new Set(elementIds);
  const startCount = reachedIds.size;
  // A Set's iterator also visits the ids that the loop adds.
  for (const id of reachedIds) for (const child of tree.getChildren(id)) reachedIds.add(child.id);
  return [...reachedIds].slice(startCount);
}
