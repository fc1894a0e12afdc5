interface Column {
  id: string;
  name: string;
  order: number;
}

/** Every new sheet has these ids, so an item keeps its column across sheets. */
export const DEFAULT_SHEET_COLUMNS: Column[] = [
  { id: 'todo', name: 'Todo', order: 0 },
  { id: 'doing', name: 'Doing', order: 1 },
  { id: 'done', name: 'Done', order: 2 },
];

/** Sorts by fractional `order`, with ties broken by `id` so that all devices agree. */
export function compareByOrder(
  left: { id: string; order: number },
  right: { id: string; order: number },
): number {
  return left.order - right.order || (left.id < right.id ? -1 : 1);
}

/** Returns an `order` between two neighbours; an absent neighbour is the end of the list. */
export function getOrderBetween(
  previousOrder: number | undefined,
  nextOrder: number | undefined,
): number {
  if (previousOrder === undefined) return nextOrder === undefined ? 0 : nextOrder - 1;
  return nextOrder === undefined ? previousOrder + 1 : (previousOrder + nextOrder) / 2;
}

/** Only to-dos and reminders are completed as a whole; a routine is completed per day. */
export function isCompletableType(itemType: string): boolean {
  return itemType === 'todo' || itemType === 'reminder';
}

/** Returns the index in `sortedColumns` of the column that shows `item`. Its `status` is authoritative. */
export function getColumnIndex(
  item: { type: string; status: string; columnStatusId: string | null },
  sortedColumns: Column[],
): number {
  const lastIndex = sortedColumns.length - 1;
  const storedIndex = Math.max(
    0,
    sortedColumns.findIndex((column) => column.id === item.columnStatusId),
  );
  if (!isCompletableType(item.type)) return storedIndex;
  if (item.status === 'done') return lastIndex;
  return storedIndex === lastIndex ? 0 : storedIndex;
}
