import { findDue, type PhraseOptions } from './find-due';
import type { RecurrencePhrase } from './find-recurrence';
import { maskSpans } from './spans';
import { WEEKDAY } from './vocabulary/calendar';
import { DURATION, parseDurationPhrase } from './vocabulary/duration';
import { CARDINAL, ORDINAL } from './vocabulary/numbers';
import { createWordPattern, matchesAny } from './vocabulary/pattern';

const NTH_WEEKDAY = `(?:${ORDINAL}|last) (?:${WEEKDAY}s?|(?:business |working |week)day|weekend|week)`;
const REPEAT_COUNT = `(?:twice|thrice|(?:${CARDINAL}|few|several) ?(?:times|x))`;

const UNSUPPORTED_FREQUENCIES = [
  // "First Monday of every month"
  createWordPattern`${NTH_WEEKDAY} (?:(?:of |in )?(?:every|each) (?:other )?(?:month|quarter)|monthly)`,
  // "Monthly on the first Monday"
  createWordPattern`(?:monthly|(?:every|each) month),? (?:on )?(?:the )?${NTH_WEEKDAY}`,
  // "Every third Friday of the month", "every last Friday"
  createWordPattern`(?:every|each) (?:${NTH_WEEKDAY} (?:of|in)|(?:first|1st|last|${ORDINAL} and ${ORDINAL}) ${WEEKDAY})`,
  // "Three times a week", "twice daily"
  createWordPattern`${REPEAT_COUNT}(?:(?: (?:a|per|each|every) |/)(?:day|week|month|year)| daily| weekly| monthly)`,
  // "Four days a week"
  createWordPattern`${CARDINAL} (?:days|nights|mornings|evenings) (?:a|per) (?:week|month)`,
  // "Every 2 hours", "every half hour"
  createWordPattern`every (?:${CARDINAL} ?|other |half (?:an )?)?(?:hours?|hrs?|minutes?|mins?)`,
  // "Every few days", "every 2-3 weeks"
  createWordPattern`every (?:few|couple(?: of)?|\d+(?:-| to | or )\d+) (?:hours|days|weeks|months)`,
];
const END_DATE = /\b(?:until|till|ending|ends) .{1,40}/i;
const TOTAL_DURATION = createWordPattern`for (?:the next )?(${DURATION})`;

/** True for "until Friday" and "for 10 days", but not "for 10 minutes". A RecurrenceRule has no end. */
function hasRecurrenceEnd(text: string, options: PhraseOptions): boolean {
  const { months, days, workdays } = parseDurationPhrase(TOTAL_DURATION.exec(text)?.[1] ?? '');
  const [endText] = END_DATE.exec(text) ?? [];
  return (
    months + days + workdays > 0 ||
    (endText !== undefined && findDue(endText, options).hasExplicitDate)
  );
}

/** True for "at 8am and 8pm" and "morning and night". A RecurrenceRule has one time. */
function hasSeveralTimes(text: string, options: PhraseOptions): boolean {
  if (/\bmorning (?:and|&) (?:afternoon|evening|night)\b/i.test(text)) return true;
  const { spans } = findDue(text, options);
  return findDue(maskSpans(text, spans), options).time !== null;
}

/** True when `text` repeats in a way that a RecurrenceRule cannot express. `recurrence` is the part that one can. */
export function isUnsupportedRecurrence(
  text: string,
  recurrence: RecurrencePhrase | null,
  options: PhraseOptions,
): boolean {
  if (matchesAny(text, UNSUPPORTED_FREQUENCIES)) return true;
  return recurrence !== null && (hasRecurrenceEnd(text, options) || hasSeveralTimes(text, options));
}
