import { createDocument, MAX_PUSH_BATCH_SIZE } from '@dayleaf/core';
import { expect, it } from 'vitest';
import { seedDemoContent } from '../../dev/seed';
import { pullResponseSchema } from '../../src/modules/sync/schemas';
import {
  createMutation,
  createTestAccount,
  createTestApp,
  type TestAccount,
} from '../helpers/test-app';

const { app } = await createTestApp();

async function pullPage(account: TestAccount, cursor = 0) {
  return (await account.sendRequest('GET', `/sync/pull?cursor=${cursor}`)).json();
}

function pushMemos(account: TestAccount, length: number, fields = {}) {
  return account.pushMutations(
    Array.from({ length }, () =>
      createMutation('item', { type: 'memo', title: 'Trip', ...fields }),
    ),
  );
}

it('returns the demo account in the shape of the response schema', async () => {
  const account = await createTestAccount(app);
  await seedDemoContent(app.appContext, account.id, 'UTC');

  const page = await pullPage(account);

  expect(pullResponseSchema.parse(page)).toEqual(page);
});

it('returns quotes, backslashes and control characters unchanged', async () => {
  const account = await createTestAccount(app);
  const title = 'Say "hi" \\ \t\u0001 🌿 "},{';

  await pushMemos(account, 1, { title });

  expect(await account.pullEntities('item')).toMatchObject([{ title }]);
});

it('ends a page after 1,000 rows', async () => {
  const account = await createTestAccount(app);
  for (const length of [MAX_PUSH_BATCH_SIZE, MAX_PUSH_BATCH_SIZE, 1])
    await pushMemos(account, length);

  expect(await pullPage(account)).toMatchObject({
    changes: { length: 1000 },
    cursor: 1000,
    hasMore: true,
  });
});

it('ends a page with the row that passes 4 MB', async () => {
  const account = await createTestAccount(app);

  await pushMemos(account, 6, { body: createDocument('a'.repeat(900_000)) });

  expect(await pullPage(account)).toMatchObject({ cursor: 5, hasMore: true });
});

it("returns the account's revision to a device whose cursor is ahead", async () => {
  const account = await createTestAccount(app);

  await pushMemos(account, 2);

  expect(await pullPage(account, 9)).toMatchObject({ changes: [], cursor: 2, hasMore: false });
});
