import { composeCardBadges, type CardBadge } from '@dayleaf/core/appearance';
import type { PublicItem } from '../schemas';

const DATE_OPTIONS = { timeZone: 'UTC', year: 'numeric', month: 'short', day: 'numeric' } as const;
const DATE_FORMAT = new Intl.DateTimeFormat('en-US', DATE_OPTIONS);
// The page runs no script, so it cannot know the viewer's time zone and names the one that it uses.
const DATE_TIME_FORMAT = new Intl.DateTimeFormat('en-US', {
  ...DATE_OPTIONS,
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
});

export interface CardView {
  title: string;
  isDone: boolean;
  badges: CardBadge[];
}

function listDueBadges({ dueAt, allDay }: PublicItem): CardBadge[] {
  if (dueAt === null) return [];
  const label = (allDay ? DATE_FORMAT : DATE_TIME_FORMAT).format(new Date(dueAt));
  return [{ label, icon: 'calendar' }];
}

export function createCardView(item: PublicItem): CardView {
  return {
    title: item.title,
    isDone: item.status === 'done',
    badges: composeCardBadges(item, listDueBadges(item)),
  };
}
