import { strict } from 'chrono-node/en';
import { createDate } from '../date-arithmetic';
import type { FragmentParser } from '../fragment';
import { MONTH } from '../vocabulary/calendar';
import {
  endsClause,
  followsDatePreposition,
  followsDeterminer,
  isLabelOrQuantity,
} from '../vocabulary/context';
import { createWordPattern } from '../vocabulary/pattern';
import { resolveYear } from './month-day';
import { createInstantFragment } from './offset';

const COMMON_FRACTION = /^(?:1\/[2348]|2\/3|3\/[48]|[57]\/8)$/;
const dayFirstByLocale = new Map<string, boolean>();

function isDayFirstLocale(locale: string): boolean {
  let isDayFirst = dayFirstByLocale.get(locale);
  if (isDayFirst === undefined) {
    const sample = new Intl.DateTimeFormat(locale, { timeZone: 'UTC' }).format(
      Date.UTC(2000, 10, 23),
    );
    isDayFirst = !/11.*23/.test(sample);
    dayFirstByLocale.set(locale, isDayFirst);
  }
  return isDayFirst;
}

/** "4/15", "25.03.2027". The order follows the locale, unless only the other order is a date. */
const numericDateParser: FragmentParser = {
  pattern: createWordPattern`(\d{1,2})([-./])(\d{1,2})(?:\2(\d{4}|\d\d))?`,
  extract([text, firstText, separator, secondText, yearText], scope) {
    if (isLabelOrQuantity(scope) || text === '24/7' || /\d-$/.test(scope.before)) return null;
    const [first, second] = [Number(firstText), Number(secondText)];
    const isDayFirst = first > 12 || (second <= 12 && isDayFirstLocale(scope.locale));
    const [month, day] = isDayFirst ? [second, first] : [first, second];
    const date = resolveYear(scope, yearText, (year) => createDate(year, month, day));
    const hasPreposition = followsDatePreposition(scope);

    if (yearText?.length === 4 || (yearText && separator === '/')) return { date };
    // "3.11.24" is as likely a version as a date.
    if (yearText)
      return date
        ? { date, isAmbiguous: !hasPreposition && text.length < 8 && separator === '.' }
        : null;
    if (separator !== '/')
      return date && /\bon $/i.test(scope.before) && endsClause(scope) ? { date } : null;
    if (hasPreposition) return { date };
    if (month > 12 || day > 31 || followsDeterminer(scope)) return null;
    const mayBeFraction =
      COMMON_FRACTION.test(text) && (!endsClause(scope) || /\b(?:in|to) $/i.test(scope.before));
    return { date, isAmbiguous: mayBeFraction || /^ of\b/i.test(scope.after) };
  },
};

/** Machine formats, which chrono-node reads: "2027-03-14", "2027-03-14T09:00Z", "14-Mar-2027". */
const formalDateParser: FragmentParser = {
  pattern: createWordPattern`(?:19|20)\d\d[-./ ](?:\d{1,2}(?! )|${MONTH})[-./ ]\d{1,2}(?:T[\d:.]{5,12}(?:Z|[+-]\d\d:?\d\d)?)?|\d{1,2}[-/]${MONTH}[-/]\d{2,4}`,
  extract([text], { timeZone }) {
    const components = strict.parse(text).find((result) => result.text === text)?.start;
    if (!components) return { date: null };
    if (components.isCertain('timezoneOffset'))
      return createInstantFragment(components.date(), timeZone);
    const [year = 0, month = 0, day = 0, hour = 0, minute = 0] = (
      ['year', 'month', 'day', 'hour', 'minute'] as const
    ).map((name) => components.get(name) ?? 0);
    return {
      date: createDate(year, month, day),
      time: components.isCertain('hour') ? { hour, minute, hasMeridiem: true } : undefined,
    };
  },
};

export const NUMERIC_DATE_PARSERS = [numericDateParser, formalDateParser];
