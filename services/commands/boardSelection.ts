// Actions on the selected elements of a sheet. A container brings its contents along.
import { createId } from '@dayleaf/core';
import { listDescendantIds, type Point } from '@dayleaf/core/board';
import type { Database } from '@/repositories/database';
import { loadSheetContent } from '@/repositories/sheetContent';
import type { BoardElement } from '@/shared/api/generated';
import { deleteEntities, updateEntities } from './entities';
import { setItemArchived } from './items';

export interface BoardSelection {
  sheetId: string;
  elementIds: string[];
}

/** Returns those of `elements` that are among `elementIds` or inside one of them. */
export function selectWithContents(elements: BoardElement[], elementIds: string[]): BoardElement[] {
  const includedIds = new Set([...elementIds, ...listDescendantIds(elements, elementIds)]);
  return elements.filter((element) => includedIds.has(element.id));
}

async function loadWithContents(
  database: Database,
  { sheetId, elementIds }: BoardSelection,
): Promise<BoardElement[]> {
  const { elementsById } = await loadSheetContent(database, sheetId);
  return selectWithContents(Object.values(elementsById), elementIds);
}

/** The items of deleted cards stay in the notebook. */
export function deleteSelection(database: Database, selection: BoardSelection): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const elementIds = (await loadWithContents(transaction, selection)).map(({ id }) => id);
    await deleteEntities(transaction, 'boardElement', elementIds);
  });
}

export function translateSelection(
  database: Database,
  selection: BoardSelection,
  offset: Point,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const updates = (await loadWithContents(transaction, selection)).map(({ id, x, y }) => ({
      entityId: id,
      fields: { x: x + offset.x, y: y + offset.y },
    }));
    await updateEntities(transaction, 'boardElement', updates);
  });
}

/** Archiving hides a card on its sheet only. Unarchiving also unarchives its item, or the card would stay hidden. */
export function setSelectionArchived(
  database: Database,
  selection: BoardSelection,
  isArchived: boolean,
): Promise<void> {
  const fields = { archivedAt: isArchived ? new Date().toISOString() : null };
  return database.runTransaction(async (transaction) => {
    const elements = await loadWithContents(transaction, selection);
    const updates = elements.map(({ id }) => ({ entityId: id, fields }));
    await updateEntities(transaction, 'boardElement', updates);
    if (isArchived) return;
    for (const { itemId } of elements)
      if (itemId !== null) await setItemArchived(transaction, itemId, false);
  });
}

export async function setSelectionGrouped(
  database: Database,
  { elementIds }: BoardSelection,
  isGrouped: boolean,
): Promise<void> {
  const fields = { groupId: isGrouped ? createId() : null };
  const updates = elementIds.map((entityId) => ({ entityId, fields }));
  await updateEntities(database, 'boardElement', updates);
}
