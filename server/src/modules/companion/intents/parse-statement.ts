import { parseItemPhrase } from '@dayleaf/core';
import {
  createAlternation,
  createPattern,
  createWordPattern,
  matchesAny,
  startsWithTaskVerb,
} from '@dayleaf/core/phrases';
import type { Intent, IntentContext } from './intent';
import { createMemoDraft, parseItemDraft } from './parse-creation';

const FINITE_VERB = createAlternation(`
  (?:is|are|was|were|has|does|did)(?:n't)?, sucks, seems, feels, looks, sounds, likes, loves, hates, said, says`);
// A statement has a subject and a verb, whereas a to-do is a command or a noun phrase.
const STATEMENTS = [
  /^(?:\w+,? )?(?:i|im|we|you|he|she|they|it's|that's|thats|there's)\b(?!-)/i,
  /^(?:it|its|that) [a-z]/,
  /^(?:feeling|so|such an?|what an?|not|too) /i,
  createPattern`^(?:\S+ ){1,5}${FINITE_VERB}(?: |$)`,
];
const FIRST_PERSON_SUBJECT = /^(?:i|we)(?:(?:'m|'re| am| are| have|'ve got)(?: an?)?)? /i;
const OBLIGATION =
  /\b(?:due|needs?|wants?|ha(?:s|ve) to|out of|broken|leaking|expir\w+|thank you (?:cards?|notes?))\b/i;
const SENTIMENT = createWordPattern`${createAlternation(`
  feel(?:s|ing)?, felt, tired, exhausted, stressed, overwhelmed, anxious, sad, happy, bored, excited,
  awful, terrible, (?:long|bad|good|great|rough|hard|busy) (?:day|week|night)`)}`;
const ABOUT_CONVERSATION =
  /^(?:\w+,? )?(?:i|im|you|it|its|that|thats|this|today|my name|so|such|what|not|too)\b/i;
const FACT_CUES = [
  /\d|'s /,
  /\b(?:called|name|number|size|favou?rite|password|code|address|likes|loves|hates|allergic)\b/i,
  /\b(?:is|are) (?:in|on|under|at|with) /i,
];

const SENTIMENT_REPLY =
  "I'm better with plans than with conversation. To keep that, start it with “Note:”, or write it down when you close the day.";
const REMARK_REPLY =
  "I didn't find anything to add or change in that. Tell me what to do, like “Call Sam tomorrow”, or start with “Note:” to keep it as a memo.";

function isStatement(text: string): boolean {
  return matchesAny(text, STATEMENTS) && !startsWithTaskVerb(text) && !OBLIGATION.test(text);
}

/** Answers a remark about how the user feels. */
export function parseSentiment(text: string): Intent | undefined {
  const isRemark =
    SENTIMENT.test(text) && (isStatement(text) || /^\w+ (?:day|week)(?: today)?$/i.test(text));
  return isRemark ? { kind: 'reply', text: SENTIMENT_REPLY } : undefined;
}

/** A statement about a coming day is an event, a fact is a memo, and any other is only answered. */
export function parseStatement(text: string, context: IntentContext): Intent | undefined {
  if (!isStatement(text) || parseItemPhrase(text, context).hasUnsupportedRecurrence)
    return undefined;
  const item = parseItemDraft(text.replace(FIRST_PERSON_SUBJECT, ''), context);
  if (item?.routineRule) return { kind: 'create', item };
  if (item && (item.dueTime || item.hasUnresolvedDate || (item.dueDate ?? '') > context.today))
    return { kind: 'create', item: { ...item, type: 'event' } };
  return matchesAny(text, FACT_CUES) && !ABOUT_CONVERSATION.test(text)
    ? { kind: 'create', item: createMemoDraft(text) }
    : { kind: 'reply', text: REMARK_REPLY };
}
