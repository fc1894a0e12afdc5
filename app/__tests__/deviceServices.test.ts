import { waitFor } from '@testing-library/react-native';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { resetAppStateBeforeEach, setAppState } from '@/dev/testing/deviceState';
import { saveAppLock, useAppLockStore } from '@/features/appLock/appLockStore';
import { saveEntityRows } from '@/repositories/entities';
import { createEntity, getEntity } from '@/services/commands/entities';
import { completeItem } from '@/services/commands/items';
import { useLaunchRequestStore } from '../navigation/launchRequestStore';
import { startDeviceServices } from '../startDeviceServices';

resetAppStateBeforeEach();
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-01T15:00:00Z') });
  useAppLockStore.setState(useAppLockStore.getInitialState());
});
afterEach(() => jest.useRealTimers());

async function startDevice() {
  const publishTimeline = jest.fn(async () => undefined);
  const device = createTestDevice({ widgets: { publishTimeline, setRefreshListener: jest.fn() } });
  startDeviceServices(device.platform, device.sessionManager);
  const session = await device.signIn();
  await jest.advanceTimersByTimeAsync(100);
  const getTodayWidget = () => publishTimeline.mock.lastCall[0][0].today;
  return { ...device, ...session, scheduler: device.platform.alarms, getTodayWidget };
}

async function createReminder({ database }) {
  const dueAt = '2027-03-01T16:00:00.000Z';
  const reminder = await createEntity(database, 'item', {
    type: 'reminder',
    title: 'Pay rent',
    dueAt,
    alarmAt: dueAt,
  });
  await jest.advanceTimersByTimeAsync(30_000);
  return reminder;
}

async function ringReminder(device) {
  await createReminder(device);
  const [alarm] = device.scheduler.scheduledAlarms.values();
  jest.setSystemTime(alarm.fireAtMs);
  device.scheduler.scheduledAlarms.clear();
  return alarm;
}

async function startUnaskedDevice() {
  const device = await startDevice();
  device.scheduler.permissions = { canRequest: true, restrictions: ['notifications'] };
  await device.scheduler.emitEvent({ type: 'systemChange' });
  return device;
}

describe('alarms', () => {
  it('does not request permission while no alarm is set', async () => {
    const { scheduler } = await startUnaskedDevice();

    expect(scheduler.permissions.canRequest).toBe(true);
  });

  it('requests permission for the first alarm and then schedules it', async () => {
    const device = await startUnaskedDevice();

    await createReminder(device);

    expect(device.scheduler.scheduledAlarms.size).toBe(1);
  });

  it('completes the item of an inactive account on Done', async () => {
    const device = await startDevice();
    const alarm = await ringReminder(device);
    await device.signIn('jo@example.com', 'Jo');

    await device.scheduler.emitEvent({ type: 'done', alarm });

    expect(await getEntity(device.database, 'item', alarm.itemId)).toMatchObject({
      status: 'done',
    });
  });

  it('has scheduled a snooze by the time that its background event settles', async () => {
    const device = await startDevice();
    const alarm = await ringReminder(device);
    setAppState('background');

    await device.scheduler.emitEvent({ type: 'snooze', alarm });

    expect([...device.scheduler.scheduledAlarms.values()]).toMatchObject([
      { fireAtMs: alarm.fireAtMs + 600_000 },
    ]);
  });

  it("switches to an alarm's account when it is tapped", async () => {
    const device = await startDevice();
    const alarm = await ringReminder(device);
    await device.signIn('jo@example.com', 'Jo');

    await device.scheduler.emitEvent({ type: 'open', alarm });

    expect(device.sessionManager.store.getState().activeSession.accountId).toBe(device.accountId);
    expect(useLaunchRequestStore.getState().request).toEqual({ type: 'alarm', alarm });
  });

  it("keeps an account's alarms after a switch to another", async () => {
    const device = await startDevice();
    await createReminder(device);

    await device.signIn('jo@example.com', 'Jo');

    await waitFor(() =>
      expect([...device.scheduler.scheduledAlarms.values()]).toMatchObject([
        { body: expect.stringContaining('mina@example.com') },
      ]),
    );
  });

  it("cancels an account's alarms on sign-out", async () => {
    const device = await startDevice();
    await createReminder(device);
    expect(device.scheduler.scheduledAlarms.size).toBe(1);

    await device.sessionManager.signOut(device.accountId);

    await waitFor(() => expect(device.scheduler.scheduledAlarms.size).toBe(0));
  });

  it('reconciles once for a burst of pulled pages', async () => {
    const device = await startDevice();
    const reminder = await createReminder(device);
    const scheduleAlarm = jest.spyOn(device.scheduler, 'scheduleAlarm');

    for (let pageIndex = 0; pageIndex < 20; pageIndex++) {
      const pulledItem = { ...reminder, title: `Page ${pageIndex}` };
      await device.database.runTransaction((transaction) =>
        saveEntityRows(transaction, 'item', [pulledItem]),
      );
      await jest.advanceTimersByTimeAsync(50);
    }
    await jest.advanceTimersByTimeAsync(2000);

    expect(scheduleAlarm.mock.calls).toMatchObject([[{ title: 'Page 19' }]]);
  });
});

describe('widgets', () => {
  it('shows a new item', async () => {
    const device = await startDevice();

    await createReminder(device);

    expect(device.getTodayWidget().rows).toMatchObject([{ title: 'Pay rent' }]);
  });

  it('shows an edit as soon as the app is left', async () => {
    const device = await startDevice();
    const { id } = await createReminder(device);
    await completeItem(device.database, id);

    setAppState('background');
    await jest.advanceTimersByTimeAsync(10);

    expect(device.getTodayWidget().rows).toEqual([]);
  });

  it.each([
    [
      'an account switch',
      (device) => device.signIn('jo@example.com', 'Jo'),
      'Nothing left for today',
    ],
    [
      'sign-out',
      (device) => device.sessionManager.signOut(device.accountId),
      'Sign in to see your plans',
    ],
    [
      'app lock',
      ({ platform }) => saveAppLock(platform.secureStorage, { isEnabled: true, timeoutMs: 0 }),
      'Hidden by app lock',
    ],
  ])('removes its content on %s', async (_change, applyChange, message) => {
    const device = await startDevice();
    await createReminder(device);

    await applyChange(device);

    await waitFor(() => expect(device.getTodayWidget()).toMatchObject({ rows: [], message }));
  });
});
