import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { createTestSession } from '../support/testApi';

const path = '/notebook/records';

test('record table and chart', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }), { path });
  await expect(page.getByText('Frost on the towpath')).toBeAttached();
  await captureScreen(page, 'records/weeks', { includesOtherSizes: true });

  await page
    .getByRole('button', { name: 'Highlight column' })
    .evaluate((header) => header.scrollIntoView({ block: 'nearest' }));
  await captureScreen(page, 'records/weeks-scrolled');

  await page.getByRole('tab', { name: 'Chart' }).tap();
  await expect(page.getByRole('slider', { name: 'Running' })).toBeVisible();
  await captureScreen(page, 'records/chart', { includesOtherSizes: true });

  await page.getByRole('tab', { name: '6 mo' }).tap();
  await captureScreen(page, 'records/chart-six-months');
});

test('record sheets', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }), { path });
  await page
    .getByRole('button', { name: /^Reading, .*: 40$/ })
    .first()
    .tap();
  await captureScreen(page, 'records/day-records');

  await page.getByRole('button', { name: /Reading: 31 pages/ }).tap();
  await captureScreen(page, 'records/edit-record', { includesOtherSizes: true });

  await page.getByRole('textbox', { name: 'Running' }).fill('a while');
  await page.getByRole('button', { name: 'Save record' }).tap();
  await expect(page.getByText('Enter a time like')).toBeVisible();
  await captureScreen(page, 'records/record-error');
});

test('field sheets', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }), { path });
  await page.getByRole('button', { name: 'Fields' }).tap();
  await captureScreen(page, 'records/fields');

  await page.getByRole('button', { name: 'Reading, pages' }).tap();
  await captureScreen(page, 'records/field-menu');

  await page.getByRole('button', { name: 'Delete field' }).tap();
  await captureScreen(page, 'records/delete-field');

  await page.getByRole('button', { name: 'Cancel' }).tap();
  await page.getByRole('button', { name: 'Reading column' }).tap();
  await page.getByRole('button', { name: 'Edit field' }).tap();
  await captureScreen(page, 'records/edit-field');
});

test('empty record book', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession(), { path });
  await expect(page.getByText('What would you like to track?')).toBeVisible();
  await captureScreen(page, 'records/empty');

  await page.getByRole('button', { name: 'Add Highlight' }).tap();
  await page.getByRole('tab', { name: 'Chart' }).tap();
  await captureScreen(page, 'records/chart-empty');

  await page.getByRole('button', { name: 'Add a field' }).tap();
  await captureScreen(page, 'records/new-field');
});
