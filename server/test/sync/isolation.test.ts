import { expect, it } from 'vitest';
import { createMutation, createTestAccount, createTestApp } from '../helpers/test-app';

const { app } = await createTestApp();

async function createAccountsWithTodo() {
  const owner = await createTestAccount(app);
  const otherAccount = await createTestAccount(app);
  const mutation = createMutation('item', { type: 'todo', title: 'Private' });
  await owner.pushMutations([mutation]);
  return { owner, otherAccount, mutation };
}

it("pulls none of another account's rows", async () => {
  const { otherAccount, mutation } = await createAccountsWithTodo();

  await otherAccount.pushMutations([
    createMutation('item', { priority: 'high' }, { entityId: mutation.entityId }),
  ]);

  expect(await otherAccount.pullChanges()).toEqual([]);
});

it.each([
  ['an update', { title: 'Changed' }, 'upsert'],
  ['a create', { type: 'memo', title: 'Changed' }, 'upsert'],
  ['a deletion', { deletedAt: new Date().toISOString() }, 'upsert'],
  ['a purge', {}, 'purge'],
])(
  'keeps a row unchanged when another account pushes %s with its id',
  async (_description, fields, operation) => {
    const { owner, otherAccount, mutation } = await createAccountsWithTodo();
    const expectedChanges = await owner.pullChanges();

    await otherAccount.pushMutations([
      createMutation(
        'item',
        { ...fields, ownerId: owner.id },
        { entityId: mutation.entityId, operation },
      ),
    ]);

    expect(await owner.pullChanges()).toEqual(expectedChanges);
  },
);

it('applies a mutation whose id another account has used', async () => {
  const { otherAccount, mutation } = await createAccountsWithTodo();

  await otherAccount.pushMutations([
    createMutation('item', { type: 'todo', title: 'Mine' }, { id: mutation.id }),
  ]);

  expect(await otherAccount.pullEntities('item')).toMatchObject([{ title: 'Mine' }]);
});
