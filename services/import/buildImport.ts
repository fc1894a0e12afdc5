import { MAX_TITLE_LENGTH, truncateText, type DocumentNode } from '@dayleaf/core';
import { groupBy } from '@/shared/utils/collections';
import { buildProject, createLongNameMemos } from './buildProject';
import { fitBody, fitPlace, fitTags, fitTitle } from './itemLimits';
import { addDetail, createSourceItem, type SourceContent, type SourceItem } from './sourceContent';
import { describeDate } from './sourceDates';
import type { ImportContext, ImportedItem, ParsedImport } from './types';
import { createWarning, type ImportWarning } from './warnings';

function numberItemIds(items: SourceItem[]): void {
  for (const equalItems of groupBy(items, (item) => item.id).values())
    for (const [index, item] of equalItems.entries()) item.id = `${item.id}#${index}`;
}

function selectAlarm(item: SourceItem, { timeZone }: ImportContext): string | null {
  const [alarmAt, ...otherTimes] = [...new Set(item.alarmTimes)].sort();
  if (alarmAt === undefined) return null;
  if (item.routineRule && alarmAt !== item.due?.dueAt)
    addDetail(item, 'Alarm', describeDate({ dueAt: alarmAt }, timeZone), 'routineAlarm');
  for (const dueAt of otherTimes)
    addDetail(item, 'Another alarm', describeDate({ dueAt }, timeZone), 'extraAlarms');
  return item.routineRule?.time === null ? null : alarmAt;
}

function createContinuation(
  parent: SourceItem,
  title: string,
  { content = [] }: DocumentNode,
  partNumber: number,
): SourceItem {
  const suffix = ` (part ${partNumber})`;
  return createSourceItem({
    id: parent.id + suffix,
    type: 'memo',
    title: truncateText(title, MAX_TITLE_LENGTH - suffix.length) + suffix,
    blocks: content,
    parent,
  });
}

/** Returns the item, followed by the memos that continue an oversized body. Appends to `warnings`. */
function buildItems(
  source: SourceItem,
  context: ImportContext,
  warnings: ImportWarning[],
): ImportedItem[] {
  const { status, isArchived, routineRule = null } = source;
  // Each of these may add to the body, so the body comes last.
  const title = fitTitle(source);
  const tags = fitTags(source);
  const place = fitPlace(source);
  const alarmAt = selectAlarm(source, context);
  const [body = null, ...otherBodies] = fitBody(source);
  for (const kind of new Set(source.warningKinds)) warnings.push(createWarning(kind, title));

  const due = routineRule ? null : source.due;
  const createdAt =
    source.createdAt && source.createdAt < context.referenceTime
      ? source.createdAt
      : context.referenceTime;
  const item: ImportedItem = {
    id: source.id,
    projectId: source.projectId ?? null,
    type: routineRule ? 'routine' : source.type,
    title,
    body,
    status: isArchived ? 'archived' : status,
    statusBeforeArchive: isArchived ? status : null,
    columnStatusId: source.columnId ?? null,
    priority: source.priority ?? 'none',
    dueAt: due?.dueAt ?? null,
    allDay: due?.allDay ?? false,
    closedAt: status === 'open' ? null : (source.closedAt ?? createdAt),
    tags,
    linkedItemIds: source.parent ? [source.parent.id] : [],
    routineRule,
    alarmAt,
    place,
    createdAt,
  };
  const continuations = otherBodies.flatMap((otherBody, index) =>
    buildItems(createContinuation(source, title, otherBody, index + 2), context, warnings),
  );
  return [item, ...continuations];
}

/** Applies Dayleaf's limits and board rules to what a format's reader found. */
export function buildImport(content: SourceContent, context: ImportContext): ParsedImport {
  const sourceItems = [...content.items, ...content.projects.flatMap(createLongNameMemos)];
  numberItemIds(sourceItems);
  const itemsByProjectId = groupBy(sourceItems, (item) => item.projectId);
  const projects = content.projects.map((project) =>
    buildProject(project, itemsByProjectId.get(project.id) ?? []),
  );
  const warnings = [...content.warnings];
  const items = sourceItems.flatMap((item) => buildItems(item, context, warnings));
  return { format: content.format, projects, items, warnings };
}
