import fc from 'fast-check';
import { createBoardFixture, loadColumnTitles } from '@/dev/testing/createBoardFixture';
import { findEntities, listEntityIds } from '@/repositories/entities';
import { listSheetElements } from '@/repositories/sheetContent';
import { listTrashEntries } from '@/repositories/trash';
import { copySelection, moveSelectionToSheet, pasteElements } from '../boardClipboard';
import {
  EMPTY_HISTORY,
  MAX_UNDO_STEP_COUNT,
  recordStep,
  redoStep,
  undoStep,
} from '../boardHistory';
import {
  deleteSelection,
  setSelectionArchived,
  setSelectionGrouped,
  translateSelection,
} from '../boardSelection';
import { addCard, addElements, createCardWithTodo, getSortedColumns, moveCards } from '../cards';
import { addColumn, deleteColumn, moveColumn, renameColumn } from '../columns';
import { getEntity, updateEntity } from '../entities';

const KINDS = ['sticky', 'table', 'mindNode', 'drawing', 'section', 'collection'];

const EDITS = {
  addCard: (database, { sheetId, column }) =>
    createCardWithTodo(database, { sheetId, title: 'New', columnId: column.id }),
  addElement: (database, { sheetId, value }) =>
    addElements(database, sheetId, [{ kind: KINDS[value % KINDS.length] }]),
  moveCards: (database, { cardIds, column, element }) =>
    moveCards(database, { cardIds, columnId: column.id, nextCardId: element?.id ?? null }),
  editText: (database, { element, value }) =>
    element &&
    updateEntity(database, 'boardElement', element.id, { content: { text: `${value}` } }),
  reparent: (database, { element, elementIds }) =>
    element && updateEntity(database, 'boardElement', element.id, { parentId: elementIds[0] }),
  translate: (database, target) => translateSelection(database, target, { x: target.value, y: 8 }),
  group: (database, target) => setSelectionGrouped(database, target, target.value % 2 === 0),
  archive: (database, target) => setSelectionArchived(database, target, target.value % 2 === 0),
  delete: (database, target) => deleteSelection(database, target),
  duplicate: async (database, target) =>
    pasteElements(database, target.sheetId, await copySelection(database, target)),
  moveToSheet: (database, target) => moveSelectionToSheet(database, target, target.otherSheetId),
  addColumn: (database, { sheetId }) => addColumn(database, sheetId, 'New'),
  renameColumn: (database, { sheetId, column, value }) =>
    renameColumn(database, sheetId, column.id, `${value}`),
  moveColumn: (database, { sheetId, column }) => moveColumn(database, sheetId, column.id, 1),
  deleteColumn: (database, { sheetId, columns }) =>
    columns.length > 2 && deleteColumn(database, sheetId, columns[0].id),
};

const editArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS)),
  elementIndexes: fc.array(fc.nat(99), { minLength: 1, maxLength: 3 }),
  value: fc.nat(99),
});
const editsArbitrary = fc.array(editArbitrary, {
  minLength: MAX_UNDO_STEP_COUNT,
  maxLength: MAX_UNDO_STEP_COUNT,
});

/** Resolves the generated numbers against what is on the board at that moment. */
async function applyEdit(database, { sheetId, otherSheetId }, { name, elementIndexes, value }) {
  const elements = await listSheetElements(database, sheetId);
  const columns = await getSortedColumns(database, sheetId);
  const selectedElements = elements.filter((_element, index) =>
    elementIndexes.some((candidate) => candidate % elements.length === index),
  );
  await EDITS[name](database, {
    sheetId,
    otherSheetId,
    value,
    columns,
    column: columns[value % columns.length],
    element: elements[value % elements.length],
    elementIds: selectedElements.map(({ id }) => id),
    cardIds: selectedElements.filter(({ kind }) => kind === 'card').map(({ id }) => id),
  });
}

async function recordAllEdits(board, edits) {
  let history = EMPTY_HISTORY;
  for (const edit of edits)
    history = await recordStep(board.database, history, (transaction) =>
      applyEdit(transaction, board, edit),
    );
  return history;
}

async function repeatStep(step, database, initialHistory) {
  let history = initialHistory;
  for (let stepIndex = 0; stepIndex < MAX_UNDO_STEP_COUNT; stepIndex++)
    history = await step(database, history);
  return history;
}

/** Every sheet, element and item outside Trash, without the time of its last edit. */
async function takeSnapshot(database) {
  const snapshot = {};
  for (const entityType of ['sheet', 'boardElement', 'item']) {
    const entities = await findEntities(
      database,
      entityType,
      await listEntityIds(database, entityType),
    );
    for (const entity of entities)
      if (entity.deletedAt === null) snapshot[entity.id] = { ...entity, updatedAt: null };
  }
  return snapshot;
}

/** A redone card has a new id, so this snapshot holds the item in each card and no ids. */
async function takeSnapshotWithoutIds(database) {
  const snapshot = await takeSnapshot(database);
  const rows = Object.values(snapshot).map((entity) => ({
    ...entity,
    id: null,
    itemId: { ...snapshot[entity.itemId], id: null },
    parentId: snapshot[entity.parentId]?.order,
  }));
  return rows.map((row) => JSON.stringify(row)).sort();
}

function recordMove(database, history, card, position) {
  return recordStep(database, history, (transaction) =>
    updateEntity(transaction, 'boardElement', card.id, position),
  );
}

it("restores the board and its items' statuses by undoing any 50 edits", () =>
  fc.assert(
    fc.asyncProperty(editsArbitrary, async (edits) => {
      const board = await createBoardFixture(['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H']);
      const expectedSnapshot = await takeSnapshot(board.database);
      const history = await recordAllEdits(board, edits);

      await repeatStep(undoStep, board.database, history);

      expect(await takeSnapshot(board.database)).toEqual(expectedSnapshot);
    }),
    { seed: 20270108, numRuns: 20 },
  ));

it('restores any 50 undone edits by redoing them', () =>
  fc.assert(
    fc.asyncProperty(editsArbitrary, async (edits) => {
      const board = await createBoardFixture(['A', 'B', 'C', 'D', 'E']);
      const history = await recordAllEdits(board, edits);
      const expectedSnapshot = await takeSnapshotWithoutIds(board.database);

      await repeatStep(
        redoStep,
        board.database,
        await repeatStep(undoStep, board.database, history),
      );

      expect(await takeSnapshotWithoutIds(board.database)).toEqual(expectedSnapshot);
    }),
    { seed: 20270109, numRuns: 8 },
  ));

it('keeps the last 50 steps', async () => {
  const { database, cards } = await createBoardFixture();
  let history = EMPTY_HISTORY;

  for (let x = 1; x <= 60; x++) history = await recordMove(database, history, cards[0], { x });

  expect(history.undoSteps).toHaveLength(50);
});

it('forgets what could be redone after a new edit', async () => {
  const { database, cards } = await createBoardFixture();
  const undoneHistory = await undoStep(
    database,
    await recordMove(database, EMPTY_HISTORY, cards[0], { x: 1 }),
  );

  const history = await recordMove(database, undoneHistory, cards[0], { x: 2 });

  expect(history.redoSteps).toEqual([]);
});

it('leaves a field that another device has changed since', async () => {
  const { database, cards } = await createBoardFixture();
  const history = await recordMove(database, EMPTY_HISTORY, cards[0], { x: 10, y: 10 });
  await updateEntity(database, 'boardElement', cards[0].id, { x: 500 });

  await undoStep(database, history);

  expect(await getEntity(database, 'boardElement', cards[0].id)).toMatchObject({ x: 500, y: 0 });
});

describe('undoing a new card', () => {
  async function recordNewCard() {
    const board = await createBoardFixture([]);
    const history = await recordStep(board.database, EMPTY_HISTORY, (transaction) =>
      createCardWithTodo(transaction, { sheetId: board.sheetId, title: 'New', columnId: 'done' }),
    );
    const [card] = await listSheetElements(board.database, board.sheetId);
    return { ...board, history, card };
  }

  it('leaves nothing in Trash', async () => {
    const { database, history } = await recordNewCard();

    await undoStep(database, history);

    expect(await listTrashEntries(database, '')).toEqual([]);
  });

  it('keeps a to-do that was edited since in Trash', async () => {
    const { database, history, card } = await recordNewCard();
    await updateEntity(database, 'item', card.itemId, { tags: ['trip'] });

    await undoStep(database, history);

    expect(await listTrashEntries(database, '')).toMatchObject([{ entityId: card.itemId }]);
  });

  it('keeps a to-do that is also on another sheet in Trash', async () => {
    const { database, otherSheetId, history, card } = await recordNewCard();
    await addCard(database, { sheetId: otherSheetId, itemId: card.itemId });

    await undoStep(database, history);

    expect(await listTrashEntries(database, '')).toMatchObject([{ entityId: card.itemId }]);
  });

  it('is redone in the same column', async () => {
    const { database, sheetId, history } = await recordNewCard();

    await redoStep(database, await undoStep(database, history));

    expect((await loadColumnTitles(database, sheetId)).Done).toEqual(['New']);
  });
});
