import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { listEntityIds } from '@/repositories/entities';
import { listPendingMutations } from '@/repositories/outbox';
import { createEntity, getEntity, updateEntity } from '../entities';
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
