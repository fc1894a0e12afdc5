import { addCalendarDays, type CalendarDate } from '@dayleaf/core';
import { createPattern, matchesAny } from '@dayleaf/core/phrases';
import type { ItemDraft } from '../../card-schemas';
import { createItemDraft } from '../../cards';
import { findDocumentName } from './document-name';
import type { PrintedDate } from './printed-dates';

const BILL =
  /\b(?:invoice|bill|(?:amount|balance|total|payment) (?:due|payable|owed)|please pay|pay by)\b/i;
const SETTLED_WORDINGS = [
  /\b(?:paid in full|status:? paid|no payment (?:is )?(?:due|needed))\b/i,
  /^paid$/im,
  /\bdue:? ?\D?0[.,]00\b/i,
];
const OTHER_CHARGE = /\b(?:last|previous|late fee|minimum)\b/i;
const DUE_DATE_LABEL = /\b(?:due|pay(?:able)?\b.*\b(?:by|before|on))\b/i;
const ISSUE_DATE_LABEL = /\b(?:date|issued)\b/i;
const PAYMENT_TERMS = /\b(?:net (\d{1,3})(?![.,]?\d)|(?:due|pay\w*) (?:with)?in (\d{1,3}) days)/i;

const CURRENCY = String.raw`(?:[$€£¥₩₹]|\b(?:USD|EUR|GBP|CAD|AUD|CHF))`;
const NUMBER = String.raw`\d+(?:[.,]\d+)*`;
// The lookahead keeps the year in "01/28/2027 $132.48" from taking the symbol.
const AMOUNT = createPattern`${CURRENCY} ?${NUMBER}|\b${NUMBER} ?${CURRENCY}(?! ?\d)`;
// The first label that has an amount decides.
const AMOUNT_LABELS = [/\b(?:due|payable|owed|pay)\b/i, /\b(?:total|balance)\b/i];

function findDueDate(text: string, dates: PrintedDate[]): CalendarDate | null {
  const due = dates.find(({ label }) => DUE_DATE_LABEL.test(label) && !OTHER_CHARGE.test(label));
  if (due) return due.date;
  const [, netDays, dayCount = netDays] = PAYMENT_TERMS.exec(text) ?? [];
  const issue = dates.find(({ label }) => ISSUE_DATE_LABEL.test(label));
  return issue && dayCount ? addCalendarDays(issue.date, Number(dayCount)) : null;
}

/** An amount is on the line of its label, or on the next. */
function findAmount(lines: string[]): string | undefined {
  const chargeLines = lines.filter((line) => !OTHER_CHARGE.test(line));
  return AMOUNT_LABELS.flatMap((label) =>
    chargeLines.map((line, index) =>
      label.test(line) ? AMOUNT.exec(`${line} ${chargeLines[index + 1] ?? ''}`)?.[0] : undefined,
    ),
  ).find(Boolean);
}

/** Returns a reminder to pay, or undefined unless `lines` are an unpaid bill. */
export function parseBill(lines: string[], dates: PrintedDate[]): ItemDraft | undefined {
  const text = lines.join('\n');
  if (!BILL.test(text) || matchesAny(text, SETTLED_WORDINGS)) return undefined;
  const dueDate = findDueDate(text, dates);
  const amount = findAmount(lines);
  if (!dueDate && !amount) return undefined;
  return createItemDraft({
    type: 'reminder',
    title: `Pay ${findDocumentName(lines)}${amount ? ` (${amount})` : ''}`,
    dueDate,
    hasUnresolvedDate: !dueDate,
  });
}
