import { createDocument } from '@dayleaf/core';
import { findDue, startsWithTaskVerb } from '@dayleaf/core/phrases';
import type { ItemDraft } from '../card-schemas';
import type { Intent, IntentContext } from './intent';
import { createMemoDraft } from './parse-creation';
import { parseBill, parseEvent } from './parse-dated-document';
import { findListHeading, LIST_TITLE, LIST_MARKER, parseList } from './parse-list';
import { splitLines } from './parse-message';

// What a document is, and its main date, are on its first page or two.
const EXAMINED_LINE_COUNT = 120;
const MAX_EXAMINED_LINE_LENGTH = 300;
const MAX_LIST_ENTRY_WORD_COUNT = 4;

const BOOKING =
  /\b(?:booking|reservation|itinerary|boarding pass|(?:e-?)?tickets?|check[- ]in|flight|departure|appointment|invit(?:ed|ation)|admit one|doors open|rsvp)\b/i;

function isList(lines: string[]): boolean {
  if (lines.length < 2 || lines.length >= EXAMINED_LINE_COUNT) return false;
  const entryCount = lines.filter(
    (line) => LIST_MARKER.test(line) || startsWithTaskVerb(line),
  ).length;
  const hasOnlyShortEntries = lines.every(
    (line) => line.split(' ').length <= MAX_LIST_ENTRY_WORD_COUNT && !/[:.@]|\d{3}\b/.test(line),
  );
  return (
    LIST_TITLE.test(lines[0] ?? '') ||
    entryCount > lines.length / 2 ||
    (lines.length > 2 && hasOnlyShortEntries)
  );
}

function parseDocumentList(lines: string[], instruction: string, context: IntentContext): Intent[] {
  // OCR reads a bullet or an empty checkbox as a stray character.
  const entries = lines.map((line) =>
    line.replace(/^(?:[eo°©®¢=_~|]|[O0]|[[(CL]?[\])J|]) (?=\S)/, '- '),
  );
  const heading = findListHeading(entries);
  return parseList(`${instruction} ${heading}`, entries.slice(heading ? 1 : 0), context);
}

/** A bill becomes a reminder, a booking an event, a list to-dos and anything else a memo, unless `instruction` says which. */
export function parseDocument(text: string, instruction: string, context: IntentContext): Intent[] {
  const allLines = splitLines(text);
  const lines = allLines
    .slice(0, EXAMINED_LINE_COUNT)
    .map((line) => line.slice(0, MAX_EXAMINED_LINE_LENGTH));
  const memo: Intent = { kind: 'create', item: createMemoDraft(allLines.join('\n')) };
  if (/\b(?:memo|note)s?\b/i.test(instruction)) return [memo];
  const hasListTitle = LIST_TITLE.test(lines[0] ?? '') && isList(lines);
  if (hasListTitle || /\b(?:to-?dos|tasks)\b/i.test(instruction))
    return parseDocumentList(allLines, instruction, context);

  const bill = parseBill(lines, context);
  const event = parseEvent(lines, context);
  const isBooking = lines.some(
    (line) => BOOKING.test(line) && !LIST_MARKER.test(line) && !/^(?:buy|book) /i.test(line),
  );
  const isEvent =
    /\b(?:event|calendar|timeline)\b/i.test(instruction) ||
    (isBooking && !event.hasUnresolvedDate && !bill?.dueDate);
  const isReminder = /\bremind/i.test(instruction);
  const item = isEvent || (isReminder && !bill) ? event : bill;
  if (!item) return isList(lines) ? parseDocumentList(allLines, instruction, context) : [memo];

  const requestedDue = findDue(instruction, context);
  const reminderFields: Partial<ItemDraft> = isReminder ? { type: 'reminder', hasAlarm: true } : {};
  const dueFields = requestedDue.date && {
    dueDate: requestedDue.date,
    dueTime: requestedDue.time ?? item.dueTime,
    hasUnresolvedDate: false,
  };
  return [
    {
      kind: 'create',
      item: { ...item, ...reminderFields, ...dueFields, body: createDocument(allLines.join('\n')) },
    },
  ];
}
