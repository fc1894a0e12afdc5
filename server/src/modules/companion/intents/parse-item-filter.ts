import type { IntentContext, ItemFilter } from './intent';
import { parsePeriod } from './parse-period';

type Wordings<Value> = [Value, RegExp][];

// The first wording that fits decides.
const STATE_WORDINGS: Wordings<ItemFilter['state']> = [
  ['overdue', /\b(?:over ?due|past due|late|behind|miss(?:ed)?|slipped)\b/i],
  ['letGo', /\b(?:let go|g[ai]ve up|drop(?:ped)?|abandon(?:ed)?)\b/i],
  [
    'open',
    /(?:\bnot|n't(?: i)?|\bto(?: get| be)?|\b(?:should|must) i(?: get)?) (?:yet )?(?:done|finish|complete)/i,
  ],
  [
    'done',
    /\b(?:finish(?:ed)?|completed?|done|accomplish(?:ed)?|achieved?|did i do|i did|(?:tick|check)(?:ed)? off)\b/i,
  ],
];
const TYPE_WORDINGS: Wordings<ItemFilter['type']> = [
  ['reminder', /\b(?:reminders?|alarms)\b/i],
  ['routine', /\b(?:routines?|habits?)\b/i],
  ['memo', /\b(?:memos?|notes?)\b/i],
  ['event', /\bevents?\b/i],
  ['todo', /\b(?:to-?dos|to dos)\b/i],
];
const PRIORITY_WORDINGS: Wordings<ItemFilter['priority']> = [
  ['none', /\b(?:no priority|none)\b/i],
  ['low', /\b(?:low(?:er|est)?|not (?:urgent|important)|less important)\b/i],
  ['medium', /\b(?:medium|normal)\b/i],
  ['high', /\b(?:high(?:er|est)?|top|urgent|important|priorit(?:y|ies))\b/i],
];

const EXPLICIT_TAG = /(?:#|\btagged #?)([^\s,.?!]+)/i;
const LIST_QUALIFIER = /\bmy (\w+) (?:tasks|to-?dos|items)\b/i;
const GENERAL_QUALIFIER =
  /^(?:open|active|current|pending|remaining|outstanding|unfinished|upcoming|next|due|other|daily|\w+day|tomorrow)$/i;

function findWording<Value>(text: string, wordings: Wordings<Value>): Value | undefined {
  return wordings.find(([, pattern]) => pattern.test(text))?.[0];
}

export function findPriorityWording(text: string): ItemFilter['priority'] {
  return findWording(text, PRIORITY_WORDINGS);
}

export function findTypeWording(text: string): ItemFilter['type'] {
  return findWording(text, TYPE_WORDINGS);
}

/** In "my work tasks", a word that is no other kind of filter is a tag. */
function findTagWording(text: string): string | undefined {
  const [, qualifier = ''] = LIST_QUALIFIER.exec(text) ?? [];
  const isOtherFilter =
    GENERAL_QUALIFIER.test(qualifier) ||
    findWording(qualifier, STATE_WORDINGS) ||
    findPriorityWording(qualifier);
  return EXPLICIT_TAG.exec(text)?.[1] ?? (qualifier && !isOtherFilter ? qualifier : undefined);
}

/** Reads which items "my overdue reminders" or "what did I finish last week" is about. */
export function parseItemFilter(text: string, context: IntentContext): ItemFilter {
  const state = findWording(text, STATE_WORDINGS) ?? 'open';
  return {
    state,
    period: parsePeriod(text, context, state !== 'open'),
    type: findTypeWording(text),
    priority: findPriorityWording(text),
    tag: findTagWording(text),
  };
}
