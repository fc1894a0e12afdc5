import type { Page } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { createTestSession, pushEntities } from '../support/testApi';

function configureStandIns(page: Page, values: object) {
  return page.addInitScript((globals) => Object.assign(globalThis, globals), values);
}

for (const [name, restrictions] of Object.entries({
  'notifications-off': ['notifications'],
  'alarm-restrictions': ['exactAlarms', 'silentMode'],
})) {
  test(`alarm banner: ${name}`, async ({ openDevice }) => {
    const session = await createTestSession();
    const dueAt = new Date(new Date().setUTCHours(62, 0, 0, 0)).toISOString();
    await pushEntities(session, 'item', [
      { type: 'reminder', title: 'Call landlord', dueAt, alarmAt: dueAt },
    ]);
    const page = await openDevice(session, {
      path: '/plan/reminders',
      preparePage: (newPage) =>
        configureStandIns(newPage, { standInAlarmRestrictions: restrictions }),
    });

    await page.getByText('Call landlord').tap();

    await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Settings' })).toHaveCount(restrictions.length);
    await captureScreen(page, `phone/${name}`);
  });
}

test('app lock', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession(), { path: '/settings' });
  await page.getByRole('switch', { name: 'App lock' }).tap();
  await page.getByRole('button', { name: 'Lock when I leave' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'phone/lock-settings');

  await configureStandIns(page, { standInAuthenticationResult: 'cancelled' });
  await page.reload();
  await expect(page.getByText('Dayleaf is locked')).toBeVisible();
  await captureScreen(page, 'phone/locked', { includesOtherSizes: true });

  await page.evaluate(() => (globalThis.standInAuthenticationResult = 'failed'));
  await page.getByRole('button', { name: 'Unlock' }).tap();
  await expect(page.getByText("Couldn't confirm it's you")).toBeVisible();
  await captureScreen(page, 'phone/unlock-failed');
});

test('recovery after a start-up failure', async ({ openDevice, consoleErrors }) => {
  const page = await openDevice(null, {
    preparePage: (newPage) =>
      newPage.addInitScript(() => localStorage.setItem('accountIndex', '{')),
  });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'phone/recovery', { includesOtherSizes: true });

  await page.getByRole('button', { name: 'Retry' }).tap();
  await expect(page.getByText('Still not working')).toBeVisible();
  await captureScreen(page, 'phone/recovery-repeated');

  expect(consoleErrors.splice(0).join()).toContain('JSON');
});
