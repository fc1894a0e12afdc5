import { Chrono } from 'chrono-node/en';
import {
  createChronoParser,
  readFragment,
  type LocatedFragment,
  type PhraseReference,
} from './fragment';
import { CALENDAR_PERIOD_PARSERS } from './parsers/calendar-period';
import { CASUAL_DAY_PARSERS } from './parsers/casual-day';
import { CLOCK_TIME_PARSERS } from './parsers/clock-time';
import { holidayParser } from './parsers/holiday';
import { MONTH_DAY_PARSERS } from './parsers/month-day';
import { NUMERIC_DATE_PARSERS } from './parsers/numeric-date';
import { OFFSET_PARSERS } from './parsers/offset';
import { SPOKEN_TIME_PARSERS } from './parsers/spoken-time';
import { VAGUE_DATE_PARSERS } from './parsers/vague-date';
import { WEEKDAY_PARSERS } from './parsers/weekday';
import { ambiguityRefiner } from './refiners/ambiguity';
import { anchoredOffsetRefiner } from './refiners/anchored-offset';
import { datePairRefiner } from './refiners/date-pair';
import { overlapRefiner } from './refiners/overlap';
import { prepositionRefiner } from './refiners/preposition';
import { workTitleRefiner } from './refiners/work-title';

// When two parsers match the same words, the earlier one wins.
const PARSERS = [
  ...CASUAL_DAY_PARSERS,
  ...WEEKDAY_PARSERS,
  ...MONTH_DAY_PARSERS,
  ...NUMERIC_DATE_PARSERS,
  ...CALENDAR_PERIOD_PARSERS,
  holidayParser,
  ...OFFSET_PARSERS,
  ...VAGUE_DATE_PARSERS,
  ...SPOKEN_TIME_PARSERS,
  ...CLOCK_TIME_PARSERS,
];

// An anchored offset grows over words that another result may hold, so overlaps are removed again.
const REFINERS = [
  overlapRefiner,
  workTitleRefiner,
  ambiguityRefiner,
  anchoredOffsetRefiner,
  overlapRefiner,
  datePairRefiner,
  prepositionRefiner,
];

/** Returns every run of words in `text` that is about a date or time, in order. */
export function findFragments(text: string, reference: PhraseReference): LocatedFragment[] {
  const parsers = PARSERS.map((parser) => createChronoParser(parser, reference));
  return new Chrono({ parsers, refiners: REFINERS })
    .parse(text, reference.instant)
    .map(readFragment);
}
