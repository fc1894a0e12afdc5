import { CARDINAL_WORDS, parseNumberPhrase } from './numbers';
import { createPattern, findAllMatches } from './pattern';

export type Duration = Record<'months' | 'days' | 'workdays' | 'minutes', number>;

const UNITS: { source: string; field: keyof Duration; size: number }[] = [
  { source: 'years?|yrs?|y', field: 'months', size: 12 },
  { source: 'months?|mos?|mths?', field: 'months', size: 1 },
  { source: 'fortnights?', field: 'days', size: 14 },
  { source: '(?:business|working|work|week) ?days?', field: 'workdays', size: 1 },
  { source: 'weeks?|wks?|w', field: 'days', size: 7 },
  { source: 'days?|d', field: 'days', size: 1 },
  { source: 'hours?|hrs?|h', field: 'minutes', size: 60 },
  { source: 'minutes?|mins?|m', field: 'minutes', size: 1 },
  { source: 'seconds?|secs?', field: 'minutes', size: 1 / 60 },
];
const UNIT = `(?:${UNITS.map(({ source }) => source).join('|')})(?![a-z])`;
const UNIT_PATTERNS = UNITS.map((unit) => ({
  ...unit,
  pattern: createPattern`^(?:${unit.source})$`,
}));

// An amount is a flat run of words, which `parseAmount` then interprets. Spelled out as nested
// optional groups, the same grammar takes V8 seconds to compile.
const AMOUNT_WORD = `(?:${CARDINAL_WORDS.join('|')}|couple|pair|few|several|half|quarters?|another|an?)\\b`;
const AMOUNT = String.raw`(?:\d[\d./]{0,5}|${AMOUNT_WORD})(?:[- ](?:${AMOUNT_WORD}|of|and|more|1/2)){0,5}`;
const REMAINDER = String.raw`(?: and an? half|[0-5]\d\b)`;
const TERM = `${AMOUNT}[- ]?${UNIT}${REMAINDER}?`;
const TERM_PATTERN = createPattern`(${AMOUNT})[- ]?(${UNIT})(${REMAINDER})?`;
const EXTRA_HALF = / (?:and an? half|1\/2)/i;

/** Matches "2 days", "an hour and a half", "1h30" and "2 weeks and 3 days". */
export const DURATION = String.raw`${TERM}(?:(?:, | and | |(?=\d))${TERM})?`;

function parseAmount(text: string): number {
  const [, numerator, denominator = 1] = /^(\d+(?:\.\d+)?)(?:\/([1-9]))?/.exec(text) ?? [];
  const size = /quarter/i.test(text) ? 0.25 : 1;
  if (numerator) return (Number(numerator) / Number(denominator)) * size;
  if (/couple|pair/i.test(text)) return 2;
  if (/few|several/i.test(text)) return 3;
  if (/half/i.test(text)) return 0.5;
  return (parseNumberPhrase(text) || 1) * size;
}

/** `text` matches DURATION. */
export function parseDurationPhrase(text: string): Duration {
  const duration = { months: 0, days: 0, workdays: 0, minutes: 0 };
  for (const [term, amountText = '', unitName = '', remainder] of findAllMatches(
    text,
    TERM_PATTERN,
  )) {
    const unit = UNIT_PATTERNS.find(({ pattern }) => pattern.test(unitName));
    const amount =
      parseAmount(amountText.replace(EXTRA_HALF, '')) + (EXTRA_HALF.test(term) ? 0.5 : 0);
    if (unit) duration[unit.field] += amount * unit.size;
    duration.minutes += Number(remainder) || 0;
  }
  return duration;
}
