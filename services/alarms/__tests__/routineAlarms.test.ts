import { logRoutineDay } from '@/services/commands/routines';
import {
  createRoutine,
  database,
  getFireDate,
  getFireTime,
  HONOLULU,
  MONDAY,
  reconcileAlarms,
  ringNextAlarm,
  setClock,
  TUESDAY,
} from './alarmFixture';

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
