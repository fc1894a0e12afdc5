import { createId } from '@dayleaf/core';
import { expect, it, vi } from 'vitest';
import { seedDemoContent } from '../../dev/seed';
import { submitRequest } from '../companion/requests';
import {
  createEmail,
  createTestAccount,
  createTestApp,
  type TestAccount,
} from '../helpers/test-app';

// The app does not listen, so no worker takes the jobs that a request queues.
const { app } = await createTestApp();
const pool = app.appContext.database.$client;

/** Reads the tables from PostgreSQL's catalog, so that a table added later is covered too. */
async function countRowsByTable() {
  const { rows: tables } = await pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const rowCounts: Record<string, number> = {};
  for (const { name } of tables)
    rowCounts[name] = (await pool.query(`select count(*)::int from ${name}`)).rows[0].count;
  return rowCounts;
}

async function expectSuccess(responsePromise: PromiseLike<{ statusCode: number; body: string }>) {
  const { statusCode, body } = await responsePromise;
  expect(statusCode, body).toBeLessThan(300);
}

async function offerProject(sender: TestAccount, email: string) {
  const projectId = await sender.saveEntity('project', { title: 'Garden' });
  await expectSuccess(sender.sendRequest('POST', `/projects/${projectId}/publication`));
  await expectSuccess(sender.sendRequest('POST', `/projects/${projectId}/transfer`, { email }));
}

async function createFullyUsedAccount() {
  const account = await createTestAccount(app);
  const attachmentId = createId();
  await seedDemoContent(app.appContext, account.id, 'UTC');
  await offerProject(account, createEmail());
  await expectSuccess(account.sendRequest('POST', '/auth/codes', { email: account.email }));
  await expectSuccess(
    account.sendRequest('PUT', `/attachments/${attachmentId}`, Buffer.from('%PDF-1.4'), {
      'content-type': 'application/pdf',
    }),
  );
  await expectSuccess(submitRequest(account, { attachments: [attachmentId] }));
  return account;
}

it("leaves no row of the account in any table, and all of another account's", async () => {
  await createFullyUsedAccount();
  const expectedRowCounts = await countRowsByTable();
  const account = await createFullyUsedAccount();

  await expectSuccess(account.sendRequest('DELETE', '/account'));

  expect(await countRowsByTable()).toEqual(expectedRowCounts);
});

it('withdraws an offer addressed to the account', async () => {
  const account = await createTestAccount(app);
  const sender = await createTestAccount(app);
  await offerProject(sender, account.email);

  await account.sendRequest('DELETE', '/account');

  expect(await sender.pullEntities('project')).toMatchObject([{ pendingTransferTo: null }]);
});

it("disconnects the account's sockets", async () => {
  const account = await createTestAccount(app);
  const disconnectAccount = vi.spyOn(app.appContext.events, 'disconnectAccount');

  await account.sendRequest('DELETE', '/account');

  expect(disconnectAccount).toHaveBeenCalledWith(account.id);
});
