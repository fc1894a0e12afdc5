import { compareByOrder } from '@dayleaf/core';
import Papa from 'papaparse';
import type { RecordEntry, RecordField } from '@/shared/api/generated';

/** Papa Parse's own pattern misses text of several lines, and a formula that follows a space. */
const FORMULA_START = /^[\t\r\n]|^\s*[=+\-@＝＋－＠]/;
/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

function getColumnName({ name, unit, kind }: RecordField): string {
  const unitName = kind === 'duration' ? 'minutes' : unit;
  return unitName ? `${name} (${unitName})` : name;
}

export function renderRecordsCsv(allFields: RecordField[], records: RecordEntry[]): string {
  const fields = allFields.filter((field) => field.deletedAt === null).sort(compareByOrder);
  const rows = records
    .filter((record) => record.deletedAt === null)
    .sort(
      (left, right) =>
        Date.parse(left.date) - Date.parse(right.date) ||
        Date.parse(left.createdAt) - Date.parse(right.createdAt),
    )
    .map(({ date, values }) => [date, ...fields.map(({ id }) => values[id])]);
  const csv = Papa.unparse([['Date', ...fields.map(getColumnName)], ...rows], {
    escapeFormulae: FORMULA_START,
    // Quoted text stays in one cell even where a semicolon is the delimiter.
    quotes: (value: unknown) => typeof value === 'string',
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
