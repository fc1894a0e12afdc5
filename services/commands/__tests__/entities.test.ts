import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { listEntityIds } from '@/repositories/entities';
import { listPendingMutations } from '@/repositories/outbox';
import { createEntity, getEntity, updateEntities, updateEntity } from '../entities';
import { recordEdits, revertEdits } from '../undo';

async function createDatabaseWithTodo() {
  const database = await createTestDatabase();
  const { id } = await createEntity(database, 'item', { type: 'todo', title: 'Call landlord' });
  const listUpdates = async () =>
    (await listPendingMutations(database, 10)).slice(1).map((mutation) => mutation.changedFields);
  return { database, id, listUpdates };
}

it('queues only the fields that changed', async () => {
  const { database, id, listUpdates } = await createDatabaseWithTodo();

  await updateEntity(database, 'item', id, { title: 'Call landlord', priority: 'high' });

  expect(await listUpdates()).toEqual([{ priority: 'high' }]);
});

it('replaces an unsent edit that a later one overwrites', async () => {
  const { database, id, listUpdates } = await createDatabaseWithTodo();

  await updateEntity(database, 'item', id, { title: 'Call' });
  await updateEntity(database, 'item', id, { title: 'Call Dad' });

  expect(await listUpdates()).toEqual([{ title: 'Call Dad' }]);
});

it('writes neither row nor mutation when a transaction fails', async () => {
  const database = await createTestDatabase();

  const transaction = database.runTransaction(async (transaction) => {
    await createEntity(transaction, 'folder', { name: 'Home' });
    throw new Error('Disk full');
  });

  await expect(transaction).rejects.toThrow('Disk full');
  expect([
    await listEntityIds(database, 'folder'),
    await listPendingMutations(database, 1),
  ]).toEqual([[], []]);
});

it('reverts an edit except for a field that changed again', async () => {
  const { database, id } = await createDatabaseWithTodo();
  const edits = await recordEdits(database, (transaction) =>
    updateEntity(transaction, 'item', id, { title: 'Call Dad', priority: 'low' }),
  );
  await updateEntity(database, 'item', id, { priority: 'high' });

  await revertEdits(database, edits);

  expect(await getEntity(database, 'item', id)).toMatchObject({
    title: 'Call landlord',
    priority: 'high',
  });
});

it('updates no entity of a batch when one of them is missing', async () => {
  const { database, id } = await createDatabaseWithTodo();
  const updates = [id, 'missing'].map((entityId) => ({ entityId, fields: { title: 'Pay rent' } }));

  await expect(updateEntities(database, 'item', updates)).rejects.toThrow('no longer');

  expect(await getEntity(database, 'item', id)).toMatchObject({ title: 'Call landlord' });
});

it('undoes several edits of one field back to its first value', async () => {
  const { database, id } = await createDatabaseWithTodo();
  const edits = await recordEdits(database, async (transaction) => {
    await updateEntity(transaction, 'item', id, { title: 'Call plumber' });
    await updateEntity(transaction, 'item', id, { title: 'Call electrician' });
  });

  await revertEdits(database, edits);

  expect(await getEntity(database, 'item', id)).toMatchObject({ title: 'Call landlord' });
});

it('removes a record value when its addition is undone', async () => {
  const database = await createTestDatabase();
  const { id } = await createEntity(database, 'record', {
    date: '2027-01-08',
    values: { sleep: 420 },
  });
  const edits = await recordEdits(database, (transaction) =>
    updateEntity(transaction, 'record', id, { values: { distance: 5 } }),
  );

  await revertEdits(database, edits);

  expect((await getEntity(database, 'record', id)).values).toEqual({ sleep: 420 });
});
