import { getAccount } from '@/shared/api/generated';
import { chooseFile } from '../support/fileChooser';
import { expect, test } from '../support/fixtures';
import { createSessionClient, createTestSession } from '../support/testApi';

test('an imported Todoist project opens as a board', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession(), { path: '/settings/import' });
  await chooseFile(
    page,
    'Choose a file',
    'Garden.csv',
    'TYPE,CONTENT\nsection,Spring\ntask,Sow peas',
  );
  await page.getByRole('button', { name: 'Import 1 item' }).tap();
  await page.getByRole('button', { name: 'Done' }).tap();

  await page.getByRole('tab', { name: 'Projects' }).tap();
  await page
    .getByRole('button', { name: /^Garden/ })
    .first()
    .tap();

  await expect(page.getByText('Sow peas').last()).toBeVisible();
});

test('deleting the account removes it from the server and the phone', async ({ openDevice }) => {
  const session = await createTestSession();
  const page = await openDevice(session, { path: '/settings' });
  await page.getByRole('button', { name: 'Delete account' }).tap();

  await page.getByRole('button', { name: 'Delete my account' }).tap();
  await page.getByRole('button', { name: 'Delete forever' }).tap();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(session.account.id);
  await expect(getAccount({ client: createSessionClient(session) })).rejects.toMatchObject({
    response: { status: 401 },
  });
});
