import { expect, it } from 'vitest';
import { addCalendarDays } from '../src';
import {
  createRoutineHistory,
  getCurrentStreak,
  getRoutineDayState,
  getRoutineStatistics,
} from '../src/routines';

const TODAY = '2027-01-08';

/** Each character of `days` is one day, ending today: `x` is done, `s` skipped and `.` neither. */
function createHistory(
  days: string,
  { interval = 1, status = 'open', closedAt = null as string | null, updatedAt = TODAY } = {},
) {
  const startDate = addCalendarDays(TODAY, 1 - days.length);
  const routineRule = { freq: 'daily' as const, days: [], interval, startDate, time: null };
  const logs = [...days].map((day, index) => ({
    date: addCalendarDays(startDate, index),
    done: day === 'x',
    skipped: day === 's',
  }));
  return createRoutineHistory(
    { routineRule, routineRuleHistory: [], status, closedAt, updatedAt },
    logs,
  );
}

it.each([
  ['2027-01-04', 'unscheduled'],
  ['2027-01-05', 'done'],
  ['2027-01-06', 'skipped'],
  ['2027-01-07', 'missed'],
  ['2027-01-08', 'due'],
])('reports %s as %s', (date, expectedState) => {
  expect(getRoutineDayState(createHistory('xs..'), date, TODAY)).toBe(expectedState);
});

it('restarts the streak after a missed day', () => {
  expect(getCurrentStreak(createHistory('xxx.xx'), TODAY)).toEqual({
    streak: 2,
    breakDate: '2027-01-06',
  });
});

it('keeps the streak while today is still open', () => {
  expect(getCurrentStreak(createHistory('xx.'), TODAY).streak).toBe(2);
});

it('keeps the streak over a skipped day without counting it', () => {
  expect(getCurrentStreak(createHistory('xxsx'), TODAY).streak).toBe(3);
});

it('keeps the streak over unscheduled days', () => {
  expect(getCurrentStreak(createHistory('x.x.x', { interval: 2 }), TODAY).streak).toBe(3);
});

it('finds the best streak in the past', () => {
  expect(getRoutineStatistics(createHistory('xxsx.x'), TODAY).bestStreak).toBe(3);
});

it('leaves skipped days and an open today out of the completion rate', () => {
  expect(getRoutineStatistics(createHistory('xxs.x.'), TODAY).completionRate).toBe(0.75);
});

it('has no completion rate on the first day', () => {
  expect(getRoutineStatistics(createHistory('.'), TODAY).completionRate).toBeNull();
});

it('counts no missed days after a routine is archived', () => {
  const history = createHistory('x.....', {
    status: 'archived',
    updatedAt: '2027-01-05T12:00:00.000Z',
  });

  expect(getRoutineStatistics(history, TODAY).missedCount).toBe(1);
});

it('counts no missed days between the archiving and a later edit', () => {
  const history = createHistory('x.....', {
    status: 'archived',
    closedAt: '2027-01-05T12:00:00.000Z',
  });

  expect(getRoutineStatistics(history, TODAY).missedCount).toBe(1);
});
