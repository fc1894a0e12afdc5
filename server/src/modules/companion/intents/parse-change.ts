import { createAlternation, createPattern, findDue, removeSpans } from '@dayleaf/core/phrases';
import { CHANGE_WORDINGS, type ChangeWording } from './change-wordings';
import type { ChangeIntent, IntentContext } from './intent';
import { parseItemDraft } from './parse-creation';
import { findTypeWording, parseItemFilter } from './parse-item-filter';
import { parseReschedule, type ChangePhrase } from './parse-reschedule';

const GROUP_WORD = /\b(?:all|everything|overdue|to-?dos|tasks|items|reminders)\b/i;
const FILTER_WORD = createPattern`^${createAlternation(`
  all, everything, of, my, the, that, is, are, i, have, due, overdue, late, open, remaining, done,
  finished, completed, high, medium, low, priority, to-?dos, tasks, items, things, ones, reminders,
  events, memos, notes, routines, tagged, #.+`)}$`;

/** "All of today's to-dos" is a filter, whereas "all hands meeting" names one item. */
function parseTarget(name: string, context: IntentContext): ChangeIntent['target'] {
  const text = name.replace(/'s\b/g, '');
  const words = removeSpans(text, findDue(text, context).spans).split(' ');
  const isFilter = GROUP_WORD.test(text) && words.every((word) => FILTER_WORD.test(word));
  return isFilter ? parseItemFilter(name, context) : name;
}

function parseChangeWording(
  text: string,
  wording: ChangeWording,
  context: IntentContext,
): ChangePhrase | undefined {
  const { patterns, ambiguousPatterns = [], createChange } = wording;
  const pattern = [...patterns, ...ambiguousPatterns].find((candidate) => candidate.test(text));
  if (!pattern) return undefined;
  const { name = '', value = '', day = '' } = pattern.exec(text)?.groups ?? {};
  const isAmbiguous = ambiguousPatterns.includes(pattern);
  const isCompletion = createChange(value, context.today)?.action === 'complete';

  // "Finish the report by Friday" plans the work, and does not report it.
  const isPlanned = (findDue(name, context).date ?? '') > context.today;
  if (isAmbiguous && isCompletion && isPlanned) return undefined;
  const { date } = findDue((name + day).replace(/'s\b/g, ''), { ...context, isPast: isCompletion });
  const change = createChange(value, date ?? context.today);
  return change && { name, change, isAmbiguous };
}

/** Reads a request to change existing items, such as "mark the rent as done". */
export function parseChange(text: string, context: IntentContext): ChangeIntent | undefined {
  const phrase =
    CHANGE_WORDINGS.map((wording) => parseChangeWording(text, wording, context)).find(Boolean) ??
    parseReschedule(text, context);
  if (!phrase) return undefined;
  const { name, change } = phrase;
  // "Remove the rent reminder" is about an item, whereas "remove the stain" may not be.
  const isAmbiguous =
    phrase.isAmbiguous && !findTypeWording(name) && !/\b(?:task|to-?do)\b/i.test(name);
  return {
    kind: 'change',
    target: parseTarget(name, context),
    change,
    fallbackItem: isAmbiguous ? parseItemDraft(text, context) : undefined,
  };
}
