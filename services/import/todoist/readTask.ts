import { formatCount } from '@dayleaf/core';
import { z } from 'zod';
import type { Priority } from '@/shared/api/generated';
import { readCode } from '../csv/csvCells';
import type { CsvRow } from '../csv/csvTable';
import { parseMarkdown } from '../markdownBlocks';
import { addDetail, createSourceItem, type SourceItem } from '../sourceContent';
import { resolveTimeZone } from '../sourceDates';
import type { ImportContext } from '../types';
import { parseDatePhrase, type DatePhrase } from './datePhrase';

export const TODOIST_LAYOUT = {
  requiredColumns: ['type', 'content'],
  columns: [
    'type',
    'content',
    'description',
    'iscollapsed',
    'priority',
    'indent',
    'author',
    'responsible',
    'date',
    'datelang',
    'timezone',
    'duration',
    'durationunit',
    'deadline',
    'deadlinelang',
  ],
} as const;

export type TodoistRow = CsvRow<(typeof TODOIST_LAYOUT.columns)[number]>;

export interface TodoistContext extends ImportContext {
  projectId: string;
  /** Parsing a phrase is slow, and a file repeats few of them. */
  phraseCache: Map<string, DatePhrase>;
}

const PRIORITIES: Record<number, Priority> = { 1: 'high', 2: 'medium', 3: 'low', 4: 'none' };
const LABEL = /(?:^|\s)@([^\s@]+)/g;
const MARKDOWN_LINK = /\[([^[\]]+)\]\((https?:[^\s()]+)\)/g;
const ATTACHMENT = /\[\[file\s*(\{(?:(?!\[\[file).)*?\})\s*\]\]/g;

const attachmentSchema = z
  .object({ file_name: z.string(), file_url: z.string(), title: z.string(), url: z.string() })
  .partial();

function applyDatePhrase(
  item: SourceItem,
  row: TodoistRow,
  column: 'date' | 'deadline',
  context: TodoistContext,
): void {
  const phrase = row.getCell(column);
  if (phrase === '') return;
  const language = row.getCell(`${column}lang`);
  const timeZone = resolveTimeZone(item, row.getCell('timezone'), context.timeZone);
  const cacheKey = [phrase, language, timeZone].join('\n');
  const datePhrase =
    context.phraseCache.get(cacheKey) ??
    parseDatePhrase(phrase, language, { ...context, timeZone });
  context.phraseCache.set(cacheKey, datePhrase);

  item.due = datePhrase.due;
  item.routineRule = datePhrase.routineRule;
  if (datePhrase.warningKind) addDetail(item, 'Date', phrase, datePhrase.warningKind);
}

export function readTask(row: TodoistRow, context: TodoistContext): SourceItem {
  const content = row.getCell('content');
  const title = content.replace(LABEL, '').replace(MARKDOWN_LINK, '$1').trim();
  const item = createSourceItem({
    id: `${context.projectId}:${title}`,
    projectId: context.projectId,
    title,
    blocks: parseMarkdown(row.getCell('description')),
    tags: Array.from(content.matchAll(LABEL), ([, label = '']) => label),
  });
  item.priority = readCode(item, 'Priority', row.getCell('priority'), PRIORITIES);
  for (const [, , url = ''] of content.matchAll(MARKDOWN_LINK)) addDetail(item, 'Link', url);

  const hasDate = row.getCell('date') !== '';
  applyDatePhrase(item, row, hasDate ? 'date' : 'deadline', context);
  if (hasDate) addDetail(item, 'Deadline', row.getCell('deadline'), 'secondDate');
  const duration = Number(row.getCell('duration'));
  if (duration > 0)
    addDetail(
      item,
      'Duration',
      formatCount(duration, row.getCell('durationunit') || 'minute'),
      'secondDate',
    );
  addDetail(item, 'Assigned to', row.getCell('responsible').replace(/ \(\d+\)$/, ''), 'people');
  if (row.isRealigned) item.warningKinds.push('misalignedRow');
  return item;
}

function describeAttachment(json: string): string {
  try {
    const attachment = attachmentSchema.parse(JSON.parse(json));
    return (
      [attachment.file_name ?? attachment.title, attachment.file_url ?? attachment.url]
        .join(' ')
        .trim() || json
    );
  } catch {
    return json;
  }
}

export function appendComment(item: SourceItem, comment: string): void {
  for (const block of parseMarkdown(comment.replace(ATTACHMENT, '').trim()))
    item.blocks.push(block);
  for (const [, json = ''] of comment.matchAll(ATTACHMENT))
    addDetail(item, 'Attachment', describeAttachment(json), 'attachment');
}
