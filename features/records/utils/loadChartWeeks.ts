import { addCalendarDays, getWeekStart, type CalendarDate } from '@dayleaf/core';
import { sumByWeek, type WeeklySums } from '@dayleaf/core/records';
import type { Database } from '@/repositories/database';
import { getRecordDateExtent, listRecords } from '@/repositories/records';

const MIN_WEEK_COUNTS = { eightWeeks: 8, sixMonths: 26, year: 52, all: 8 };

export type ChartRange = keyof typeof MIN_WEEK_COUNTS;

interface ChartRequest {
  fieldIds: string[];
  range: ChartRange;
  today: CalendarDate;
  weekStartsOn: number;
}

/** Returns the sums of each whole week in `range`, earliest first. Every range includes the current week. */
export async function loadChartWeeks(
  database: Database,
  { fieldIds, range, today, weekStartsOn }: ChartRequest,
): Promise<WeeklySums[]> {
  let firstDate = addCalendarDays(today, -7 * (MIN_WEEK_COUNTS[range] - 1));
  let lastDate = today;
  if (range === 'all') {
    const { earliestDate, futureDates } = await getRecordDateExtent(database, today);
    if (earliestDate !== null && earliestDate < firstDate) firstDate = earliestDate;
    lastDate = futureDates.at(-1) ?? today;
  }

  const startDate = getWeekStart(firstDate, weekStartsOn);
  const endDate = addCalendarDays(getWeekStart(lastDate, weekStartsOn), 6);
  const records = await listRecords(database, startDate, endDate);
  return sumByWeek(records, fieldIds, { startDate, endDate, weekStartsOn });
}
