import { waitFor } from '@testing-library/react-native';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { listEntityIds } from '@/repositories/entities';
import { countMutations } from '@/repositories/outbox';
import { addAttachment } from '@/services/attachments/attachmentStore';
import { createItem } from '@/services/commands/items';

const TODO = { type: 'todo', title: 'Call landlord' };

it('resumes the active account after a restart', async () => {
  const device = createTestDevice();
  const { accountId, stopSession, syncLoop } = await device.signIn();
  stopSession();
  await syncLoop.waitUntilIdle();
  const { sessionManager, fakeApi } = createTestDevice(device.platform);
  fakeApi.switches.isFailing = true;

  await sessionManager.restoreAccounts();

  expect(sessionManager.store.getState().activeSession.accountId).toBe(accountId);
});

it('pushes a local edit without being asked', async () => {
  const { signIn, fakeApi } = createTestDevice();
  const { database, syncLoop } = await signIn('mina@example.com');
  await syncLoop.runNow();

  await createItem(database, TODO);

  await waitFor(() =>
    expect(fakeApi.state.accountsByEmail.get('mina@example.com').entities.size).toBe(1),
  );
});

it('ends the session and keeps the outbox after a 401', async () => {
  const { signIn, fakeApi, sessionManager } = createTestDevice();
  const { database } = await signIn();
  fakeApi.switches.refusalStatus = 401;

  await createItem(database, TODO);

  await waitFor(() =>
    expect(sessionManager.store.getState()).toMatchObject({
      activeSession: null,
      savedAccounts: [{ token: null }],
    }),
  );
  expect(await countMutations(database, 'pending')).toBe(1);
});

it("keeps a response that arrives after a switch out of the other account's store", async () => {
  const { signIn, fakeApi } = createTestDevice();
  const first = await signIn('mina@example.com');
  fakeApi.switches.delayMs = 50;
  await createItem(first.database, TODO);
  await waitFor(
    () => expect(fakeApi.state.accountsByEmail.get('mina@example.com').revision).toBe(1),
    { interval: 5 },
  );
  const lateSync = first.syncLoop.runNow();

  const second = await signIn('theo@example.com');
  await Promise.allSettled([lateSync, second.syncLoop.runNow()]);

  expect(await listEntityIds(second.database, 'item')).toEqual([]);
});

it("keeps an account's unsynced edits across a switch and back", async () => {
  const { signIn, fakeApi, sessionManager } = createTestDevice();
  fakeApi.switches.isFailing = true;
  const { database, accountId } = await signIn('mina@example.com');
  const { id } = await createItem(database, TODO);
  await signIn('theo@example.com');

  await sessionManager.switchAccount(accountId);

  expect(
    await listEntityIds(sessionManager.store.getState().activeSession.database, 'item'),
  ).toEqual([id]);
});

it("removes an account's token, rows and files on sign-out", async () => {
  const { signIn, files, platform, sessionManager } = createTestDevice();
  const session = await signIn();
  await createItem(session.database, TODO);
  await addAttachment(session, { contentType: 'image/jpeg', bytes: new Uint8Array(1) });

  await sessionManager.signOut(session.accountId);

  expect(await platform.secureStorage.getItem(`account.${session.accountId}`)).toBeNull();
  expect(await listEntityIds(await sessionManager.getDatabase(session.accountId), 'item')).toEqual(
    [],
  );
  expect(files.bytesByPath.size).toBe(0);
});

it('removes cached exports on sign-out', async () => {
  const { signIn, files, sessionManager } = createTestDevice();
  const { accountId } = await signIn();
  await files.shareFile({
    fileName: 'Backup.zip',
    contentType: 'application/zip',
    bytes: new Uint8Array(1),
  });

  await sessionManager.signOut(accountId);

  expect(files.sharedFiles).toEqual([]);
});

it('opens a new connection after a sign-out that could not delete the database', async () => {
  const { signIn, platform, sessionManager } = createTestDevice();
  const { accountId, database } = await signIn();
  jest.spyOn(platform.sqlite, 'deleteDatabase').mockRejectedValueOnce(new Error('I/O error'));

  await Promise.allSettled([sessionManager.signOut(accountId)]);

  expect(await sessionManager.getDatabase(accountId)).not.toBe(database);
});

it('revokes the session on sign-out', async () => {
  const { signIn, fakeApi, sessionManager } = createTestDevice();
  const { accountId } = await signIn();

  await sessionManager.signOut(accountId);

  await waitFor(() => expect(fakeApi.state.accountsByToken.size).toBe(0));
});
