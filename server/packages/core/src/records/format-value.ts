import { MAX_FRACTION_DIGITS } from './sums';

// Constructing a formatter costs far more than using one, above all on Hermes.
const formattersByLocale = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, locale: string): string {
  const formatter =
    formattersByLocale.get(locale) ??
    new Intl.NumberFormat(locale, { maximumFractionDigits: MAX_FRACTION_DIGITS });
  formattersByLocale.set(locale, formatter);
  return formatter.format(value);
}

/** Returns "45m", "2h" or "1h 5m 30s", which `parseDuration` reads back. */
export function formatDuration(minutes: number): string {
  const totalSeconds = Math.round(Math.abs(minutes) * 60);
  const parts = [
    { amount: Math.floor(totalSeconds / 3600), unit: 'h' },
    { amount: Math.floor(totalSeconds / 60) % 60, unit: 'm' },
    { amount: totalSeconds % 60, unit: 's' },
  ].filter(({ amount }) => amount > 0);
  if (parts.length === 0) return '0m';
  return (minutes < 0 ? '-' : '') + parts.map(({ amount, unit }) => `${amount}${unit}`).join(' ');
}

/** Returns a value with its unit: "142 pages", "1h 5m", or text as it is. */
export function formatRecordValue(
  field: { kind: string; unit: string },
  value: number | string,
  locale: string,
): string {
  if (typeof value === 'string') return value;
  if (field.kind === 'duration') return formatDuration(value);
  return `${formatNumber(value, locale)} ${field.unit}`.trim();
}
