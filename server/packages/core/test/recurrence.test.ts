import { expect, it } from 'vitest';
import {
  getCalendarDate,
  getWallClockTime,
  listRoutineDates,
  toInstant,
  type RecurrenceRule,
} from '../src';

function createRule(overrides: Partial<RecurrenceRule>): RecurrenceRule {
  return {
    freq: 'daily',
    days: [],
    interval: 1,
    startDate: '2027-01-01',
    time: null,
    ...overrides,
  };
}

function listDates(overrides: Partial<RecurrenceRule>, endDate: string) {
  return listRoutineDates(
    { routineRule: createRule(overrides), routineRuleHistory: [] },
    '2026-12-01',
    endDate,
  );
}

it('clamps the 31st to the end of each month without drifting', () => {
  const dates = listDates({ freq: 'monthly', days: [31] }, '2027-04-30');

  expect(dates).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
});

it('clamps several month-end days to one leap day', () => {
  const dates = listDates(
    { freq: 'monthly', days: [30, 31], startDate: '2028-02-01' },
    '2028-02-29',
  );

  expect(dates).toEqual(['2028-02-29']);
});

it.each<[Partial<RecurrenceRule>, string, string[]]>([
  [{ freq: 'daily', interval: 3 }, '2027-01-08', ['2027-01-01', '2027-01-04', '2027-01-07']],
  [
    { freq: 'weekly', interval: 2, days: [1, 5] },
    '2027-01-20',
    ['2027-01-01', '2027-01-11', '2027-01-15'],
  ],
  [{ freq: 'monthly', interval: 2, days: [15] }, '2027-04-30', ['2027-01-15', '2027-03-15']],
])('counts the interval of %j from the start date', (rule, endDate, expectedDates) => {
  expect(listDates(rule, endDate)).toEqual(expectedDates);
});

it('keeps past days under the rule that governed them', () => {
  const schedule = {
    routineRule: createRule({ freq: 'weekly', days: [3] }),
    routineRuleHistory: [{ ...createRule({ freq: 'daily' }), endDate: '2027-01-02' }],
  };

  const dates = listRoutineDates(schedule, '2027-01-01', '2027-01-08');

  expect(dates).toEqual(['2027-01-01', '2027-01-02', '2027-01-06']);
});

it.each([
  ['Pacific/Auckland', '2027-04-03', '2027-04-04', '2027-04-05'],
  ['Pacific/Auckland', '2027-09-25', '2027-09-26', '2027-09-27'],
  ['America/Santiago', '2027-04-03', '2027-04-04', '2027-04-05'],
  ['America/Santiago', '2027-09-04', '2027-09-05', '2027-09-06'],
])(
  'advances one calendar day over the clock change in %s after %s',
  (timeZone, ...expectedDates) => {
    const instants = listDates({ startDate: expectedDates[0] }, expectedDates[2]).map((date) =>
      toInstant(date, '23:30', timeZone),
    );

    expect(
      instants.map(
        (instant) => `${getCalendarDate(instant, timeZone)} ${getWallClockTime(instant, timeZone)}`,
      ),
    ).toEqual(expectedDates.map((date) => `${date} 23:30`));
  },
);
