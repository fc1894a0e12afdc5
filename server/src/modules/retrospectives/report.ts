import {
  addCalendarDays,
  getCalendarDate,
  getMonthEnd,
  getMonthStart,
  type CalendarDate,
} from '@dayleaf/core';
import { countPeriodDays, type Period } from '@dayleaf/core/companion';
import type { Executor } from '../../db/database';
import type { Item } from '../sync/entities/item';
import type { RecordField } from '../sync/entities/notebook';
import {
  listRecordFields,
  listRoutines,
  loadPeriodActivity,
  type PeriodActivity,
  type PeriodQuery,
} from './repository';

const AVERAGE_DAYS_PER_MONTH = 30.4;

/** Everything that a retrospective is written from. */
export interface Report {
  /** The requested period, up to today. */
  current: Period & PeriodActivity;
  previous: Period & PeriodActivity;
  /** What the text calls the requested period: "week", "month" or "stretch". */
  periodNoun: string;
  /** What the text calls `previous`: "the week before". */
  previousLabel: string;
  /** The requested period ends after today, so `previous` is cut to the length of `current`. */
  isUnderWay: boolean;
  routines: Item[];
  recordFields: RecordField[];
  today: CalendarDate;
  timeZone: string;
  locale: string;
}

/** Returns 0 unless `period` consists of whole calendar months. */
function countWholeMonths(period: Period): number {
  const isAligned =
    period.from === getMonthStart(period.from) && period.to === getMonthEnd(period.to);
  return isAligned ? Math.round(countPeriodDays(period) / AVERAGE_DAYS_PER_MONTH) : 0;
}

function getPeriodNoun(period: Period): string {
  const nounsByDayCount: Record<number, string> = { 1: 'day', 7: 'week', 14: 'fortnight' };
  const nounsByMonthCount: Record<number, string> = { 1: 'month', 3: 'quarter', 12: 'year' };
  return (
    nounsByMonthCount[countWholeMonths(period)] ??
    nounsByDayCount[countPeriodDays(period)] ??
    'stretch'
  );
}

function getPreviousPeriod(period: Period): Period {
  const monthCount = countWholeMonths(period);
  return {
    from:
      monthCount > 0
        ? getMonthStart(period.from, -monthCount)
        : addCalendarDays(period.from, -countPeriodDays(period)),
    to: addCalendarDays(period.from, -1),
  };
}

function limitPeriodDays(period: Period, maxDayCount: number): Period {
  const dayCount = Math.min(countPeriodDays(period), maxDayCount);
  return { from: period.from, to: addCalendarDays(period.from, dayCount - 1) };
}

/** A period that is still under way is compared with as many days of the period before. */
export async function loadReport(
  executor: Executor,
  query: PeriodQuery,
  locale: string,
): Promise<Report> {
  const { ownerId, period, timeZone } = query;
  const today = getCalendarDate(new Date(), timeZone);
  const isUnderWay = period.from <= today && today < period.to;
  const maxDayCount = isUnderWay ? countPeriodDays({ from: period.from, to: today }) : Infinity;
  const periodNoun = getPeriodNoun(period);

  async function loadActivity(fullPeriod: Period): Promise<Period & PeriodActivity> {
    const limitedPeriod = limitPeriodDays(fullPeriod, maxDayCount);
    const activity = await loadPeriodActivity(executor, { ...query, period: limitedPeriod });
    return { ...limitedPeriod, ...activity };
  }

  return {
    current: await loadActivity(period),
    previous: await loadActivity(getPreviousPeriod(period)),
    periodNoun,
    previousLabel: `the ${periodNoun} before`,
    isUnderWay,
    routines: await listRoutines(executor, ownerId),
    recordFields: await listRecordFields(executor, ownerId),
    today,
    timeZone,
    locale,
  };
}
