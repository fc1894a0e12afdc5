import type { ColorName } from './colors';
import { ITEM_TYPE_APPEARANCE, PRIORITY_APPEARANCE, STATUS_LABELS } from './item-appearance';

export const MAX_TAG_BADGE_COUNT = 2;

export const BADGE_ICONS = [
  ...Object.values(ITEM_TYPE_APPEARANCE).map(({ icon }) => icon),
  'archive',
  'calendar',
  'check-square',
  'flag',
  'link',
  'wind',
] as const;

export interface CardBadge {
  label: string;
  icon?: (typeof BADGE_ICONS)[number];
  color?: ColorName;
}

export interface BadgeFields {
  type: keyof typeof ITEM_TYPE_APPEARANCE;
  status: keyof typeof STATUS_LABELS;
  priority: keyof typeof PRIORITY_APPEARANCE;
  checklist: { checkedCount: number; totalCount: number };
  linkCount?: number;
  tags: string[];
}

/** Returns a card's badges, the most important first. `dueBadges` depend on the reader's clock and locale. */
export function composeCardBadges(item: BadgeFields, dueBadges: CardBadge[]): CardBadge[] {
  const { type, status, priority, checklist, linkCount, tags } = item;
  const badges: CardBadge[] = [];
  if (status === 'letGo') badges.push({ label: STATUS_LABELS.letGo, icon: 'wind' });
  if (status === 'archived') badges.push({ label: STATUS_LABELS.archived, icon: 'archive' });
  if (type !== 'todo') badges.push(ITEM_TYPE_APPEARANCE[type]);
  badges.push(...dueBadges);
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
