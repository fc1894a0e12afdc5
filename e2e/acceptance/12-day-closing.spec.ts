import { createDueFields } from '@dayleaf/core';
import { expect, test } from '../support/fixtures';
import { createTestSession, pullEntities, pushEntities } from '../support/testApi';

test('finishing the day saves a DayClose, moves one to-do and lets go of the other', async ({
  openDevice,
}) => {
  const session = await createTestSession();
  const dueFields = createDueFields('2027-01-08', null, 'UTC');
  await pushEntities(session, 'item', [
    { type: 'todo', title: 'Renew passport', ...dueFields },
    { type: 'todo', title: 'Repaint the hallway', ...dueFields },
  ]);
  const page = await openDevice(session, { time: new Date('2027-01-08T21:00:00-05:00') });

  await page.getByRole('button', { name: 'Close the day, 2 to-dos left to settle' }).tap();
  await page
    .getByRole('radiogroup', { name: 'Renew passport' })
    .getByRole('radio', { name: 'Move to tomorrow' })
    .tap();
  await page
    .getByRole('radiogroup', { name: 'Repaint the hallway' })
    .getByRole('radio', { name: 'Let go' })
    .tap();
  await page.getByRole('textbox', { name: 'Reason' }).fill('It looks fine');
  await page.getByRole('radio', { name: 'Good' }).tap();
  await page.getByRole('textbox', { name: 'Note' }).fill('Good run in the cold');
  await page.getByRole('button', { name: 'Finish the day' }).tap();

  await expect(page.getByRole('heading', { name: 'Day closed' })).toBeVisible();
  await expect
    .poll(() => pullEntities(session, 'dayClose'))
    .toMatchObject([{ date: '2027-01-08', mood: 4, note: 'Good run in the cold' }]);
  expect(await pullEntities(session, 'item')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        title: 'Renew passport',
        status: 'open',
        dueAt: '2027-01-09T00:00:00.000Z',
      }),
      expect.objectContaining({
        title: 'Repaint the hallway',
        status: 'letGo',
        letGoReason: 'It looks fine',
      }),
    ]),
  );
});
