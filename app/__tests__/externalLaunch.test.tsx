import { act, fireEvent, screen } from '@testing-library/react-native';
import { getInitialURL } from 'expo-linking';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { renderApp } from '@/dev/testing/renderApp';
import { useAppLockStore } from '@/features/appLock/appLockStore';
import { useQuickCaptureStore } from '@/features/capture/quickCaptureStore';
import { createEntity } from '@/services/commands/entities';
import { AppUrls, getItemUrl } from '@/shared/constants/appLinks';
import { setLaunchRequest } from '../navigation/launchRequestStore';
import { resetInitialUrl } from '../navigation/linking';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  addEventListener: () => ({ remove: jest.fn() }),
}));

let device;
let session;
let reminder;

beforeEach(async () => {
  resetInitialUrl();
  setLaunchRequest(null);
  useAppLockStore.setState({ isEnabled: false });
  useQuickCaptureStore.setState({ isOpen: false });
  device = createTestDevice();
  session = await device.signIn();
  reminder = await createEntity(session.database, 'item', { type: 'reminder', title: 'Pay rent' });
});

async function launchWithUrl(url) {
  jest.mocked(getInitialURL).mockResolvedValue(url);
  await renderApp(device);
}

it('goes back to Home from an item that a cold link opened', async () => {
  await launchWithUrl(getItemUrl(reminder));
  await screen.findByDisplayValue('Pay rent');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText(/, Mina$/)).toBeOnTheScreen();
});

it('does not open the launch link again after an account switch', async () => {
  await launchWithUrl(getItemUrl(reminder));
  await screen.findByDisplayValue('Pay rent');

  await act(() => device.signIn('jo@example.com', 'Jo'));

  expect(await screen.findByText(/, Jo$/)).toBeOnTheScreen();
});

it("opens an alarm's item after the switch to its account", async () => {
  await device.signIn('jo@example.com', 'Jo');
  await launchWithUrl(null);
  const alarm = { accountId: session.accountId, itemId: reminder.id, itemType: 'reminder' };

  await act(async () => {
    await device.sessionManager.switchAccount(session.accountId);
    setLaunchRequest({ type: 'alarm', alarm });
  });

  expect(await screen.findByDisplayValue('Pay rent')).toBeOnTheScreen();
});

it('opens quick capture for the quick-add link', async () => {
  await launchWithUrl(AppUrls.quickAdd);

  expect(useQuickCaptureStore.getState().isOpen).toBe(true);
});

it('holds the quick-add link until the app is unlocked', async () => {
  useAppLockStore.setState({ isEnabled: true, status: 'locked' });
  await launchWithUrl(AppUrls.quickAdd);
  expect(useQuickCaptureStore.getState().isOpen).toBe(false);

  await act(async () => useAppLockStore.setState({ status: 'unlocked' }));

  expect(useQuickCaptureStore.getState().isOpen).toBe(true);
});
