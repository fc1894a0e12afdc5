import { createDocument } from '@dayleaf/core';
import { runSql } from '@/dev/serverProcess';
import { createItem, updateItem } from '@/services/commands/items';
import { createDevicesOn, expect, pointDevicesAt, test } from '../../support/faultFixtures';
import { createSyncDevice, syncDevices } from '../../support/syncDevice';

const createMemo = (device, title) =>
  createItem(device.database, { type: 'memo', title, body: createDocument('Text') });

/** Restores a backup that lacks one memo and one rename, both of which the devices had synced. */
async function restoreOlderBackup({ copyDatabase, startServer }) {
  const databaseName = await copyDatabase();
  const firstServer = await startServer(databaseName);
  const { session, phone, tablet } = await createDevicesOn(firstServer, databaseName);
  const { id } = await createMemo(phone, 'Before the backup');
  await syncDevices(phone, tablet);
  await firstServer.stopProcess();
  const backupName = await copyDatabase(databaseName);

  const [secondServer, restoredServer] = await Promise.all([
    startServer(databaseName),
    startServer(backupName),
  ]);
  pointDevicesAt(secondServer, phone, tablet);
  await updateItem(tablet.database, id, { title: 'Renamed' });
  await createMemo(phone, 'After the backup');
  await syncDevices(phone, tablet);

  pointDevicesAt(restoredServer, phone, tablet);
  return {
    backupName,
    phone,
    tablet,
    newDevice: await createSyncDevice(session, restoredServer.apiUrl),
  };
}

const listTitles = async (device) => (await device.listItemTexts()).map(([title]) => title);

test('devices whose cursor is ahead of the server upload what it lacks', async ({
  copyDatabase,
  startServer,
}) => {
  const { phone, tablet, newDevice } = await restoreOlderBackup({ copyDatabase, startServer });

  await syncDevices(phone, tablet, newDevice);

  expect(await listTitles(newDevice)).toEqual(['After the backup', 'Renamed']);
});

test('devices notice a new syncEpoch although the server has passed their cursor again', async ({
  copyDatabase,
  startServer,
}) => {
  const { backupName, phone, tablet, newDevice } = await restoreOlderBackup({
    copyDatabase,
    startServer,
  });
  await runSql(backupName, 'update sync_epochs set id = gen_random_uuid()');
  for (const title of ['New 1', 'New 2', 'New 3']) await createMemo(newDevice, title);

  await syncDevices(newDevice, phone, tablet);

  for (const device of [newDevice, phone, tablet]) {
    expect(await listTitles(device)).toEqual([
      'After the backup',
      'New 1',
      'New 2',
      'New 3',
      'Renamed',
    ]);
  }
});
