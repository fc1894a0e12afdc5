import { addCalendarDays, createDueFields, listCalendarDates } from '@dayleaf/core';
import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { loadAgenda, loadCalendarMonth } from '@/repositories/calendar';
import type { Database } from '@/repositories/database';
import { listRoutineOccurrences } from '@/repositories/routines';
import { createEntities } from '@/services/commands/entities';
import { createItem, setItemArchived } from '@/services/commands/items';
import { logRoutineDay } from '@/services/commands/routines';
import { recordEdits, revertEdits } from '@/services/commands/undo';

const FRIDAY = '2027-01-08';
let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function createRoutine(rule = {}) {
  return createItem(database, {
    type: 'routine',
    title: 'Morning run',
    routineRule: {
      freq: 'daily',
      days: [],
      interval: 1,
      startDate: '2025-01-01',
      time: null,
      ...rule,
    },
  });
}

describe('occurrences', () => {
  it('omit a routine that is not scheduled on the date', async () => {
    await createRoutine({ freq: 'weekly', days: [1] });

    expect(await listRoutineOccurrences(database, FRIDAY)).toEqual([]);
  });

  it('omit an archived routine', async () => {
    await setItemArchived(database, (await createRoutine()).id, true);

    expect(await listRoutineOccurrences(database, FRIDAY)).toEqual([]);
  });

  it.each([1, 14, 15, 16, 400])('report a streak of %d days exactly', async (streak) => {
    const { id: itemId } = await createRoutine();
    const dates = listCalendarDates(addCalendarDays(FRIDAY, 1 - streak), FRIDAY);
    await createEntities(
      database,
      'routineLog',
      dates.map((date) => ({ itemId, date, done: true })),
    );

    expect(await listRoutineOccurrences(database, FRIDAY)).toMatchObject([
      { occurrence: { isDone: true, streak } },
    ]);
  });

  it('are open again after Undo', async () => {
    const { id } = await createRoutine();
    const edits = await recordEdits(database, (transaction) =>
      logRoutineDay(transaction, id, FRIDAY, 'done'),
    );

    await revertEdits(database, edits);

    expect(await listRoutineOccurrences(database, FRIDAY)).toMatchObject([
      { occurrence: { isDone: false } },
    ]);
  });
});

describe('the calendar', () => {
  it('marks the days of a routine', async () => {
    await createRoutine({ freq: 'monthly', days: [31] });

    const daysByDate = await loadCalendarMonth(database, '2027-02-01', 'UTC');

    expect(daysByDate).toMatchObject({
      '2027-02-27': { types: [] },
      '2027-02-28': { types: ['routine'] },
    });
  });

  it.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
    'keeps an all-day item on its date in %s',
    async (timeZone) => {
      await createItem(database, {
        type: 'todo',
        title: 'Pay rent',
        ...createDueFields('2027-02-01', null, 'UTC'),
      });

      const daysByDate = await loadCalendarMonth(database, '2027-02-01', timeZone);

      expect(daysByDate['2027-02-01'].types).toEqual(['todo']);
    },
  );

  it('orders a day by time, with routines among the items and all-day last', async () => {
    await createItem(database, {
      type: 'todo',
      title: 'Ask for leave',
      ...createDueFields(FRIDAY, null, 'UTC'),
    });
    await createItem(database, {
      type: 'reminder',
      title: 'Pay rent',
      ...createDueFields(FRIDAY, '09:00', 'UTC'),
    });
    await createRoutine({ time: '07:00' });

    const agenda = await loadAgenda(database, FRIDAY, 'UTC');

    expect(agenda.map(({ item }) => item.title)).toEqual([
      'Morning run',
      'Pay rent',
      'Ask for leave',
    ]);
  });
});
