import { countDaysBetween, getDueDate, getDueTime, type CalendarDate } from '@dayleaf/core';
import type { IconName } from '@/shared/components/Icon';
import type { ColorName } from '@/shared/constants/colors';
import {
  ITEM_TYPE_APPEARANCE,
  PRIORITY_APPEARANCE,
  STATUS_LABELS,
} from '@/shared/constants/itemAppearance';
import { formatDate, formatRelativeDate, formatTime } from '@/shared/utils/formatDate';
import type { CardItem } from '../boardView';

const MAX_TAG_BADGE_COUNT = 2;

export interface CardBadge {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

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
  const { type, status, priority, checklist, linkCount, tags } = item;
  const badges: CardBadge[] = [];
  if (status === 'letGo') badges.push({ label: STATUS_LABELS.letGo, icon: 'wind' });
  if (status === 'archived') badges.push({ label: STATUS_LABELS.archived, icon: 'archive' });
  if (type !== 'todo') badges.push(ITEM_TYPE_APPEARANCE[type]);
  badges.push(...listDueBadges(item, today, timeZone));
  if (priority !== 'none' && status === 'open')
    badges.push({ ...PRIORITY_APPEARANCE[priority], icon: 'flag' });
  if (checklist.totalCount > 0)
    badges.push({
      label: `${checklist.checkedCount}/${checklist.totalCount}`,
      icon: 'check-square',
    });
  if (linkCount) badges.push({ label: String(linkCount), icon: 'link' });
  badges.push(...tags.slice(0, MAX_TAG_BADGE_COUNT).map((tag) => ({ label: `#${tag}` })));
  if (tags.length > MAX_TAG_BADGE_COUNT)
    badges.push({ label: `+${tags.length - MAX_TAG_BADGE_COUNT}` });
  return badges;
}
