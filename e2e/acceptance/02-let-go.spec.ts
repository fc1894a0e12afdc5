import { expect, test } from '../support/fixtures';
import { getButton, getItemRow } from '../support/itemActions';
import { createTestSession, pullEntities, pushEntities } from '../support/testApi';
import { swipeHorizontally } from '../support/touch';

test('a to-do that is let go leaves Open, is absent from Completed and shows its reason', async ({
  openDevice,
}) => {
  const session = await createTestSession();
  await pushEntities(session, 'item', [{ type: 'todo', title: 'Repaint the hallway' }]);
  const page = await openDevice(session, { path: '/plan/todos' });
  const row = getItemRow(page, 'Repaint the hallway');

  await swipeHorizontally(row, -200);
  await getButton(page, 'Let go').tap();
  await page.getByRole('textbox', { name: 'Reason' }).fill('No longer needed');
  await page.getByRole('dialog').getByRole('button', { name: 'Let go' }).tap();

  await expect(page.getByText('No to-dos right now')).toBeVisible();
  await page.getByRole('tab', { name: 'Completed' }).tap();
  await expect(page.getByText('Nothing completed yet')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Let go' }).tap();
  await expect(row.getByText('No longer needed')).toBeVisible();
  await expect
    .poll(() => pullEntities(session, 'item'))
    .toMatchObject([
      { status: 'letGo', letGoReason: 'No longer needed', closedAt: expect.any(String) },
    ]);
});
