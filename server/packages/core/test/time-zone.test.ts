import { expect, it } from 'vitest';
import {
  getCalendarDate,
  getInstantRange,
  getTimeZoneOffsetMinutes,
  getWallClockTime,
  toInstant,
} from '../src';

it.each([
  ['an ordinary time', '2027-01-08', '17:00', 'America/New_York', '2027-01-08T22:00:00.000Z'],
  ['a 45-minute offset', '2027-01-08', '00:00', 'Asia/Kathmandu', '2027-01-07T18:15:00.000Z'],
  ['a skipped time', '2027-03-14', '02:30', 'America/New_York', '2027-03-14T07:30:00.000Z'],
  ['a repeated time', '2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30:00.000Z'],
  ['a skipped midnight', '2027-09-05', '00:00', 'America/Santiago', '2027-09-05T04:00:00.000Z'],
])('toInstant resolves %s', (_description, date, time, timeZone, expected) => {
  expect(toInstant(date, time, timeZone).toISOString()).toBe(expected);
});

it('reads the hour after midnight on its own date', () => {
  const instant = '2027-01-07T15:30:00Z';

  expect([getCalendarDate(instant, 'Asia/Seoul'), getWallClockTime(instant, 'Asia/Seoul')]).toEqual(
    ['2027-01-08', '00:30'],
  );
});

it('returns an offset in whole minutes for an instant with seconds', () => {
  expect(getTimeZoneOffsetMinutes(new Date('2027-07-01T12:00:59.500Z'), 'America/St_Johns')).toBe(
    -150,
  );
});

it('bounds a day of 25 hours', () => {
  expect(getInstantRange('2027-11-07', '2027-11-07', 'America/New_York')).toEqual({
    startAt: '2027-11-07T04:00:00.000Z',
    endAt: '2027-11-08T05:00:00.000Z',
  });
});
