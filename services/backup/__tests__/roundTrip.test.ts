import {
  addCalendarDays,
  createDocument,
  DRAWING_CONTENT_TYPE,
  ENTITY_TYPES,
  getDayCloseId,
  getRoutineLogId,
} from '@dayleaf/core';
import fc from 'fast-check';
import { createBackupFiles, listEntities, restoreFiles } from '@/dev/testing/dataFixtures';
import { listAttachments } from '@/repositories/attachments';
import { addAttachment, readAttachment } from '@/services/attachments/attachmentStore';
import { createEntity } from '@/services/commands/entities';
import { createAccount, createPhotoDocument } from './backupFixtures';

const timestamp = fc
  .date({ min: new Date('2001-01-01'), max: new Date('2026-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const sample = fc.record({
  text: fc.string({ unit: 'grapheme', maxLength: 20 }),
  number: fc.integer({ min: -1000, max: 1000 }).map((value) => value / 8),
  flag: fc.boolean(),
  bytes: fc.uint8Array({ minLength: 1, maxLength: 3000, size: 'max' }),
  updatedAt: timestamp,
  deletedAt: fc.option(timestamp),
});

/** Adds one linked entity of every type but the account's permissions, and four attachments. */
async function addSample(account, { text, number, flag, bytes, updatedAt, deletedAt }, date) {
  const addRow = async (entityType, fields) =>
    (await createEntity(account.database, entityType, { ...fields, updatedAt, deletedAt })).id;
  const addFile = (contentType) => addAttachment(account, { contentType, bytes });
  const title = `A${text}`;

  const memoId = await addRow('item', {
    type: 'memo',
    title,
    body: createPhotoDocument(await addFile('image/png')),
  });
  const itemId = await addRow('item', {
    type: 'routine',
    title,
    body: createDocument(text),
    tags: [title],
    linkedItemIds: [memoId],
  });
  await addRow('routineLog', { id: getRoutineLogId(itemId, date), itemId, date, done: flag });
  const projectId = await addRow('project', {
    title,
    folderId: await addRow('folder', { name: title }),
  });
  const sheetId = await addRow('sheet', { projectId, title, order: number });
  await addRow('boardElement', { sheetId, kind: 'card', itemId, x: number, collapsed: flag });
  await addRow('boardElement', {
    sheetId,
    kind: 'drawing',
    content: { attachmentId: await addFile(DRAWING_CONTENT_TYPE), scale: number },
  });
  await addRow('page', { title, content: createPhotoDocument(await addFile('image/jpeg')) });
  const fieldId = await addRow('recordField', { name: title, kind: flag ? 'number' : 'text' });
  await addRow('record', { date, values: { [fieldId]: flag ? number : text } });
  await addRow('dayClose', {
    id: getDayCloseId(account.database.accountId, date),
    date,
    mood: 3,
    note: text,
  });
  await addRow('retrospective', { from: date, to: date, text, status: 'ready' });
  await addRow('companionRequest', {
    input: text,
    state: 'done',
    attachments: [await addFile('application/pdf')],
  });
}

/** Returns all of an account's content by id, with a name in place of each id that derives from the account's. */
async function describeAccount(account) {
  const { database } = account;
  const content = {};
  for (const entityType of ENTITY_TYPES) {
    for (const { id, ownerId, ...fields } of await listEntities(database, entityType)) {
      const namesById = {
        [ownerId]: 'account',
        [getDayCloseId(ownerId, `${fields.date}`)]: fields.date,
      };
      content[`${entityType}:${namesById[id] ?? id}`] = fields;
    }
  }
  for (const { id } of await listAttachments(database, 'pending')) {
    const { contentType, bytes } = await readAttachment(account, id);
    content[id] = { contentType, bytes: bytes.join() };
  }
  return content;
}

it('reproduces every entity and attachment in an empty account, whatever the size and order of the parts', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(sample, { maxLength: 4 }),
      fc.integer({ min: 10_000, max: 150_000 }),
      fc.gen(),
      async (samples, maxPartBytes, generate) => {
        const source = await createAccount();
        const target = await createAccount();
        await createEntity(source.database, 'companionPermissions', {
          id: source.database.accountId,
          editItems: false,
        });
        for (const [index, values] of samples.entries())
          await addSample(source, values, addCalendarDays('2026-01-01', index));

        const files = await createBackupFiles(source, maxPartBytes);
        for (const file of generate(fc.shuffledSubarray, files, { minLength: files.length }))
          await restoreFiles(target, [file]);

        expect(await describeAccount(target)).toEqual(await describeAccount(source));
        expect(Math.max(...files.map((file) => file.byteCount))).toBeLessThanOrEqual(maxPartBytes);
      },
    ),
    { seed: 9, numRuns: 20 },
  );
});
