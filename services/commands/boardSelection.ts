// Actions on the selected elements of a sheet. A container brings its contents along.
import { createId } from '@dayleaf/core';
import { listDescendantIds, type Point } from '@dayleaf/core/board';
import type { Database } from '@/repositories/database';
import { loadSheetContent } from '@/repositories/sheetContent';
import type { BoardElement } from '@/shared/api/generated';
import { deleteEntity, updateEntity } from './entities';
import { setItemArchived } from './items';
import { setArchived } from './projects';

export interface BoardSelection {
  sheetId: string;
  elementIds: string[];
}

/** Returns those of `elements` that are among `elementIds` or inside one of them. */
export function selectWithContents(elements: BoardElement[], elementIds: string[]): BoardElement[] {
  const includedIds = new Set([...elementIds, ...listDescendantIds(elements, elementIds)]);
  return elements.filter((element) => includedIds.has(element.id));
}

function updateWithContents(
  database: Database,
  { sheetId, elementIds }: BoardSelection,
  updateElement: (transaction: Database, element: BoardElement) => Promise<unknown>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { elementsById } = await loadSheetContent(transaction, sheetId);
    for (const element of selectWithContents(Object.values(elementsById), elementIds))
      await updateElement(transaction, element);
  });
}

/** The items of deleted cards stay in the notebook. */
export function deleteSelection(database: Database, selection: BoardSelection): Promise<void> {
  return updateWithContents(database, selection, (transaction, { id }) =>
    deleteEntity(transaction, 'boardElement', id),
  );
}

export function translateSelection(
  database: Database,
  selection: BoardSelection,
  offset: Point,
): Promise<void> {
  return updateWithContents(database, selection, (transaction, { id, x, y }) =>
    updateEntity(transaction, 'boardElement', id, { x: x + offset.x, y: y + offset.y }),
  );
}

/** Archiving hides a card on its sheet only. Unarchiving also unarchives its item, or the card would stay hidden. */
export function setSelectionArchived(
  database: Database,
  selection: BoardSelection,
  isArchived: boolean,
): Promise<void> {
  return updateWithContents(database, selection, async (transaction, { id, itemId }) => {
    await setArchived(transaction, 'boardElement', id, isArchived);
    if (!isArchived && itemId !== null) await setItemArchived(transaction, itemId, false);
  });
}

export function setSelectionGrouped(
  database: Database,
  { elementIds }: BoardSelection,
  isGrouped: boolean,
): Promise<void> {
  const groupId = isGrouped ? createId() : null;
  return database.runTransaction(async (transaction) => {
    for (const elementId of elementIds)
      await updateEntity(transaction, 'boardElement', elementId, { groupId });
  });
}
