import Papa from 'papaparse';
import { UserFacingError } from '@/shared/utils/UserFacingError';
import { createWarning, type ImportWarning } from '../warnings';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 65_536;

/** Column names are in the form that `normalizeColumnName` returns. */
export interface CsvLayout<Column extends string> {
  columns: readonly Column[];
  /** The columns by which the header row is recognized. */
  requiredColumns: readonly Column[];
}

export interface CsvHeader {
  delimiter: string;
  rowIndex: number;
  /** The number of the layout's columns that the header has. */
  knownColumnCount: number;
}

export interface CsvRow<Column extends string> {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  /** Returns the trimmed cell, or '' when the file lacks `column`. */
  getCell(column: Column): string;
  /** The text of the cells that lie beyond the header. */
  surplusText: string;
  isRealigned: boolean;
}

/** Returns the cells of a misaligned row in their columns, or null to leave the row as it is. */
type RealignCells = (cells: string[], columnNames: string[], delimiter: string) => string[] | null;

function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[\s_"-]/g, '');
}

function isHeaderRow(cells: string[], { requiredColumns }: CsvLayout<string>): boolean {
  const names = cells.map(normalizeColumnName);
  return requiredColumns.every((column) => names.includes(column));
}

/** Papa Parse's own delimiter detection is misled by rows above the header, so each delimiter is tried. */
export function findCsvHeader(text: string, layout: CsvLayout<string>): CsvHeader | null {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      newline: '\n',
    });
    const rowIndex = data.findIndex((cells) => isHeaderRow(cells, layout));
    const knownCells = data[rowIndex]?.filter((cell) =>
      layout.columns.includes(normalizeColumnName(cell)),
    );
    if (knownCells) return { delimiter, rowIndex, knownColumnCount: knownCells.length };
  }
  return null;
}

function parseRecords(text: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  if (errors[0])
    throw new UserFacingError(
      `Row ${(errors[0].row ?? 0) + 1} has a quotation mark without its pair, so the rows after it can't be told apart. Fix that row, or export the file again.`,
    );
  return data;
}

function getColumnIndexes(
  headerCells: string[],
  { columns }: CsvLayout<string>,
): Map<string, number> {
  const indexesByColumn = new Map<string, number>();
  for (const [index, cell] of headerCells.entries()) {
    const name = normalizeColumnName(cell);
    if (indexesByColumn.has(name))
      throw new UserFacingError(
        `This file has two columns named “${cell.trim()}”. Remove one and try again.`,
      );
    if (columns.includes(name)) indexesByColumn.set(name, index);
  }
  return indexesByColumn;
}

/** Returns the rows below `header`, without empty rows and repeats of the header. */
export function readCsvTable<Column extends string>(
  text: string,
  { delimiter, rowIndex }: CsvHeader,
  layout: CsvLayout<Column>,
  realignCells?: RealignCells,
): { rows: CsvRow<Column>[]; warnings: ImportWarning[] } {
  const [headerCells = [], ...records] = parseRecords(text, delimiter).slice(rowIndex);
  const columnNames = headerCells.map(normalizeColumnName);
  const indexesByColumn = getColumnIndexes(headerCells, layout);
  const ignoredIndexes = new Set<number>();
  const rows: CsvRow<Column>[] = [];

  for (const [recordIndex, record] of records.entries()) {
    const realignedCells = realignCells?.(record, columnNames, delimiter);
    const cells = (realignedCells || record).map((cell) => cell.trim());
    const getCell = (column: Column): string =>
      cells[indexesByColumn.get(column) ?? cells.length] ?? '';
    const repeatsHeader = layout.requiredColumns.every(
      (column) => normalizeColumnName(getCell(column)) === column,
    );
    if (repeatsHeader || !cells.some(Boolean)) continue;

    columnNames.forEach((name, index) => {
      if (cells[index] && !indexesByColumn.has(name)) ignoredIndexes.add(index);
    });
    rows.push({
      rowNumber: rowIndex + recordIndex + 2,
      getCell,
      surplusText: cells.slice(columnNames.length).filter(Boolean).join(', '),
      isRealigned: Boolean(realignedCells),
    });
  }

  const warnings = [...ignoredIndexes].map((index) =>
    createWarning('unknownColumn', headerCells[index]?.trim() || `Column ${index + 1}`),
  );
  return { rows, warnings };
}
