import type { CalendarDate } from '@dayleaf/core';
import ICAL from 'ical.js';
import type { SourceDate, SourceItem } from '../sourceContent';
import {
  isKnownTimeZone,
  parseIsoDate,
  readIsoDate,
  resolveTimeZone,
  toTimestamp,
} from '../sourceDates';
import type { ImportContext } from '../types';
import { getParameter, getText } from './calendarEntries';

/** Matches the end of ids such as "/mozilla.org/20050126_1/Europe/Berlin" too. */
const IANA_NAME =
  /(?:Africa|America|Antarctica|Asia|Atlantic|Australia|Etc|Europe|Indian|Pacific)\/[\w/+-]+$/;

export interface CalendarContext extends ImportContext {
  /** The file's VTIMEZONE definitions. */
  zonesById: Map<string, ICAL.Timezone>;
}

/** ical.js lists every transition of a zone, which never finishes for a rule that repeats by the second. */
export function hasYearlyTransitions(zoneComponent: ICAL.Component): boolean {
  return zoneComponent
    .getAllSubcomponents()
    .flatMap((observance) => observance.getAllProperties('rrule'))
    .every((rule) => rule.toICALString().includes('FREQ=YEARLY'));
}

function parseInDefinedZone(text: string, zone: ICAL.Timezone): SourceDate | null {
  const wallClock = parseIsoDate(text, 'UTC');
  if (!wallClock) return null;
  const time = wallClock.dueAt.slice(11, 19);
  const getInstantOn = (date: CalendarDate): Date => {
    const offsetSeconds = zone.utcOffset(ICAL.Time.fromDateTimeString(`${date}T${time}`));
    return new Date(Date.parse(`${date}T${time}Z`) - offsetSeconds * 1000);
  };
  try {
    const dueAt = toTimestamp(getInstantOn(wallClock.date).getTime());
    return dueAt === null ? null : { ...wallClock, dueAt, getInstantOn };
  } catch {
    // The definition is malformed, which the caller reports as an unknown zone.
    return null;
  }
}

/**
 * Reads a DATE or DATE-TIME property. An IANA zone follows the device's zone data, since files
 * often define only some years of it. Any other zone follows its VTIMEZONE, and a floating time
 * is in the device's zone.
 */
export function readCalendarDate(
  item: SourceItem,
  component: ICAL.Component,
  propertyName: string,
  context: CalendarContext,
): SourceDate | null {
  // ical.js writes a date that lacks VALUE=DATE as "2022-01-01T::", and likewise missing seconds.
  const text = getText(component, propertyName).replace(/T?:+(Z?)$/, '$1');
  const zoneId = getParameter(component.getFirstProperty(propertyName), 'tzid');
  if (text.endsWith('Z')) return readIsoDate(item, 'Date', text, 'UTC');
  if (!text.includes('T')) return readIsoDate(item, 'Date', text, context.timeZone);

  const ianaName = IANA_NAME.exec(zoneId)?.[0];
  if (ianaName && isKnownTimeZone(ianaName)) return readIsoDate(item, 'Date', text, ianaName);
  const definedZone = context.zonesById.get(zoneId);
  return (
    (definedZone && parseInDefinedZone(text, definedZone)) ??
    readIsoDate(item, 'Date', text, resolveTimeZone(item, zoneId, context.timeZone))
  );
}
