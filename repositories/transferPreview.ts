import { planTransfer } from '@dayleaf/core/sharing';
import { and, eq, inArray, isNull, notInArray } from 'drizzle-orm';
import type { Item } from '@/shared/api/generated';
import type { Database } from './database';
import { boardElements, items, sheets } from './schema/entities';

export type TransferItem = Pick<Item, 'id' | 'type' | 'title'>;

/** What a transfer of a project would take if it were accepted now. */
export interface TransferPreview {
  sheetCount: number;
  trashedSheetCount: number;
  movedItems: TransferItem[];
  copiedItems: TransferItem[];
}

export async function loadTransferPreview(
  { orm }: Database,
  projectId: string,
): Promise<TransferPreview> {
  const { id, sheetId, itemId, deletedAt } = boardElements;
  const sheetRows = await orm.select().from(sheets).where(eq(sheets.projectId, projectId));
  const sheetIds = sheetRows.map((sheet) => sheet.id);
  const isInProject = inArray(sheetId, sheetIds);
  const cardItemIds = orm.select({ itemId }).from(boardElements).where(isInProject);

  const [elementRows, itemRows, otherCards] = await Promise.all([
    orm.select({ id, sheetId, itemId, deletedAt }).from(boardElements).where(isInProject),
    orm
      .select({ id: items.id, type: items.type, title: items.title, deletedAt: items.deletedAt })
      .from(items)
      .where(inArray(items.id, cardItemIds))
      .orderBy(items.title),
    orm
      .select({ itemId })
      .from(boardElements)
      .where(and(inArray(itemId, cardItemIds), notInArray(sheetId, sheetIds), isNull(deletedAt))),
  ]);
  const plan = planTransfer({
    sheets: sheetRows,
    elements: elementRows,
    items: itemRows,
    itemIdsInOtherProjects: otherCards.map((card) => card.itemId),
  });
  return {
    sheetCount: plan.sheets.length,
    trashedSheetCount: sheetRows.length - plan.sheets.length,
    movedItems: plan.movedItems,
    copiedItems: plan.copiedItems,
  };
}
