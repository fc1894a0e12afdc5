import { getMatchSpan, type Span } from './spans';
import { getSurroundings } from './vocabulary/context';
import { DURATION, parseDurationPhrase } from './vocabulary/duration';
import { createWordPattern } from './vocabulary/pattern';

const OFFSET = createWordPattern`(${DURATION}) (before|prior to|ahead of|after)`;

/** Finds the "2 hours before" of "2 hours before 5pm". `dueSpans` are the words of the time that it shifts. */
export function findTimeOffset(
  text: string,
  dueSpans: Span[],
): (Span & { minutes: number }) | null {
  const match = OFFSET.exec(text);
  if (!match) return null;
  const [, durationText = '', relation = ''] = match;
  const { start, end } = getMatchSpan(match);
  const { before } = getSurroundings(text, start, end);
  const { minutes } = parseDurationPhrase(durationText);
  // "Run for an hour after 5pm" says how long, and "10 minutes before 5" is already one fragment.
  const isParsed = dueSpans.some((span) => span.start <= start && start < span.end);
  if (minutes === 0 || isParsed || /\bfor $/i.test(before)) return null;

  const precedesDue = dueSpans.some((span) => span.start > start && span.start <= end + 1);
  const isAlarmLead = /\b(?:remind|alert|notify) me $/i.test(before);
  if (!precedesDue && !isAlarmLead) return null;
  return { start, end, minutes: /after/i.test(relation) ? minutes : -minutes };
}
