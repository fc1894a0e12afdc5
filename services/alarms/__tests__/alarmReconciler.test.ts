import { getCalendarDate, getWallClockTime, toInstant } from '@dayleaf/core';
import { createStandInAlarmScheduler } from '@/dev/standIns/alarms';
import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { listRoutineOccurrences } from '@/repositories/routines';
import {
  createEntities,
  createEntity,
  deleteEntity,
  getEntity,
  updateEntity,
} from '@/services/commands/entities';
import { completeItem, letGoOfItem, setItemArchived } from '@/services/commands/items';
import { logRoutineDay } from '@/services/commands/routines';
import { applyAlarmAction } from '../applyAlarmAction';
import { createAlarmReconciler } from '../createAlarmReconciler';

const NEW_YORK = 'America/New_York';
const HONOLULU = 'Pacific/Honolulu';
const MONDAY = '2027-03-01';
const TUESDAY = '2027-03-02';

const toTimestamp = (date, time) => toInstant(date, time, NEW_YORK).toISOString();
const setClock = (date, time) => jest.setSystemTime(toInstant(date, time, NEW_YORK));
const getFireDate = (alarm) => getCalendarDate(new Date(alarm.fireAtMs), NEW_YORK);
const getFireTime = (alarm, timeZone = NEW_YORK) =>
  getWallClockTime(new Date(alarm.fireAtMs), timeZone);

let database;
let scheduler;
let reconciler;
let accountStores;

beforeEach(async () => {
  jest.useFakeTimers();
  setClock(MONDAY, '07:00');
  database = await createTestDatabase();
  scheduler = createStandInAlarmScheduler();
  reconciler = createAlarmReconciler(scheduler);
  accountStores = [{ account: { id: database.accountId, email: 'mina@example.com' }, database }];
});
afterEach(() => jest.useRealTimers());

async function reconcileAlarms(options = {}) {
  await reconciler.reconcileAlarms({ accountStores, timeZone: NEW_YORK, ...options });
  return [...scheduler.scheduledAlarms.values()].sort(
    (left, right) => left.fireAtMs - right.fireAtMs,
  );
}

function createReminder(fields = {}, targetDatabase = database) {
  const dueAt = toTimestamp(MONDAY, '09:00');
  return createEntity(targetDatabase, 'item', {
    type: 'reminder',
    title: 'Pay rent',
    dueAt,
    alarmAt: dueAt,
    ...fields,
  });
}

function createRoutine(rule = {}) {
  return createEntity(database, 'item', {
    type: 'routine',
    title: 'Morning run',
    alarmAt: '2027-01-01T00:00:00.000Z',
    routineRule: {
      freq: 'daily',
      days: [],
      interval: 1,
      startDate: MONDAY,
      time: '08:00',
      ...rule,
    },
  });
}

/** Advances the clock to the nearest alarm and shows it, as the OS would. */
async function ringNextAlarm() {
  const [alarm] = await reconcileAlarms();
  jest.setSystemTime(alarm.fireAtMs);
  if (!alarm.repeatIntervalDays) scheduler.scheduledAlarms.delete(alarm.id);
  scheduler.displayedAlarms.set(alarm.id, alarm);
  reconciler.invalidateSystemState();
  return alarm;
}

/** Returns the names of the scheduler methods that are called from now on. */
function recordNativeCalls() {
  const calledNames = [];
  for (const [name, method] of Object.entries(scheduler))
    if (typeof method === 'function')
      scheduler[name] = (...parameters) => {
        calledNames.push(name);
        return method(...parameters);
      };
  return calledNames;
}

describe('item alarms', () => {
  it('schedules the nearest 50 of 700 reminders', async () => {
    const reminders = Array.from({ length: 700 }, (_, index) => ({
      type: 'reminder',
      title: `Reminder ${index}`,
      alarmAt: new Date(Date.now() + (index + 1) * 3_600_000).toISOString(),
    }));
    await createEntities(database, 'item', [...reminders].reverse());

    const alarms = await reconcileAlarms();

    expect(alarms.map(({ title }) => title)).toEqual(
      reminders.slice(0, 50).map(({ title }) => title),
    );
  });

  it('makes no native call for unchanged data', async () => {
    await createReminder();
    await createRoutine();
    await reconcileAlarms();
    const nativeCalls = recordNativeCalls();

    await reconcileAlarms();

    expect(nativeCalls).toEqual([]);
  });

  it('only reads the schedule after a restart', async () => {
    await createReminder();
    await reconcileAlarms();
    reconciler = createAlarmReconciler(scheduler);
    const nativeCalls = recordNativeCalls();

    await reconcileAlarms();

    expect(nativeCalls).toEqual(['getPermissions', 'listAlarms']);
  });

  it('replaces only the alarm of a renamed item', async () => {
    await createRoutine();
    const { id } = await createReminder();
    await reconcileAlarms();
    await updateEntity(database, 'item', id, { title: 'Pay the rent' });
    const nativeCalls = recordNativeCalls();

    await reconcileAlarms();

    expect(nativeCalls).toEqual(['cancelAlarms', 'scheduleAlarm']);
  });

  it.each([
    ['done', (id) => completeItem(database, id)],
    ['let go', (id) => letGoOfItem(database, id, '')],
    ['archived', (id) => setItemArchived(database, id, true)],
    ['deleted', (id) => deleteEntity(database, 'item', id)],
  ])('cancels the alarm of an item that is %s', async (_state, closeItem) => {
    const { id } = await createReminder();
    await reconcileAlarms();

    await closeItem(id);

    expect(await reconcileAlarms()).toEqual([]);
  });

  it('names the account when several are saved', async () => {
    const otherDatabase = await createTestDatabase();
    accountStores.push({
      account: { id: otherDatabase.accountId, email: 'jo@example.com' },
      database: otherDatabase,
    });
    await createReminder({}, otherDatabase);

    const [alarm] = await reconcileAlarms();

    expect(alarm.body).toMatch(/ · jo@example\.com$/);
  });

  it('words the due date for the day on which the alarm rings', async () => {
    await createReminder({
      dueAt: toTimestamp('2027-03-11', '17:00'),
      alarmAt: toTimestamp('2027-03-10', '17:00'),
    });

    const [alarm] = await reconcileAlarms();

    expect(alarm.body).toMatch(/^Reminder · Tomorrow · 5:00\sPM$/);
  });

  it('keeps an alarm that is due but has not rung yet', async () => {
    await createReminder();
    await reconcileAlarms();

    setClock(MONDAY, '09:01');

    expect(await reconcileAlarms()).toHaveLength(1);
  });

  it('does not schedule an alarm in the past', async () => {
    await createReminder({ alarmAt: toTimestamp(MONDAY, '06:59') });

    expect(await reconcileAlarms()).toEqual([]);
  });

  it('schedules the missing alarm after a failed run', async () => {
    await createReminder();
    jest.spyOn(scheduler, 'scheduleAlarm').mockRejectedValueOnce(new Error('Scheduling failed'));
    await expect(reconcileAlarms()).rejects.toThrow();

    expect(await reconcileAlarms()).toHaveLength(1);
  });

  it('schedules again when exact alarms become allowed', async () => {
    scheduler.permissions.restrictions = ['exactAlarms'];
    await createReminder();
    await reconcileAlarms();
    await scheduler.openSettings('exactAlarms');
    reconciler.invalidateSystemState();
    const nativeCalls = recordNativeCalls();

    await reconcileAlarms();

    expect(nativeCalls).toContain('scheduleAlarm');
  });

  it('keeps the notification of an item that is still open', async () => {
    await createReminder();
    await ringNextAlarm();

    await reconcileAlarms();

    expect(scheduler.displayedAlarms.size).toBe(1);
  });

  it('dismisses the notification of an item that is completed in the app', async () => {
    const { id } = await createReminder();
    await ringNextAlarm();
    await completeItem(database, id);

    await reconcileAlarms();

    expect(scheduler.displayedAlarms.size).toBe(0);
  });
});

describe('routine alarms', () => {
  it('uses one repeating trigger for a daily routine', async () => {
    await createRoutine();

    expect(await reconcileAlarms()).toMatchObject([{ repeatIntervalDays: 1 }]);
  });

  it('uses a weekly trigger for each weekday of a weekly routine', async () => {
    await createRoutine({ freq: 'weekly', days: [1, 4] });

    const alarms = await reconcileAlarms();

    expect(alarms.map((alarm) => [getFireDate(alarm), alarm.repeatIntervalDays])).toEqual([
      [MONDAY, 7],
      ['2027-03-04', 7],
    ]);
  });

  it('rings an 08:00 routine at 08:00 after a move from New York to Honolulu', async () => {
    await createRoutine();
    await reconcileAlarms();

    const alarms = await reconcileAlarms({ timeZone: HONOLULU });

    expect(alarms.map((alarm) => getFireTime(alarm, HONOLULU))).toEqual(['08:00']);
  });

  it('moves a repeating trigger on the day before daylight saving starts', async () => {
    await createRoutine();
    await reconcileAlarms();
    setClock('2027-03-13', '08:00');

    const alarms = await reconcileAlarms();

    expect(alarms).toMatchObject([{ fireAtMs: Date.parse('2027-03-14T12:00:00Z') }]);
  });

  it('leaves a repeating trigger in place after it rings', async () => {
    await createRoutine();
    const alarm = await ringNextAlarm();

    expect(await reconcileAlarms()).toEqual([alarm]);
  });

  it.each(['done', 'skipped'])(
    'has no trigger that could ring on a day already %s',
    async (state) => {
      const { id } = await createRoutine();
      await logRoutineDay(database, id, MONDAY, state);

      const alarms = await reconcileAlarms();

      expect(getFireDate(alarms[0])).toBe(TUESDAY);
      expect(alarms.slice(0, 7).map((alarm) => alarm.repeatIntervalDays)).toEqual([
        7,
        7,
        7,
        7,
        7,
        7,
        null,
      ]);
    },
  );

  it('returns to one daily trigger once the time of the finished day has passed', async () => {
    const { id } = await createRoutine();
    await logRoutineDay(database, id, MONDAY, 'done');
    await reconcileAlarms();
    setClock(MONDAY, '08:30');

    expect(await reconcileAlarms()).toMatchObject([{ repeatIntervalDays: 1 }]);
  });

  it('uses no repeating trigger for a routine that starts next month', async () => {
    await createRoutine({ startDate: '2027-04-01' });

    const alarms = await reconcileAlarms();

    expect(alarms.map((alarm) => alarm.repeatIntervalDays)).toEqual(Array(10).fill(null));
  });

  it('clamps a monthly routine to the end of a short month', async () => {
    await createRoutine({ freq: 'monthly', days: [31] });

    const alarms = await reconcileAlarms();

    expect(alarms.slice(0, 3).map(getFireDate)).toEqual(['2027-03-31', '2027-04-30', '2027-05-31']);
  });

  it('does not ring for a routine without a time', async () => {
    await createRoutine({ time: null });

    expect(await reconcileAlarms()).toEqual([]);
  });
});

describe('notification actions', () => {
  it("logs Done on the routine's last ring, not on the day of the press", async () => {
    await createRoutine();
    const alarm = await ringNextAlarm();
    setClock('2027-03-05', '00:30');

    await applyAlarmAction(database, 'done', alarm, NEW_YORK);

    expect(await listRoutineOccurrences(database, '2027-03-04')).toMatchObject([
      { occurrence: { isDone: true } },
    ]);
  });

  it('leaves an event open after Done', async () => {
    const { id } = await createReminder({ type: 'event' });

    await applyAlarmAction(database, 'done', await ringNextAlarm(), NEW_YORK);

    expect(await getEntity(database, 'item', id)).toMatchObject({ status: 'open' });
  });

  it('ignores Done for an item that was let go meanwhile', async () => {
    const { id } = await createReminder();
    const alarm = await ringNextAlarm();
    await letGoOfItem(database, id, '');

    await applyAlarmAction(database, 'done', alarm, NEW_YORK);

    expect(await getEntity(database, 'item', id)).toMatchObject({ status: 'letGo' });
  });

  it('rings again 10 minutes after Snooze', async () => {
    await createReminder();

    await applyAlarmAction(database, 'snooze', await ringNextAlarm(), NEW_YORK);

    expect((await reconcileAlarms()).map((alarm) => getFireTime(alarm))).toEqual(['09:10']);
  });

  it('drops a snooze when the item is rescheduled', async () => {
    const { id } = await createReminder();
    await applyAlarmAction(database, 'snooze', await ringNextAlarm(), NEW_YORK);

    await updateEntity(database, 'item', id, { alarmAt: toTimestamp(TUESDAY, '09:00') });

    expect((await reconcileAlarms()).map(getFireDate)).toEqual([TUESDAY]);
  });

  it('drops the snooze of a routine that is then ticked off', async () => {
    const { id } = await createRoutine();
    await applyAlarmAction(database, 'snooze', await ringNextAlarm(), NEW_YORK);

    await logRoutineDay(database, id, MONDAY, 'done');

    expect(await reconcileAlarms()).toMatchObject([{ repeatIntervalDays: 1 }]);
  });
});
