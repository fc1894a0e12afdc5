import { readFile } from 'node:fs/promises';
import { captureScreen } from '../support/captureScreen';
import { chooseFile } from '../support/fileChooser';
import { expect, test } from '../support/fixtures';
import { createTestSession } from '../support/testApi';

const TICKTICK_TEXT = `List Name,Title,Kind,Repeat,Column Name,taskId,parentId
Kitchen remodel,Get three quotes,TEXT,,Planning,1,
Kitchen remodel,Call the tiler,TEXT,,Planning,2,1
Kitchen remodel,Visit the showroom,TEXT,,Planning,3,1
Kitchen remodel,Oak worktop,TEXT,,Ordered,4,
Kitchen remodel,Measurements,NOTE,,Planning,5,
Home,Water the ferns,TEXT,FREQ=WEEKLY;BYDAY=SA,,6,
Home,Book club,TEXT,FREQ=MONTHLY;BYDAY=2TU,,7,`;

test('import', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession(), { path: '/settings' });
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'data/settings');
  await page.getByRole('button', { name: 'Import' }).tap();
  await captureScreen(page, 'data/import', { includesOtherSizes: true });

  await chooseFile(page, 'Choose a file', 'Budget.csv', 'Month,Rent');
  await captureScreen(page, 'data/import-error');

  await chooseFile(page, 'Choose a file', 'TickTick backup.csv', TICKTICK_TEXT);
  await captureScreen(page, 'data/import-preview', { includesOtherSizes: true });

  await page.getByRole('button', { name: 'Import 7 items' }).tap();
  await page.getByRole('button', { name: 'The subtask became' }).tap();
  await captureScreen(page, 'data/import-report');

  await chooseFile(page, 'Import another file', 'TickTick backup.csv', TICKTICK_TEXT);
  await captureScreen(page, 'data/import-repeated');
});

test('backup and restore', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }), {
    path: '/settings/backup',
  });
  await expect(page.getByRole('button', { name: 'Create backup' })).toBeVisible();
  await captureScreen(page, 'data/backup', { includesOtherSizes: true });
  await page.getByRole('button', { name: 'Create backup' }).tap();
  await expect(page.getByText('Your backup is ready')).toBeVisible();
  await captureScreen(page, 'data/backup-ready');
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save backup' }).tap();
  const backup = await readFile(await (await downloadPromise).path());

  const otherPage = await openDevice(await createTestSession(), { path: '/settings/restore' });
  await expect(otherPage.getByText('Bring a backup back')).toBeVisible();
  await captureScreen(otherPage, 'data/restore');
  await chooseFile(otherPage, 'Choose a backup', 'Dayleaf backup.zip', backup.subarray(0, 1000));
  await captureScreen(otherPage, 'data/restore-error');
  await chooseFile(otherPage, 'Choose a backup', 'Dayleaf backup.zip', backup);
  await expect(otherPage.getByText('Backup from')).toBeVisible();
  await captureScreen(otherPage, 'data/restore-preview');
  await otherPage.getByRole('button', { name: 'Restore' }).tap();
  await expect(otherPage.getByText('Backup restored')).toBeVisible();
  await captureScreen(otherPage, 'data/restore-report');
});

test('a backup whose photos cannot be downloaded', async ({ openDevice }) => {
  let failDownloads;
  const failurePromise = new Promise((resolve) => (failDownloads = resolve));
  const page = await openDevice(await createTestSession({ hasDemoContent: true }), {
    path: '/settings/backup',
    preparePage: (newPage) =>
      newPage.route('**/attachments/*', (route) => failurePromise.then(() => route.abort())),
  });

  await page.getByRole('button', { name: 'Create backup' }).tap();
  await captureScreen(page, 'data/backup-progress');

  failDownloads();
  await expect(page.getByText('This backup lacks')).toBeVisible();
  await captureScreen(page, 'data/backup-incomplete');
});

test('account deletion', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession(), { path: '/settings/delete-account' });
  await expect(page.getByText("This can't be undone")).toBeVisible();
  await captureScreen(page, 'data/delete', { includesOtherSizes: true });

  await page.getByRole('button', { name: 'Delete my account' }).tap();
  await captureScreen(page, 'data/delete-confirmation');

  await page.getByRole('button', { name: 'Keep my account' }).tap();
  await page.context().setOffline(true);
  await expect(page.getByText('needs a connection')).toBeVisible();
  await captureScreen(page, 'data/delete-offline');

  await page.getByRole('button', { name: 'Back up first' }).tap();
  await captureScreen(page, 'data/backup-offline');
});
