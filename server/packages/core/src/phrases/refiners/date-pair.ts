import type { ParsingResult, Refiner } from 'chrono-node/en';
import { assignDate, readFragment, setResultSpan } from '../fragment';

const RANGE_SEPARATOR = /^(?: ?[-–—] ?| (?:to|through|thru|until|till?) )$/i;
const APPOSITION_SEPARATOR = /^,? (?:on )?$/i;

/** Extends `result` over `nextResult` when the two are one range or one date. */
function mergeDatePair(text: string, result: ParsingResult, nextResult: ParsingResult): boolean {
  const [first, second] = [readFragment(result), readFragment(nextResult)];
  if (first.date === undefined || second.date === undefined || second.time) return false;
  const separator = text.slice(first.end, second.start);
  const hasWeekdayName = first.isWeekdayName || second.isWeekdayName;
  const isSameDay =
    APPOSITION_SEPARATOR.test(separator) &&
    (first.date === second.date || (hasWeekdayName && /\d/.test(result.text + nextResult.text)));
  if (!isSameDay && !RANGE_SEPARATOR.test(separator)) return false;

  if (isSameDay && first.isWeekdayName && !second.isWeekdayName)
    assignDate(result.start, second.date);
  if (isSameDay && second.dayPeriod) result.addTag(second.dayPeriod);
  setResultSpan(result, text, { start: first.start, end: second.end });
  return true;
}

/** Reads "Friday, March 5" as one date, and "Monday to Friday" as its first day. */
export const datePairRefiner: Refiner = {
  refine({ text }, results) {
    const mergedResults: ParsingResult[] = [];
    for (const result of results) {
      const previousResult = mergedResults.at(-1);
      if (!previousResult || !mergeDatePair(text, previousResult, result))
        mergedResults.push(result);
    }
    return mergedResults;
  },
};
