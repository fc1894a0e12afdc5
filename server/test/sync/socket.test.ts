import { io } from 'socket.io-client';
import { expect, it, onTestFinished } from 'vitest';
import { createTestAccount, createTestApp } from '../helpers/test-app';

const { app } = await createTestApp();
const address = await app.listen({ host: '127.0.0.1', port: 0 });

const waitForEvent = (socket, eventName) =>
  new Promise((resolve) => socket.once(eventName, resolve));

function openSocket(token) {
  const socket = io(address, { auth: { token }, transports: ['websocket'], forceNew: true });
  onTestFinished(() => void socket.disconnect());
  return socket;
}

async function createConnectedAccount() {
  const account = await createTestAccount(app);
  const socket = openSocket(account.token);
  await waitForEvent(socket, 'connect');
  return { account, socket };
}

it("sends a device its own account's revision and no other's", async () => {
  const { account, socket } = await createConnectedAccount();
  const otherAccount = await createTestAccount(app);
  await Promise.all([
    waitForEvent(socket, 'revision'),
    account.saveEntity('folder', { name: 'First' }),
  ]);
  const nextRevision = waitForEvent(socket, 'revision');

  await otherAccount.saveEntity('folder', { name: 'Other' });
  await account.saveEntity('folder', { name: 'Second' });

  expect(await nextRevision).toBe(2);
});

it('refuses a socket without a valid token', async () => {
  expect(await waitForEvent(openSocket('unknown'), 'connect_error')).toMatchObject({
    message: 'unauthorized',
  });
});

it('disconnects the socket of a session that signs out', async () => {
  const { account, socket } = await createConnectedAccount();
  const reason = waitForEvent(socket, 'disconnect');

  await account.sendRequest('DELETE', '/auth/sessions/current');

  expect(await reason).toBe('io server disconnect');
});
