import { MAX_TITLE_LENGTH, parseItemPhrase } from '@dayleaf/core';
import { parseLeadIn, removeCourtesies } from '@dayleaf/core/phrases';
import type { Intent, IntentContext } from './intent';
import { parseChange } from './parse-change';
import { createMemoDraft } from './parse-creation';
import { findListHeading, LIST_MARKER, parseEntry, parseInlineList, parseList } from './parse-list';
import { parsePastAction } from './parse-past-action';
import { isQuestion, parseQuestion } from './parse-question';
import { parseRecord } from './parse-record';
import { parseSentiment, parseStatement } from './parse-statement';
import { CANNOT_HELP_INTENT, parseSmallTalk, parseUnsupportedRequest } from './small-talk';
import { splitClauses, splitLines } from './split-clauses';
import { correctCommandWord } from './typos';

// Past either bound, a message is prose to keep as a memo. They also limit the time that parsing takes.
const MAX_REQUEST_LINE_LENGTH = 800;
const MAX_CLAUSE_COUNT = 300;

const WISH_BEFORE_COMMAND =
  /^(?:i(?: want| need|'d like) to|let's) (?=reschedule|rename|let go|look back|postpone|move .+ to )/i;

const NO_SUBJECT_INTENT: Intent = {
  kind: 'reply',
  text: 'What should I add? Give it a few words, like “Call Sam tomorrow”.',
};
const UNSUPPORTED_RECURRENCE_INTENT: Intent = {
  kind: 'reply',
  text:
    "I can't repeat it that way. A routine has set weekdays or dates, one time of day and no end, " +
    'like “every Monday and Thursday at 7”. You can pick a date to add it once.',
};

function parseCreation(text: string, sharedText: string, context: IntentContext): Intent[] {
  const item = parseEntry(text, sharedText, context);
  if (!item) return [NO_SUBJECT_INTENT];
  const intent: Intent = { kind: 'create', item };
  return parseItemPhrase(text, context).hasUnsupportedRecurrence
    ? [intent, UNSUPPORTED_RECURRENCE_INTENT]
    : [intent];
}

/** Returns undefined when `text` is a plain new item. The first reading that fits decides. */
function parseRequest(text: string, context: IntentContext): Intent | undefined {
  if (parseLeadIn(text).type !== null) return undefined;
  if (isQuestion(text)) return parseQuestion(text, context) ?? CANNOT_HELP_INTENT;
  return (
    parseUnsupportedRequest(text) ??
    parseQuestion(text, context) ??
    parseChange(text, context) ??
    parseRecord(text, context) ??
    parseSentiment(text) ??
    parsePastAction(text, context) ??
    parseStatement(text, context)
  );
}

function parseClause(clause: string, sharedText: string, context: IntentContext): Intent[] {
  const text = correctCommandWord(removeCourtesies(clause).replace(/^[Nn]ow,? (?=[a-z])/, ''))
    .replace(/(?<=\w\w)[.!]$/, '')
    .replace(/^wake me(?: up)?\b/i, 'remind me to wake up');
  const intent = parseRequest(text.replace(WISH_BEFORE_COMMAND, ''), context);
  return intent ? [intent] : parseCreation(text, sharedText, context);
}

function parseLine(line: string, context: IntentContext): Intent[] {
  const request = removeCourtesies(line);
  const listIntents = parseInlineList(request, context);
  if (listIntents) return listIntents;

  const [firstClause = '', ...otherClauses] = splitClauses(request, context).filter(
    (clause) => !parseSmallTalk(clause),
  );
  const firstIntents = parseClause(firstClause, '', context);
  // What precedes the first title, such as "remind me tomorrow to", applies to every item.
  const firstTitle = firstIntents[0]?.kind === 'create' ? firstIntents[0].item.title : '';
  const titleIndex = firstClause.toLowerCase().indexOf(firstTitle.toLowerCase());
  const sharedText = firstClause.slice(0, Math.max(0, titleIndex));
  return [
    ...firstIntents,
    ...otherClauses.flatMap((clause) => parseClause(clause, sharedText, context)),
  ];
}

function parseMemo(message: string, lines: string[], context: IntentContext): Intent | undefined {
  const [firstLine = ''] = lines;
  const { type, subject } = parseLeadIn(firstLine);
  if (type !== 'memo') {
    const isProse =
      message.split(/[\n,;.?!]| (?:and|then|also|plus) /i).length > MAX_CLAUSE_COUNT ||
      lines.some((line) => line.length > MAX_REQUEST_LINE_LENGTH);
    return isProse ? { kind: 'create', item: createMemoDraft(message) } : undefined;
  }
  if (lines.length === 1 && subject.length <= MAX_TITLE_LENGTH)
    return parseCreation(firstLine, '', context)[0];
  return {
    kind: 'create',
    item: createMemoDraft([subject, ...message.split('\n').slice(1)].join('\n').trim()),
  };
}

/** Reads everything that a typed message asks for, in order. */
export function parseMessage(message: string, context: IntentContext): Intent[] {
  const lines = splitLines(message);
  const memo = parseMemo(message.trim(), lines, context);
  if (memo) return [memo];

  const heading = findListHeading(lines);
  if (heading) return parseList(heading, lines.slice(1), context);
  // Small talk beside a request needs no answer of its own.
  const requestLines = lines.filter((line) => !parseSmallTalk(line));
  if (requestLines.length === 0) return lines.flatMap((line) => parseSmallTalk(line) ?? []);
  return requestLines.flatMap((line) =>
    LIST_MARKER.test(line) ? parseList('', [line], context) : parseLine(line, context),
  );
}
