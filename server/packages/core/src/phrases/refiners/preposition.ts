import type { Refiner } from 'chrono-node/en';
import { readFragment, setResultSpan } from '../fragment';
import { TOMORROW, TONIGHT } from '../vocabulary/calendar';
import { getSurroundings } from '../vocabulary/context';
import { createPattern } from '../vocabulary/pattern';

// "Essay, deadline Friday" introduces a date, whereas "Essay deadline Friday" names the item.
const DEADLINE_LABEL = '(?<=[,;(-] ?)deadline(?: is)?|deadline(?=:)';
const DATE_LABEL = `due(?: date)?|${DEADLINE_LABEL}|scheduled|starting|starts|beginning`;
const VAGUE_QUALIFIER = 'some ?time|any ?time|early|later';
const INTRODUCTION = String.raw`(?:\b(?:is|are|it's) )?(?:\b(?:${DATE_LABEL}):? )?(?:\b(?:${VAGUE_QUALIFIER}) )?`;
const PREPOSITION = String.raw`on or before|no later than|(?<!\b(?:stop|drop|swing|come|pop) )by|for|before|until|till?|from|around|at`;

function createPrefixPattern(prepositions: string): RegExp {
  return createPattern`${INTRODUCTION}(?:\b(?:${prepositions}) |@ ?)?(?:\b(?:around|approx\w*\.?|roughly|exactly) |~)?$`;
}

const DATE_PREFIX = createPrefixPattern(`${PREPOSITION}|on`);
const TIME_PREFIX = createPrefixPattern(`${PREPOSITION}|after|(?:at )?about`);
// The "on" of "turn the heating on tomorrow" belongs to the verb.
const ADVERB_PREFIX = createPrefixPattern(PREPOSITION);
const ADVERB = createPattern`^(?:today|${TOMORROW}|${TONIGHT}|in|this (?:morning|afternoon|evening))\b`;
const SUFFIX =
  /^(?:[- ]?ish| sharp| on the dot| at the latest| latest| or so| approx(?:imately)?)\b/i;

/** Extends each result over the words that only introduce or qualify it, so that they leave the title too. */
export const prepositionRefiner: Refiner = {
  refine({ text }, results) {
    for (const result of results) {
      const { date, start, end } = readFragment(result);
      const { before, after } = getSurroundings(text, start, end);
      const datePrefix = ADVERB.test(result.text) ? ADVERB_PREFIX : DATE_PREFIX;
      const startsDate = date !== undefined || / of$/i.test(result.text);
      const prefix = (startsDate ? datePrefix : TIME_PREFIX).exec(before)?.[0] ?? '';
      const suffix = SUFFIX.exec(after)?.[0] ?? '';
      setResultSpan(result, text, { start: start - prefix.length, end: end + suffix.length });
    }
    return results;
  },
};
