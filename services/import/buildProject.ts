import {
  createParagraph,
  DEFAULT_SHEET_COLUMNS,
  deriveId,
  MAX_TITLE_LENGTH,
  truncateText,
} from '@dayleaf/core';
import type { SheetColumn } from '@/shared/api/generated';
import { toSingleLine } from './itemLimits';
import { createProjectMemo, type SourceItem, type SourceProject } from './sourceContent';
import type { ImportedProject } from './types';

const COLUMN_NAMESPACE_ID = '6f0d1c52-8a37-4be9-9c44-1d7e52a3b0f8';
const DONE_COLUMN_NAME = /^[^\p{L}\d]*(done|completed?|finished)[^\p{L}\d]*$/iu;
const FIRST_COLUMN = { id: 'todo', name: 'Todo' };
const LAST_COLUMN = { id: 'done', name: 'Done' };

function fitName(name: string): string {
  return truncateText(toSingleLine(name)) || 'Untitled';
}

/**
 * Returns the sheet's columns, and points the `columnId` of `items` at them. A sheet's last column
 * means done, so it is the source's own done column or an added one, never just its last list.
 */
function assignColumns({ columns }: SourceProject, items: SourceItem[]): SheetColumn[] {
  const doneColumn = columns.filter(({ name }) => DONE_COLUMN_NAME.test(name)).at(-1);
  const openColumnsBySourceId = new Map(
    columns
      .filter(({ id }) => id !== doneColumn?.id)
      .map(({ id, name }) => [
        id,
        { id: deriveId(COLUMN_NAMESPACE_ID, JSON.stringify(id)), name: fitName(name) },
      ]),
  );

  for (const item of items) {
    const isInDoneColumn = doneColumn !== undefined && item.columnId === doneColumn.id;
    if (isInDoneColumn && item.type === 'todo' && item.status === 'open' && !item.routineRule) {
      item.status = 'done';
      item.warningKinds.push('completedByColumn');
    }
    const defaultColumn = isInDoneColumn || item.status === 'done' ? LAST_COLUMN : FIRST_COLUMN;
    item.columnId = (openColumnsBySourceId.get(item.columnId ?? '') ?? defaultColumn).id;
  }

  if (openColumnsBySourceId.size === 0) return DEFAULT_SHEET_COLUMNS;
  const needsFirstColumn = items.some(
    (item) => item.columnId === FIRST_COLUMN.id && !item.isArchived,
  );
  return [
    ...(needsFirstColumn ? [FIRST_COLUMN] : []),
    ...openColumnsBySourceId.values(),
    { ...LAST_COLUMN, name: fitName(doneColumn?.name ?? LAST_COLUMN.name) },
  ].map((column, order) => ({ ...column, order }));
}

export function buildProject(project: SourceProject, items: SourceItem[]): ImportedProject {
  return {
    id: project.id,
    title: fitName(project.title),
    folderName: project.folderName ? fitName(project.folderName) : null,
    isArchived: project.isArchived ?? false,
    columns: assignColumns(project, items),
  };
}

/** Returns a memo with the names that `buildProject` shortens, or no item when it shortens none. */
export function createLongNameMemos(project: SourceProject): SourceItem[] {
  const longNames = [
    project.title,
    project.folderName ?? '',
    ...project.columns.map(({ name }) => name),
  ]
    .map(toSingleLine)
    .filter((name) => name.length > MAX_TITLE_LENGTH);
  if (longNames.length === 0) return [];
  const memo = createProjectMemo(project, longNames.map(createParagraph));
  return [{ ...memo, title: 'Full names', warningKinds: ['longName'] }];
}
