import { truncateText } from '@dayleaf/core';
import {
  createAlternation,
  createPattern,
  findFirstMatch,
  matchesAny,
} from '@dayleaf/core/phrases';

const MAX_NAME_LENGTH = 80;
const HEADER_LINE_COUNT = 8;

const STATED_NAMES = [
  /^(?:hotel|property|restaurant|event|show|what|biller|company|issued by)(?: name)?: ?(.+)/im,
  /\b(?:booking|reservation|stay|table) at ([A-Z].+?)(?: is | has | on | for |[.,!]|$)/m,
];
const COMPANY_NAME = /\b(?:ltd|limited|llc|inc|plc|gmbh)\.?$/i;
const BOILERPLATE_WORD = createPattern`^${createAlternation(`
  your, tax, booking, reservation, order, (?:e-?)?ticket, invoice, bill, statement, itinerary, and,
  receipt, boarding, pass, appointment, reminder, confirm[a-z]+, details, is, page, of, no`)}[!.]?$|\d`;
const NAMELESS_LINES = [
  /:/,
  /^(?:dear|hi|hello|thanks?|you(?:'re| are) invited|mr|mrs|ms|miss|printed|issued)\b/i,
  // A street address, and a town with its US or UK postal code.
  /^(?:\d+ |po box)/i,
  /\b(?:\d{5}|\d[A-Z]{2})$/,
];
const LETTER_SIGNATURE =
  /^dear [^]+^(?:(?:with |lots of )?love|yours.*|sincerely|(?:kind |best )?regards|best(?: wishes)?),?\n(.+)/im;

function isName(line: string): boolean {
  return (
    !matchesAny(line, NAMELESS_LINES) &&
    !line.split(' ').every((word) => BOILERPLATE_WORD.test(word))
  );
}

/** Returns who or what a document is from. */
export function findDocumentName(lines: string[]): string {
  const headerLines = lines.slice(0, HEADER_LINE_COUNT).filter(isName);
  const name =
    findFirstMatch(lines.join('\n'), STATED_NAMES)?.[1] ??
    headerLines.find((line) => COMPANY_NAME.test(line)) ??
    headerLines[0] ??
    lines[0];
  return truncateText(name ?? '', MAX_NAME_LENGTH);
}

export function findLetterSender(lines: string[]): string | undefined {
  return LETTER_SIGNATURE.exec(lines.join('\n'))?.[1];
}
