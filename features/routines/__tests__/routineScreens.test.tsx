import { addCalendarDays, createId, getCalendarDate } from '@dayleaf/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@/dev/testing/renderScreen';
import type { Database } from '@/repositories/database';
import { createItem } from '@/services/commands/items';
import { logRoutineDay } from '@/services/commands/routines';
import { RoutineScreen } from '../screens/RoutineScreen';
import { RoutinesSection } from '../screens/RoutinesSection';

const itemId = createId();

/** A daily routine that was done only yesterday. */
async function seedRoutine(database: Database, fields = {}) {
  await createItem(database, {
    id: itemId,
    type: 'routine',
    title: 'Read',
    routineRule: { freq: 'daily', days: [], interval: 1, startDate: '2025-01-01', time: null },
    ...fields,
  });
  await logRoutineDay(
    database,
    itemId,
    addCalendarDays(getCalendarDate(new Date(), 'America/New_York'), -1),
    'done',
  );
}

it('ticks off today from the week strip', async () => {
  await renderScreen(RoutinesSection, { seedDatabase: seedRoutine });

  fireEvent.press(await screen.findByRole('checkbox', { name: /, planned$/ }));

  expect(await screen.findByLabelText('Read, Every day, streak of 2')).toBeOnTheScreen();
});

it('lists an archived routine only under Archived', async () => {
  await renderScreen(RoutinesSection, {
    seedDatabase: (database) => seedRoutine(database, { status: 'archived' }),
  });
  await screen.findByText('No routines yet');

  fireEvent.press(screen.getByRole('radio', { name: 'Archived' }));

  expect(await screen.findByText('Read')).toBeOnTheScreen();
});

it('keeps the streak when today is skipped', async () => {
  await renderScreen(RoutineScreen, { params: { itemId }, seedDatabase: seedRoutine });

  fireEvent.press(await screen.findByLabelText('Skip today'));

  await screen.findByText(/^Skipped today/);
  expect(screen.getByLabelText('Streak: 1')).toBeOnTheScreen();
});

it('marks a missed day as done', async () => {
  await renderScreen(RoutineScreen, { params: { itemId }, seedDatabase: seedRoutine });
  fireEvent.press(await screen.findByLabelText('Previous month'));

  fireEvent.press(await screen.findByLabelText(/ 10, missed$/));
  fireEvent.press(await screen.findByLabelText('Done'));

  expect(await screen.findByLabelText(/ 10, done$/)).toBeOnTheScreen();
});

it('says so when the routine does not exist', async () => {
  await renderScreen(RoutineScreen, { params: { itemId } });

  expect(await screen.findByText('This routine is gone')).toBeOnTheScreen();
});
