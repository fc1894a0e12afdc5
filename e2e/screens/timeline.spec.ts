import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { createTestSession } from '../support/testApi';
import { pressAndHold } from '../support/touch';

const path = '/notebook/timeline';

test('timeline list', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }), { path });
  await expect(page.getByRole('radio', { name: '#travel' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'View photo 2 of 2' }).first().locator('img'),
  ).toBeVisible();
  await captureScreen(page, 'timeline/list', { includesOtherSizes: true });

  await page.getByRole('button', { name: 'Find events' }).tap();
  await page.getByRole('textbox', { name: 'Find events' }).fill('volcano');
  await expect(page.getByText('No events match')).toBeVisible();
  await captureScreen(page, 'timeline/no-results');

  await page.getByRole('textbox', { name: 'Find events' }).fill('lisbon');
  await expect(page.getByText('Coffee by the river')).toBeVisible();
  await captureScreen(page, 'timeline/search');

  await pressAndHold(page.getByText('Coffee by the river'));
  await expect(page.getByRole('button', { name: 'Open in Maps' })).toBeVisible();
  await captureScreen(page, 'timeline/event-menu');
});

test('timeline map', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession({ hasDemoContent: true }), { path });
  await page.getByRole('radio', { name: '#travel' }).tap();
  await page.getByRole('button', { name: 'Show map' }).tap();
  const lisbonPin = page.getByRole('button', { name: 'Pin, 3 events, Lisbon' });
  await expect(lisbonPin).toBeVisible();
  await captureScreen(page, 'timeline/map', { includesOtherSizes: true });

  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'All' }).tap();
  await page.getByRole('button', { name: 'Expand map' }).tap();
  await captureScreen(page, 'timeline/map-expanded-offline');

  await lisbonPin.tap();
  await expect(page.getByRole('dialog', { name: 'Lisbon' })).toBeVisible();
  await captureScreen(page, 'timeline/pin-events');
});

test('empty timeline', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession(), { path });
  await expect(page.getByText('Your timeline starts here')).toBeVisible();
  await captureScreen(page, 'timeline/empty');

  await page.getByRole('button', { name: 'Show map' }).tap();
  await expect(page.getByText('No places to show')).toBeVisible();
  await captureScreen(page, 'timeline/map-empty');
});

test('place sheet', async ({ openDevice }) => {
  const page = await openDevice(await createTestSession(), { path });
  await page.getByRole('button', { name: 'Add an event' }).tap();
  await page.getByRole('button', { name: /^Place/ }).tap();
  await captureScreen(page, 'timeline/place-empty');

  await page.getByRole('textbox', { name: 'Place name' }).fill('Tokyo');
  await page.getByRole('textbox', { name: 'Coordinates' }).fill('139.69, 35.68');
  await page.getByRole('button', { name: 'Save place' }).tap();
  await expect(page.getByText('Latitude must be between')).toBeVisible();
  await captureScreen(page, 'timeline/place-error');

  await page.getByRole('textbox', { name: 'Coordinates' }).fill('35.68, 139.69');
  await page.getByRole('button', { name: 'Save place' }).tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('button', { name: 'Place, Tokyo' }).tap();
  await expect(page.getByText('35.68° N, 139.69° E')).toBeVisible();
  await captureScreen(page, 'timeline/place');
});
