import { CARDINAL_WORD, HOUR_WORD, parseNumberPhrase } from './numbers';
import { createPattern } from './pattern';

export interface ClockTime {
  /** May be out of range, which makes the phrase unresolved. */
  hour: number;
  minute: number;
  /** False when `hour` may still mean either AM or PM. */
  hasMeridiem: boolean;
}

export const HOUR = String.raw`(?:\d{1,2}|${HOUR_WORD})`;
export const MERIDIEM = String.raw`(?:[ap]\.? ?m\b\.?|[ap]\b)`;
export const O_CLOCK = "o'? ?clock";
/** Matches "7", "730", "7:30", "7.30", "7 30", "seven thirty" and "seven oh five". */
export const CLOCK = String.raw`(?:\d{1,2}(?::\d\d(?::\d\d)?|[. ]?[0-5]\d)?|${HOUR_WORD}(?:[- ](?:(?:oh?|zero)[- ])?${CARDINAL_WORD})?)`;

const DIGIT_CLOCK = /^(\d{1,2}?)(?:[:. h]?(\d\d))?(?!\d)/i;
const WORD_CLOCK = createPattern`^(${HOUR_WORD})(.*)`;
const MERIDIEM_SUFFIX = /[\d h]([ap])(?:\.? ?m\.?)?$/i;

/** `text` is "noon", "midnight", or a CLOCK with an optional MERIDIEM at its end. */
export function parseClockTime(text: string): ClockTime {
  if (/noon|midday/i.test(text)) return { hour: 12, minute: 0, hasMeridiem: true };
  if (/midnight/i.test(text)) return { hour: 24, minute: 0, hasMeridiem: true };

  const [, hourText = '', minuteText = ''] = DIGIT_CLOCK.exec(text) ?? WORD_CLOCK.exec(text) ?? [];
  const hour = parseNumberPhrase(hourText);
  const minute = parseNumberPhrase(minuteText);
  const meridiem = MERIDIEM_SUFFIX.exec(text)?.[1]?.toLowerCase();
  if (meridiem && hour <= 12)
    return { hour: (hour % 12) + (meridiem === 'p' ? 12 : 0), minute, hasMeridiem: true };
  return { hour, minute, hasMeridiem: hour > 12 || hourText.startsWith('0') };
}

export function getMinuteOfDay({ hour, minute }: ClockTime): number {
  return hour * 60 + minute;
}

/** 24:00 is valid: it is the midnight that ends a day. */
export function isValidClockTime(time: ClockTime): boolean {
  return time.minute < 60 && getMinuteOfDay(time) <= 24 * 60;
}
