import type { FragmentParser } from '../fragment';
import { DAY_PERIOD, parseDayPeriod, type DayPeriod } from '../vocabulary/calendar';
import { HOUR, isValidClockTime, MERIDIEM, O_CLOCK, parseClockTime } from '../vocabulary/clock';
import { endsClause, followsDeterminer, isLabelOrQuantity } from '../vocabulary/context';
import { CARDINAL, parseNumberPhrase } from '../vocabulary/numbers';
import { createWordPattern } from '../vocabulary/pattern';

const MEAL = '(breakfast|lunch|dinner|supper|work|school|bed)';
const DAY_PERIODS_BY_ABBREVIATION: Record<string, DayPeriod> = {
  am: 'morning',
  morn: 'morning',
  pm: 'afternoon',
  eve: 'evening',
};
const DAY_PERIODS_BY_ACTIVITY: Record<string, { before: DayPeriod; after: DayPeriod }> = {
  breakfast: { before: 'morning', after: 'morning' },
  lunch: { before: 'morning', after: 'afternoon' },
  dinner: { before: 'evening', after: 'night' },
  supper: { before: 'evening', after: 'night' },
  work: { before: 'morning', after: 'evening' },
  school: { before: 'morning', after: 'afternoon' },
  bed: { before: 'night', after: 'night' },
};

function parseMinuteAmount(text: string): number {
  if (/half/i.test(text)) return 30;
  return /quarter/i.test(text) ? 15 : parseNumberPhrase(text);
}

/** "Quarter to 4pm", "twenty past seven", and the British "half seven". */
const relativeMinutesParser: FragmentParser = {
  pattern: createWordPattern`(?:((?:a )?quarter|half|${CARDINAL})( min(?:ute)?s?)?[- ](past|after|to|till?|before|of)|half)[- ](${HOUR}(?:h| ${O_CLOCK})?(?: ?${MERIDIEM})?|noon|midday|midnight)`,
  extract([, amountText = 'half', minuteUnit, relation = '', hourText = ''], scope) {
    const amount = parseMinuteAmount(amountText);
    const time = parseClockTime(hourText);
    if (amount >= 60 || !isValidClockTime(time) || isLabelOrQuantity(scope)) return null;
    if (!time.hasMeridiem && !endsClause(scope)) return null;
    if (/^(?:past|after|)$/i.test(relation)) return { time: { ...time, minute: amount } };

    // "At ten to six" is a time, but "10 to 6pm" and "from five to six" are ranges.
    const isSpoken =
      amount % 5 === 0 && amount < 30 && (amount > 12 || /\b(?:at|by) $/i.test(scope.before));
    const isTime =
      /quarter/i.test(amountText) ||
      minuteUnit !== undefined ||
      (isSpoken && !/of/i.test(relation));
    return isTime ? { time: { ...time, minute: -amount } } : null;
  },
};

function createNamedTimeParser(source: string, hour: number, minute = 0): FragmentParser {
  return {
    pattern: createWordPattern`${source}`,
    extract(_match, scope) {
      const isTime = endsClause(scope) || /\b(?:at|by) $/i.test(scope.before);
      if (!isTime || followsDeterminer(scope) || /\bhigh $/i.test(scope.before)) return null;
      return { time: { hour, minute, hasMeridiem: true } };
    },
  };
}

/** "In the evening". A bare "night" counts only after a date, so "movie night" is left alone. */
const dayPeriodParser: FragmentParser = {
  pattern: createWordPattern`(?:(?:early|late) )?((?:in|during) the |at |the (?=\w+ of ))?(?:(?:early|late|mid)[- ]?)?(${DAY_PERIOD}|eve|morn|[ap]\.?m\.?)(?: of(?= the \d| \w+ \d))?`,
  extract([text, preposition = '', name = ''], scope) {
    const dayPeriod =
      parseDayPeriod(name) ?? DAY_PERIODS_BY_ABBREVIATION[name.toLowerCase().replaceAll('.', '')];
    const isCertain = /^(?:in|during|at) /i.test(preposition)
      ? endsClause(scope)
      : / of$/i.test(text);
    return { dayPeriod, isAmbiguous: !isCertain };
  },
};

/** "Tomorrow after lunch". Without a date, "after lunch" stays in the title. */
const dailyActivityParser: FragmentParser = {
  pattern: createWordPattern`(before|after) ${MEAL}`,
  extract([, relation = '', activity = ''], scope) {
    const dayPeriods = DAY_PERIODS_BY_ACTIVITY[activity.toLowerCase()];
    const dayPeriod = /before/i.test(relation) ? dayPeriods?.before : dayPeriods?.after;
    return endsClause(scope) ? { dayPeriod, isAmbiguous: true } : null;
  },
};

const informalTimeParser: FragmentParser = {
  pattern: createWordPattern`(?:at|over) lunch|first thing`,
  extract: ([text]) => ({
    time: { hour: /lunch/i.test(text) ? 12 : 8, minute: 0, hasMeridiem: true },
    isAmbiguous: true,
  }),
};

export const SPOKEN_TIME_PARSERS = [
  relativeMinutesParser,
  createNamedTimeParser('(?:(?:12(?::00)?|twelve) ?)?(?:noon(?:ish)?|mid-?day)|lunch ?time', 12),
  createNamedTimeParser('(?:(?:12(?::00)?|twelve) ?)?midnight', 24),
  createNamedTimeParser(
    '(?:the )?(?:eod|end of (?:the )?day)|(?:the )?end of(?= today| tomorrow)',
    23,
    59,
  ),
  createNamedTimeParser(
    'cob|eob|(?:the )?(?:close|end) of (?:business(?: day)?|play|(?:the )?work ?day)',
    17,
  ),
  createNamedTimeParser('(?:dinner|supper) ?time', 18),
  dayPeriodParser,
  dailyActivityParser,
  informalTimeParser,
];
