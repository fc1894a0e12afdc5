import { getWallClockTime, toInstant } from '../../time-zone';
import { addDuration, addElapsedMinutes } from '../date-arithmetic';
import type { Fragment, FragmentParser, PhraseReference } from '../fragment';
import { parseClockTime } from '../vocabulary/clock';
import { endsClause } from '../vocabulary/context';
import { DURATION, parseDurationPhrase } from '../vocabulary/duration';
import { createWordPattern } from '../vocabulary/pattern';

const APPROXIMATION =
  '(?:about|around|approx(?:imately)?|roughly|like|exactly|just|another|the next)';

export function createInstantFragment(
  instant: Date,
  timeZone: string,
  elapsedMinutes = 0,
): Fragment {
  const { date, time } = addElapsedMinutes(instant, elapsedMinutes, timeZone);
  return { date, time: { ...parseClockTime(time), hasMeridiem: true } };
}

/** Days are calendar days and hours are elapsed time, which differ across a daylight saving change. */
function createOffsetFragment(
  { today, instant, timeZone }: PhraseReference,
  durationText: string,
  sign: 1 | -1,
): Fragment {
  const duration = parseDurationPhrase(durationText);
  const date = addDuration(today, duration, sign);
  if (date === null || duration.minutes === 0) return { date };
  const start =
    date === today ? instant : toInstant(date, getWallClockTime(instant, timeZone), timeZone);
  // Due times have no seconds, and rounding down would put "in 30 seconds" in the past.
  return createInstantFragment(start, timeZone, sign * Math.ceil(duration.minutes - 1e-6));
}

/** "In half an hour", but not "in a second language" or "in a 3 day course". */
const leadingOffsetParser: FragmentParser = {
  pattern: createWordPattern`(?:in|within|after) (?:${APPROXIMATION} |~)?(${DURATION})(?:'?s?'? time| from now| or so)?`,
  extract([, durationText = ''], scope) {
    if (!/(?:s|min)$/i.test(durationText) && !endsClause(scope)) return null;
    return createOffsetFragment(scope, durationText, 1);
  },
};

/** "Three days from now", "2 hours ago". */
const trailingOffsetParser: FragmentParser = {
  pattern: createWordPattern`(${DURATION}) (from (?:right )?now|later|hence|ago)`,
  extract: ([, durationText = '', suffix = ''], scope) =>
    createOffsetFragment(scope, durationText, /ago/i.test(suffix) ? -1 : 1),
};

/** "Right now", and the time in "this time tomorrow". */
const currentTimeParser: FragmentParser = {
  pattern: createWordPattern`(right now)|(?:this|(?:the )?same) time`,
  extract([, now], { instant, timeZone }) {
    const { date, time } = createInstantFragment(instant, timeZone);
    return now ? { date, time } : { time, isAmbiguous: true };
  },
};

export const OFFSET_PARSERS = [leadingOffsetParser, trailingOffsetParser, currentTimeParser];
