import { expect, test } from '../support/fixtures';
import { createTestSession, pullEntities, pushEntities } from '../support/testApi';
import { dragByTouch, getCenter, LONG_PRESS_MS } from '../support/touch';

const DEVICE_OPTIONS = { path: '/notebook/records', time: new Date('2027-01-08T17:00:00Z') };

async function createRecordBook() {
  const session = await createTestSession();
  const [runningId, readingId] = await pushEntities(session, 'recordField', [
    { name: 'Running', kind: 'duration', order: 0 },
    { name: 'Reading', kind: 'number', unit: 'pages', order: 1 },
    { name: 'Water', kind: 'number', order: 2 },
    { name: 'Note', kind: 'text', order: 3 },
  ]);
  await pushEntities(session, 'record', [
    { date: '2022-01-05', values: { [readingId]: 7 } },
    { date: '2026-11-16', values: { [runningId]: 40, [readingId]: 12 } },
  ]);
  return session;
}

test('a long press and drag reorders a column, and the order syncs', async ({ openDevice }) => {
  const session = await createRecordBook();
  const page = await openDevice(session, { path: DEVICE_OPTIONS.path });
  const getHeader = (name: string) => page.getByRole('button', { name: `${name} column` });
  await getHeader('Running').tap({ trial: true });

  await dragByTouch(
    page,
    await getCenter(getHeader('Running')),
    await getCenter(getHeader('Water')),
    { holdMs: LONG_PRESS_MS },
  );

  await expect
    .poll(async () => {
      const fields = await pullEntities(session, 'recordField');
      return fields.sort((left, right) => left.order - right.order).map((field) => field.name);
    })
    .toEqual(['Reading', 'Water', 'Running', 'Note']);
});

test('the date column stays put while the fields scroll', async ({ openDevice }) => {
  const page = await openDevice(await createRecordBook(), DEVICE_OPTIONS);
  const start = await getCenter(page.getByRole('button', { name: 'Water, Tue, Jan 5' }));

  await dragByTouch(page, start, { x: start.x - 200, y: start.y });

  await expect(page.getByRole('button', { name: 'Note column' })).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByRole('button', { name: 'Records of Tue, Jan 5' })).toBeInViewport({
    ratio: 0.99,
  });
});

test('the table scrolls back five years with only a few weeks mounted', async ({ openDevice }) => {
  const page = await openDevice(await createRecordBook(), DEVICE_OPTIONS);
  await page.getByRole('button', { name: 'Go to date' }).tap();

  for (let yearCount = 0; yearCount < 5; yearCount++)
    await page.getByRole('button', { name: 'Previous year' }).tap();
  await page.getByRole('button', { name: /January 5/ }).tap();

  await expect(page.getByRole('button', { name: 'Reading, Wed, Jan 5, 2022: 7' })).toBeInViewport();
  expect(await page.getByRole('heading', { name: /^Week of/ }).count()).toBeLessThan(10);
});

test('a tap on one chart reads that week in the others', async ({ openDevice }) => {
  const page = await openDevice(await createRecordBook(), DEVICE_OPTIONS);
  await page.getByRole('tab', { name: 'Chart' }).tap();

  await page.getByRole('slider', { name: 'Running' }).tap({ position: { x: 20, y: 100 } });

  await expect(page.getByRole('slider', { name: 'Reading' })).toHaveAttribute(
    'aria-valuetext',
    'Week of Nov 15, 2026: 12 pages',
  );
});
