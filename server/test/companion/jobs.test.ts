import { once } from 'node:events';
import { createId, MAX_COMPANION_INPUT_LENGTH } from '@dayleaf/core';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { fakeCompanion } from '../../dev/fake-companion';
import { buildApp } from '../../src/app';
import { createTestAccount, createTestApp } from '../helpers/test-app';
import { askCompanion, submitRequest, waitForState } from './requests';

const complete = vi.fn(fakeCompanion.complete);
// This instance only takes requests. Each test starts the instances that run jobs.
const { app } = await createTestApp();
const { database } = app.appContext;
const account = await createTestAccount(app);

beforeEach(async () => {
  complete.mockReset();
  await database.execute(sql`delete from graphile_worker._private_jobs`);
});

async function startInstance() {
  const instance = await buildApp({ ...app.appContext, companionEngine: { complete } });
  await instance.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => instance.close());
  return instance;
}

function skipStandbyDelay() {
  return database.execute(sql`update graphile_worker._private_jobs set run_at = now()`);
}

/** Makes the engine wait with each request whose text is `blockedText` until the test ends. */
function blockEngine(blockedText: string) {
  const testEnd = new AbortController();
  onTestFinished(() => testEnd.abort());
  complete.mockImplementation(async (input, attachments) => {
    if (input.text === blockedText && !testEnd.signal.aborted) await once(testEnd.signal, 'abort');
    return fakeCompanion.complete(input, attachments);
  });
}

it('returns a new request in state sent', async () => {
  const response = await submitRequest(account, { input: 'Call Sam' });

  expect(response.json()).toMatchObject({ input: 'Call Sam', state: 'sent', resultCards: [] });
});

it('delivers the answer to other devices through sync', async () => {
  await startInstance();

  const request = await askCompanion(account, 'Call Sam');

  expect(await account.pullEntities('companionRequest')).toContainEqual({
    ...request,
    state: 'done',
  });
});

it('runs a request whose row arrived through sync first', async () => {
  await startInstance();
  const id = await account.saveEntity('companionRequest', { input: 'Call Sam' });

  const request = await askCompanion(account, 'Call Sam', { id });

  expect(request.state).toBe('done');
});

it('keeps the cards and resolutions of an answered request that is posted again', async () => {
  await startInstance();
  const { id, resultCards } = await askCompanion(account, 'Call Sam');
  const cardResolutions = { [resultCards[0].id]: 'accepted' as const };
  await account.saveEntity('companionRequest', { id, cardResolutions });

  const response = await submitRequest(account, { id });

  expect(response.json()).toMatchObject({ state: 'done', resultCards, cardResolutions });
});

it('fails a request when the engine throws', async () => {
  await startInstance();
  complete.mockRejectedValueOnce(new Error('engine failure'));

  const request = await askCompanion(account, 'Call Sam');

  expect(request.state).toBe('failed');
});

it('retries a failed request that is posted again', async () => {
  await startInstance();
  const id = await account.saveEntity('companionRequest', { input: 'Call Sam', state: 'failed' });

  const request = await askCompanion(account, 'Call Sam', { id });

  expect(request.state).toBe('done');
});

it('resumes a request that a shutdown interrupted', async () => {
  complete.mockImplementationOnce(async ({ signal }) => {
    await once(signal, 'abort');
    throw signal.reason;
  });
  const firstInstance = await startInstance();
  const { id } = (await submitRequest(account, {})).json();
  await waitForState(account, id, 'running');

  await firstInstance.close();
  await skipStandbyDelay();
  await startInstance();

  expect(await waitForState(account, id, 'done', 'failed')).toMatchObject({ state: 'done' });
});

it('answers a request whose job a killed server left locked', async () => {
  const { id } = (await submitRequest(account, {})).json();
  await database.execute(sql`
    update graphile_worker._private_jobs set locked_at = now(), locked_by = 'killed server'
    where run_at <= now()`);

  await skipStandbyDelay();
  await startInstance();

  expect(await waitForState(account, id, 'done', 'failed')).toMatchObject({ state: 'done' });
});

it('answers text while every attachment worker is busy', async () => {
  await startInstance();
  blockEngine('slow');
  for (let index = 0; index < 8; index += 1)
    await submitRequest(account, { input: 'slow', attachments: [createId()] });

  const request = await askCompanion(account, 'Call Sam');

  expect(request.state).toBe('done');
});

it("returns 404 for another account's request", async () => {
  const { id } = (await submitRequest(await createTestAccount(app), {})).json();

  const response = await account.sendRequest('GET', `/companion/requests/${id}`);

  expect(response.statusCode).toBe(404);
});

it.each([
  ['blank input', { input: ' ' }],
  ['input over the limit', { input: 'a'.repeat(MAX_COMPANION_INPUT_LENGTH + 1) }],
  ['an unknown timeZone', { timeZone: 'Mars/Olympus' }],
  ['a malformed locale', { locale: 'not a locale' }],
])('rejects %s with 400', async (_name, fields) => {
  const response = await submitRequest(account, fields);

  expect(response.statusCode).toBe(400);
});
