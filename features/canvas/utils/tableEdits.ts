import type { TableCell } from '@/services/commands/canvasElements';

function insertAt<Value>(values: Value[], index: number, value: Value): Value[] {
  return [...values.slice(0, index), value, ...values.slice(index)];
}

export function countColumns(rows: string[][]): number {
  return rows[0]?.length ?? 0;
}

export function insertRow(rows: string[][], rowIndex: number): string[][] {
  return insertAt(rows, rowIndex, Array<string>(countColumns(rows)).fill(''));
}

export function insertColumn(rows: string[][], columnIndex: number): string[][] {
  return rows.map((cells) => insertAt(cells, columnIndex, ''));
}

export function removeRow(rows: string[][], rowIndex: number): string[][] {
  return rows.filter((_, index) => index !== rowIndex);
}

export function removeColumn(rows: string[][], columnIndex: number): string[][] {
  return rows.map((cells) => cells.filter((_, index) => index !== columnIndex));
}

/** Returns the cell after `cell` in reading order, or undefined after the last. */
export function getNextCell(
  rows: string[][],
  { rowIndex, columnIndex }: TableCell,
): TableCell | undefined {
  if (columnIndex + 1 < countColumns(rows)) return { rowIndex, columnIndex: columnIndex + 1 };
  return rowIndex + 1 < rows.length ? { rowIndex: rowIndex + 1, columnIndex: 0 } : undefined;
}

/** Returns the existing cell nearest to `cell`, or the last cell when there is no `cell`. */
export function clampCell(rows: string[][], cell: TableCell | undefined): TableCell {
  return {
    rowIndex: Math.min(cell?.rowIndex ?? Infinity, rows.length - 1),
    columnIndex: Math.min(cell?.columnIndex ?? Infinity, countColumns(rows) - 1),
  };
}
