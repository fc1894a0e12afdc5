// A device without a screen: the app's own store, commands and sync, in Node, against the real server.
import { mock } from 'node:test';
import { getPlainText } from '@dayleaf/core';
import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { findEntities, listEntityIds } from '@/repositories/entities';
import { createApiClient } from '@/services/api/createApiClient';
import { createItem } from '@/services/commands/items';
import { syncDatabase } from '@/services/sync/syncDatabase';
import type { EntityType } from '@/shared/api/entities';
import type { Session } from '@/shared/api/generated';
import { API_URL } from './environment';
import { createTestSession } from './testApi';

export async function createSyncDevice({ token, account }: Session, apiUrl = API_URL) {
  const database = await createTestDatabase(account.id);
  const client = createApiClient({ apiUrl, token });

  async function listEntities<Type extends EntityType>(entityType: Type) {
    const entities = await findEntities(
      database,
      entityType,
      await listEntityIds(database, entityType),
    );
    return entities.sort((left, right) => left.id.localeCompare(right.id));
  }

  /** Syncs until the server has applied a push, and then loses the response. */
  async function syncWithLostResponse() {
    const lossyClient = createApiClient({ apiUrl, token });
    lossyClient.instance.interceptors.response.use((response) =>
      response.config.method === 'post' ? Promise.reject(new Error('Response lost')) : response,
    );
    await Promise.allSettled([syncDatabase(database, lossyClient)]);
  }

  return {
    database,
    client,
    listEntities,
    syncWithLostResponse,
    syncNow: () => syncDatabase(database, client),
    listItemTexts: async () =>
      (await listEntities('item')).map((item) => [item.title, getPlainText(item.body)]).sort(),
  };
}

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

export async function createDevicePair() {
  const session = await createTestSession();
  return {
    session,
    phone: await createSyncDevice(session),
    tablet: await createSyncDevice(session),
  };
}

/** Two devices that have both synced one to-do. */
export async function createPairWithTodo(fields = {}) {
  const pair = await createDevicePair();
  const { id } = await createItem(pair.phone.database, {
    type: 'todo',
    title: 'Call landlord',
    ...fields,
  });
  await syncDevices(pair.phone, pair.tablet);
  return { ...pair, id };
}

/** Syncs `devices` in order, twice, so that each has seen the others' pushes. */
export async function syncDevices(...devices: SyncDevice[]) {
  for (const device of [...devices, ...devices]) await device.syncNow();
}

/** Runs `operation` with the device's clock `offsetMs` away from the server's. */
export async function runWithClockOffset<Result>(
  offsetMs: number,
  operation: () => Promise<Result>,
) {
  mock.timers.enable({ apis: ['Date'], now: Date.now() + offsetMs });
  try {
    return await operation();
  } finally {
    mock.timers.reset();
  }
}

/** Makes the edits of `operation` as if they had been made offline a minute ago. */
export function runOneMinuteAgo<Result>(operation: () => Promise<Result>) {
  return runWithClockOffset(-60_000, operation);
}
