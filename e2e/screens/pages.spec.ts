import { randomUUID } from 'node:crypto';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  drawStroke,
  getButton,
  getDrawingCanvas,
  getPageText,
  getToggle,
} from '../support/richEditor';
import { createTestSession, pushEntities } from '../support/testApi';
import { pressAndHold } from '../support/touch';

const SHELF_PATH = '/notebook/pages';

test('shelf views', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }), {
    path: SHELF_PATH,
  });
  const firstEntry = page.getByRole('button', { name: 'The ridge walk' });
  await expect(firstEntry.locator('img')).toBeVisible();
  await captureScreen(page, 'pages/grid', { includesOtherSizes: true });

  await pressAndHold(firstEntry);
  await expect(page.getByText('1 selected')).toBeVisible();
  await captureScreen(page, 'pages/selection');
  await getButton(page, 'Stop selecting').tap();

  await getButton(page, 'Shelf options').tap();
  await captureScreen(page, 'pages/shelf-options');
  await page.getByRole('radio', { name: 'List' }).tap();
  await captureScreen(page, 'pages/list');

  await getButton(page, 'Shelf options').tap();
  await page.getByRole('radio', { name: 'One at a time' }).tap();
  await captureScreen(page, 'pages/single', { includesOtherSizes: true });
});

test('page editor', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }), {
    path: SHELF_PATH,
  });
  await page.getByRole('button', { name: 'A note for this year' }).tap();
  await expect(getPageText(page)).toContainText('fewer plans');
  await captureScreen(page, 'pages/editor', { includesOtherSizes: true });

  await getButton(page, 'Theme').tap();
  await page.getByRole('radio', { name: 'Night' }).tap();
  await captureScreen(page, 'pages/themes');
  await getButton(page, 'Done').tap();

  await getToggle(page, 'Text style').tap();
  await captureScreen(page, 'pages/text-style');

  await getButton(page, 'Link').tap();
  await page.getByRole('textbox', { name: 'Address' }).fill('not a link');
  await getButton(page, 'Save link').tap();
  await captureScreen(page, 'pages/link-error');
});

test('photos', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }), {
    path: SHELF_PATH,
  });
  await page.getByRole('button', { name: 'The ridge walk' }).tap();
  await getButton(page, 'Photo').locator('img').tap();
  await captureScreen(page, 'pages/photo-controls');

  await getButton(page, 'View').tap();
  await captureScreen(page, 'pages/photo-viewer');
  await getButton(page, 'Close photo').tap();

  await getButton(page, 'Insert photo').tap();
  await captureScreen(page, 'pages/photo-source');
});

test('drawing', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }), {
    path: SHELF_PATH,
  });
  await page.getByRole('button', { name: 'Balcony plan' }).tap();
  await getButton(page, 'Insert drawing').tap();
  await captureScreen(page, 'pages/drawing-empty');
  await getButton(page, 'Close').tap();

  await getButton(page, 'Drawing').tap();
  await captureScreen(page, 'pages/drawing-controls');
  await getButton(page, 'Edit').tap();
  await expect(getDrawingCanvas(page)).toBeVisible();
  await captureScreen(page, 'pages/drawing', { includesOtherSizes: true });

  await drawStroke(page);
  await getButton(page, 'Close').tap();
  await captureScreen(page, 'pages/drawing-discard');
});

test('empty shelf, new page and missing page', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession(), { path: SHELF_PATH });
  await expect(page.getByText('Your shelf is empty')).toBeVisible();
  await captureScreen(page, 'pages/empty');

  await getButton(page, 'Write your first page').tap();
  await getPageText(page).tap();
  await captureScreen(page, 'pages/new');

  await page.goto(`/pages/${randomUUID()}`);
  await expect(page.getByText("This page isn't in your notebook")).toBeVisible();
  await captureScreen(page, 'pages/missing');
});

test('a photo that is not downloaded', async ({ openDevice }) => {
  const session = await createTestSession();
  const photo = { type: 'photo', attrs: { attachmentId: randomUUID(), aspectRatio: 1.5 } };
  const title = 'A very long title that wraps over several lines of the page';
  await pushEntities(session, 'page', [
    { title, themeId: 'linen', content: { type: 'doc', content: [photo] } },
  ]);
  const page = await openDevice(session, { path: SHELF_PATH });
  await page.getByRole('button', { name: title }).tap();
  await expect(getPageText(page)).toContainText('Not downloaded yet');
  await getButton(page, 'Page menu').tap();
  await captureScreen(page, 'pages/menu');

  await page.getByRole('button', { name: 'Export' }).tap();
  await expect(page.getByText("1 picture couldn't be downloaded")).toBeVisible();
  await captureScreen(page, 'pages/export-incomplete');
});
