import { createDueFields, toInstant } from '@dayleaf/core';
import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { savePreference } from '@/repositories/preferences';
import { createEntity } from '@/services/commands/entities';
import { logRoutineDay } from '@/services/commands/routines';
import { WEEK_START_KEY } from '@/services/hooks/useWeekStart';
import { createWidgetTimeline } from '../createWidgetTimeline';
import { loadWidgetSources } from '../widgetSources';

const TIME_ZONE = 'America/New_York';
const MONDAY = '2027-05-31';
const TUESDAY = '2027-06-01';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

function createDueItem(title, date, time = null, fields = {}) {
  return createEntity(database, 'item', {
    type: 'todo',
    title,
    ...createDueFields(date, time, TIME_ZONE),
    ...fields,
  });
}

function createRoutine(title, days) {
  const routineRule = { freq: 'weekly', days, interval: 1, startDate: MONDAY, time: '08:00' };
  return createEntity(database, 'item', { type: 'routine', title, routineRule });
}

async function loadMondayTimeline() {
  return createWidgetTimeline(await loadWidgetSources(database, MONDAY, TIME_ZONE));
}

it("renders Tuesday correctly from Monday's data", async () => {
  await createDueItem('Renew passport', MONDAY);
  await createDueItem('Call landlord', TUESDAY, '22:30', { type: 'reminder' });
  await createDueItem('Water plants', TUESDAY);
  await createDueItem('Book flights', '2027-06-02');
  await createRoutine('Monday run', [1]);
  await createRoutine('Tuesday swim', [2]);

  const [, tuesday] = await loadMondayTimeline();

  expect(tuesday).toMatchObject({
    startsAtMs: toInstant(TUESDAY, '00:00', TIME_ZONE).getTime(),
    today: {
      weekday: 'Tuesday',
      dateLabel: 'Jun 1',
      totalCount: 4,
      rows: [
        { title: 'Tuesday swim' },
        { title: 'Call landlord' },
        { title: 'Water plants', detail: '' },
        { title: 'Renew passport', detail: 'Overdue' },
      ],
    },
  });
});

it('brings a routine that was done on Monday back on Tuesday', async () => {
  const { id } = await createRoutine('Stretch', [1, 2]);
  await logRoutineDay(database, id, MONDAY, 'done');

  const [monday, tuesday] = await loadMondayTimeline();

  expect([monday.today.totalCount, tuesday.today.totalCount]).toEqual([0, 1]);
});

it('counts overdue items beyond the rows that it loads', async () => {
  for (let index = 0; index < 30; index++) await createDueItem(`Task ${index}`, '2027-05-20');

  const [monday] = await loadMondayTimeline();

  expect([monday.today.rows.length, monday.today.totalCount]).toEqual([9, 30]);
});

it('shows the empty state when the only item is done', async () => {
  await createDueItem('Renew passport', MONDAY, null, { status: 'done' });

  const [monday] = await loadMondayTimeline();

  expect(monday.today).toMatchObject({ rows: [], message: 'Nothing left for today' });
});

it('turns the calendar to the next month at midnight', async () => {
  const [, { calendar }] = await loadMondayTimeline();

  expect(calendar.title).toBe('June 2027');
  expect(calendar.weeks.flat().filter((cell) => cell.isToday)).toMatchObject([{ label: '1' }]);
});

it('marks an all-day item and a late evening event on their local date', async () => {
  await createDueItem('Pay rent', '2027-06-10');
  await createDueItem('Concert', '2027-06-10', '23:00', { type: 'event' });

  const [, { calendar }] = await loadMondayTimeline();

  expect(calendar.weeks.flat().filter((cell) => cell.markColors.length > 0)).toMatchObject([
    { label: '10', markColors: ['info', 'eventAccent'] },
  ]);
});

it('starts the week on the day chosen in Settings', async () => {
  await savePreference(database, WEEK_START_KEY, 1);

  const [monday] = await loadMondayTimeline();

  expect(monday.calendar.weekdayLabels.join('')).toBe('MTWTFSS');
});

it('ends with an entry that asks for the app instead of showing an old date', async () => {
  const timeline = await loadMondayTimeline();

  expect(timeline.at(-1).today).toMatchObject({
    dateLabel: 'Today',
    message: 'Open Dayleaf to catch up',
  });
});
