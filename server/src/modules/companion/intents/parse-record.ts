import {
  CARDINAL_WORD,
  createPattern,
  createWordPattern,
  DURATION,
  findAllMatches,
  findDue,
  parseDurationPhrase,
  parseNumberPhrase,
  removeSpans,
  startsWithTaskVerb,
} from '@dayleaf/core/phrases';
import { parseDuration, parseNumber, sumDecimals } from '@dayleaf/core/records';
import type { RecordField } from '../../sync/entities/notebook';
import type { Intent, IntentContext } from './intent';
import { getWordStem, isPastTense, listWordStems, splitWords } from './word-stems';

const LOG_VERB = /^(?:log|record|track)\b:? |^add (?=\d)/i;
const DURATION_PATTERN = createWordPattern`(${DURATION})|\d{1,2}:\d\d(?::\d\d)?`;
const QUANTITY = createPattern`([$€£])?((?<!:)\b\d+(?![:\d])(?:[.,]\d+)*|\b${CARDINAL_WORD}) ?([$€£]|[a-z]+)?`;
const SYNONYM_GROUPS = [
  'run jog',
  'cycle bike ride',
  'eat lunch dinner brunch restaurant takeaway',
  'weight weigh',
  'workout exercise gym train',
  'spend expense',
  'km k kilometre kilometer',
  'mi mile',
  'm metre meter',
  'kg kilo kilogram',
  'lb lbs',
  'l litre liter',
  'eur € euro',
  'usd $ dollar',
  'gbp £ quid',
  'h hr hrs hour',
  'min minute',
].map((group) => group.split(' ').map(getWordStem));
// Many fields may share one of these units, so the unit alone does not identify a field.
const COMMON_UNITS = new Set('km mi m kg lb l ml eur usd gbp h min'.split(' '));
const MINUTES_BY_UNIT = new Map([
  ['h', 60],
  ['min', 1],
]);
const FILLER_STEMS = new Set(
  listWordStems('the of in on per out up time total daily amount count'),
);

function resolveSynonym(stem: string): string {
  return SYNONYM_GROUPS.find((group) => group.includes(stem))?.[0] ?? stem;
}

function normalizeUnit(unit: string): string {
  return resolveSynonym(getWordStem(unit.trim().toLowerCase()));
}

/** True when `text` names `field`, or a unit such as "pages" that identifies it. */
export function mentionsField(text: string, field: RecordField): boolean {
  const textStems = listWordStems(text).map(resolveSynonym);
  return listWordStems(`${field.name} ${field.unit}`)
    .map(resolveSynonym)
    .some((stem) => !FILLER_STEMS.has(stem) && !COMMON_UNITS.has(stem) && textStems.includes(stem));
}

function findMinutes(text: string, locale: string): number | null {
  // "400m" is a distance.
  const match = findAllMatches(text, DURATION_PATTERN).find(
    ([words]) => !/^\d{3,} ?m$/i.test(words),
  );
  if (!match) return null;
  return match[1] ? parseDurationPhrase(match[1]).minutes || null : parseDuration(match[0], locale);
}

/** Returns the number that has `unit`, or else one that has no unit of measure at all. */
function findNumber(text: string, unit: string, locale: string): number | null {
  const quantities = findAllMatches(text, QUANTITY).map(([, symbol, amount = '', word = '']) => ({
    value: /\d/.test(amount) ? parseNumber(amount, locale) : parseNumberPhrase(amount),
    unit: normalizeUnit(symbol ?? word),
  }));
  const quantity =
    quantities.find((candidate) => candidate.unit === unit) ??
    quantities.find(
      (candidate) => candidate.unit === '' || (!unit && !MINUTES_BY_UNIT.has(candidate.unit)),
    );
  return quantity?.value ?? null;
}

function findFieldValue(text: string, field: RecordField, locale: string): number | string | null {
  if (field.kind === 'text') {
    const isEntry =
      LOG_VERB.test(text) || text.toLowerCase().startsWith(`${field.name.toLowerCase()}:`);
    return (isEntry && /: ?(.+)$/.exec(text)?.[1]) || null;
  }
  const unit = field.kind === 'duration' ? 'min' : normalizeUnit(field.unit);
  const minutesPerUnit = MINUTES_BY_UNIT.get(unit);
  const minutes = findMinutes(text, locale);
  if (minutesPerUnit && minutes !== null) return sumDecimals([minutes / minutesPerUnit]);
  return findNumber(text, unit, locale);
}

/** "Ran 30 minutes" reports, whereas "run for 30 minutes" plans. "Read 20 pages" is taken as a report. */
function isReport(text: string): boolean {
  const [firstWord = ''] = splitWords(text);
  if (LOG_VERB.test(text) || isPastTense(firstWord) || firstWord === 'read') return true;
  return (
    !startsWithTaskVerb(text) &&
    !/^(?:drink|swim|cycle|jog|spend|eat)\b|\b(?:to|will|should|must)\b/i.test(text)
  );
}

/** Reads a report of values for the user's record fields. */
export function parseRecord(text: string, context: IntentContext): Intent | undefined {
  const { recordFields, today, locale } = context;
  // "In 28 minutes" is how long the run took, and not when.
  const datedText = text.replace(/\bin (?=\d|an? |half )/i, 'for ');
  const due = findDue(datedText, { ...context, isPast: true });
  const dateSpans = due.hasExplicitDate ? due.spans.slice(0, 1) : [];
  const report = removeSpans(datedText, dateSpans).replace(
    /^(?:i|we)(?:'ve| have)? (?:just )?/i,
    '',
  );
  const date = (due.hasExplicitDate && due.date) || today;
  const isPlan =
    date > today ||
    (/\b(?:every|each|daily|by|at \d)/i.test(text) && !isPastTense(splitWords(report)[0] ?? ''));
  if (isPlan || due.isUnresolved || !isReport(report)) return undefined;

  const values = recordFields
    .filter((field) => mentionsField(report, field))
    .flatMap((field) => {
      const value = findFieldValue(report, field, locale);
      return value === null ? [] : { field, value };
    });
  return values.length > 0 ? { kind: 'record', date, values } : undefined;
}
