import {
  addCalendarDays,
  createChecklist,
  getWallClockTime,
  toInstant,
  type DocumentNode,
} from '@dayleaf/core';
import type { Priority } from '@/shared/api/generated';
import { isTrueCell, readCode } from '../csv/csvCells';
import type { CsvRow } from '../csv/csvTable';
import { parseMarkdown } from '../markdownBlocks';
import { applyRecurrence } from '../routineSchedule';
import { addDetail, createSourceItem, type SourceDate, type SourceItem } from '../sourceContent';
import {
  addIsoDuration,
  createAllDayDate,
  createTimedDate,
  describeDate,
  readIsoDate,
  resolveTimeZone,
} from '../sourceDates';
import type { ImportContext } from '../types';

export const TICKTICK_LAYOUT = {
  requiredColumns: ['listname', 'title'],
  columns: [
    'foldername',
    'listname',
    'title',
    'kind',
    'tags',
    'content',
    'ischecklist',
    'startdate',
    'duedate',
    'reminder',
    'repeat',
    'priority',
    'status',
    'createdtime',
    'completedtime',
    'order',
    'timezone',
    'isallday',
    'isfloating',
    'columnname',
    'columnorder',
    'viewmode',
    'taskid',
    'parentid',
    'projectkind',
  ],
} as const;

export type TickTickRow = CsvRow<(typeof TICKTICK_LAYOUT.columns)[number]>;

const PRIORITIES: Record<number, Priority> = { 0: 'none', 1: 'low', 3: 'medium', 5: 'high' };
/** Older files call status 2 "Archived", by which they mean completed some time ago. */
const STATUSES: Record<number, SourceItem['status']> = {
  [-1]: 'letGo',
  0: 'open',
  1: 'done',
  2: 'done',
};
/**
 * UTC+13. At midnight in any zone from Hawaii to New Zealand, it has the same date as that zone.
 * It names a place because iOS does not list the Etc zones.
 */
const EASTERNMOST_TIME_ZONE = 'Pacific/Tongatapu';
const CHECKLIST_ENTRY = /([▫▪])\ufe0f?([^▫▪\n]*)/g;

function readContent(row: TickTickRow): DocumentNode[] {
  const content = row.getCell('content');
  const isChecklist =
    isTrueCell(row.getCell('ischecklist')) || /^checklist$/i.test(row.getCell('kind'));
  const entries = Array.from(
    isChecklist ? content.matchAll(CHECKLIST_ENTRY) : [],
    ([, marker, text = '']) => ({
      text: text.trim(),
      checked: marker === '▪',
    }),
  );
  if (entries.length === 0) return parseMarkdown(content);
  return [...parseMarkdown(content.replace(CHECKLIST_ENTRY, '')), createChecklist(entries)];
}

/** Every date is written in UTC: an all-day one as midnight, and a floating one as its time, in the row's zone. */
function readDate(
  item: SourceItem,
  row: TickTickRow,
  column: 'startdate' | 'duedate',
  context: ImportContext,
): SourceDate | null {
  const utcDate = readIsoDate(
    item,
    column === 'duedate' ? 'Due' : 'Starts',
    row.getCell(column),
    'UTC',
  );
  if (!utcDate) return null;
  const isAllDay = utcDate.allDay || isTrueCell(row.getCell('isallday'));
  const timeZone = resolveTimeZone(
    item,
    row.getCell('timezone'),
    isAllDay ? EASTERNMOST_TIME_ZONE : context.timeZone,
  );
  const zonedDate = utcDate.allDay ? utcDate : createTimedDate(Date.parse(utcDate.dueAt), timeZone);
  if (!zonedDate) return null;
  if (isAllDay) return createAllDayDate(zonedDate.date, context.timeZone);
  if (!isTrueCell(row.getCell('isfloating'))) return zonedDate;
  const time = getWallClockTime(zonedDate.dueAt, timeZone);
  return createTimedDate(
    toInstant(zonedDate.date, time, context.timeZone).getTime(),
    context.timeZone,
  );
}

function applySchedule(item: SourceItem, row: TickTickRow, context: ImportContext): void {
  const start = readDate(item, row, 'startdate', context);
  const end = readDate(item, row, 'duedate', context);
  item.due = end ?? start;
  if (start && end && start.dueAt < end.dueAt) {
    // A range of days ends at the midnight after its last day.
    if (end.allDay) item.due = createAllDayDate(addCalendarDays(end.date, -1), context.timeZone);
    if (start.dueAt !== item.due?.dueAt)
      addDetail(item, 'Starts', describeDate(start, context.timeZone), 'secondDate');
  }

  for (const trigger of row
    .getCell('reminder')
    .split(/[\s,;]+/)
    .filter(Boolean)) {
    const alarmAt = addIsoDuration(start ?? end, trigger.replace(/^TRIGGER:/i, ''));
    if (alarmAt) item.alarmTimes.push(alarmAt);
    else addDetail(item, 'Reminder', trigger, 'unreadableValue');
  }
  applyRecurrence(item, row.getCell('repeat'), context);
}

export function readTask(row: TickTickRow, projectId: string, context: ImportContext): SourceItem {
  const title = row.getCell('title');
  const item = createSourceItem({
    id: `${projectId}:${title}`,
    type: /^note$/i.test(row.getCell('kind')) ? 'memo' : 'todo',
    title,
    blocks: readContent(row),
    tags: row.getCell('tags').split(','),
    projectId,
    columnId: row.getCell('columnname'),
  });
  item.priority = readCode(item, 'Priority', row.getCell('priority'), PRIORITIES);
  item.status = readCode(item, 'Status', row.getCell('status'), STATUSES) ?? 'open';
  item.createdAt = readIsoDate(item, 'Created', row.getCell('createdtime'), 'UTC')?.dueAt;
  item.closedAt = readIsoDate(item, 'Completed', row.getCell('completedtime'), 'UTC')?.dueAt;
  // taskId is a row number that differs between exports, whereas the creation time survives even a move.
  if (item.createdAt) item.id = `ticktick:${item.createdAt}:${title}`;
  applySchedule(item, row, context);
  addDetail(item, 'More cells', row.surplusText, 'misalignedRow');
  return item;
}
