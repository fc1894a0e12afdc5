import { formatCount, getDueDate } from '@dayleaf/core';
import {
  escapeMarkdown,
  formatBulletList,
  formatDay,
  formatSection,
  joinPhrases,
  quoteText,
} from '../markdown';
import { rankByFrequency } from '../rank-by-frequency';
import type { Report } from '../report';
import type { PeriodItem } from '../repository';

const MAX_PLACE_COUNT = 6;
const MAX_TITLE_COUNT = 3;

function describePlaces(events: PeriodItem[]): string {
  const places = rankByFrequency(events.flatMap(({ place }) => place?.label.trim() || []));
  if (places.length === 0) return '';
  const phrases = places
    .slice(0, MAX_PLACE_COUNT)
    .map(({ value, count }) => quoteText(value) + (count > 1 ? ` (${count} times)` : ''));
  if (places.length > MAX_PLACE_COUNT)
    phrases.push(formatCount(places.length - MAX_PLACE_COUNT, 'other place'));
  return `Your timeline took you to ${joinPhrases(phrases)}.`;
}

export function writeEventsSection({ current: { events }, timeZone, locale }: Report): string {
  return formatSection('Moments and places', [
    describePlaces(events),
    formatBulletList(events, (event) => {
      const date = getDueDate(event, timeZone);
      return (date ? `${formatDay(date, locale)}: ` : '') + escapeMarkdown(event.title);
    }),
  ]);
}

export function writeWritingSection({ current: { pages, memos } }: Report): string {
  if (pages.length + memos.length === 0) return '';
  const counts = joinPhrases([
    pages.length > 0 && formatCount(pages.length, 'page'),
    memos.length > 0 && formatCount(memos.length, 'memo'),
  ]);
  const titles = [...pages, ...memos]
    .filter(({ title }) => title.trim() !== '')
    .slice(0, MAX_TITLE_COUNT)
    .map(({ title }) => quoteText(title));
  const connector = titles.length === pages.length + memos.length ? ':' : ', including';
  const examples = titles.length > 0 ? `${connector} ${joinPhrases(titles)}` : '';
  return formatSection('In your notebook', [`You wrote ${counts}${examples}.`]);
}
