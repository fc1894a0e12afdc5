import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseItemPhrase } from '../../src';
import { OPTIONS } from './options';

const SEED = 20_270_310;
const WORDS = `at on in by the of to from and next last this every other after before ago end half
  quarter past a an one twenty first 0 1 5 12 13 24 31 99 2027 9999 999999 0th 3rd 31st 1/2 1/0 2/30
  1.5 0:00 24:00 99:99 9999-99-99 2027-03-14T02:30 am pm h day days week months years business hours
  mon friday weekend feb may today tomorrow tonight night noon midnight easter eod pst utc+99 london
  time remind me #tag !!! , - ( ) " 💡 \ud83d \uffff`.split(/\s+/);

const phraseArbitrary = fc
  .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 8 })
  .map((words) => words.join(' '));

function expectValidFields(text: string) {
  const { dueDate, dueTime, routineRule } = parseItemPhrase(text, OPTIONS);
  expect(dueDate ?? '2027-01-01').toMatch(/^[12]\d{3}-\d\d-\d\d$/);
  expect(dueTime ?? '00:00').toMatch(/^(?:[01]\d|2[0-3]):[0-5]\d$/);
  expect(routineRule?.interval ?? 1).toBeGreaterThan(0);
}

it('returns valid fields for any mix of date words', () => {
  fc.assert(fc.property(phraseArbitrary, expectValidFields), { seed: SEED, numRuns: 5000 });
});

it('returns valid fields for arbitrary Unicode', () => {
  fc.assert(fc.property(fc.string({ unit: 'binary' }), expectValidFields), { seed: SEED });
});

// A pattern that backtracks exponentially would exceed the test's timeout.
it('finishes on 10,000 characters of repeated date words', () => {
  const longPhraseArbitrary = phraseArbitrary.map((phrase) => ''.padEnd(10_000, `${phrase} `));

  fc.assert(fc.property(longPhraseArbitrary, expectValidFields), { seed: SEED, numRuns: 25 });
});
