import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { createEntities, deleteEntity, updateEntity } from '@/services/commands/entities';
import { completeItem, letGoOfItem, setItemArchived } from '@/services/commands/items';
import {
  accountStores,
  createReminder,
  createRoutine,
  database,
  MONDAY,
  reconcileAlarms,
  reconciler,
  recordNativeCalls,
  restartReconciler,
  ringNextAlarm,
  scheduler,
  setClock,
  toTimestamp,
} from './alarmFixture';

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
  restartReconciler();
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
