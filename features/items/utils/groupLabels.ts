import { countDaysBetween, getCalendarDate, getDueDate, type CalendarDate } from '@dayleaf/core';
import type { ItemSortOrder } from '@/repositories/itemPages';
import type { Item } from '@/shared/api/generated';
import { PRIORITY_APPEARANCE } from '@/shared/constants/itemAppearance';
import { formatDate } from '@/shared/utils/formatDate';

function getDueLabel(dueDate: CalendarDate | null, today: CalendarDate): string {
  if (dueDate === null) return 'No date';
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return 'Overdue';
  if (dayCount === 0) return 'Due today';
  return dayCount <= 7 ? 'Next 7 days' : 'Later';
}

function getPastLabel(date: CalendarDate, today: CalendarDate): string {
  return countDaysBetween(date, today) < 7 ? 'Last 7 days' : formatDate(date, 'monthYear');
}

/** Returns the heading that `item` falls under in a list sorted by `sortOrder`, or null for none. */
export function getGroupLabel(
  item: Item,
  sortOrder: ItemSortOrder,
  today: CalendarDate,
  timeZone: string,
): string | null {
  switch (sortOrder) {
    case 'dueAt':
      return getDueLabel(getDueDate(item, timeZone), today);
    case 'priority':
      return `${item.priority === 'none' ? 'No' : PRIORITY_APPEARANCE[item.priority].label} priority`;
    case 'title':
      return null;
    default: {
      const timestamp = item[sortOrder];
      return timestamp ? getPastLabel(getCalendarDate(timestamp, timeZone), today) : 'Earlier';
    }
  }
}
