import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { resetAppStateBeforeEach, setAppState } from '@/dev/testing/deviceState';
import { renderScreen } from '@/dev/testing/renderScreen';
import { useAppLockStore } from '../appLockStore';
import { AppLockGate } from '../components/AppLockGate';
import { AppLockSettings } from '../components/AppLockSettings';

const LOCK_TITLE = 'Dayleaf is locked';

resetAppStateBeforeEach();
beforeEach(() => useAppLockStore.setState(useAppLockStore.getInitialState()));

function DraftField() {
  const [text, setText] = useState('');
  return <TextInput aria-label="Draft" value={text} onChangeText={setText} />;
}

function GatedScreen() {
  return (
    <AppLockGate>
      <DraftField />
      <AppLockSettings />
    </AppLockGate>
  );
}

/** The prompts are answered with `results` in order, and then cancelled. */
async function renderGate({ isEnabled = true, results = [] } = {}) {
  const biometrics = {
    authenticateUser: async () => results.shift() ?? 'cancelled',
    setAppSwitcherProtection: jest.fn(async () => undefined),
  };
  const device = createTestDevice({ biometrics });
  await device.platform.secureStorage.setItem(
    'appLock',
    JSON.stringify({ isEnabled, timeoutMs: 60_000 }),
  );
  return renderScreen(GatedScreen, { device });
}

async function leaveAppFor(durationMs) {
  await act(async () => setAppState('background'));
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
  await act(async () => setAppState('active'));
  clock.mockRestore();
}

function toggleLock(isOn) {
  return act(async () => fireEvent(screen.getByLabelText('App lock'), 'valueChange', isOn));
}

it('hides the content at launch until the user unlocks', async () => {
  await renderGate();

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Draft')).toBeNull();
});

it('unlocks from the button after a cancelled prompt', async () => {
  await renderGate({ results: ['cancelled', 'success'] });

  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));

  expect(await screen.findByLabelText('Draft')).toBeOnTheScreen();
});

it('says so when authentication fails', async () => {
  await renderGate({ results: ['failed'] });

  expect(await screen.findByText("Couldn't confirm it's you. Try again.")).toBeOnTheScreen();
});

it('opens when the phone no longer has a screen lock', async () => {
  await renderGate({ results: ['unavailable'] });

  expect(await screen.findByLabelText('Draft')).toBeOnTheScreen();
});

it('covers the content in the app switcher', async () => {
  await renderGate({ results: ['success'] });

  await act(async () => setAppState('inactive'));

  expect(screen.queryByLabelText('Draft')).toBeNull();
});

it('stays unlocked after an absence shorter than the timeout', async () => {
  await renderGate({ results: ['success'] });

  await leaveAppFor(10_000);

  expect(screen.getByLabelText('Draft')).toBeOnTheScreen();
});

it('keeps typed text across a lock', async () => {
  await renderGate({ results: ['success', 'cancelled', 'success'] });
  fireEvent.changeText(screen.getByLabelText('Draft'), 'Dear diary');
  await leaveAppFor(60_000);

  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));

  expect(await screen.findByDisplayValue('Dear diary')).toBeOnTheScreen();
});

it('protects the app switcher once the lock is turned on', async () => {
  const { platform } = await renderGate({ isEnabled: false, results: ['success'] });

  await toggleLock(true);

  expect(platform.biometrics.setAppSwitcherProtection).toHaveBeenLastCalledWith(true);
  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

it('refuses to turn the lock on without a screen lock', async () => {
  await renderGate({ isEnabled: false, results: ['unavailable'] });

  await toggleLock(true);

  expect(
    await screen.findByText("Set a screen lock in your phone's settings first."),
  ).toBeOnTheScreen();
});

it('keeps the lock on when the prompt to turn it off is cancelled', async () => {
  await renderGate({ results: ['success'] });

  await toggleLock(false);

  expect(useAppLockStore.getState().isEnabled).toBe(true);
});
