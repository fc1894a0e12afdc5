import {
  createPattern,
  DURATION,
  findAllMatches,
  findDue,
  findFirstMatch,
  parseDurationPhrase,
  removeSpans,
} from '@dayleaf/core/phrases';
import type { IntentContext, RequestedChange } from './intent';

export interface ChangePhrase {
  /** The words that name the item. */
  name: string;
  change: RequestedChange;
  /** The wording may as well be a new to-do. */
  isAmbiguous: boolean;
}

const SCHEDULING_VERB = /^(?:re-?schedule|postpone|defer|delay|snooze|put off) (.+)$/i;
const GENERAL_VERB =
  /^(?:(?:change|set|update) the (?:due date|date|time|deadline) (?:of|for|on)|move|push(?: back)?|shift|bump|change|switch|bring(?: forward)?) (.+)$/i;
const DIRECTION = '(?: (?:back|forward|up|out|over))?';
const SHIFT = createPattern`^(.+?)${DIRECTION}(?: by| for)? (${DURATION})(?: (?:later|earlier|sooner|back|forward))?$`;
const TRAILING_DIRECTION = createPattern`${DIRECTION}$`;
const VAGUE_DESTINATION = / to (?:\w+ ){0,2}(?:\w*(?:day|time)|date|later|whenever)$/i;
// Each captures the item's name and its new date or time.
const NEW_DATE_STATEMENTS = [
  /^(.+?) is now (?!\d+$)(.+)$/i,
  /^(?:i|we|they)(?:'ve)? (?:moved|postponed|rescheduled|pushed) (.+) to (.+)$/i,
  /^(.+?) (?:has been |has |was |got |is )?(?:moved|postponed|rescheduled|pushed) to (.+)$/i,
  /^make (it|that) (.+)$/i,
];
const SUBSTITUTION = /^do (.+ instead)$/i;
const MISSED_PLAN = /^(?:i )?(?:can'?t make(?: it to)?|didn'?t get (?:a?round )?to) (.+)$/i;
const UNRESOLVED_CHANGE = {
  action: 'reschedule',
  date: null,
  time: null,
  isUnresolved: true,
} as const;

/** Returns undefined unless all of `text` is a date or a time. */
function parseDestination(text: string, context: IntentContext): RequestedChange | undefined {
  // "At" makes a time of the bare number in "move lunch to 1", and "on" a date of "the first".
  for (const dueText of [text, `at ${text}`, `on ${text}`]) {
    const { date, time, hasExplicitDate, isUnresolved, spans } = findDue(dueText, context);
    if (spans.length > 0 && /^(?:instead)?$/i.test(removeSpans(dueText, spans)))
      return { action: 'reschedule', date: hasExplicitDate ? date : null, time, isUnresolved };
  }
  return undefined;
}

function parseShift(text: string, object: string): Omit<ChangePhrase, 'isAmbiguous'> | undefined {
  const [, name, durationText = ''] = SHIFT.exec(object) ?? [];
  // "Move the car in 2 hours" and "change the filter every 3 months" are new items.
  if (!name || / (?:in|within|after|every|about)$/i.test(name)) return undefined;
  const { months, days, workdays, minutes } = parseDurationPhrase(durationText);
  const sign = /^bring\b|\b(?:earlier|sooner|up)\b/i.test(text.replace(name, '')) ? -1 : 1;
  const shift = { months: sign * months, days: sign * (days + workdays), minutes: sign * minutes };
  return { name, change: { action: 'shift', ...shift } };
}

/** Reads "the dentist is now on Thursday" and "can't make the dentist". */
function parseRescheduleStatement(text: string, context: IntentContext): ChangePhrase | undefined {
  const missedName = MISSED_PLAN.exec(text)?.[1];
  if (missedName) return { name: missedName, change: UNRESOLVED_CHANGE, isAmbiguous: false };
  const [, name, destination = ''] = findFirstMatch(text, NEW_DATE_STATEMENTS) ?? [];
  const change = name && parseDestination(destination, context);
  return change ? { name, change, isAmbiguous: false } : undefined;
}

/** Reads "move the dentist to Thursday" and "push the review back two days". */
export function parseReschedule(text: string, context: IntentContext): ChangePhrase | undefined {
  const schedulingObject = findFirstMatch(text, [SCHEDULING_VERB, SUBSTITUTION])?.[1];
  const object = schedulingObject ?? GENERAL_VERB.exec(text)?.[1];
  if (!object) return parseRescheduleStatement(text, context);

  const separator = schedulingObject ? / (?:(?:to|until|till|for) )?/ : / (?:to|until|till) /;
  for (const match of findAllMatches(object, separator)) {
    const change = parseDestination(object.slice(match.index + match[0].length), context);
    const name = object.slice(0, match.index).replace(TRAILING_DIRECTION, '');
    // "From Tuesday to Thursday" would otherwise be read as a range that starts on Tuesday.
    const hasLaterDestination =
      !/to|til/i.test(match[0]) && / to /i.test(object.slice(match.index));
    if (change && !hasLaterDestination && !/later$/i.test(object))
      return { name, change, isAmbiguous: false };
  }

  const shift = parseShift(text, object);
  if (shift) return { ...shift, isAmbiguous: !schedulingObject && !/^push .*\bback\b/i.test(text) };
  if (!schedulingObject && !VAGUE_DESTINATION.test(object)) return undefined;
  const name = object.replace(/ (?:to|until|till) .*$/i, '');
  return { name, change: UNRESOLVED_CHANGE, isAmbiguous: name === object };
}
