import { randomUUID } from 'node:crypto';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { closeSheet, getButton, getItemRow, typeQuickCapture } from '../support/itemActions';
import { createTestSession, pushEntities } from '../support/testApi';
import { pressAndHold, swipeHorizontally } from '../support/touch';

const LONG_TITLE = 'Ask the building manager about the parcel that never arrived '.repeat(4);

test('item lists', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }));
  await swipeHorizontally(getItemRow(page, 'Send invoice'), -200);
  await captureScreen(page, 'items/row-swipe');

  await page.getByRole('tab', { name: 'Plan' }).tap();
  await expect(page.getByRole('heading', { name: 'Overdue' })).toBeVisible();
  await captureScreen(page, 'items/todos', { includesOtherSizes: true });

  await pressAndHold(getItemRow(page, 'Renew passport'));
  await captureScreen(page, 'items/row-menu');
  await closeSheet(page);
  await getButton(page, 'Sort').tap();
  await captureScreen(page, 'items/sort');
  await closeSheet(page);

  await page.getByRole('tab', { name: 'Completed' }).tap();
  await captureScreen(page, 'items/todos-completed');
  await page.getByRole('checkbox', { name: 'Let go' }).tap();
  await captureScreen(page, 'items/todos-let-go');
  await page.getByRole('tab', { name: 'Reminders' }).tap();
  await captureScreen(page, 'items/reminders');
  await page.getByRole('tab', { name: 'Notebook' }).tap();
  await expect(getItemRow(page, 'Viewpoints').locator('img')).toBeVisible();
  await captureScreen(page, 'items/memos', { includesOtherSizes: true });
});

test('empty item lists', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession(), { path: `/items/${randomUUID()}` });
  await expect(page.getByText("This isn't in your notebook")).toBeVisible();
  await captureScreen(page, 'items/editor-missing');

  await getButton(page, 'Go back').tap();
  await page.getByRole('tab', { name: 'Plan' }).tap();
  await captureScreen(page, 'items/todos-empty');
  await page.getByRole('tab', { name: 'Reminders' }).tap();
  await captureScreen(page, 'items/reminders-empty');
  await page.getByRole('tab', { name: 'Notebook' }).tap();
  await captureScreen(page, 'items/memos-empty');
  await getButton(page, 'New memo').tap();
  await captureScreen(page, 'items/editor-new-memo');
});

test('quick capture', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }));
  const input = page.getByRole('textbox', { name: 'What do you want to add?' });
  await getItemRow(page, 'Send invoice').waitFor();
  await typeQuickCapture(page, '');
  await captureScreen(page, 'items/capture-empty');
  await input.fill('Book the dentist next Friday 3pm #health !high');
  await captureScreen(page, 'items/capture', { includesOtherSizes: true });
  await input.fill('Pay the deposit on February 30');
  await captureScreen(page, 'items/capture-unresolved');
  await input.fill(LONG_TITLE);
  await captureScreen(page, 'items/capture-error');

  await input.fill('Swim every Monday and Thursday at 7am');
  await page.getByRole('dialog').getByRole('button', { name: 'Mon, Thu' }).tap();
  await captureScreen(page, 'items/rule');
});

test('item editor', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }), {
    path: '/plan/todos',
  });
  await getItemRow(page, 'Book the flat in Alfama').tap();
  await expect(page.getByRole('textbox', { name: 'Notes' })).toBeVisible();
  await captureScreen(page, 'items/editor', { includesOtherSizes: true });

  for (const name of [
    'Type',
    'More',
    'Due',
    'Alarm',
    'Priority',
    'Status',
    'Tags',
    'Linked',
    'Let go',
  ]) {
    await page.getByRole('button', { name: new RegExp(`^${name}`) }).tap();
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(page, `items/editor-${name.toLowerCase().replace(' ', '-')}`);
    await closeSheet(page);
  }
});

test('item editor problems', async ({ openDevice }) => {
  const session = await createTestSession();
  const [id] = await pushEntities(session, 'item', [{ type: 'todo', title: 'Call the bank' }]);
  const page = await openDevice(session, { path: '/plan/todos' });
  await getItemRow(page, 'Call the bank').tap();
  await page.getByRole('textbox', { name: 'Title' }).fill(LONG_TITLE);
  await pushEntities(session, 'item', [{ id, deletedAt: new Date().toISOString() }]);
  await expect(page.getByText('This is in Trash')).toBeVisible();
  await captureScreen(page, 'items/editor-error');

  await getButton(page, 'Back').tap();
  await captureScreen(page, 'items/editor-discard');

  await page.reload();
  await expect(page.getByText('Your unsaved changes are back')).toBeVisible();
  await captureScreen(page, 'items/editor-draft');
});
