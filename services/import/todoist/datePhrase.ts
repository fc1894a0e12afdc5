import { parseItemPhrase, toInstant } from '@dayleaf/core';
import { getRuleDays } from '@/services/commands/routineRules';
import { findNextOccurrence } from '../routineSchedule';
import type { SourceItem } from '../sourceContent';
import { createTimedDate, isAmbiguousDate, parseIsoDate } from '../sourceDates';
import type { ImportContext } from '../types';
import type { WarningKind } from '../warnings';

/** The phrase parser reads a whole item. A phrase is understood when this is all that it leaves. */
const PLACEHOLDER_TITLE = 'Xyz';
const RECURRENCE_PREFIX = /^(?:every|ev)\b!?/i;
const END_CLAUSE = / (?:until|ending|ends?|for \d+) .*$/i;
/** To Todoist, "every 3rd Friday" is the third Friday of each month, not every three weeks. */
const NTH_WEEKDAY =
  /\b(?:\d(?:st|nd|rd|th)|first|second|third|fourth|fifth|last) (?:mon(?!th)|tue|wed|thu|fri|sat|sun|workday|weekday)/i;

export interface DatePhrase extends Pick<SourceItem, 'due' | 'routineRule'> {
  /** Set when `due` and `routineRule` do not say all that the phrase does. */
  warningKind?: WarningKind;
}

/** Reads a cell of Todoist's DATE column, such as "tomorrow at 9am" or "every other Monday". */
export function parseDatePhrase(
  phrase: string,
  language: string,
  { timeZone, referenceTime, today }: ImportContext,
): DatePhrase {
  const isoDate = parseIsoDate(phrase, timeZone);
  if (isoDate) return { due: isoDate };
  if (isAmbiguousDate(phrase)) return { warningKind: 'ambiguousDate' };
  // Without a number, a word such as the Spanish "mar" (Tuesday) would be misread as English.
  if (!/^(en|$)/i.test(language) && !/\d/.test(phrase)) return { warningKind: 'unreadableDate' };

  const isRecurring = RECURRENCE_PREFIX.test(phrase);
  const simplePhrase = isRecurring
    ? phrase.replace(RECURRENCE_PREFIX, 'every ').replace(END_CLAUSE, '')
    : phrase;
  const { title, dueDate, dueTime, routineRule } = parseItemPhrase(
    `${PLACEHOLDER_TITLE} ${simplePhrase}`,
    { referenceTime, timeZone, locale: 'en-US' },
  );
  const date = title === PLACEHOLDER_TITLE ? parseIsoDate(dueDate ?? '', timeZone) : null;
  if (isRecurring && (!date || !routineRule || NTH_WEEKDAY.test(phrase)))
    return { warningKind: 'unsupportedRecurrence' };
  if (!date) return { warningKind: 'unreadableDate' };
  if (!routineRule)
    return {
      due: dueTime
        ? createTimedDate(toInstant(date.date, dueTime, timeZone).getTime(), timeZone)
        : date,
    };

  const rule = { ...routineRule, days: getRuleDays(routineRule) };
  // "every!" counts from the day of completion, which a routine cannot.
  const isSimplified = phrase.includes('!') || END_CLAUSE.test(phrase);
  return {
    routineRule: { ...rule, startDate: findNextOccurrence(rule, today) },
    warningKind: isSimplified ? 'simplifiedRecurrence' : undefined,
  };
}
