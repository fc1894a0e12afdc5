import { compareByOrder, getChecklistProgress } from '@dayleaf/core';
import { and, count, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { BoardElement, Item, RichText } from '@/shared/api/generated';
import type { Database } from './database';
import { boardElements, items } from './schema/entities';
import { selectRowsWhere } from './tableRows';

/** What a card draws of its item. */
export interface CardItem extends Pick<
  Item,
  'id' | 'type' | 'title' | 'status' | 'columnStatusId' | 'priority' | 'dueAt' | 'allDay' | 'tags'
> {
  checklist: { checkedCount: number; totalCount: number };
  linkCount?: number;
}

/**
 * Keyed by id, so that React Query's structural sharing keeps the identity of every unchanged
 * entry when another is added or removed.
 */
export interface SheetContent {
  elementsById: Record<string, BoardElement>;
  itemsById: Record<string, CardItem>;
}

/** What decides a card's column, through `getColumnIndex`, and its position in that column. */
export interface CardPlacement
  extends Pick<BoardElement, 'id' | 'order'>, Pick<Item, 'type' | 'status' | 'columnStatusId'> {
  itemId: string;
}

/** Returns undefined for every kind but a card. */
export function getCardItem(
  { itemId }: Pick<BoardElement, 'itemId'>,
  itemsById: Readonly<Record<string, CardItem>>,
): CardItem | undefined {
  return itemId === null ? undefined : itemsById[itemId];
}

function matchSheetElements(sheetId: string): SQL | undefined {
  return and(eq(boardElements.sheetId, sheetId), isNull(boardElements.deletedAt));
}

/** Returns the elements of a sheet in manual order, archived ones included. */
export async function listSheetElements(
  database: Database,
  sheetId: string,
): Promise<BoardElement[]> {
  const elements = await selectRowsWhere(database, boardElements, matchSheetElements(sheetId));
  return elements.sort(compareByOrder);
}

export async function countSheetElements({ orm }: Database, sheetId: string): Promise<number> {
  const [row] = await orm
    .select({ elementCount: count() })
    .from(boardElements)
    .where(matchSheetElements(sheetId));
  return row?.elementCount ?? 0;
}

/** Returns the cards of a sheet in manual order, archived ones included, without their content. */
export function listCardPlacements({ orm }: Database, sheetId: string): Promise<CardPlacement[]> {
  const { id, order } = boardElements;
  const { id: itemId, type, status, columnStatusId } = items;
  return orm
    .select({ id, order, itemId, type, status, columnStatusId })
    .from(boardElements)
    .innerJoin(items, eq(items.id, boardElements.itemId))
    .where(and(matchSheetElements(sheetId), isNull(items.deletedAt)))
    .orderBy(order, id);
}

async function listCardItems({ orm }: Database, sheetId: string): Promise<CardItem[]> {
  const { id, type, title, status, columnStatusId, priority, dueAt, allDay, tags } = items;
  const rows = await orm
    .select({
      item: { id, type, title, status, columnStatusId, priority, dueAt, allDay, tags },
      linkCount: sql<number>`json_array_length(${items.linkedItemIds})`,
      // Only a body that has a checklist is worth reading and parsing.
      checklistBody: sql<RichText | null>`
        case when instr(${items.body}, '"taskItem"') then ${items.body} end`.mapWith(items.body),
    })
    .from(boardElements)
    .innerJoin(items, eq(items.id, boardElements.itemId))
    .where(and(matchSheetElements(sheetId), isNull(items.deletedAt)));
  return rows.map(({ item, linkCount, checklistBody }) => ({
    ...item,
    linkCount,
    checklist: getChecklistProgress(checklistBody),
  }));
}

/** Omits each card whose item is in Trash or has not synced yet. */
export async function loadSheetContent(database: Database, sheetId: string): Promise<SheetContent> {
  const [elements, cardItems] = await Promise.all([
    listSheetElements(database, sheetId),
    listCardItems(database, sheetId),
  ]);
  const itemsById = Object.fromEntries(cardItems.map((item) => [item.id, item]));
  const drawableElements = elements.filter(
    (element) => element.kind !== 'card' || getCardItem(element, itemsById) !== undefined,
  );
  return {
    elementsById: Object.fromEntries(drawableElements.map((element) => [element.id, element])),
    itemsById,
  };
}
