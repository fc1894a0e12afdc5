import { MAX_TITLE_LENGTH } from '@dayleaf/core';
import {
  collapseWhitespace,
  parseLeadIn,
  removeCourtesies,
  straightenApostrophes,
} from '@dayleaf/core/phrases';
import type { Intent, IntentContext } from './intent';
import { parseChange } from './parse-change';
import { createMemoDraft, parseItemDraft } from './parse-creation';
import {
  applySharedFields,
  findListHeading,
  LIST_MARKER,
  parseInlineList,
  parseList,
} from './parse-list';
import { parsePastAction } from './parse-past-action';
import { isQuestion, parseQuestion } from './parse-question';
import { parseRecord } from './parse-record';
import { CANNOT_HELP_INTENT, parseSmallTalk } from './small-talk';
import { splitClauses } from './split-clauses';

// Past either bound, a message is prose to keep as a memo. They also limit the time that parsing takes.
const MAX_REQUEST_LINE_LENGTH = 800;
const MAX_CLAUSE_COUNT = 300;

function parseCreation(text: string, context: IntentContext): Intent {
  const item = parseItemDraft(text, context);
  return item
    ? { kind: 'create', item }
    : { kind: 'reply', text: 'What should I add? Give it a few words, like “Call Sam tomorrow”.' };
}

function parseClause(clause: string, context: IntentContext): Intent {
  const text = removeCourtesies(clause).replace(/(?<=\w\w)[.!]$/, '');
  const smallTalk = parseSmallTalk(clause);
  if (smallTalk) return smallTalk;
  const request = text.replace(
    /^(?:i(?: want| need|'d like) to|let's) (?=reschedule|rename|let go|look back|postpone|move .+ to )/i,
    '',
  );
  if (parseLeadIn(request).type !== null) return parseCreation(text, context);
  return (
    parseQuestion(request, context) ??
    (isQuestion(request) ? CANNOT_HELP_INTENT : undefined) ??
    parseChange(request, context) ??
    parseRecord(request, context) ??
    parsePastAction(request, context) ??
    parseCreation(text, context)
  );
}

function parseLine(line: string, context: IntentContext): Intent[] {
  const smallTalk = parseSmallTalk(line);
  if (smallTalk) return [smallTalk];
  const request = removeCourtesies(line);
  const listIntents = parseInlineList(request, context);
  if (listIntents) return listIntents;

  const [first, ...rest] = splitClauses(request, context).map((clause) =>
    parseClause(clause, context),
  );
  if (first?.kind !== 'create') return first ? [first, ...rest] : [];
  // What precedes the first title, such as "remind me tomorrow to", applies to every item.
  const titleIndex = request.toLowerCase().indexOf(first.item.title.toLowerCase());
  const sharedText = request.slice(0, Math.max(0, titleIndex));
  return [
    first,
    ...rest.map((intent) =>
      intent.kind === 'create'
        ? { ...intent, item: applySharedFields(intent.item, sharedText, context) }
        : intent,
    ),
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
    return parseCreation(firstLine, context);
  return {
    kind: 'create',
    item: createMemoDraft([subject, ...message.split('\n').slice(1)].join('\n').trim()),
  };
}

export function splitLines(text: string): string[] {
  return straightenApostrophes(text).split('\n').map(collapseWhitespace).filter(Boolean);
}

/** Reads everything that a typed message asks for, in order. */
export function parseMessage(message: string, context: IntentContext): Intent[] {
  const lines = splitLines(message);
  const memo = parseMemo(message.trim(), lines, context);
  if (memo) return [memo];

  const heading = findListHeading(lines);
  if (heading) return parseList(heading, lines.slice(1), context);
  return lines.flatMap((line) =>
    LIST_MARKER.test(line) ? parseList('', [line], context) : parseLine(line, context),
  );
}
