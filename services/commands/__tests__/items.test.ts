import {
  addCalendarDays,
  createDueFields,
  getCalendarDate,
  getDueDate,
  getDueTime,
  getWallClockTime,
  listRoutineDates,
  toInstant,
} from '@dayleaf/core';
import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { listOpenItemsDueBy } from '@/repositories/items';
import {
  completeItem,
  createItem,
  duplicateItem,
  letGoOfItem,
  moveItemToDate,
  reopenItem,
  setItemArchived,
  updateItem,
} from '../items';
import { createDailyRule } from '../routineRules';

const timeZone = 'America/New_York';
const getDate = (dayOffset: number) =>
  addCalendarDays(getCalendarDate(new Date(), timeZone), dayOffset);

async function createFixture(fields = {}) {
  const database = await createTestDatabase();
  const item = await createItem(database, { type: 'todo', title: 'Pay rent', ...fields });
  return { database, item };
}

describe('an all-day item', () => {
  it.each(['Pacific/Pago_Pago', 'America/New_York', 'UTC', 'Asia/Kolkata', 'Pacific/Kiritimati'])(
    'becomes due on the same date in %s',
    async (viewerTimeZone) => {
      const { database, item } = await createFixture(
        createDueFields('2027-01-15', null, 'Asia/Seoul'),
      );

      const listDueBy = (date: string) =>
        listOpenItemsDueBy(database, ['todo'], date, viewerTimeZone);

      expect(getDueDate(item, viewerTimeZone)).toBe('2027-01-15');
      expect(await listDueBy('2027-01-14')).toHaveLength(0);
      expect(await listDueBy('2027-01-15')).toHaveLength(1);
    },
  );
});

describe.each([
  ['Pacific/Auckland', '2027-04-03', '2027-04-04'],
  ['Pacific/Auckland', '2027-09-25', '2027-09-26'],
  ['America/Santiago', '2027-04-03', '2027-04-04'],
  ['America/Santiago', '2027-09-04', '2027-09-05'],
])('moving to tomorrow over the daylight-saving change in %s on %s', (zone, date, nextDate) => {
  it('keeps the time of day', async () => {
    const { database, item } = await createFixture(createDueFields(date, '09:30', zone));

    const movedItem = await moveItemToDate(database, item.id, addCalendarDays(date, 1), zone);

    expect([getDueDate(movedItem, zone), getDueTime(movedItem, zone)]).toEqual([nextDate, '09:30']);
  });

  it("keeps the time of an all-day item's alarm", async () => {
    const alarmAt = toInstant(date, '09:00', zone).toISOString();
    const { database, item } = await createFixture({
      ...createDueFields(date, null, zone),
      alarmAt,
    });

    const movedItem = await moveItemToDate(database, item.id, addCalendarDays(date, 1), zone);

    expect([
      getCalendarDate(movedItem.alarmAt!, zone),
      getWallClockTime(movedItem.alarmAt!, zone),
    ]).toEqual([nextDate, '09:00']);
  });
});

describe('alarms', () => {
  const dueAt = '2027-01-15T17:00:00.000Z';
  const laterDueAt = '2027-01-16T20:00:00.000Z';

  it("defaults to a reminder's due time", async () => {
    const { item } = await createFixture({ type: 'reminder', dueAt });

    expect(item.alarmAt).toBe(dueAt);
  });

  it('keeps its lead time when the due time changes', async () => {
    const { database, item } = await createFixture({ dueAt, alarmAt: '2027-01-15T16:00:00.000Z' });

    const { alarmAt } = await updateItem(database, item.id, { dueAt: laterDueAt });

    expect(alarmAt).toBe('2027-01-16T19:00:00.000Z');
  });

  it('is set when an all-day reminder gets a time', async () => {
    const { database, item } = await createFixture({
      type: 'reminder',
      ...createDueFields('2027-01-15', null, timeZone),
    });

    const { alarmAt } = await updateItem(database, item.id, { dueAt, allDay: false });

    expect(alarmAt).toBe(dueAt);
  });

  it('stays off when a reminder whose alarm was removed moves', async () => {
    const { database, item } = await createFixture({ type: 'reminder', dueAt, alarmAt: null });

    const { alarmAt } = await updateItem(database, item.id, { dueAt: laterDueAt });

    expect(alarmAt).toBeNull();
  });

  it('is removed with the due date', async () => {
    const { database, item } = await createFixture({ type: 'reminder', dueAt });

    const { alarmAt } = await updateItem(database, item.id, { dueAt: null });

    expect(alarmAt).toBeNull();
  });
});

describe('changing a routine rule', () => {
  const createRoutine = (startOffset: number) =>
    createFixture({ type: 'routine', routineRule: createDailyRule(getDate(startOffset)) });
  const changeInterval = ({ database, item }, interval: number) =>
    updateItem(database, item.id, { routineRule: { ...item.routineRule, interval } }, { timeZone });

  it('leaves past days scheduled as they were', async () => {
    const routine = await changeInterval(await createRoutine(-10), 5);

    expect(listRoutineDates(routine, getDate(-10), getDate(-1))).toHaveLength(10);
  });

  it('applies from today', async () => {
    const routine = await changeInterval(await createRoutine(-10), 4);

    expect(listRoutineDates(routine, getDate(0), getDate(6))).toEqual([getDate(2), getDate(6)]);
  });

  it('adds one history entry for several changes on one day', async () => {
    const fixture = await createRoutine(-10);
    await changeInterval(fixture, 2);

    const routine = await changeInterval(fixture, 3);

    expect(routine.routineRuleHistory).toMatchObject([{ interval: 1, endDate: getDate(-1) }]);
  });

  it('adds no history for a routine that starts today', async () => {
    const routine = await changeInterval(await createRoutine(0), 2);

    expect(routine.routineRuleHistory).toEqual([]);
  });
});

it('clears the reason when a let-go item is reopened', async () => {
  const { database, item } = await createFixture();
  await letGoOfItem(database, item.id, 'No longer needed');

  expect(await reopenItem(database, item.id)).toMatchObject({
    status: 'open',
    letGoReason: null,
    closedAt: null,
  });
});

it('restores the earlier status when an item is unarchived', async () => {
  const { database, item } = await createFixture();
  await completeItem(database, item.id);
  await setItemArchived(database, item.id, true);

  expect(await setItemArchived(database, item.id, false)).toMatchObject({ status: 'done' });
});

it('duplicates a done item as an open one', async () => {
  const { database, item } = await createFixture({ tags: ['home'] });
  await completeItem(database, item.id);

  const copy = await duplicateItem(database, item.id);

  expect(copy).toMatchObject({ title: 'Pay rent', tags: ['home'], status: 'open', closedAt: null });
  expect(copy.id).not.toBe(item.id);
});

it('gives the duplicate of a routine no past days', async () => {
  const { database, item } = await createFixture({
    type: 'routine',
    routineRule: createDailyRule(getDate(-10)),
  });

  const copy = await duplicateItem(database, item.id);

  expect(listRoutineDates(copy, getDate(-10), getDate(-2))).toEqual([]);
});
