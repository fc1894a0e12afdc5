import { addCalendarDays, createChecklist, createDueFields, getCalendarDate } from '@dayleaf/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { create } from 'zustand';
import { resetAppStateBeforeEach, setAppState } from '@/dev/testing/deviceState';
import { renderScreen } from '@/dev/testing/renderScreen';
import { MemosSection } from '@/features/memos/screens/MemosSection';
import { items, routineLogs } from '@/repositories/schema/entities';
import { createEntities } from '@/services/commands/entities';
import { createItem } from '@/services/commands/items';
import { createDailyRule } from '@/services/commands/routineRules';
import { ItemRow } from '../components/ItemRow';
import { RemindersSection } from '../screens/RemindersSection';
import { TodosSection } from '../screens/TodosSection';

const TIME_ZONE = 'America/New_York';
const getDate = (dayOffset: number) =>
  addCalendarDays(getCalendarDate(new Date(), TIME_ZONE), dayOffset);

resetAppStateBeforeEach();

function renderSection(Section, ...newItems: object[]) {
  return renderScreen(Section, {
    seedDatabase: (database) =>
      createEntities(
        database,
        'item',
        newItems.map((fields) => ({ type: 'todo', title: 'Buy stamps', ...fields })),
      ),
  });
}

function renderOccurrence(date: string) {
  let item;
  const occurrence = { date, isDone: false, isSkipped: false, streak: 0 };
  return renderScreen(() => <ItemRow entry={{ item, projectTitle: null, occurrence }} />, {
    seedDatabase: async (database) => {
      item = await createItem(database, {
        type: 'routine',
        title: 'Stretch',
        routineRule: createDailyRule(getDate(-5)),
      });
    },
  });
}

async function runRowAction(rowName: string | RegExp, actionName: string) {
  fireEvent(await screen.findByRole('button', { name: rowName }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

describe('To-dos', () => {
  it('lists a ticked to-do under Completed', async () => {
    await renderSection(TodosSection, {});

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Buy stamps' }));
    await screen.findByText('No to-dos right now');
    fireEvent.press(screen.getByRole('tab', { name: 'Completed' }));

    expect(await screen.findByRole('checkbox', { name: 'Buy stamps' })).toBeChecked();
  });

  it('cancels a tick that is tapped again during the pause', async () => {
    const { database } = await renderSection(TodosSection, {}, { title: 'Post the card' });
    const checkbox = await screen.findByRole('checkbox', { name: 'Buy stamps' });

    fireEvent.press(checkbox);
    fireEvent.press(checkbox);
    fireEvent.press(screen.getByRole('checkbox', { name: 'Post the card' }));

    await screen.findByText('Marked as done');
    expect(await database.orm.select().from(items).orderBy(items.title)).toMatchObject([
      { status: 'open' },
      { status: 'done' },
    ]);
  });

  it.each([
    ['the app goes to the background', () => setAppState('background')],
    ['its list closes', () => fireEvent.press(screen.getByRole('tab', { name: 'Completed' }))],
  ])('writes a tick without the pause when %s', async (_name, interruptPause) => {
    const { database } = await renderSection(TodosSection, {});
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Buy stamps' }));

    interruptPause();

    expect(await database.orm.select().from(items)).toMatchObject([{ status: 'done' }]);
  });

  it('writes both ticks when a row is recycled during the pause', async () => {
    const useRowItem = create(() => ({ item: null }));
    const RecycledRow = () => <ItemRow entry={{ ...useRowItem(), projectTitle: null }} />;
    const { database } = await renderScreen(RecycledRow, {
      seedDatabase: async (database) =>
        useRowItem.setState({ item: await createItem(database, { type: 'todo', title: 'First' }) }),
    });
    const secondItem = await createItem(database, { type: 'todo', title: 'Second' });
    fireEvent.press(screen.getByRole('checkbox', { name: 'First' }));

    act(() => useRowItem.setState({ item: secondItem }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Second' }));

    await waitFor(async () =>
      expect(await database.orm.select().from(items)).toMatchObject([
        { status: 'done' },
        { status: 'done' },
      ]),
    );
  });

  it('returns to Open when the Let go filter is turned off', async () => {
    await renderSection(TodosSection, {});
    fireEvent.press(screen.getByRole('checkbox', { name: 'Let go' }));

    fireEvent.press(screen.getByRole('checkbox', { name: 'Let go' }));

    expect(screen.getByRole('tab', { name: 'Open' })).toBeSelected();
  });

  it('announces a past due date as overdue', async () => {
    await renderSection(TodosSection, createDueFields(getDate(-1), null, TIME_ZONE));

    expect(
      await screen.findByRole('button', { name: 'Buy stamps, Overdue, Yesterday' }),
    ).toBeOnTheScreen();
  });

  it('groups by the chosen sort order', async () => {
    await renderSection(TodosSection, { priority: 'high' });

    fireEvent.press(screen.getByRole('button', { name: 'Sort' }));
    fireEvent.press(await screen.findByRole('radio', { name: 'Priority' }));

    expect(await screen.findByText('High priority')).toBeOnTheScreen();
  });

  it('restores a deleted to-do on Undo', async () => {
    await renderSection(TodosSection, {});
    await runRowAction('Buy stamps', 'Delete');
    await screen.findByText('No to-dos right now');

    fireEvent.press(screen.getByText('Undo'));

    expect(await screen.findByText('Buy stamps')).toBeOnTheScreen();
  });

  it('names the limit when a let-go reason is too long', async () => {
    await renderSection(TodosSection, {});
    await runRowAction('Buy stamps', 'Let go');

    fireEvent.changeText(await screen.findByLabelText('Reason (optional)'), 'x'.repeat(501));

    expect(await screen.findByText('A reason can have up to 500 characters.')).toBeOnTheScreen();
  });
});

describe('a routine occurrence', () => {
  it('logs its day when ticked', async () => {
    const { database } = await renderOccurrence(getDate(-1));

    fireEvent.press(screen.getByRole('checkbox'));

    await screen.findByText('Marked as done');
    expect(await database.orm.select().from(routineLogs)).toMatchObject([
      { date: getDate(-1), done: true },
    ]);
  });

  it('logs its day when skipped', async () => {
    const { database } = await renderOccurrence(getDate(0));

    await runRowAction(/^Stretch/, 'Skip this day');

    await screen.findByText('Day skipped');
    expect(await database.orm.select().from(routineLogs)).toMatchObject([{ skipped: true }]);
  });

  it('cannot be ticked before its day', async () => {
    await renderOccurrence(getDate(2));

    fireEvent.press(screen.getByRole('checkbox'));

    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  it('opens the Routine screen', async () => {
    const { onNavigate } = await renderOccurrence(getDate(0));

    fireEvent.press(screen.getByRole('button', { name: /^Stretch/ }));

    expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'Routine' }));
  });
});

it('lists an archived reminder only under Archived', async () => {
  await renderSection(RemindersSection, { type: 'reminder', status: 'archived' });
  await screen.findByText('No reminders right now');

  fireEvent.press(screen.getByRole('button', { name: 'Show archived' }));

  expect(await screen.findByText('Buy stamps')).toBeOnTheScreen();
});

it("shows a memo's checklist progress", async () => {
  const checklist = createChecklist([
    { text: 'Shoes', checked: true },
    { text: 'Hat', checked: false },
  ]);

  await renderSection(MemosSection, { type: 'memo', body: { type: 'doc', content: [checklist] } });

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
});
