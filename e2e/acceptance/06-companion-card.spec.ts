import { FRIDAY_NOON, getCard, getCardButton, sendMessage } from '../support/companion';
import { expect, test } from '../support/fixtures';
import { createTestSession, pullEntities } from '../support/testApi';

test('a reminder card has the right date, and Accept creates it', async ({ openDevice }) => {
  const session = await createTestSession();
  const page = await openDevice(session, { time: FRIDAY_NOON });

  await sendMessage(page, 'Remind me to pay rent next Monday 9am');
  const card = getCard(page, 'Create reminder: Pay rent');
  await expect(card).toContainText('Mon, Jan 11');
  await expect(card).toContainText('9:00 AM');
  await getCardButton(card, 'Accept').tap();

  const dueAt = '2027-01-11T14:00:00.000Z';
  await expect
    .poll(() => pullEntities(session, 'item'))
    .toMatchObject([{ type: 'reminder', title: 'Pay rent', dueAt, alarmAt: dueAt }]);
});
