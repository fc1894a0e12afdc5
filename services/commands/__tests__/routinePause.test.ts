import { listRoutineDates } from '@dayleaf/core';
import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import type { Item } from '@/shared/api/generated';
import { createItem, reopenItem, setItemArchived, updateItem } from '../items';
import { createDailyRule } from '../routineRules';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function setJanuaryDay(dayOfMonth: number) {
  jest.setSystemTime(new Date(2027, 0, dayOfMonth, 12));
}

/** A daily routine that started on January 1. */
async function createArchivedRoutine(archiveDay: number) {
  const database = await createTestDatabase();
  const routineRule = createDailyRule('2027-01-01');
  const { id } = await createItem(database, { type: 'routine', title: 'Read', routineRule });
  setJanuaryDay(archiveDay);
  await setItemArchived(database, id, true);
  return { database, id, routineRule };
}

function listScheduledDays(routine: Item) {
  return listRoutineDates(routine, '2027-01-01', '2027-01-09').map((date) => Number(date.slice(8)));
}

it.each([
  ['unarchived', (database, id) => setItemArchived(database, id, false)],
  ['reopened', reopenItem],
])('leaves the archived days unscheduled once a routine is %s', async (_name, resumeRoutine) => {
  const { database, id } = await createArchivedRoutine(3);
  setJanuaryDay(8);

  expect(listScheduledDays(await resumeRoutine(database, id))).toEqual([1, 2, 8, 9]);
});

it('leaves no past days when a routine is archived on its first day', async () => {
  const { database, id } = await createArchivedRoutine(1);
  setJanuaryDay(8);

  expect(listScheduledDays(await setItemArchived(database, id, false))).toEqual([8, 9]);
});

it('keeps the start of the pause when the rule changes in the archive', async () => {
  const { database, id, routineRule } = await createArchivedRoutine(3);
  setJanuaryDay(6);
  await updateItem(database, id, { routineRule: { ...routineRule, interval: 2 } });
  setJanuaryDay(8);

  expect(listScheduledDays(await setItemArchived(database, id, false))).toEqual([1, 2, 9]);
});

it('records no pause for a routine that is unarchived on the same day', async () => {
  const { database, id } = await createArchivedRoutine(3);

  expect(await setItemArchived(database, id, false)).toMatchObject({
    routineRuleHistory: [],
    closedAt: null,
  });
});
