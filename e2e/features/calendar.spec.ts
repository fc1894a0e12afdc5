import { expect, test } from '../support/fixtures';
import { createTestSession } from '../support/testApi';
import { swipeHorizontally } from '../support/touch';

test('a swipe to the left shows the next month', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession(), {
    path: '/plan/calendar',
    time: new Date('2027-01-08T12:00:00-05:00'),
  });

  await swipeHorizontally(page.getByRole('button', { name: 'Wednesday, January 13' }), -200);

  await expect(page.getByRole('heading', { name: 'Monday, February 1' })).toBeVisible();
});
