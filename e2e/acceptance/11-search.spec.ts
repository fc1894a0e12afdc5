import { expect, test } from '../support/fixtures';
import { createTestSession, pushEntities } from '../support/testApi';

test('searching "Trip" returns all 15 to-dos with that title', async ({ openDevice }) => {
  const session = await createTestSession();
  await pushEntities(session, 'item', [
    ...Array(15).fill({ type: 'todo', title: 'Trip' }),
    { type: 'todo', title: 'Laundry' },
  ]);
  // Tall enough for the list to mount all 15 rows at once.
  const page = await openDevice(session, { viewport: { width: 390, height: 1300 } });

  await page.getByRole('button', { name: 'Search' }).tap();
  await page.getByRole('textbox', { name: 'Search everything' }).fill('Trip');

  await expect(page.getByRole('radio', { name: 'To-dos, 15' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Trip, To-do' })).toHaveCount(15);
});
