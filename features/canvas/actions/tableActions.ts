import {
  MAX_TABLE_COLUMN_COUNT,
  MAX_TABLE_ROW_COUNT,
  normalizeTableRows,
} from '@dayleaf/core/board';
import type { VisibleElement } from '@/features/boards/boardView';
import type { TableCell } from '@/services/commands/canvasElements';
import { showErrorToast } from '@/shared/utils/toast';
import type { Canvas, EditableCanvas } from '../hooks/useCanvas';
import {
  clampCell,
  countColumns,
  insertColumn,
  insertRow,
  removeColumn,
  removeRow,
} from '../utils/tableEdits';
import type { ElementAction } from './elementAction';

export function getActiveCell({ activeCell }: Canvas, table: VisibleElement): TableCell {
  const cell = activeCell?.elementId === table.id ? activeCell : undefined;
  return clampCell(normalizeTableRows(table.content.rows), cell);
}

export function editTableCell(
  canvas: EditableCanvas,
  table: VisibleElement,
  cell: TableCell,
): void {
  canvas.setActiveCell({ elementId: table.id, ...cell });
  canvas.textEditor.startEdit(table, { cell });
}

/** Rows and columns are added after the active cell, and removed at it. */
export function listTableActions(canvas: EditableCanvas, table: VisibleElement): ElementAction[] {
  const rows = normalizeTableRows(table.content.rows);
  const { rowIndex, columnIndex } = getActiveCell(canvas, table);

  function saveRows(nextRows: string[][], nextCell: Partial<TableCell> = {}): void {
    canvas.setActiveCell({ elementId: table.id, rowIndex, columnIndex, ...nextCell });
    void canvas.writer.saveChanges([{ id: table.id, content: { rows: nextRows } }]);
  }

  return [
    {
      label: 'Row',
      accessibilityLabel: 'Add row',
      icon: 'plus-circle',
      onPress: () =>
        rows.length < MAX_TABLE_ROW_COUNT
          ? saveRows(insertRow(rows, rowIndex + 1), { rowIndex: rowIndex + 1 })
          : showErrorToast(`A table holds up to ${MAX_TABLE_ROW_COUNT} rows.`),
    },
    {
      label: 'Column',
      accessibilityLabel: 'Add column',
      icon: 'plus-circle',
      onPress: () =>
        countColumns(rows) < MAX_TABLE_COLUMN_COUNT
          ? saveRows(insertColumn(rows, columnIndex + 1), { columnIndex: columnIndex + 1 })
          : showErrorToast(`A table holds up to ${MAX_TABLE_COLUMN_COUNT} columns.`),
    },
    {
      label: 'Row',
      accessibilityLabel: 'Remove row',
      icon: 'minus-circle',
      isDisabled: rows.length === 1,
      onPress: () => saveRows(removeRow(rows, rowIndex)),
    },
    {
      label: 'Column',
      accessibilityLabel: 'Remove column',
      icon: 'minus-circle',
      isDisabled: countColumns(rows) === 1,
      onPress: () => saveRows(removeColumn(rows, columnIndex)),
    },
  ];
}
