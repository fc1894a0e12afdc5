interface Row {
  id: string;
  deletedAt: string | null;
}

interface ElementRow extends Row {
  sheetId: string;
  itemId: string | null;
}

/** The sheets of a project, their elements and the items of their cards, those in Trash included. */
export interface TransferSource<Sheet, Element, Item> {
  sheets: Sheet[];
  elements: Element[];
  items: Item[];
  /** The items that have a card in another project. One in Trash counts, as it can be restored. */
  itemIdsInOtherProjects: (string | null)[];
}

export interface TransferPlan<Sheet, Element, Item> {
  sheets: Sheet[];
  elements: Element[];
  /** Go to the recipient and leave the sender. */
  movedItems: Item[];
  /** Go to the recipient, and the sender keeps them too. */
  copiedItems: Item[];
}

/** Decides what a transfer takes. The sender's confirmation shows this plan and the server applies it. */
export function planTransfer<
  Sheet extends Row,
  Element extends ElementRow,
  Item extends Row & { type: string },
>(source: TransferSource<Sheet, Element, Item>): TransferPlan<Sheet, Element, Item> {
  const isLive = (row: Row): boolean => row.deletedAt === null;
  const sheets = source.sheets.filter(isLive);
  const sheetIds = new Set(sheets.map((sheet) => sheet.id));
  const liveItemIds = new Set(source.items.filter(isLive).map((item) => item.id));
  const elements = source.elements
    .filter((element) => isLive(element) && sheetIds.has(element.sheetId))
    .filter(({ itemId }) => itemId === null || liveItemIds.has(itemId));

  const cardItemIds = new Set(elements.map((element) => element.itemId));
  const items = source.items.filter((item) => cardItemIds.has(item.id));
  const sharedItemIds = new Set(source.itemIdsInOtherProjects);
  const isMoved = (item: Item): boolean => item.type === 'todo' && !sharedItemIds.has(item.id);
  return {
    sheets,
    elements,
    movedItems: items.filter(isMoved),
    copiedItems: items.filter((item) => !isMoved(item)),
  };
}
