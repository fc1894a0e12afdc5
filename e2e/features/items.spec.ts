import { getPlainText } from '@dayleaf/core';
import { expect, test } from '../support/fixtures';
import { getButton, getItemRow, typeQuickCapture } from '../support/itemActions';
import { createTestSession, pullEntities, pushEntities } from '../support/testApi';
import { pressAndHold, swipeHorizontally } from '../support/touch';

async function createSessionWithTodo(title: string) {
  const session = await createTestSession();
  await pushEntities(session, 'item', [{ type: 'todo', title }]);
  return session;
}

test('a right swipe completes a to-do, and Undo brings it back', async ({ openDevice }) => {
  const page = await openDevice(await createSessionWithTodo('Buy stamps'), { path: '/plan/todos' });

  await swipeHorizontally(getItemRow(page, 'Buy stamps'), 160);
  await expect(page.getByText('No to-dos right now')).toBeVisible();
  await getButton(page, 'Undo').tap();

  await expect(page.getByRole('checkbox', { name: 'Buy stamps' })).not.toBeChecked();
  await expect(getItemRow(page, 'Buy stamps')).toBeInViewport({ ratio: 1 });
});

test('a left swipe reveals Tomorrow, which moves the to-do', async ({ openDevice }) => {
  const page = await openDevice(await createSessionWithTodo('Buy stamps'), { path: '/plan/todos' });

  await swipeHorizontally(getItemRow(page, 'Buy stamps'), -200);
  await getButton(page, 'Tomorrow').tap();

  await expect(getButton(page, 'Buy stamps, Tomorrow')).toBeVisible();
});

test('quick capture hands its text and chips to the editor', async ({ openDevice }) => {
  const session = await createTestSession();
  const page = await openDevice(session);
  await typeQuickCapture(page, 'Book the ferry tomorrow #travel');

  await getButton(page, 'More details').tap();
  await getButton(page, 'Save').tap();

  await expect
    .poll(() => pullEntities(session, 'item'))
    .toMatchObject([{ title: 'Book the ferry', tags: ['travel'], allDay: true }]);
});

test('going back straight after typing loses no character', async ({ openDevice }) => {
  const session = await createTestSession();
  const page = await openDevice(session, { path: '/notebook/memos' });
  await getButton(page, 'New memo').tap();
  await page.getByRole('textbox', { name: 'Notes' }).tap();

  await page.keyboard.type('The key is under the blue pot');
  await getButton(page, 'Back').tap();

  await expect
    .poll(async () => (await pullEntities(session, 'item')).map(({ body }) => getPlainText(body)))
    .toEqual(['The key is under the blue pot']);
});

test('a linked item opens above the editor, which keeps its unsaved text', async ({
  openDevice,
}) => {
  const session = await createTestSession();
  const [memoId] = await pushEntities(session, 'item', [{ type: 'memo', title: 'Packing list' }]);
  const [todoId] = await pushEntities(session, 'item', [
    { type: 'todo', title: 'Pack', linkedItemIds: [memoId] },
  ]);
  const page = await openDevice(session, { path: '/plan/todos' });
  const titleInput = page.getByRole('textbox', { name: 'Title' });
  await getButton(page, 'Pack').tap();
  await titleInput.fill('Pack the small bag');

  await getButton(page, 'Linked, Packing list').tap();
  await getButton(page, 'Packing list, Memo').tap();
  await expect(titleInput).toHaveValue('Packing list');
  await getButton(page, 'Back').tap();

  await expect(page).toHaveURL(new RegExp(todoId));
  await expect(titleInput).toHaveValue('Pack the small bag');
});

test('a long list pages to its last row while an edit is syncing', async ({ openDevice }) => {
  const session = await createTestSession();
  const titles = Array.from({ length: 160 }, (_, index) => `Task ${1000 + index}`);
  await pushEntities(
    session,
    'item',
    titles.map((title, index) => ({
      type: 'todo',
      title,
      dueAt: new Date(Date.UTC(2099, 0, 1 + index)).toISOString(),
    })),
  );
  const page = await openDevice(session, { path: '/plan/todos' });
  await page.getByRole('checkbox', { name: titles[0] }).tap();
  await getButton(page, 'Undo').waitFor();

  await page.mouse.move(200, 400);

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getItemRow(page, titles.at(-1)!)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 40_000 });
});

test('a double tap on a menu action runs it once', async ({ openDevice }) => {
  const page = await openDevice(await createSessionWithTodo('Buy stamps'), { path: '/plan/todos' });
  await pressAndHold(getItemRow(page, 'Buy stamps'));
  await getButton(page, 'Duplicate').tap({ trial: true });
  const { x, y, width, height } = (await getButton(page, 'Duplicate').boundingBox())!;

  await page.mouse.dblclick(x + width / 2, y + height / 2);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getItemRow(page, 'Buy stamps')).toHaveCount(2);
});
