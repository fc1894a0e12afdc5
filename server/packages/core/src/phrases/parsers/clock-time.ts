import type { FragmentParser } from '../fragment';
import { DAY_PERIOD, MONTH, TOMORROW, TONIGHT, WEEKDAY } from '../vocabulary/calendar';
import {
  CLOCK,
  getMinuteOfDay,
  HOUR,
  isValidClockTime,
  MERIDIEM,
  O_CLOCK,
  parseClockTime,
} from '../vocabulary/clock';
import {
  endsClause,
  followsDeterminer,
  isLabelOrQuantity,
  startsWithTaskVerb,
} from '../vocabulary/context';
import { createPattern, createWordPattern, matchesAny } from '../vocabulary/pattern';

const TIME_PREPOSITION =
  /(?:\b(?:at|around|by|before|after|until|till?|at about|at approx\w*) |@ ?)$/i;
// "Look at 3", "priced at 5", "2 by 4", "raise the rent by 5", "thermostat at 19".
const NON_TIME_PREPOSITIONS = [
  /\b(?:look(?:ing)?|aim|priced?|valued|sell|cap|capped|retire|cut|one|\d)(?: it)? (?:at|by) $/i,
  /\b(?:increase|decrease|reduce|raise|lower|multiply|divide)\b.* by $/i,
  /\b(?:thermostat|volume) at $/i,
];
const MEASUREMENT_VERB = /\b(?:bake|roast|oven|preheat|cook|sell|price|buy|bid)\b/i;
const SCRIPTURE_BEFORE = /\b(?:read|study|memori[sz]e|on) (?:john|mark|luke|matthew|james|acts) $/i;
const DAY_PERIOD_AFTER = createPattern`^ (?:${TONIGHT}|in the [ap]m|(?:in the|this|at|${TOMORROW}|(?:on |this |next )?${WEEKDAY}) ${DAY_PERIOD})\b`;
const MONTH_BEFORE = createPattern`\b${MONTH}\.? $`;
const MONTH_AFTER = createPattern`^ ${MONTH}\b(?! \d{1,2}\b)`;

/** "3pm", "9.15 p.m.", "7a", "six forty-five pm". */
const meridiemTimeParser: FragmentParser = {
  pattern: createWordPattern`${CLOCK}(?: ${O_CLOCK})?(?:-?ish)? ?(${MERIDIEM})`,
  extract([text, meridiem = ''], scope) {
    const time = parseClockTime(text);
    const hasPreposition = TIME_PREPOSITION.test(scope.before);
    // In "March 3 10am" and "room 4 10am" the first number is not an hour.
    if (/^\d+ \d/.test(text) && !hasPreposition) return null;
    if (/\d[.:/]$/.test(scope.before)) return null;
    if (meridiem.length > 1) return { time };
    if (isLabelOrQuantity(scope) || !isValidClockTime(time) || !endsClause(scope)) return null;
    return { time, isAmbiguous: !hasPreposition && !text.includes(':') };
  },
};

/** "17:40", "17h40", "1740 hours", "five o'clock", "7ish". */
const markedTimeParser: FragmentParser = {
  pattern: createWordPattern`\d{1,2}:\d\d(?::\d\d)?(?: ?(?:h|hrs|hours))?|(\d{1,2}h(?:\d\d)?|\d{4} ?(?:hrs|hours))|${CLOCK}(?: ?${O_CLOCK}|-?ish)`,
  extract([text, durationLikeText], scope) {
    if (isLabelOrQuantity(scope) || SCRIPTURE_BEFORE.test(scope.before)) return null;
    const time = parseClockTime(text);
    const hasPreposition = TIME_PREPOSITION.test(scope.before);
    if (!isValidClockTime(time)) return hasPreposition && !durationLikeText ? { time } : null;
    if (!durationLikeText)
      return /\b(?:in|under|sub) $/i.test(scope.before) && time.hour < 5 ? null : { time };
    if (/\b(?:for|in) $/i.test(scope.before)) return null;
    const isLikelyTime = hasPreposition || (time.hour >= 7 && /h\d|^0/i.test(text));
    return { time: { ...time, hasMeridiem: true }, isAmbiguous: !isLikelyTime };
  },
};

/** "At 3", "around seven thirty", "8 tonight", but not "at 5 Main Street". */
const bareTimeParser: FragmentParser = {
  pattern: createWordPattern`${CLOCK}`,
  extract([text], scope) {
    const { before, after } = scope;
    const time = parseClockTime(text);
    if (!isValidClockTime(time) || isLabelOrQuantity(scope) || followsDeterminer(scope))
      return null;
    if (
      matchesAny(before, NON_TIME_PREPOSITIONS) ||
      MONTH_BEFORE.test(before) ||
      MONTH_AFTER.test(after)
    )
      return null;
    const hasPreposition = TIME_PREPOSITION.test(before);
    if (!endsClause(scope) && !(hasPreposition && startsWithTaskVerb(after))) return null;

    if (/^\d{3,4}$/.test(text)) {
      // Three or four digits are more often a year, a price or a temperature.
      if (MEASUREMENT_VERB.test(before)) return null;
      return { time, isAmbiguous: !/(?:\bat|@|around) ?$/i.test(before) };
    }
    const hasSpokenMinutes = /[- ](?:fifteen|thirty|forty[- ]five)$/i.test(text);
    return {
      time,
      isAmbiguous: !hasPreposition && !hasSpokenMinutes && !DAY_PERIOD_AFTER.test(after),
    };
  },
};

/** "2-4pm", "from 9:30 to 11", "between 11 and 1pm". The start counts, and takes its meridiem from the end. */
const timeRangeParser: FragmentParser = {
  pattern: createWordPattern`(?:(from|between) )?(${HOUR}(?:[:.]\d\d)?(?: ?${MERIDIEM})?|noon)( ?[-–—] ?| (?:to|until|till?|and) )(${HOUR}(?:[:.]\d\d)?(?: ?${MERIDIEM})?|noon|midnight)`,
  extract([text, preposition, startText = '', separator = '', endText = ''], scope) {
    const [start, end] = [parseClockTime(startText), parseClockTime(endText)];
    if (!isValidClockTime(start) || !isValidClockTime(end) || isLabelOrQuantity(scope)) return null;
    if (/\d-$/.test(scope.before) || (/and/i.test(separator) && !preposition)) return null;
    if (
      MONTH_BEFORE.test(scope.before) &&
      /^\d+$/.test(startText) &&
      !/\d \w+\.? $/.test(scope.before)
    )
      return null;

    const hasTimeMarker = /:|[\d ][ap]\.?m?\b|noon|midnight/i.test(text);
    if (!hasTimeMarker && !endsClause(scope)) return null;
    if (start.hasMeridiem || !end.hasMeridiem) return { time: start, isAmbiguous: !hasTimeMarker };
    const afternoonStart = { ...start, hour: (start.hour % 12) + 12, hasMeridiem: true };
    const isAfternoon =
      /p|midnight/i.test(endText) && getMinuteOfDay(afternoonStart) <= getMinuteOfDay(end);
    return { time: isAfternoon ? afternoonStart : { ...start, hasMeridiem: true } };
  },
};

export const CLOCK_TIME_PARSERS = [
  meridiemTimeParser,
  markedTimeParser,
  bareTimeParser,
  timeRangeParser,
];
