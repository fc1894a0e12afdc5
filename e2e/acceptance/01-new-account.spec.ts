import { expect, test } from '../support/fixtures';
import { getButton } from '../support/itemActions';
import { createEmail, getSignInCode } from '../support/testApi';

test('a new account shows the empty state, and its first to-do appears under All Today', async ({
  openDevice,
}) => {
  const email = createEmail();
  const page = await openDevice(null);
  await page.getByLabel('Email').fill(email);
  await getButton(page, 'Send code').tap();
  const codeInput = page.getByRole('textbox', { name: 'Code' });
  await codeInput.waitFor();
  await codeInput.fill(await getSignInCode(email));
  await page.getByLabel('Your name').fill('Mina');
  await getButton(page, 'Open my notebook').tap();
  await expect(page.getByText('Nothing yet: add your first to-do')).toBeVisible();

  await getButton(page, 'Add a to-do').tap();
  await page.getByRole('textbox', { name: 'What do you want to add?' }).fill('Water the plants');
  await getButton(page, 'Add').tap();

  await expect(page.getByRole('radio', { name: 'All Today, 1' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Water the plants' })).toBeVisible();
  await expect(page.getByText('Nothing yet: add your first to-do')).toBeHidden();
});
