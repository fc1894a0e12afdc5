import { createEncryptedPdf } from '../../server/test/companion/files';
import { captureScreen } from '../support/captureScreen';
import {
  attachPdf,
  getCard,
  getCardButton,
  getCompanionInput,
  sendMessage,
} from '../support/companion';
import { expect, test } from '../support/fixtures';
import { closeSheet, getButton } from '../support/itemActions';
import { createTestSession, pushEntities } from '../support/testApi';

const path = '/companion';

test('companion on Home', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }));
  await expect(page.getByText('Call landlord')).toBeAttached();
  await captureScreen(page, 'companion/home', { includesOtherSizes: true });

  await sendMessage(page, 'Remind me to pay rent next Monday 9am');
  await expect(getCard(page, 'Pay rent')).toBeVisible();
  await captureScreen(page, 'companion/home-reply', { includesOtherSizes: true });

  await getButton(page, 'Close reply').tap();
  await page.getByText('Call landlord').evaluate((row) => row.scrollIntoView());
  await captureScreen(page, 'companion/home-scrolled');
});

test('companion changes', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }), { path });
  await expect(getCard(page, 'Reply to the gallery')).toBeVisible();
  await captureScreen(page, 'companion/history');

  await sendMessage(page, 'Remind me to pay rent next Monday 9am and move the dentist to Thursday');
  await expect(getCard(page, 'Dentist check-up')).toBeVisible();
  await captureScreen(page, 'companion/cards', { includesOtherSizes: true });

  await getCardButton(getCard(page, 'Pay rent'), 'Edit card').tap();
  await captureScreen(page, 'companion/edit-card');
  await closeSheet(page);

  await sendMessage(page, 'Ran 30 minutes. Book the ferry on Feb 30. Delete the pottery class.');
  await expect(page.getByText('Suggestion only')).toBeVisible();
  await captureScreen(page, 'companion/record-date-and-suggestion');

  await getCardButton(getCard(page, 'Add record'), '30m').tap();
  await captureScreen(page, 'companion/edit-record');
});

test('companion answers', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }), { path });
  await sendMessage(page, 'Move renew to tomorrow');
  await page.getByRole('radio').first().tap();
  await captureScreen(page, 'companion/choice');

  await sendMessage(page, "What's due next week?");
  await expect(getCard(page, /^\d+ items?:/)).toBeVisible();
  await captureScreen(page, 'companion/item-list');

  await getButton(page, 'Look back on this week').tap();
  await expect(getButton(page, 'Read the retrospective')).toBeVisible();
  await attachPdf(page, createEncryptedPdf());
  await expect(getButton(page, 'Remove bill.pdf')).toBeVisible();
  await captureScreen(page, 'companion/attachment');

  await getButton(page, 'Send').tap();
  await expect(getCard(page, 'Notice')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'companion/notice');
});

test('companion states and settings', async ({ openDevice }) => {
  const session = await createTestSession();
  const page = await openDevice(session, { path });
  await expect(page.getByText("What's on your mind?")).toBeVisible();
  await captureScreen(page, 'companion/empty', { includesOtherSizes: true });

  await pushEntities(session, 'companionRequest', [{ input: 'Buy stamps', state: 'failed' }]);
  await pushEntities(session, 'companionRequest', [{ input: 'Call Jo', state: 'running' }]);
  await expect(page.getByText('Thinking…')).toBeVisible();
  await captureScreen(page, 'companion/failed-and-pending');

  await page.context().setOffline(true);
  await getCompanionInput(page).fill('Groceries:\nmilk\neggs');
  await expect(page.getByText('What you type stays here')).toBeVisible();
  await captureScreen(page, 'companion/offline');

  await getButton(page, 'Companion settings').tap();
  await captureScreen(page, 'companion/settings');
});

test('retrospectives', async ({ openDevice }) => {
  const session = await createTestSession({ hasDemoContent: true });
  const page = await openDevice(session, { path: '/retrospectives' });
  const monthRow = page.getByRole('button', { name: /^\w+ \d{4}, / });
  await expect(monthRow).toBeVisible();
  await captureScreen(page, 'retrospectives/list');

  await monthRow.tap();
  await captureScreen(page, 'retrospectives/month', { includesOtherSizes: true });

  await page.getByText('How it felt').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'retrospectives/month-scrolled');
});

test('retrospective states', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession(), { path: '/retrospectives' });
  await expect(page.getByText('No retrospectives yet')).toBeVisible();
  await captureScreen(page, 'retrospectives/empty');

  await getButton(page, 'Look back').tap();
  await captureScreen(page, 'retrospectives/period', { includesOtherSizes: true });

  await page.route('**/retrospectives', (route) => route.abort());
  await getButton(page, 'Write retrospective').tap();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'retrospectives/failed');

  await page.unrouteAll();
  await getButton(page, 'Retry').tap();
  await expect(page.getByText('Written from your notebook')).toBeVisible();
  await captureScreen(page, 'retrospectives/empty-period');
});
