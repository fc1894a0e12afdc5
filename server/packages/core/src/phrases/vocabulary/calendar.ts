import { createAlternation } from './pattern';

const MISSPELLED_WEEKDAY = '(?:t[ue]{1,2}se?|we[dens]{2,6}|th[urse]{2,4}|fir|sat[uer]{1,3})day';
export const WEEKDAY = createAlternation(`
  sunday, monday, tuesday, wednesday, thursday, friday, saturday, ${MISSPELLED_WEEKDAY},
  sun, mon, tues?, weds?, thu(?:rs?)?, fri, sat`);
export const MONTH = createAlternation(`
  jan(?:uary)?, feb(?:r?uary)?, mar(?:ch)?, apr(?:il)?, may, june?, july?, aug(?:ust)?,
  sep(?:t|tember)?, oct(?:ober)?, nov(?:ember)?, dec(?:ember)?`);
export const TOMORROW = createAlternation(
  'tomm?orr?ow?, tomm?row, tmrw?, tmw, tmro, tomoz?, 2morr?ow?',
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

const DAY_PERIOD_PATTERNS: Record<DayPeriod, RegExp> = {
  morning: /morning/i,
  afternoon: /afternoon|arvo/i,
  evening: /evening/i,
  night: /(?<!fort)night|nite/i,
};

export function parseDayPeriod(text: string): DayPeriod | undefined {
  return DAY_PERIODS.find((period) => DAY_PERIOD_PATTERNS[period].test(text));
}
