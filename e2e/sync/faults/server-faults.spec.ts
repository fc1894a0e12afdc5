import { io } from 'socket.io-client';
import { createEntities } from '@/services/commands/entities';
import { createItem } from '@/services/commands/items';
import { getHealth, requestSignInCode } from '@/shared/api/generated';
import {
  createDevicesOn,
  expect,
  interruptAtTable,
  pointDevicesAt,
  test,
} from '../../support/faultFixtures';
import { startPostgresProxy } from '../../support/postgresProxy';
import { syncDevices } from '../../support/syncDevice';

const TODO = { type: 'todo', title: 'Trip' };

// A push writes this table last, after its rows.
const LAST_PUSH_TABLE = 'processed_mutations in share mode';

/** Repeats an edit on `device` until the other device's socket on `server` hears of one. */
async function expectRevisionEvent(server, session, device) {
  const socket = io(server.apiUrl, { auth: { token: session.token }, transports: ['websocket'] });
  const revisions = [];
  socket.on('revision', (revision) => revisions.push(revision));
  await expect(async () => {
    await createItem(device.database, TODO);
    await device.syncNow();
    expect(revisions).not.toEqual([]);
  })
    .toPass({ timeout: 30_000 })
    .finally(() => socket.disconnect());
}

test('a server killed during a push loses and duplicates nothing', async ({
  copyDatabase,
  startServer,
}) => {
  const databaseName = await copyDatabase();
  const server = await startServer(databaseName);
  const { phone, tablet } = await createDevicesOn(server, databaseName);
  await createEntities(phone.database, 'item', Array(100).fill(TODO));

  await interruptAtTable(databaseName, LAST_PUSH_TABLE, phone.syncNow, server.stopProcess);
  pointDevicesAt(await startServer(databaseName), phone, tablet);
  await syncDevices(phone, tablet);

  expect(await tablet.listEntities('item')).toHaveLength(100);
});

test('a server that gets SIGTERM during a push finishes it and exits cleanly', async ({
  copyDatabase,
  startServer,
}) => {
  const databaseName = await copyDatabase();
  const server = await startServer(databaseName);
  const { phone, tablet } = await createDevicesOn(server, databaseName);
  await createItem(phone.database, TODO);
  let exitCode;

  await interruptAtTable(
    databaseName,
    LAST_PUSH_TABLE,
    phone.syncNow,
    async () => void (exitCode = server.stopProcess('SIGTERM')),
  );
  pointDevicesAt(await startServer(databaseName), tablet);
  await tablet.syncNow();

  expect([await exitCode, (await tablet.listEntities('item')).length]).toEqual([0, 1]);
});

test('the server recovers fully after PostgreSQL restarts during a push', async ({
  copyDatabase,
  startServer,
}) => {
  const databaseName = await copyDatabase();
  const { databaseUrl, stopPostgres, startPostgres } = await startPostgresProxy(databaseName);
  const server = await startServer(databaseName, { DATABASE_URL: databaseUrl });
  const { session, phone, tablet } = await createDevicesOn(server, databaseName);
  await createEntities(phone.database, 'item', Array(100).fill(TODO));

  await interruptAtTable(databaseName, LAST_PUSH_TABLE, phone.syncNow, stopPostgres);
  await expect(getHealth({ client: phone.client })).rejects.toMatchObject({ status: 503 });
  await startPostgres();
  await syncDevices(phone, tablet);

  expect(await tablet.listEntities('item')).toHaveLength(100);
  await expectRevisionEvent(server, session, phone);
  expect(await server.stopProcess('SIGTERM'), 'no connection was leaked').toBe(0);
});

test('an SMTP outage fails sign-in with 503 and leaves sync working', async ({
  copyDatabase,
  startServer,
}) => {
  const databaseName = await copyDatabase();
  const { phone, tablet } = await createDevicesOn(await startServer(databaseName), databaseName);
  await createItem(phone.database, TODO);

  await expect(
    requestSignInCode({ client: phone.client, body: { email: 'mina@example.com' } }),
  ).rejects.toMatchObject({ status: 503 });
  await syncDevices(phone, tablet);

  expect(await tablet.listEntities('item')).toHaveLength(1);
});

test('devices on two instances hear of and receive all edits', async ({
  copyDatabase,
  startServer,
}) => {
  const databaseName = await copyDatabase();
  const [firstServer, secondServer] = await Promise.all([
    startServer(databaseName),
    startServer(databaseName),
  ]);
  const { session, phone, tablet } = await createDevicesOn(firstServer, databaseName);
  pointDevicesAt(secondServer, tablet);

  await Promise.all([
    expectRevisionEvent(secondServer, session, phone),
    expectRevisionEvent(firstServer, session, tablet),
  ]);
  await syncDevices(phone, tablet);

  expect(await tablet.listEntities('item')).toEqual(await phone.listEntities('item'));
});
