import { CARDINAL_WORD, parseNumberPhrase } from './numbers';
import { createAlternation, createPattern, findAllMatches } from './pattern';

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

const AMOUNT_WORD = createAlternation(`
  (?:a )?(?:couple|pair)(?: of)?, (?:a )?few, several, (?:a )?half(?: of)?(?: an?)?,
  (?:(?:a|one|three)[- ])?quarters?(?: of)?(?: an?)?, ${CARDINAL_WORD}, another, an?`);
const AMOUNT = String.raw`(?:\d\/[1-9](?: of)?(?: an?)?|\d{1,4}(?:\.\d{1,2})?|${AMOUNT_WORD}\b)`;
const HALF = '(?: and an? half| 1/2| ?½)';
const TERM = `${AMOUNT}${HALF}?(?: more)?[- ]?${UNIT}(?:${HALF}|[0-5]\\d\\b)?`;
const TERM_PATTERN = createPattern`(${AMOUNT})(${HALF})?(?: more)?[- ]?(${UNIT})(?:(${HALF})|([0-5]\d)\b)?`;

/** Matches "2 days", "an hour and a half", "1h30" and "2 weeks and 3 days". */
export const DURATION = `${TERM}(?:,? ?(?:and )?${TERM}){0,2}`;

function parseAmount(text: string): number {
  const fraction = /^(\d)\/(\d)/.exec(text);
  if (fraction) return Number(fraction[1]) / Number(fraction[2]);
  if (/^\d/.test(text)) return Number(text);
  if (/couple|pair/i.test(text)) return 2;
  if (/few|several/i.test(text)) return 3;
  if (/half/i.test(text)) return 0.5;
  return (parseNumberPhrase(text) || 1) / (/quarter/i.test(text) ? 4 : 1);
}

/** `text` matches DURATION. */
export function parseDurationPhrase(text: string): Duration {
  const duration = { months: 0, days: 0, workdays: 0, minutes: 0 };
  for (const term of findAllMatches(text, TERM_PATTERN)) {
    const [, amount = '', halfBefore, unitName = '', halfAfter, extraMinutes = 0] = term;
    const unit = UNIT_PATTERNS.find(({ pattern }) => pattern.test(unitName));
    const half = (halfBefore ?? halfAfter) ? 0.5 : 0;
    if (unit) duration[unit.field] += (parseAmount(amount) + half) * unit.size;
    duration.minutes += Number(extraMinutes);
  }
  return duration;
}
