import { MAX_SHEET_ELEMENT_COUNT } from '@dayleaf/core';
import { doFramesIntersect } from '@dayleaf/core/board';
import { createBoardFixture, loadColumnTitles } from '@/dev/testing/createBoardFixture';
import { addCard, addElements, createCardWithTodo, moveCard, moveCards } from '../cards';
import { addColumn, deleteColumn, moveColumn, renameColumn } from '../columns';
import { deleteEntity, getEntity, updateEntity } from '../entities';
import { createItem } from '../items';
import { recordEdits } from '../undo';

describe('moving cards', () => {
  it('sets status to done in the last column', async () => {
    const { database, cards } = await createBoardFixture();

    await moveCard(database, { cardId: cards[0].id, columnId: 'done' });

    expect(await getEntity(database, 'item', cards[0].itemId)).toMatchObject({
      status: 'done',
      closedAt: expect.any(String),
    });
  });

  it('reopens a to-do that leaves the last column', async () => {
    const { database, cards } = await createBoardFixture();
    await moveCard(database, { cardId: cards[0].id, columnId: 'done' });

    await moveCard(database, { cardId: cards[0].id, columnId: 'doing' });

    expect(await getEntity(database, 'item', cards[0].itemId)).toMatchObject({
      status: 'open',
      closedAt: null,
    });
  });

  it('keeps a memo open in the last column', async () => {
    const { database, sheetId } = await createBoardFixture([]);
    const memo = await createItem(database, { type: 'memo', title: 'Packing list' });
    const card = await addCard(database, { sheetId, itemId: memo.id });

    await moveCard(database, { cardId: card.id, columnId: 'done' });

    expect(await getEntity(database, 'item', memo.id)).toMatchObject({
      status: 'open',
      columnStatusId: 'done',
    });
  });

  it.each([
    [[2], 0, ['C', 'A', 'B']],
    [[2], 1, ['A', 'C', 'B']],
    [[0, 1], null, ['C', 'A', 'B']],
    [[1, 2], 0, ['B', 'C', 'A']],
  ])(
    'puts the cards at %j before the card at %j',
    async (movedIndexes, nextIndex, expectedTitles) => {
      const { database, sheetId, cards } = await createBoardFixture();
      const cardIds = movedIndexes.map((index) => cards[index].id);

      await moveCards(database, {
        cardIds,
        columnId: 'todo',
        nextCardId: cards[nextIndex]?.id ?? null,
      });

      expect((await loadColumnTitles(database, sheetId)).Todo).toEqual(expectedTitles);
    },
  );

  it('writes one row to reorder', async () => {
    const { database, cards } = await createBoardFixture();

    const edits = await recordEdits(database, (transaction) =>
      moveCard(transaction, { cardId: cards[2].id, columnId: 'todo', nextCardId: cards[1].id }),
    );

    expect(edits).toHaveLength(1);
  });

  it('fits a card between two that share an order', async () => {
    const { database, sheetId, cards } = await createBoardFixture();
    await updateEntity(database, 'boardElement', cards[1].id, { order: cards[0].order });
    const [, nextCardId] = [cards[0].id, cards[1].id].sort();

    await moveCard(database, { cardId: cards[2].id, columnId: 'todo', nextCardId });

    expect((await loadColumnTitles(database, sheetId)).Todo[1]).toBe('C');
  });

  it('rejects a column that no longer exists', async () => {
    const { database, cards } = await createBoardFixture();

    await expect(moveCard(database, { cardId: cards[0].id, columnId: 'deleted' })).rejects.toThrow(
      'no longer on this sheet',
    );
  });
});

describe('adding cards', () => {
  it('chooses a free canvas position', async () => {
    const { cards } = await createBoardFixture(['A', 'B']);

    expect(doFramesIntersect(cards[0], cards[1])).toBe(false);
  });

  it('rejects a title over 200 characters', async () => {
    const { database, sheetId } = await createBoardFixture([]);

    await expect(createCardWithTodo(database, { sheetId, title: 'a'.repeat(201) })).rejects.toThrow(
      '200 characters',
    );
  });

  it('names the limit when the sheet is full', async () => {
    const { database, sheetId } = await createBoardFixture([]);
    await addElements(database, sheetId, Array(MAX_SHEET_ELEMENT_COUNT).fill({ kind: 'sticky' }));

    await expect(createCardWithTodo(database, { sheetId, title: 'A' })).rejects.toThrow('5,000');
  });

  it('hides the card of an item in Trash', async () => {
    const { database, sheetId, cards } = await createBoardFixture();

    await deleteEntity(database, 'item', cards[0].itemId);

    expect((await loadColumnTitles(database, sheetId)).Todo).toEqual(['B', 'C']);
  });
});

describe('columns', () => {
  it('adds a column before the last', async () => {
    const { database, sheetId } = await createBoardFixture([]);

    await addColumn(database, sheetId, 'Waiting');

    expect(Object.keys(await loadColumnTitles(database, sheetId))).toEqual([
      'Todo',
      'Doing',
      'Waiting',
      'Done',
    ]);
  });

  it('keeps the cards of a renamed column', async () => {
    const { database, sheetId } = await createBoardFixture(['A']);

    await renameColumn(database, sheetId, 'todo', 'Backlog');

    expect((await loadColumnTitles(database, sheetId)).Backlog).toEqual(['A']);
  });

  it('moves the first column together with its cards', async () => {
    const { database, sheetId } = await createBoardFixture(['A']);

    await moveColumn(database, sheetId, 'todo', 1);

    expect(Object.entries(await loadColumnTitles(database, sheetId))).toEqual([
      ['Doing', []],
      ['Todo', ['A']],
      ['Done', []],
    ]);
  });

  it('moves the cards of a deleted column to the first', async () => {
    const { database, sheetId, cards } = await createBoardFixture(['A']);
    await moveCard(database, { cardId: cards[0].id, columnId: 'doing' });

    await deleteColumn(database, sheetId, 'doing');

    expect(await loadColumnTitles(database, sheetId)).toEqual({ Todo: ['A'], Done: [] });
  });

  it('keeps at least two columns', async () => {
    const { database, sheetId } = await createBoardFixture([]);
    await deleteColumn(database, sheetId, 'doing');

    await expect(deleteColumn(database, sheetId, 'todo')).rejects.toThrow('at least two');
  });

  it('keeps the last column', async () => {
    const { database, sheetId } = await createBoardFixture([]);

    await expect(deleteColumn(database, sheetId, 'done')).rejects.toThrow('marks cards done');
  });
});

it('refuses a second card for one item on a sheet', async () => {
  const { database, sheetId, cards } = await createBoardFixture(['A']);

  const result = addCard(database, { sheetId, itemId: cards[0].itemId });

  await expect(result).rejects.toThrow('already on this sheet');
});
