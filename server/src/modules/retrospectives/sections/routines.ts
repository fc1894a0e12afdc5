import { formatCount } from '@dayleaf/core';
import { createRoutineHistory, getRoutineStatistics } from '@dayleaf/core/routines';
import {
  describeTrend,
  escapeMarkdown,
  formatBulletList,
  formatSection,
  quoteText,
} from '../markdown';
import type { Report } from '../report';
import type { PeriodActivity } from '../repository';

const MIN_NOTABLE_STREAK = 3;
const MIN_COMPARABLE_DAY_COUNT = 3;
const MIN_WELL_KEPT_PERCENTAGE = 80;
const MAX_ROUTINE_COUNT = 30;

interface RoutineRate {
  routineId: string;
  title: string;
  doneCount: number;
  scheduledCount: number;
  percentage: number;
  bestStreak: number;
}

function isFrequent({ scheduledCount }: RoutineRate): boolean {
  return scheduledCount >= MIN_COMPARABLE_DAY_COUNT;
}

/** Returns the routines that were scheduled in `activity`: the frequent ones first, and of those the best kept. */
function listRoutineRates({ routines, today }: Report, activity: Report['current']): RoutineRate[] {
  const logsByRoutineId = new Map<string, PeriodActivity['routineLogs']>(
    routines.map(({ id }) => [id, []]),
  );
  for (const log of activity.routineLogs) logsByRoutineId.get(log.itemId)?.push(log);

  const rates = routines.flatMap((routine) => {
    const history = createRoutineHistory(routine, logsByRoutineId.get(routine.id) ?? []);
    const range = { startDate: activity.from, endDate: activity.to };
    const statistics = getRoutineStatistics(history, today, range);
    if (statistics.completionRate === null) return [];
    return {
      routineId: routine.id,
      title: routine.title,
      doneCount: statistics.doneCount,
      scheduledCount: statistics.doneCount + statistics.missedCount,
      percentage: Math.round(statistics.completionRate * 100),
      bestStreak: statistics.bestStreak,
    };
  });
  return rates.sort(
    (left, right) =>
      Number(isFrequent(right)) - Number(isFrequent(left)) || right.percentage - left.percentage,
  );
}

function describeSpread(rates: RoutineRate[]): string {
  const frequentRates = rates.filter(isFrequent);
  const best = frequentRates[0];
  const worst = frequentRates.at(-1);
  if (!best || !worst || best.percentage === worst.percentage) return '';
  if (worst.percentage >= MIN_WELL_KEPT_PERCENTAGE)
    return `${quoteText(best.title)} held steadiest.`;
  return `${quoteText(best.title)} held steadiest, and ${quoteText(worst.title)} was the hardest to fit in.`;
}

export function writeRoutinesSection(report: Report): string {
  const rates = listRoutineRates(report, report.current);
  const previousPercentages = new Map(
    listRoutineRates(report, report.previous).map((rate) => [rate.routineId, rate.percentage]),
  );

  function formatRate(rate: RoutineRate): string {
    const previous = previousPercentages.get(rate.routineId);
    const days = `${rate.doneCount} of ${formatCount(rate.scheduledCount, 'day')}`;
    const trend =
      previous === undefined
        ? ''
        : `, ${describeTrend(rate.percentage, previous, `${previous}%`, report.previousLabel)}`;
    const streak =
      rate.bestStreak >= MIN_NOTABLE_STREAK ? ` Best streak: ${rate.bestStreak} in a row.` : '';
    return `${escapeMarkdown(rate.title)}: **${rate.percentage}%** (${days})${trend}.${streak}`;
  }

  return formatSection('Routines', [
    describeSpread(rates),
    formatBulletList(rates, formatRate, MAX_ROUTINE_COUNT),
  ]);
}
