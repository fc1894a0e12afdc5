import { getDueDate, getDueTime, type CalendarDate, type WallClockTime } from '@dayleaf/core';
import type { Item } from '@/shared/api/generated';

export interface TimelineEntry {
  event: Item;
  date: CalendarDate | null;
  time: WallClockTime | null;
}

export function createTimelineEntry(event: Item, timeZone: string): TimelineEntry {
  return { event, date: getDueDate(event, timeZone), time: getDueTime(event, timeZone) };
}

function getSortKey({ event, date, time }: TimelineEntry): string {
  // An all-day event heads its day, and an event without a date ends the list.
  return `${date ?? '0000-00-00'} ${time ?? '24:00'} ${event.createdAt} ${event.id}`;
}

/**
 * Sorts by local date and time, latest first. Order by `dueAt` alone would split a day, because
 * an all-day event is stored at midnight UTC.
 */
export function sortTimelineEntries(entries: TimelineEntry[]): TimelineEntry[] {
  return [...entries].sort((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1));
}
