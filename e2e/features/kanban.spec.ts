import { expect, test } from '../support/fixtures';
import {
  dragCardToColumn,
  getCard,
  getColumn,
  liftCard,
  liftDrawerItem,
  pushKanbanBoard,
} from '../support/kanban';
import { createTestSession, pullEntities, pushEntities } from '../support/testApi';
import { getCenter, startTouch } from '../support/touch';

const TITLES = ['Card 1', 'Card 2', 'Card 3'];

test('one drag reaches the fourth of six columns at 360 points', async ({ openDevice }) => {
  const session = await createTestSession();
  const { path } = await pushKanbanBoard(
    session,
    ['Card 1'],
    ['One', 'Two', 'Three', 'Four', 'Five', 'Six'],
  );
  const page = await openDevice(session, { path, viewport: { width: 360, height: 640 } });

  await dragCardToColumn(page, 'Card 1', 'One', 'Four');

  await expect(getCard(page, 'Four', 'Card 1')).toBeInViewport();
  await expect
    .poll(() => pullEntities(session, 'item'))
    .toMatchObject([{ columnStatusId: 'four' }]);
});

test('a swipe on a card scrolls the board and moves nothing', async ({ openDevice }) => {
  const session = await createTestSession();
  const page = await openDevice(session, { path: (await pushKanbanBoard(session, TITLES)).path });
  const { y } = await getCenter(getCard(page, 'Todo', 'Card 1'));

  const touch = await startTouch(page, { x: 260, y });
  await touch.moveFingers([{ x: 10, y }], 5);
  await touch.releaseFingers();

  await expect(getColumn(page, 'Done')).toBeInViewport();
  await expect(getColumn(page, 'Todo').getByText(/^Card/)).toHaveText(TITLES);
});

test('a drag reorders cards within a column', async ({ openDevice }) => {
  const session = await createTestSession();
  const page = await openDevice(session, { path: (await pushKanbanBoard(session, TITLES)).path });
  const drag = await liftCard(page, 'Todo', 'Card 1');

  await drag.moveFingers([{ x: drag.start.x, y: drag.start.y + 70 }]);
  await drag.releaseFingers();

  await expect(page.getByRole('button', { name: 'Undo' })).toBeEnabled();
  await page.reload();
  await expect(getColumn(page, 'Todo').getByText(/^Card/)).toHaveText([
    'Card 2',
    'Card 1',
    'Card 3',
  ]);
});

test('a card held at the bottom edge scrolls a long column', async ({ openDevice }) => {
  const session = await createTestSession();
  const titles = Array.from({ length: 40 }, (_, index) => `Card ${index + 1}`);
  const { path, itemIds } = await pushKanbanBoard(session, titles);
  const page = await openDevice(session, { path });
  const drag = await liftCard(page, 'Todo', 'Card 1');

  await drag.moveFingers([{ x: drag.start.x, y: 740 }]);
  await expect(page.getByRole('button', { name: 'Add card to Todo' })).toBeInViewport({
    ratio: 0.9,
  });
  await drag.releaseFingers();

  await expect
    .poll(() => pullEntities(session, 'boardElement'))
    .toContainEqual(expect.objectContaining({ itemId: itemIds[0], order: 40 }));
});

test("another device's edit waits for a drag to end", async ({ openDevice }) => {
  const session = await createTestSession();
  const { path, itemIds } = await pushKanbanBoard(session, TITLES);
  const page = await openDevice(session, { path });
  const drag = await liftCard(page, 'Todo', 'Card 2');

  await pushEntities(session, 'item', [{ id: itemIds[0], deletedAt: new Date().toISOString() }]);
  await expect(page.getByText('2 to-dos')).toBeVisible();
  await expect(getCard(page, 'Todo', 'Card 1')).toBeVisible();
  await drag.moveFingers([{ x: 320, y: drag.start.y }]);
  await drag.releaseFingers();

  await expect(getCard(page, 'Doing', 'Card 2')).toBeVisible();
  await expect(getCard(page, 'Todo', 'Card 1')).toBeHidden();
});

test('an item dragged from the drawer lands on its placeholder', async ({ openDevice }) => {
  const session = await createTestSession();
  await pushEntities(session, 'item', [{ type: 'memo', title: 'Packing list' }]);
  const page = await openDevice(session, { path: (await pushKanbanBoard(session, TITLES)).path });
  const touch = await liftDrawerItem(page, 'Packing list');

  await touch.moveFingers([{ x: 320, y: 280 }]);
  await getColumn(page, 'Doing')
    .getByTestId('drop-placeholder')
    .and(page.locator('[style*="opacity: 1"]'))
    .waitFor();
  await touch.releaseFingers();

  await expect(getCard(page, 'Doing', 'Packing list')).toBeVisible();
});

test('a synced card that is undone and redone is on the server once', async ({ openDevice }) => {
  const session = await createTestSession();
  const page = await openDevice(session, {
    path: (await pushKanbanBoard(session, ['Card 1'])).path,
  });
  const pullTitles = async () =>
    (await pullEntities(session, 'item')).map(({ title }) => title).sort();
  await page.getByRole('button', { name: 'Add card to Todo' }).tap();
  await page.getByLabel('Card title').pressSequentially('Card 2\n');
  await expect.poll(pullTitles).toHaveLength(2);

  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect.poll(pullTitles).toHaveLength(1);
  await page.getByRole('button', { name: 'Redo' }).tap();

  await expect.poll(pullTitles).toEqual(['Card 1', 'Card 2']);
});

test('hardware keys select every card, delete and undo', async ({ openDevice }) => {
  const session = await createTestSession();
  const page = await openDevice(session, { path: (await pushKanbanBoard(session, TITLES)).path });
  await expect(page.getByText(/^Card \d/)).toHaveCount(3);

  await page.keyboard.press('Control+a');
  await expect(page.getByText('3 selected')).toBeVisible();
  await page.keyboard.press('Delete');
  await expect(page.getByText(/^Card \d/)).toHaveCount(0);
  await page.keyboard.press('Control+z');

  await expect(page.getByText(/^Card \d/)).toHaveCount(3);
});

test('a sheet reopens on the column where it was left', async ({ openDevice }) => {
  const session = await createTestSession();
  const page = await openDevice(session, { path: (await pushKanbanBoard(session, TITLES)).path });
  await page.getByRole('button', { name: 'Done, 0' }).tap();
  await expect(getColumn(page, 'Doing')).not.toBeInViewport({ ratio: 0.1 });

  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('button', { name: 'Continue Lisbon' }).tap();

  await expect(getColumn(page, 'Done')).toBeInViewport({ ratio: 0.9 });
});
