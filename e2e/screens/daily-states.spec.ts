import { createDueFields } from '@dayleaf/core';
import type { Page } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton, getItemRow, typeQuickCapture } from '../support/itemActions';
import { injectStorageFault } from '../support/storageFaults';
import { createTestSession, pushEntities } from '../support/testApi';

const LONG_TITLE = 'Ask the building manager about the parcel that never arrived. '
  .repeat(4)
  .slice(0, 200);
const READ_PATTERN = /^\s*select[^]* from "?(items|search_entries)/;

async function openTabs(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('tab', { name }).tap();
}

/** The steps from Home to each screen, by the name of its screenshot. */
const SCREEN_OPENERS: Record<string, (page: Page) => Promise<void>> = {
  'items/todos': (page) => openTabs(page, 'Plan'),
  'items/memos': (page) => openTabs(page, 'Notebook'),
  'items/editor': (page) => getItemRow(page, LONG_TITLE).tap(),
  'calendar/month': (page) => openTabs(page, 'Plan', 'Calendar'),
  'routines/list': (page) => openTabs(page, 'Plan', 'Routines'),
  'dayClosing/form': (page) => page.getByRole('button', { name: 'Close the day' }).tap(),
  'search/results': async (page) => {
    await getButton(page, 'Search').tap();
    await page.getByRole('textbox', { name: 'Search everything' }).fill('parcel');
  },
  'trash/list': async (page) => {
    await page.getByRole('button', { name: /^Account/ }).tap();
    await page.getByRole('button', { name: /^Trash/ }).tap();
  },
};

async function createSessionWithLongTitles(...types: string[]) {
  const session = await createTestSession();
  const routineRule = { freq: 'daily', startDate: '2024-03-01' };
  await pushEntities(
    session,
    'item',
    types.map((type) => ({
      type,
      title: LONG_TITLE,
      tags: ['building-and-neighbours', 'deliveries', 'follow-up'],
      ...(type === 'routine' ? { routineRule } : createDueFields('2024-03-01', '09:00', 'UTC')),
    })),
  );
  return session;
}

for (const [name, openScreen] of Object.entries(SCREEN_OPENERS)) {
  test(`${name} with unreadable storage, then loading after Retry`, async ({
    openDevice,
    consoleErrors,
  }) => {
    const page = await openDevice(await createSessionWithLongTitles('todo'));
    await page.getByText('1 to-do left to settle').waitFor();
    const endFault = await injectStorageFault(page, 'fail', READ_PATTERN);
    await openScreen(page);
    await getButton(page, 'Retry').scrollIntoViewIfNeeded();
    await captureScreen(page, `${name}-unreadable`);

    await endFault();
    await injectStorageFault(page, 'wait', READ_PATTERN);
    await getButton(page, 'Retry').tap();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(page, `${name}-loading`);
    // Alarms and widgets read the same tables in the background, and report the injected fault.
    for (const error of consoleErrors.splice(0)) expect(error).toContain('Failed query');
  });
}

test('200-character titles, offline', async ({ openDevice }) => {
  const page = await openDevice(await createSessionWithLongTitles('todo', 'routine', 'memo'));
  await expect(getItemRow(page, LONG_TITLE)).toHaveCount(2);
  await page.context().setOffline(true);
  await openTabs(page, 'Notebook');
  await captureScreen(page, 'items/memos-offline');
  await openTabs(page, 'Plan');
  await captureScreen(page, 'items/todos-offline');
  await openTabs(page, 'Calendar');
  await captureScreen(page, 'calendar/month-offline');
  await openTabs(page, 'Routines');
  await captureScreen(page, 'routines/list-offline');

  await getItemRow(page, LONG_TITLE).tap();
  await getButton(page, 'More actions').tap();
  await captureScreen(page, 'routines/menu');
  await page.getByRole('button', { name: /^Archive/ }).tap();
  await expect(page.getByText('This routine is archived.')).toBeVisible();
  await captureScreen(page, 'routines/archived');
});

test('quick capture when the write fails', async ({ openDevice, consoleErrors }) => {
  const page = await openDevice(await createTestSession());
  await page.getByText('Nothing yet').waitFor();
  await typeQuickCapture(page, 'Buy stamps tomorrow');
  await injectStorageFault(page, 'fail', /into "?outbox/);

  await getButton(page, 'Add').tap();

  await expect(page.getByText("Couldn't save")).toBeVisible();
  await captureScreen(page, 'items/capture-unsaved');
  expect(consoleErrors.splice(0)).toHaveLength(1);
});
