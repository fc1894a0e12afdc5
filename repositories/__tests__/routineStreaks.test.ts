import { addCalendarDays, getRoutineLogId, listCalendarDates } from '@dayleaf/core';
import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { createEntities, createEntity, updateEntity } from '@/services/commands/entities';
import { listRoutineProgress } from '../routines';

const TODAY = '2027-01-08';

async function createRoutineWithStreak(dayCount: number) {
  const database = await createTestDatabase();
  const { id: itemId } = await createEntity(database, 'item', {
    type: 'routine',
    title: 'Morning run',
    routineRule: { freq: 'daily', days: [], interval: 1, startDate: '2025-01-01', time: null },
  });
  const logs = listCalendarDates(addCalendarDays(TODAY, 1 - dayCount), TODAY).map((date) => ({
    id: getRoutineLogId(itemId, date),
    itemId,
    date,
    done: true,
  }));
  await createEntities(database, 'routineLog', logs);
  const loadStreak = async () => (await listRoutineProgress(database, ['open'], TODAY))[0].streak;
  return { database, itemId, loadStreak };
}

it.each([59, 60, 61, 62])(
  'counts a streak of %d days, at the edge of the recent logs',
  async (dayCount) => {
    const { loadStreak } = await createRoutineWithStreak(dayCount);

    expect(await loadStreak()).toBe(dayCount);
  },
);

it('counts a long streak again after an old log changes', async () => {
  const { database, itemId, loadStreak } = await createRoutineWithStreak(400);
  await loadStreak();

  await updateEntity(
    database,
    'routineLog',
    getRoutineLogId(itemId, addCalendarDays(TODAY, -200)),
    { done: false },
  );

  expect(await loadStreak()).toBe(200);
});
