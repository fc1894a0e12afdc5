import {
  getCalendarDate,
  getChecklistProgress,
  getDueDate,
  getDueTime,
  isCompletableType,
  type CalendarDate,
} from '@dayleaf/core';
import type { ItemListEntry } from '@/repositories/items';
import type { Item } from '@/shared/api/generated';
import type { IconName } from '@/shared/components/Icon';
import type { ColorName } from '@/shared/constants/colors';
import { formatRelativeDate, formatTime } from '@/shared/utils/formatDate';
import { formatRoutineRule } from '@/shared/utils/formatRoutineRule';

export interface MetadataSegment {
  text: string;
  /** Read by screen readers in place of `text`, to convey what the icon or colour shows. */
  accessibilityLabel?: string;
  color?: ColorName;
  icon?: IconName;
  iconColor?: ColorName;
}

interface MetadataContext {
  today: CalendarDate;
  timeZone: string;
  listDate?: CalendarDate;
}

function listRoutineSegments({ item, occurrence }: ItemListEntry): MetadataSegment[] {
  const { routineRule, alarmAt } = item;
  if (routineRule === null) return [];
  const segments: MetadataSegment[] = [
    { icon: 'repeat', iconColor: 'accent', text: formatRoutineRule(routineRule) },
  ];
  if (occurrence?.isSkipped) segments.push({ text: 'Skipped' });
  else if (routineRule.time)
    segments.push({ icon: alarmAt ? 'bell' : undefined, text: formatTime(routineRule.time) });
  return segments;
}

function listDueSegments(
  item: Item,
  { today, timeZone, listDate }: MetadataContext,
): MetadataSegment[] {
  // An undated item with an alarm shows when the alarm rings.
  const dueFields = item.dueAt === null ? { dueAt: item.alarmAt, allDay: false } : item;
  const date = getDueDate(dueFields, timeZone);
  if (date === null) return [];
  const time = getDueTime(dueFields, timeZone);
  const parts = [
    date !== listDate && formatRelativeDate(date, today),
    time && formatTime(time),
  ].filter(Boolean);
  const hasAlarm = item.alarmAt !== null && item.status === 'open';
  if (parts.length === 0 && listDate === today && !hasAlarm) return [];

  const text = parts.join(', ') || 'All day';
  const isOverdue =
    item.dueAt !== null && date < today && item.status === 'open' && isCompletableType(item.type);
  return [
    {
      text,
      accessibilityLabel: [isOverdue && 'Overdue', text, hasAlarm && 'alarm set']
        .filter(Boolean)
        .join(', '),
      color: isOverdue ? 'danger' : undefined,
      icon: hasAlarm ? 'bell' : undefined,
      iconColor: isOverdue ? 'danger' : 'warning',
    },
  ];
}

function listDateSegments(entry: ItemListEntry, context: MetadataContext): MetadataSegment[] {
  const { item } = entry;
  if (item.type === 'routine') return listRoutineSegments(entry);
  if (item.closedAt === null || context.listDate) return listDueSegments(item, context);
  const text = formatRelativeDate(getCalendarDate(item.closedAt, context.timeZone), context.today);
  return [{ text, accessibilityLabel: `Closed ${text}` }];
}

/** Returns the parts of the line under a row's title. A list about one day leaves out tags. */
export function listMetadataSegments(
  entry: ItemListEntry,
  context: MetadataContext,
): MetadataSegment[] {
  const { item, projectTitle } = entry;
  const segments = listDateSegments(entry, context);
  const { checkedCount, totalCount } = getChecklistProgress(item.body);
  if (totalCount > 0) {
    segments.push({
      icon: 'check-square',
      text: `${checkedCount}/${totalCount}`,
      accessibilityLabel: `${checkedCount} of ${totalCount} checked`,
    });
  }
  if (projectTitle) segments.push({ text: projectTitle });
  if (item.place?.label) segments.push({ icon: 'map-pin', text: item.place.label });
  if (!context.listDate && item.tags.length > 0)
    segments.push({ text: item.tags.map((tag) => `#${tag}`).join(' ') });
  return segments;
}
