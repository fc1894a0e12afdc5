import { MILLISECONDS_PER_DAY } from '@dayleaf/core';
import { expect, test } from '@playwright/test';
import { createMemoryFiles } from '@/dev/standIns/memoryStorage';
import { listAttachments, saveAttachments } from '@/repositories/attachments';
import { addAttachment, readAttachment } from '@/services/attachments/attachmentStore';
import { uploadPendingAttachments } from '@/services/attachments/uploadAttachments';
import { deleteEntity } from '@/services/commands/entities';
import { createItem, updateItem } from '@/services/commands/items';
import { restoreFromTrash } from '@/services/commands/trash';
import { purgeExpiredTrash } from '@/services/trash/purgeTrash';
import {
  createDevicePair,
  createPairWithTodo,
  runWithClockOffset,
  syncDevices,
  type SyncDevice,
} from '../support/syncDevice';

const MONTH_MS = 31 * MILLISECONDS_PER_DAY;
const PHOTO = { contentType: 'image/jpeg', bytes: new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0, 16]) };

function createAttachmentContext({ database, client }: SyncDevice) {
  return { database, apiClient: client, files: createMemoryFiles() };
}

test('a clock 31 days ahead purges nothing, so a deleted item can still be restored', async () => {
  const { phone, tablet, id } = await createPairWithTodo();
  await deleteEntity(phone.database, 'item', id);

  await runWithClockOffset(MONTH_MS, async () => {
    await phone.syncNow();
    await purgeExpiredTrash(createAttachmentContext(phone));
    await phone.syncNow();
  });
  await restoreFromTrash(phone.database, { entityType: 'item', entityId: id });
  await syncDevices(phone, tablet);

  expect(await tablet.listEntities('item')).toMatchObject([{ id, deletedAt: null }]);
});

test('a device that synced 31 days ahead receives later edits once its clock is corrected', async () => {
  const { phone, tablet, id } = await createPairWithTodo();
  await runWithClockOffset(MONTH_MS, async () => {
    await updateItem(phone.database, id, { title: 'Earlier' });
    await phone.syncNow();
  });

  await updateItem(tablet.database, id, { title: 'Later' });
  await syncDevices(tablet, phone);

  expect(await phone.listEntities('item')).toMatchObject([{ title: 'Later' }]);
});

test('a photo that the server no longer holds is uploaded again with the memo that shows it', async () => {
  const { phone, tablet } = await createDevicePair();
  const phoneContext = createAttachmentContext(phone);
  const attachmentId = await addAttachment(phoneContext, PHOTO);
  const [attachment] = await listAttachments(phone.database, 'pending');
  await saveAttachments(phone.database, [{ ...attachment, uploadState: 'uploaded' }]);
  const body = { type: 'doc', content: [{ type: 'photo', attrs: { attachmentId } }] };
  await createItem(phone.database, { type: 'memo', title: 'Harbour', body });

  await phone.syncNow();
  await uploadPendingAttachments(phoneContext);

  expect(await readAttachment(createAttachmentContext(tablet), attachmentId)).toEqual(PHOTO);
});
