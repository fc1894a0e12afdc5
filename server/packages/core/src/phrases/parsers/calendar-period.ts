import {
  addCalendarDays,
  getMonthEnd,
  getMonthStart,
  type CalendarDate,
} from '../../calendar-date';
import {
  addWorkdays,
  createDate,
  FRIDAY,
  getNthWeekday,
  getWeekdayInWeek,
  MONDAY,
  SATURDAY,
  SUNDAY,
  type DateOrigin,
} from '../date-arithmetic';
import type { FragmentParser } from '../fragment';
import {
  MONTH,
  parseMonth,
  parsePeriodOffset,
  parseWeekday,
  WEEKDAY,
} from '../vocabulary/calendar';
import { endsClause, followsDatePreposition, followsDeterminer } from '../vocabulary/context';
import { ORDINAL, parseNumberPhrase } from '../vocabulary/numbers';
import { createWordPattern } from '../vocabulary/pattern';
import { resolveYear, YEAR_SUFFIX } from './month-day';

type Edge = 'start' | 'middle' | 'end';

const MODIFIER = '(?:the )?(?:(?:this|next|nxt|current|coming|following) ){0,2}';
const MONTH_NAME = createWordPattern`(${MONTH})${YEAR_SUFFIX}`;
const WEEKDAYS_BY_EDGE = { start: MONDAY, middle: 3, end: FRIDAY };

function parseEdge(text: string): Edge {
  if (/\b(?:start|beginning|early)\b/i.test(text)) return 'start';
  return /\bmid/i.test(text) ? 'middle' : 'end';
}

/** Applies `pickDate` to the month that `text` names. "The month" is the next in which the date is still ahead. */
function resolveInMonth(
  origin: DateOrigin,
  text: string,
  pickDate: (monthStart: CalendarDate) => CalendarDate | null,
): CalendarDate | null {
  const [, monthName, yearText] = MONTH_NAME.exec(text) ?? [];
  if (monthName) {
    return resolveYear(origin, yearText, (year) => {
      const monthStart = createDate(year, parseMonth(monthName), 1);
      return monthStart && pickDate(monthStart);
    });
  }
  const date = pickDate(getMonthStart(origin.today, parsePeriodOffset(text)));
  const hasPassed = date !== null && date < origin.today && !/this/i.test(text);
  return hasPassed ? pickDate(getMonthStart(origin.today, 1)) : date;
}

function getEdgeOfMonths(
  firstMonthStart: CalendarDate,
  monthCount: number,
  edge: Edge,
): CalendarDate {
  if (edge === 'start') return firstMonthStart;
  if (edge === 'end') return getMonthEnd(getMonthStart(firstMonthStart, monthCount - 1));
  return addCalendarDays(getMonthStart(firstMonthStart, Math.floor((monthCount - 1) / 2)), 14);
}

/** A week ends on Friday, or on Sunday once Friday has passed. */
function getEdgeOfWeek(today: CalendarDate, weekOffset: number, edge: Edge): CalendarDate {
  const date = getWeekdayInWeek(today, WEEKDAYS_BY_EDGE[edge], weekOffset);
  if (date >= today) return date;
  return edge === 'end' ? getWeekdayInWeek(today, SUNDAY, 0) : addCalendarDays(date, 7);
}

function resolvePeriodEdge(origin: DateOrigin, text: string, edge: Edge): CalendarDate | null {
  const { today } = origin;
  const offset = parsePeriodOffset(text);
  if (/week|wk|eow/i.test(text)) return getEdgeOfWeek(today, offset, edge);
  if (/month|eom/i.test(text) || MONTH_NAME.test(text))
    return resolveInMonth(origin, text, (monthStart) => getEdgeOfMonths(monthStart, 1, edge));

  const quarter = /\bq([1-4])/i.exec(text)?.[1];
  if (quarter) {
    return resolveYear(origin, /\d{4}/.exec(text)?.[0], (year) => {
      const quarterStart = createDate(year, Number(quarter) * 3 - 2, 1);
      return quarterStart && getEdgeOfMonths(quarterStart, 3, edge);
    });
  }
  const monthCount = /quarter|eoq/i.test(text) ? 3 : 12;
  const elapsedMonthCount = (Number(today.slice(5, 7)) - 1) % monthCount;
  return getEdgeOfMonths(
    getMonthStart(today, offset * monthCount - elapsedMonthCount),
    monthCount,
    edge,
  );
}

/** "End of the month", "mid-March", "EOW", but not "the end of year party". */
const periodEdgeParser: FragmentParser = {
  pattern: createWordPattern`(?:(?:in |towards? )?(?:the )?(?:(?:end|start|beginning|middle) of |end |(?:mid|early|late)[- ]?))${MODIFIER}(?:week|wk|month|quarter|year|(?:${MONTH}|q[1-4])${YEAR_SUFFIX})|(?:month|quarter|year)[- ]end|(?:the )?eo[wmqy]`,
  extract: ([text], scope) =>
    endsClause(scope) || followsDatePreposition(scope)
      ? { date: resolvePeriodEdge(scope, text, parseEdge(text)) }
      : null,
};

/** "Next week" is its first day. "This week" is a deadline, and so its last. */
const relativePeriodParser: FragmentParser = {
  pattern: createWordPattern`(?:this coming|the (?:coming|following)|this|next|nxt) (?:week|wk|month|quarter|year)|(?:the )?(?:week|month|year) after next`,
  extract([text], scope) {
    if (/^'s\b/i.test(scope.after) || followsDeterminer(scope)) return null;
    const offset = parsePeriodOffset(text);
    if (/\btime $/i.test(scope.before) && /week/i.test(text) && !/some time $/i.test(scope.before))
      return { date: addCalendarDays(scope.today, offset * 7) };
    return { date: resolvePeriodEdge(scope, text, offset > 0 ? 'start' : 'end') };
  },
};

const weekendParser: FragmentParser = {
  pattern: createWordPattern`(?:(?:over|during) )?(?:this coming|this|next|(?:over|on|at|during|by|before) the) (?:week-?end|wknd)|(?:the )?weekend after next`,
  extract([text], { today, after }) {
    if (/^'s\b/i.test(after)) return null;
    const weekday = /^before/i.test(text) ? FRIDAY : SATURDAY;
    const date = getWeekdayInWeek(
      today,
      weekday,
      /coming/i.test(text) ? 0 : parsePeriodOffset(text),
    );
    return { date: date < today ? today : date };
  },
};

/** "In March" and "next June" are the month's first day. The current month has only its end left. */
const monthOnlyParser: FragmentParser = {
  pattern: createWordPattern`(?:in|next|this|during|by|until) (${MONTH})${YEAR_SUFFIX}|(${MONTH}) 20\d\d`,
  extract([text, monthName = '', yearText, monthWithYear], scope) {
    if (!endsClause(scope) || followsDeterminer(scope)) return null;
    const isCurrentMonth = parseMonth(monthName) === Number(scope.today.slice(5, 7));
    const isUnderWay = isCurrentMonth && !yearText && !/^next/i.test(text);
    const date = resolvePeriodEdge(scope, text, isUnderWay ? 'end' : 'start');
    // A month that is over, as in "File receipts for March 2020", is a subject and not a due date.
    return monthWithYear && date && date < scope.today ? null : { date };
  },
};

function pickNthDay(
  monthStart: CalendarDate,
  unit: string,
  position: number | 'last',
): CalendarDate | null {
  const monthEnd = getMonthEnd(monthStart);
  if (/^day$/i.test(unit)) {
    const date = position === 'last' ? monthEnd : addCalendarDays(monthStart, position - 1);
    return date <= monthEnd ? date : null;
  }
  if (/^(?:business|work|weekday)/i.test(unit)) {
    return position === 'last'
      ? addWorkdays(addCalendarDays(monthEnd, 1), -1)
      : addWorkdays(addCalendarDays(monthStart, -1), position);
  }
  if (/^week/i.test(unit))
    return getNthWeekday(monthStart, /end/i.test(unit) ? SATURDAY : MONDAY, position);
  return getNthWeekday(monthStart, parseWeekday(unit), position);
}

/** "First Thursday of next month", "last day of May". */
const nthDayOfMonthParser: FragmentParser = {
  pattern: createWordPattern`(?:(?:in )?the )?(${ORDINAL}|last|final) (${WEEKDAY}|(?:business |working |work ?|week)?day|weekend|week) (?:of |in )?(${MODIFIER}(?:month|${MONTH}${YEAR_SUFFIX}))`,
  extract([, positionText = '', unit = '', monthText = ''], scope) {
    const position = parseNumberPhrase(positionText) || 'last';
    return {
      date: resolveInMonth(scope, monthText, (monthStart) =>
        pickNthDay(monthStart, unit, position),
      ),
    };
  },
};

export const CALENDAR_PERIOD_PARSERS = [
  periodEdgeParser,
  relativePeriodParser,
  weekendParser,
  monthOnlyParser,
  nthDayOfMonthParser,
];
