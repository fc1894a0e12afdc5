// Before each test: one empty account, an empty scheduler, and the clock at 07:00 on a Monday in New York.
import { getCalendarDate, getWallClockTime, toInstant } from '@dayleaf/core';
import { createStandInAlarmScheduler } from '@/dev/standIns/alarms';
import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { createEntity } from '@/services/commands/entities';
import { createAlarmReconciler } from '../createAlarmReconciler';

export const NEW_YORK = 'America/New_York';
export const HONOLULU = 'Pacific/Honolulu';
export const MONDAY = '2027-03-01';
export const TUESDAY = '2027-03-02';

export const toTimestamp = (date, time) => toInstant(date, time, NEW_YORK).toISOString();
export const setClock = (date, time) => jest.setSystemTime(toInstant(date, time, NEW_YORK));
export const getFireDate = (alarm) => getCalendarDate(new Date(alarm.fireAtMs), NEW_YORK);
export const getFireTime = (alarm, timeZone = NEW_YORK) =>
  getWallClockTime(new Date(alarm.fireAtMs), timeZone);

export let database;
export let scheduler;
export let reconciler;
export let accountStores;

beforeEach(async () => {
  jest.useFakeTimers();
  setClock(MONDAY, '07:00');
  database = await createTestDatabase();
  scheduler = createStandInAlarmScheduler();
  restartReconciler();
  accountStores = [{ account: { id: database.accountId, email: 'mina@example.com' }, database }];
});
afterEach(() => jest.useRealTimers());

export function restartReconciler() {
  reconciler = createAlarmReconciler(scheduler);
}

export async function reconcileAlarms(options = {}) {
  await reconciler.reconcileAlarms({ accountStores, timeZone: NEW_YORK, ...options });
  return [...scheduler.scheduledAlarms.values()].sort(
    (left, right) => left.fireAtMs - right.fireAtMs,
  );
}

export function createReminder(fields = {}, targetDatabase = database) {
  const dueAt = toTimestamp(MONDAY, '09:00');
  return createEntity(targetDatabase, 'item', {
    type: 'reminder',
    title: 'Pay rent',
    dueAt,
    alarmAt: dueAt,
    ...fields,
  });
}

export function createRoutine(rule = {}) {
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
export async function ringNextAlarm() {
  const [alarm] = await reconcileAlarms();
  jest.setSystemTime(alarm.fireAtMs);
  if (!alarm.repeatIntervalDays) scheduler.scheduledAlarms.delete(alarm.id);
  scheduler.displayedAlarms.set(alarm.id, alarm);
  reconciler.invalidateSystemState();
  return alarm;
}

/** Returns the names of the scheduler methods that are called from now on. */
export function recordNativeCalls() {
  const calledNames = [];
  for (const [name, method] of Object.entries(scheduler))
    if (typeof method === 'function')
      scheduler[name] = (...parameters) => {
        calledNames.push(name);
        return method(...parameters);
      };
  return calledNames;
}
