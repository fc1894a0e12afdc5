import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { getProjectId, offerBoard, publishBoard, tapButton } from '../support/sharing';
import { createTestSession } from '../support/testApi';

const PROJECT_TITLE = 'Lisbon in spring';

test("the server's page", async ({ openDevice }) => {
  const owner = await createTestSession({ hasDemoContent: true });
  const { url } = await publishBoard(owner, PROJECT_TITLE);
  // Each viewport is tall enough for the whole page.
  const page = await openDevice(null, { path: url, viewport: { width: 390, height: 2700 } });
  await captureScreen(page, 'sharing/page-phone');
  await page.getByRole('link', { name: 'Expand Places to eat' }).tap();
  await page.getByRole('link', { name: 'Collapse Places to eat' }).waitFor();
  await page.setViewportSize({ width: 1280, height: 2900 });
  await captureScreen(page, 'sharing/page-desktop');

  await page.setViewportSize({ width: 1280, height: 720 });
  await page.goto(`${API_URL}/p/unknown`);
  await captureScreen(page, 'sharing/page-private', { includesOtherSizes: true });
});

test('the share menu and a transfer offer', async ({ openDevice }) => {
  const session = await createTestSession({ hasDemoContent: true });
  const path = `/projects/${await getProjectId(session, PROJECT_TITLE)}`;
  const page = await openDevice(session, { path });
  await page.getByRole('button', { name: 'Renew passport' }).waitFor();
  await tapButton(page, 'Share project');
  await captureScreen(page, 'sharing/menu-private');
  await tapButton(page, 'Make public');
  await page.getByText(`${API_URL}/p/`).waitFor();
  await captureScreen(page, 'sharing/menu-public', { includesOtherSizes: true });

  await tapButton(page, 'Transfer ownership');
  await page.getByRole('textbox', { name: 'email' }).fill(session.account.email);
  await tapButton(page, 'Review transfer');
  await captureScreen(page, 'sharing/recipient-error');
  await page.getByRole('textbox', { name: 'email' }).fill('theo@example.com');
  await tapButton(page, 'Review transfer');
  await page.getByText('Goes to them').waitFor();
  await captureScreen(page, 'sharing/confirmation', { includesOtherSizes: true });
  await tapButton(page, 'Send offer');
  await page.getByText('Offered to theo@example.com').waitFor();

  await tapButton(page, 'Share project');
  await page.getByRole('button', { name: 'Cancel transfer' }).tap({ trial: true });
  await page.context().setOffline(true);
  await page.getByText('Sharing needs a connection').waitFor();
  await captureScreen(page, 'sharing/menu-pending-offline');
});

test('the Transfer Inbox', async ({ openDevice }) => {
  const sender = await createTestSession({ hasDemoContent: true });
  const recipient = await createTestSession({ displayName: 'Theo' });
  const page = await openDevice(recipient, { path: '/transfers' });
  await page.getByText('No offers waiting').waitFor();
  await captureScreen(page, 'sharing/inbox-empty');

  await page.route(`${API_URL}/transfers`, (route) => route.abort());
  await offerBoard(sender, 'Half marathon', recipient);
  await page.getByText("You're offline").waitFor();
  await captureScreen(page, 'sharing/inbox-offline');

  await page.unroute(`${API_URL}/transfers`);
  await offerBoard(sender, PROJECT_TITLE, recipient);
  await page.getByRole('heading', { name: PROJECT_TITLE }).waitFor();
  await captureScreen(page, 'sharing/inbox', { includesOtherSizes: true });
  await tapButton(page, 'Decline Half marathon');
  await captureScreen(page, 'sharing/decline');
  await tapButton(page, 'Not now');
  await tapButton(page, 'Back');
  await captureScreen(page, 'sharing/home-badge');
});

test('a public board in the app', async ({ openDevice }) => {
  const owner = await createTestSession({ hasDemoContent: true });
  const page = await openDevice(null, { path: (await publishBoard(owner, PROJECT_TITLE)).path });
  await page.getByText('Renew passport').waitFor();
  await captureScreen(page, 'sharing/board-kanban', { includesOtherSizes: true });
  await page.getByRole('tab', { name: 'Ideas' }).tap();
  await captureScreen(page, 'sharing/board-canvas');
  await page.getByRole('tab', { name: 'Budget' }).tap();
  await page.getByRole('img', { name: 'Drawing' }).locator('svg').waitFor();
  await page.route('**/public/boards/*', (route) => route.abort());
  await tapButton(page, 'Refresh');
  await captureScreen(page, 'sharing/board-refresh-offline');
});

test('a public board that cannot be shown', async ({ openDevice }) => {
  const page = await openDevice(null, {
    path: '/p/unknown',
    preparePage: (newPage) => newPage.route('**/public/boards/*', (route) => route.abort()),
  });
  await page.getByText("You're offline").waitFor();
  await captureScreen(page, 'sharing/board-offline');

  await page.route('**/public/boards/*', (route) => route.fulfill({ status: 500 }));
  await tapButton(page, 'Retry');
  await page.getByText("Couldn't load this board").waitFor();
  await captureScreen(page, 'sharing/board-error');

  await page.unrouteAll();
  await page.reload();
  await page.getByText('This project is private').waitFor();
  await captureScreen(page, 'sharing/board-private');
});
