import type { Item } from '@/shared/api/generated';
import { formatTime } from '@/shared/utils/formatDate';
import { formatRoutineRule } from '@/shared/utils/formatRoutineRule';

/** Returns text such as "Mon, Wed, Fri · 7:00 AM". */
export function describeSchedule({ routineRule }: Item): string {
  if (!routineRule) return 'No schedule';
  const ruleText = formatRoutineRule(routineRule);
  return routineRule.time ? `${ruleText} · ${formatTime(routineRule.time)}` : ruleText;
}
