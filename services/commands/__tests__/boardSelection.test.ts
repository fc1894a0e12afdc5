import { doFramesIntersect } from '@dayleaf/core/board';
import { createBoardFixture, loadColumnTitles } from '@/dev/testing/createBoardFixture';
import { listSheetElements } from '@/repositories/sheetContent';
import { copySelection, moveSelectionToSheet, pasteElements } from '../boardClipboard';
import {
  deleteSelection,
  setSelectionArchived,
  setSelectionGrouped,
  translateSelection,
} from '../boardSelection';
import { addElements, createCardWithTodo } from '../cards';
import { getEntity } from '../entities';

/** A selected section that holds one card. */
async function createSectionFixture() {
  const board = await createBoardFixture([]);
  const { database, sheetId } = board;
  const [section] = await addElements(database, sheetId, [{ kind: 'section', w: 300, h: 200 }]);
  const card = await createCardWithTodo(database, {
    sheetId,
    title: 'A',
    parentId: section.id,
    x: 20,
    y: 60,
  });
  return { ...board, section, card, selection: { sheetId, elementIds: [section.id] } };
}

it('deletes a section with its contents', async () => {
  const { database, sheetId, selection } = await createSectionFixture();

  await deleteSelection(database, selection);

  expect(await listSheetElements(database, sheetId)).toEqual([]);
});

it('keeps the item of a deleted card', async () => {
  const { database, card, selection } = await createSectionFixture();

  await deleteSelection(database, selection);

  expect(await getEntity(database, 'item', card.itemId)).toMatchObject({ deletedAt: null });
});

it('keeps the item of an archived card open', async () => {
  const { database, card, selection } = await createSectionFixture();

  await setSelectionArchived(database, selection, true);

  expect(await getEntity(database, 'item', card.itemId)).toMatchObject({ status: 'open' });
});

it('translates a section with its contents', async () => {
  const { database, card, selection } = await createSectionFixture();

  await translateSelection(database, selection, { x: 8, y: -8 });

  expect(await getEntity(database, 'boardElement', card.id)).toMatchObject({ x: 28, y: 52 });
});

it('moves a section to another sheet with its contents', async () => {
  const { database, otherSheetId, selection } = await createSectionFixture();

  await moveSelectionToSheet(database, selection, otherSheetId);

  expect((await loadColumnTitles(database, otherSheetId)).Todo).toEqual(['A']);
});

it('detaches a card that leaves its section for another sheet', async () => {
  const { database, sheetId, otherSheetId, card } = await createSectionFixture();

  await moveSelectionToSheet(database, { sheetId, elementIds: [card.id] }, otherSheetId);

  expect(await listSheetElements(database, otherSheetId)).toMatchObject([
    { id: card.id, parentId: null },
  ]);
});

describe('pasteElements', () => {
  it('gives a pasted card a duplicate of its item', async () => {
    const { database, otherSheetId, card, selection } = await createSectionFixture();

    const [, cardCopy] = await pasteElements(
      database,
      otherSheetId,
      await copySelection(database, selection),
    );

    expect(cardCopy.itemId).not.toBe(card.itemId);
    expect(await getEntity(database, 'item', cardCopy.itemId)).toMatchObject({ title: 'A' });
  });

  it('puts copied contents in the copied container', async () => {
    const { database, sheetId, selection } = await createSectionFixture();

    const [sectionCopy, cardCopy] = await pasteElements(
      database,
      sheetId,
      await copySelection(database, selection),
    );

    expect(cardCopy.parentId).toBe(sectionCopy.id);
  });

  it('does not cover the original', async () => {
    const { database, sheetId, section, selection } = await createSectionFixture();

    const [sectionCopy] = await pasteElements(
      database,
      sheetId,
      await copySelection(database, selection),
    );

    expect(doFramesIntersect(section, sectionCopy)).toBe(false);
  });

  it('makes the copy of a group a group of its own', async () => {
    const { database, sheetId, cards } = await createBoardFixture(['A', 'B']);
    const selection = { sheetId, elementIds: cards.map((card) => card.id) };
    await setSelectionGrouped(database, selection, true);

    await pasteElements(database, sheetId, await copySelection(database, selection));

    const groupIds = (await listSheetElements(database, sheetId)).map((element) => element.groupId);
    expect(groupIds.map((groupId) => groupIds.indexOf(groupId))).toEqual([0, 0, 2, 2]);
    expect(groupIds).not.toContain(null);
  });
});
