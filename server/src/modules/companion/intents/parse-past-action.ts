import { capitalizeTitle, findDue, matchesAny, removeSpans } from '@dayleaf/core/phrases';
import { createItemDraft } from '../cards';
import type { Intent, IntentContext } from './intent';
import { parseItemDraft } from './parse-creation';
import { isIrregularPastTense, isPastTense, splitWords } from './word-stems';

const SUBJECT = /^(?:i|we)(?:'ve| have)? (?:just |already |finally )?/i;
const PAST_ACTION_CUES = [
  /\b(?:yesterday|last|ago)\b/i,
  /^\w+ (?:\d|(?:the|an?|my|our|to|up|for|with)\b)/i,
  /^(?:called|phoned|emailed|texted|messaged|visited)\b/i,
];

/** Without a cue, a word such as "baked" may be an adjective: "baked beans". */
export function hasPastActionCue(text: string): boolean {
  return matchesAny(text, PAST_ACTION_CUES);
}

/** "I paid the rent" completes the matching to-do, or else becomes an event on the timeline. */
export function parsePastAction(text: string, context: IntentContext): Intent | undefined {
  const due = findDue(text, { ...context, isPast: true });
  const statement = removeSpans(text, due.spans);
  const action = statement.replace(SUBJECT, '');
  const [verb = ''] = splitWords(action);
  const date = due.date ?? context.today;
  if (!isPastTense(verb) || date > context.today || /^(?:got to|ran out) /i.test(action))
    return undefined;

  const isCertain = action !== statement || isIrregularPastTense(verb) || hasPastActionCue(text);
  const event = {
    type: 'event',
    title: capitalizeTitle(action),
    dueDate: date,
    dueTime: due.time,
  } as const;
  return {
    kind: 'change',
    target: action,
    change: { action: 'complete', date },
    fallbackItem: isCertain ? createItemDraft(event) : parseItemDraft(text, context),
  };
}
