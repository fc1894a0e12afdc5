import type { Refiner } from 'chrono-node/en';
import { addDuration } from '../date-arithmetic';
import { assignDate, readFragment, setResultSpan } from '../fragment';
import { getSurroundings } from '../vocabulary/context';
import { DURATION, parseDurationPhrase } from '../vocabulary/duration';
import { createPattern } from '../vocabulary/pattern';

const OFFSET_BEFORE = createPattern`\b(?:in )?(?:(${DURATION}|the (?:day|week)) (from|after|before|prior to|ahead of)|(a (?:week|fortnight))(?: on)?) $`;

/** Shifts a date by the offset before it: "two weeks from tomorrow", "a week on Friday". */
export const anchoredOffsetRefiner: Refiner = {
  refine({ text }, results) {
    for (const result of results) {
      const { date, start, end } = readFragment(result);
      const match = date && OFFSET_BEFORE.exec(getSurroundings(text, start, end).before);
      if (!date || !match) continue;
      const [prefix, durationText, relation = '', britishDurationText = ''] = match;
      const duration = parseDurationPhrase(
        (durationText ?? britishDurationText).replace(/^the/i, 'a'),
      );
      if (duration.minutes > 0) continue;
      const sign = /before|prior|ahead/i.test(relation) ? -1 : 1;
      assignDate(result.start, addDuration(date, duration, sign));
      setResultSpan(result, text, { start: start - prefix.length, end });
    }
    return results;
  },
};
