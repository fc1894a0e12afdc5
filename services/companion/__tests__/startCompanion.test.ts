import { MILLISECONDS_PER_DAY } from '@dayleaf/core';
import { COMPANION_REQUEST_TIMEOUT_MS } from '@dayleaf/core/companion';
import { waitFor } from '@testing-library/react-native';
import { saveFakeEntity } from '@/dev/fakeRoutes/companion';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { resetAppStateBeforeEach, setAppState } from '@/dev/testing/deviceState';
import { findChatRequest } from '@/repositories/companion';
import { queueRequest, retryRequest } from '@/services/commands/companionRequests';
import { createItem } from '@/services/commands/items';
import { advanceRequest } from '../advanceRequest';
import { getRequestStatus } from '../requestStatus';
import { startCompanion } from '../startCompanion';

const SETTINGS = { timeZone: 'UTC', locale: 'en-US', referenceTime: '2027-01-08T12:00:00.000Z' };

let stopCompanion: (() => void) | undefined;

resetAppStateBeforeEach();
afterEach(() => stopCompanion?.());

async function createQueuedRequest() {
  const { fakeApi, signIn } = createTestDevice();
  const session = await signIn();
  const { database } = session;
  const account = fakeApi.state.accountsByEmail.get('mina@example.com')!;
  const requestId = await queueRequest(
    database,
    { input: 'Buy stamps', attachments: [] },
    SETTINGS,
  );
  const getStatus = async () => getRequestStatus((await findChatRequest(database, requestId))!);
  return {
    session,
    account,
    requestId,
    switches: fakeApi.switches,
    getStatus,
    waitForStatus: (status) => waitFor(async () => expect(await getStatus()).toBe(status)),
    setServerState: (state) => saveFakeEntity(account, 'companionRequest', requestId, { state }),
    advanceAfter: (elapsedMs) =>
      advanceRequest(session, requestId, { startTimeMs: performance.now() - elapsedMs }),
    startService: () => {
      stopCompanion = startCompanion(session, console.error);
    },
  };
}

async function createRunningRequest() {
  const request = await createQueuedRequest();
  await request.advanceAfter(0);
  request.setServerState('running');
  return request;
}

describe('submitting', () => {
  it('pushes pending edits before the request', async () => {
    const { session, account, switches, advanceAfter } = await createQueuedRequest();
    switches.isFailing = true;
    const item = await createItem(session.database, { type: 'todo', title: 'Dentist' });
    await Promise.allSettled([session.syncLoop.runNow()]);
    let hadItemAtSubmission = false;
    session.apiClient.instance.interceptors.request.use((config) => {
      if (config.url?.endsWith('/companion/requests'))
        hadItemAtSubmission = account.entities.has(`item:${item.id}`);
      return config;
    });
    switches.isFailing = false;

    await advanceAfter(0);

    expect(hadItemAtSubmission).toBe(true);
  });

  it('stays queued while the server is unreachable', async () => {
    const request = await createQueuedRequest();
    request.switches.isFailing = true;

    await request.advanceAfter(0);

    expect(await request.getStatus()).toBe('queued');
  });

  it('fails at once when the server refuses it', async () => {
    const request = await createQueuedRequest();
    request.switches.refusalStatus = 429;

    await request.advanceAfter(0);

    expect(await request.getStatus()).toBe('failed');
  });
});

describe('resuming', () => {
  it('answers a request that was queued before the app started', async () => {
    const request = await createQueuedRequest();

    request.startService();

    await request.waitForStatus('done');
  });

  it('submits on foreground a request that the background interrupted', async () => {
    const request = await createQueuedRequest();
    request.switches.isFailing = true;
    setAppState('background');
    request.startService();
    await waitFor(() =>
      expect(request.session.syncLoop.statusStore.getState().lastError).not.toBeNull(),
    );
    request.switches.isFailing = false;

    setAppState('active');

    await request.waitForStatus('done');
  });

  it('answers a request that failed on the server after Retry', async () => {
    const request = await createRunningRequest();
    request.setServerState('failed');
    request.startService();
    await request.waitForStatus('failed');

    await retryRequest(request.session.database, request.requestId, SETTINGS);

    await request.waitForStatus('done');
  });
});

describe('timeout', () => {
  it('keeps waiting before 60 s', async () => {
    const request = await createRunningRequest();

    await request.advanceAfter(COMPANION_REQUEST_TIMEOUT_MS - 10_000);

    expect(await request.getStatus()).toBe('waiting');
  });

  it('fails a request that is still running after 60 s', async () => {
    const request = await createRunningRequest();

    await request.advanceAfter(COMPANION_REQUEST_TIMEOUT_MS);

    expect(await request.getStatus()).toBe('failed');
  });

  it('fails a request that cannot be polled after 60 s', async () => {
    const request = await createRunningRequest();
    request.switches.isFailing = true;

    await request.advanceAfter(COMPANION_REQUEST_TIMEOUT_MS);

    expect(await request.getStatus()).toBe('failed');
  });

  it('polls first, and shows an answer that finished while the app was away', async () => {
    const request = await createRunningRequest();
    request.setServerState('done');

    await request.advanceAfter(10 * COMPANION_REQUEST_TIMEOUT_MS);

    expect(await request.getStatus()).toBe('done');
  });

  it('shows an answer that arrives after the timeout', async () => {
    const request = await createRunningRequest();
    await request.advanceAfter(COMPANION_REQUEST_TIMEOUT_MS);
    request.setServerState('done');

    await request.session.syncLoop.runNow();

    expect(await request.getStatus()).toBe('done');
  });

  it('keeps waiting when the device clock is a day ahead of the server', async () => {
    const request = await createRunningRequest();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + MILLISECONDS_PER_DAY);

    await request.advanceAfter(0).finally(() => clock.mockRestore());

    expect(await request.getStatus()).toBe('waiting');
  });
});
