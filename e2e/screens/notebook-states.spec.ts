import { createChecklist, createParagraph } from '@dayleaf/core';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getPageText } from '../support/richEditor';
import { injectStorageFault } from '../support/storageFaults';
import { createTestSession, pushEntities } from '../support/testApi';

const LONG_TITLE = 'The long way round the lake, with a stop for cake. '.repeat(4).slice(0, 200);

/** Each pattern matches the section's list, and no query of a background task. */
const SECTIONS = [
  { tabName: 'Pages', sqlPattern: /from "pages".*order by/s },
  { tabName: 'Timeline', sqlPattern: /"due_at" desc, \S*rowid/ },
  { tabName: 'Records', sqlPattern: /"record_fields"."deleted_at" is null/ },
];

for (const { tabName, sqlPattern } of SECTIONS) {
  const sectionName = tabName.toLowerCase();

  test(`${sectionName} with failing and slow storage`, async ({ openDevice }) => {
    const page = await openDevice(await createTestSession(), { path: '/notebook/memos' });
    await expect(page.getByRole('tab', { name: tabName })).toBeVisible();
    const endFailure = await injectStorageFault(page, 'fail', sqlPattern);
    await page.getByRole('tab', { name: tabName }).tap();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen(page, `${sectionName}/error`);

    await endFailure();
    await injectStorageFault(page, 'wait', sqlPattern);
    await page.getByRole('button', { name: 'Retry' }).tap();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(page, `${sectionName}/loading`);
  });
}

test('a page with a long title, offline', async ({ openDevice }) => {
  const session = await createTestSession();
  const checklist = createChecklist([
    { text: 'Flask', checked: true },
    { text: 'The map with the ferry times written on the back', checked: false },
    { text: 'Dry socks', checked: false },
  ]);
  const content = { type: 'doc', content: [checklist, createParagraph('Back before dark.')] };
  await pushEntities(session, 'page', [{ title: LONG_TITLE, themeId: 'graph', content }]);
  const page = await openDevice(session, { path: '/notebook/pages' });
  const shelfEntry = page.getByRole('button', { name: LONG_TITLE });
  await expect(shelfEntry).toBeVisible();
  await captureScreen(page, 'pages/long-title');

  await shelfEntry.tap();
  await expect(getPageText(page)).toContainText('Flask');
  await page.context().setOffline(true);
  await captureScreen(page, 'pages/editor-long-title-offline', { includesOtherSizes: true });
});

test('a field with a long name and a large value, offline', async ({ openDevice }) => {
  const session = await createTestSession();
  const [fieldId] = await pushEntities(session, 'recordField', [
    { name: LONG_TITLE, kind: 'number', unit: 'steps along the lake', order: 0 },
    { name: 'Sleep', kind: 'duration', unit: 'min', order: 1 },
  ]);
  await pushEntities(session, 'record', [{ date: '2026-05-04', values: { [fieldId]: 1234567.5 } }]);
  const page = await openDevice(session, {
    path: '/notebook/records',
    time: new Date('2026-05-06T16:00:00Z'),
  });
  const cell = page.getByRole('button', { name: '1,234,567.5' });
  await expect(cell).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'records/long-name-offline');

  await page.getByRole('tab', { name: 'Chart' }).tap();
  await captureScreen(page, 'records/chart-long-name');

  await page.getByRole('button', { name: 'Add record' }).tap();
  await captureScreen(page, 'records/new-record-long-name');
});

test('an event with a long title and place', async ({ openDevice }) => {
  const session = await createTestSession();
  const place = { lat: 46.36, lng: 14.09, label: LONG_TITLE };
  await pushEntities(session, 'item', [
    {
      type: 'event',
      title: LONG_TITLE,
      dueAt: '2026-05-04T16:00:00.000Z',
      allDay: false,
      place,
      tags: ['travel'],
    },
  ]);
  const page = await openDevice(session, { path: '/notebook/timeline' });
  await page.getByRole('button', { name: 'Show map' }).tap();
  await expect(page.getByRole('button', { name: /^Pin/ })).toBeVisible();
  await captureScreen(page, 'timeline/long-title');
});
