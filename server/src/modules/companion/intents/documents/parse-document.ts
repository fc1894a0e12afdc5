import { createDocument } from '@dayleaf/core';
import { findDue, startsWithTaskVerb } from '@dayleaf/core/phrases';
import type { ItemDraft } from '../../card-schemas';
import type { Intent, IntentContext } from '../intent';
import { createMemoDraft } from '../parse-creation';
import { findListHeading, LIST_MARKER, LIST_TITLE, parseList } from '../parse-list';
import { splitLines } from '../split-clauses';
import { findLetterSender } from './document-name';
import { parseBill } from './parse-bill';
import { isBooking, parseBooking } from './parse-booking';
import { listPrintedDates } from './printed-dates';

// What a document is, and its main date, are on its first page or two.
const EXAMINED_LINE_COUNT = 120;
const MAX_EXAMINED_LINE_LENGTH = 300;
const MAX_BARE_ENTRY_WORD_COUNT = 4;

const BILL_HEADING = /^(?:\S+ ){0,2}(?:invoice|bill|statement)\b/i;
// OCR reads a bullet or an empty checkbox as one or two stray characters.
const MISREAD_LIST_MARKER = /^(?:[eoO0°©®@¢=_~|]|\[[^x\s]?|[(CL]?[\])J|]) (?=[^\s\]])/;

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
  lines: string[],
  instruction: string,
  context: IntentContext,
): ItemDraft | undefined {
  const dates = listPrintedDates(lines, context);
  const bill = parseBill(lines, dates);
  const event = parseBooking(lines, dates, context);
  // A booking may state when its payment is due, and an invoice may mention a booking.
  const isHeadedAsBill = bill !== undefined && lines.some((line) => BILL_HEADING.test(line));
  const asksForEvent = /\b(?:event|calendar|timeline)\b/i.test(instruction);
  const asksForReminder = /\bremind/i.test(instruction);
  const isEvent =
    asksForEvent ||
    (asksForReminder && !bill) ||
    (isBooking(lines, event, context) && !isHeadedAsBill);
  const item = isEvent ? event : bill;
  if (!item) return undefined;

  const { date, time } = findDue(instruction, context);
  return {
    ...item,
    ...(asksForReminder && { type: 'reminder', hasAlarm: true }),
    ...(date && { dueDate: date, dueTime: time ?? item.dueTime, hasUnresolvedDate: false }),
  };
}

/** A bill becomes a reminder, a booking an event, a list to-dos and anything else a memo, unless `instruction` says which. */
export function parseDocument(text: string, instruction: string, context: IntentContext): Intent[] {
  const lines = splitLines(text);
  const fullText = lines.join('\n');
  const entries = lines.map((line) => line.replace(MISREAD_LIST_MARKER, '- '));
  const examinedLines = entries
    .slice(0, EXAMINED_LINE_COUNT)
    .map((line) => line.slice(0, MAX_EXAMINED_LINE_LENGTH));

  const sender = findLetterSender(examinedLines);
  const memo = createMemoDraft(sender ? `Letter from ${sender}\n${fullText}` : fullText);
  if (/\b(?:memo|note)s?\b/i.test(instruction)) return [{ kind: 'create', item: memo }];

  const asksForList = /\b(?:to-?dos|tasks)\b/i.test(instruction);
  if (!asksForList && !LIST_TITLE.test(lines[0] ?? '')) {
    const item = parseDatedItem(examinedLines, instruction, context);
    if (item) return [{ kind: 'create', item: { ...item, body: createDocument(fullText) } }];
  }
  if (!asksForList && !isList(entries)) return [{ kind: 'create', item: memo }];
  const heading = findListHeading(entries);
  return parseList(`${instruction} ${heading}`, entries.slice(heading ? 1 : 0), context);
}
