import { getOrderBetween } from '@dayleaf/core';

interface OrderedRow {
  id: string;
  order: number;
}

function isStrictlyAscending(orders: number[]): boolean {
  return orders.every((order, index) => order > (orders[index - 1] ?? -Infinity));
}

function listOrdersBetween(
  previousOrder: number | undefined,
  nextOrder: number | undefined,
  length: number,
): number[] {
  const lowerOrder = previousOrder ?? getOrderBetween(undefined, nextOrder) - length;
  const step = nextOrder === undefined ? 1 : (nextOrder - lowerOrder) / (length + 1);
  return Array.from({ length }, (_, index) => lowerOrder + step * (index + 1));
}

/**
 * Returns the orders to write so that `movedIds` land before `nextId` in `sortedRows`, or last when
 * that row is absent. Only the moved rows change, unless their neighbours leave no order between them.
 */
export function getInsertionOrders(
  sortedRows: OrderedRow[],
  movedIds: string[],
  nextId: string | null,
): OrderedRow[] {
  const movedIdSet = new Set(movedIds);
  const otherRows = sortedRows.filter((row) => !movedIdSet.has(row.id));
  const nextIndex = otherRows.findIndex((row) => row.id === nextId);
  const insertionIndex = nextIndex === -1 ? otherRows.length : nextIndex;
  const previousOrder = otherRows[insertionIndex - 1]?.order;
  const nextOrder = otherRows[insertionIndex]?.order;

  const orders = listOrdersBetween(previousOrder, nextOrder, movedIds.length);
  if (
    isStrictlyAscending(
      [previousOrder, ...orders, nextOrder].filter((order) => order !== undefined),
    )
  )
    return movedIds.map((id, index) => ({ id, order: orders[index] ?? 0 }));

  const orderedIds = otherRows.map((row) => row.id);
  orderedIds.splice(insertionIndex, 0, ...movedIds);
  return orderedIds.map((id, order) => ({ id, order }));
}
