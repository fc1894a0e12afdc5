import { MAX_ATTACHMENT_BYTES } from '@dayleaf/core';
import { createPhoto, createTextPdf } from '../../server/test/companion/files';
import {
  attachFile,
  attachPdf,
  FRIDAY_NOON,
  getCard,
  getCardButton,
  getCompanionInput,
  sendMessage,
} from '../support/companion';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/itemActions';
import { createTestSession, pullEntities, pushEntities } from '../support/testApi';
import { dragByTouch } from '../support/touch';

const BILL_LINES = ['Northside Water', 'Amount due: $84.20', 'Due date: January 25, 2027'];
const BILL_CARD_NAME = 'Create reminder: Pay Northside Water ($84.20)';
const COMPANION_OPTIONS = { path: '/companion', time: FRIDAY_NOON };

test('a PDF of a bill becomes a reminder on its due date', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession(), COMPANION_OPTIONS);

  await attachPdf(page, createTextPdf(BILL_LINES));
  await getButton(page, 'Send').tap();

  await expect(getCard(page, BILL_CARD_NAME)).toContainText('Mon, Jan 25', { timeout: 60_000 });
});

test('a sideways photo of a bill becomes a reminder on Home', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession(), { time: FRIDAY_NOON });
  const buffer = await (await createPhoto(BILL_LINES)).rotate(90).png().toBuffer();

  await attachFile(page, 'Choose from library', {
    name: 'bill.png',
    mimeType: 'image/png',
    buffer,
  });
  await getButton(page, 'Send').tap();

  await expect(getCard(page, BILL_CARD_NAME)).toContainText('Mon, Jan 25', { timeout: 60_000 });
});

test('a PDF over 10 MB is refused', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession(), COMPANION_OPTIONS);

  await attachPdf(page, Buffer.alloc(MAX_ATTACHMENT_BYTES + 1));

  await expect(page.getByText('This PDF is over 10 MB')).toBeVisible();
});

test('a request that could not be submitted resumes after a restart', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession());
  await page.route('**/companion/requests', (route) => route.abort());
  await sendMessage(page, 'Buy stamps');
  await expect(page.getByText('Thinking…')).toBeVisible();
  await page.goto('about:blank');
  await page.unrouteAll();

  await page.goto('/');

  await expect(getCard(page, 'Create to-do: Buy stamps')).toBeVisible();
});

test('a card accepted on two devices creates one item', async ({ openDevice }) => {
  const session = await createTestSession();
  const phone = await openDevice(session, COMPANION_OPTIONS);
  const tablet = await openDevice(session, COMPANION_OPTIONS);
  await sendMessage(phone, 'Buy stamps');
  await expect(getCard(tablet, 'Buy stamps')).toBeVisible();
  await tablet.context().setOffline(true);

  for (const page of [phone, tablet])
    await getCardButton(getCard(page, 'Buy stamps'), 'Accept').tap();
  await expect(tablet.getByText('Accepted')).toBeVisible();
  const tabletPush = tablet.waitForResponse('**/sync/push');
  await tablet.context().setOffline(false);
  await tabletPush;

  expect(await pullEntities(session, 'item')).toHaveLength(1);
});

test('sending while offline keeps the text', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession());
  await expect(page.getByText('Nothing yet')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();

  await sendMessage(page, 'Buy stamps');

  await expect(page.getByText('What you type stays here')).toBeVisible();
  await expect(getCompanionInput(page)).toHaveValue('Buy stamps');
});

test('the conversation opens at its end and pages back to its start', async ({ openDevice }) => {
  const session = await createTestSession();
  const requests = Array.from({ length: 120 }, (_, index) => ({
    input: `Message ${index}`,
    state: 'done' as const,
    replyText: `Reply ${index}`,
    createdAt: new Date(Date.UTC(2026, 0, 1, index)).toISOString(),
  }));
  await pushEntities(session, 'companionRequest', requests);
  const page = await openDevice(session, COMPANION_OPTIONS);
  await expect(page.getByText('Reply 119')).toBeInViewport();

  await expect(async () => {
    await dragByTouch(page, { x: 60, y: 140 }, { x: 60, y: 680 });
    await expect(page.getByText('Message 0')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 90_000 });
});
