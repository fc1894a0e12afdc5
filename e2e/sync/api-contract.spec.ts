// The behaviour that the app's tests rely on, checked against both the real server and dev/fakeApi.ts.
import { createId } from '@dayleaf/core';
import { expect, test } from '@playwright/test';
import {
  createSession,
  deleteSession,
  downloadAttachment,
  getAccount,
  pullChanges,
  pushMutations,
  requestSignInCode,
  updateAccount,
  uploadAttachment,
} from '@/shared/api/generated';
import { describeApiContract } from '../support/apiContract';
import { createEmail } from '../support/testApi';

async function pushItem(client, entityId, mutation) {
  const now = new Date().toISOString();
  const mutations = [{ id: createId(), entityType: 'item', entityId, updatedAt: now, ...mutation }];
  const { data } = await pushMutations({
    client,
    body: { deviceId: 'phone', clientTimestamp: now, mutations },
  });
  return data.results[0].status;
}

describeApiContract(({ createClient, signIn }) => {
  test('a first sign-in creates an account without a name', async () => {
    const { account } = await signIn();

    expect(account.displayName).toBe('');
  });

  test('a wrong code gets 401', async () => {
    const client = createClient();
    const email = createEmail();
    await requestSignInCode({ client, body: { email } });

    await expect(createSession({ client, body: { email, code: 'wrong!' } })).rejects.toMatchObject({
      status: 401,
    });
  });

  test('a deleted session gets 401', async () => {
    const { client } = await signIn();

    await deleteSession({ client });

    await expect(getAccount({ client })).rejects.toMatchObject({ status: 401 });
  });

  test('the profile keeps a new name', async () => {
    const { client } = await signIn();

    await updateAccount({ client, body: { displayName: 'Mina' } });

    expect((await getAccount({ client })).data.displayName).toBe('Mina');
  });

  test('a pull returns a pushed item with its defaults and revision', async () => {
    const { client, account } = await signIn();
    const id = createId();
    await pushItem(client, id, { changedFields: { type: 'todo', title: 'Trip' } });

    const { data } = await pullChanges({ client, query: { cursor: 0 } });

    expect(data).toMatchObject({
      cursor: 1,
      hasMore: false,
      changes: [{ entityId: id, entity: { id, ownerId: account.id, status: 'open', revision: 1 } }],
    });
  });

  test('a create without a required field is rejected', async () => {
    const { client } = await signIn();

    expect(await pushItem(client, createId(), { changedFields: { type: 'todo' } })).toBe(
      'rejected',
    );
  });

  test('an edit of a purged item has the status purged', async () => {
    const { client } = await signIn();
    const id = createId();
    await pushItem(client, id, { operation: 'purge' });

    expect(await pushItem(client, id, { changedFields: { priority: 'high' } })).toBe('purged');
  });

  test('an attachment downloads as it was uploaded', async () => {
    const { client } = await signIn();
    const path = { id: createId() };
    await uploadAttachment({
      client,
      path,
      body: new Uint8Array([1, 2, 3]),
      headers: { 'Content-Type': 'image/png' },
    });

    const { data, headers } = await downloadAttachment({
      client,
      path,
      responseType: 'arraybuffer',
    });

    expect([headers['content-type'], [...new Uint8Array(data)]]).toEqual(['image/png', [1, 2, 3]]);
  });
});
