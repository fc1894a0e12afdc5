import { createDocument, MAX_DOCUMENT_BYTES } from '@dayleaf/core';
import { expect, test } from '@playwright/test';
import { countMutations, listFailedMutations } from '@/repositories/outbox';
import { createEntities } from '@/services/commands/entities';
import { createItem, updateItem } from '@/services/commands/items';
import { retryRejectedChanges } from '@/services/sync/failedMutations';
import { pullAllChanges } from '@/services/sync/pullAllChanges';
import { pushOutbox } from '@/services/sync/pushOutbox';
import { syncDatabase } from '@/services/sync/syncDatabase';
import { deleteSession } from '@/shared/api/generated';
import {
  createDevicePair,
  createPairWithTodo,
  createSyncDevice,
  runOneMinuteAgo,
  syncDevices,
} from '../support/syncDevice';
import { createSessionClient, createTestSession } from '../support/testApi';

const createTodo = (device, title = 'Call landlord') =>
  createItem(device.database, { type: 'todo', title });

test('an edit made before the last pull and pushed after it arrives', async () => {
  const { phone, tablet } = await createDevicePair();
  await runOneMinuteAgo(() => createTodo(phone, 'Old edit'));
  await createTodo(tablet, 'New edit');

  await syncDevices(tablet, phone);

  expect(await tablet.listEntities('item')).toHaveLength(2);
});

test('a device that pulls while eight others push misses no row', async () => {
  const { session, tablet } = await createDevicePair();
  const writers = await Promise.all(Array.from({ length: 8 }, () => createSyncDevice(session)));
  let isWriting = true;
  const writing = Promise.all(
    writers.map(async (writer) => {
      for (let index = 0; index < 15; index++) {
        await createTodo(writer);
        await pushOutbox(writer.database, writer.client);
      }
    }),
  ).finally(() => (isWriting = false));

  while (isWriting) await tablet.syncNow();
  await writing;
  await tablet.syncNow();

  expect(await tablet.listEntities('item')).toHaveLength(120);
});

test('more rows than one push batch and one pull page hold all arrive', async () => {
  const { phone, tablet } = await createDevicePair();
  await createEntities(
    phone.database,
    'item',
    Array.from({ length: 2100 }, () => ({ type: 'todo', title: 'Trip' })),
  );

  await syncDevices(phone, tablet);

  expect(await tablet.listEntities('item')).toHaveLength(2100);
});

test('more bytes than one push batch holds all arrive', async () => {
  const { phone, tablet } = await createDevicePair();
  const body = createDocument('가'.repeat(300_000));
  await createEntities(
    phone.database,
    'item',
    Array.from({ length: 10 }, () => ({ type: 'memo', title: 'Long', body })),
  );

  await syncDevices(phone, tablet);

  expect(await tablet.listEntities('item')).toHaveLength(10);
});

test('a push that is repeated after a lost response applies once', async () => {
  const { phone, tablet } = await createDevicePair();
  await createTodo(phone);
  await phone.syncWithLostResponse();

  await syncDevices(phone, tablet);

  expect(await tablet.listEntities('item')).toMatchObject([{ revision: 1 }]);
});

test('an edit that lost its conflict gives way after its response was lost', async () => {
  const { phone, tablet, id } = await createPairWithTodo();
  await runOneMinuteAgo(() => updateItem(phone.database, id, { title: 'Earlier' }));
  await updateItem(tablet.database, id, { title: 'Later' });
  await tablet.syncNow();
  await phone.syncWithLostResponse();

  await phone.syncNow();

  expect(await phone.listEntities('item')).toMatchObject([{ title: 'Later' }]);
});

test('a mutation stays in the outbox until its response arrives', async () => {
  const { phone } = await createDevicePair();
  await createTodo(phone);

  await phone.syncWithLostResponse();

  expect(await countMutations(phone.database, 'pending')).toBe(1);
});

test('an unsent field stays over the pulled one', async () => {
  const { phone, tablet, id } = await createPairWithTodo();
  await updateItem(tablet.database, id, { title: 'Pulled title', priority: 'high' });
  await tablet.syncNow();
  await updateItem(phone.database, id, { title: 'Unsent title' });

  await pullAllChanges(phone.database, phone.client);

  expect(await phone.listEntities('item')).toMatchObject([
    { title: 'Unsent title', priority: 'high' },
  ]);
});

test('an invalid mutation blocks no later one', async () => {
  const { phone, tablet } = await createDevicePair();
  await createTodo(phone, 'a'.repeat(201));
  await createItem(phone.database, {
    type: 'memo',
    title: 'Huge',
    body: createDocument('a'.repeat(9 * MAX_DOCUMENT_BYTES)),
  });
  await createTodo(phone, 'Valid');

  await syncDevices(phone, tablet);

  expect(await tablet.listEntities('item')).toMatchObject([{ title: 'Valid' }]);
});

test('a rejected mutation is listed, and its content stays on the device', async () => {
  const { phone } = await createDevicePair();
  const { id, title } = await createTodo(phone, 'a'.repeat(201));

  await phone.syncNow();

  expect(await listFailedMutations(phone.database)).toMatchObject([
    { entityId: id, state: 'rejected' },
  ]);
  expect(await phone.listEntities('item')).toMatchObject([{ title }]);
});

test('a rejected create syncs once it is corrected', async () => {
  const { phone, tablet } = await createDevicePair();
  const { id } = await createTodo(phone, 'a'.repeat(201));
  await phone.syncNow();

  await updateItem(phone.database, id, { title: 'Shortened' });
  await syncDevices(phone, tablet);

  expect(await tablet.listEntities('item')).toMatchObject([{ title: 'Shortened' }]);
});

test('retrying puts a rejected mutation back in the queue', async () => {
  const { phone } = await createDevicePair();
  await createTodo(phone, 'a'.repeat(201));
  await phone.syncNow();

  await retryRejectedChanges(phone.database);

  expect([
    await countMutations(phone.database, 'pending'),
    await countMutations(phone.database, 'rejected'),
  ]).toEqual([1, 0]);
});

test('signing in again after a 401 resumes the outbox', async () => {
  const { session, phone } = await createDevicePair();
  await createTodo(phone);
  await deleteSession({ client: phone.client });
  await expect(phone.syncNow()).rejects.toMatchObject({ status: 401 });
  const newSession = await createTestSession({ email: session.account.email });
  const tablet = await createSyncDevice(newSession);

  await syncDatabase(phone.database, createSessionClient(newSession));
  await tablet.syncNow();

  expect(await tablet.listEntities('item')).toHaveLength(1);
});
