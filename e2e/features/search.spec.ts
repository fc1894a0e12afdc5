import { expect, test } from '../support/fixtures';
import { createTestSession, pushEntities } from '../support/testApi';
import { dragByTouch } from '../support/touch';

test('scrolling reaches the matches beyond the first page', async ({ openDevice }) => {
  const session = await createTestSession();
  await pushEntities(
    session,
    'item',
    Array.from({ length: 60 }, (_, index) => ({ type: 'todo' as const, title: `Trip ${index}` })),
  );
  const page = await openDevice(session, { path: '/search' });
  await page.getByRole('textbox', { name: 'Search everything' }).fill('trip');
  await expect(page.getByRole('radio', { name: 'All, 60' })).toBeVisible();

  await expect(async () => {
    await dragByTouch(page, { x: 200, y: 780 }, { x: 200, y: 180 });
    await expect(page.getByRole('button', { name: 'Trip 0, To-do' })).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [0] });
});
