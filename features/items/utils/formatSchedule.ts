import type { CalendarDate } from '@dayleaf/core';
import type { RoutineRule } from '@/shared/api/generated';
import { formatShortDate, formatTime } from '@/shared/utils/formatDate';
import { formatRoutineRule } from '@/shared/utils/formatRoutineRule';

/** Returns text such as "Mon, Wed · 7:00 AM", with the start date while it is in the future. */
export function formatSchedule(rule: RoutineRule, today: CalendarDate): string {
  return [
    formatRoutineRule(rule),
    rule.time && formatTime(rule.time),
    rule.startDate > today && `from ${formatShortDate(rule.startDate, today)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
