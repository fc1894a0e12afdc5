import { groupBy } from '@/shared/utils/collections';
import { parseInteger } from '../csv/csvCells';
import { readCsvTable, type CsvHeader } from '../csv/csvTable';
import { setParent, type SourceContent, type SourceProject } from '../sourceContent';
import type { ImportContext } from '../types';
import { createWarning } from '../warnings';
import { readTask, TICKTICK_LAYOUT, type TickTickRow } from './readTask';

function getListName(row: TickTickRow): string {
  return row.getCell('listname') || 'Inbox';
}

function getProjectId(row: TickTickRow): string {
  return `ticktick:${row.getCell('foldername')}/${getListName(row)}`;
}

function sortRows(rows: TickTickRow[], column: 'order' | 'columnorder'): TickTickRow[] {
  return rows
    .map((row) => ({ row, order: parseInteger(row.getCell(column)) || 0 }))
    .sort((left, right) => left.order - right.order)
    .map(({ row }) => row);
}

function readProjects(rows: TickTickRow[]): SourceProject[] {
  const columnRows = sortRows(
    rows.filter((row) => row.getCell('columnname')),
    'columnorder',
  );
  const columnRowsByProjectId = groupBy(columnRows, getProjectId);
  const rowsByProjectId = new Map(rows.map((row) => [getProjectId(row), row]));
  return Array.from(rowsByProjectId, ([id, row]) => {
    const columnNames = new Set(
      columnRowsByProjectId.get(id)?.map(({ getCell }) => getCell('columnname')),
    );
    return {
      id,
      title: getListName(row),
      folderName: row.getCell('foldername'),
      columns: Array.from(columnNames, (name) => ({ id: name, name })),
    };
  });
}

function isTaskRow({ getCell }: TickTickRow): boolean {
  return Boolean(getCell('title') || getCell('content') || getCell('createdtime'));
}

export function readTickTick(
  text: string,
  header: CsvHeader,
  context: ImportContext,
): SourceContent {
  const { rows, warnings } = readCsvTable(text, header, TICKTICK_LAYOUT);
  const taskRows = rows.filter(isTaskRow);
  for (const row of rows)
    if (!isTaskRow(row)) warnings.push(createWarning('skippedEntry', `Row ${row.rowNumber}`));

  const tasks = sortRows(taskRows, 'order').map((row) => ({
    row,
    item: readTask(row, getProjectId(row), context),
  }));
  const itemsByTaskId = new Map(tasks.map(({ row, item }) => [row.getCell('taskid'), item]));
  for (const { row, item } of tasks) {
    const parentId = row.getCell('parentid');
    if (parentId) setParent(item, itemsByTaskId.get(parentId));
  }
  return {
    format: 'ticktick',
    projects: readProjects(taskRows),
    items: tasks.map(({ item }) => item),
    warnings,
  };
}
