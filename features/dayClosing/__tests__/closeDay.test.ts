import { createDueFields, getDueDate, getDueTime } from '@dayleaf/core';
import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import type { Database } from '@/repositories/database';
import { findDayClose, loadDayClosingStatus } from '@/repositories/dayCloses';
import { listEntityIds } from '@/repositories/entities';
import { listPendingMutations } from '@/repositories/outbox';
import { closeDay } from '@/services/commands/dayClosing';
import { getEntity } from '@/services/commands/entities';
import { completeItem, createItem } from '@/services/commands/items';

const CLOSING = { date: '2027-01-08', timeZone: 'UTC', decisionsByItemId: {}, mood: 4 };
let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function createTodo(fields = {}) {
  return createItem(database, {
    type: 'todo',
    title: 'Renew passport',
    ...createDueFields(CLOSING.date, null, 'UTC'),
    ...fields,
  });
}

it('moves an overdue to-do to the day after the one being closed', async () => {
  const { id } = await createTodo(createDueFields('2027-01-02', null, 'UTC'));

  await closeDay(database, { ...CLOSING, decisionsByItemId: { [id]: { action: 'move' } } });

  expect(getDueDate(await getEntity(database, 'item', id), 'UTC')).toBe('2027-01-09');
});

it.each([
  ['Pacific/Auckland', '2027-04-03', '2027-04-04'],
  ['Pacific/Auckland', '2027-09-25', '2027-09-26'],
  ['America/Santiago', '2027-04-03', '2027-04-04'],
  ['America/Santiago', '2027-09-04', '2027-09-05'],
])(
  'keeps the time of day over the clock change in %s after %s',
  async (timeZone, date, expectedDate) => {
    const { id } = await createTodo(createDueFields(date, '23:30', timeZone));

    await closeDay(database, {
      ...CLOSING,
      date,
      timeZone,
      decisionsByItemId: { [id]: { action: 'move' } },
    });

    const todo = await getEntity(database, 'item', id);
    expect([getDueDate(todo, timeZone), getDueTime(todo, timeZone)]).toEqual([
      expectedDate,
      '23:30',
    ]);
  },
);

it('ignores the decision for a to-do that was completed meanwhile', async () => {
  const { id } = await completeItem(database, (await createTodo()).id);

  await closeDay(database, { ...CLOSING, decisionsByItemId: { [id]: { action: 'letGo' } } });

  expect(await getEntity(database, 'item', id)).toMatchObject({ status: 'done' });
});

it('changes no to-do when the DayClose cannot be written', async () => {
  const { id } = await createTodo();
  await database.runStatement('drop table day_closes', []);

  await expect(
    closeDay(database, { ...CLOSING, decisionsByItemId: { [id]: { action: 'done' } } }),
  ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });

  expect(await getEntity(database, 'item', id)).toMatchObject({ status: 'open' });
});

it('edits the one DayClose when a date is closed again', async () => {
  await closeDay(database, { ...CLOSING, note: 'Good run' });

  await closeDay(database, { ...CLOSING, mood: 5 });

  expect(await listEntityIds(database, 'dayClose')).toHaveLength(1);
  expect(await findDayClose(database, CLOSING.date)).toMatchObject({ mood: 5, note: 'Good run' });
});

it("sends no note that could overwrite another device's when none was typed", async () => {
  await closeDay(database, CLOSING);

  const [mutation] = await listPendingMutations(database, 1);
  expect(mutation.changedFields).not.toHaveProperty('note');
});

it('has no day to close in an empty account', async () => {
  expect(await loadDayClosingStatus(database, CLOSING.date, 'UTC')).toBeNull();
});

it.each([
  ['2027-01-07T12:00:00.000Z', true],
  ['2027-01-08T12:00:00.000Z', false],
])(
  'for a notebook begun at %s, offering yesterday is %s',
  async (createdAt, isYesterdayUnclosed) => {
    await createTodo({ createdAt });

    expect(await loadDayClosingStatus(database, CLOSING.date, 'UTC')).toMatchObject({
      isYesterdayUnclosed,
    });
  },
);
