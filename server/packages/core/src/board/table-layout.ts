import type { Size } from './geometry';
import { estimateLineCount, estimateTextWidth } from './text-metrics';

export const TABLE_METRICS = {
  fontSize: 14,
  lineHeight: 20,
  paddingX: 10,
  paddingY: 7,
  minColumnWidth: 72,
  maxColumnWidth: 220,
} as const;

/** A table is drawn whole, so cells past these limits are not drawn. */
export const MAX_TABLE_ROW_COUNT = 100;
export const MAX_TABLE_COLUMN_COUNT = 12;

const NUMERIC_CELL = /^[-+−~]?[$€£¥₩₹]?\s?\d[\d.,\s]*[%$€£¥₩₹]?$/;

export interface TableLayout extends Size {
  /** Offsets are relative to the table. A column of amounts aligns to the right. */
  columns: { x: number; w: number; isNumeric: boolean }[];
  rows: { y: number; h: number; cells: string[] }[];
}

/** Returns `rows` with at least one cell, and with short rows padded to the longest. */
export function normalizeTableRows(rows: string[][] = []): string[][] {
  const columnCount = rows.reduce((count, cells) => Math.max(count, cells.length), 1);
  return (rows.length > 0 ? rows : [[]]).map((cells) =>
    Array.from({ length: columnCount }, (_, columnIndex) => cells[columnIndex] ?? ''),
  );
}

function measureColumn(cells: string[]): { contentWidth: number; isNumeric: boolean } {
  const { fontSize, paddingX, minColumnWidth, maxColumnWidth } = TABLE_METRICS;
  const cellWidth = cells.reduce<number>(
    (width, cell) => Math.max(width, estimateTextWidth(cell, fontSize) + 2 * paddingX),
    minColumnWidth,
  );
  const values = cells.slice(1).filter((cell) => cell !== '');
  return {
    contentWidth: Math.min(maxColumnWidth, Math.ceil(cellWidth)),
    isNumeric: values.length > 0 && values.every((cell) => NUMERIC_CELL.test(cell)),
  };
}

/** Sizes columns to their text, then stretches them equally until the table is `minWidth` wide. */
export function layoutTable(storedRows: string[][] | undefined, minWidth: number): TableLayout {
  const { fontSize, lineHeight, paddingX, paddingY } = TABLE_METRICS;
  const cellRows = normalizeTableRows(
    storedRows
      ?.slice(0, MAX_TABLE_ROW_COUNT)
      .map((cells) => cells.slice(0, MAX_TABLE_COLUMN_COUNT)),
  );
  const measurements = (cellRows[0] ?? []).map((_, columnIndex) =>
    measureColumn(cellRows.map((cells) => cells[columnIndex] ?? '')),
  );
  const totalContentWidth = measurements.reduce((sum, column) => sum + column.contentWidth, 0);
  const tableWidth = Math.max(minWidth, totalContentWidth);
  const layout: TableLayout = { w: tableWidth, h: 0, columns: [], rows: [] };

  let x = 0;
  for (const { contentWidth, isNumeric } of measurements) {
    const w = contentWidth + (tableWidth - totalContentWidth) / measurements.length;
    layout.columns.push({ x, w, isNumeric });
    x += w;
  }
  for (const cells of cellRows) {
    const lineCounts = layout.columns.map(({ w }, columnIndex) =>
      estimateLineCount(cells[columnIndex] ?? '', fontSize, w - 2 * paddingX),
    );
    const h = Math.max(...lineCounts) * lineHeight + 2 * paddingY;
    layout.rows.push({ y: layout.h, h, cells });
    layout.h += h;
  }
  return layout;
}
