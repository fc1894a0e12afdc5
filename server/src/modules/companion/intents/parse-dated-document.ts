import { truncateText } from '@dayleaf/core';
import { findDue, removeSpans, type DuePhrase } from '@dayleaf/core/phrases';
import type { ItemDraft } from '../card-schemas';
import { createItemDraft } from '../cards';
import type { IntentContext } from './intent';

const MAX_NAME_LENGTH = 80;

const BILL =
  /\b(?:invoice|bill|(?:amount|balance|total|payment) (?:due|payable|owed)|please pay|pay by)\b/i;
const SETTLED =
  /\b(?:paid in full|status:? paid|no payment (?:is )?(?:due|needed))\b|^paid$|\bdue:? ?\D?0[.,]00\b/im;
const PAYMENT_DATE_LABEL = /\b(?:due(?: date| on| by)?|pay(?:able)? (?:by|before|on))\b/i;
const EVENT_DATE_LABEL =
  /\b(?:check[- ]?in|depart(?:s|ure|ing)?|outbound|appointment|starts?|when|date)\b/i;
const EVENT_TIME_LABEL = /\b(?:time|depart(?:s|ure)?|starts?|doors|check[- ]?in)\b/i;
const INCIDENTAL_DATE =
  /\b(?:issued?|booked on|(?:booking|order|purchase|invoice) date|date (?:of (?:booking|birth)|booked)|printed|ordered|purchased|generated|cancel\w*|rsvp by)\b|^check[- ]?out/i;
const AMOUNT_LABELS = [/\b(?:due|payable|owed|pay)\b/i, /\b(?:total|balance)\b/i];
const AMOUNT =
  /(?:[$€£¥₩₹]|\b(?:USD|EUR|GBP|CAD|AUD|CHF)) ?\d+(?:[.,]\d+)*|\b\d+(?:[.,]\d+)* ?(?:[€£]|(?:USD|EUR|GBP|CHF)\b)/;
const NAME_LABEL =
  /^(?:hotel|property|restaurant|event|show|what|biller|company|issued by|(flight|train))(?: name| no\.?| number)?: ?(.+)/i;
const BOILERPLATE_WORD =
  /^(?:your|tax|booking|reservation|order|(?:e-?)?ticket|invoice|bill|itinerary|boarding|pass|appointment|reminder|confirm\w+|details|is|page|of|no)[!.]?$|\d/i;
const SALUTATION = /^(?:dear|hi|hello|thanks?|you(?:'re| are) invited)\b/i;

/** Finds the date or time that follows `label`, on its own line or the next. */
function findLabeledDue(
  lines: string[],
  label: RegExp,
  hasValue: (due: DuePhrase) => boolean,
  context: IntentContext,
): DuePhrase | undefined {
  for (const [index, line] of lines.entries()) {
    const match = label.exec(line);
    if (!match) continue;
    const valueTexts = [line.slice(match.index + match[0].length), lines[index + 1] ?? ''];
    const due = valueTexts.map((text) => findDue(text, context)).find(hasValue);
    if (due) return due;
  }
  return undefined;
}

const hasDate = (due: DuePhrase): boolean => due.hasExplicitDate && due.date !== null;
const hasTime = (due: DuePhrase): boolean => due.time !== null;

function isBoilerplate(line: string): boolean {
  return SALUTATION.test(line) || line.split(' ').every((word) => BOILERPLATE_WORD.test(word));
}

/** Returns who or what a document is from: a labelled name, or else the first line that is not boilerplate. */
function findDocumentName(lines: string[]): string {
  const [, vehicle = '', labeledName] =
    lines.map((line) => NAME_LABEL.exec(line)).find(Boolean) ?? [];
  const heading = lines.slice(0, 5).find((line) => !line.includes(':') && !isBoilerplate(line));
  return truncateText(
    labeledName ? `${vehicle} ${labeledName}`.trim() : (heading ?? lines[0] ?? ''),
    MAX_NAME_LENGTH,
  );
}

export function parseBill(lines: string[], context: IntentContext): ItemDraft | undefined {
  const text = lines.join('\n');
  const due = findLabeledDue(lines, PAYMENT_DATE_LABEL, hasDate, context);
  const [amount] = AMOUNT_LABELS.flatMap((label) =>
    lines.flatMap(
      (line, index) =>
        (label.test(line) && AMOUNT.exec(`${line} ${lines[index + 1] ?? ''}`)?.[0]) || [],
    ),
  );
  if (!BILL.test(text) || SETTLED.test(text) || (!due && !amount)) return undefined;
  return createItemDraft({
    type: 'reminder',
    title: `Pay ${findDocumentName(lines)}${amount ? ` (${amount})` : ''}`,
    dueDate: due?.date ?? null,
    hasUnresolvedDate: !due,
  });
}

export function parseEvent(lines: string[], context: IntentContext): ItemDraft {
  const eventLines = lines.filter((line) => !INCIDENTAL_DATE.test(line));
  const dues = eventLines.map((line) => findDue(line, context));
  const due = findLabeledDue(eventLines, EVENT_DATE_LABEL, hasDate, context) ?? dues.find(hasDate);
  const isEventTime = (candidate: DuePhrase): boolean =>
    hasTime(candidate) && (!hasDate(candidate) || candidate.date === due?.date);
  const timeDue =
    findLabeledDue(eventLines, EVENT_TIME_LABEL, isEventTime, context) ?? dues.find(isEventTime);
  const name = findDocumentName(lines);
  return createItemDraft({
    type: 'event',
    title: removeSpans(name, findDue(name, context).spans) || name,
    dueDate: due?.date ?? null,
    dueTime: due?.time ?? timeDue?.time ?? null,
    hasUnresolvedDate: !due,
  });
}
