import { addDetail, type SourceItem } from '../sourceContent';

/** Reads an integer as a spreadsheet may have formatted it, with a minus sign or grouped digits. */
export function parseInteger(cell: string): number {
  return Number(
    cell
      .normalize('NFKC')
      .replace('−', '-')
      .replace(/[,. '](?=\d{3}\b)/g, ''),
  );
}

/** Returns the value of the numeric code in `cell`. An unknown code is kept in the body of `item`. */
export function readCode<Value>(
  item: SourceItem,
  label: string,
  cell: string,
  valuesByCode: Record<number, Value>,
): Value | undefined {
  const value = cell === '' ? undefined : valuesByCode[parseInteger(cell)];
  if (value === undefined) addDetail(item, label, cell, 'unreadableValue');
  return value;
}

export function isTrueCell(cell: string): boolean {
  return /^(true|t|yes|y|1)$/i.test(cell);
}
