import { createId, getPlainText, type EntityType } from '@dayleaf/core';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { ENTITY_TABLES } from '../../src/db/tables/entities';
import { purgeExpiredTrash } from '../../src/modules/trash/purge-expired';
import {
  createMutation,
  createTestAccount,
  createTestApp,
  type TestAccount,
} from '../helpers/test-app';

const { app } = await createTestApp();
const { database } = app.appContext;
let account: TestAccount;

beforeEach(async () => {
  account = await createTestAccount(app);
});

async function setDeletionAge(entityType: EntityType, entityId: string, dayCount: number) {
  await database.execute(
    sql`update ${ENTITY_TABLES[entityType]} set deleted_at = now() - make_interval(days => ${dayCount}) where id = ${entityId}`,
  );
}

function pushPurge(entityType: EntityType, entityId: string) {
  return account.pushMutations([createMutation(entityType, {}, { entityId, operation: 'purge' })]);
}

async function pullRemainingIds() {
  const changes = await account.pullChanges();
  return changes.filter((change) => change.entity).map((change) => change.entityId);
}

async function createBoard(folderId: string | null = null) {
  const projectId = await account.saveEntity('project', { title: 'Lisbon', folderId });
  const sheetId = await account.saveEntity('sheet', { title: 'Plan', projectId });
  const itemId = await account.saveEntity('item', { type: 'todo', title: 'Book the flat' });
  await account.saveEntity('boardElement', { kind: 'card', sheetId, itemId });
  return { projectId, sheetId, itemId };
}

async function createAttachment(ageDays: number) {
  const id = createId();
  await database.execute(sql`
    insert into attachments (owner_id, id, content_type, byte_count, bytes, created_at)
    values (${account.id}, ${id}, 'image/jpeg', 1, 'x', now() - make_interval(days => ${ageDays}))`);
  return id;
}

async function hasAttachment(attachmentId: string) {
  return (await account.sendRequest('GET', `/attachments/${attachmentId}`)).statusCode === 200;
}

function createDrawingDocument(attachmentId: string) {
  return { type: 'doc', content: [{ type: 'drawing', attrs: { attachmentId } }] };
}

function createMemo(attachmentId = createId()) {
  return account.saveEntity('item', {
    type: 'memo',
    title: 'Sketch',
    body: createDrawingDocument(attachmentId),
  });
}

describe('the daily job', () => {
  it('purges a row after 30 days in Trash, and not before', async () => {
    const [expiredId, recentId] = [await createMemo(), await createMemo()];
    await setDeletionAge('item', expiredId, 31);
    await setDeletionAge('item', recentId, 29);

    await purgeExpiredTrash(app.appContext);

    expect(await pullRemainingIds()).toEqual([recentId]);
  });

  it('purges the sheets and cards of an expired project, and keeps their items', async () => {
    const { projectId, itemId } = await createBoard();
    await setDeletionAge('project', projectId, 31);

    await purgeExpiredTrash(app.appContext);

    expect(await pullRemainingIds()).toEqual([itemId]);
  });

  it('keeps a deletion that a wrong device clock dated long ago', async () => {
    const id = await account.saveEntity('page', { deletedAt: '2001-01-01T00:00:00.000Z' });

    await purgeExpiredTrash(app.appContext);

    expect(await pullRemainingIds()).toEqual([id]);
  });

  it('keeps a deleted DayClose, so that its date can be closed again', async () => {
    const id = await account.saveEntity('dayClose', { date: '2027-01-08', mood: 3 });
    await setDeletionAge('dayClose', id, 31);

    await purgeExpiredTrash(app.appContext);

    expect(await pullRemainingIds()).toEqual([id]);
  });

  it('deletes the attachments of an expired row', async () => {
    const attachmentId = await createAttachment(0);
    await setDeletionAge('item', await createMemo(attachmentId), 31);

    await purgeExpiredTrash(app.appContext);

    expect(await hasAttachment(attachmentId)).toBe(false);
  });

  it('deletes an unreferenced upload only after the grace period', async () => {
    const [recentId, abandonedId] = [await createAttachment(6), await createAttachment(8)];

    await purgeExpiredTrash(app.appContext);

    expect([await hasAttachment(recentId), await hasAttachment(abandonedId)]).toEqual([
      true,
      false,
    ]);
  });

  it.each<[string, (attachmentId: string) => Promise<unknown>]>([
    ['a memo in Trash', async (id) => setDeletionAge('item', await createMemo(id), 10)],
    [
      "an item's photos",
      (id) => account.saveEntity('item', { type: 'event', title: 'Porto', photos: [id] }),
    ],
    ['a page', (id) => account.saveEntity('page', { content: createDrawingDocument(id) })],
    [
      'a board drawing',
      (attachmentId) =>
        account.saveEntity('boardElement', {
          kind: 'drawing',
          sheetId: createId(),
          content: { attachmentId },
        }),
    ],
  ])('keeps an old attachment referenced by %s', async (_name, createReference) => {
    const attachmentId = await createAttachment(100);
    await createReference(attachmentId);

    await purgeExpiredTrash(app.appContext);

    expect(await hasAttachment(attachmentId)).toBe(true);
  });
});

describe('Delete forever', () => {
  it('purges everything under a folder except the items', async () => {
    const parentId = await account.saveEntity('folder', { name: 'Travel' });
    const { itemId } = await createBoard(
      await account.saveEntity('folder', { name: 'Europe', parentId }),
    );

    await pushPurge('folder', parentId);

    expect(await pullRemainingIds()).toEqual([itemId]);
  });

  it('keeps a project that is its own Trash entry when its folder goes', async () => {
    const folderId = await account.saveEntity('folder', { name: 'Travel' });
    const { projectId } = await createBoard(folderId);
    await setDeletionAge('project', projectId, 1);

    await pushPurge('folder', folderId);

    expect(await pullRemainingIds()).toContain(projectId);
  });

  it('purges the cards and logs of an item', async () => {
    const { projectId, sheetId, itemId } = await createBoard();
    await account.saveEntity('routineLog', { itemId, date: '2027-01-08', done: true });

    await pushPurge('item', itemId);

    expect(await pullRemainingIds()).toEqual([projectId, sheetId]);
  });

  it('deletes an attachment with its last reference', async () => {
    const attachmentId = await createAttachment(0);

    await pushPurge('item', await createMemo(attachmentId));

    expect(await hasAttachment(attachmentId)).toBe(false);
  });

  it('keeps an attachment that a duplicate shares', async () => {
    const attachmentId = await createAttachment(0);
    await createMemo(attachmentId);

    await pushPurge('item', await createMemo(attachmentId));

    expect(await hasAttachment(attachmentId)).toBe(true);
  });
});

describe('a push into a purged container', () => {
  it('moves a new project to the root', async () => {
    const folderId = await account.saveEntity('folder', { name: 'Travel' });
    await pushPurge('folder', folderId);

    await account.saveEntity('project', { title: 'Lisbon', folderId });

    expect(await account.pullEntities('project')).toMatchObject([{ folderId: null }]);
  });

  it('recovers the text of a new sticky note as a memo', async () => {
    const sheetId = await account.saveEntity('sheet', { title: 'Ideas', projectId: createId() });
    await pushPurge('sheet', sheetId);

    await account.pushMutations([
      createMutation('boardElement', { kind: 'sticky', sheetId, content: { text: 'Tram 28' } }),
    ]);

    const memos = await account.pullEntities('item');
    expect(memos.map((memo) => getPlainText(memo.body))).toEqual(['Tram 28']);
  });

  it('asks the device for the attachments of a recovered copy', async () => {
    const attachmentId = await createAttachment(0);
    const entityId = await createMemo(attachmentId);
    await pushPurge('item', entityId);

    const response = await account.sendRequest('POST', '/sync/push', {
      deviceId: 'tablet',
      clientTimestamp: new Date().toISOString(),
      mutations: [
        createMutation('item', { body: createDrawingDocument(attachmentId) }, { entityId }),
      ],
    });

    expect(response.json().missingAttachmentIds).toEqual([attachmentId]);
  });
});
