import { createId, MAX_BACKUP_PART_BYTES } from '@dayleaf/core';
import JSZip from 'jszip';
import {
  createBackupFiles,
  createPickedFile,
  listEntities,
  restoreFiles,
} from '@/dev/testing/dataFixtures';
import { addAttachment } from '@/services/attachments/attachmentStore';
import { createEntity, purgeEntities } from '@/services/commands/entities';
import { createItem, updateItem } from '@/services/commands/items';
import { inspectBackup } from '../inspectBackup';
import { createAccount, createPhotoDocument } from './backupFixtures';

async function createBackedUpTodo() {
  const account = await createAccount();
  const { id } = await createItem(account.database, {
    type: 'todo',
    title: 'Old',
    updatedAt: '2020-01-01T00:00:00.000Z',
  });
  return { account, id, files: await createBackupFiles(account) };
}

async function openBackup(account) {
  const [file] = await createBackupFiles(account);
  return JSZip.loadAsync(await file.readBytes());
}

async function replaceEntryText(file, path, text, newText) {
  const archive = await JSZip.loadAsync(await file.readBytes());
  archive.file(path, (await archive.file(path).async('string')).replace(text, newText));
  return createPickedFile('Edited.zip', await archive.generateAsync({ type: 'uint8array' }));
}

describe('a backup', () => {
  it('holds a memo as Markdown that points to its photo', async () => {
    const account = await createAccount();
    const photoId = await addAttachment(account, {
      contentType: 'image/png',
      bytes: Uint8Array.of(1),
    });
    await createItem(account.database, {
      type: 'memo',
      title: '../Trip',
      body: createPhotoDocument(photoId),
    });

    const archive = await openBackup(account);

    expect(await archive.file('memos/Trip.md').async('string')).toContain(
      `![Photo](../attachments/${photoId}.png)`,
    );
  });

  it('writes record text so that it cannot become a formula', async () => {
    const account = await createAccount();
    const note = await createEntity(account.database, 'recordField', {
      name: '@Note',
      kind: 'text',
    });
    const change = await createEntity(account.database, 'recordField', {
      name: 'Change',
      kind: 'number',
      order: 1,
    });
    await createEntity(account.database, 'record', {
      date: '2027-01-08',
      values: { [note.id]: '=1+1\nok', [change.id]: -2 },
    });

    const archive = await openBackup(account);

    expect(await archive.file('records.csv').async('string')).toContain(
      `"Date","'@Note","Change"\r\n"2027-01-08","'=1+1\nok",-2`,
    );
  });

  it('counts a photo that cannot be downloaded', async () => {
    const account = await createAccount();
    await createItem(account.database, {
      type: 'memo',
      title: 'Trip',
      body: createPhotoDocument(createId()),
    });

    const [part] = await inspectBackup(await createBackupFiles(account));

    expect(part.manifest.missingAttachmentCount).toBe(1);
  });
});

describe('a restore', () => {
  it('keeps an edit made after the backup', async () => {
    const { account, id, files } = await createBackedUpTodo();
    await updateItem(account.database, id, { title: 'New' });

    await restoreFiles(account, files);

    expect(await listEntities(account.database, 'item')).toMatchObject([{ title: 'New' }]);
  });

  it('updates a row of which the backup has a newer version', async () => {
    const { account, id, files } = await createBackedUpTodo();
    await updateItem(account.database, id, { title: 'New' });
    const target = await createAccount();
    await restoreFiles(target, files);

    await restoreFiles(target, await createBackupFiles(account));

    expect(await listEntities(target.database, 'item')).toMatchObject([{ title: 'New' }]);
  });

  it('brings back a purged item once, under a new id that its card follows', async () => {
    const { account, id } = await createBackedUpTodo();
    const card = await createEntity(account.database, 'boardElement', {
      sheetId: createId(),
      kind: 'card',
      itemId: id,
    });
    const files = await createBackupFiles(account);
    await purgeEntities(account.database, 'item', [id]);
    await purgeEntities(account.database, 'boardElement', [card.id]);

    await restoreFiles(account, files);
    await restoreFiles(account, files);

    const items = await listEntities(account.database, 'item');
    expect(items).toEqual([expect.not.objectContaining({ id })]);
    expect(await listEntities(account.database, 'boardElement')).toMatchObject([
      { itemId: items[0].id },
    ]);
  });

  it('leaves out a row that the server would reject', async () => {
    const { files } = await createBackedUpTodo();
    const editedFile = await replaceEntryText(files[0], 'data/item-1.json', '"todo"', '"chore"');

    const { rowCounts } = await restoreFiles(await createAccount(), [editedFile]);

    expect(rowCounts).toMatchObject({ added: 0, skipped: 1 });
  });

  it.each([
    ['not a ZIP', async () => createPickedFile('a.zip', 'Hello'), /isn't a Dayleaf backup/],
    [
      "another app's",
      (file) => replaceEntryText(file, 'manifest.json', 'dayleaf', 'other'),
      /isn't a Dayleaf backup/,
    ],
    [
      'of a newer version',
      (file) => replaceEntryText(file, 'manifest.json', '"version": 1', '"version": 2'),
      /newer version/,
    ],
    [
      'cut short',
      async (file) => createPickedFile('a.zip', (await file.readBytes()).slice(0, -30)),
      /damaged/,
    ],
    [
      'without a listed file',
      (file) => replaceEntryText(file, 'manifest.json', 'item-1', 'item-2'),
      /damaged/,
    ],
    [
      'changed in one byte',
      async (file) => {
        const bytes = Uint8Array.from(await file.readBytes());
        bytes[Buffer.from(bytes).indexOf('"Date"')] += 1;
        return createPickedFile('a.zip', bytes);
      },
      /damaged/,
    ],
    [
      'oversized',
      async (file) => ({ ...file, byteCount: MAX_BACKUP_PART_BYTES + 1 }),
      /more than 100 MB/,
    ],
    ['of another backup', async () => (await createBackedUpTodo()).files[0], /different backups/],
  ])('writes nothing when one of the files is %s', async (_name, createBadFile, message) => {
    const { files } = await createBackedUpTodo();
    const target = await createAccount();

    await expect(restoreFiles(target, [files[0], await createBadFile(files[0])])).rejects.toThrow(
      message,
    );

    expect(await listEntities(target.database, 'item')).toEqual([]);
  });
});
