import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { createEmail, createTestSession, getSignInCode } from '../support/testApi';

test('sign-in steps', async ({ openDevice }) => {
  const email = createEmail();
  const page = await openDevice(null);
  await expect(page.getByLabel('Email')).toBeVisible();
  await captureScreen(page, 'accounts/sign-in', { includesOtherSizes: true });

  await page.getByLabel('Email').fill(email);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Send code' }).tap();
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, 'accounts/sign-in-offline');

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Send code' }).tap();
  await page.getByRole('textbox', { name: 'Code' }).fill('000000');
  await expect(page.getByText("That code isn't right")).toBeVisible();
  await captureScreen(page, 'accounts/code-error');

  await page.getByRole('textbox', { name: 'Code' }).fill(await getSignInCode(email));
  await page.getByLabel('Your name').fill('Mina');
  await captureScreen(page, 'accounts/name');

  await page.getByRole('button', { name: 'Open my notebook' }).tap();
  await expect(page.getByText('Nothing yet: add your first to-do')).toBeVisible();
  await captureScreen(page, 'home/empty');
});

test('account menu, settings and switcher', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }));
  await page.getByRole('button', { name: 'Account menu' }).tap();
  await captureScreen(page, 'accounts/menu');

  await page.getByRole('button', { name: 'Settings' }).tap();
  await expect(page.getByText('Up to date')).toBeVisible();
  await captureScreen(page, 'settings/settings', { includesOtherSizes: true });

  await page.getByRole('button', { name: 'Appearance' }).tap();
  await captureScreen(page, 'settings/appearance');
  await page.getByRole('radio', { name: 'Automatic' }).tap();

  await page.getByRole('button', { name: 'Switch account' }).tap();
  await captureScreen(page, 'accounts/switcher');

  await page.getByRole('button', { name: 'Sign out of' }).tap();
  await expect(page.getByRole('dialog', { name: 'Sign out?' })).toBeVisible();
  await captureScreen(page, 'accounts/sign-out');
});
