import { parseItemPhrase } from '@dayleaf/core';
import {
  collapseWhitespace,
  createAlternation,
  createPattern,
  parseLeadIn,
  removeCourtesies,
  startsWithTaskVerb,
  straightenApostrophes,
} from '@dayleaf/core/phrases';
import type { IntentContext } from './intent';
import { parseChange } from './parse-change';
import { hasPastActionCue } from './parse-past-action';
import { parseSmallTalk } from './small-talk';
import { isIrregularPastTense, isPastTense, splitWords } from './word-stems';

const ABBREVIATION = createAlternation(`
  dr, mrs?, ms, st, no, vs, [a-z], jan, feb, mar, apr, aug, sept?, oct, nov, dec, mon, tues?, wed,
  thu, thurs, fri, sat, sun`);
const SENTENCE_END = String.raw`; ?|(?<!\b${ABBREVIATION})\. |(?<=\w[?!]) `;
const CONJUNCTION = ',? (?:and then|and also|and|then|also|plus) |, (?:so )?';
const SEPARATOR = createPattern`(${SENTENCE_END}|${CONJUNCTION})`;
const COMMAND = createPattern`^${createAlternation(`
  move, mark, delete, remove, rename, reschedule, postpone, push, cancel, complete, let go, skip,
  log, what, show me, i (?:[a-z]+ed|need|have)`)}\b`;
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

/** A regular past tense may be an adjective, as in "bought rice and baked beans", so it needs more evidence. */
function startsPastAction(left: string, right: string): boolean {
  const [verb = ''] = splitWords(right);
  const followsPastAction = splitWords(left).slice(0, 3).some(isPastTense);
  return (
    isIrregularPastTense(verb) ||
    (isPastTense(verb) && followsPastAction && hasPastActionCue(right))
  );
}

/** True for "…and make it urgent" and "can't make the dentist, push it a week", but not "find the file and delete it". */
function isFollowUpChange(left: string, right: string, context: IntentContext): boolean {
  const action = parseChange(right, context)?.change.action;
  return (
    action === 'reprioritize' || (action !== undefined && parseChange(left, context) !== undefined)
  );
}

function startsNewClause(
  left: string,
  separator: string,
  right: string,
  context: IntentContext,
): boolean {
  const endsSentence = !/[a-z,]/i.test(separator);
  if (endsSentence || (separator === ', ' && parseSmallTalk(left))) return true;
  const leftTitle = parseItemPhrase(left, context).title;
  if (leftTitle === '') return false;
  const request = removeCourtesies(right);
  const leadIn = parseLeadIn(request);
  const words = splitWords(request);
  if (leadIn.type !== null) return parseItemPhrase(request, context).title !== '';
  if (words.length < 2) return false;
  if (CONTINUATION.test(request)) return isFollowUpChange(left, request, context);

  const endsWithBareVerb =
    /^\w+$/.test(leftTitle) &&
    startsWithTaskVerb(leftTitle) &&
    splitWords(left).at(-1) === leftTitle.toLowerCase();
  if (endsWithBareVerb) return false;
  if (COMMAND.test(request) || startsPastAction(left, request)) return true;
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

export function splitLines(text: string): string[] {
  return straightenApostrophes(text).split('\n').map(collapseWhitespace).filter(Boolean);
}
