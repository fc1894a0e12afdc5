import { formatCount, getCalendarDate, getDueDate } from '@dayleaf/core';
import {
  describeTrend,
  escapeMarkdown,
  formatBulletList,
  formatDay,
  formatSection,
  joinPhrases,
  joinSentences,
  quoteText,
} from '../markdown';
import { rankByFrequency } from '../rank-by-frequency';
import type { Report } from '../report';
import type { PeriodItem } from '../repository';

const PRIORITY_RANKS = { high: 0, medium: 1, low: 2, none: 3 };
const MAX_THEME_COUNT = 3;
const MIN_THEME_ITEM_COUNT = 3;

function sortByPriority(periodItems: PeriodItem[]): PeriodItem[] {
  return periodItems.toSorted(
    (left, right) => PRIORITY_RANKS[left.priority] - PRIORITY_RANKS[right.priority],
  );
}

function formatItemTitle({ title, priority }: PeriodItem): string {
  return escapeMarkdown(title) + (priority === 'high' ? ' (high priority)' : '');
}

function describeBusiestDay({ current, timeZone, locale }: Report): string {
  const [busiest, runnerUp] = rankByFrequency(
    current.finishedItems.flatMap(({ closedAt }) =>
      closedAt ? getCalendarDate(closedAt, timeZone) : [],
    ),
  );
  if (!busiest || !runnerUp || busiest.count === runnerUp.count) return '';
  return `Your fullest day was ${formatDay(busiest.value, locale)}, with ${busiest.count}.`;
}

function describeProjects({ current }: Report): string {
  const phrases = current.projectCounts
    .slice(0, MAX_THEME_COUNT)
    .map(({ title, count }) => `${quoteText(title)} (${count} done)`);
  return phrases.length > 0 ? `You made progress on ${joinPhrases(phrases)}.` : '';
}

function describeTags({ current }: Report): string {
  const phrases = rankByFrequency(
    current.finishedItems.flatMap(({ tags }) => tags.map((tag) => tag.toLowerCase())),
  )
    .filter(({ count }) => count >= MIN_THEME_ITEM_COUNT)
    .slice(0, MAX_THEME_COUNT)
    .map(({ value, count }) => `${escapeMarkdown(`#${value}`)} (${count})`);
  return phrases.length > 0 ? `You kept coming back to ${joinPhrases(phrases)}.` : '';
}

export function writeFinishedSection(report: Report): string {
  const { current, previous, previousLabel } = report;
  const count = current.finishedItems.length;
  const previousCount = previous.finishedItems.length;
  if (count === 0 && previousCount === 0) return '';

  const trend = describeTrend(count, previousCount, String(previousCount || 'none'), previousLabel);
  return formatSection('What you finished', [
    joinSentences([
      `You finished **${formatCount(count, 'to-do')}**, ${trend}.`,
      describeBusiestDay(report),
      describeProjects(report),
      describeTags(report),
    ]),
    formatBulletList(sortByPriority(current.finishedItems), formatItemTitle),
  ]);
}

export function writeLetGoSection({ current: { letGoItems } }: Report): string {
  if (letGoItems.length === 0) return '';
  const explainedFirst = letGoItems.toSorted(
    (left, right) => Number(!left.letGoReason) - Number(!right.letGoReason),
  );
  return formatSection('What you let go', [
    `You made room by letting go of **${formatCount(letGoItems.length, 'to-do')}**.`,
    formatBulletList(
      explainedFirst,
      ({ title, letGoReason }) =>
        escapeMarkdown(title) + (letGoReason ? `: ${quoteText(letGoReason)}` : ''),
    ),
  ]);
}

export function writeStillOpenSection({ current, today, timeZone, periodNoun }: Report): string {
  const overdueItems = current.openItems.filter(
    (item) => (getDueDate(item, timeZone) ?? today) < today,
  );
  if (overdueItems.length === 0) return '';
  const [verb, pronoun] = overdueItems.length === 1 ? ['is', 'it'] : ['are', 'each'];
  return formatSection('To carry forward', [
    `**${formatCount(overdueItems.length, 'to-do')}** from this ${periodNoun} ${verb} still open. ` +
      `Does ${pronoun} deserve a new date, or is it time to let it go?`,
    formatBulletList(sortByPriority(overdueItems), formatItemTitle),
  ]);
}
