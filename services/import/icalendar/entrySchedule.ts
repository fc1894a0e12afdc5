import { addCalendarDays } from '@dayleaf/core';
import type ICAL from 'ical.js';
import { applyRecurrence } from '../routineSchedule';
import { addDetail, type SourceDate, type SourceItem } from '../sourceContent';
import {
  addIsoDuration,
  createAllDayDate,
  createTimedDate,
  describeDate,
  parseIsoDate,
} from '../sourceDates';
import { readCalendarDate, type CalendarContext } from './calendarDates';
import { getParameter, getText, getValues } from './calendarEntries';

interface Period {
  start: SourceDate | null;
  end: SourceDate | null;
}

function getEndAfterDuration(
  start: SourceDate | null,
  duration: string,
  timeZone: string,
): SourceDate | null {
  if (!start || duration === '') return null;
  // Adding in UTC keeps a change of daylight saving from shortening a range of days.
  const endAt = addIsoDuration({ ...start, allDay: false }, duration);
  if (!endAt) return null;
  return start.allDay
    ? createAllDayDate(endAt.slice(0, 10), timeZone)
    : createTimedDate(Date.parse(endAt), timeZone);
}

function readPeriod(item: SourceItem, component: ICAL.Component, context: CalendarContext): Period {
  const start = readCalendarDate(item, component, 'dtstart', context);
  const end =
    readCalendarDate(item, component, item.type === 'todo' ? 'due' : 'dtend', context) ??
    getEndAfterDuration(start, getText(component, 'duration'), context.timeZone);
  return { start, end };
}

/** A to-do is dated by its end and an event by its start. The other date goes to the body. */
function applyPeriod(
  item: SourceItem,
  { start, end }: Period,
  endLabel: string,
  timeZone: string,
): void {
  item.due = item.type === 'todo' ? (end ?? start) : (start ?? end);
  if (!start || !end || start.dueAt === end.dueAt) return;
  if (item.type === 'todo')
    return addDetail(item, 'Starts', describeDate(start, timeZone), 'secondDate');
  // The end of an all-day event is the day after its last.
  const inclusiveEnd = end.allDay ? createAllDayDate(addCalendarDays(end.date, -1), timeZone) : end;
  if (inclusiveEnd.dueAt > start.dueAt)
    addDetail(item, endLabel, describeDate(inclusiveEnd, timeZone), 'secondDate');
}

function applyAlarm(
  item: SourceItem,
  alarm: ICAL.Component,
  { start, end }: Period,
  context: CalendarContext,
): void {
  // Apple writes "no alarm", and an alarm at a location, with a placeholder trigger in 1976.
  if (getText(alarm, 'action').toUpperCase() === 'NONE') return;
  const proximity = getText(alarm, 'x-apple-proximity') || getText(alarm, 'proximity');
  if (proximity)
    return addDetail(item, 'Location alarm', proximity.toLowerCase(), 'unreadableValue');

  const trigger = getText(alarm, 'trigger');
  const isFromEnd =
    getParameter(alarm.getFirstProperty('trigger'), 'related').toUpperCase() === 'END';
  const alarmAt = /^\d{4}-/.test(trigger)
    ? readCalendarDate(item, alarm, 'trigger', context)?.dueAt
    : addIsoDuration(isFromEnd ? (end ?? start) : (start ?? end), trigger);
  if (alarmAt) item.alarmTimes.push(alarmAt);
  else addDetail(item, 'Alarm', trigger, 'unreadableValue');
}

function listRules(component: ICAL.Component, propertyName: 'rrule' | 'exrule'): string[] {
  return component
    .getAllProperties(propertyName)
    .map((rule) => rule.toICALString().replace(/^[^:]*:/, ''));
}

function describeDateList(component: ICAL.Component, propertyName: 'rdate' | 'exdate'): string {
  const descriptions = component
    .getAllProperties(propertyName)
    .flatMap(getValues)
    .map((value) => {
      const date = parseIsoDate(value.slice(0, 10), 'UTC');
      return date ? describeDate(date, 'UTC') : value;
    });
  return descriptions.join('; ');
}

function applySeries(item: SourceItem, component: ICAL.Component, context: CalendarContext): void {
  const [rule = '', ...otherRules] = listRules(component, 'rrule');
  if (component.hasProperty('recurrence-id')) {
    // Some apps repeat the rule of the series in each changed occurrence.
    addDetail(item, 'Part of a series', rule);
    item.warningKinds.push('changedOccurrence');
  } else {
    applyRecurrence(item, rule, context);
  }
  const warningKind = item.routineRule ? 'simplifiedRecurrence' : 'unsupportedRecurrence';
  addDetail(item, 'Also repeats', otherRules.join(' and '), warningKind);
  addDetail(item, 'Also on', describeDateList(component, 'rdate'), warningKind);
  addDetail(item, 'Except', listRules(component, 'exrule').join(' and '), warningKind);
  addDetail(
    item,
    'Except on',
    describeDateList(component, 'exdate'),
    item.routineRule && warningKind,
  );
}

/** Sets the date, alarms and recurrence of `item`, whose status must already be set. */
export function applySchedule(
  item: SourceItem,
  component: ICAL.Component,
  context: CalendarContext,
): void {
  const period = readPeriod(item, component, context);
  const endLabel = component.hasProperty('rrule') ? 'First occurrence ends' : 'Ends';
  applyPeriod(item, period, endLabel, context.timeZone);
  for (const alarm of component.getAllSubcomponents('valarm'))
    applyAlarm(item, alarm, period, context);
  applySeries(item, component, context);
}
