import { expect, test } from '../support/fixtures';
import { pushKanbanBoard } from '../support/kanban';
import { createTestSession, pullEntities } from '../support/testApi';

const THIRTY_ONE_DAYS_MS = 31 * 86_400_000;

test('a deleted project is gone from Trash after 31 days and a restart', async ({ openDevice }) => {
  const session = await createTestSession();
  await pushKanbanBoard(session, ['Renew passport']);
  const page = await openDevice(session, { path: '/projects' });
  await page.getByRole('button', { name: 'Options for Lisbon' }).tap();
  await page.getByRole('button', { name: 'Delete project' }).tap();
  await expect
    .poll(() => pullEntities(session, 'project'))
    .toMatchObject([{ deletedAt: expect.any(String) }]);
  await page.goto('/trash');
  await expect(page.getByRole('button', { name: 'Restore Lisbon' })).toBeVisible();

  await page.clock.setSystemTime(Date.now() + THIRTY_ONE_DAYS_MS);
  await page.reload();

  await expect(page.getByText('Trash is empty')).toBeVisible();
});
