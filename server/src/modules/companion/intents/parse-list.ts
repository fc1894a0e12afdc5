import { parseItemPhrase } from '@dayleaf/core';
import { createPattern, findDue, findFirstMatch } from '@dayleaf/core/phrases';
import type { ItemDraft } from '../card-schemas';
import type { Intent, IntentContext } from './intent';
import { parseItemDraft } from './parse-creation';

export const LIST_MARKER =
  /^(?:(?:[-*+–—] |[•·▪◦‣●○□☐☑☒✓✔«»] ?|\d{1,3}[.)] )(?:\[[ x]?\] ?)?|\[[ x]?\] ?|-(?=[a-z]))/i;
export const LIST_TITLE =
  /^(?:(?:\S+ ){0,2}(?:list|checklist|to[- ]?dos?|tasks)(?: for .+)?|errands|chores|groceries|shopping):?$/i;

const CHECKED_MARKER = /^(?:[-*+] )?(?:\[x\]|[☑☒✓✔])/i;
const LIST_NOUN =
  'list|to[- ]?dos?|tasks|errands|chores|groceries|shopping|reminders|these|following';
const BARE_ENTRY = String.raw`[a-z\d]+(?: [a-z]+)?`;
const INLINE_LISTS = [
  // "Groceries: milk, eggs and bread"
  createPattern`^(?<heading>[^:]{0,40}\b(?:${LIST_NOUN})\b[^:]{0,30}): (?<entries>.+,.+)$`,
  // "Add milk, eggs and bread to my list"
  /^add (?<entries>.+,.+) to (?:my|the) (?:\S+ )?(?:list|to-?dos|tasks)$/i,
  // "Add eggs and flour to my shopping list"
  /^add (?<entries>.+) to (?:my|the) (?:shopping|grocery) list$/i,
  // "Milk, eggs, bread", but no names, as in "Dentist, Dr Patel, Main Street"
  new RegExp(`^(?<entries>[A-Za-z]+(?:, (?:and )?${BARE_ENTRY}){2,})$`),
];

/** Returns the first of `lines` when it heads a list, and otherwise an empty string. */
export function findListHeading([firstLine = '', ...entries]: string[]): string {
  if (entries.length === 0 || LIST_MARKER.test(firstLine)) return '';
  const hasMarkedEntries =
    entries.filter((entry) => LIST_MARKER.test(entry)).length > entries.length / 2;
  return firstLine.endsWith(':') || LIST_TITLE.test(firstLine) || hasMarkedEntries ? firstLine : '';
}

/** Fills in what `item` leaves open from `sharedText`. */
function applySharedFields(item: ItemDraft, sharedText: string, context: IntentContext): ItemDraft {
  const shared = parseItemPhrase(sharedText, context);
  const isReminder =
    item.type === 'todo' && (shared.type === 'reminder' || /\breminders\b/i.test(sharedText));
  const due =
    item.dueDate !== null || item.hasUnresolvedDate || item.type === 'memo' ? item : shared;
  return {
    ...item,
    type: isReminder ? 'reminder' : item.type,
    hasAlarm: isReminder || item.hasAlarm,
    dueDate: due.dueDate,
    dueTime: due.dueTime,
    hasUnresolvedDate: due.hasUnresolvedDate || (isReminder && due.dueDate === null),
    priority: item.priority === 'none' ? shared.priority : item.priority,
    tags: item.tags.length > 0 ? item.tags : shared.tags,
  };
}

/** Reads an item to which `sharedText`, such as the heading "Remind me tomorrow to:", also applies. */
export function parseEntry(
  text: string,
  sharedText: string,
  context: IntentContext,
): ItemDraft | undefined {
  // Under the heading "Tomorrow:", "dentist at 3" is tomorrow at 3.
  const sharedDate = parseItemPhrase(sharedText, context).dueDate;
  const { time, hasExplicitDate } = findDue(text, context);
  const needsDate = sharedDate !== null && time !== null && !hasExplicitDate;
  const item = parseItemDraft(needsDate ? `${text} ${sharedDate}` : text, context);
  return item && applySharedFields(item, sharedText, context);
}

/** Returns an item for each entry that is not already checked off. */
export function parseList(heading: string, entries: string[], context: IntentContext): Intent[] {
  const sharedText = heading.replace(/:$/, '').replace(/'s\b/g, '');
  return entries
    .filter((entry) => !CHECKED_MARKER.test(entry))
    .flatMap((entry) => parseEntry(entry.replace(LIST_MARKER, ''), sharedText, context) ?? [])
    .map((item) => ({ kind: 'create', item }));
}

/** Reads a list that is written on one line. */
export function parseInlineList(line: string, context: IntentContext): Intent[] | undefined {
  const { heading = '', entries: entriesText } = findFirstMatch(line, INLINE_LISTS)?.groups ?? {};
  const entries = entriesText?.split(/, (?:and )?| and (?=[^,]*$)/i) ?? [];
  const intents = parseList(heading, entries, context);
  // In "To do: buy stamps, high priority" the second part has no subject, and so is not an entry.
  return intents.length > 0 && intents.length === entries.length ? intents : undefined;
}
