import { toUtcMidnight, truncateText, type CalendarDate } from '@dayleaf/core';

const MAX_LIST_LENGTH = 8;
const MAX_QUOTATION_LENGTH = 500;
const SENTENCE_LIST_FORMAT = new Intl.ListFormat('en-GB');

/** Returns the user's `text` on one line, escaped so that Markdown renders it literally. */
export function escapeMarkdown(text: string): string {
  return truncateText(text.trim().replace(/\s+/g, ' '), MAX_QUOTATION_LENGTH)
    .replace(/[\\`*_[\]<>#|~&]|^[-+=]/g, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2');
}

export function quoteText(text: string): string {
  return `“${escapeMarkdown(text)}”`;
}

/** Returns a bullet for each of the first entries, and one that counts the rest. */
export function formatBulletList<Entry>(
  entries: Entry[],
  formatEntry: (entry: Entry) => string,
  maxLength = MAX_LIST_LENGTH,
): string {
  const lines = entries.slice(0, maxLength).map(formatEntry);
  if (entries.length > maxLength) lines.push(`…and ${entries.length - maxLength} more`);
  return lines.map((line) => `- ${line}`).join('\n');
}

/** Returns "a, b and c". */
export function joinPhrases(phrases: (string | false)[]): string {
  return SENTENCE_LIST_FORMAT.format(phrases.filter((phrase) => phrase !== false));
}

export function joinSentences(sentences: string[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function joinBlocks(blocks: string[]): string {
  return blocks.filter(Boolean).join('\n\n');
}

/** Returns an empty string when every block is empty. */
export function formatSection(heading: string, blocks: string[]): string {
  const body = joinBlocks(blocks);
  return body && `## ${heading}\n\n${body}`;
}

/** Returns "Fri, Jan 8" in the format of `locale`. */
export function formatDay(date: CalendarDate, locale: string): string {
  return toUtcMidnight(date).toLocaleDateString(locale, {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });
}

/** Returns "up from 4 the week before", where `previousText` is "4" and `previousLabel` "the week before". */
export function describeTrend(
  value: number,
  previousValue: number,
  previousText: string,
  previousLabel: string,
): string {
  if (value === previousValue) return `the same as ${previousLabel}`;
  return `${value > previousValue ? 'up' : 'down'} from ${previousText} ${previousLabel}`;
}
