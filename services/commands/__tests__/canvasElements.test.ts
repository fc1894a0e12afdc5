import { createId } from '@dayleaf/core';
import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { saveEntityRows } from '@/repositories/entities';
import { listPendingMutations } from '@/repositories/outbox';
import type { BoardElement } from '@/shared/api/generated';
import { saveElementText } from '../canvasElements';
import { createEntity } from '../entities';

const BASE_REVISION = 3;
const PULLED_REVISION = 7;

/** Stores an element as another device left it, after an edit of "Tulips" began at BASE_REVISION. */
async function createPulledElement(fields: Partial<BoardElement>) {
  const database = await createTestDatabase();
  const element = await createEntity(await createTestDatabase(), 'boardElement', {
    sheetId: createId(),
    kind: 'sticky',
  });
  await database.runTransaction((transaction) =>
    saveEntityRows(transaction, 'boardElement', [
      { ...element, ...fields, revision: PULLED_REVISION },
    ]),
  );
  const change = {
    elementId: element.id,
    text: 'Red tulips',
    baseText: 'Tulips',
    baseRevision: BASE_REVISION,
  };
  return { database, change };
}

it('sends the old baseRevision when another device changed the same text', async () => {
  const { database, change } = await createPulledElement({ content: { text: 'Daffodils' } });

  await saveElementText(database, change);

  expect(await listPendingMutations(database, 10)).toMatchObject([{ baseRevision: BASE_REVISION }]);
});

it('merges without a conflict when another device changed only the colour', async () => {
  const { database, change } = await createPulledElement({
    content: { text: 'Tulips', color: 'pink' },
  });

  await saveElementText(database, change);

  expect(await listPendingMutations(database, 10)).toMatchObject([
    {
      baseRevision: PULLED_REVISION,
      changedFields: { content: { text: 'Red tulips', color: 'pink' } },
    },
  ]);
});

it('restores an element that another device deleted', async () => {
  const { database, change } = await createPulledElement({ deletedAt: new Date().toISOString() });

  expect(await saveElementText(database, change)).toMatchObject({ deletedAt: null });
});

it('keeps the text of a cell whose row and column another device removed', async () => {
  const { database, change } = await createPulledElement({
    kind: 'table',
    content: { rows: [['Plant']] },
  });

  const { content } = await saveElementText(database, {
    ...change,
    cell: { rowIndex: 4, columnIndex: 1 },
  });

  expect(content.rows).toEqual([
    ['Plant', ''],
    ['', 'Red tulips'],
  ]);
});
