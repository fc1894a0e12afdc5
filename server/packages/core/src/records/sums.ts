import {
  addCalendarDays,
  countDaysBetween,
  getWeekStart,
  type CalendarDate,
} from '../calendar-date';

export const MAX_FRACTION_DIGITS = 6;
const DOUBLE_SIGNIFICANT_DIGITS = 15;

export interface DatedValues {
  date: CalendarDate;
  values: Record<string, number | string>;
}

export interface WeeklySums {
  weekStart: CalendarDate;
  /** By field id. Every requested field is present, with 0 when the week has no value for it. */
  sums: Record<string, number>;
}

/** Removes binary rounding error, so that 0.1 + 0.2 is 0.3 and 0.1 + 0.2 - 0.3 is 0. */
export function sumDecimals(values: readonly number[]): number {
  const sum = values.reduce((total, value) => total + value, 0);
  // Adding 0 turns -0 into 0.
  return (
    Number(Number(sum.toPrecision(DOUBLE_SIGNIFICANT_DIGITS)).toFixed(MAX_FRACTION_DIGITS)) + 0
  );
}

/** Sums the numeric values that `records` hold for `fieldId`, and ignores text. */
export function sumFieldValues(
  records: readonly Pick<DatedValues, 'values'>[],
  fieldId: string,
): number {
  return sumDecimals(
    records.map((record) => record.values[fieldId]).filter((value) => typeof value === 'number'),
  );
}

/** Returns the first day of every week that overlaps `startDate` to `endDate`, earliest first. */
export function listWeekStarts(
  startDate: CalendarDate,
  endDate: CalendarDate,
  weekStartsOn: number,
): CalendarDate[] {
  const firstWeekStart = getWeekStart(startDate, weekStartsOn);
  const length = Math.max(0, Math.floor(countDaysBetween(firstWeekStart, endDate) / 7) + 1);
  return Array.from({ length }, (_, index) => addCalendarDays(firstWeekStart, index * 7));
}

/** The table and the chart both group through this, so a record is in the same week in each. */
export function groupByWeek<Entry extends { date: CalendarDate }>(
  entries: readonly Entry[],
  weekStartsOn: number,
): Map<CalendarDate, Entry[]> {
  const entriesByWeek = new Map<CalendarDate, Entry[]>();
  for (const entry of entries) {
    const weekStart = getWeekStart(entry.date, weekStartsOn);
    const weekEntries = entriesByWeek.get(weekStart) ?? [];
    weekEntries.push(entry);
    entriesByWeek.set(weekStart, weekEntries);
  }
  return entriesByWeek;
}

/** Returns one entry for each week that overlaps `startDate` to `endDate`, earliest first. */
export function sumByWeek(
  records: readonly DatedValues[],
  fieldIds: readonly string[],
  period: { startDate: CalendarDate; endDate: CalendarDate; weekStartsOn: number },
): WeeklySums[] {
  const recordsByWeek = groupByWeek(records, period.weekStartsOn);
  return listWeekStarts(period.startDate, period.endDate, period.weekStartsOn).map((weekStart) => {
    const weekRecords = recordsByWeek.get(weekStart) ?? [];
    const sums = Object.fromEntries(
      fieldIds.map((fieldId) => [fieldId, sumFieldValues(weekRecords, fieldId)]),
    );
    return { weekStart, sums };
  });
}
