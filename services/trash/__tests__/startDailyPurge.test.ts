import { createMemoryFiles } from '@/dev/standIns/memoryStorage';
import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import type { AccountDatabase } from '@/repositories/database';
import { saveSyncState } from '@/repositories/syncState';
import { purgeExpiredTrash } from '../purgeTrash';
import { startDailyPurge } from '../startDailyPurge';

jest.mock('../purgeTrash', () => ({
  ...jest.requireActual('../purgeTrash'),
  purgeExpiredTrash: jest.fn(),
}));

let database: AccountDatabase;

beforeEach(async () => {
  jest.mocked(purgeExpiredTrash).mockReset();
  database = await createTestDatabase();
});

/** The test database is synchronous, so its queue is empty by the next turn of the event loop. */
function waitForQueuedStatements() {
  return new Promise((resolve) => setTimeout(resolve));
}

async function finishPull(serverTimestamp: string) {
  await saveSyncState(database, {
    cursor: 1,
    latestRevision: 1,
    syncEpoch: 'epoch',
    serverTimestamp,
  });
  await waitForQueuedStatements();
}

async function startAfterPull(serverTimestamp: string, onError = jest.fn()) {
  await finishPull(serverTimestamp);
  const stopPurge = startDailyPurge({ database, files: createMemoryFiles() }, onError);
  await waitForQueuedStatements();
  return stopPurge;
}

it('purges at start', async () => {
  await startAfterPull('2027-01-08T09:00:00.000Z');

  expect(purgeExpiredTrash).toHaveBeenCalledTimes(1);
});

it("does not purge again on the same day of the server's clock", async () => {
  await startAfterPull('2027-01-08T09:00:00.000Z');

  await finishPull('2027-01-08T23:00:00.000Z');

  expect(purgeExpiredTrash).toHaveBeenCalledTimes(1);
});

it("purges again after the first pull of the server's next day", async () => {
  await startAfterPull('2027-01-08T09:00:00.000Z');

  await finishPull('2027-01-09T00:01:00.000Z');

  expect(purgeExpiredTrash).toHaveBeenCalledTimes(2);
});

it('does not purge after it is stopped', async () => {
  const stopPurge = await startAfterPull('2027-01-08T09:00:00.000Z');

  stopPurge();
  await finishPull('2027-01-09T00:01:00.000Z');

  expect(purgeExpiredTrash).toHaveBeenCalledTimes(1);
});

it('reports a failed purge', async () => {
  const error = new Error('disk full');
  const onError = jest.fn();
  jest.mocked(purgeExpiredTrash).mockRejectedValue(error);

  await startAfterPull('2027-01-08T09:00:00.000Z', onError);

  expect(onError).toHaveBeenCalledWith(error);
});
