import { createDocument, createDueFields } from '@dayleaf/core';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { createTestSession, pushEntities } from '../support/testApi';

test('calendar and routines', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }), {
    path: '/plan/calendar',
  });
  await expect(page.getByText('Send invoice to the studio')).toBeVisible();
  await captureScreen(page, 'calendar/month', { includesOtherSizes: true });

  await page.getByRole('button', { name: 'Previous month' }).tap();
  await page.getByRole('button', { name: 'A great day' }).last().tap();
  await captureScreen(page, 'calendar/closed-day');

  await page.getByRole('button', { name: 'Filter the calendar' }).tap();
  await captureScreen(page, 'calendar/filter');
  await page.getByRole('radio', { name: 'Moods' }).tap();
  await captureScreen(page, 'calendar/moods', { includesOtherSizes: true });
  await page.getByRole('button', { name: 'Filter the calendar' }).tap();
  await page.getByRole('radio', { name: 'Reminders' }).tap();
  await captureScreen(page, 'calendar/no-results');

  await page.getByRole('tab', { name: 'Routines' }).tap();
  await expect(page.getByText('Morning run')).toBeVisible();
  await captureScreen(page, 'routines/list', { includesOtherSizes: true });

  await page.getByRole('button', { name: 'Read 20 pages' }).tap();
  await expect(page.getByText('Best streak')).toBeVisible();
  await captureScreen(page, 'routines/routine', { includesOtherSizes: true });

  await page.getByRole('button', { name: 'Done today' }).tap();
  await expect(page.getByText('Done for today.')).toBeVisible();
  await page.getByRole('button', { name: 'Previous month' }).tap();
  await captureScreen(page, 'routines/last-month');
  await page.getByRole('button', { name: ', done' }).first().tap();
  await captureScreen(page, 'routines/day');
});

test('day closing', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }));
  await page.getByRole('button', { name: 'Close the day' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'dayClosing/home-open');

  await page.getByRole('button', { name: 'Close the day' }).tap();
  await page.getByRole('radio', { name: 'Move to tomorrow' }).first().tap();
  await page.getByRole('radio', { name: 'Good' }).tap();
  await page
    .getByRole('textbox', { name: 'Note' })
    .fill('Good run in the cold. The invoice finally went out. Passport first thing tomorrow.');
  await captureScreen(page, 'dayClosing/form', { includesOtherSizes: true });

  await page.getByRole('button', { name: 'Finish the day' }).tap();
  await expect(page.getByRole('heading', { name: 'Day closed' })).toBeVisible();
  await captureScreen(page, 'dayClosing/summary', { includesOtherSizes: true });

  await page.getByRole('button', { name: 'Done', exact: true }).tap();
  await page.getByRole('button', { name: 'A good day' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'dayClosing/home-closed');
});

test('search', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }), {
    path: '/search',
  });
  await expect(page.getByRole('checkbox', { name: '#work' })).toBeVisible();
  await captureScreen(page, 'search/start');

  await page.getByRole('textbox', { name: 'Search everything' }).fill('trip');
  await expect(page.getByRole('radio', { name: 'Day notes' })).toBeVisible();
  await captureScreen(page, 'search/results', { includesOtherSizes: true });

  await page.getByRole('button', { name: 'Filters' }).tap();
  await page.getByRole('checkbox', { name: 'Archived' }).tap();
  await page.getByRole('checkbox', { name: '#work' }).tap();
  await captureScreen(page, 'search/filters');
  await page.getByRole('button', { name: 'Show results' }).tap();
  await captureScreen(page, 'search/no-results');
});

test('Trash', async ({ openDevice }) => {
  const session = await createTestSession();
  const deletedAt = new Date().toISOString();
  const [projectId] = await pushEntities(session, 'project', [
    { title: 'Lisbon in spring' },
    { title: 'Podcast', deletedAt },
  ]);
  await pushEntities(session, 'sheet', [{ title: 'First budget', projectId, deletedAt }]);
  await pushEntities(session, 'folder', [{ name: 'Old clients', deletedAt }]);
  await pushEntities(session, 'page', [{ content: createDocument('A first line'), deletedAt }]);
  await pushEntities(session, 'item', [
    {
      type: 'memo',
      title: 'Everything to ask the landlord before signing the new lease in March',
      deletedAt,
    },
    { type: 'todo', title: 'Buy printer ink', deletedAt },
  ]);
  const page = await openDevice(session, { path: '/trash' });
  await expect(page.getByText('Buy printer ink')).toBeVisible();
  await captureScreen(page, 'trash/list', { includesOtherSizes: true });

  await page.getByRole('button', { name: 'Empty Trash' }).tap();
  await captureScreen(page, 'trash/confirm');
  await page.getByRole('button', { name: 'Delete forever', exact: true }).tap();
  await expect(page.getByText('Trash is empty')).toBeVisible();
  await captureScreen(page, 'trash/empty');
});

test('no routines, and a long backlog to close', async ({ openDevice }) => {
  const session = await createTestSession();
  const titles = [
    'Write to everyone who came to the opening and thank them properly, one by one, on paper',
    'Order seeds',
    'Call the bank',
    'Fix the lamp',
  ];
  await pushEntities(
    session,
    'item',
    titles.map((title) => ({ type: 'todo', title, ...createDueFields('2024-03-01', null, 'UTC') })),
  );
  const page = await openDevice(session, { path: '/plan/routines' });
  await expect(page.getByText('No routines yet')).toBeVisible();
  await captureScreen(page, 'routines/empty');

  await page.goto('/close-day');
  await page.getByRole('radio', { name: 'Let go' }).first().tap();
  await captureScreen(page, 'dayClosing/backlog');
});
