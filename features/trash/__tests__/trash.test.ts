import { createId, MILLISECONDS_PER_DAY } from '@dayleaf/core';
import { getTrashCutoff } from '@dayleaf/core/trash';
import { createMemoryFiles } from '@/dev/standIns/memoryStorage';
import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { saveAttachments } from '@/repositories/attachments';
import type { Database } from '@/repositories/database';
import { findEntity, listEntityIds } from '@/repositories/entities';
import { savePreference } from '@/repositories/preferences';
import { outbox } from '@/repositories/schema/local';
import { saveSyncState } from '@/repositories/syncState';
import { listTrashEntries } from '@/repositories/trash';
import { createEntity, deleteEntity } from '@/services/commands/entities';
import { restoreFromTrash } from '@/services/commands/trash';
import type { FileAccess } from '@/services/platform/files';
import { deleteForever, purgeExpiredTrash } from '@/services/trash/purgeTrash';
import { countRemainingDays } from '../utils/remainingDays';

let database: Database;
let files: FileAccess;

beforeEach(async () => {
  database = await createTestDatabase();
  files = { ...createMemoryFiles(), deleteFile: jest.fn() };
});

function getTimestamp(dayOffset: number) {
  return new Date(Date.now() + dayOffset * MILLISECONDS_PER_DAY).toISOString();
}

/** Leaves the store as a finished sync does. */
async function markSynced(syncState = {}) {
  await database.orm.delete(outbox);
  await saveSyncState(database, {
    cursor: 1,
    latestRevision: 1,
    syncEpoch: 'epoch',
    serverTimestamp: getTimestamp(0),
    ...syncState,
  });
}

async function createBoard() {
  const folder = await createEntity(database, 'folder', { name: 'Travel' });
  const subfolder = await createEntity(database, 'folder', { name: 'Europe', parentId: folder.id });
  const project = await createEntity(database, 'project', {
    title: 'Lisbon',
    folderId: subfolder.id,
  });
  const sheet = await createEntity(database, 'sheet', { title: 'Plan', projectId: project.id });
  const item = await createEntity(database, 'item', { type: 'todo', title: 'Book the flat' });
  await createEntity(database, 'boardElement', {
    kind: 'card',
    sheetId: sheet.id,
    itemId: item.id,
  });
  return { folder, subfolder, project, sheet, item };
}

function createMemo(deletedAt: string | null, attachmentId = createId()) {
  const body = { type: 'doc', content: [{ type: 'drawing', attrs: { attachmentId } }] };
  return createEntity(database, 'item', { type: 'memo', title: 'Sketch', body, deletedAt });
}

async function createAttachment(createdAt: string) {
  const id = createId();
  await saveAttachments(database, [
    { id, createdAt, contentType: 'image/jpeg', byteCount: 1, uploadState: 'uploaded' },
  ]);
  return id;
}

describe('the list', () => {
  it('has one entry for a container', async () => {
    await deleteEntity(database, 'folder', (await createBoard()).folder.id);

    expect(await listTrashEntries(database, getTimestamp(-30))).toMatchObject([
      { category: 'folder', title: 'Travel' },
    ]);
  });

  it.each([
    ['2027-01-31T12:00:00.000Z', 30],
    ['2027-01-01T13:00:00.000Z', 1],
    ['2027-03-01T12:00:00.000Z', 30],
  ])('gives a deletion at %s %d more days on January 31', (deletedAt, expectedDayCount) => {
    expect(countRemainingDays(deletedAt, getTrashCutoff('2027-01-31T12:00:00.000Z'))).toBe(
      expectedDayCount,
    );
  });
});

describe('restoring', () => {
  it('returns a project to its folder', async () => {
    const { subfolder, project } = await createBoard();
    await deleteEntity(database, 'project', project.id);

    await restoreFromTrash(database, { entityType: 'project', entityId: project.id });

    expect(await findEntity(database, 'project', project.id)).toMatchObject({
      deletedAt: null,
      folderId: subfolder.id,
    });
  });

  it('returns a project to the root when an ancestor folder is deleted', async () => {
    const { folder, project } = await createBoard();
    await deleteEntity(database, 'project', project.id);
    await deleteEntity(database, 'folder', folder.id);

    await restoreFromTrash(database, { entityType: 'project', entityId: project.id });

    expect(await findEntity(database, 'project', project.id)).toMatchObject({
      deletedAt: null,
      folderId: null,
    });
  });

  it('brings back the deleted project of a sheet', async () => {
    const { project, sheet } = await createBoard();
    await deleteEntity(database, 'sheet', sheet.id);
    await deleteEntity(database, 'project', project.id);

    await restoreFromTrash(database, { entityType: 'sheet', entityId: sheet.id });

    expect(await listTrashEntries(database, getTimestamp(-30))).toEqual([]);
  });
});

describe('Delete forever', () => {
  it('removes the cards under a folder and keeps their items', async () => {
    const { folder, item } = await createBoard();
    await deleteEntity(database, 'folder', folder.id);

    await deleteForever({ database, files }, [{ entityType: 'folder', entityId: folder.id }]);

    expect(await listEntityIds(database, 'boardElement')).toEqual([]);
    expect(await listEntityIds(database, 'item')).toEqual([item.id]);
  });

  it('skips an entry that was restored meanwhile', async () => {
    const memo = await createMemo(null);

    await deleteForever({ database, files }, [{ entityType: 'item', entityId: memo.id }]);

    expect(await listEntityIds(database, 'item')).toEqual([memo.id]);
  });

  it('deletes the file of an attachment with its last reference', async () => {
    const attachmentId = await createAttachment(getTimestamp(0));
    const memo = await createMemo(getTimestamp(0), attachmentId);

    await deleteForever({ database, files }, [{ entityType: 'item', entityId: memo.id }]);

    expect(files.deleteFile).toHaveBeenCalledWith(expect.stringContaining(attachmentId));
  });

  it.each([
    ['another memo', (attachmentId: string) => createMemo(null, attachmentId)],
    [
      'a draft',
      (attachmentId: string) => savePreference(database, 'draft', { photos: [attachmentId] }),
    ],
  ])('keeps an attachment that %s references', async (_name, createReference) => {
    const attachmentId = await createAttachment(getTimestamp(0));
    const memo = await createMemo(getTimestamp(0), attachmentId);
    await createReference(attachmentId);
    await markSynced();

    await deleteForever({ database, files }, [{ entityType: 'item', entityId: memo.id }]);

    expect(files.deleteFile).not.toHaveBeenCalled();
  });
});

describe('the purge', () => {
  it("removes a row after 30 days by the server's clock, and not before", async () => {
    await createMemo(getTimestamp(-31));
    const recentMemo = await createMemo(getTimestamp(-29));
    await markSynced();

    await purgeExpiredTrash({ database, files });

    expect(await listEntityIds(database, 'item')).toEqual([recentMemo.id]);
  });

  it.each([
    ["the device's clock is 31 days ahead", { serverTimestamp: getTimestamp(-31) }],
    ['a pull is unfinished', { latestRevision: 2 }],
    ['a pushed deletion has not been pulled back', { hasUnpulledPush: true }],
  ])('removes nothing while %s', async (_name, syncState) => {
    const memo = await createMemo(getTimestamp(-31));
    await markSynced(syncState);

    await purgeExpiredTrash({ database, files });

    expect(await listEntityIds(database, 'item')).toEqual([memo.id]);
  });

  it('keeps a deletion that has not synced', async () => {
    await markSynced();
    const memo = await createMemo(getTimestamp(-31));

    await purgeExpiredTrash({ database, files });

    expect(await listEntityIds(database, 'item')).toEqual([memo.id]);
  });

  it('deletes an unreferenced attachment only after the grace period', async () => {
    await createAttachment(getTimestamp(-6));
    const abandonedId = await createAttachment(getTimestamp(-8));
    await markSynced();

    await purgeExpiredTrash({ database, files });

    expect(jest.mocked(files.deleteFile).mock.calls).toEqual([
      [expect.stringContaining(abandonedId)],
    ]);
  });
});
