import { createDocument, createId } from '@dayleaf/core';
import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { findEntity, saveEntityRows } from '@/repositories/entities';
import { listItemDrafts } from '@/repositories/itemDrafts';
import { outbox } from '@/repositories/schema/local';
import { deleteEntity, purgeEntities } from '../entities';
import { createNewItemEdits, loadItemEdits, saveEditsAsDraft, saveItemEdits } from '../itemEdits';
import { createItem, updateItem } from '../items';
import { EMPTY_ITEM_VALUES } from '../itemValues';

const body = createDocument('Bring the blue folder');

async function loadChangedEdits(database, itemId, changes) {
  const edits = (await loadItemEdits(database, itemId))!;
  return { ...edits, values: { ...edits.values, ...changes } };
}

async function createFixture() {
  const database = await createTestDatabase();
  const item = await createItem(database, { type: 'todo', title: 'Visit the bank' });
  return { database, item, edits: await loadChangedEdits(database, item.id, { body }) };
}

describe('saveItemEdits', () => {
  it('keeps a field that changed elsewhere while the editor was open', async () => {
    const { database, item, edits } = await createFixture();
    await updateItem(database, item.id, { priority: 'high' });

    await saveItemEdits(database, edits, 'UTC');

    expect(await findEntity(database, 'item', item.id)).toMatchObject({ body, priority: 'high' });
  });

  it('bases the mutation on the revision that the editor loaded', async () => {
    const { database, item, edits } = await createFixture();
    await database.runTransaction(async (transaction) => {
      await transaction.orm.delete(outbox);
      await saveEntityRows(transaction, 'item', [{ ...item, revision: 7 }]);
    });

    await saveItemEdits(database, edits, 'UTC');

    expect(await database.orm.select().from(outbox)).toMatchObject([
      { baseRevision: item.revision },
    ]);
  });

  it('restores an item that went to Trash', async () => {
    const { database, item, edits } = await createFixture();
    await deleteEntity(database, 'item', item.id);

    await saveItemEdits(database, edits, 'UTC');

    expect(await findEntity(database, 'item', item.id)).toMatchObject({ body, deletedAt: null });
  });

  it('recreates a purged item under a new id', async () => {
    const { database, item, edits } = await createFixture();
    await purgeEntities(database, 'item', [item.id]);

    const savedId = await saveItemEdits(database, edits, 'UTC');

    expect(savedId).not.toBe(item.id);
    expect(await findEntity(database, 'item', savedId)).toMatchObject({ title: item.title, body });
  });

  it('sets closedAt when the status becomes done', async () => {
    const { database, item } = await createFixture();

    await saveItemEdits(
      database,
      await loadChangedEdits(database, item.id, { status: 'done' }),
      'UTC',
    );

    expect(await findEntity(database, 'item', item.id)).toMatchObject({
      status: 'done',
      closedAt: expect.any(String),
    });
  });
});

describe('links', () => {
  it('shows a link on the item that does not store it', async () => {
    const { database, item } = await createFixture();
    const memo = await createItem(database, {
      type: 'memo',
      title: 'Papers',
      linkedItemIds: [item.id],
    });

    const edits = await loadItemEdits(database, item.id);

    expect(edits?.values.linkedItemIds).toEqual([memo.id]);
  });

  it('removes a link from the other item that stores it', async () => {
    const { database, item } = await createFixture();
    const memo = await createItem(database, {
      type: 'memo',
      title: 'Papers',
      linkedItemIds: [item.id],
    });

    await saveItemEdits(
      database,
      await loadChangedEdits(database, item.id, { linkedItemIds: [] }),
      'UTC',
    );

    expect(await findEntity(database, 'item', memo.id)).toMatchObject({ linkedItemIds: [] });
  });
});

describe('drafts', () => {
  it('restores only the changed fields over the stored item', async () => {
    const { database, item, edits } = await createFixture();
    await saveEditsAsDraft(database, edits);
    await updateItem(database, item.id, { title: 'Call the bank' });

    const restoredEdits = await loadItemEdits(database, item.id);

    expect(restoredEdits?.values).toMatchObject({ title: 'Call the bank', body });
  });

  it('lists the draft of an item that was never saved', async () => {
    const database = await createTestDatabase();
    const itemId = createId();

    await saveEditsAsDraft(
      database,
      createNewItemEdits(itemId, { ...EMPTY_ITEM_VALUES, title: 'Idea' }),
    );

    expect(await listItemDrafts(database)).toEqual([{ itemId, title: 'Idea' }]);
  });

  it('removes the draft when its edits are saved', async () => {
    const { database, edits } = await createFixture();
    await saveEditsAsDraft(database, edits);

    await saveItemEdits(database, edits, 'UTC');

    expect(await listItemDrafts(database)).toEqual([]);
  });
});
