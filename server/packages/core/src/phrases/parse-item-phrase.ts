import {
  addCalendarDays,
  listCalendarDates,
  type CalendarDate,
  type WallClockTime,
} from '../calendar-date';
import { isRuleOccurrence, type RecurrenceRule } from '../recurrence';
import { getCalendarDate } from '../time-zone';
import { findDue, type DuePhrase, type PhraseOptions } from './find-due';
import { findRecurrence, type RecurrencePhrase } from './find-recurrence';
import { parseLeadIn, type PhraseItemType } from './lead-in';
import { findPriority, findTags, type PhrasePriority } from './markers';
import { getMatchSpan, maskSpans, removeSpans } from './spans';
import { isUnsupportedRecurrence } from './unsupported-recurrence';
import { findAllMatches } from './vocabulary/pattern';
import { capitalizeTitle, collapseWhitespace, straightenApostrophes } from './wording';

export type { PhraseOptions };

export interface ParsedItemPhrase {
  title: string;
  /** `title` with the date and time words left in, for when the user removes the date. */
  titleWithDateText: string;
  type: PhraseItemType;
  dueDate: CalendarDate | null;
  dueTime: WallClockTime | null;
  priority: PhrasePriority;
  tags: string[];
  routineRule: RecurrenceRule | null;
  hasUnresolvedDate: boolean;
  /** No `routineRule` can express the repeat, so its words stay in `title` and the date is unresolved. */
  hasUnsupportedRecurrence: boolean;
}

// Quotations, links and email addresses are taken literally.
const LITERAL_TEXT =
  /["“][^"“”]{1,200}["”]|\b(?:https?:\/\/|www\.)\S+|\b[\w.+-]{1,64}@[a-z][\w.-]+/;
const DAILY: RecurrencePhrase = { freq: 'daily', interval: 1, days: [], spans: [] };
const MAX_DAYS_TO_FIRST_OCCURRENCE = 31;

/** Starts the rule on its first matching day, from which "every other Tuesday" then counts. */
function createRoutineRule(
  { freq, interval, days }: RecurrencePhrase,
  due: DuePhrase,
  { referenceTime, timeZone }: PhraseOptions,
): RecurrenceRule {
  const earliestDate =
    (due.hasExplicitDate && due.date) || getCalendarDate(referenceTime, timeZone);
  const rule = { freq, days, interval, startDate: earliestDate, time: due.time };
  const startDate =
    listCalendarDates(
      earliestDate,
      addCalendarDays(earliestDate, MAX_DAYS_TO_FIRST_OCCURRENCE),
    ).find((date) => isRuleOccurrence({ ...rule, interval: 1 }, date)) ?? earliestDate;
  return { ...rule, startDate };
}

/** Reads an item from English text such as "Remind me to pay rent next Monday 9am #home". */
export function parseItemPhrase(text: string, options: PhraseOptions): ParsedItemPhrase {
  const phrase = collapseWhitespace(text);
  const literalSpans = findAllMatches(phrase, LITERAL_TEXT).map(getMatchSpan);
  const searchText = maskSpans(straightenApostrophes(phrase), literalSpans);

  const { tags, spans: tagSpans } = findTags(searchText);
  const { priority, spans: prioritySpans } = findPriority(maskSpans(searchText, tagSpans));
  const markerSpans = [...tagSpans, ...prioritySpans];
  const undatedLeadIn = parseLeadIn(removeSpans(phrase, markerSpans));
  const titleWithDateText = capitalizeTitle(undatedLeadIn.subject);
  const undatedItem: ParsedItemPhrase = {
    title: titleWithDateText,
    titleWithDateText,
    type: undatedLeadIn.type ?? 'todo',
    dueDate: null,
    dueTime: null,
    priority,
    tags,
    routineRule: null,
    hasUnresolvedDate: false,
    hasUnsupportedRecurrence: false,
  };
  // A date in a memo is part of what it says.
  if (undatedItem.type === 'memo') return undatedItem;

  const unmarkedText = maskSpans(searchText, markerSpans);
  const recurrence =
    findRecurrence(unmarkedText) ?? (undatedLeadIn.type === 'routine' ? DAILY : null);
  if (isUnsupportedRecurrence(unmarkedText, recurrence, options)) {
    const type = undatedItem.type === 'routine' ? 'todo' : undatedItem.type;
    return { ...undatedItem, type, hasUnresolvedDate: true, hasUnsupportedRecurrence: true };
  }

  const recurrenceSpans = recurrence?.spans ?? [];
  const due = findDue(maskSpans(unmarkedText, recurrenceSpans), { ...options, recurrence });
  const leadIn = parseLeadIn(
    removeSpans(phrase, [...markerSpans, ...recurrenceSpans, ...due.spans]),
  );
  const routineRule = recurrence && createRoutineRule(recurrence, due, options);
  return {
    ...undatedItem,
    title: capitalizeTitle(leadIn.subject),
    type: routineRule ? 'routine' : (leadIn.type ?? 'todo'),
    dueDate: due.isUnresolved ? null : (routineRule?.startDate ?? due.date),
    dueTime: due.time,
    routineRule,
    hasUnresolvedDate: due.isUnresolved,
  };
}
