import { createDocument } from '@dayleaf/core';
import { findDue, startsWithTaskVerb } from '@dayleaf/core/phrases';
import type { ItemDraft } from '../card-schemas';
import type { Intent, IntentContext } from './intent';
import { createMemoDraft } from './parse-creation';
import { parseBill, parseEvent } from './parse-dated-document';
import { findListHeading, LIST_MARKER, LIST_TITLE, parseList } from './parse-list';
import { splitLines } from './parse-message';

// What a document is, and its main date, are on its first page or two.
const EXAMINED_LINE_COUNT = 120;
const MAX_EXAMINED_LINE_LENGTH = 300;
const MAX_BARE_ENTRY_WORD_COUNT = 4;

const BOOKING =
  /\b(?:booking|reservation|itinerary|boarding pass|(?:e-?)?tickets?|check[- ]in|flight|departure|appointment|invit(?:ed|ation)|admit one|doors open|rsvp)\b/i;
// OCR reads a bullet or an empty checkbox as one or two stray characters.
const MISREAD_LIST_MARKER = /^(?:[eoO0°©®¢=_~|]|\[[^x\s]?|[(CL]?[\])J|]) (?=[^\s\]])/;

function isList(entries: string[]): boolean {
  const isTooLong =
    entries.length > EXAMINED_LINE_COUNT ||
    entries.some((entry) => entry.length > MAX_EXAMINED_LINE_LENGTH);
  if (entries.length < 2 || isTooLong) return false;
  const taskCount = entries.filter(
    (entry) => LIST_MARKER.test(entry) || startsWithTaskVerb(entry),
  ).length;
  const hasOnlyBareEntries = entries.every(
    (entry) => entry.split(' ').length <= MAX_BARE_ENTRY_WORD_COUNT && !/[:.@]|\d{3}\b/.test(entry),
  );
  return (
    LIST_TITLE.test(entries[0] ?? '') ||
    taskCount > entries.length / 2 ||
    (entries.length > 2 && hasOnlyBareEntries)
  );
}

/** Returns a bill's reminder or a booking's event, with what `instruction` says about its type and date. */
function parseDatedItem(
  allLines: string[],
  instruction: string,
  context: IntentContext,
): ItemDraft | undefined {
  const lines = allLines
    .slice(0, EXAMINED_LINE_COUNT)
    .map((line) => line.slice(0, MAX_EXAMINED_LINE_LENGTH));
  const bill = parseBill(lines, context);
  const event = parseEvent(lines, context);
  // "Buy tickets" is an entry of a list, and not a ticket.
  const mentionsBooking = lines.some(
    (line) => BOOKING.test(line) && !LIST_MARKER.test(line) && !/^(?:buy|book) /i.test(line),
  );
  const isBooking = mentionsBooking && !event.hasUnresolvedDate && !bill?.dueDate;
  const asksForEvent = /\b(?:event|calendar|timeline)\b/i.test(instruction);
  const asksForReminder = /\bremind/i.test(instruction);
  const item = isBooking || asksForEvent || (asksForReminder && !bill) ? event : bill;
  if (!item) return undefined;

  const { date, time } = findDue(instruction, context);
  return {
    ...item,
    ...(asksForReminder && { type: 'reminder', hasAlarm: true }),
    ...(date && { dueDate: date, dueTime: time ?? item.dueTime, hasUnresolvedDate: false }),
    body: createDocument(allLines.join('\n')),
  };
}

/** A bill becomes a reminder, a booking an event, a list to-dos and anything else a memo, unless `instruction` says which. */
export function parseDocument(text: string, instruction: string, context: IntentContext): Intent[] {
  const lines = splitLines(text);
  const memo: Intent = { kind: 'create', item: createMemoDraft(lines.join('\n')) };
  if (/\b(?:memo|note)s?\b/i.test(instruction)) return [memo];

  const entries = lines.map((line) => line.replace(MISREAD_LIST_MARKER, '- '));
  const asksForList = /\b(?:to-?dos|tasks)\b/i.test(instruction);
  if (!asksForList && !LIST_TITLE.test(lines[0] ?? '')) {
    const item = parseDatedItem(lines, instruction, context);
    if (item) return [{ kind: 'create', item }];
  }
  if (!asksForList && !isList(entries)) return [memo];
  const heading = findListHeading(entries);
  return parseList(`${instruction} ${heading}`, entries.slice(heading ? 1 : 0), context);
}
