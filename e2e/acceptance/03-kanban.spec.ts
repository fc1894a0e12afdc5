import { expect, test } from '../support/fixtures';
import { dragCardToColumn, getCard, pushKanbanBoard } from '../support/kanban';
import { createTestSession, pullEntities } from '../support/testApi';

test('dragging a card to Done completes its to-do', async ({ openDevice }) => {
  const session = await createTestSession();
  const { path } = await pushKanbanBoard(session, ['Renew passport']);
  const page = await openDevice(session, { path });

  await dragCardToColumn(page, 'Renew passport', 'Todo', 'Done');

  await expect(getCard(page, 'Done', 'Renew passport')).toBeVisible();
  await expect.poll(() => pullEntities(session, 'item')).toMatchObject([{ status: 'done' }]);
  await page.goto('/plan/todos');
  await page.getByRole('tab', { name: 'Completed' }).tap();
  await expect(page.getByRole('checkbox', { name: 'Renew passport' })).toBeChecked();
});
