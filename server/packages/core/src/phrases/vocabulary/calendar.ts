import { createAlternation } from './pattern';

export const WEEKDAY = createAlternation(`
  sunday, monday, tuesday, teusday, wednesday, wednsday, wensday, wedensday, thursday, thurday,
  thrusday, friday, firday, saturday, saterday, sun, mon, tues?, weds?, thu(?:rs?)?, fri, sat`);
export const MONTH = createAlternation(`
  jan(?:uary)?, feb(?:r?uary)?, mar(?:ch)?, apr(?:il)?, may, june?, july?, aug(?:ust)?,
  sep(?:t|tember)?, oct(?:ober)?, nov(?:ember)?, dec(?:ember)?`);
export const TOMORROW = createAlternation(
  'tomm?orr?ow?, tomorow, tomm?row, tmrw?, tmw, tmro, tomo, 2morr?ow?',
);
export const TONIGHT = createAlternation('tonight, tonite, 2nite, 2night');
export const DAY_PERIOD = createAlternation('morning, afternoon, arvo, evening, night, nite');

const WEEKDAY_PREFIXES = [/^su/i, /^m/i, /^t[ue]/i, /^w/i, /^th/i, /^f/i, /^sa/i];
const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** Returns 0 for Sunday through 6 for Saturday. `name` matches WEEKDAY. */
export function parseWeekday(name: string): number {
  return WEEKDAY_PREFIXES.findIndex((prefix) => prefix.test(name));
}

/** Returns 1 for January through 12 for December. `name` matches MONTH. */
export function parseMonth(name: string): number {
  return MONTH_PREFIXES.indexOf(name.slice(0, 3).toLowerCase()) + 1;
}

/** Returns how many weeks, months or years from the current one `text` points: 1 for "next". */
export function parsePeriodOffset(text: string): number {
  if (/after next/i.test(text)) return 2;
  if (/next|nxt|following|coming/i.test(text)) return 1;
  return /last|past|previous/i.test(text) ? -1 : 0;
}

export const DAY_PERIODS = ['morning', 'afternoon', 'evening', 'night'] as const;
export type DayPeriod = (typeof DAY_PERIODS)[number];

export function parseDayPeriod(text: string): DayPeriod | undefined {
  const normalizedText = text.toLowerCase().replace('nite', 'night').replace('arvo', 'afternoon');
  return DAY_PERIODS.find((period) => normalizedText.includes(period));
}
