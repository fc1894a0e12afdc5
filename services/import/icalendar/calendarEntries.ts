import ICAL from 'ical.js';
import { UserFacingError } from '@/shared/utils/UserFacingError';

const BOUNDARY_LINE = /^(BEGIN|END):([\w-]+)\s*$/i;
const DATE_LINE = /^(DTSTART|DTEND|DUE|COMPLETED|CREATED|RDATE|EXDATE)[;:]/i;
const DATE_VALUE = /:\d{8}/;
const CALENDAR_NAME_LINE = /^X-WR-CALNAME[^:\n]*:(.*)$/im;

/** A component directly below VCALENDAR. */
export interface CalendarEntry {
  component: ICAL.Component;
  unreadableLines: string[];
}

function parseComponent(lines: string[]): ICAL.Component | null {
  try {
    return new ICAL.Component(ICAL.parse(lines.join('\n')));
  } catch {
    return null;
  }
}

/** Undoes two common departures from RFC 5545: spaces in a rule, and separators in a date. */
function normalizeLine(line: string): string {
  if (/^RRULE:/i.test(line)) return line.replace(/\s/g, '');
  if (!DATE_LINE.test(line)) return line;
  return line
    .replace(/(\d{4})-(\d\d)-(\d\d)(?:(T\d\d):(\d\d):(\d\d)(?:\.\d+)?)?/g, '$1$2$3$4$5$6')
    .replace(': ', ':');
}

/** ical.js accepts any text as a date, and garbles it. */
function hasMalformedDate(line: string): boolean {
  return DATE_LINE.test(line) && !DATE_VALUE.test(line);
}

/** ical.js refuses a whole text for one malformed line, so such lines are set aside. */
function parseEntry(lines: string[]): CalendarEntry {
  const component = lines.some(hasMalformedDate) ? null : parseComponent(lines);
  if (component) return { component, unreadableLines: [] };
  const isReadable = (line: string): boolean =>
    BOUNDARY_LINE.test(line) ||
    (!hasMalformedDate(line) && parseComponent(['BEGIN:VEVENT', line, 'END:VEVENT']) !== null);
  return {
    component: parseComponent(lines.filter(isReadable)) ?? new ICAL.Component('unreadable'),
    unreadableLines: lines.filter((line) => !isReadable(line)),
  };
}

/** Reads the components of every calendar in `text` one at a time, so that a bad one spoils no other. */
export function parseCalendar(text: string): { name: string; entries: CalendarEntry[] } {
  const unfoldedText = text.replace(/\n{1,2}[ \t]/g, '');
  const entries: CalendarEntry[] = [];
  let entryLines: string[] = [];
  let depth = 0;
  for (const line of unfoldedText.split('\n')) {
    const [, boundary, name] = BOUNDARY_LINE.exec(line) ?? [];
    if (name?.toUpperCase() === 'VCALENDAR' || line === '') continue;
    if (boundary?.toUpperCase() === 'BEGIN') depth += 1;
    if (depth === 0) continue;
    entryLines.push(boundary ? line.trim() : normalizeLine(line));
    if (boundary?.toUpperCase() === 'END') depth -= 1;
    if (depth > 0) continue;
    entries.push(parseEntry(entryLines));
    entryLines = [];
  }
  if (depth > 0)
    throw new UserFacingError(
      'This calendar is incomplete: one of its entries never ends. Export it again.',
    );
  const name = CALENDAR_NAME_LINE.exec(unfoldedText)?.[1]
    ?.replace(/\\([,;\\])/g, '$1')
    .trim();
  return { name: name ?? '', entries };
}

/** Returns the values as jCal writes them. Unlike the typed values of ical.js, reading them never throws. */
export function getValues(property: ICAL.Property | null): string[] {
  const values: unknown[] = property?.toJSON().slice(3) ?? [];
  return values.flat().map((value) => String(value).trim());
}

/** Returns '' when `component` lacks the property. */
export function getText(component: ICAL.Component, propertyName: string): string {
  return getValues(component.getFirstProperty(propertyName)).join(',');
}

export function getParameter(property: ICAL.Property | null, parameterName: string): string {
  return String(property?.getParameter(parameterName) ?? '');
}
