import { getMonthStart, getWeekday, type CalendarDate } from '../../calendar-date';
import {
  createDate,
  findYearlyOccurrence,
  getYear,
  parseYear,
  type DateOrigin,
} from '../date-arithmetic';
import type { Fragment, FragmentParser, MatchScope } from '../fragment';
import {
  MONTH,
  parseMonth,
  parsePeriodOffset,
  parseWeekday,
  WEEKDAY,
} from '../vocabulary/calendar';
import {
  endsClause,
  followsDatePreposition,
  followsDeterminer,
  isLabelOrQuantity,
} from '../vocabulary/context';
import { CARDINAL_WORD, ORDINAL, parseNumberPhrase } from '../vocabulary/numbers';
import { createWordPattern } from '../vocabulary/pattern';

const NOT_A_TIME = String.raw`(?![:.]?\d| ?[ap]\.?m\b| o'?clock)`;
const DAY = String.raw`(?:${ORDINAL}|\d{1,2}|${CARDINAL_WORD})${NOT_A_TIME}`;
const RANGE_END = `(?: ?[-–] ?| (?:to|through|thru|until|till) )(?:the )?${DAY}`;
export const YEAR_SUFFIX = String.raw`(?:(?:, ?| | of )((?:19|20)\d\d\b|'\d\d|(?:this|next|last) year))?`;
const VERB_AFTER_MAY = /^ (?:be|have|not|need|want|come|take|work|help)\b/i;
const RANK_VERB =
  /\b(?:came|come|finish(?:ed)?|placed?|ranked|got|henry|richard|louis|george|elizabeth|charles) $/i;
const SEARCHED_MONTH_OFFSETS = [0, 1, 2];

/** Resolves a yearly date in the year that `yearText` names, or else to its nearest occurrence. */
export function resolveYear(
  origin: DateOrigin,
  yearText: string | undefined,
  getDateInYear: (year: number) => CalendarDate | null,
): CalendarDate | null {
  if (yearText === undefined) return findYearlyOccurrence(origin, getDateInYear);
  if (/\d/.test(yearText)) return getDateInYear(parseYear(yearText));
  return getDateInYear(getYear(origin.today) + parsePeriodOffset(yearText));
}

function createMonthDayFragment(
  scope: MatchScope,
  monthName: string,
  dayText: string,
  yearText: string | undefined,
): Fragment | null {
  const day = parseNumberPhrase(dayText);
  if (isLabelOrQuantity(scope) || (day > 31 && !endsClause(scope))) return null;
  return {
    date: resolveYear(scope, yearText, (year) => createDate(year, parseMonth(monthName), day)),
  };
}

/** "March 3", "Mar. the third, 2028". Of a range, the first day counts. */
const monthFirstParser: FragmentParser = {
  pattern: createWordPattern`(${MONTH})(?:\.? ?|[-/])(?:the )?(${DAY})(?:${RANGE_END})?${YEAR_SUFFIX}`,
  extract([, monthName = '', dayText = '', yearText], scope) {
    // "Give April two books" and "Ask May the first question" are about people.
    if (!/\d/.test(dayText) && !endsClause(scope)) return null;
    return createMonthDayFragment(scope, monthName, dayText, yearText);
  },
};

/** "3 March", "the twenty-first of October". */
const dayFirstParser: FragmentParser = {
  pattern: createWordPattern`(?:the )?(${DAY})(?:${RANGE_END})?(?:(?: day)? of |\.? ?|[-/])(${MONTH})${YEAR_SUFFIX}`,
  extract([, dayText = '', monthName = '', yearText], scope) {
    if (/may/i.test(monthName) && VERB_AFTER_MAY.test(scope.after)) return null;
    // In "at 9 March 3" the first number is an hour.
    if (/\bat $/i.test(scope.before) && /^ \d{1,2}(?!\d)/.test(scope.after)) return null;
    return createMonthDayFragment(scope, monthName, dayText, yearText);
  },
};

function createDateInMonth(
  today: CalendarDate,
  monthOffset: number,
  day: number,
): CalendarDate | null {
  const monthStart = getMonthStart(today, monthOffset);
  return createDate(getYear(monthStart), Number(monthStart.slice(5, 7)), day);
}

function listNearestDays({ today, direction }: DateOrigin, day: number): CalendarDate[] {
  return SEARCHED_MONTH_OFFSETS.flatMap(
    (offset) => createDateInMonth(today, offset * direction, day) ?? [],
  ).filter((date) => (direction > 0 ? date >= today : date <= today));
}

/** "On the 22nd", but not "the 3rd chapter" or "Sam's 30th". */
const dayOfMonthParser: FragmentParser = {
  pattern: createWordPattern`(the )?(${ORDINAL})(?:${RANGE_END})?`,
  extract([, article, dayText = ''], scope) {
    if (!endsClause(scope) || followsDeterminer(scope) || RANK_VERB.test(scope.before)) return null;
    const hasDigits = /\d/.test(dayText);
    const hasPreposition = followsDatePreposition(scope);
    const day = parseNumberPhrase(dayText);
    if (!hasPreposition && day > 31) return null;
    if (!hasDigits && !article) return null;
    const isAmbiguous = !hasPreposition && !(article && (hasDigits || day > 3));
    return { date: listNearestDays(scope, day)[0] ?? null, isAmbiguous };
  },
};

/** "On the 22", but not "1 on 1". */
const dayNumberParser: FragmentParser = {
  pattern: createWordPattern`on (?:the )?([12]?\d|3[01])(?! ${MONTH}\b)`,
  extract: ([, dayText], scope) =>
    endsClause(scope) && !isLabelOrQuantity(scope) && !/\d $/.test(scope.before)
      ? { date: listNearestDays(scope, Number(dayText))[0] ?? null }
      : null,
};

/** "Thu the 21st". It is unresolved when no 21st in the next few months is a Thursday. */
const weekdayWithDayParser: FragmentParser = {
  pattern: createWordPattern`(?:(?:this|next) )?(${WEEKDAY})\.?,? (?:the )?(${ORDINAL}|(?:1[3-9]|[23]\d)${NOT_A_TIME}(?![-/]))(?! (?:of )?${MONTH}\b)`,
  extract([, name = '', dayText = ''], scope) {
    const dates = listNearestDays(scope, parseNumberPhrase(dayText));
    const date = dates.find((candidate) => getWeekday(candidate) === parseWeekday(name)) ?? null;
    if (/\d$/.test(dayText)) return date && endsClause(scope) ? { date } : null;
    return date || endsClause(scope) ? { date } : null;
  },
};

/** "The 12th of next month" and "next month on the 12th". */
const dayOfRelativeMonthParser: FragmentParser = {
  pattern: createWordPattern`(?:the )?(${ORDINAL})(?: day)? (?:of )?(?:the )?(?:the|this|next|last|following) month|(?:this|next) month,? (?:on )?the (${ORDINAL})`,
  extract([text, leadingDay, trailingDay = ''], scope) {
    const day = parseNumberPhrase(leadingDay ?? trailingDay);
    if (/the month/i.test(text)) return { date: listNearestDays(scope, day)[0] ?? null };
    return { date: createDateInMonth(scope.today, parsePeriodOffset(text), day) };
  },
};

export const MONTH_DAY_PARSERS = [
  monthFirstParser,
  dayFirstParser,
  dayOfMonthParser,
  dayNumberParser,
  weekdayWithDayParser,
  dayOfRelativeMonthParser,
];
