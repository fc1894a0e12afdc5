import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { createEntity, getEntity } from '@/services/commands/entities';
import type { Item } from '@/shared/api/generated';
import { applyPulledChanges } from '../applyPulledChanges';

/** Pulls a stored to-do again with `pulledFields`, and returns the topics that the pull changed. */
async function pullStoredTodo(pulledFields: Partial<Item>) {
  const database = await createTestDatabase();
  const item = await createEntity(database, 'item', { type: 'todo', title: 'Call landlord' });
  const changedTopics = await database.runTransaction(async (transaction) => {
    const entity = { ...item, ...pulledFields };
    await applyPulledChanges(transaction, [{ entityType: 'item', entityId: item.id, entity }]);
    return [...transaction.changedTopics];
  });
  return { changedTopics, storedItem: await getEntity(database, 'item', item.id) };
}

it('reloads no query for a row that differs only in revision and time', async () => {
  const { changedTopics } = await pullStoredTodo({
    revision: 7,
    createdAt: '2027-01-08T12:00:00.000Z',
  });

  expect(changedTopics).toEqual([]);
});

it('stores the revision of a row that is otherwise unchanged', async () => {
  const { storedItem } = await pullStoredTodo({ revision: 7 });

  expect(storedItem.revision).toBe(7);
});

it('reloads queries for a row with a changed field', async () => {
  const { changedTopics } = await pullStoredTodo({ revision: 7, priority: 'high' });

  expect(changedTopics).toEqual(['item']);
});
