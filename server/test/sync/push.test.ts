import { createDocument, createId, MAX_DOCUMENT_BYTES } from '@dayleaf/core';
import { expect, it } from 'vitest';
import { createMutation, createTestAccount, createTestApp } from '../helpers/test-app';

const { app } = await createTestApp();
const createTodoMutation = (fields = {}, overrides = {}) =>
  createMutation('item', { type: 'todo', title: 'Call landlord', ...fields }, overrides);

it('fills in the defaults of a create', async () => {
  const account = await createTestAccount(app);

  await account.pushMutations([createTodoMutation()]);

  expect(await account.pullEntities('item')).toMatchObject([
    {
      ownerId: account.id,
      status: 'open',
      priority: 'none',
      tags: [],
      body: null,
      deletedAt: null,
      revision: 1,
    },
  ]);
});

it('fills in the defaults of a routine rule', async () => {
  const account = await createTestAccount(app);

  await account.pushMutations([
    createTodoMutation({ type: 'routine', routineRule: { freq: 'weekly', days: [1] } }),
  ]);

  expect(await account.pullEntities('item')).toMatchObject([
    { routineRule: { interval: 1, time: null } },
  ]);
});

it('returns a timestamp with an offset as UTC', async () => {
  const account = await createTestAccount(app);

  await account.pushMutations([createTodoMutation({ dueAt: '2027-01-08T09:00:00+09:00' })]);

  expect(await account.pullEntities('item')).toMatchObject([{ dueAt: '2027-01-08T00:00:00.000Z' }]);
});

it('applies a create and an update of one entity in one batch', async () => {
  const account = await createTestAccount(app);
  const entityId = createId();

  await account.pushMutations([
    createTodoMutation({}, { entityId }),
    createMutation('item', { priority: 'high' }, { entityId }),
  ]);

  expect(await account.pullEntities('item')).toMatchObject([
    { title: 'Call landlord', priority: 'high' },
  ]);
});

it('applies a mutation once when a batch holds it twice', async () => {
  const account = await createTestAccount(app);
  const mutation = createTodoMutation();

  await account.pushMutations([mutation, mutation]);

  expect(await account.pullEntities('item')).toMatchObject([{ revision: 1 }]);
});

it('stores text that holds NUL and a lone surrogate', async () => {
  const account = await createTestAccount(app);

  await account.pushMutations([
    createTodoMutation({ title: 'a\0b', body: createDocument('c\ud800') }),
  ]);

  expect(await account.pullEntities('item')).toMatchObject([
    { title: 'ab', body: createDocument('c\ufffd') },
  ]);
});

it.each([
  ['a missing title', createMutation('item', { type: 'todo' }), /title/],
  ['a title of 201 characters', createTodoMutation({ title: 'a'.repeat(201) }), /title.*200/],
  [
    'a reason of 501 characters',
    createTodoMutation({ letGoReason: 'a'.repeat(501) }),
    /letGoReason.*500/,
  ],
  [
    'a body over 1 MB',
    createTodoMutation({ body: createDocument('a'.repeat(MAX_DOCUMENT_BYTES)) }),
    /body.*size limit/,
  ],
  [
    'a body 40 levels deep',
    createTodoMutation({
      body: JSON.parse('{"type":"x","content":['.repeat(40) + ']}'.repeat(40)),
    }),
    /body.*depth limit of 32/,
  ],
  ['an impossible date', createMutation('record', { date: '2027-02-30' }), /date/],
  ['the year 0', createTodoMutation({ dueAt: '0000-01-01T00:00:00Z' }), /dueAt/],
  ['an unknown entityType', createMutation('account', {}), /entityType/],
  ['an entityId that is no UUID', createTodoMutation({}, { entityId: '1' }), /entityId/],
])('rejects only the mutation with %s', async (_description, invalidMutation, expectedMessage) => {
  const account = await createTestAccount(app);

  const results = await account.pushMutations([invalidMutation, createTodoMutation()]);

  expect(results).toMatchObject([
    { status: 'rejected', message: expect.stringMatching(expectedMessage) },
    { status: 'applied' },
  ]);
});

it('rejects the element that would be the 5,001st on its sheet', async () => {
  const account = await createTestAccount(app);
  const sheetId = createId();
  const createSticky = () => createMutation('boardElement', { sheetId, kind: 'sticky' });
  for (let batchIndex = 0; batchIndex < 10; batchIndex++)
    await account.pushMutations(Array.from({ length: 500 }, createSticky));

  const results = await account.pushMutations([createSticky()]);

  expect(results).toMatchObject([{ status: 'rejected', message: expect.stringContaining('5000') }]);
});

it.each([
  ['501 mutations', Array.from({ length: 501 }, () => createTodoMutation()), 400, '500 mutations'],
  ['over 8 MB', [createTodoMutation({ title: 'a'.repeat(9_000_000) })], 413, '8 MB'],
])(
  'refuses a batch of %s and names the limit',
  async (_description, mutations, statusCode, expectedLimit) => {
    const account = await createTestAccount(app);

    const response = await account.sendRequest('POST', '/sync/push', {
      deviceId: 'phone',
      clientTimestamp: new Date().toISOString(),
      mutations,
    });

    expect(response.json()).toMatchObject({
      statusCode,
      message: expect.stringContaining(expectedLimit),
    });
  },
);
