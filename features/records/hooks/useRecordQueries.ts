import { addCalendarDays, type CalendarDate } from '@dayleaf/core';
import { groupByWeek } from '@dayleaf/core/records';
import {
  getRecordDateExtent,
  hasFieldValues,
  listRecordFields,
  listRecords,
  type RecordRow,
} from '@/repositories/records';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import { useWeekStart } from '@/services/hooks/useWeekStart';
import type { RecordField } from '@/shared/api/generated';
import type { QueryState } from '@/shared/components/QueryView';
import { useToday } from '@/shared/hooks/useToday';
import { getPageRange, listTableWeeks } from '../utils/tableWeeks';

export function useRecordFields(): QueryState<RecordField[]> {
  return useLocalQuery({
    queryKey: ['recordFields'],
    topics: ['recordField'],
    load: listRecordFields,
  });
}

/** Undefined while it loads. A field that is not yet created (null) has no values. */
export function useHasFieldValues(fieldId: string | null): boolean | undefined {
  return useLocalQuery({
    queryKey: ['hasFieldValues', fieldId],
    topics: ['record'],
    load: async (database) => fieldId !== null && hasFieldValues(database, fieldId),
  }).data;
}

/** Returns the first day of each week of the table, latest first. */
export function useTableWeeks(): QueryState<CalendarDate[]> {
  const { today } = useToday();
  const weekStartsOn = useWeekStart();
  return useLocalQuery({
    queryKey: ['recordWeeks', today, weekStartsOn],
    topics: ['record'],
    keepsPreviousData: true,
    load: async (database) =>
      listTableWeeks(await getRecordDateExtent(database, today), today, weekStartsOn),
  });
}

/** Neighbouring weeks share one query, and a write reloads only the pages that are on screen. */
export function useWeekRecords(weekStart: CalendarDate): QueryState<RecordRow[]> {
  const weekStartsOn = useWeekStart();
  const { startDate, endDate } = getPageRange(weekStart);
  const { data, isError, refetch } = useLocalQuery({
    queryKey: ['recordPage', startDate, weekStartsOn],
    topics: ['record'],
    load: async (database) => {
      const records = await listRecords(database, startDate, addCalendarDays(endDate, 6));
      // Unlike a Map, an object is shared structurally, so unchanged weeks keep their identity.
      return Object.fromEntries(groupByWeek(records, weekStartsOn));
    },
  });
  return { data: data && (data[weekStart] ?? []), isError, refetch };
}
