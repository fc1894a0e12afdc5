import { describe, expect, it } from 'vitest';
import { parseItemPhrase } from '../../src';
import { OPTIONS } from './options';

const DATES = [
  ['today', '2027-03-10'],
  ['tmr', '2027-03-11'],
  ['day after tomorrow', '2027-03-12'],
  ['on Friday', '2027-03-12'],
  ['weds', '2027-03-17'],
  ['wendsday', '2027-03-17'],
  ['sat', '2027-03-13'],
  ['this Wednesday', '2027-03-10'],
  ['next Friday', '2027-03-19'],
  ['last Friday', '2027-03-05'],
  ['the Monday after next', '2027-03-22'],
  ['next week on Tuesday', '2027-03-16'],
  ['Friday in two weeks', '2027-03-26'],
  ['3 Fridays from now', '2027-03-26'],
  ['a week on Friday', '2027-03-19'],
  ['this weekend', '2027-03-13'],
  ['next week', '2027-03-15'],
  ['by Sept. 9th', '2027-09-09'],
  ['Saturday 12 June', '2027-06-12'],
  ['Jan 2', '2028-01-02'],
  ['on the thirty-first of May', '2027-05-31'],
  ['July 13-15', '2027-07-13'],
  ['on the 5th', '2027-04-05'],
  ['Tue the 16th', '2027-03-16'],
  ['the 2nd of next month', '2027-04-02'],
  ['second Sunday in April', '2027-04-11'],
  ['6/21', '2027-06-21'],
  ['21.06.2028', '2028-06-21'],
  ['2027-11-03', '2027-11-03'],
  ['3-Nov-2027', '2027-11-03'],
  ['in 10 days', '2027-03-20'],
  ['in a couple of weeks', '2027-03-24'],
  ['within 3 business days', '2027-03-15'],
  ['six months from now', '2027-09-10'],
  ['3 days after tomorrow', '2027-03-14'],
  ['by the end of next month', '2027-04-30'],
  ['end of Q2', '2027-06-30'],
  ['mid-May', '2027-05-15'],
  ['EOW', '2027-03-12'],
  ['on Easter Monday', '2027-03-29'],
  ['a week before Thanksgiving', '2027-11-18'],
  ['New Year’s Eve', '2027-12-31'],
];

const TIMES = [
  ['at 4', '2027-03-10', '16:00'],
  ['at 8', '2027-03-10', '20:00'],
  ['9am', '2027-03-11', '09:00'],
  ['tomorrow at 8', '2027-03-11', '08:00'],
  ['Friday 6p', '2027-03-12', '18:00'],
  ['at 6.30 on Monday', '2027-03-15', '18:30'],
  ['19:05', '2027-03-10', '19:05'],
  ['Sunday 8h15', '2027-03-14', '08:15'],
  ['at 0745 tomorrow', '2027-03-11', '07:45'],
  ['at eleven fifteen', '2027-03-10', '11:15'],
  ['at half three', '2027-03-10', '15:30'],
  ['at quarter to one', '2027-03-10', '12:45'],
  ['at five to nine tomorrow morning', '2027-03-11', '08:55'],
  ['7 tonight', '2027-03-10', '19:00'],
  ['tonight at 1', '2027-03-11', '01:00'],
  ['by midnight', '2027-03-11', '00:00'],
  ['Friday evening', '2027-03-12', '18:00'],
  ['tomorrow morning 6', '2027-03-11', '06:00'],
  ['EOD Friday', '2027-03-12', '23:59'],
  ['tomorrow 11-1pm', '2027-03-11', '11:00'],
  ['Friday between 7 and 9pm', '2027-03-12', '19:00'],
  ['in 20 mins', '2027-03-10', '10:20'],
  ['in an hour and a half', '2027-03-10', '11:30'],
  ['in 1h15', '2027-03-10', '11:15'],
  ['2 hours before 5pm', '2027-03-10', '15:00'],
  ['90 minutes after Friday 11pm', '2027-03-13', '00:30'],
  ['at 3pm PST', '2027-03-10', '18:00'],
  ['March 20 at 4pm London time', '2027-03-20', '12:00'],
];

describe.each([
  ['after the title', (words: string) => `Call Ines ${words}`],
  ['before the title', (words: string) => `${words} call Ines`],
  [
    'in lower case with extra spaces',
    (words: string) => ` Call Ines ${words.toLowerCase()} `.replaceAll(' ', '  '),
  ],
])('%s', (_name, createPhrase) => {
  it.each(DATES)('reads "%s" as %s', (words, dueDate) => {
    expect(parseItemPhrase(createPhrase(words), OPTIONS)).toMatchObject({
      title: 'Call Ines',
      dueDate,
      dueTime: null,
    });
  });

  it.each(TIMES)('reads "%s" as %s %s', (words, dueDate, dueTime) => {
    expect(parseItemPhrase(createPhrase(words), OPTIONS)).toMatchObject({
      title: 'Call Ines',
      dueDate,
      dueTime,
    });
  });
});

it.each([
  'Email August about the lease',
  'Sit in the sun',
  'Research sat nav options',
  'Watch Saturday Night Live',
  'Watch 28 Days Later',
  'Black Friday deals',
  'Buy Easter eggs',
  'Read today’s paper',
  'Clean the 2nd bedroom',
  'Plan Ines’s 30th',
  'Order 3/4 inch screws',
  'Update to version 3.11.24',
  'Meet at 5 Main Street',
  'Bake at 350',
  'Book room 4a',
  'Read pages 10-20',
  'Fix the night light',
  'Do a 20 minute workout',
  'Cancel the monthly subscription',
  'Plan the end of year party',
  'Read https://example.com/2027/03/12',
  'Play "See You Tomorrow"',
])('finds no date in "%s"', (title) => {
  expect(parseItemPhrase(title, OPTIONS)).toMatchObject({
    title,
    dueDate: null,
    hasUnresolvedDate: false,
  });
});

it.each([
  'April 31',
  '2027-02-30',
  '13/45/2027',
  'on the 32nd',
  'at 25:00',
  'this snarkday',
  'Monday the 11th',
  'Monday, March 12',
  'in 2-3 days',
  'by the end of summer',
])('leaves "%s" unresolved', (words) => {
  expect(parseItemPhrase(`Call Ines ${words}`, OPTIONS)).toMatchObject({
    dueDate: null,
    hasUnresolvedDate: true,
  });
});

it('orders a numeric date by the locale', () => {
  expect(parseItemPhrase('Call Ines 4/5', { ...OPTIONS, locale: 'en-GB' }).dueDate).toBe(
    '2027-05-04',
  );
});

it('takes today from the time zone', () => {
  expect(
    parseItemPhrase('Call Ines today', { ...OPTIONS, timeZone: 'Pacific/Auckland' }).dueDate,
  ).toBe('2027-03-11');
});

it('counts hours as elapsed time across a daylight saving change', () => {
  expect(parseItemPhrase('Call Ines in 96 hours', OPTIONS)).toMatchObject({
    dueDate: '2027-03-14',
    dueTime: '11:00',
  });
});

it('clamps a month offset to the end of a shorter month', () => {
  const options = { ...OPTIONS, referenceTime: '2027-01-31T15:00:00Z' };

  expect(parseItemPhrase('Call Ines in a month', options).dueDate).toBe('2027-02-28');
});

it('tells AM from PM by the subject', () => {
  expect(parseItemPhrase('Dinner tomorrow at 8', OPTIONS).dueTime).toBe('20:00');
});

it('keeps a date that belongs to the subject in the title', () => {
  expect(parseItemPhrase('Book a table for Saturday tomorrow', OPTIONS)).toMatchObject({
    title: 'Book a table for Saturday',
    dueDate: '2027-03-11',
  });
});
