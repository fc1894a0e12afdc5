import {
  addCalendarDays,
  countDaysBetween,
  getCalendarDate,
  getWallClockTime,
  isRuleOccurrence,
  type CalendarDate,
} from '@dayleaf/core';
import type { RoutineRule } from '@/shared/api/generated';
import { parseRecurrenceRule, type Series } from './recurrenceRule';
import { addDetail, type SourceItem } from './sourceContent';
import type { ImportContext } from './types';

export function findNextOccurrence(rule: RoutineRule, earliestDate: CalendarDate): CalendarDate {
  let date = earliestDate > rule.startDate ? earliestDate : rule.startDate;
  while (!isRuleOccurrence(rule, date)) date = addCalendarDays(date, 1);
  return date;
}

function endsBefore({ rule, endDate, occurrenceCount }: Series, nextDate: CalendarDate): boolean {
  if (!occurrenceCount) return endDate !== null && endDate < nextDate;
  let remainingCount = occurrenceCount;
  for (
    let date = rule.startDate;
    date < nextDate && remainingCount > 0;
    date = addCalendarDays(date, 1)
  )
    if (isRuleOccurrence(rule, date)) remainingCount -= 1;
  return remainingCount === 0;
}

/** Rewrites `rule`, which first occurs at `startInstant`, in the days and wall-clock time of `timeZone`. */
function moveToTimeZone(rule: RoutineRule, startInstant: Date, timeZone: string): RoutineRule {
  const startDate = getCalendarDate(startInstant, timeZone);
  const dayOffset = countDaysBetween(rule.startDate, startDate);
  const days = rule.days
    .map((day) =>
      rule.freq === 'weekly' ? (day + dayOffset + 7) % 7 : ((day + dayOffset + 30) % 31) + 1,
    )
    .sort((left, right) => left - right);
  return { ...rule, days, startDate, time: getWallClockTime(startInstant, timeZone) };
}

/**
 * Makes `item` a routine that follows the RRULE `ruleText`, or keeps the rule in its body. The
 * routine starts on its next occurrence, so it has no missed days and its interval keeps its phase.
 */
export function applyRecurrence(
  item: SourceItem,
  ruleText: string,
  { today, timeZone }: ImportContext,
): void {
  if (ruleText === '') return;
  const { due } = item;
  const series = parseRecurrenceRule(ruleText, due?.date ?? today);
  if (!series) return addDetail(item, 'Repeats', ruleText, 'unsupportedRecurrence');

  const startDate = findNextOccurrence(series.rule, today);
  if (item.status !== 'open' || item.isArchived || endsBefore(series, startDate))
    return addDetail(item, 'Repeated', ruleText, 'endedRecurrence');

  const rule = { ...series.rule, startDate };
  item.routineRule =
    due && !due.allDay ? moveToTimeZone(rule, due.getInstantOn(startDate), timeZone) : rule;
  if (series.endDate || series.occurrenceCount)
    addDetail(item, 'Repeats', ruleText, 'simplifiedRecurrence');
}
