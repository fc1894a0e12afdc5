import { addCalendarDays } from '@dayleaf/core';
import {
  createAlternation,
  createPattern,
  createWordPattern,
  findFirstMatch,
  matchesAny,
  MONTH,
  startsWithTaskVerb,
} from '@dayleaf/core/phrases';
import type { Intent, IntentContext, LabeledPeriod } from './intent';
import { parseItemDraft } from './parse-creation';
import { parseItemFilter } from './parse-item-filter';
import { parsePeriod } from './parse-period';
import { mentionsField } from './parse-record';

const QUESTION = createPattern`^${createAlternation(`
  whats?, which, whens?(?! i | we ), wheres?, who, why, how, anything, any,
  (?:show|list) (?:me|my|all|what|everything|overdue|upcoming|today|tomorrow),
  (?:show|list) .{0,40}(?:to-?dos|tasks|items|reminders|events|routines|memos|notes), tell me, give me, explain, sing, write me,
  (?:do|did|have|am|should|can|could|will) (?:i|we|you), is, are, does`)}\b`;
const NEAR_PERIOD = '(?:today|tomorrow|this week|next week)';
const LIST_KIND = '(?:overdue|upcoming|completed|agenda|schedule|plans?|due)';
const LIST_NOUN = '(?:to-?dos|tasks|items|reminders)';
// "Today", "my overdue tasks", "agenda for tomorrow"
const SHORT_QUESTION = createPattern`^(?:my )?(?:${NEAR_PERIOD}(?:'s)? ?)?${LIST_KIND}? ?${LIST_NOUN}?(?: ?(?:for )?${NEAR_PERIOD})?$`;

const WRITING_VERB = "(?:write|make|create|do|run|show|give|generate|i want|i'd like)(?: me)?";
const REVIEW_VERB =
  '(?:summari[sz]e|what happened(?: in)?|sum up|reflect on|recap|review|how (?:was|did|has|is))';
const PERIOD_NAME = String.raw`(?:days?|weeks?|months?|quarter|year|today|yesterday|${MONTH}(?: 20\d\d)?|20\d\d)`;
const PERIOD = String.raw`(?:(?:my|this|last|the(?: last| past)?|\d+) ){0,2}${PERIOD_NAME}`;
const RETROSPECTIVE_REQUESTS = [
  /\blook(?:ing)? back\b/i,
  // "Write me a weekly recap"
  createPattern`^(?:${WRITING_VERB} )?(?:an? |my |the )?(?:\w+ly )?(?:retro(?:spective)?|recap|summary)\b`,
  // "How did last month go"
  createPattern`^${REVIEW_VERB} ${PERIOD}(?: go| been| going| so far)?$`,
  /^how (?:did i do|am i doing|have i been (?:doing|feeling))/i,
  // A retrospective has the mood trend, and each routine's rate and streak.
  /^(?:how (?:is|are|was|were|has|have) my (?:mood|routines|habits)|(?:what|how)\b.*\bstreak)\b.*/i,
];

const ITEM_TOPICS = [
  createWordPattern`${createAlternation(`
    due, over ?due, to[- ]?dos?, tasks?, items, reminders?, events?, routines?, habits, memos, notes,
    agenda, scheduled?, calendar, plans?, planned, plate, list, left, open, pending, outstanding,
    next$, coming up, upcoming, happening, urgent, important, priorit(?:y|ies), late, behind,
    miss(?:ed)?, finish(?:ed)?, completed?, done, accomplish(?:ed)?, achieved?, let go, g[ai]ve up,
    free, busy, tagged, i (?:have|got|do|doing), (?:focus|work) on`)}`,
  /^what(?:'?s| is) (?:on|up|for|today|tomorrow)\b/i,
  /^anything\b/i,
  /\b(?:day|week|tomorrow|today) look/i,
  /#/,
];

// Each captures the query.
const SEARCHES = [
  /^search(?: (?:my \w+ )?for)? (.+)$/i,
  /^(?:do i have|is there) an?(?! lot| busy) (.+?)(?: due)?$/i,
  // "Did I pay the rent" and "I haven't paid the rent yet"
  /^(?:(?:did|have) i|i (?:still )?(?:didn'?t|haven'?t|forgot to)) \w+(?: to| up)? ((?:the|my) .+?)(?: yet)?$/i,
  /^when did i (?:last )?\w+(?: to)? (.+)$/i,
  /^(?:when|where)(?:'?s| is| are| was| do i have(?: to)?| did i(?: put| save| write)?) (.+?)(?: due)?$/i,
  /^what (?:time|day) is(?! it\b) (.+?)(?: due)?$/i,
  /^what(?:'?s| is) (?:on|in) (?:my|the) ((?!to[- ]?do|task)\w+ list)$/i,
  /^(?:find|show|list|what|anything|any|do i have|is there)\b.*? (?:about|mentioning|containing|related to|called|named) (.+)$/i,
];
const AMBIGUOUS_SEARCH = /^(?:find(?: me)?|look (?:for|up)) (?!out\b)(.+)$/i;
const LOOSE_SEARCH = /^(?:show(?: me)?|do i have|is there|did i|have i|what(?:'s| is) my) (.+)$/i;

export function isQuestion(text: string): boolean {
  return QUESTION.test(text) || (text.endsWith('?') && !startsWithTaskVerb(text));
}

function getLastSevenDays({ today }: IntentContext): LabeledPeriod {
  return { from: addCalendarDays(today, -6), to: today, label: 'in the last 7 days' };
}

function parseRetrospective(text: string, context: IntentContext): Intent | undefined {
  const match = findFirstMatch(text, RETROSPECTIVE_REQUESTS);
  if (!match) return undefined;
  const period = parsePeriod(
    text.replace(/\b(week|month|year)ly\b/i, 'this $1').replace(/my day/i, 'today'),
    context,
    true,
  );
  // "Retro tomorrow at 3" and "write a summary of the book" are to-dos.
  if (
    period ? period.from > context.today || /\bat \d|[\d ][ap]m\b/i.test(text) : match[0] !== text
  )
    return undefined;
  return { kind: 'retrospective', period: period ?? getLastSevenDays(context) };
}

function parseRecordTotal(text: string, context: IntentContext): Intent | undefined {
  if (!/^how (?:much|many|long|far)\b|^(?:what.* )?total\b/i.test(text)) return undefined;
  const fields = context.recordFields.filter(
    (field) => field.kind !== 'text' && mentionsField(text, field),
  );
  if (fields.length === 0) return undefined;
  return {
    kind: 'total',
    fields,
    period: parsePeriod(text, context, true) ?? getLastSevenDays(context),
  };
}

function parseSearch(text: string, context: IntentContext): Intent | undefined {
  const query = findFirstMatch(text, SEARCHES)?.[1];
  if (query && !/^what (?:about|do you)/i.test(text)) return { kind: 'find', query };
  // "Find a plumber" is a to-do, and so is "find passport" when nothing matches.
  const object = AMBIGUOUS_SEARCH.exec(text)?.[1];
  if (!object || /^an? /i.test(object)) return undefined;
  const fallbackItem = parseItemDraft(text, context);
  return fallbackItem?.dueDate ? undefined : { kind: 'find', query: object, fallbackItem };
}

/** Reads a question about the user's own data. Returns undefined for any other text. */
export function parseQuestion(text: string, context: IntentContext): Intent | undefined {
  const question = text.replace(/ ?\?{1,9}$/, '').replace(/^plan my day$/i, 'today');
  const intent =
    parseRetrospective(question, context) ??
    parseRecordTotal(question, context) ??
    parseSearch(question, context);
  if (intent) return intent;

  const isShortQuestion =
    question !== '' && SHORT_QUESTION.test(question) && !/^plan /i.test(question);
  if (isShortQuestion || (isQuestion(text) && matchesAny(question, ITEM_TOPICS))) {
    const filter = parseItemFilter(question, context);
    const isUpcoming = /\b(?:next|coming up|upcoming)\b/i.test(question);
    const period =
      filter.period ?? (isUpcoming ? parsePeriod('next 7 days', context, false) : undefined);
    return { kind: 'list', filter: { ...filter, period } };
  }
  const query = isQuestion(text) && LOOSE_SEARCH.exec(question)?.[1];
  return query ? { kind: 'find', query } : undefined;
}
