import { countDaysBetween, type CalendarDate } from '../calendar-date';
import { MAX_RETROSPECTIVE_DAYS } from '../limits';

/** The dates from `from` to `to`, both included. */
export interface Period {
  from: CalendarDate;
  to: CalendarDate;
}

export function countPeriodDays({ from, to }: Period): number {
  return countDaysBetween(from, to) + 1;
}

/** Returns a message for the user when `period` cannot have a retrospective, and null when it can. */
export function getRetrospectivePeriodError(period: Period): string | null {
  if (period.to < period.from) return "The end date can't be before the start date.";
  if (countPeriodDays(period) > MAX_RETROSPECTIVE_DAYS)
    return `A retrospective can cover at most ${MAX_RETROSPECTIVE_DAYS} days.`;
  return null;
}
