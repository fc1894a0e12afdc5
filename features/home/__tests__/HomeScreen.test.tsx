import { addCalendarDays, createDueFields, getCalendarDate } from '@dayleaf/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { renderScreen } from '@/dev/testing/renderScreen';
import { createItem } from '@/services/commands/items';
import { HomeScreen } from '../screens/HomeScreen';

const TIME_ZONE = 'America/New_York';

function createDueItem(database, title, dayOffset, type = 'todo') {
  const date = addCalendarDays(getCalendarDate(new Date(), TIME_ZONE), dayOffset);
  return createItem(database, { type, title, ...createDueFields(date, null, TIME_ZONE) });
}

it('greets the user by name', async () => {
  await renderScreen(HomeScreen);

  expect(await screen.findByText(/^Good (morning|afternoon|evening), Mina$/)).toBeOnTheScreen();
});

it('shows the first-to-do prompt for an empty account', async () => {
  await renderScreen(HomeScreen);

  expect(await screen.findByText('Nothing yet: add your first to-do')).toBeOnTheScreen();
});

it('lists an overdue to-do', async () => {
  await renderScreen(HomeScreen, {
    seedDatabase: (database) => createDueItem(database, 'Renew passport', -3),
  });

  expect(await screen.findByText('Renew passport')).toBeOnTheScreen();
});

it('omits a to-do that is due tomorrow', async () => {
  await renderScreen(HomeScreen, {
    seedDatabase: (database) => createDueItem(database, 'Renew passport', 1),
  });

  expect(await screen.findByText('Nothing planned for today')).toBeOnTheScreen();
});

it('filters by the selected type chip', async () => {
  await renderScreen(HomeScreen, {
    seedDatabase: async (database) => {
      await createDueItem(database, 'Renew passport', 0);
      await createDueItem(database, 'Call landlord', 0, 'reminder');
    },
  });
  await screen.findByText('Renew passport');

  fireEvent.press(screen.getByRole('radio', { name: 'Reminders' }));

  expect(await screen.findByText('Call landlord')).toBeOnTheScreen();
  expect(screen.queryByText('Renew passport')).toBeNull();
});

it('says so when the server is unreachable', async () => {
  const device = createTestDevice();
  device.fakeApi.switches.isFailing = true;

  await renderScreen(HomeScreen, { device });

  expect(await screen.findByText("You're offline. Changes will sync later.")).toBeOnTheScreen();
});
