import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { AppProviders } from '@/app/AppProviders';
import { StartupGate } from '@/app/StartupGate';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { ErrorBoundary } from '../components/ErrorBoundary';

const RENDER_ERROR = new Error('Render failed');

// React logs each error that a boundary catches.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));

function BrokenScreen() {
  throw RENDER_ERROR;
}

async function renderBoundary(children, { failsFirstStartup = false } = {}) {
  const { platform, sessionManager } = createTestDevice({
    crashReporter: { reportError: jest.fn() },
  });
  if (failsFirstStartup)
    jest
      .spyOn(platform.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('Keychain unavailable'));
  await renderAsync(
    <AppProviders platform={platform} sessionManager={sessionManager}>
      <ErrorBoundary>
        <StartupGate>{children}</StartupGate>
      </ErrorBoundary>
    </AppProviders>,
  );
  await screen.findByText('Something went wrong');
  return platform;
}

it('reports a render error', async () => {
  const { crashReporter } = await renderBoundary(<BrokenScreen />);

  expect(crashReporter.reportError).toHaveBeenCalledWith(RENDER_ERROR);
});

it('starts the app on Retry after a start-up failure', async () => {
  await renderBoundary(<Text>Home</Text>, { failsFirstStartup: true });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});

it('gives further advice when Retry fails too', async () => {
  await renderBoundary(<BrokenScreen />);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Still not working')).toBeOnTheScreen();
});
