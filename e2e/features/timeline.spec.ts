import { expect, test } from '../support/fixtures';
import { createTestSession, pushEntities } from '../support/testApi';
import { dragByTouch, getCenter } from '../support/touch';

test('Fit to pins brings a pin back after the map is panned', async ({ openDevice }) => {
  const session = await createTestSession();
  await pushEntities(session, 'item', [
    { type: 'event', title: 'Tarts', place: { lat: 38.71, lng: -9.14, label: 'Lisbon' } },
  ]);
  const page = await openDevice(session, { path: '/notebook/timeline' });
  await page.getByRole('button', { name: 'Show map' }).tap();
  const pin = page.getByRole('button', { name: 'Pin, Tarts, Lisbon' });
  const getPinX = async () => (await getCenter(pin)).x;
  await expect(page.getByRole('radio', { name: 'All' })).toBeVisible();
  const { x, y } = await getCenter(pin);
  await dragByTouch(page, { x, y: y + 50 }, { x: x + 100, y: y + 50 });
  await expect.poll(getPinX).toBeGreaterThan(x + 50);

  await page.getByRole('button', { name: 'Fit to pins' }).tap();

  await expect.poll(getPinX).toBeCloseTo(x, 0);
});
