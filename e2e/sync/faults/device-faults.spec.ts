import { expect, test } from '@playwright/test';
import { createMemoryFiles } from '@/dev/standIns/memoryStorage';
import { createNodeSqliteDriver } from '@/dev/standIns/nodeSqlite';
import { listEntityIds } from '@/repositories/entities';
import { openDatabase } from '@/repositories/openDatabase';
import { addAttachment, readAttachment } from '@/services/attachments/attachmentStore';
import { uploadPendingAttachments } from '@/services/attachments/uploadAttachments';
import { createEntities } from '@/services/commands/entities';
import { syncDatabase } from '@/services/sync/syncDatabase';
import { createDevicePair } from '../../support/syncDevice';

/** Runs `operation` on a database whose process dies at the `occurrence`th statement that matches `pattern`, and reopens the file. */
async function killAppDuring(accountId, { pattern, occurrence }, operation) {
  const driver = createNodeSqliteDriver();
  let matchCount = 0;
  const dyingDriver = {
    openConnection: async (fileName) => {
      const connection = await driver.openConnection(fileName);
      const runStatement = (sql, parameters) =>
        pattern.test(sql) && ++matchCount === occurrence
          ? Promise.reject(new Error('Killed'))
          : connection.runStatement(sql, parameters);
      return { ...connection, runStatement };
    },
  };
  await expect(operation(await openDatabase(dyingDriver, accountId))).rejects.toThrow('Killed');
  return openDatabase(driver, accountId);
}

test('an app killed in the second page of a pull resumes and gets every row', async () => {
  const { session, phone } = await createDevicePair();
  await createEntities(phone.database, 'item', Array(2100).fill({ type: 'todo', title: 'Trip' }));
  await phone.syncNow();

  const database = await killAppDuring(
    session.account.id,
    { pattern: /into search_entries/, occurrence: 2 },
    (database) => syncDatabase(database, phone.client),
  );
  const countAfterKill = (await listEntityIds(database, 'item')).length;
  await syncDatabase(database, phone.client);

  expect([countAfterKill, (await listEntityIds(database, 'item')).length]).toEqual([1000, 2100]);
});

test('an app killed before it records an upload finishes its queue after a restart', async () => {
  const { session, phone, tablet } = await createDevicePair();
  const context = { files: createMemoryFiles(), apiClient: phone.client };
  const photos = [1, 2].map((byte) => ({
    contentType: 'image/jpeg',
    bytes: new Uint8Array([byte]),
  }));
  const attachmentIds = [];

  const database = await killAppDuring(
    session.account.id,
    { pattern: /into attachments/, occurrence: photos.length + 1 },
    async (database) => {
      for (const photo of photos)
        attachmentIds.push(await addAttachment({ ...context, database }, photo));
      await uploadPendingAttachments({ ...context, database });
    },
  );
  await uploadPendingAttachments({ ...context, database });

  const tabletContext = {
    database: tablet.database,
    files: createMemoryFiles(),
    apiClient: tablet.client,
  };
  expect(await Promise.all(attachmentIds.map((id) => readAttachment(tabletContext, id)))).toEqual(
    photos,
  );
});
