import { createDocument, MAX_DOCUMENT_BYTES } from '@dayleaf/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { renderScreen } from '@/dev/testing/renderScreen';
import { createItem } from '@/services/commands/items';
import { SettingsScreen } from '../screens/SettingsScreen';

it('changes the display name', async () => {
  await renderScreen(SettingsScreen);
  fireEvent.press(screen.getByRole('button', { name: 'Name, Mina' }));

  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Minji');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('button', { name: 'Name, Minji' })).toBeOnTheScreen();
});

it('stores the appearance on the device', async () => {
  const { platform } = await renderScreen(SettingsScreen);
  fireEvent.press(screen.getByRole('button', { name: /^Appearance/ }));

  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  await waitFor(async () =>
    expect(await platform.secureStorage.getItem('appearance')).toBe('dark'),
  );
});

it('overrides the first day of the week', async () => {
  await renderScreen(SettingsScreen);
  fireEvent.press(screen.getByRole('button', { name: 'Week starts on, Automatic' }));

  fireEvent.press(await screen.findByRole('radio', { name: 'Monday' }));

  expect(await screen.findByRole('button', { name: 'Week starts on, Monday' })).toBeOnTheScreen();
});

it('counts the changes that wait while offline', async () => {
  const device = createTestDevice();
  device.fakeApi.switches.isFailing = true;

  await renderScreen(SettingsScreen, {
    device,
    seedDatabase: (database) => createItem(database, { type: 'todo', title: 'Trip' }),
  });

  expect(await screen.findByText('1 change waiting on this phone')).toBeOnTheScreen();
});

it('lists a rejected edit with its reason', async () => {
  const body = createDocument('a'.repeat(MAX_DOCUMENT_BYTES));

  await renderScreen(SettingsScreen, {
    seedDatabase: (database) => createItem(database, { type: 'memo', title: 'Novel', body }),
  });

  expect(await screen.findByText('Novel')).toBeOnTheScreen();
  expect(screen.getByText(/over 1 MB of text/)).toBeOnTheScreen();
});
