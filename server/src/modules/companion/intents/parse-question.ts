import { addCalendarDays } from '@dayleaf/core';
import { createAlternation, createPattern, startsWithTaskVerb } from '@dayleaf/core/phrases';
import type { Intent, IntentContext, LabeledPeriod } from './intent';
import { parseItemDraft } from './parse-creation';
import { parseItemFilter } from './parse-item-filter';
import { parsePeriod } from './parse-period';
import { mentionsField } from './parse-record';

const QUESTION = createPattern`^${createAlternation(`
  whats?, which, when(?! i | we ), where, who, why, how, anything, any,
  (?:show|list) (?:me|my|all|what|everything|overdue|upcoming|today|tomorrow),
  (?:show|list) .{0,40}(?:to-?dos|tasks|items|reminders|events|routines|memos|notes), tell me, give me, explain, sing, write me,
  (?:do|did|have|am|should|can|could|will) (?:i|we|you), is, are, does`)}\b`;
const SHORT_QUESTION =
  /^(?:my )?(?:(?:today|tomorrow|this week|next week)(?:'s)? ?)?(?:overdue|upcoming|completed|agenda|schedule|plans?|due)? ?(?:to-?dos|tasks|items|reminders)?(?: ?(?:for )?(?:today|tomorrow|this week|next week))?$/i;
const RETROSPECTIVE =
  /\blook(?:ing)? back\b|^(?:(?:write|make|create|do|run|show|give|generate|i want|i'd like)(?: me)? )?(?:an? |my |the )?(?:\w+ly )?(?:retro(?:spective)?|recap|summary)\b|^(?:summari[sz]e|what happened(?: in)?|sum up|reflect on|recap|review|how (?:was|did|has|is)) (?:(?:my|this|last|the(?: last| past)?|\d+) ){0,2}(?:days?|weeks?|months?|quarter|year|today|yesterday|[a-z]+(?:ary|ber)|march|april|may|june|july|august)(?: 20\d\d)?(?: go| been| going| so far)?$|^how (?:did i do|am i doing|have i been doing)/i;
const ITEM_TOPIC =
  /\b(?:due|over ?due|to[- ]?dos?|tasks?|items|reminders?|events?|routines?|habits|memos|notes|agenda|scheduled?|calendar|plans?|planned|plate|list|left|open|pending|outstanding|next$|coming up|upcoming|happening|urgent|important|priorit\w+|late|behind|miss(?:ed)?|finish(?:ed)?|completed?|done|accomplish\w*|achieved?|let go|g[ai]ve up|free|busy|tagged|i (?:have|got|do|doing)|(?:focus|work) on)\b|^what(?:'?s| is) (?:on|up|for|today|tomorrow)\b|^anything\b|\b(?:day|week|tomorrow|today) look|#/i;
const SEARCH =
  /^(?:search(?: (?:my \w+ )?for)?|(?:do i have|is there) an?(?! lot| busy)|(?:did|have) i \w+(?= the | my )|(?:when|where)(?:'s| is| are| was| do i have(?: to)?| did i(?: put| save| write)?)|what (?:time|day) is(?! it\b)|(?:find|show|list|what|anything|any|do i have|is there)\b.*? (?:about|mentioning|containing|related to|called|named)) (.+?)(?: due)?$/i;
const AMBIGUOUS_SEARCH = /^(?:find(?: me)?|look (?:for|up)) (?!out\b)(.+)$/i;
const LOOSE_SEARCH = /^(?:show(?: me)?|do i have|is there|did i|have i|what(?:'s| is) my) (.+)$/i;

export function isQuestion(text: string): boolean {
  return QUESTION.test(text) || (text.endsWith('?') && !startsWithTaskVerb(text));
}

function getLastSevenDays({ today }: IntentContext): LabeledPeriod {
  return { from: addCalendarDays(today, -6), to: today, label: 'in the last 7 days' };
}

function parseRetrospective(text: string, context: IntentContext): Intent | undefined {
  const match = RETROSPECTIVE.exec(text);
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
  const query = SEARCH.exec(text)?.[1];
  if (query && !/^what (?:about|do you)/i.test(text)) return { kind: 'find', query };
  // "Find a plumber" is a to-do, and so is "find passport" when nothing matches.
  const object = AMBIGUOUS_SEARCH.exec(text)?.[1];
  if (!object || /^an? /i.test(object)) return undefined;
  const fallbackItem = parseItemDraft(text, context);
  return fallbackItem?.dueDate ? undefined : { kind: 'find', query: object, fallbackItem };
}

/** Reads a question about the user's own data. Returns undefined for any other text. */
export function parseQuestion(text: string, context: IntentContext): Intent | undefined {
  const question = text.replace(/ ?\?{1,9}$/, '');
  const intent =
    parseRetrospective(question, context) ??
    parseRecordTotal(question, context) ??
    parseSearch(question, context);
  if (intent) return intent;

  const isShortQuestion =
    question !== '' && SHORT_QUESTION.test(question) && !/^plan /i.test(question);
  if (isShortQuestion || (isQuestion(text) && ITEM_TOPIC.test(question))) {
    const filter = parseItemFilter(question, context);
    const isUpcoming = /\b(?:next|coming up|upcoming)\b/i.test(question);
    const period =
      filter.period ?? (isUpcoming ? parsePeriod('next 7 days', context, false) : undefined);
    return { kind: 'list', filter: { ...filter, period } };
  }
  const query = isQuestion(text) && LOOSE_SEARCH.exec(question)?.[1];
  return query ? { kind: 'find', query } : undefined;
}
