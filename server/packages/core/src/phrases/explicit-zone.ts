import { strict } from 'chrono-node/en';
import type { CalendarDate, WallClockTime } from '../calendar-date';
import { getTimeZoneOffsetMinutes, toInstant } from '../time-zone';

const ABBREVIATION =
  /^ \(?((?:utc|gmt)(?: ?[+-]\d{1,2}(?::?\d\d)?)?|[ecmp][sd]?t|bst|[cwe]es?t|ist|jst|kst|hkt|sgt|hst|ak[sd]t|a[ecw][sd]t|nz[sd]t)\b\)?/i;
const ZONE_NAME =
  /^ (?:(eastern|central|mountain|pacific)(?:(?: standard| daylight)? time|(?= on\b| to|[,.]|$))|([a-z]+(?: [a-z]+)?) time)\b/i;
const ORDINARY_WORD = /^(?:west|wet|ct|mt)$/i;
const IANA_REGIONS = ['Europe', 'America', 'Asia', 'Australia', 'Africa', 'Pacific'];
const TIME_ZONES_BY_NAME = new Map([
  ['eastern', 'America/New_York'],
  ['central', 'America/Chicago'],
  ['mountain', 'America/Denver'],
  ['pacific', 'America/Los_Angeles'],
  ['uk', 'Europe/London'],
  ['india', 'Asia/Kolkata'],
  ['japan', 'Asia/Tokyo'],
  ['korea', 'Asia/Seoul'],
]);

export interface ExplicitZone {
  /** The length of the words that name the zone. */
  length: number;
  toInstant(date: CalendarDate, time: WallClockTime): Date | null;
}

function isTimeZone(timeZone: string): boolean {
  try {
    getTimeZoneOffsetMinutes(new Date(0), timeZone);
    return true;
  } catch {
    return false;
  }
}

function findTimeZone(name: string): string | undefined {
  const city = name.replace(/\b[a-z]/g, (letter) => letter.toUpperCase()).replace(' ', '_');
  return (
    TIME_ZONES_BY_NAME.get(name) ??
    IANA_REGIONS.map((region) => `${region}/${city}`).find(isTimeZone)
  );
}

/** Reads the zone at the start of `textAfterTime`: " PST", " UTC+2", " London time". */
export function findExplicitZone(textAfterTime: string): ExplicitZone | null {
  const [abbreviationText, abbreviation = ''] = ABBREVIATION.exec(textAfterTime) ?? [];
  // "3pm CT scan" and "3pm West Street" name no zone.
  const isOrdinaryWord =
    ORDINARY_WORD.test(abbreviation) && /^ \w+ (?!on\b|to)/i.test(textAfterTime);
  if (abbreviationText && !isOrdinaryWord) {
    return {
      length: abbreviationText.length,
      toInstant: (date, time) =>
        strict.parseDate(`${date} ${time} ${abbreviation.toUpperCase().replace(' ', '')}`),
    };
  }

  const [nameText, regionName, cityName = ''] = ZONE_NAME.exec(textAfterTime) ?? [];
  const timeZone = nameText && findTimeZone((regionName ?? cityName).toLowerCase());
  if (!nameText || !timeZone) return null;
  return { length: nameText.length, toInstant: (date, time) => toInstant(date, time, timeZone) };
}
