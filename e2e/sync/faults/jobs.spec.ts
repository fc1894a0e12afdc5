import { createDocument, createId, MILLISECONDS_PER_DAY } from '@dayleaf/core';
import { runSql } from '@/dev/serverProcess';
import { deleteEntity } from '@/services/commands/entities';
import { createItem, updateItem } from '@/services/commands/items';
import { getCompanionRequest, submitCompanionRequest } from '@/shared/api/generated';
import {
  createDevicesOn,
  expect,
  interruptAtTable,
  pointDevicesAt,
  test,
} from '../../support/faultFixtures';
import { runWithClockOffset, syncDevices } from '../../support/syncDevice';

test('a companion job finishes after its server is killed', async ({
  copyDatabase,
  startServer,
}) => {
  const databaseName = await copyDatabase();
  const server = await startServer(databaseName);
  const { phone } = await createDevicesOn(server, databaseName);
  const { client } = phone;
  await createItem(phone.database, { type: 'todo', title: 'Call landlord' });
  await phone.syncNow();
  const body = {
    id: createId(),
    input: 'Mark call landlord as done',
    attachments: [],
    timeZone: 'UTC',
    locale: 'en-US',
    referenceTime: new Date().toISOString(),
  };

  await interruptAtTable(
    databaseName,
    'items',
    () => submitCompanionRequest({ client, body }),
    server.stopProcess,
  );
  pointDevicesAt(await startServer(databaseName), phone);

  const pollRequest = async () =>
    (await getCompanionRequest({ client, path: { id: body.id } })).data;
  await expect
    .poll(pollRequest, { timeout: 60_000 })
    .toMatchObject({ state: 'done', resultCards: [{ item: { title: 'Call landlord' } }] });
});

test('a device that was offline for 45 days, past a purge, keeps every word', async ({
  copyDatabase,
  startServer,
}) => {
  const databaseName = await copyDatabase();
  const { phone, tablet } = await createDevicesOn(await startServer(databaseName), databaseName);
  const { id } = await createItem(phone.database, { type: 'memo', title: 'Ideas' });
  await syncDevices(phone, tablet);
  await runWithClockOffset(-45 * MILLISECONDS_PER_DAY, async () => {
    await updateItem(tablet.database, id, { body: createDocument('Edited') });
    await createItem(tablet.database, {
      type: 'memo',
      title: 'Journal',
      body: createDocument('New'),
    });
  });
  await deleteEntity(phone.database, 'item', id);
  await phone.syncNow();
  await runSql(databaseName, `update items set deleted_at = now() - interval '40 days'`);
  await runSql(databaseName, `select graphile_worker.add_job('purgeExpiredTrash')`);
  await expect.poll(() => runSql(databaseName, 'select from tombstones')).toHaveLength(1);

  await syncDevices(tablet, phone);

  for (const device of [phone, tablet]) {
    expect(await device.listItemTexts()).toEqual([
      ['Edited (recovered)', 'Edited'],
      ['Journal', 'New'],
    ]);
  }
});
