import { createDueFields, getCalendarDate, getMonthStart } from '@dayleaf/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@/dev/testing/renderScreen';
import { useQuickCaptureStore } from '@/features/capture/quickCaptureStore';
import { closeDay } from '@/services/commands/dayClosing';
import { createItem } from '@/services/commands/items';
import { CalendarSection } from '../screens/CalendarSection';

const timeZone = 'America/New_York';
const today = getCalendarDate(new Date(), timeZone);

it('starts a capture on the selected day', async () => {
  await renderScreen(CalendarSection);
  fireEvent.press(await screen.findByLabelText('Next month'));

  fireEvent.press(screen.getByLabelText('Add on this day'));

  expect(useQuickCaptureStore.getState().defaults.dueDate).toBe(getMonthStart(today, 1));
});

it('shows the mood and note of a past day', async () => {
  const closing = {
    date: getMonthStart(today, -1),
    timeZone,
    decisionsByItemId: {},
    mood: 5,
    note: 'Drew for two hours',
  };
  await renderScreen(CalendarSection, { seedDatabase: (database) => closeDay(database, closing) });

  fireEvent.press(await screen.findByLabelText('Previous month'));

  expect(await screen.findByLabelText('A great day, Drew for two hours')).toBeOnTheScreen();
});

it('filters the agenda by type', async () => {
  await renderScreen(CalendarSection, {
    seedDatabase: (database) =>
      createItem(database, {
        type: 'todo',
        title: 'Pay rent',
        ...createDueFields(today, null, timeZone),
      }),
  });
  await screen.findByText('Pay rent');

  fireEvent.press(screen.getByLabelText('Filter the calendar'));
  fireEvent.press(await screen.findByLabelText('Events'));

  expect(await screen.findByText('No events on this day')).toBeOnTheScreen();
});

it('offers to close a past day that has no mood in the Moods view', async () => {
  const { onNavigate } = await renderScreen(CalendarSection);
  fireEvent.press(screen.getByLabelText('Filter the calendar'));
  fireEvent.press(await screen.findByLabelText(/^Moods/));
  fireEvent.press(screen.getByLabelText('Previous month'));

  fireEvent.press(await screen.findByLabelText(/^Close this day/));

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'DayClosing', params: { date: getMonthStart(today, -1) } }),
  );
});
