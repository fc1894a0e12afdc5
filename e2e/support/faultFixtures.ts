import { test as base, expect } from '@playwright/test';
import {
  connectToDatabase,
  createServerDatabase,
  dropServerDatabase,
  insertSession,
  runSql,
  startServerProcess,
  type ServerProcess,
} from '@/dev/serverProcess';
import { createSyncDevice, type SyncDevice } from './syncDevice';

interface FaultFixtures {
  /** Returns a copy of a database that no server is using; by default, of an empty one. */
  copyDatabase(databaseName?: string): Promise<string>;
  startServer: typeof startServerProcess;
}

export const test = base.extend<FaultFixtures, { emptyDatabaseName: string }>({
  emptyDatabaseName: [
    async ({}, use) => {
      const databaseName = await createServerDatabase();
      await use(databaseName);
      await dropServerDatabase(databaseName);
    },
    { scope: 'worker' },
  ],

  copyDatabase: async ({ emptyDatabaseName }, use) => {
    const copyNames: string[] = [];
    await use(async (databaseName = emptyDatabaseName) => {
      copyNames.push(await createServerDatabase(databaseName));
      return copyNames.at(-1)!;
    });
    await Promise.all(copyNames.map(dropServerDatabase));
  },

  // Depending on copyDatabase makes the servers stop before their databases are dropped.
  startServer: async ({ copyDatabase: _ }, use) => {
    const servers: ServerProcess[] = [];
    await use(async (...parameters) => {
      const server = await startServerProcess(...parameters);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stopProcess()));
  },
});

export async function createDevicesOn(server: ServerProcess, databaseName: string) {
  const session = await insertSession(databaseName);
  return {
    session,
    phone: await createSyncDevice(session, server.apiUrl),
    tablet: await createSyncDevice(session, server.apiUrl),
  };
}

export function pointDevicesAt(server: ServerProcess, ...devices: SyncDevice[]) {
  for (const { client } of devices) client.setConfig({ baseURL: server.apiUrl });
}

/** Starts `operation`, and runs `injectFault` while the server waits for the table `lockTarget` in the middle of it. */
export async function interruptAtTable(
  databaseName: string,
  lockTarget: string,
  operation: () => Promise<unknown>,
  injectFault: () => Promise<unknown>,
) {
  const lockHolder = await connectToDatabase(databaseName);
  lockHolder.on('error', () => undefined);
  await lockHolder.query(`begin; lock table ${lockTarget}`);
  const outcome = Promise.allSettled([operation()]);
  const listWaiters = () =>
    runSql(
      databaseName,
      `select from pg_stat_activity where datname = $1 and wait_event = 'relation'`,
      [databaseName],
    );
  await expect.poll(listWaiters).not.toHaveLength(0);
  await injectFault();
  await lockHolder.end();
  await outcome;
}

export { expect };
