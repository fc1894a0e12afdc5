// The last column marks cards done, so it stays last: it can be renamed, but not moved or deleted.
import { createId } from '@dayleaf/core';
import type { Database } from '@/repositories/database';
import type { SheetColumn } from '@/shared/api/generated';
import { UserFacingError } from '@/shared/utils/UserFacingError';
import { getColumnIndexById, getSortedColumns, listColumnCards } from './cards';
import { updateEntity } from './entities';
import { updateItem } from './items';

export const MIN_COLUMN_COUNT = 2;

function updateColumns(
  database: Database,
  sheetId: string,
  getNewColumns: (columns: SheetColumn[]) => SheetColumn[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const columns = getNewColumns(await getSortedColumns(transaction, sheetId));
    await updateEntity(transaction, 'sheet', sheetId, {
      columns: columns.map((column, order) => ({ ...column, order })),
    });
  });
}

export function addColumn(database: Database, sheetId: string, name: string): Promise<void> {
  return updateColumns(database, sheetId, (columns) => [
    ...columns.slice(0, -1),
    { id: createId(), name, order: 0 },
    ...columns.slice(-1),
  ]);
}

export function renameColumn(
  database: Database,
  sheetId: string,
  columnId: string,
  name: string,
): Promise<void> {
  return updateColumns(database, sheetId, (columns) =>
    columns.map((column) => (column.id === columnId ? { ...column, name } : column)),
  );
}

/** Writes no item: a card whose column is unknown shows in the first, and keeps its column on other sheets. */
export function deleteColumn(database: Database, sheetId: string, columnId: string): Promise<void> {
  return updateColumns(database, sheetId, (columns) => {
    if (columns.length <= MIN_COLUMN_COUNT)
      throw new UserFacingError('A sheet keeps at least two columns.');
    if (columns.at(-1)?.id === columnId)
      throw new UserFacingError("The last column marks cards done, so it can't be deleted.");
    return columns.filter((column) => column.id !== columnId);
  });
}

/** Swaps a column with its neighbour on the left (-1) or right (1). */
export function moveColumn(
  database: Database,
  sheetId: string,
  columnId: string,
  direction: -1 | 1,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const columns = await getSortedColumns(transaction, sheetId);
    const leftIndex = getColumnIndexById(columns, columnId) + Math.min(0, direction);
    const leftColumn = columns[leftIndex];
    const rightColumn = columns.slice(0, -1)[leftIndex + 1];
    if (!leftColumn || !rightColumn) return;

    // The first column also shows items that name no column, and those must move with it.
    if (leftIndex === 0) {
      for (const { itemId } of await listColumnCards(transaction, sheetId, leftColumn.id))
        if (itemId !== null)
          await updateItem(transaction, itemId, { columnStatusId: leftColumn.id });
    }
    columns.splice(leftIndex, 2, rightColumn, leftColumn);
    await updateColumns(transaction, sheetId, () => columns);
  });
}
