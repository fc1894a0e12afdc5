import { listRoutineOccurrences } from '@/repositories/routines';
import { getEntity, updateEntity } from '@/services/commands/entities';
import { letGoOfItem } from '@/services/commands/items';
import { logRoutineDay } from '@/services/commands/routines';
import { applyAlarmAction } from '../applyAlarmAction';
import {
  createReminder,
  createRoutine,
  database,
  getFireDate,
  getFireTime,
  MONDAY,
  NEW_YORK,
  reconcileAlarms,
  ringNextAlarm,
  setClock,
  toTimestamp,
  TUESDAY,
} from './alarmFixture';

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
