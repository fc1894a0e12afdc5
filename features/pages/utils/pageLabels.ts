import { getCalendarDate, getPlainText, truncateText, type CalendarDate } from '@dayleaf/core';
import type { ShelfPage } from '@/repositories/pages';
import { formatDate } from '@/shared/utils/formatDate';
import { getPageTitle } from '@/shared/utils/pageTitle';

/** Returns the start of the page on one line, without a first line that is also its title. */
export function getPageExcerpt({ title, preview }: ShelfPage): string {
  const lines = getPlainText(preview)
    .trim()
    .split(/\s*\n\s*/);
  if (lines[0] === getPageTitle(title, preview)) lines.shift();
  // A dot separates only the lines that punctuation does not, such as list entries.
  return truncateText(
    lines
      .join('\n')
      .replace(/([.,:;!?])\n/g, '$1 ')
      .replaceAll('\n', ' · '),
  );
}

export function formatPageDate(
  { createdAt }: ShelfPage,
  { today, timeZone }: { today: CalendarDate; timeZone: string },
): string {
  const date = getCalendarDate(new Date(createdAt), timeZone);
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'monthDay' : 'monthDayYear');
}
