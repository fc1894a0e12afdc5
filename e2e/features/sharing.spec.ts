import { expect, test } from '../support/fixtures';
import { getCard, pushKanbanBoard } from '../support/kanban';
import { publishBoard, tapButton } from '../support/sharing';
import { createTestSession } from '../support/testApi';

test('a project is transferred from one account to another', async ({ openDevice }) => {
  const senderSession = await createTestSession();
  const recipientSession = await createTestSession({ displayName: 'Theo' });
  const { path } = await pushKanbanBoard(senderSession, ['Renew passport']);
  const recipient = await openDevice(recipientSession);
  const sender = await openDevice(senderSession, { path });

  await tapButton(sender, 'Share project');
  await tapButton(sender, 'Transfer ownership');
  await sender.getByRole('textbox', { name: 'email' }).fill(recipientSession.account.email);
  await tapButton(sender, 'Review transfer');
  await tapButton(sender, 'Send offer');
  await tapButton(recipient, 'Account menu, 1 offer waiting');
  await tapButton(recipient, 'Transfer Inbox');
  await tapButton(recipient, 'Accept Lisbon');
  await recipient.getByRole('button', { name: 'Open', exact: true }).tap();

  await expect(getCard(recipient, 'Todo', 'Renew passport')).toBeVisible();
  await expect(sender.getByText("This project isn't here")).toBeVisible();
});

for (const [userName, createSession, expectedButton] of [
  ['a signed-out viewer to sign-in', async () => null, 'Send code'],
  ['a signed-in viewer to Home', createTestSession, 'Account menu'],
] as const) {
  test(`Back from a public link takes ${userName}`, async ({ openDevice }) => {
    const owner = await createTestSession();
    await pushKanbanBoard(owner, ['Renew passport']);
    const { path } = await publishBoard(owner, 'Lisbon');
    const page = await openDevice(await createSession(), { path });
    await page.getByText('Renew passport').waitFor();

    await tapButton(page, 'Back');

    await expect(page.getByRole('button', { name: expectedButton })).toBeVisible();
  });
}
