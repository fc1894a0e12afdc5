import { addCalendarDays } from '../../calendar-date';
import { addWorkdays } from '../date-arithmetic';
import type { FragmentParser } from '../fragment';
import { DAY_PERIOD, parseDayPeriod, TOMORROW, TONIGHT, WEEKDAY } from '../vocabulary/calendar';
import { followsDeterminer } from '../vocabulary/context';
import { createPattern, createWordPattern } from '../vocabulary/pattern';

const KNOWN_DAY_WORD = createPattern`^(?:${WEEKDAY}|(?:birth|holi|b|week|work|mid|every|some|to|yester)day)$`;

function createCasualDayParser(source: string, dayOffset: number): FragmentParser {
  return {
    pattern: createWordPattern`${source}`,
    extract([text], { today, before, after }) {
      // "Read today's paper" and "USA Today" say nothing about when.
      if (/^'s\b/i.test(after) || /\b(?:usa|psychology|no|better) $/i.test(before)) return null;
      return { date: addCalendarDays(today, dayOffset), dayPeriod: parseDayPeriod(text) };
    },
  };
}

const nextWorkdayParser: FragmentParser = {
  pattern: createWordPattern`(?:the )?next (?:business|working|work|week) ?day`,
  extract: (_match, { today }) => ({ date: addWorkdays(today, 1) }),
};

/** "Next blursday" and "on payday" name a day, but not one that a calendar has. */
const unknownDayParser: FragmentParser = {
  pattern: createWordPattern`(?:next|this|on|by|until) ([a-z]{2,12}day)`,
  extract: ([, word = ''], scope) =>
    KNOWN_DAY_WORD.test(word) || followsDeterminer(scope) ? null : { date: null },
};

export const CASUAL_DAY_PARSERS = [
  createCasualDayParser('(?:the )?day before yesterday', -2),
  createCasualDayParser('yesterday|last night', -1),
  createCasualDayParser(`today|2day|tdy|${TONIGHT}|this ${DAY_PERIOD}`, 0),
  createCasualDayParser(`${TOMORROW}|the (?:next|following) day`, 1),
  createCasualDayParser(`(?:the )?day after ${TOMORROW}|overmorrow`, 2),
  createCasualDayParser('today week(?! \\d)', 7),
  createCasualDayParser(`${TOMORROW} week(?! \\d)`, 8),
  nextWorkdayParser,
  unknownDayParser,
];
