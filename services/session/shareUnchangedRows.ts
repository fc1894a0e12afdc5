import { replaceEqualDeep } from '@tanstack/react-query';

/** Returns the id of an entity, or of the item in a list entry. */
function getRowId(row: unknown): unknown {
  if (typeof row !== 'object' || row === null) return undefined;
  if ('id' in row) return row.id;
  return 'item' in row ? getRowId(row.item) : undefined;
}

/**
 * Keeps the identity of each unchanged row of a reloaded list. React Query's own structural sharing
 * compares by index, so adding or removing one row would render every row after it again.
 */
export function shareUnchangedRows(previousData: unknown, nextData: unknown): unknown {
  const sharedData = replaceEqualDeep(previousData, nextData);
  if (sharedData === previousData || !Array.isArray(previousData) || !Array.isArray(nextData))
    return sharedData;

  const previousRowsByKey = new Map(
    previousData.map((row, index) => [getRowId(row) ?? index, row]),
  );
  return nextData.map((row, index) =>
    replaceEqualDeep(previousRowsByKey.get(getRowId(row) ?? index), row),
  );
}
