/** Keeps every value, and any realistic sum of values, exact to the unit in a double. */
export const MAX_RECORD_NUMBER = 1e12;

// Each block starts at a multiple of 16, so a digit's value is its code point modulo 16.
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const SPACE_OR_APOSTROPHE_GROUPING = /(\d)[ '’\u066c](?=\d{3}(?!\d))/g;
// Groups of two digits occur in the Indian system: 12,34,567.
const GROUPED_NUMBER = /^-?[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3}(?:(?!\1)[.,]\d*)?$/;
const PLAIN_NUMBER = /^-?(?:\d+(?:\.\d*)?|\.\d+)$/;

/** Converts other scripts' digits, separators and minus signs to ASCII. */
export function normalizeNumerals(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[−–]/g, '-');
}

export function getDecimalSeparator(locale: string): '.' | ',' {
  return new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
}

/** "1,234" is a thousand unless the comma is the decimal separator of `locale`; "1,234.5" always is. */
function removeGrouping(text: string, locale: string): string {
  const separator = GROUPED_NUMBER.exec(text)?.[1];
  if (separator === undefined) return text;
  const isOnlySeparator = text.split(/[.,]/).length === 2;
  if (isOnlySeparator && separator === getDecimalSeparator(locale)) return text;
  return text.replaceAll(separator, '');
}

/** Parses "12", "-1.5", "1,5" and "1 234,5". Returns null for anything else, or past MAX_RECORD_NUMBER. */
export function parseNumber(text: string, locale: string): number | null {
  const compactText = normalizeNumerals(text)
    .trim()
    .replace(/^\+(?!-)/, '')
    .replace(SPACE_OR_APOSTROPHE_GROUPING, '$1');
  const plainText = removeGrouping(compactText, locale).replace(',', '.');
  if (!PLAIN_NUMBER.test(plainText)) return null;
  // Adding 0 turns -0 into 0.
  const value = Number(plainText) + 0;
  return Math.abs(value) <= MAX_RECORD_NUMBER ? value : null;
}
