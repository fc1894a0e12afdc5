import { createId } from '@dayleaf/core';
import { vi } from 'vitest';
import type { TemporaryAppOptions } from '../../dev/temporary-app';
import type { CompanionRequest } from '../../src/modules/sync/entities/companion';
import { createTestApp, type TestAccount } from '../helpers/test-app';

/** Friday, January 8, 2027, at 10:00 in New York. */
export const DEVICE_SETTINGS = {
  referenceTime: '2027-01-08T15:00:00Z',
  timeZone: 'America/New_York',
  locale: 'en-US',
  weekStartsOn: 1,
};

/** Jobs run only while the app listens. */
export async function createListeningApp(options?: TemporaryAppOptions) {
  const { app } = await createTestApp(options);
  await app.listen({ host: '127.0.0.1', port: 0 });
  return app;
}

export function submitRequest(account: TestAccount, fields: object) {
  return account.sendRequest('POST', '/companion/requests', {
    id: createId(),
    input: 'Call Sam',
    ...DEVICE_SETTINGS,
    ...fields,
  });
}

export function waitForState(
  account: TestAccount,
  requestId: string,
  ...states: CompanionRequest['state'][]
) {
  return vi.waitUntil(
    async () => {
      const request = (
        await account.sendRequest('GET', `/companion/requests/${requestId}`)
      ).json<CompanionRequest>();
      return states.includes(request.state) && request;
    },
    { timeout: 55_000, interval: 20 },
  );
}

/** Returns the request once it is done or has failed. */
export async function askCompanion(account: TestAccount, input: string, fields: object = {}) {
  const response = await submitRequest(account, { input, ...fields });
  return waitForState(account, response.json().id, 'done', 'failed');
}

export async function uploadFile(account: TestAccount, contentType: string, bytes: Buffer) {
  const attachmentId = createId();
  await account.sendRequest('PUT', `/attachments/${attachmentId}`, bytes, {
    'content-type': contentType,
  });
  return attachmentId;
}
