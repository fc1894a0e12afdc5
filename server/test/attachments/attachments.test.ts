import { randomBytes } from 'node:crypto';
import { createId, MAX_ATTACHMENT_BYTES } from '@dayleaf/core';
import { expect, it } from 'vitest';
import { createTestAccount, createTestApp } from '../helpers/test-app';

const { app } = await createTestApp({
  environment: { ACCOUNT_STORAGE_BYTES: String(MAX_ATTACHMENT_BYTES) },
});

async function createAccountWithAttachment(bytes, contentType = 'image/jpeg') {
  const account = await createTestAccount(app);
  const url = `/attachments/${createId()}`;
  const response = await account.sendRequest('PUT', url, bytes, { 'content-type': contentType });
  return { account, url, response };
}

it('returns every byte of a 10 MB attachment', async () => {
  const bytes = randomBytes(MAX_ATTACHMENT_BYTES);
  const { account, url } = await createAccountWithAttachment(bytes);

  expect((await account.sendRequest('GET', url)).rawPayload.equals(bytes)).toBe(true);
});

it('refuses an attachment over 10 MB and names the limit', async () => {
  const { response } = await createAccountWithAttachment(Buffer.alloc(MAX_ATTACHMENT_BYTES + 1));

  expect(response.json()).toMatchObject({
    statusCode: 413,
    message: expect.stringContaining('10 MB'),
  });
});

it('refuses an attachment past the account storage limit', async () => {
  const { account } = await createAccountWithAttachment(Buffer.alloc(MAX_ATTACHMENT_BYTES));

  const response = await account.sendRequest('PUT', `/attachments/${createId()}`, Buffer.alloc(1), {
    'content-type': 'image/png',
  });

  expect(response.json()).toMatchObject({
    statusCode: 413,
    message: expect.stringContaining('storage limit'),
  });
});

it.each(['text/html', 'image/svg+xml'])('refuses the content type %s', async (contentType) => {
  const { response } = await createAccountWithAttachment(Buffer.from('<svg/>'), contentType);

  expect(response.statusCode).toBe(415);
});

it('keeps the first bytes when an id is uploaded again', async () => {
  const { account, url } = await createAccountWithAttachment(Buffer.from('first'));

  const response = await account.sendRequest('PUT', url, Buffer.from('second'), {
    'content-type': 'image/jpeg',
  });

  expect([response.statusCode, (await account.sendRequest('GET', url)).body]).toEqual([
    204,
    'first',
  ]);
});

it("answers 404 for another account's attachment", async () => {
  const { url } = await createAccountWithAttachment(Buffer.from('private'));
  const otherAccount = await createTestAccount(app);

  expect((await otherAccount.sendRequest('GET', url)).statusCode).toBe(404);
});
