import { compareByOrder, createId } from '@dayleaf/core';
import { describe, expect, it } from 'vitest';
import {
  createMutation,
  createTestAccount,
  createTestApp,
  type TestAccount,
} from '../helpers/test-app';
import { createBoard, NOW, uploadAttachment } from './boards';

const STORAGE_BYTES = 1000;
const { app } = await createTestApp({
  environment: { ACCOUNT_STORAGE_BYTES: String(STORAGE_BYTES) },
});

async function sendProject(sender: TestAccount, recipient: TestAccount, projectId: string) {
  const offer = await sender.sendRequest('POST', `/projects/${projectId}/transfer`, {
    email: recipient.email,
  });
  return recipient.sendRequest('POST', `/transfers/${offer.json().id}/accept`);
}

async function createTransferFixture() {
  const board = await createBoard(app);
  const recipient = await createTestAccount(app);

  async function addPhotoCard(type: string) {
    const attachmentId = await uploadAttachment(board.owner, 'photo bytes', 'image/jpeg');
    const body = { type: 'doc', content: [{ type: 'photo', attrs: { attachmentId } }] };
    const itemId = await board.addCard({ type, title: 'Flat', body, photos: [attachmentId] });
    return { itemId, attachmentId };
  }

  const transferProject = () => sendProject(board.owner, recipient, board.projectId);
  return { ...board, recipient, addPhotoCard, transferProject };
}

async function listTitles(account: TestAccount, entityType: 'item' | 'sheet' | 'project') {
  return (await account.pullEntities(entityType)).map((entity) => entity.title).sort();
}

describe('the recipient', () => {
  it('gets a private project outside any folder', async () => {
    const { owner, recipient, projectId, publishProject, transferProject } =
      await createTransferFixture();
    const folderId = await owner.saveEntity('folder', { name: 'Trips' });
    await owner.saveEntity('project', { id: projectId, folderId });
    await publishProject();

    const response = await transferProject();

    expect(await recipient.pullEntities('project')).toMatchObject([
      {
        id: response.json().projectId,
        title: 'Lisbon',
        folderId: null,
        isPublic: false,
        shareSlug: null,
        pendingTransferTo: null,
      },
    ]);
  });

  it("gets none of the sender's ids", async () => {
    const { owner, recipient, addElement, addPhotoCard, transferProject } =
      await createTransferFixture();
    await addPhotoCard('todo');
    await addElement('drawing', {
      parentId: await addElement('section'),
      groupId: createId(),
      content: { attachmentId: await uploadAttachment(owner) },
    });
    const listIds = async (account) =>
      JSON.stringify(await account.pullChanges()).match(/[\da-f-]{36}/g);
    const senderIds = await listIds(owner);

    await transferProject();

    expect((await listIds(recipient)).filter((id) => senderIds.includes(id))).toEqual([]);
  });

  it('gets a card that still points to its sheet, item and section', async () => {
    const { recipient, addElement, addCard, transferProject } = await createTransferFixture();
    await addCard({ title: 'Renew passport' }, { parentId: await addElement('section'), order: 1 });

    await transferProject();

    const [sheet] = await recipient.pullEntities('sheet');
    const [item] = await recipient.pullEntities('item');
    const [section, card] = (await recipient.pullEntities('boardElement')).sort(compareByOrder);
    expect(card).toMatchObject({ sheetId: sheet.id, itemId: item.id, parentId: section.id });
  });

  it('gets elements of equal order in the sequence that the sender saw', async () => {
    const { owner, recipient, addElement, transferProject } = await createTransferFixture();
    for (const text of 'ABCDEF') await addElement('sticky', { content: { text }, order: 0 });
    const listTexts = async (account) =>
      (await account.pullEntities('boardElement'))
        .sort(compareByOrder)
        .map((element) => element.content.text);
    const expectedTexts = await listTexts(owner);

    await transferProject();

    expect(await listTexts(recipient)).toEqual(expectedTexts);
  });

  it('gets links within the project and no others', async () => {
    const { owner, recipient, addCard, transferProject } = await createTransferFixture();
    const outsideId = await owner.saveEntity('item', { type: 'memo', title: 'Diary' });
    const insideId = await addCard({ title: 'Flights' });
    await addCard({ title: 'Hotel', linkedItemIds: [outsideId, insideId] });

    await transferProject();

    const items = await recipient.pullEntities('item');
    const findItem = (title) => items.find((item) => item.title === title);
    expect(findItem('Hotel').linkedItemIds).toEqual([findItem('Flights').id]);
  });

  it('gets a routine without its logs', async () => {
    const { owner, recipient, addCard, transferProject } = await createTransferFixture();
    const itemId = await addCard({ type: 'routine', title: 'Practise Portuguese' });
    await owner.saveEntity('routineLog', { itemId, date: '2027-01-04', done: true });

    await transferProject();

    expect(await listTitles(recipient, 'item')).toEqual(['Practise Portuguese']);
    expect(await recipient.pullEntities('routineLog')).toEqual([]);
  });

  it('gets archived content and nothing from Trash', async () => {
    const { owner, recipient, projectId, addCard, transferProject } = await createTransferFixture();
    const sheetId = await owner.saveEntity('sheet', { projectId, title: 'Old', deletedAt: NOW });
    await addCard({ title: 'On a trashed sheet' }, { sheetId });
    await addCard({ title: 'Removed card' }, { deletedAt: NOW });
    await addCard({ title: 'Trashed', deletedAt: NOW });
    await addCard({ title: 'Archived' }, { archivedAt: NOW });

    await transferProject();

    expect(await listTitles(recipient, 'item')).toEqual(['Archived']);
    expect(await listTitles(recipient, 'sheet')).toEqual(['Plan']);
    expect(await recipient.pullEntities('boardElement')).toHaveLength(1);
  });

  it("keeps a photo after the sender's purge", async () => {
    const { owner, recipient, addPhotoCard, transferProject } = await createTransferFixture();
    const { itemId } = await addPhotoCard('memo');
    await transferProject();

    await owner.pushMutations([
      createMutation('item', {}, { entityId: itemId, operation: 'purge' }),
    ]);

    const [{ body }] = await recipient.pullEntities('item');
    const url = `/attachments/${body.content[0].attrs.attachmentId}`;
    expect((await recipient.sendRequest('GET', url)).body).toBe('photo bytes');
  });

  it('cannot accept past the storage limit, and the offer stays', async () => {
    const { recipient, addPhotoCard, transferProject } = await createTransferFixture();
    await addPhotoCard('todo');
    await uploadAttachment(recipient, 'x'.repeat(STORAGE_BYTES));

    const response = await transferProject();

    expect(response.statusCode).toBe(413);
    expect((await recipient.sendRequest('GET', '/transfers')).json().incoming).toHaveLength(1);
  });

  it('can transfer the project back', async () => {
    const { owner, recipient, addCard, transferProject } = await createTransferFixture();
    await addCard({ title: 'Renew passport' });
    const { projectId } = (await transferProject()).json();

    await sendProject(recipient, owner, projectId);

    expect(await listTitles(owner, 'project')).toEqual(['Lisbon']);
    expect(await listTitles(owner, 'item')).toEqual(['Renew passport']);
    expect(await listTitles(recipient, 'project')).toEqual([]);
  });
});

describe('the sender', () => {
  it('loses the project, its to-dos and their photos', async () => {
    const { owner, addPhotoCard, transferProject } = await createTransferFixture();
    const { attachmentId } = await addPhotoCard('todo');

    await transferProject();

    expect((await owner.pullChanges()).filter((change) => change.entity)).toEqual([]);
    expect((await owner.sendRequest('GET', `/attachments/${attachmentId}`)).statusCode).toBe(404);
  });

  it.each(['routine', 'memo', 'reminder', 'event'])('keeps a %s', async (type) => {
    const { owner, addCard, transferProject } = await createTransferFixture();
    await addCard({ type, title: 'Kept' });

    await transferProject();

    expect(await listTitles(owner, 'item')).toEqual(['Kept']);
  });

  it('keeps a to-do, with its card, that is also on another board', async () => {
    const { owner, addCard, transferProject } = await createTransferFixture();
    const itemId = await addCard({ title: 'Renew passport' });
    const cardId = await (await createBoard(app, owner)).addElement('card', { itemId });

    await transferProject();

    expect(await owner.pullEntities('item')).toMatchObject([{ id: itemId }]);
    expect(await owner.pullEntities('boardElement')).toMatchObject([{ id: cardId }]);
  });

  it('keeps a to-do whose card was removed from the project', async () => {
    const { owner, addCard, transferProject } = await createTransferFixture();
    await addCard({ title: 'Renew passport' }, { deletedAt: NOW });

    await transferProject();

    expect(await listTitles(owner, 'item')).toEqual(['Renew passport']);
  });
});

it('leaves the sender a to-do whose photo is still uploading', async () => {
  const { owner, addCard, transferProject } = await createTransferFixture();
  const body = { type: 'doc', content: [{ type: 'photo', attrs: { attachmentId: createId() } }] };
  await addCard({ title: 'Flat', body });

  await transferProject();

  expect(await listTitles(owner, 'item')).toEqual(['Flat']);
});
