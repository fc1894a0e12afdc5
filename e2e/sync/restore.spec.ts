import { expect, test } from '@playwright/test';
import { createMemoryFiles } from '@/dev/standIns/memoryStorage';
import { createBackupFiles, restoreFiles } from '@/dev/testing/dataFixtures';
import { uploadPendingAttachments } from '@/services/attachments/uploadAttachments';
import { inspectBackup } from '@/services/backup/inspectBackup';
import { parseImportFile } from '@/services/import/parseImportFile';
import { saveImport } from '@/services/import/saveImport';
import { loadSyncSummary } from '@/services/sync/syncSummary';
import type { Session } from '@/shared/api/generated';
import { createSyncDevice } from '../support/syncDevice';
import { createTestSession } from '../support/testApi';

const FULLY_SYNCED = { pendingCount: 0, rejectedCount: 0, purgedCount: 0 };

async function createSyncedDevice(session: Session) {
  const device = await createSyncDevice(session);
  await device.syncNow();
  return { ...device, apiClient: device.client, files: createMemoryFiles() };
}

async function countServerContent(session: Session) {
  const [{ rowCounts, manifest }] = await inspectBackup(
    await createBackupFiles(await createSyncedDevice(session)),
  );
  return { ...rowCounts, attachment: manifest.attachments.length };
}

test('a backup restored into another account reaches the server whole', async () => {
  const sourceSession = await createTestSession({ hasDemoContent: true });
  const targetSession = await createTestSession();
  const target = await createSyncedDevice(targetSession);

  await restoreFiles(target, await createBackupFiles(await createSyncedDevice(sourceSession)));
  await target.syncNow();
  await uploadPendingAttachments(target);

  expect(await loadSyncSummary(target.database)).toMatchObject(FULLY_SYNCED);
  expect(await countServerContent(targetSession)).toEqual(await countServerContent(sourceSession));
});

test('restoring a backup into its unchanged account writes nothing', async () => {
  const device = await createSyncedDevice(await createTestSession({ hasDemoContent: true }));

  await restoreFiles(device, await createBackupFiles(device));

  expect(await loadSyncSummary(device.database)).toMatchObject(FULLY_SYNCED);
});

test('the server accepts an import whose values exceed its limits', async () => {
  const device = await createSyncedDevice(await createTestSession());
  const name = '🌱\0'.repeat(300);
  const labels = Array.from({ length: 150 }, (_, index) => ({ name: index + name }));
  const cards = [
    { name, labels, idList: 'a', due: '0001-01-01T00:00:00Z', desc: 'a\n'.repeat(40_000) },
    { name: '\ud800', desc: `${'> '.repeat(50)}deep` },
  ];
  const text = JSON.stringify({ name, lists: [{ id: 'a', name }], cards });

  await saveImport(
    device.database,
    parseImportFile({ fileName: 'a.json', text, timeZone: 'UTC', referenceTime: new Date() }),
  );
  await device.syncNow();

  expect(await loadSyncSummary(device.database)).toMatchObject(FULLY_SYNCED);
});
