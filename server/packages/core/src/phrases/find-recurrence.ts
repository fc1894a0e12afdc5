import type { RecurrenceRule } from '../recurrence';
import { getMatchSpan, maskSpans, type Span } from './spans';
import {
  DAY_PERIOD,
  MONTH,
  parseDayPeriod,
  parseWeekday,
  WEEKDAY,
  type DayPeriod,
} from './vocabulary/calendar';
import { endsClause, followsDeterminer, getSurroundings } from './vocabulary/context';
import { CARDINAL, ORDINAL, parseNumberPhrase } from './vocabulary/numbers';
import {
  createAlternation,
  createPattern,
  createWordPattern,
  findAllMatches,
} from './vocabulary/pattern';

type Frequency = Pick<RecurrenceRule, 'freq' | 'interval' | 'days'>;

export interface RecurrencePhrase extends Frequency {
  dayPeriod?: DayPeriod;
  spans: Span[];
}

const MAX_INTERVAL = 999;
const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const LAST_DAY_OF_MONTH = 31;

const EVERY = '(?:(?:repeat(?:s|ing)?|once) )?(?:every|each)';
const SEPARATOR = '(?:,? (?:and|&|\\+) |, ?| ?/ ?| )';
const RANGE = '(?: ?[-–] ?| (?:to|through|thru) )';
const WEEKDAY_LIST = `${WEEKDAY}s?\\b(?:(?:${RANGE}|${SEPARATOR})${WEEKDAY}s?\\b){0,6}`;
const UNIT = `(?:(?:week|work|working |business )?day|weekend|weeknight|week|wk|fortnight|month|quarter|year|${DAY_PERIOD})`;
const PERIOD_SUFFIX = `(?: ${DAY_PERIOD}s?)?`;

// The first pattern that fits the words decides.
const FREQUENCIES: [RegExp, Frequency][] = [
  [
    /(?:week|work|working |business )day|weeknight/i,
    { freq: 'weekly', interval: 1, days: [1, 2, 3, 4, 5] },
  ],
  [/weekend/i, { freq: 'weekly', interval: 1, days: [0, 6] }],
  [/fortnight|bi-?weekly/i, { freq: 'weekly', interval: 2, days: [] }],
  [/month/i, { freq: 'monthly', interval: 1, days: [] }],
  [/quarter/i, { freq: 'monthly', interval: 3, days: [] }],
  [/year|annual|(?:every|each)$/i, { freq: 'monthly', interval: 12, days: [] }],
  [createPattern`week|wk|\b${WEEKDAY}s?\b`, { freq: 'weekly', interval: 1, days: [] }],
  [createPattern`da(?:y|ily)|${DAY_PERIOD}`, { freq: 'daily', interval: 1, days: [] }],
];

const EVERY_UNIT = `(?:${EVERY}|(?:on )?(alternate))(?: single)? (?:(other|${ORDINAL}|${CARDINAL}) )?(?:${WEEKDAY_LIST}|${UNIT}s?)${PERIOD_SUFFIX}`;
// Only the "every" of "every May 3" is matched, which leaves the date to start the rule.
const EVERY_YEARLY_DATE = String.raw`${EVERY}(?= ${MONTH} \d| \w+ (?:of )?${MONTH}\b)`;
const EVERY_PHRASE = createWordPattern`${EVERY_UNIT}|${EVERY_YEARLY_DATE}`;
const EVERY_DAY_OF_MONTH = createWordPattern`${EVERY} ${ORDINAL}(?:${SEPARATOR}${ORDINAL}){0,5}(?: of the month)?`;

const FREQUENCY_ADVERB = createAlternation(
  'daily, everyday, nightly, (?:bi-?)?weekly, fortnightly, monthly, quarterly, yearly, annually',
);
const PLURAL_ENDING = `(?:s| ${DAY_PERIOD}s)`;
const PLURAL_DAY_GROUP = `(?:weekday|workday|weekend|weeknight)${PLURAL_ENDING}`;
// Weekdays repeat without "every" when they are plural, slashed ("Mon/Wed") or at least three.
const REPEATING_LIST_START = `[a-z]{3,6}day${PLURAL_ENDING}|${WEEKDAY}(?:/|,? ?${WEEKDAY},? (?:and )?)${WEEKDAY}`;
const REPEATING_WEEKDAYS = `(?=${REPEATING_LIST_START})${WEEKDAY_LIST}(?! from (?:now|today))${PERIOD_SUFFIX}`;
const ADVERB_PHRASE = createWordPattern`(?:repeat(?:s|ing)? )?${FREQUENCY_ADVERB}|once (?:an?|per) ${UNIT}|(?:on |at )?(?:${PLURAL_DAY_GROUP}|${REPEATING_WEEKDAYS})`;

const WEEKDAYS_PHRASE = createWordPattern`(?:(except|but|apart from|excluding) (?:for )?)?(?:on )?(${WEEKDAY_LIST})`;
const WEEKDAY_OR_RANGE = createPattern`\b(${WEEKDAY})s?\b(?:${RANGE}(${WEEKDAY}))?`;
const DAYS_OF_MONTH_PHRASE = createWordPattern`(?:(?:on|at|by) )?(?:the )?(?:(?:${ORDINAL}|last(?= day))(?:${SEPARATOR}(?:the )?(?:${ORDINAL}|last)){0,5}(?: day)?(?: of)?|(?:end|start|beginning) of)`;
const DAY_OF_MONTH = createWordPattern`${ORDINAL}|(last|end)|start|beginning`;
const START_CLAUSE = /\b(?:starting|beginning|starts|from|next|this)(?: on| from)? $/i;

function sortUnique(days: number[]): number[] {
  return [...new Set(days)].sort((left, right) => left - right);
}

function parseWeekdays(text: string): number[] {
  return findAllMatches(text, WEEKDAY_OR_RANGE).flatMap(
    ([, firstName = '', lastName = firstName]) => {
      const first = parseWeekday(firstName);
      const length = ((parseWeekday(lastName) - first + 7) % 7) + 1;
      return Array.from({ length }, (_, index) => (first + index) % 7);
    },
  );
}

function parseDaysOfMonth(text: string): number[] {
  return findAllMatches(text, DAY_OF_MONTH)
    .map(([dayText, lastDay]) => (lastDay ? LAST_DAY_OF_MONTH : parseNumberPhrase(dayText) || 1))
    .filter((day) => day <= LAST_DAY_OF_MONTH);
}

/** Finds a match that is not part of a noun phrase, as "weekly" is in "the weekly report". */
function findStandaloneMatch(text: string, pattern: RegExp): RegExpExecArray | undefined {
  return findAllMatches(text, pattern).find((match) => {
    const { start, end } = getMatchSpan(match);
    const surroundings = getSurroundings(text, start, end);
    const isAdjective =
      /ly$/i.test(match[0]) &&
      /^ (?:review|plan|check|call|update|run|walk|clean)\b/i.test(surroundings.after);
    const isStartDate = START_CLAUSE.test(surroundings.before) && !/ to |-/.test(match[0]);
    return (
      endsClause(surroundings) && !followsDeterminer(surroundings) && !isAdjective && !isStartDate
    );
  });
}

/** Finds days that are named apart from the frequency: "every 2 weeks on Friday", "on the 1st of every month". */
function findSeparateDays(
  text: string,
  { freq, interval, days }: Frequency,
): (Frequency & Span) | null {
  if (freq === 'monthly') {
    const match = interval < 12 ? findStandaloneMatch(text, DAYS_OF_MONTH_PHRASE) : undefined;
    return match
      ? { freq, interval, days: parseDaysOfMonth(match[0]), ...getMatchSpan(match) }
      : null;
  }
  const match = findStandaloneMatch(text, WEEKDAYS_PHRASE);
  if (!match || (freq === 'daily' && interval > 1)) return null;
  const [, exception, listText = ''] = match;
  const namedDays = parseWeekdays(listText);
  const remainingDays = (days.length > 0 ? days : ALL_WEEKDAYS).filter(
    (day) => !namedDays.includes(day),
  );
  return {
    freq: 'weekly',
    interval,
    days: exception ? remainingDays : [...days, ...namedDays],
    ...getMatchSpan(match),
  };
}

export function findRecurrence(text: string): RecurrencePhrase | null {
  const match = EVERY_PHRASE.exec(text) ?? findStandaloneMatch(text, ADVERB_PHRASE);
  if (!match) {
    const dayMatch = findStandaloneMatch(text, EVERY_DAY_OF_MONTH);
    if (!dayMatch) return null;
    return {
      freq: 'monthly',
      interval: 1,
      days: sortUnique(parseDaysOfMonth(dayMatch[0])),
      spans: [getMatchSpan(dayMatch)],
    };
  }

  const [phrase, alternate, multiplierText = alternate] = match;
  const unit = FREQUENCIES.find(([pattern]) => pattern.test(phrase))?.[1];
  if (!unit) return null;
  // "Other" and "alternate" have no numeric value and mean 2.
  const multiplier = multiplierText ? parseNumberPhrase(multiplierText) || 2 : 1;
  const frequency = {
    freq: unit.freq,
    interval: Math.min(unit.interval * multiplier, MAX_INTERVAL),
    days: [...unit.days, ...parseWeekdays(phrase)],
  };
  const span = getMatchSpan(match);
  const separateDays = findSeparateDays(maskSpans(text, [span]), frequency);
  const { freq, interval, days } = separateDays ?? frequency;
  return {
    freq,
    interval,
    days: sortUnique(days),
    dayPeriod: parseDayPeriod(phrase),
    spans: separateDays ? [span, separateDays] : [span],
  };
}
