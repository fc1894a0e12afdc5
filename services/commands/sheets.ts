import { getOrderBetween } from '@dayleaf/core';
import type { Database } from '@/repositories/database';
import { listProjectSheets } from '@/repositories/sheets';
import type { Sheet } from '@/shared/api/generated';
import { createEntity, getEntity, updateEntities, type NewEntity } from './entities';
import { getInsertionOrders } from './manualOrder';

/** Adds a sheet after the project's other sheets. */
export function addSheet(database: Database, fields: NewEntity<'sheet'>): Promise<Sheet> {
  return database.runTransaction(async (transaction) => {
    const sheets = await listProjectSheets(transaction, fields.projectId);
    return createEntity(transaction, 'sheet', {
      order: getOrderBetween(sheets.at(-1)?.order, undefined),
      ...fields,
    });
  });
}

/** Moves a sheet one tab to the left (-1) or right (1). */
export function moveSheet(database: Database, sheetId: string, direction: -1 | 1): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { projectId } = await getEntity(transaction, 'sheet', sheetId);
    const sheets = (await listProjectSheets(transaction, projectId)).filter(
      (sheet) => sheet.archivedAt === null,
    );
    const newIndex = sheets.findIndex((sheet) => sheet.id === sheetId) + direction;
    if (newIndex < 0 || newIndex >= sheets.length) return;

    const nextSheet = sheets.filter((sheet) => sheet.id !== sheetId)[newIndex];
    const orders = getInsertionOrders(sheets, [sheetId], nextSheet?.id ?? null);
    const updates = orders.map(({ id, order }) => ({ entityId: id, fields: { order } }));
    await updateEntities(transaction, 'sheet', updates);
  });
}
