import type { RecordField } from '@/shared/api/generated';
import { MIN_TOUCH_TARGET } from '@/shared/constants/layout';

const DATE_COLUMN_WIDTH = 96;
const MIN_COLUMN_WIDTHS: Record<RecordField['kind'], number> = {
  number: 84,
  duration: 84,
  text: 176,
};
const MAX_FONT_SCALE = 2;

export interface TableColumn {
  field: RecordField;
  width: number;
}

export interface TableLayout {
  columns: TableColumn[];
  dateColumnWidth: number;
  totalWidth: number;
  /** Fixed, so that the date column and the cells line up without sharing a row view. */
  rowHeight: number;
  headerHeight: number;
}

/** Columns stretch to fill `availableWidth`, and overflow it rather than shrink below their minimum. */
export function getTableLayout(
  fields: RecordField[],
  availableWidth: number,
  fontScale: number,
): TableLayout {
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const dateColumnWidth = Math.min(DATE_COLUMN_WIDTH * scale, availableWidth * 0.45);
  const minFieldsWidth = fields.reduce((total, field) => total + MIN_COLUMN_WIDTHS[field.kind], 0);
  const widthFactor = Math.max(scale, (availableWidth - dateColumnWidth) / minFieldsWidth);
  return {
    columns: fields.map((field) => ({ field, width: MIN_COLUMN_WIDTHS[field.kind] * widthFactor })),
    dateColumnWidth,
    totalWidth: dateColumnWidth + minFieldsWidth * widthFactor,
    rowHeight: Math.round(MIN_TOUCH_TARGET + 20 * (scale - 1)),
    headerHeight: Math.round(16 + 36 * scale),
  };
}
