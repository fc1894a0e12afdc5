import {
  compareByOrder,
  getColumnIndex,
  getOrderBetween,
  isCompletableType,
  MAX_SHEET_ELEMENT_COUNT,
  MAX_TITLE_LENGTH,
} from '@dayleaf/core';
import { findFreePosition } from '@dayleaf/core/board';
import type { Database } from '@/repositories/database';
import {
  countSheetElements,
  listCardPlacements,
  listSheetElements,
  type CardPlacement,
} from '@/repositories/sheetContent';
import type { BoardElement, SheetColumn } from '@/shared/api/generated';
import { UserFacingError } from '@/shared/utils/UserFacingError';
import { updateElements } from './canvasElements';
import { createEntities, createEntity, getEntity, type NewEntity } from './entities';
import { completeItem, createItem, reopenItem, updateItem } from './items';
import { getInsertionOrders } from './manualOrder';

export const CARD_SIZE = { w: 180, h: 84 };

export type NewElement = Omit<NewEntity<'boardElement'>, 'sheetId'>;
type NewCard = Omit<NewEntity<'boardElement'>, 'kind' | 'itemId'>;

export interface CardDestination {
  columnId: string;
  /** The card to land above, or null for the end of the column. Omitted, the order is kept. */
  nextCardId?: string | null;
}

/** Throws when `addedCount` more elements would exceed MAX_SHEET_ELEMENT_COUNT. */
export async function assertSheetHasRoom(
  database: Database,
  sheetId: string,
  addedCount: number,
): Promise<void> {
  if ((await countSheetElements(database, sheetId)) + addedCount > MAX_SHEET_ELEMENT_COUNT)
    throw new UserFacingError(
      `A sheet holds up to ${MAX_SHEET_ELEMENT_COUNT.toLocaleString('en-US')} things. Remove some, or add another sheet.`,
    );
}

export function addElements(
  database: Database,
  sheetId: string,
  elements: NewElement[],
): Promise<BoardElement[]> {
  return database.runTransaction(async (transaction) => {
    await assertSheetHasRoom(transaction, sheetId, elements.length);
    return createEntities(
      transaction,
      'boardElement',
      elements.map((element) => ({ ...element, sheetId })),
    );
  });
}

/** Adds a card for an existing item: by default last in order, and at a free position on the canvas. */
export function addCard(
  database: Database,
  card: NewCard & { itemId: string },
): Promise<BoardElement> {
  return database.runTransaction(async (transaction) => {
    await assertSheetHasRoom(transaction, card.sheetId, 1);
    const elements = await listSheetElements(transaction, card.sheetId);
    if (elements.some(({ itemId }) => itemId === card.itemId))
      throw new UserFacingError('That is already on this sheet.');
    const { w = CARD_SIZE.w, h = CARD_SIZE.h } = card;
    return createEntity(transaction, 'boardElement', {
      order: getOrderBetween(elements.at(-1)?.order, undefined),
      ...card,
      ...(card.x === undefined && findFreePosition(elements, { w, h })),
      kind: 'card',
      w,
      h,
    });
  });
}

export async function getSortedColumns(
  database: Database,
  sheetId: string,
): Promise<SheetColumn[]> {
  const { columns } = await getEntity(database, 'sheet', sheetId);
  return [...columns].sort(compareByOrder);
}

export function getColumnIndexById(columns: SheetColumn[], columnId: string): number {
  const columnIndex = columns.findIndex((column) => column.id === columnId);
  if (columnIndex === -1) throw new UserFacingError('That column is no longer on this sheet.');
  return columnIndex;
}

/** Returns a column's cards in manual order, those that filters hide included. */
export async function listColumnCards(
  database: Database,
  sheetId: string,
  columnId: string,
): Promise<CardPlacement[]> {
  const columns = await getSortedColumns(database, sheetId);
  const columnIndex = getColumnIndexById(columns, columnId);
  const cards = await listCardPlacements(database, sheetId);
  return cards.filter((card) => getColumnIndex(card, columns) === columnIndex);
}

/** The last column completes a to-do or reminder, and leaving it reopens one. Other types keep their status. */
async function setCardColumn(
  database: Database,
  { sheetId, itemId }: BoardElement,
  columnId: string,
): Promise<void> {
  if (itemId === null) return;
  const columns = await getSortedColumns(database, sheetId);
  const columnIndex = getColumnIndexById(columns, columnId);
  const item = await getEntity(database, 'item', itemId);
  if (getColumnIndex(item, columns) === columnIndex) return;

  if (isCompletableType(item.type)) {
    if (columnIndex === columns.length - 1) await completeItem(database, itemId);
    else if (item.status === 'done') await reopenItem(database, itemId);
  }
  await updateItem(database, itemId, { columnStatusId: columnId });
}

/** Moves cards of one sheet, which land in the order of `cardIds`. */
export function moveCards(
  database: Database,
  { cardIds, columnId, nextCardId }: CardDestination & { cardIds: string[] },
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const cards: BoardElement[] = [];
    for (const cardId of cardIds) cards.push(await getEntity(transaction, 'boardElement', cardId));
    for (const card of cards) await setCardColumn(transaction, card, columnId);
    if (nextCardId === undefined || !cards[0]) return;

    const columnCards = await listColumnCards(transaction, cards[0].sheetId, columnId);
    await updateElements(transaction, getInsertionOrders(columnCards, cardIds, nextCardId));
  });
}

export function moveCard(
  database: Database,
  { cardId, ...destination }: CardDestination & { cardId: string },
): Promise<void> {
  return moveCards(database, { cardIds: [cardId], ...destination });
}

export function createCardWithTodo(
  database: Database,
  { title, columnId, ...cardFields }: NewCard & { title: string; columnId?: string },
): Promise<BoardElement> {
  return database.runTransaction(async (transaction) => {
    const trimmedTitle = title.trim();
    if (trimmedTitle === '' || trimmedTitle.length > MAX_TITLE_LENGTH)
      throw new UserFacingError(`A card needs a title of up to ${MAX_TITLE_LENGTH} characters.`);
    const item = await createItem(transaction, { type: 'todo', title: trimmedTitle });
    const card = await addCard(transaction, { ...cardFields, itemId: item.id });
    if (columnId !== undefined) await setCardColumn(transaction, card, columnId);
    return card;
  });
}
