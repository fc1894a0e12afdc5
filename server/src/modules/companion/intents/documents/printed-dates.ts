import { addCalendarDays, toUtcMidnight, type CalendarDate } from '@dayleaf/core';
import {
  createAlternation,
  createPattern,
  createWordPattern,
  findAllMatches,
  findDates,
  MONTH,
} from '@dayleaf/core/phrases';
import type { IntentContext } from '../intent';

export interface PrintedDate {
  date: CalendarDate;
  /** The words that say what the date is: its column heading, or the start of its sentence. */
  label: string;
  lineIndex: number;
}

// A date without a year that passed this recently is not next year's: the bill is overdue.
const MAX_DOCUMENT_AGE_DAYS = 60;
// "Sunday" and "within 30 days" count from when the document was written, and not from today.
const ABSOLUTE_DATE = createPattern`\d[-./]\d|\d.*\b${MONTH}\b|\b${MONTH}\b.*\d`;
const DATE_HEADING = createWordPattern`${createAlternation(`
  date of [a-z]+, (?:[a-z-]+ )?date(?: due(?! date))?, check[- ]?(?:in|out), arriv[a-z]+, depart[a-z]*,
  outbound, return, issued, when, pay by, (?<!amount |total |balance )due`)}`;

/** Returns each date in `lines`, in reading order. */
export function listPrintedDates(lines: string[], context: IntentContext): PrintedDate[] {
  const referenceTime = toUtcMidnight(addCalendarDays(context.today, -MAX_DOCUMENT_AGE_DAYS));
  return lines.flatMap((line, lineIndex) => {
    const previousLine = lines[lineIndex - 1] ?? '';
    const headings = /\d/.test(previousLine) ? [] : findAllMatches(previousLine, DATE_HEADING);
    const dates = findDates(line, { ...context, referenceTime }).filter(({ start, end }) =>
      ABSOLUTE_DATE.test(line.slice(start, end)),
    );
    return dates.map(({ date, end }, index) => {
      const sentence =
        line
          .slice(dates[index - 1]?.end ?? 0, end)
          .split(/(?<=\w{5})\. /)
          .at(-1) ?? '';
      const heading = DATE_HEADING.test(sentence) ? undefined : headings[index]?.[0];
      return { date, label: heading ?? sentence, lineIndex };
    });
  });
}
