import { expect, test } from '../support/fixtures';
import { createTestSession } from '../support/testApi';

test('the chart shows 65 for runs of 30, 20 and 15 minutes in one week', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession(), {
    path: '/notebook/records',
    time: new Date('2027-01-08T17:00:00Z'),
  });
  await page.getByRole('button', { name: 'Add a field' }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Running');
  await page.getByRole('tab', { name: 'Duration' }).tap();
  await page.getByRole('button', { name: 'Save field' }).tap();

  for (const [day, minutes] of [
    ['Mon, Jan 4', '30'],
    ['Wed, Jan 6', '20'],
    ['Fri, Jan 8', '15'],
  ]) {
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await page.getByRole('button', { name: `Running, ${day}: empty` }).tap();
    await page.getByRole('textbox', { name: 'Running' }).fill(minutes);
    await page.getByRole('button', { name: 'Save record' }).tap();
  }
  await page.getByRole('tab', { name: 'Chart' }).tap();

  const chart = page.getByRole('slider', { name: 'Running' });
  await expect(chart).toHaveAttribute('aria-valuetext', 'Week of Jan 3: 65 min');
  await expect(chart.getByText('65', { exact: true })).toBeVisible();
});
