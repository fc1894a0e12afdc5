import {
  addCalendarDays,
  getMonthEnd,
  getMonthStart,
  getWeekStart,
  type CalendarDate,
} from '@dayleaf/core';
import type { Period } from '@dayleaf/core/companion';
import {
  createWordPattern,
  DURATION,
  findDue,
  MONTH,
  parseDurationPhrase,
  parseMonth,
  parsePeriodOffset,
  addDuration,
} from '@dayleaf/core/phrases';
import { formatDay } from '../../retrospectives/markdown';
import type { IntentContext, LabeledPeriod } from './intent';

type PeriodParser = (
  text: string,
  context: IntentContext,
  isPast: boolean,
) => LabeledPeriod | undefined;

const MONTHS_BY_UNIT: Record<string, number> = { month: 1, quarter: 3, year: 12 };
const MONDAY = 1;
const DATE_RANGE = /^(.+?) (?:to|until|through|and|[-–]) (.+)$/i;
const ROLLING_PERIOD = createWordPattern`(?:last|past|previous|(next|coming)) (${DURATION}|fortnight)|past (week|month|year)`;
const CALENDAR_PERIOD = createWordPattern`(this|next|last|previous|coming|the|my) (weekend|week|month|quarter|year)`;
const MONTH_OR_YEAR = createWordPattern`(?<!\d\w{0,2} (?:of )?)(${MONTH})(?! \d{1,2}(?!\d))(?: (20\d\d))?|(?<=(?:in|on|of|for|was|did|review|recap|summari[sz]e) )(20\d\d)(?!-)`;

export function labelPeriod({ from, to }: Period, { today, locale }: IntentContext): LabeledPeriod {
  if (from !== to)
    return { from, to, label: `from ${formatDay(from, locale)} to ${formatDay(to, locale)}` };
  const labelsByDate = {
    [addCalendarDays(today, -1)]: 'yesterday',
    [today]: 'today',
    [addCalendarDays(today, 1)]: 'tomorrow',
  };
  return { from, to, label: labelsByDate[from] ?? `on ${formatDay(from, locale)}` };
}

function getMonths(from: CalendarDate, monthCount: number): Period {
  return { from, to: getMonthEnd(getMonthStart(from, monthCount - 1)) };
}

const parseDateRange: PeriodParser = (text, context, isPast) => {
  const [, startText = '', endText = ''] =
    DATE_RANGE.exec(text) ?? /\bsince (.+)/i.exec(text) ?? [];
  const from = findDue(startText, { ...context, isPast }).date;
  if (!from) return undefined;
  const endDates = [true, false].map(
    (isEndPast) => findDue(endText || 'today', { ...context, isPast: isEndPast }).date,
  );
  const to = endDates.find((date) => date && date >= from) ?? endDates[0];
  return to ? labelPeriod({ from, to }, context) : undefined;
};

/** "The last 30 days" and "the next two weeks", both of which include today. */
const parseRollingPeriod: PeriodParser = (text, { today }) => {
  const [phrase, nextWord, amountText, unit] = ROLLING_PERIOD.exec(text) ?? [];
  if (!phrase) return undefined;
  const duration = parseDurationPhrase(`a ${amountText ?? unit}`);
  const boundary = addDuration(today, duration, nextWord ? 1 : -1);
  if (!boundary || boundary === today) return undefined;
  const label = `in the ${phrase.toLowerCase()}`;
  return nextWord
    ? { from: today, to: boundary, label }
    : { from: addCalendarDays(boundary, 1), to: today, label };
};

const parseCalendarPeriod: PeriodParser = (text, { today, weekStartsOn }) => {
  const [, modifier = '', unit] = CALENDAR_PERIOD.exec(text.toLowerCase()) ?? [];
  // "Tuesday next week" is one day.
  if (!unit || /[a-z]day (?:of )?(?:this|next|last) week/i.test(text)) return undefined;
  const offset = parsePeriodOffset(modifier);
  const label = `${['last', 'this', 'next'][offset + 1]} ${unit}`;
  const monthCount = MONTHS_BY_UNIT[unit];
  if (monthCount) {
    const elapsedMonthCount = (Number(today.slice(5, 7)) - 1) % monthCount;
    return {
      ...getMonths(getMonthStart(today, offset * monthCount - elapsedMonthCount), monthCount),
      label,
    };
  }
  const weekStart = addCalendarDays(
    getWeekStart(today, unit === 'week' ? weekStartsOn : MONDAY),
    offset * 7,
  );
  return {
    from: addCalendarDays(weekStart, unit === 'week' ? 0 : 5),
    to: addCalendarDays(weekStart, 6),
    label,
  };
};

const parseMonthOrYear: PeriodParser = (text, { today }, isPast) => {
  const [phrase, monthName, monthYear, year] = MONTH_OR_YEAR.exec(text) ?? [];
  if (!phrase) return undefined;
  const label = `in ${phrase.charAt(0).toUpperCase()}${phrase.slice(1).toLowerCase()}`;
  if (!monthName) return { ...getMonths(`${year}-01-01`, 12), label };
  const month = parseMonth(monthName);
  if (monthYear) return { ...getMonths(getMonthStart(`${monthYear}-01-01`, month - 1), 1), label };
  const monthsAhead = (month - Number(today.slice(5, 7)) + 12) % 12;
  return {
    ...getMonths(getMonthStart(today, isPast ? (monthsAhead - 12) % 12 : monthsAhead), 1),
    label,
  };
};

const parseSingleDay: PeriodParser = (text, context, isPast) => {
  const { date } = findDue(text.replace(/'s\b/g, ''), { ...context, isPast });
  return date ? labelPeriod({ from: date, to: date }, context) : undefined;
};

/** Finds the period that a question is about. `isPast` makes "March" the last one and not the next. */
export const parsePeriod: PeriodParser = (text, context, isPast) =>
  [parseDateRange, parseRollingPeriod, parseCalendarPeriod, parseMonthOrYear, parseSingleDay]
    .map((parse) => parse(text, context, isPast))
    .find(Boolean);
