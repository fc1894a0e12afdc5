import { getCalendarDate, getPlainText, truncateText, type CalendarDate } from '@dayleaf/core';
import type { ShelfPage } from '@/repositories/pages';
import { formatDate } from '@/shared/utils/formatDate';

const MAX_DERIVED_TITLE_LENGTH = 60;

/** A page without a title is named after its first line. */
export function getPageTitle({ title, preview }: ShelfPage): string {
  const [firstLine = ''] = getPlainText(preview).trim().split('\n');
  return title.trim() || truncateText(firstLine, MAX_DERIVED_TITLE_LENGTH) || 'Untitled';
}

export function getPageExcerpt({ preview }: ShelfPage): string {
  return truncateText(getPlainText(preview).trim().replace(/\n+/g, ' · '));
}

export function formatPageDate(
  { createdAt }: ShelfPage,
  { today, timeZone }: { today: CalendarDate; timeZone: string },
): string {
  const date = getCalendarDate(new Date(createdAt), timeZone);
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'monthDay' : 'monthDayYear');
}
