// What the devices of two accounts hold after a transfer.
import { createDocument } from '@dayleaf/core';
import { expect, test } from '@playwright/test';
import { seedBoard } from '@/dev/testing/createBoardFixture';
import { loadTransferPreview } from '@/repositories/transferPreview';
import { addCard, createCardWithTodo } from '@/services/commands/cards';
import { createEntity, updateEntity } from '@/services/commands/entities';
import { loadSyncSummary } from '@/services/sync/syncSummary';
import { acceptTransfer } from '@/shared/api/generated';
import { offerBoard } from '../support/sharing';
import { createSyncDevice, syncDevices } from '../support/syncDevice';
import { createTestSession } from '../support/testApi';

async function createOfferFixture() {
  const senderSession = await createTestSession();
  const recipientSession = await createTestSession();
  const sender = await createSyncDevice(senderSession);
  const recipient = await createSyncDevice(recipientSession);
  const board = await seedBoard(sender.database, ['Book flights', 'Renew passport']);
  await sender.syncNow();
  const id = await offerBoard(senderSession, 'Lisbon', recipientSession);

  async function acceptAndSync() {
    await acceptTransfer({ client: recipient.client, path: { id } });
    await syncDevices(sender, recipient);
  }

  return { ...board, sender, recipient, acceptAndSync };
}

function listTitles(items: { title: string }[]) {
  return items.map((item) => item.title).sort();
}

test("the items end up where the sender's confirmation said", async () => {
  const { database, project, cards, sender, recipient, acceptAndSync } = await createOfferFixture();
  const { id: projectId } = await createEntity(database, 'project', { title: 'Admin' });
  const { id: sheetId } = await createEntity(database, 'sheet', { projectId, title: 'Plan' });
  await addCard(database, { sheetId, itemId: cards[1].itemId });
  await sender.syncNow();
  const { movedItems, copiedItems } = await loadTransferPreview(database, project.id);

  await acceptAndSync();

  expect(listTitles(copiedItems)).toEqual(['Renew passport']);
  expect(listTitles(await sender.listEntities('item'))).toEqual(listTitles(copiedItems));
  expect(listTitles(await recipient.listEntities('item'))).toEqual(
    listTitles([...movedItems, ...copiedItems]),
  );
});

test('an unsynced edit of a transferred to-do is reported and recovered', async () => {
  const { database, cards, sender, acceptAndSync } = await createOfferFixture();
  await updateEntity(database, 'item', cards[0].itemId, { body: createDocument('Window seat') });

  await acceptAndSync();

  expect(await loadSyncSummary(database)).toMatchObject({ pendingCount: 0, purgedCount: 1 });
  expect(await sender.listItemTexts()).toEqual([['Window seat (recovered)', 'Window seat']]);
});

test('a card added offline to a transferred sheet is reported, and its to-do stays', async () => {
  const { database, sheetId, sender, acceptAndSync } = await createOfferFixture();
  await createCardWithTodo(database, { sheetId, title: 'Buy a guidebook' });

  await acceptAndSync();

  expect(await loadSyncSummary(database)).toMatchObject({ pendingCount: 0, purgedCount: 1 });
  expect(listTitles(await sender.listEntities('item'))).toEqual(['Buy a guidebook']);
  expect(await sender.listEntities('boardElement')).toEqual([]);
});

test('a sticky note added offline to a transferred sheet is reported and recovered', async () => {
  const { database, sheetId, sender, acceptAndSync } = await createOfferFixture();
  const content = { text: 'Tram 28' };
  await createEntity(database, 'boardElement', { sheetId, kind: 'sticky', content });

  await acceptAndSync();

  expect(await loadSyncSummary(database)).toMatchObject({ pendingCount: 0, purgedCount: 1 });
  expect(await sender.listItemTexts()).toEqual([['Tram 28 (recovered)', 'Tram 28']]);
});
