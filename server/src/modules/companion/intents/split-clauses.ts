import { parseItemPhrase } from '@dayleaf/core';
import { parseLeadIn, removeCourtesies, startsWithTaskVerb } from '@dayleaf/core/phrases';
import type { IntentContext } from './intent';
import { parseChange } from './parse-change';
import { isIrregularPastTense, splitWords } from './word-stems';

const SEPARATOR =
  /(; ?|(?<!\b(?:dr|mrs?|ms|st|no|vs|[a-z]|jan|feb|mar|apr|aug|sept?|oct|nov|dec|mon|tues?|wed|thu|thurs|fri|sat|sun))\. |(?<=\w[?!]) |,? (?:and then|and also|and|then|also|plus) |, )/i;
const COMMAND =
  /^(?:move|mark|delete|remove|rename|reschedule|postpone|push|cancel|complete|let go|skip|log|what|show me|i (?:\w+ed|need|have))\b/i;
const CHANGE_VERB = /^(?:mark|move|push|rename|make|set)\b/i;
// These carry on the clause before: "call Sam and ask about Friday", "print it and sign it".
const CONTINUATION =
  /^(?:ask|tell|see|talk|find out|make sure|check (?:if|that|whether))\b|^\w+ (?:it|them|him|her)\b/i;
const SHOPPING = /\b(?:buy|get|order|pack|bring|grab|pick up)\b/i;
const NOUN_OR_VERB =
  /^(?:water|paint|book|phone|iron|wrap|watch|file|post|vacuum|wash|set) (?!the |my |an? )/i;

function isDatedItem(text: string, context: IntentContext): boolean {
  const { title, dueDate } = parseItemPhrase(text, context);
  return (
    dueDate !== null &&
    title !== '' &&
    !/^(?:at|in|with|for|to)\b/i.test(title) &&
    !/^\d/.test(text)
  );
}

function startsNewClause(
  left: string,
  separator: string,
  right: string,
  context: IntentContext,
): boolean {
  if (!/[a-z,]/i.test(separator)) return true;
  const leftTitle = parseItemPhrase(left, context).title;
  if (leftTitle === '') return false;
  const request = removeCourtesies(right);
  const leadIn = parseLeadIn(request);
  const words = splitWords(request);
  if (leadIn.type !== null) return parseItemPhrase(request, context).title !== '';
  if (words.length < 2 || CONTINUATION.test(request)) return false;

  const endsWithBareVerb =
    /^\w+$/.test(leftTitle) &&
    startsWithTaskVerb(leftTitle) &&
    splitWords(left).at(-1) === leftTitle.toLowerCase();
  if (endsWithBareVerb) return false;
  if (COMMAND.test(request) || isIrregularPastTense(words[0] ?? '')) return true;
  // "Mark buy milk and call Mum as done" is one request about two items.
  if (
    CHANGE_VERB.test(left) &&
    !parseChange(left, context) &&
    parseChange(left + separator + right, context)
  )
    return false;
  if (isDatedItem(left, context) && isDatedItem(request, context)) return true;
  const isErrand = /^go\b/i.test(leftTitle) && separator === ' and ' && SHOPPING.test(request);
  const isShoppingList = SHOPPING.test(left) && NOUN_OR_VERB.test(request) && /s$/i.test(request);
  return startsWithTaskVerb(request) && !isErrand && !isShoppingList;
}

/** Splits "call Sam and pay the rent" in two, but not "buy salt and pepper" or "wash and iron shirts". */
export function splitClauses(line: string, context: IntentContext): string[] {
  const [firstPart = '', ...rest] = line.split(SEPARATOR);
  const clauses: string[] = [];
  let clause = firstPart;
  for (let index = 0; index < rest.length; index += 2) {
    const [separator = '', part = ''] = rest.slice(index, index + 2);
    if (startsNewClause(clause, separator, part, context)) {
      clauses.push(clause);
      clause = part;
    } else {
      clause += separator + part;
    }
  }
  return [...clauses, clause].filter(Boolean);
}
