import { createDueFields } from '@dayleaf/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { failWrites } from '@/dev/testing/failWrites';
import { renderScreen } from '@/dev/testing/renderScreen';
import { findDayClose } from '@/repositories/dayCloses';
import { getPreference } from '@/repositories/preferences';
import { closeDay } from '@/services/commands/dayClosing';
import { createEntities } from '@/services/commands/entities';
import { saveClosingDraft } from '../hooks/useClosingDraft';
import { DayClosingScreen } from '../screens/DayClosingScreen';

const date = '2025-03-14';
const CLOSING = { date, timeZone: 'UTC', decisionsByItemId: {} };

it('stores the note as a draft while it is typed', async () => {
  const { database } = await renderScreen(DayClosingScreen, { params: { date } });

  fireEvent.changeText(await screen.findByLabelText('Note'), 'Good run');

  await waitFor(async () =>
    expect(await getPreference(database, `dayClosingDraft:${date}`)).toMatchObject({
      note: 'Good run',
    }),
  );
});

it('finishes the day from a stored draft, and removes the draft', async () => {
  const { database } = await renderScreen(DayClosingScreen, {
    params: { date },
    seedDatabase: (database) => saveClosingDraft(database, date, { mood: 5, note: 'Good run' }),
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Finish the day' }));

  await screen.findByText('Day closed');
  expect(await findDayClose(database, date)).toMatchObject({ mood: 5, note: 'Good run' });
  expect(await getPreference(database, `dayClosingDraft:${date}`)).toBeNull();
});

it('leaves no draft when the day is finished straight after typing', async () => {
  const { database } = await renderScreen(DayClosingScreen, { params: { date } });
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Good run');

  fireEvent.press(screen.getByRole('button', { name: 'Finish the day' }));
  await screen.findByText('Day closed');
  await screen.unmountAsync();

  expect(await getPreference(database, `dayClosingDraft:${date}`)).toBeNull();
});

it('reports a failed write and keeps the note', async () => {
  const context = await renderScreen(DayClosingScreen, { params: { date } });
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Good run');
  await failWrites(context);

  fireEvent.press(screen.getByRole('button', { name: 'Finish the day' }));

  expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Good run');
});

it('keeps the note being typed when the day is closed elsewhere', async () => {
  const { database } = await renderScreen(DayClosingScreen, { params: { date } });
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Typed here');

  await closeDay(database, { ...CLOSING, mood: 2, note: 'Typed elsewhere' });

  await screen.findByRole('button', { name: 'Save changes' });
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Typed here');
});

it('moves a whole backlog at once, the rows not yet shown included', async () => {
  const todo = { type: 'todo', title: 'Order seeds', ...createDueFields(date, null, 'UTC') };
  await renderScreen(DayClosingScreen, {
    params: { date },
    seedDatabase: (database) => createEntities(database, 'item', Array(20).fill(todo)),
  });

  fireEvent.press(await screen.findByLabelText('Move all to next day'));
  fireEvent.press(screen.getByLabelText('Finish the day'));

  expect(await screen.findByLabelText('Moved: 20')).toBeOnTheScreen();
});

it.each(['2025-02-30', '2999-01-01'])('opens on today when a link names %s', async (linkedDate) => {
  await renderScreen(DayClosingScreen, { params: { date: linkedDate } });

  expect(await screen.findByText('How was today?')).toBeOnTheScreen();
});
