import type { ParsingResult, Refiner } from 'chrono-node/en';
import { getWeekday } from '../../calendar-date';
import { assignDate, readFragment, setResultSpan } from '../fragment';

const RANGE_SEPARATOR = /^(?: ?[-–—] ?| (?:to|through|thru|until|till?) )$/i;
const APPOSITION_SEPARATOR = /^,? (?:on )?$/i;

/** Extends `result` over `nextResult` when the two are one range or one date. */
function mergeDatePair(text: string, result: ParsingResult, nextResult: ParsingResult): boolean {
  const [first, second] = [readFragment(result), readFragment(nextResult)];
  if (first.date === undefined || second.date === undefined || second.time) return false;
  const separator = text.slice(first.end, second.start);
  // `first` keeps `isWeekdayName` once it has merged with its date, and then takes no other.
  const isWeekdayWithDate = first.isWeekdayName
    ? !/\d/.test(result.text) && /\d/.test(nextResult.text)
    : second.isWeekdayName && /\d/.test(result.text);
  const isSameDay =
    APPOSITION_SEPARATOR.test(separator) && (first.date === second.date || isWeekdayWithDate);
  if (!isSameDay && !RANGE_SEPARATOR.test(separator)) return false;

  if (isSameDay) {
    const isConsistent =
      first.date && second.date && getWeekday(first.date) === getWeekday(second.date);
    const exactDate = first.isWeekdayName ? second.date : first.date;
    assignDate(result.start, isConsistent ? exactDate : null);
  }
  if (isSameDay && second.dayPeriod) result.addTag(second.dayPeriod);
  setResultSpan(result, text, { start: first.start, end: second.end });
  return true;
}

/**
 * Reads "Monday to Friday" as its first day, and "Friday, March 5" as one date, which is unresolved
 * when March 5 is not a Friday.
 */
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
