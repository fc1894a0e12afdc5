import { createId } from '@dayleaf/core';
import { expect, test } from '@playwright/test';
import {
  createRetrospective,
  getCompanionRequest,
  pullChanges,
  submitCompanionRequest,
} from '@/shared/api/generated';
import { describeApiContract } from '../support/apiContract';

const SETTINGS = { timeZone: 'UTC', locale: 'en-US', referenceTime: '2027-01-08T12:00:00.000Z' };
const PERIOD = { from: '2026-12-01', to: '2026-12-31', timeZone: 'UTC' };

function submitRequest(client, id, input = 'Buy stamps') {
  return submitCompanionRequest({ client, body: { id, input, ...SETTINGS } });
}

async function createAnsweredRequest(client) {
  const id = createId();
  const getRequest = async () => (await getCompanionRequest({ client, path: { id } })).data;
  await submitRequest(client, id);
  await expect.poll(getRequest).toMatchObject({ state: 'done' });
  return getRequest();
}

describeApiContract(({ signIn }) => {
  test('a submitted request is answered with a card', async () => {
    const { client } = await signIn();

    const { resultCards } = await createAnsweredRequest(client);

    expect(resultCards).toMatchObject([{ kind: 'createItem', item: { title: 'Buy stamps' } }]);
  });

  test('a pull returns a request with the revision that a poll reports', async () => {
    const { client } = await signIn();
    const { id, revision } = await createAnsweredRequest(client);

    const { data } = await pullChanges({ client, query: { cursor: 0 } });

    expect(data.changes).toMatchObject([{ entity: { id, revision, state: 'done' } }]);
  });

  test('submitting an answered request again keeps its cards', async () => {
    const { client } = await signIn();
    const { id, resultCards } = await createAnsweredRequest(client);

    const { data } = await submitRequest(client, id);

    expect(data).toMatchObject({ state: 'done', resultCards });
  });

  test('a blank request gets 400', async () => {
    const { client } = await signIn();

    await expect(submitRequest(client, createId(), ' ')).rejects.toMatchObject({ status: 400 });
  });

  test('polling an unknown request gets 404', async () => {
    const { client } = await signIn();

    const response = getCompanionRequest({ client, path: { id: createId() } });

    await expect(response).rejects.toMatchObject({ status: 404 });
  });

  test('the retrospective of an empty period is ready and says so', async () => {
    const { client } = await signIn();

    const { data } = await createRetrospective({ client, body: { ...PERIOD, id: createId() } });

    expect(data).toMatchObject({
      status: 'ready',
      text: expect.stringContaining('Nothing was recorded'),
    });
  });

  test('a period that ends before it starts gets 400', async () => {
    const { client } = await signIn();
    const body = { ...PERIOD, id: createId(), to: '2026-11-30' };

    await expect(createRetrospective({ client, body })).rejects.toMatchObject({ status: 400 });
  });
});
