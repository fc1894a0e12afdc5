import type { WallClockTime } from '@dayleaf/core';
import {
  capitalizeTitle,
  createAlternation,
  createPattern,
  createWordPattern,
  findDue,
  removeSpans,
  startsWithTaskVerb,
} from '@dayleaf/core/phrases';
import type { ItemDraft } from '../../card-schemas';
import { createItemDraft } from '../../cards';
import { narrowCandidates } from '../../narrow-candidates';
import type { IntentContext } from '../intent';
import { LIST_MARKER } from '../parse-list';
import { findDocumentName } from './document-name';
import type { PrintedDate } from './printed-dates';

const MAX_HEADING_WORD_COUNT = 6;

const BOOKING = createWordPattern`${createAlternation(`
  booking, reservation, itinerary, boarding pass, (?:e-?)?tickets?, check[- ]in, flight, departure,
  appointment, invited, invitation, admit one, doors open, rsvp`)}`;
const START_LABEL = /\b(?:check[- ]?in|arriv\w+|depart\w*|outbound|appointment|starts?|when)\b/i;
const INCIDENTAL_LABEL = createWordPattern`${createAlternation(`
  issued?, booked on, (?:booking|order|purchase|invoice) date, date (?:of booking|of birth|booked),
  printed, ordered, purchased, generated, sent, cancel[a-z]*, due, rsvp by, ^ ?check[- ]?out`)}`;
const TIME_LABEL = /\b(?:time|depart\w*|starts?|doors|check[- ]?in)\b/i;
const PRINTED_TIME = /\b\d{1,2}(?:(?:[:.]\d\d)? ?[ap]\.?m\b|[:h]\d\d\b)|\bnoon\b/i;
// In "7-9pm" the start takes its meridiem from the end.
const TIME_OR_RANGE = createPattern`(?:(?<![^ ])\d{1,2}(?::\d\d)?[-–])?(?:${PRINTED_TIME.source})`;
const FLIGHT_NUMBER = /\b(?:Flight|FLIGHT)\b.*?\n?\b([A-Z]{2} ?\d{1,4})\b/;

/** A letter may mention a flight, so in prose the words count only when the date is still ahead. */
export function isBooking(
  lines: string[],
  { dueDate }: ItemDraft,
  { today }: IntentContext,
): boolean {
  // "Buy tickets" is an entry of a list, and not a ticket.
  const mentions = lines.filter(
    (line) =>
      BOOKING.test(line) &&
      !LIST_MARKER.test(line) &&
      (!startsWithTaskVerb(line) || START_LABEL.test(line)),
  );
  return (
    dueDate !== null &&
    mentions.some((line) => dueDate > today || line.split(' ').length <= MAX_HEADING_WORD_COUNT)
  );
}

/** Prefers a time beside the start date, then a labelled one. A time beside another date belongs to that date. */
function findStartTime(
  lines: string[],
  dates: PrintedDate[],
  start: PrintedDate | undefined,
  context: IntentContext,
): WallClockTime | null {
  const startLine = start && lines[start.lineIndex];
  const timeLines = lines.filter(
    (line, index) =>
      PRINTED_TIME.test(line) &&
      (line === startLine || !dates.some(({ lineIndex }) => lineIndex === index)),
  );
  const [timeLine = ''] = narrowCandidates(timeLines, [
    (line) => line === startLine,
    (line) => TIME_LABEL.test(line),
  ]);
  return findDue(TIME_OR_RANGE.exec(timeLine)?.[0] ?? '', context).time;
}

function createTitle(lines: string[], context: IntentContext): string {
  const flightNumber = FLIGHT_NUMBER.exec(lines.join('\n'))?.[1];
  if (flightNumber) return `Flight ${flightNumber}`;
  const name = findDocumentName(lines);
  return capitalizeTitle(removeSpans(name, findDue(name, context).spans) || name);
}

/** Returns an event for the start of what `lines` describe, and not for the day that they were issued. */
export function parseBooking(
  lines: string[],
  dates: PrintedDate[],
  context: IntentContext,
): ItemDraft {
  const [start] = narrowCandidates(
    dates.filter(({ label }) => !INCIDENTAL_LABEL.test(label)),
    [
      ({ label }) => START_LABEL.test(label),
      ({ date }) => date > context.today,
      ({ lineIndex }) => PRINTED_TIME.test(lines[lineIndex] ?? ''),
    ],
  );
  return createItemDraft({
    type: 'event',
    title: createTitle(lines, context),
    dueDate: start?.date ?? null,
    dueTime: findStartTime(lines, dates, start, context),
    hasUnresolvedDate: !start,
  });
}
