const SMALL_NUMBER = /^\s*[1-5](?:\.0)?\s*$/;

/** Joins up to `maxCount` cells that start with a space to the cell before, as "Wash, then dry" was written. */
function joinSplitText(cells: string[], maxCount: number, delimiter: string): string[] {
  const joinedCells: string[] = [];
  for (const [index, cell] of cells.entries()) {
    const isContinuation = index > 0 && index - joinedCells.length < maxCount && /^ \S/.test(cell);
    joinedCells.push(isContinuation ? `${joinedCells.pop()}${delimiter}${cell}` : cell);
  }
  return joinedCells;
}

/** Returns how many cells to the right the numbers of PRIORITY and INDENT lie; 0 when they are in place or absent. */
function findCellOffset(cells: string[], columnNames: string[]): number {
  const indexes = ['priority', 'indent'].map((column) => columnNames.indexOf(column));
  const isSuspect =
    cells.length > columnNames.length || indexes.some((index) => /[a-z]/i.test(cells[index] ?? ''));
  if (!isSuspect || Math.min(...indexes) < columnNames.indexOf('content')) return 0;
  const offset = cells.findIndex((_cell, candidate) =>
    indexes.every((index) => SMALL_NUMBER.test(cells[index + candidate] ?? '')),
  );
  return Math.max(0, offset);
}

/**
 * Templates are often typed by hand, with unquoted or stray commas in CONTENT and DESCRIPTION.
 * Such a row is realigned only when that puts numbers back under PRIORITY and INDENT.
 */
export function realignCells(
  cells: string[],
  columnNames: string[],
  delimiter: string,
): string[] | null {
  const offset = findCellOffset(cells, columnNames);
  if (offset === 0) return null;

  const startIndex = columnNames.indexOf('content');
  const hasDescription = columnNames[startIndex + 1] === 'description';
  const endIndex = startIndex + offset + (hasDescription ? 2 : 1);
  const textCells = joinSplitText(cells.slice(startIndex, endIndex), offset, delimiter);
  const leadingCells = hasDescription ? textCells.splice(0, 1) : [];
  return [
    ...cells.slice(0, startIndex),
    ...leadingCells,
    textCells.filter(Boolean).join(delimiter),
    ...cells.slice(endIndex),
  ];
}
