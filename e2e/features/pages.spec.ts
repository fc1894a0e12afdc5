import { readFile } from 'node:fs/promises';
import { createDocument, findNodes, getPlainText } from '@dayleaf/core';
import type { Page } from '@playwright/test';
import JSZip from 'jszip';
import type { Session } from '@/shared/api/generated';
import { expect, test } from '../support/fixtures';
import {
  createJpeg,
  drawStroke,
  getButton,
  getDrawingCanvas,
  getPageText,
  getToggle,
  insertPhoto,
} from '../support/richEditor';
import { createTestSession, pullEntities, pushEntities } from '../support/testApi';
import { dragByTouch, getCenter, swipeHorizontally } from '../support/touch';

const SHELF_PATH = '/notebook/pages';
const CONTENT_TYPES: Record<string, string> = { jpg: 'image/jpeg', svg: 'image/svg+xml' };

async function openNewPage(page: Page) {
  await getButton(page, 'New page').tap();
  await getPageText(page).tap();
}

async function listServerTexts(session: Session) {
  return (await pullEntities(session, 'page')).map(({ content }) => getPlainText(content)).sort();
}

/** Inserts an Exif segment that holds `text` after the JPEG's start marker. */
function addExifSegment(jpeg: Buffer, text: string) {
  const payload = Buffer.from(`Exif\0\0${text}`);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from([0xff, 0xe1, 0, payload.length + 2]),
    payload,
    jpeg.subarray(2),
  ]);
}

function decodeImageWidth(page: Page, dataUrl: string) {
  return page.evaluate(async (src) => {
    const image = Object.assign(new Image(), { src });
    await image.decode();
    return image.naturalWidth;
  }, dataUrl);
}

test('going back straight after typing keeps every character and its format', async ({
  openDevice,
}) => {
  const page = await openDevice(await createTestSession(), { path: SHELF_PATH });
  await openNewPage(page);
  await getToggle(page, 'Checklist').tap();
  await expect(getPageText(page)).toBeFocused();

  await page.keyboard.type('Down to the last letter');
  await getButton(page, 'Back').tap();

  await page.getByRole('button', { name: 'Down to the last letter' }).tap();
  await expect(page.getByRole('checkbox', { name: 'Down to the last letter' })).toBeVisible();
});

test('a sync during composition interrupts nothing, and both texts survive', async ({
  openDevice,
}) => {
  const session = await createTestSession();
  const [id] = await pushEntities(session, 'page', [{ content: createDocument('Trip ') }]);
  const page = await openDevice(session, { path: `/pages/${id}` });
  const devTools = await page.context().newCDPSession(page);
  await getPageText(page).tap();
  await devTools.send('Input.imeSetComposition', {
    text: '여',
    selectionStart: 1,
    selectionEnd: 1,
  });

  const remotePull = page.waitForResponse(
    async (response) =>
      response.url().includes('/sync/pull') && (await response.text()).includes('Remote'),
  );
  await pushEntities(session, 'page', [{ id, content: createDocument('Remote') }]);
  await remotePull;
  await devTools.send('Input.imeSetComposition', {
    text: '여해',
    selectionStart: 2,
    selectionEnd: 2,
  });
  await devTools.send('Input.insertText', { text: '여행' });

  await expect(getPageText(page)).toHaveText('Trip 여행');
  await expect
    .poll(() => listServerTexts(session))
    .toEqual(expect.arrayContaining(['Remote', 'Trip 여행']));
});

test('an edit keeps the text of nodes and marks that the editor lacks', async ({ openDevice }) => {
  const session = await createTestSession();
  const text = { type: 'text', text: 'From a newer version', marks: [{ type: 'highlight' }] };
  const content = { type: 'doc', content: [{ type: 'callout', content: [text] }] };
  const [id] = await pushEntities(session, 'page', [{ content }]);
  const page = await openDevice(session, { path: `/pages/${id}` });

  await getPageText(page).tap();
  await page.keyboard.type('!');

  await expect.poll(() => listServerTexts(session)).toEqual(['From a newer version!']);
});

test('a photo added offline appears on a second device, resized and without metadata', async ({
  openDevice,
}) => {
  const session = await createTestSession();
  const page = await openDevice(session, { path: SHELF_PATH });
  await openNewPage(page);
  await page.context().setOffline(true);
  await insertPhoto(page, addExifSegment(await createJpeg(page, 3000, 1500), 'GPSLatitude'));
  await expect(getButton(page, 'Photo').locator('img')).toBeVisible();
  const secondPage = await openDevice(session, { path: SHELF_PATH });

  await page.context().setOffline(false);

  await secondPage.getByRole('button', { name: 'Untitled' }).tap();
  const image = getButton(secondPage, 'Photo').locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 2048);
  const [, base64] = (await image.getAttribute('src'))!.split(',');
  expect(Buffer.from(base64, 'base64').includes('GPSLatitude')).toBe(false);
});

test('dragging its handle resizes a photo', async ({ openDevice }) => {
  const session = await createTestSession();
  const page = await openDevice(session, { path: SHELF_PATH });
  await openNewPage(page);
  await insertPhoto(page, await createJpeg(page));
  await getButton(page, 'Photo').tap();
  const { width } = (await getButton(page, 'Photo').boundingBox())!;
  const handleCenter = await getCenter(page.getByTitle('Drag to resize'));

  await dragByTouch(page, handleCenter, { ...handleCenter, x: handleCenter.x - width / 4 });

  await expect
    .poll(async () =>
      (await pullEntities(session, 'page')).flatMap(({ content }) => findNodes(content, ['photo'])),
    )
    .toMatchObject([{ attrs: { widthRatio: 0.5 } }]);
});

test('a second finger zooms the drawing and leaves no stroke', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession(), { path: SHELF_PATH });
  await openNewPage(page);
  await getButton(page, 'Insert drawing').tap();
  await page.getByRole('radio', { name: 'Blue' }).tap();
  await drawStroke(page, -150);
  const { x, y } = await getCenter(getDrawingCanvas(page));
  const devTools = await page.context().newCDPSession(page);
  const dispatchTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', offsets: number[]) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: x + offset, y })),
    });

  await dispatchTouch('touchStart', [-10]);
  await dispatchTouch('touchMove', [-40]);
  await dispatchTouch('touchStart', [-40, 40]);
  await dispatchTouch('touchMove', [-80, 80]);
  await dispatchTouch('touchEnd', []);

  await expect(page.getByText('200%')).toBeVisible();
  await expect(getDrawingCanvas(page).locator('path')).toHaveCount(1);
});

test('every image that an export links to decodes', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }), {
    path: SHELF_PATH,
  });
  await getButton(page, 'Shelf options').tap();
  await page.getByRole('button', { name: 'Select pages' }).tap();
  await getButton(page, 'Select all').tap();

  const download = page.waitForEvent('download');
  await getButton(page, 'Export selected pages').tap();

  const archive = await JSZip.loadAsync(await readFile(await (await download).path()));
  const markdownTexts = await Promise.all(archive.file(/\.md$/).map((file) => file.async('text')));
  const links = [...markdownTexts.join('').matchAll(/!\[\w+\]\((.+\.(\w+))\)/g)];
  expect(new Set(links.map(([, , extension]) => extension))).toEqual(new Set(['jpg', 'svg']));
  for (const [, path, extension] of links) {
    const dataUrl = `data:${CONTENT_TYPES[extension]};base64,${await archive.file(path)!.async('base64')}`;
    expect(await decodeImageWidth(page, dataUrl), path).toBeGreaterThan(0);
  }
});

test('a swipe turns to the next page on the shelf', async ({ openDevice }) => {
  const session = await createTestSession();
  await pushEntities(session, 'page', [
    { title: 'Newer', createdAt: '2026-05-02T10:00:00.000Z' },
    { title: 'Older', createdAt: '2026-05-01T10:00:00.000Z' },
  ]);
  const page = await openDevice(session, { path: SHELF_PATH });
  await getButton(page, 'Shelf options').tap();
  await page.getByRole('radio', { name: 'One at a time' }).tap();
  await expect(page.getByText('1 of 2')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await swipeHorizontally(page.getByRole('button', { name: 'Newer' }), -280);

  await expect(page.getByText('2 of 2')).toBeVisible();
});

test('an edit that would pass 1 MB is refused with a message', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession(), { path: SHELF_PATH });
  await openNewPage(page);
  await page.keyboard.type('Kept');

  await getPageText(page).evaluate((editor) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', `${'word '.repeat(220)}\n`.repeat(1000));
    editor.dispatchEvent(new ClipboardEvent('paste', { clipboardData, cancelable: true }));
  });

  await expect(page.getByText('over 1 MB')).toBeVisible();
  await expect(getPageText(page)).toHaveText('Kept');
});
