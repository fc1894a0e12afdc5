import { MAX_RECORD_NUMBER, normalizeNumerals, parseNumber } from './parse-number';
import { sumDecimals } from './sums';

const AMOUNT = String.raw`([\d.,]+) ?`;
const CONNECTOR = String.raw`\.?(?:,? (?:and )?)?`;

// Each pattern captures hours, minutes and seconds, in that order.
const DURATION_PATTERNS = [
  /^(\d+):([0-5]\d)(?::([0-5]\d))?$/,
  new RegExp(
    `^(?:${AMOUNT}(?:hours?|hrs?|h)${CONNECTOR})?` +
      // A last amount without a unit is minutes, as in "90" and "1h30".
      `(?:${AMOUNT}(?:minutes?|mins?|m|$)${CONNECTOR})?` +
      `(?:${AMOUNT}(?:seconds?|secs?|s))?$`,
  ),
];
const MINUTES_PER_UNIT = [60, 1, 1 / 60];

/** Returns the minutes in "90", "1:30", "1:30:15", "1h 30m" or "1.5 hours", or null for anything else. */
export function parseDuration(text: string, locale: string): number | null {
  const normalizedText = normalizeNumerals(text).trim().toLowerCase().replace(/\s+/g, ' ');
  if (normalizedText === '') return null;
  const match = DURATION_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean);
  if (!match) return null;

  const partMinutes: number[] = [];
  for (const [index, minutesPerUnit] of MINUTES_PER_UNIT.entries()) {
    const amount = parseNumber(match[index + 1] ?? '0', locale);
    if (amount === null) return null;
    partMinutes.push(amount * minutesPerUnit);
  }
  const minutes = sumDecimals(partMinutes);
  return minutes <= MAX_RECORD_NUMBER ? minutes : null;
}
