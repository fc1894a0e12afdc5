import { createDocument, createId, getDayCloseId, getPlainText } from '@dayleaf/core';
import { expect, test } from '@playwright/test';
import { listFailedMutations } from '@/repositories/outbox';
import {
  createEntity,
  deleteEntity,
  purgeEntities,
  updateEntity,
} from '@/services/commands/entities';
import { createItem, updateItem } from '@/services/commands/items';
import { pullAllChanges } from '@/services/sync/pullAllChanges';
import { createDevicePair, runOneMinuteAgo, syncDevices } from '../support/syncDevice';

async function createPairWithMemo() {
  const pair = await createDevicePair();
  const { id } = await createItem(pair.phone.database, {
    type: 'memo',
    title: 'Ideas',
    body: createDocument('Original'),
  });
  await syncDevices(pair.phone, pair.tablet);
  const writeBody = (device, text, options?) =>
    updateItem(device.database, id, { body: createDocument(text) }, options);
  return { ...pair, id, writeBody };
}

const BOTH_TEXTS = [
  ['Ideas (conflict copy)', 'Earlier'],
  ['Ideas', 'Later'],
];

for (const firstPush of ['earlier', 'later']) {
  test(`both texts of a memo survive when the ${firstPush} edit is pushed first`, async () => {
    const { phone, tablet, writeBody } = await createPairWithMemo();
    await runOneMinuteAgo(() => writeBody(phone, 'Earlier'));
    await writeBody(tablet, 'Later');

    await syncDevices(...(firstPush === 'earlier' ? [phone, tablet] : [tablet, phone]));

    expect(await phone.listItemTexts()).toEqual(BOTH_TEXTS);
  });
}

test('text that is pulled while an editor is open survives the save', async () => {
  const { phone, tablet, writeBody } = await createPairWithMemo();
  const [{ revision: baseRevision }] = await phone.listEntities('item');
  await runOneMinuteAgo(() => writeBody(tablet, 'Earlier'));
  await syncDevices(tablet, phone);

  await writeBody(phone, 'Later', { baseRevision });
  await syncDevices(phone, tablet);

  expect(await tablet.listItemTexts()).toEqual(BOTH_TEXTS);
});

test('pulled text that an unsent edit hides survives a further edit', async () => {
  const { phone, tablet, writeBody } = await createPairWithMemo();
  await runOneMinuteAgo(() => writeBody(tablet, 'Earlier'));
  await tablet.syncNow();
  await writeBody(phone, 'Lat');
  await pullAllChanges(phone.database, phone.client);

  await writeBody(phone, 'Later');
  await syncDevices(phone, tablet);

  expect(await tablet.listItemTexts()).toEqual(BOTH_TEXTS);
});

test("one device's consecutive edits make no conflict copy", async () => {
  const { phone, tablet, writeBody } = await createPairWithMemo();
  await writeBody(tablet, 'First');
  await tablet.syncWithLostResponse();
  await writeBody(tablet, 'Second');

  await syncDevices(tablet, phone);

  expect(await phone.listItemTexts()).toEqual([['Ideas', 'Second']]);
});

test('equal texts make no conflict copy', async () => {
  const { phone, tablet, writeBody } = await createPairWithMemo();
  await writeBody(phone, 'Same');
  await writeBody(tablet, 'Same');

  await syncDevices(phone, tablet);

  expect(await phone.listItemTexts()).toEqual([['Ideas', 'Same']]);
});

for (const { entityType, fields, createContent } of [
  { entityType: 'page', fields: {}, createContent: createDocument },
  {
    entityType: 'boardElement',
    fields: { sheetId: createId(), kind: 'sticky' },
    createContent: (text) => ({ text }),
  },
]) {
  test(`both contents of a ${entityType} survive`, async () => {
    const { phone, tablet } = await createDevicePair();
    const { id } = await createEntity(phone.database, entityType, fields);
    await syncDevices(phone, tablet);
    await updateEntity(phone.database, entityType, id, { content: createContent('Phone') });
    await updateEntity(tablet.database, entityType, id, { content: createContent('Tablet') });

    await syncDevices(phone, tablet);

    const entities = await phone.listEntities(entityType);
    expect(entities.map(({ content }) => getPlainText(content)).sort()).toEqual([
      'Phone',
      'Tablet',
    ]);
  });
}

test('the losing day note becomes a memo', async () => {
  const { session, phone, tablet } = await createDevicePair();
  const fields = {
    id: getDayCloseId(session.account.id, '2027-01-08'),
    date: '2027-01-08',
    mood: 3,
  };
  await runOneMinuteAgo(() =>
    createEntity(phone.database, 'dayClose', { ...fields, note: 'A slow day' }),
  );
  await createEntity(tablet.database, 'dayClose', { ...fields, note: 'A good run' });

  await syncDevices(phone, tablet);

  expect(await phone.listItemTexts()).toEqual([['A slow day (conflict copy)', 'A slow day']]);
});

test('an edit of a memo that another device deleted is in Trash', async () => {
  const { phone, tablet, id, writeBody } = await createPairWithMemo();
  await deleteEntity(phone.database, 'item', id);
  await writeBody(tablet, 'Edited');

  await syncDevices(phone, tablet);

  expect(await phone.listEntities('item')).toMatchObject([
    { deletedAt: expect.any(String), body: createDocument('Edited') },
  ]);
});

test('a stale device cannot recreate a purged row', async () => {
  const { phone, tablet, id } = await createPairWithMemo();
  await purgeEntities(phone.database, 'item', [id]);
  await updateItem(tablet.database, id, { priority: 'high' });

  await syncDevices(phone, tablet);

  expect([...(await phone.listEntities('item')), ...(await tablet.listEntities('item'))]).toEqual(
    [],
  );
});

test('an edit of a purged row is reported on the device that made it', async () => {
  const { phone, tablet, id } = await createPairWithMemo();
  await purgeEntities(phone.database, 'item', [id]);
  await updateItem(tablet.database, id, { priority: 'high' });

  await syncDevices(phone, tablet);

  expect(await listFailedMutations(tablet.database)).toMatchObject([
    { entityId: id, state: 'purged' },
  ]);
});

for (const firstPush of ['purge', 'text']) {
  test(`text written into a purged memo is recovered when the ${firstPush} is pushed first`, async () => {
    const { phone, tablet, id, writeBody } = await createPairWithMemo();
    await purgeEntities(phone.database, 'item', [id]);
    await writeBody(tablet, 'Written offline');

    await syncDevices(...(firstPush === 'purge' ? [phone, tablet] : [tablet, phone]));

    expect(await phone.listItemTexts()).toEqual([
      [expect.stringContaining('(recovered)'), 'Written offline'],
    ]);
  });
}
