import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { renderScreen } from '@/dev/testing/renderScreen';
import { savePreference } from '@/repositories/preferences';
import { listRecordFields } from '@/repositories/records';
import { createEntities } from '@/services/commands/entities';
import { updateRecord } from '@/services/commands/records';
import { WEEK_START_KEY } from '@/services/hooks/useWeekStart';
import { RecordsSection } from '../screens/RecordsSection';

const [RUNNING, WATER, NOTE, RECORD] = [1, 2, 3, 4].map(
  (digit) => `00000000-0000-4000-8000-00000000000${digit}`,
);
const TODAY = '2027-01-03';

// Jest's scroll views have no native tag, which Reanimated warns about for the drag's auto-scroll.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T17:00:00Z`), advanceTimers: true });
});
afterEach(() => jest.useRealTimers());

function renderRecordBook(valuesByRecord = [], weekStartsOn = 0) {
  return renderScreen(RecordsSection, {
    seedDatabase: async (database) => {
      await savePreference(database, WEEK_START_KEY, weekStartsOn);
      await createEntities(database, 'recordField', [
        { id: RUNNING, name: 'Running', kind: 'duration', unit: 'min', order: 0 },
        { id: WATER, name: 'Water', kind: 'number', unit: 'l', order: 1 },
        { id: NOTE, name: 'Note', kind: 'text', order: 2 },
      ]);
      await createEntities(
        database,
        'record',
        valuesByRecord.map((values, index) => ({
          id: index === 0 ? RECORD : undefined,
          date: TODAY,
          values,
        })),
      );
    },
  });
}

async function pressControl(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

async function typeInto(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

it.each([
  ['Saturday', 6, 'Week of Jan 2'],
  ['Sunday', 0, 'Week of Jan 3'],
  ['Monday', 1, 'Week of Dec 28, 2026'],
])(
  'puts a Sunday record in one week of the table and the chart when weeks start on %s',
  async (_, weekStartsOn, expectedWeek) => {
    await renderRecordBook([{ [RUNNING]: 30 }], weekStartsOn);
    expect(await screen.findByLabelText(`Running total, ${expectedWeek}: 30m`)).toBeOnTheScreen();

    await pressControl('Chart');

    expect(await screen.findByLabelText('Running')).toHaveAccessibilityValue({
      text: `${expectedWeek}: 30 min`,
    });
  },
);

it('adds a starter field from the empty state', async () => {
  await renderScreen(RecordsSection);

  await pressControl('Add Reading');

  expect(await screen.findByLabelText('Reading column')).toBeOnTheScreen();
});

it('refuses a second field with the same name', async () => {
  await renderRecordBook();
  await pressControl('Fields');
  await pressControl('Add a field');

  await typeInto('Name', ' running ');
  await pressControl('Save field');

  expect(await screen.findByText('You already have a field with this name.')).toBeOnTheScreen();
});

it('moves a column from its menu', async () => {
  const { database } = await renderRecordBook();

  await pressControl('Running column');
  await pressControl('Move right');

  await waitFor(async () => expect((await listRecordFields(database))[1].name).toBe('Running'));
});

it('adds a record on the day of the tapped cell', async () => {
  await renderRecordBook();

  await pressControl('Running, Tue, Jan 5: empty');
  await typeInto('Running', '1:30');
  await pressControl('Save record');

  expect(await screen.findByLabelText('Running, Tue, Jan 5: 1h 30m')).toBeOnTheScreen();
});

it.each([
  ['a while', 'Enter a time like 90, 1:30 or 1h 30m.'],
  ['  ', 'Fill in at least one field.'],
])('explains why "%s" cannot be saved', async (text, expectedMessage) => {
  await renderRecordBook();
  await pressControl('Add record');

  await typeInto('Running', text);
  await pressControl('Save record');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('offers the typed values again after the form is dismissed', async () => {
  await renderRecordBook();
  await pressControl('Add record');
  await typeInto('Note', 'Frost');

  fireEvent(screen.getByLabelText('New record'), 'accessibilityEscape');
  fireEvent.press(await screen.findByText('Keep editing'));

  expect(await screen.findByDisplayValue('Frost')).toBeOnTheScreen();
});

it('keeps a value that was changed elsewhere while the form was open', async () => {
  const { database } = await renderRecordBook([{ [RUNNING]: 30, [WATER]: 1 }]);
  await pressControl('Running, Sun, Jan 3: 30m');
  await typeInto('Running', '45');
  await updateRecord(database, RECORD, { values: { [WATER]: 2 } });

  await pressControl('Save record');

  await screen.findByLabelText('Running, Sun, Jan 3: 45m');
  expect(screen.getByLabelText('Water, Sun, Jan 3: 2')).toBeOnTheScreen();
});

it('deletes one of several records of a day', async () => {
  await renderRecordBook([{ [RUNNING]: 30 }, { [RUNNING]: 20 }]);
  await pressControl('Running, Sun, Jan 3: 50m');

  await pressControl('Running: 30m');
  await pressControl('Delete record');

  expect(await screen.findByLabelText('Running, Sun, Jan 3: 20m')).toBeOnTheScreen();
});

it('restores a deleted record with Undo', async () => {
  await renderRecordBook([{ [RUNNING]: 30 }]);
  await pressControl('Running, Sun, Jan 3: 30m');
  await pressControl('Delete record');
  await screen.findByLabelText('Running, Sun, Jan 3: empty');

  fireEvent.press(screen.getByText('Undo'));

  expect(await screen.findByLabelText('Running, Sun, Jan 3: 30m')).toBeOnTheScreen();
});

it('shows the weekly sum of 0.1 and 0.2 as 0.3', async () => {
  await renderRecordBook([{ [WATER]: 0.1 }, { [WATER]: 0.2 }]);

  expect(await screen.findByLabelText('Water total, Week of Jan 3: 0.3')).toBeOnTheScreen();
});

it('leaves text fields out of the chart', async () => {
  await renderRecordBook([{ [NOTE]: 'Frost' }]);

  await pressControl('Chart');

  await screen.findByLabelText('Running');
  expect(screen.queryByLabelText('Note')).toBeNull();
});

it('reads an empty week as 0', async () => {
  await renderRecordBook([{ [WATER]: 2 }]);
  await pressControl('Chart');

  await pressControl('Previous week');

  expect(screen.getByLabelText('Water')).toHaveAccessibilityValue({
    text: 'Week of Dec 27, 2026: 0 l',
  });
});
