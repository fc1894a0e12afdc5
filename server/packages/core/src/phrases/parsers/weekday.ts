import { addCalendarDays, getWeekStart, type CalendarDate } from '../../calendar-date';
import { getWeekdayInWeek, getWeekdayOnOrAfter, type DateOrigin } from '../date-arithmetic';
import type { FragmentParser, MatchScope } from '../fragment';
import { parsePeriodOffset, parseWeekday, WEEKDAY } from '../vocabulary/calendar';
import { endsClause, followsDatePreposition, followsDeterminer } from '../vocabulary/context';
import { CARDINAL, parseNumberPhrase } from '../vocabulary/numbers';
import { createWordPattern } from '../vocabulary/pattern';

const WEEK =
  '(?:(?:the )?(?:this|next|nxt|last|following|coming) (?:week|wk)|(?:the )?week after next)';
const NAME_BEFORE = /\b(?:black|good|cyber|casual|ash|palm|shrove|ruby|freaky|super|blue) $/i;
const NAME_AFTER =
  /^(?:'s\b|\.com| (?:times|roast|school|papers?|best|league|addams|blues|night (?:live|fever|lights))\b)/i;
const ORDINARY_WORD_BEFORE =
  /\b(?:i|we|he|she|they|it|and|has|have|of|in|to|get|newly|more|full|morning|winter|much) $/i;

/** A bare weekday is never today, unless the phrase is about the past. */
function getNearestWeekday({ today, direction }: DateOrigin, weekday: number): CalendarDate {
  return direction > 0
    ? getWeekdayOnOrAfter(addCalendarDays(today, 1), weekday)
    : getWeekStart(today, weekday);
}

/** "Sun", "sat" and "wed" are also ordinary words, and "SAT" is an exam. */
function mayBeOrdinaryWord(name: string, scope: MatchScope): boolean {
  if (!/^(?:sun|sat|wed|mon)$/i.test(name)) return false;
  const isAcronym = name === name.toUpperCase() && /[a-z]/.test(scope.before + scope.after);
  return isAcronym || !endsClause(scope) || ORDINARY_WORD_BEFORE.test(scope.before);
}

const bareWeekdayParser: FragmentParser = {
  pattern: createWordPattern`(${WEEKDAY})(?:\.(?= \w))?`,
  extract([, name = ''], scope) {
    if (NAME_AFTER.test(scope.after) && (!followsDatePreposition(scope) || /^\S/.test(scope.after)))
      return null;
    const isName = followsDeterminer(scope) || NAME_BEFORE.test(scope.before);
    if (isName && name.length === 3) return null;
    return {
      date: getNearestWeekday(scope, parseWeekday(name)),
      isWeekdayName: true,
      isAmbiguous: (isName && !/'s $/.test(scope.before)) || mayBeOrdinaryWord(name, scope),
    };
  },
};

const modifiedWeekdayParser: FragmentParser = {
  pattern: createWordPattern`(?:the |this )?(this|next|nxt|following|(?:up)?coming|last|past|previous) (${WEEKDAY})`,
  extract([, modifier = '', name = ''], scope) {
    if (/^'s\b/i.test(scope.after) || (/^s..$/i.test(name) && !endsClause(scope))) return null;
    const { today } = scope;
    const weekday = parseWeekday(name);
    if (/this/i.test(modifier)) return { date: getWeekdayOnOrAfter(today, weekday) };
    if (/coming/i.test(modifier))
      return { date: getNearestWeekday({ today, direction: 1 }, weekday) };
    return parsePeriodOffset(modifier) > 0
      ? { date: getWeekdayInWeek(today, weekday, 1) }
      : { date: getWeekStart(addCalendarDays(today, -1), weekday) };
  },
};

/** "Thursday of next week", "next week on Thursday" and "Wednesday after next". */
const weekdayInWeekParser: FragmentParser = {
  pattern: createWordPattern`(?:the )?(${WEEKDAY}),? (?:after next|(?:of |from |in )?${WEEK})|${WEEK}(?:'s|,? on|,)? (${WEEKDAY})`,
  extract: ([text, leadingName, trailingName = ''], { today }) => ({
    date: getWeekdayInWeek(
      today,
      parseWeekday(leadingName ?? trailingName),
      parsePeriodOffset(text),
    ),
  }),
};

/** "Friday in two weeks" and "in two weeks on Friday". */
const weekdayInWeeksParser: FragmentParser = {
  pattern: createWordPattern`(?:(${WEEKDAY}),? )?in (${CARDINAL}) weeks?(?:'? time)?(?:,? on (${WEEKDAY}))?`,
  extract([, leadingName, weekCount = '', trailingName], { today }) {
    const name = leadingName ?? trailingName;
    if (!name) return null;
    return { date: getWeekdayInWeek(today, parseWeekday(name), parseNumberPhrase(weekCount)) };
  },
};

/** "Three Fridays from now", and the British "Friday week". */
const countedWeekdayParser: FragmentParser = {
  pattern: createWordPattern`(${CARDINAL}) (${WEEKDAY})s? from (?:now|today)|(${WEEKDAY}) week(?! \d)`,
  extract([, count = '2', countedName, name = ''], scope) {
    const firstDate = getNearestWeekday(scope, parseWeekday(countedName ?? name));
    return { date: addCalendarDays(firstDate, (parseNumberPhrase(count) - 1) * 7) };
  },
};

export const WEEKDAY_PARSERS = [
  bareWeekdayParser,
  modifiedWeekdayParser,
  weekdayInWeekParser,
  weekdayInWeeksParser,
  countedWeekdayParser,
];
