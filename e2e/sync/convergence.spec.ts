import { createDocument, deriveId } from '@dayleaf/core';
import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { findEntity } from '@/repositories/entities';
import { countMutations } from '@/repositories/outbox';
import { deleteEntity, purgeEntities } from '@/services/commands/entities';
import { completeItem, createItem, letGoOfItem, updateItem } from '@/services/commands/items';
import { pullAllChanges } from '@/services/sync/pullAllChanges';
import { createSyncDevice, syncDevices } from '../support/syncDevice';
import { createTestSession } from '../support/testApi';

const EDITS = {
  create: (database, _id, text) => createItem(database, { type: 'memo', title: text }),
  rename: (database, id, text) => updateItem(database, id, { title: text }),
  writeBody: (database, id, text) => updateItem(database, id, { body: createDocument(text) }),
  complete: (database, id) => completeItem(database, id),
  letGo: (database, id, text) => letGoOfItem(database, id, text),
  delete: (database, id) => deleteEntity(database, 'item', id),
  restore: (database, id) => updateItem(database, id, { deletedAt: null }),
  purge: (database, id) => purgeEntities(database, 'item', [id]),
};

const CONNECTIONS = {
  offline: async () => undefined,
  pullOnly: (device) => pullAllChanges(device.database, device.client),
  lostResponse: (device) => device.syncWithLostResponse(),
  online: (device) => device.syncNow(),
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  itemIndex: fc.nat(3),
  edit: fc.constantFrom(...Object.keys(EDITS), 'writeBody', 'writeBody', 'rename'),
  text: fc.stringMatching(/^[a-z]{1,6}$/),
  connection: fc.constantFrom(...Object.keys(CONNECTIONS), 'offline'),
});

async function expectConvergence(steps) {
  const session = await createTestSession();
  const devices = await Promise.all([0, 1, 2].map(() => createSyncDevice(session)));
  const itemIds = [0, 1, 2, 3].map((index) => deriveId(session.account.id, String(index)));
  for (const id of itemIds)
    await createItem(devices[0].database, { id, type: 'todo', title: 'Item' });
  await syncDevices(...devices);

  for (const { deviceIndex, itemIndex, edit, text, connection } of steps) {
    const device = devices[deviceIndex];
    if (await findEntity(device.database, 'item', itemIds[itemIndex]))
      await EDITS[edit](device.database, itemIds[itemIndex], text);
    await CONNECTIONS[connection](device);
  }
  const newDevice = await createSyncDevice(session);
  await syncDevices(...devices, newDevice);

  for (const device of devices) {
    expect(await countMutations(device.database, 'pending')).toBe(0);
    expect(await device.listEntities('item')).toEqual(await newDevice.listEntities('item'));
  }
}

test('three devices converge under random edits, lost responses and repeated pushes', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }), expectConvergence),
    { seed: 2027, numRuns: 20 },
  );
});
