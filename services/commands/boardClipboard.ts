import { createId, deriveId, getOrderBetween } from '@dayleaf/core';
import { findFreePosition, getBoundingFrame, layoutCanvas } from '@dayleaf/core/board';
import type { Database } from '@/repositories/database';
import { listSheetElements, loadSheetContent } from '@/repositories/sheetContent';
import type { BoardElement } from '@/shared/api/generated';
import { selectWithContents, type BoardSelection } from './boardSelection';
import { addElements, assertSheetHasRoom, type NewElement } from './cards';
import { updateEntities } from './entities';
import { duplicateItem } from './items';

const STACK_GAP = 12;

/** Returns the selected elements and their contents, detached from parents that are not selected. */
async function extractSelection(
  database: Database,
  { sheetId, elementIds }: BoardSelection,
): Promise<BoardElement[]> {
  const { elementsById } = await loadSheetContent(database, sheetId);
  const elements = selectWithContents(Object.values(elementsById), elementIds);
  const extractedIds = new Set(elements.map((element) => element.id));

  let stackHeight = 0;
  return elements.map((element) => {
    if (element.parentId === null || extractedIds.has(element.parentId)) return element;
    const parent = elementsById[element.parentId];
    if (!parent || parent.kind === 'section') return { ...element, parentId: null };
    // A collection or mind map lays out its children, so their stored positions mean nothing.
    const position = { x: parent.x, y: parent.y + stackHeight };
    stackHeight += element.h + STACK_GAP;
    return { ...element, ...position, parentId: null };
  });
}

/** Shifts `elements` as one block to free space on the sheet, and orders them after its own. */
async function arrangeOnSheet(
  database: Database,
  sheetId: string,
  elements: BoardElement[],
): Promise<BoardElement[]> {
  const bounds = getBoundingFrame(layoutCanvas(elements).map((node) => node.frame));
  if (!bounds) return [];
  const sheetElements = await listSheetElements(database, sheetId);
  const position = findFreePosition(sheetElements, bounds, bounds);
  const firstOrder = getOrderBetween(sheetElements.at(-1)?.order, undefined);
  return elements.map((element, index) => ({
    ...element,
    x: element.x + position.x - bounds.x,
    y: element.y + position.y - bounds.y,
    order: firstOrder + index,
  }));
}

/** Returns a snapshot for `pasteElements`, without the archived contents of containers. */
export async function copySelection(
  database: Database,
  selection: BoardSelection,
): Promise<BoardElement[]> {
  const selectedIds = new Set(selection.elementIds);
  const elements = await extractSelection(database, selection);
  return elements.filter((element) => element.archivedAt === null || selectedIds.has(element.id));
}

/** Adds copies of `copiedElements`, each card with a duplicate of its item. */
export function pasteElements(
  database: Database,
  sheetId: string,
  copiedElements: BoardElement[],
): Promise<BoardElement[]> {
  const pasteId = createId();
  const getCopyId = (originalId: string): string => deriveId(pasteId, originalId);

  return database.runTransaction(async (transaction) => {
    const copies: NewElement[] = [];
    for (const element of await arrangeOnSheet(transaction, sheetId, copiedElements)) {
      const { id, parentId, groupId, itemId, kind, x, y, w, h, content, collapsed, order } =
        element;
      copies.push({
        ...{ kind, x, y, w, h, content, collapsed, order },
        id: getCopyId(id),
        parentId: parentId && getCopyId(parentId),
        groupId: groupId && getCopyId(groupId),
        itemId: itemId && (await duplicateItem(transaction, itemId)).id,
      });
    }
    return addElements(transaction, sheetId, copies);
  });
}

export function moveSelectionToSheet(
  database: Database,
  selection: BoardSelection,
  sheetId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const elements = await extractSelection(transaction, selection);
    await assertSheetHasRoom(transaction, sheetId, elements.length);
    const arrangedElements = await arrangeOnSheet(transaction, sheetId, elements);
    const updates = arrangedElements.map(({ id, x, y, order, parentId }) => ({
      entityId: id,
      fields: { sheetId, x, y, order, parentId },
    }));
    await updateEntities(transaction, 'boardElement', updates);
  });
}
