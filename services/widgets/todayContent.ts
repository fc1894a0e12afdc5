import {
  getDueTime,
  getRuleOnDate,
  isRoutineScheduled,
  type CalendarDate,
  type WallClockTime,
} from '@dayleaf/core';
import { NO_TIME } from '@/repositories/routines';
import { TASK_TYPES, type DueItem } from '@/repositories/widgets';
import type { TodayContent, WidgetRow } from '@/services/platform/widgets';
import { getItemUrl } from '@/shared/constants/appLinks';
import { ITEM_TYPE_APPEARANCE } from '@/shared/constants/itemAppearance';
import { formatDate, formatTime } from '@/shared/utils/formatDate';
import { MAX_WIDGET_ROWS, type WidgetSources } from './widgetSources';

function createRow(item: DueItem, time: WallClockTime | null): WidgetRow {
  return {
    title: item.title,
    detail: time ? formatTime(time) : '',
    color: ITEM_TYPE_APPEARANCE[item.type].color,
    detailColor: 'textSecondary',
    url: getItemUrl(item),
  };
}

function createOverdueRow(task: DueItem): WidgetRow {
  return { ...createRow(task, null), detail: 'Overdue', color: 'danger', detailColor: 'danger' };
}

function getSortOrder(time: WallClockTime | null): number {
  return Number((time ?? NO_TIME).replace(':', ''));
}

/** Returns what is left on `date` if nothing changes before then: the day by time, then what is overdue. */
export function createTodayContent(sources: WidgetSources, date: CalendarDate): TodayContent {
  const { timeZone, days, overdue, dueCounts, notice } = sources;
  const routines = sources.routines.filter(
    (routine) => isRoutineScheduled(routine, date) && !routine.settledDates.includes(date),
  );
  const tasks = days.find((day) => day.date === date)?.tasks ?? [];
  const dayRows = [
    ...tasks.map((item) => ({ item, time: getDueTime(item, timeZone) })),
    ...routines.map((item) => ({ item, time: getRuleOnDate(item, date)?.time ?? null })),
  ]
    .sort((left, right) => getSortOrder(left.time) - getSortOrder(right.time))
    .slice(0, MAX_WIDGET_ROWS)
    .map(({ item, time }) => createRow(item, time));
  const overdueRows = days
    .filter((day) => day.date < date)
    .reverse()
    .flatMap((day) => day.tasks)
    .concat(overdue.tasks)
    .slice(0, MAX_WIDGET_ROWS - dayRows.length)
    .map(createOverdueRow);
  const taskCount = dueCounts
    .filter((due) => due.date >= sources.today && due.date <= date)
    .filter((due) => TASK_TYPES.some((type) => type === due.type))
    .reduce((total, due) => total + due.itemCount, overdue.taskCount);

  return {
    weekday: formatDate(date, 'weekday'),
    dateLabel: formatDate(date, 'monthDay'),
    rows: [...dayRows, ...overdueRows],
    totalCount: taskCount + routines.length,
    message: notice ?? 'Nothing left for today',
  };
}
