import { FRIDAY_NOON, getCard, getCardButton, sendMessage } from '../support/companion';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/itemActions';
import { createTestSession, pullEntities } from '../support/testApi';

test('with createItems off, the card is only a suggestion', async ({ openDevice }) => {
  const session = await createTestSession();
  const page = await openDevice(session, { time: FRIDAY_NOON });
  await getButton(page, 'Open the companion').tap();
  await getButton(page, 'Companion settings').tap();
  await page.getByRole('switch', { name: 'Create items' }).tap();
  await expect(page.getByRole('switch', { name: 'Create items' })).not.toBeChecked();
  await getButton(page, 'Back').tap();

  await sendMessage(page, 'Remind me to pay rent next Monday 9am');

  const card = getCard(page, 'Create reminder: Pay rent');
  await expect(card).toContainText('Suggestion only');
  await expect(getCardButton(card, 'Accept')).toHaveCount(0);
  expect(await pullEntities(session, 'item')).toEqual([]);
});
