import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { resetAppStateBeforeEach, setAppState } from '@/dev/testing/deviceState';
import { renderScreen } from '@/dev/testing/renderScreen';
import { AlarmPermissionBanner } from '../components/AlarmPermissionBanner';

resetAppStateBeforeEach();

async function renderBanner(restrictions, canRequest = false) {
  const device = createTestDevice();
  device.platform.alarms.permissions = { canRequest, restrictions };
  const { session } = await renderScreen(AlarmPermissionBanner, { device });
  await waitFor(() => expect(session.queryClient.isFetching()).toBe(0));
  return device.platform.alarms;
}

it.each([
  ['notifications', /Notifications are off/],
  ['exactAlarms', /may ring late/],
  ['silentMode', /on silent/],
  ['sound', /Sound is off/],
])('names the %s restriction', async (restriction, expectedText) => {
  await renderBanner([restriction]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows nothing before permission has been requested', async () => {
  await renderBanner(['notifications'], true);

  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

it('opens the settings page of the restriction', async () => {
  const openSettings = jest.spyOn(await renderBanner(['exactAlarms']), 'openSettings');

  fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));

  expect(openSettings).toHaveBeenCalledWith('exactAlarms');
});

it('disappears when the app returns with the permission granted', async () => {
  const scheduler = await renderBanner(['notifications']);
  await screen.findByText(/Notifications are off/);
  scheduler.permissions = { canRequest: false, restrictions: [] };

  await act(async () => setAppState('active'));

  await waitFor(() => expect(screen.queryByText(/Notifications are off/)).not.toBeOnTheScreen());
});
