// Runs the real Sentry SDK, and reads what it passes to fetch.
import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { createNativeCrashReporter } from '../crashReporter';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));
// At import and in init, the SDK starts intervals that would keep Jest alive.
jest.mock('@sentry/react-native', () => {
  // Its Promise polyfill, which Jest itself then awaits, runs on setImmediate.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'setTimeout', 'nextTick'] });
  return jest.requireActual('@sentry/react-native');
});

const ITEM_TITLE = 'Biopsy';
const fetchMock = jest.fn();
globalThis.fetch = fetchMock;
globalThis.__DEV__ = false;

beforeEach(() => {
  fetchMock.mockReset().mockResolvedValue({ status: 200, headers: new Map() });
  Constants.expoConfig.extra = { sentryDsn: 'http://key@localhost/1', buildNumber: 7 };
});

function createQueryError(title = ITEM_TITLE) {
  const error = new TypeError(
    `Failed query: insert into items\nparams: ${title}\n at ${title} (notes/${title}:10:30)`,
  );
  error.stack = `TypeError: ${error.message}\n    at saveEntityRows (address at index.android.bundle:1:4096)`;
  return Object.assign(error, { cause: new Error(title), params: [title] });
}

async function sendError(reporter, error) {
  reporter.reportError(error);
  await Sentry.flush();
  return fetchMock.mock.lastCall?.[1].body;
}

it('does not start Sentry without a DSN', () => {
  Constants.expoConfig.extra = {};

  createNativeCrashReporter();

  expect(Sentry.getClient()).toBeUndefined();
});

it('sends a crash event that holds no item title', async () => {
  const reporter = createNativeCrashReporter();
  Sentry.addBreadcrumb({ message: ITEM_TITLE, data: { url: `/search?q=${ITEM_TITLE}` } });
  Sentry.setExtra('item', ITEM_TITLE);
  Sentry.setUser({ username: ITEM_TITLE });

  const envelope = await sendError(reporter, createQueryError());

  expect(envelope).toContain('"exception"');
  expect(envelope).not.toContain(ITEM_TITLE);
});

it('keeps the error type, the stack and the release', async () => {
  const envelope = await sendError(createNativeCrashReporter(), createQueryError());

  const event = JSON.parse(envelope.split('\n').at(-1));
  expect(event.release).toBe('app.dayleaf.notebook@1.0.0+7');
  expect(event.exception.values).toContainEqual(
    expect.objectContaining({
      type: 'TypeError',
      stacktrace: {
        frames: expect.arrayContaining([expect.objectContaining({ function: 'saveEntityRows' })]),
      },
    }),
  );
});

it('drops an event when Sentry is unreachable', async () => {
  const reporter = createNativeCrashReporter();
  fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
  await sendError(reporter, createQueryError('First'));

  await sendError(reporter, createQueryError('Second'));

  expect(fetchMock).toHaveBeenCalledTimes(2);
});
