import type { Page } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getCard, liftCard, liftDrawerItem, pushKanbanBoard } from '../support/kanban';
import { injectStorageFault } from '../support/storageFaults';
import { createTestSession, pullEntities, pushEntities } from '../support/testApi';

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).tap();
}

async function closeSheet(page: Page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function openDemoBoard(page: Page) {
  await tapButton(page, /^Continue Lisbon/);
  await expect(getCard(page, 'Todo', 'Renew passport')).toBeVisible();
}

test('projects and folders', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }), {
    path: '/projects',
  });
  await expect(page.getByText('New shoes')).toBeVisible();
  await captureScreen(page, 'projects/projects', { includesOtherSizes: true });

  await tapButton(page, 'Options for Portfolio');
  await captureScreen(page, 'projects/menu');
  await tapButton(page, 'Move to folder');
  await captureScreen(page, 'projects/move');
  await closeSheet(page);

  await tapButton(page, /^Home and family/);
  await captureScreen(page, 'projects/folder');
  await tapButton(page, 'Back');
  await tapButton(page, /^Archived/);
  await captureScreen(page, 'projects/archived');
});

test('a first project', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession(), { path: '/projects' });
  await expect(page.getByText('No projects yet')).toBeVisible();
  await captureScreen(page, 'projects/empty');

  await tapButton(page, 'New project');
  await tapButton(page, 'Create project');
  await captureScreen(page, 'projects/new-error', { includesOtherSizes: true });
  await page.getByLabel('Title').fill('Kitchen refresh');
  await tapButton(page, 'Create project');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await captureScreen(page, 'boards/kanban-empty');

  await tapButton(page, 'Add card to Todo');
  await page.getByLabel('Card title').fill('Order tile samples');
  await page.keyboard.press('Enter');
  await captureScreen(page, 'boards/add-card');

  await page.getByRole('tab', { name: 'Plan' }).tap();
  await captureScreen(page, 'boards/sheet-menu');
  await tapButton(page, 'Archive sheet');
  await expect(page.getByText('No sheets here')).toBeVisible();
  await captureScreen(page, 'boards/no-sheets');

  await page.goto('/projects/missing');
  await expect(page.getByText("This project isn't here")).toBeVisible();
  await captureScreen(page, 'boards/missing');
});

test('Kanban, a drag and selection', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }));
  await expect(page.getByRole('progressbar', { name: 'To-dos done' })).toBeVisible();
  await captureScreen(page, 'projects/hero');
  await openDemoBoard(page);
  await captureScreen(page, 'boards/kanban', { includesOtherSizes: true });

  const drag = await liftCard(page, 'Todo', 'Train tickets to Sintra');
  await drag.moveFingers([{ x: drag.start.x + 80, y: drag.start.y + 85 }]);
  await captureScreen(page, 'boards/drag');
  await drag.releaseFingers();
  await expect(page.getByTestId('lifted-card')).toBeHidden();

  await (await liftCard(page, 'Todo', 'Renew passport')).releaseFingers();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'boards/card-menu');
  await tapButton(page, 'Select more');
  await page.getByRole('checkbox', { name: 'Travel insurance' }).tap();
  await captureScreen(page, 'boards/selection');
  await tapButton(page, 'Move to');
  await captureScreen(page, 'boards/move-to');
});

test('find, filter and sort', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }));
  await openDemoBoard(page);

  await tapButton(page, 'Find');
  await page.getByLabel('Find on this sheet').fill('tra');
  await captureScreen(page, 'boards/find');
  await page.getByLabel('Find on this sheet').fill('ferry');
  await captureScreen(page, 'boards/find-no-results');
  await tapButton(page, 'Close Find');

  await tapButton(page, 'Filter');
  await page.getByRole('checkbox', { name: 'Memos' }).tap();
  await captureScreen(page, 'boards/filter');
  await tapButton(page, 'Show board');
  await captureScreen(page, 'boards/filter-no-results');
  await tapButton(page, 'Sort');
  await captureScreen(page, 'boards/sort');
});

test('the drawer and menus', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }));
  await openDemoBoard(page);

  await tapButton(page, 'Item drawer');
  await expect(page.getByRole('dialog').getByRole('button').nth(1)).toBeVisible();
  await captureScreen(page, 'boards/drawer', { includesOtherSizes: true });
  await page.getByLabel('Search your items').fill('zeppelin');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'boards/drawer-no-results');
  await tapButton(page, 'Close the drawer');

  await tapButton(page, 'Options for Todo');
  await captureScreen(page, 'boards/column-menu');
  await closeSheet(page);
  await page.getByRole('tab', { name: 'Canvas' }).tap();
  await tapButton(page, 'Add to board');
  await captureScreen(page, 'boards/add-menu');
  await closeSheet(page);
  await tapButton(page, 'Project options');
  await tapButton(page, 'Keyboard shortcuts');
  await captureScreen(page, 'boards/shortcuts');
});

test('200-character titles, offline', async ({ openDevice }) => {
  const title = 'Everything to arrange before the long trip along the coast '
    .repeat(4)
    .slice(0, 200);
  const columnName = 'Waiting for an answer from the landlord';
  const session = await createTestSession();
  await pushKanbanBoard(session, [title], [columnName, 'Done']);
  for (const entityType of ['project', 'sheet'] as const) {
    const [{ id }] = await pullEntities(session, entityType);
    await pushEntities(session, entityType, [{ id, title }]);
  }
  await pushEntities(session, 'folder', [{ name: title }]);
  await pushEntities(session, 'item', [{ type: 'memo', title: 'Packing list' }]);
  const page = await openDevice(session, { path: '/projects' });
  await expect(page.getByText('1 sheet · 1 open')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'projects/long-titles-offline', { includesOtherSizes: true });

  await tapButton(page, /1 open$/);
  await expect(getCard(page, columnName, title)).toBeVisible();
  await captureScreen(page, 'boards/long-titles-offline', { includesOtherSizes: true });

  const touch = await liftDrawerItem(page, 'Packing list');
  await touch.moveFingers([{ x: 190, y: 310 }]);
  await captureScreen(page, 'boards/drawer-drag');
});

test('loading and read errors', async ({ openDevice }) => {
  const session = await createTestSession();
  await pushKanbanBoard(session, ['Renew passport']);
  const page = await openDevice(session, { path: '/projects' });
  await expect(page.getByText('1 sheet · 1 open')).toBeVisible();
  const sheetContentQuery = /json_array_length/;

  const endFailure = await injectStorageFault(page, 'fail', sheetContentQuery);
  await tapButton(page, /1 open$/);
  await expect(page.getByText("Couldn't open this")).toBeVisible();
  await captureScreen(page, 'boards/error');
  await endFailure();

  const endWait = await injectStorageFault(page, 'wait', sheetContentQuery);
  await tapButton(page, 'Retry');
  await captureScreen(page, 'boards/loading');
  await endWait();
  await expect(getCard(page, 'Todo', 'Renew passport')).toBeVisible();
});
