import { parseItemPhrase } from '@dayleaf/core';
import { findDue } from '@dayleaf/core/phrases';
import type { ItemDraft } from '../card-schemas';
import type { Intent, IntentContext } from './intent';
import { parseItemDraft } from './parse-creation';

export const LIST_MARKER =
  /^(?:(?:[-*+–—] |[•·▪◦‣●○□☐☑☒✓✔«»] ?|\d{1,3}[.)] )(?:\[[ x]?\] ?)?|\[[ x]?\] ?|-(?=[a-z]))/i;
export const LIST_TITLE =
  /^(?:(?:\S+ ){0,2}(?:list|checklist|to[- ]?dos?|tasks)(?: for .+)?|errands|chores|groceries|shopping):?$/i;

const CHECKED_MARKER = /^(?:[-*+] )?(?:\[x\]|[☑☒✓✔])/i;
const INLINE_LIST =
  /^([^:]{0,40}\b(?:list|to[- ]?dos?|tasks|errands|chores|groceries|shopping|reminders|these|following)\b[^:]{0,30}): (.+,.+)$|^add (.+,.+) to (?:my|the) (?:\S+ )?(?:list|to-?dos|tasks)$/i;

/** Returns the first of `lines` when it heads a list, and otherwise an empty string. */
export function findListHeading([firstLine = '', ...entries]: string[]): string {
  if (entries.length === 0 || LIST_MARKER.test(firstLine)) return '';
  const hasMarkedEntries =
    entries.filter((entry) => LIST_MARKER.test(entry)).length > entries.length / 2;
  return firstLine.endsWith(':') || LIST_TITLE.test(firstLine) || hasMarkedEntries ? firstLine : '';
}

/** Fills in what `item` leaves open from `sharedText`, such as the heading "Remind me tomorrow to:". */
export function applySharedFields(
  item: ItemDraft,
  sharedText: string,
  context: IntentContext,
): ItemDraft {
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

/** Returns an item for each entry that is not already checked off. */
export function parseList(heading: string, entries: string[], context: IntentContext): Intent[] {
  const sharedText = heading.replace(/:$/, '').replace(/'s\b/g, '');
  const sharedDate = parseItemPhrase(sharedText, context).dueDate;
  return entries
    .filter((entry) => !CHECKED_MARKER.test(entry))
    .flatMap((entry): Intent[] => {
      const text = entry.replace(LIST_MARKER, '');
      // Under the heading "Tomorrow:", "dentist at 3" is tomorrow at 3.
      const { time, hasExplicitDate } = findDue(text, context);
      const needsDate = sharedDate !== null && time !== null && !hasExplicitDate;
      const item = parseItemDraft(needsDate ? `${text} ${sharedDate}` : text, context);
      return item ? [{ kind: 'create', item: applySharedFields(item, sharedText, context) }] : [];
    });
}

/** Reads "Groceries: milk, eggs and bread" and "add milk, eggs and bread to my list". */
export function parseInlineList(line: string, context: IntentContext): Intent[] | undefined {
  const [, heading = '', headedText, entriesText = headedText] = INLINE_LIST.exec(line) ?? [];
  const entries = entriesText?.split(/, (?:and )?| and (?=[^,]*$)/i) ?? [];
  const intents = parseList(heading, entries, context);
  // In "To do: buy stamps, high priority" the second part has no subject, and so is not an entry.
  return intents.length > 0 && intents.length === entries.length ? intents : undefined;
}
