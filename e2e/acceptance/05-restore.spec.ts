import { createChecklist, createParagraph } from '@dayleaf/core';
import { expect, test } from '../support/fixtures';
import { createTestSession, pullEntities, pushEntities } from '../support/testApi';
import { pressAndHold } from '../support/touch';

test('a memo restored from Trash is back in the list with its content', async ({ openDevice }) => {
  const session = await createTestSession();
  const body = {
    type: 'doc',
    content: [
      createParagraph('Hand luggage only'),
      createChecklist([{ text: 'Passport', checked: true }]),
    ],
  };
  await pushEntities(session, 'item', [{ type: 'memo', title: 'Packing list', body }]);
  const page = await openDevice(session, { path: '/notebook/memos' });
  const memo = page.getByRole('button', { name: /^Packing list/ });
  await pressAndHold(memo);
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();
  await expect(memo).toBeHidden();
  await expect
    .poll(() => pullEntities(session, 'item'))
    .toMatchObject([{ deletedAt: expect.any(String) }]);

  await page.getByRole('tab', { name: 'Home' }).tap();
  await page.getByRole('button', { name: 'Account menu' }).tap();
  await page.getByRole('button', { name: 'Trash', exact: true }).tap();
  await expect(page.getByText('30 days left')).toBeVisible();
  await page.getByRole('button', { name: 'Restore Packing list' }).tap();
  await expect(page.getByText('Trash is empty')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('tab', { name: 'Notebook' }).tap();

  await expect(memo).toContainText('Hand luggage only');
  await expect.poll(() => pullEntities(session, 'item')).toMatchObject([{ deletedAt: null, body }]);
});
