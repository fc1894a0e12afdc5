import { truncateText } from '@dayleaf/core';
import { readCsvTable, type CsvHeader } from '../csv/csvTable';
import {
  addDetail,
  createProjectMemo,
  setParent,
  type SourceContent,
  type SourceItem,
  type SourceProject,
} from '../sourceContent';
import type { ImportContext } from '../types';
import { createWarning } from '../warnings';
import {
  appendComment,
  readTask,
  TODOIST_LAYOUT,
  type TodoistContext,
  type TodoistRow,
} from './readTask';
import { realignCells } from './realignCells';

/** The latest task, preceded by its ancestors. */
type TaskPath = { item: SourceItem; indent: number }[];

/** Removes the extension, the " (1)" of a second download and the " [id]" of a Todoist backup. */
function getProjectTitle(fileName: string): string {
  const title = fileName
    .replace(/^.*[/\\]/, '')
    .replace(/\.\w+$/, '')
    .replace(/ ?\(\d\d?\)$/, '')
    .replace(/ \[\w{6,}\]$/, '');
  return title.trim() || 'Todoist';
}

function appendToPath(path: TaskPath, item: SourceItem, indent: number): void {
  while ((path.at(-1)?.indent ?? -Infinity) >= indent) path.pop();
  if (indent > 1) setParent(item, path.at(-1)?.item);
  path.push({ item, indent });
}

function describeRow({ rowNumber, getCell }: TodoistRow): string {
  return truncateText(`Row ${rowNumber}: ${getCell('content') || getCell('type')}`);
}

/** A Todoist file is one project, which only the file's name names. */
export function readTodoist(
  text: string,
  header: CsvHeader,
  context: ImportContext,
): SourceContent {
  const { rows, warnings } = readCsvTable(text, header, TODOIST_LAYOUT, realignCells);
  const title = getProjectTitle(context.fileName);
  const project: SourceProject = { id: `todoist:${title}`, title, columns: [] };
  const taskContext: TodoistContext = { ...context, projectId: project.id, phraseCache: new Map() };
  const projectMemo = createProjectMemo(project, []);
  const items: SourceItem[] = [];
  let path: TaskPath = [];

  for (const row of rows) {
    const type = row.getCell('type').toLowerCase();
    const content = row.getCell('content');
    let item = projectMemo;
    if (type === 'task') {
      item = readTask(row, taskContext);
      item.columnId = project.columns.at(-1)?.id;
      appendToPath(path, item, Math.max(1, Number(row.getCell('indent')) || 1));
      items.push(item);
    } else if (type === 'section') {
      project.columns.push({ id: `section:${content}`, name: content });
      if (row.getCell('description'))
        appendComment(item, `${content}: ${row.getCell('description')}`);
      path = [];
    } else if (type === 'note' || type === 'project_note') {
      if (type === 'note') item = path.at(-1)?.item ?? projectMemo;
      appendComment(item, content);
    } else if (type !== 'meta') {
      warnings.push(createWarning('skippedEntry', describeRow(row)));
      continue;
    }
    addDetail(item, 'More cells', row.surplusText, 'misalignedRow');
  }

  if (projectMemo.blocks.length + projectMemo.details.length > 0)
    items.unshift({ ...projectMemo, columnId: project.columns[0]?.id });
  const isEmpty = items.length + project.columns.length === 0;
  return { format: 'todoist', projects: isEmpty ? [] : [project], items, warnings };
}
