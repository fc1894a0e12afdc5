import {
  addToBoard,
  createCanvasSheet,
  createNoteGrid,
  getButton,
  getSettledBox,
  pullElement,
} from '../support/canvas';
import { expect, test } from '../support/fixtures';
import { pullEntities, pushEntities } from '../support/testApi';
import { dragByTouch, getCenter, pressAndHold, startTouch } from '../support/touch';

function createNote(text: string, x = 0, y = 0) {
  return { kind: 'sticky' as const, x, y, w: 120, h: 100, content: { text } };
}

test('a drag moves a note to the finger, although another device moves it meanwhile', async ({
  openDevice,
}) => {
  const { session, path, elementIds } = await createCanvasSheet([createNote('Tulips')]);
  const page = await openDevice(session, { path });
  const start = await getCenter(getButton(page, /Tulips/));

  const touch = await startTouch(page, start);
  await touch.moveFingers([{ x: start.x, y: start.y + 60 }]);
  const pull = page.waitForResponse(/sync\/pull/);
  await pushEntities(session, 'boardElement', [{ id: elementIds[0], x: -500 }]);
  await pull;
  await touch.moveFingers([{ x: start.x + 50, y: start.y + 200 }]);
  await touch.releaseFingers();

  await expect.poll(() => pullElement(session, elementIds[0])).toMatchObject({ x: 50, y: 200 });
});

test('dragging the handle resizes a note', async ({ openDevice }) => {
  const { session, path, elementIds } = await createCanvasSheet([createNote('Tulips')]);
  const page = await openDevice(session, { path });
  await getButton(page, /Tulips/).tap();

  const handle = await getCenter(page.getByTestId('resize-handle'));
  await dragByTouch(page, handle, { x: handle.x + 60, y: handle.y + 80 });

  await expect
    .poll(() => pullElement(session, elementIds[0]))
    .toMatchObject({ x: 0, y: 0, w: 180, h: 180 });
});

test('a pinch zooms around the point between the fingers', async ({ openDevice }) => {
  const { session, path } = await createCanvasSheet([createNote('Tulips')]);
  const page = await openDevice(session, { path });
  const note = getButton(page, /Tulips/);
  const { x, y } = await getCenter(note);

  const touch = await startTouch(page, { x: x - 50, y }, { x: x + 50, y });
  await touch.moveFingers([
    { x: x - 120, y },
    { x: x + 120, y },
  ]);
  await touch.releaseFingers();

  expect((await getSettledBox(note)).width).toBeGreaterThan(160);
  expect((await getCenter(note)).y).toBeCloseTo(y, -1);
});

test('a marquee selects the notes that it touches', async ({ openDevice }) => {
  const notes = [createNote('Tulips'), createNote('Roses', 140), createNote('Ferns', 0, 260)];
  const { session, path } = await createCanvasSheet(notes);
  const page = await openDevice(session, { path });
  await getButton(page, 'Select').tap();

  const end = await getCenter(getButton(page, /Tulips/));
  await dragByTouch(page, { x: end.x + 180, y: end.y + 120 }, end);

  await expect(getButton(page, /^Sticky note.*selected$/)).toHaveText(['Tulips', 'Roses']);
});

for (const container of [
  { kind: 'section', h: 200 },
  { kind: 'collection', h: 92 },
] as const) {
  test(`a card dropped on a ${container.kind} joins it`, async ({ openDevice }) => {
    const { session, path, elementIds } = await createCanvasSheet([
      { title: 'Order seeds' },
      { ...container, y: 160, w: 300, content: { text: 'Spring' } },
    ]);
    const page = await openDevice(session, { path });

    const header = await getCenter(getButton(page, /Spring, 0/));
    await dragByTouch(page, await getCenter(getButton(page, 'Order seeds')), {
      x: header.x,
      y: header.y + 50,
    });

    await expect
      .poll(() => pullElement(session, elementIds[0]))
      .toMatchObject({ parentId: elementIds[1] });
  });
}

test('holding a note at the edge carries it past the screen', async ({ openDevice }) => {
  const { session, path, elementIds } = await createCanvasSheet([
    createNote('Tulips'),
    createNote('Roses', 0, 200),
  ]);
  const page = await openDevice(session, { path });
  const start = await getCenter(getButton(page, /Tulips/));

  const touch = await startTouch(page, start);
  await touch.moveFingers([{ x: 385, y: start.y }]);
  await getButton(page, /Roses/).waitFor({ state: 'detached' });
  await touch.releaseFingers();

  await expect
    .poll(async () => (await pullElement(session, elementIds[0]))?.x)
    .toBeGreaterThan(500);
});

test('a long press opens the menu of a note', async ({ openDevice }) => {
  const { session, path } = await createCanvasSheet([createNote('Tulips')]);
  const page = await openDevice(session, { path });

  await pressAndHold(getButton(page, /Tulips/));

  await expect(page.getByRole('dialog').getByRole('button', { name: 'Duplicate' })).toBeVisible();
});

test('typing goes on from cell to cell, by Return or by a tap', async ({ openDevice }) => {
  const { session, path } = await createCanvasSheet([]);
  const page = await openDevice(session, { path });
  await addToBoard(page, 'Table');

  await expect(page.getByRole('textbox', { name: 'Row 1, column 1' })).toBeFocused();
  await page.keyboard.type('Plant\nPrice');
  await getButton(page, /^Row 3, column 1/).tap();
  await expect(page.getByRole('textbox', { name: 'Row 3, column 1' })).toBeFocused();
  await page.keyboard.type('Basil');
  await getButton(page, 'Done editing').tap();

  await expect
    .poll(async () => (await pullEntities(session, 'boardElement'))[0]?.content.rows)
    .toEqual([
      ['Plant', 'Price'],
      ['', ''],
      ['Basil', ''],
    ]);
});

test('of 1,000 notes, only those near the viewport are mounted', async ({ openDevice }) => {
  const { session, path } = await createCanvasSheet(createNoteGrid(1000));
  const page = await openDevice(session, { path });
  await getButton(page, 'Find').tap();

  await page.keyboard.type('Note 512');

  await expect(getButton(page, 'Sticky note: Note 512')).toBeInViewport();
  await expect.poll(() => page.getByTestId('canvas-element').count()).toBeLessThan(80);
});
