import { countDaysBetween, getDueDate, getDueTime, type CalendarDate } from '@dayleaf/core';
import { composeCardBadges, type CardBadge } from '@dayleaf/core/appearance';
import { formatDate, formatRelativeDate, formatTime } from '@/shared/utils/formatDate';
import type { CardItem } from '../boardView';

function formatCompactDate(date: CalendarDate, today: CalendarDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (Math.abs(dayOffset) <= 1) return formatRelativeDate(date, today);
  if (dayOffset > 0 && dayOffset < 7) return formatDate(date, 'weekdayShort');
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'monthDay' : 'monthDayYear');
}

function listDueBadges(item: CardItem, today: CalendarDate, timeZone: string): CardBadge[] {
  const date = getDueDate(item, timeZone);
  if (date === null) return [];
  const time = getDueTime(item, timeZone);
  const dateText = formatCompactDate(date, today);
  const isOverdue = item.status === 'open' && item.type !== 'event' && date < today;
  return [
    {
      label: time === null ? dateText : `${dateText}, ${formatTime(time)}`,
      icon: 'calendar',
      color: isOverdue ? 'danger' : undefined,
    },
  ];
}

/** Returns a card's badges, the most important first. */
export function listCardBadges(item: CardItem, today: CalendarDate, timeZone: string): CardBadge[] {
  return composeCardBadges(item, listDueBadges(item, today, timeZone));
}
