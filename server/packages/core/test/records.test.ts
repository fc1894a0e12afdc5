import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  formatDuration,
  formatNumber,
  formatRecordValue,
  parseDuration,
  parseNumber,
  sumByWeek,
  sumDecimals,
} from '../src/records';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 2000 };

describe('parseNumber', () => {
  it.each([
    ['12', 'en-US', 12],
    [' -1.5 ', 'en-US', -1.5],
    ['.5', 'en-US', 0.5],
    ['1,5', 'en-US', 1.5],
    ['1,234', 'en-US', 1234],
    ['1.234', 'en-US', 1.234],
    ['0,123', 'en-US', 0.123],
    ['1,234.5', 'en-US', 1234.5],
    ['12,34,567', 'en-IN', 1234567],
    ['1,234', 'de-DE', 1.234],
    ['1.234', 'de-DE', 1234],
    ['1.234,5', 'de-DE', 1234.5],
    ['1\u202f234,5', 'fr-FR', 1234.5],
    ['１２', 'ja-JP', 12],
    ['١٢٫٥', 'ar-EG', 12.5],
  ])('reads "%s" in %s as %d', (text, locale, expected) => {
    expect(parseNumber(text, locale)).toBe(expected);
  });

  it.each(['', '-', '.', 'ten', '1.2.3', '1 2', '1e5', '0x10', 'Infinity', '9'.repeat(13)])(
    'rejects "%s"',
    (text) => {
      expect(parseNumber(text, 'en-US')).toBeNull();
    },
  );

  it('reads back what formatNumber writes', () => {
    const locales = fc.constantFrom('en-US', 'de-DE', 'de-CH', 'fr-FR', 'sv-SE', 'hi-IN');
    fc.assert(
      fc.property(fc.integer(), locales, (thousandths, locale) => {
        const value = thousandths / 1000;
        expect(parseNumber(formatNumber(value, locale), locale)).toBe(value);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseDuration', () => {
  it.each([
    '90',
    '1:30',
    '01:30:00',
    '1h 30m',
    '1H30',
    '1.5h',
    '1,5 hours',
    '90 min.',
    '1 hour and 30 minutes',
  ])('reads "%s" as 90 minutes', (text) => {
    expect(parseDuration(text, 'en-US')).toBe(90);
  });

  it('reads seconds as a fraction of a minute', () => {
    expect(parseDuration('2m 30s', 'en-US')).toBe(2.5);
  });

  it.each(['', 'h', '-5', '1:75', '1:', '30m 1h', '2 days', '1 2'])('rejects "%s"', (text) => {
    expect(parseDuration(text, 'en-US')).toBeNull();
  });

  it('returns null or finite, non-negative minutes for any text', () => {
    const nearMisses = fc.string({ unit: fc.constantFrom(...'0159:., -hms', 'min', 'and') });
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), nearMisses), (text) => {
        const minutes = parseDuration(text, 'en-US');
        return minutes === null || (Number.isFinite(minutes) && minutes >= 0);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('reads back what formatDuration writes', () => {
    fc.assert(
      fc.property(fc.nat(), (seconds) => {
        expect(parseDuration(formatDuration(seconds / 60), 'en-US')).toBeCloseTo(seconds / 60, 5);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatRecordValue', () => {
  it.each([
    ['duration', 'min', 65, '1h 5m'],
    ['duration', 'min', 0, '0m'],
    ['number', 'pages', 1420, '1,420 pages'],
    ['number', '', 2.5, '2.5'],
    ['text', '', 'Frost', 'Frost'],
  ])('formats the %s with unit "%s" and value %s as "%s"', (kind, unit, value, expected) => {
    expect(formatRecordValue({ kind, unit }, value, 'en-US')).toBe(expected);
  });
});

describe('sums', () => {
  const period = { startDate: '2026-12-28', endDate: '2027-01-11', weekStartsOn: 1 };

  it('adds 0.1 and 0.2 to 0.3', () => {
    expect(sumDecimals([0.1, 0.2])).toBe(0.3);
  });

  it('gives 0 for values that cancel out', () => {
    expect(sumDecimals([0.3, -0.1, -0.2])).toBe(0);
  });

  it('gives 0 for a week without records', () => {
    const weeks = sumByWeek([{ date: '2027-01-05', values: { km: 4 } }], ['km'], period);

    expect(weeks.map((week) => week.sums.km)).toEqual([0, 4, 0]);
  });

  it('ignores text values', () => {
    const [week] = sumByWeek([{ date: '2026-12-28', values: { km: '4' } }], ['km'], period);

    expect(week?.sums.km).toBe(0);
  });
});
