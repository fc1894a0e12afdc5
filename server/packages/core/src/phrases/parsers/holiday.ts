import { addCalendarDays, type CalendarDate } from '../../calendar-date';
import {
  createDate,
  getNthWeekday,
  getWeekdayOnOrAfter,
  MONDAY,
  SUNDAY,
  THURSDAY,
} from '../date-arithmetic';
import type { FragmentParser } from '../fragment';
import { endsClause, followsDatePreposition, followsDeterminer } from '../vocabulary/context';
import { createPattern, createWordPattern } from '../vocabulary/pattern';
import { resolveYear, YEAR_SUFFIX } from './month-day';

type HolidayRule = (year: number, locale: string) => CalendarDate | null;

function createFixedRule(month: number, day: number): HolidayRule {
  return (year) => createDate(year, month, day);
}

function createWeekdayRule(
  month: number,
  weekday: number,
  position: number | 'last',
  dayOffset = 0,
): HolidayRule {
  return (year) => {
    const monthStart = createDate(year, month, 1);
    const date = monthStart && getNthWeekday(monthStart, weekday, position);
    return date && addCalendarDays(date, dayOffset);
  };
}

/** Easter is the Sunday after the paschal full moon. This formula for the moon holds from 1900 to 2199. */
function createEasterRule(dayOffset: number): HolidayRule {
  return (year) => {
    const goldenNumber = year % 19;
    const moonDayCount = (19 * goldenNumber + 24) % 30;
    const correction = moonDayCount === 29 || (moonDayCount === 28 && goldenNumber > 10) ? 1 : 0;
    const equinox = createDate(year, 3, 21);
    if (!equinox) return null;
    const easter = getWeekdayOnOrAfter(
      addCalendarDays(equinox, moonDayCount - correction + 1),
      SUNDAY,
    );
    return addCalendarDays(easter, dayOffset);
  };
}

const getMothersDay: HolidayRule = (year, locale) =>
  (/-(?:GB|IE)\b/i.test(locale) ? createEasterRule(-21) : createWeekdayRule(5, SUNDAY, 2))(
    year,
    locale,
  );

// A name precedes any shorter name that it starts with.
const RULES_BY_NAME: Record<string, HolidayRule> = {
  "new year'?s? eve|nye": createFixedRule(12, 31),
  "new year'?s?(?: day)?": createFixedRule(1, 1),
  "(?:st\\.? )?valentine'?s(?: day)?|valentine day": createFixedRule(2, 14),
  "(?:st\\.?|saint) (?:patrick|paddy)'?s(?: day)?": createFixedRule(3, 17),
  "april fool'?s'?(?: day)?": createFixedRule(4, 1),
  juneteenth: createFixedRule(6, 19),
  'independence day': createFixedRule(7, 4),
  "hallowe'?en": createFixedRule(10, 31),
  "(?:veteran'?s|remembrance) day": createFixedRule(11, 11),
  '(?:christmas|xmas) eve': createFixedRule(12, 24),
  '(?:christmas|xmas)(?: day)?': createFixedRule(12, 25),
  'boxing day': createFixedRule(12, 26),
  '(?:mlk|martin luther king)(?: jr\\.?)? day': createWeekdayRule(1, MONDAY, 3),
  "president'?s'? day": createWeekdayRule(2, MONDAY, 3),
  "mother'?s'? day": getMothersDay,
  'memorial day': createWeekdayRule(5, MONDAY, 'last'),
  "father'?s'? day": createWeekdayRule(6, SUNDAY, 3),
  'labor day': createWeekdayRule(9, MONDAY, 1),
  'thanksgiving(?: day)?': createWeekdayRule(11, THURSDAY, 4),
  'black friday': createWeekdayRule(11, THURSDAY, 4, 1),
  'cyber monday': createWeekdayRule(11, THURSDAY, 4, 4),
  'shrove tuesday|pancake day|mardi gras': createEasterRule(-47),
  'ash wednesday': createEasterRule(-46),
  'palm sunday': createEasterRule(-7),
  'good friday': createEasterRule(-2),
  'easter monday': createEasterRule(1),
  'easter(?: sunday| day)?': createEasterRule(0),
};

const HOLIDAYS = Object.entries(RULES_BY_NAME).map(([source, getDate]) => ({
  pattern: createPattern`^(?:${source})$`,
  getDate,
}));

/** "On Christmas Eve", but not "Christmas presents". */
export const holidayParser: FragmentParser = {
  pattern: createWordPattern`(this |next )?(${Object.keys(RULES_BY_NAME).join('|')})${YEAR_SUFFIX}`,
  extract([, modifier, name = '', yearText], scope) {
    const holiday = HOLIDAYS.find(({ pattern }) => pattern.test(name));
    if (!holiday || !endsClause(scope) || followsDeterminer(scope)) return null;
    const namesDay = Boolean(modifier ?? yearText) || / (?:day|eve|sunday|monday)$/i.test(name);
    const hasPreposition = followsDatePreposition(scope) || /\bat $/i.test(scope.before);
    return {
      date: resolveYear(scope, yearText, (year) => holiday.getDate(year, scope.locale)),
      isAmbiguous: !namesDay && !hasPreposition,
    };
  },
};
