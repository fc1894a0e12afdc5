import type { Page } from '@playwright/test';
import { dragByTouch, getCenter } from './touch';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getToggle(page: Page, name: string) {
  return page.getByRole('switch', { name, exact: true });
}

export function getPageText(page: Page) {
  return page.getByRole('textbox', { name: 'Page text' });
}

/** Returns a plain JPEG of the given size, encoded by the browser. */
export async function createJpeg(page: Page, width = 800, height = 600) {
  const dataUrl = await page.evaluate(
    (size) => Object.assign(document.createElement('canvas'), size).toDataURL('image/jpeg'),
    { width, height },
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

export async function insertPhoto(page: Page, buffer: Buffer) {
  await getButton(page, 'Insert photo').tap();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').tap();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export function getDrawingCanvas(page: Page) {
  return page.getByRole('img', { name: 'Drawing canvas' });
}

/** Draws a line across the canvas, `offsetY` below its centre. */
export async function drawStroke(page: Page, offsetY = 0) {
  const { x, y } = await getCenter(getDrawingCanvas(page));
  await dragByTouch(page, { x: x - 80, y: y + offsetY }, { x: x + 80, y: y + offsetY + 30 });
}
