import { addToBoard, createCanvasSheet, createNoteGrid, getButton } from '../support/canvas';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { liftDrawerItem } from '../support/kanban';
import { createTestSession, pullEntities, pushEntities } from '../support/testApi';
import { getCenter, startTouch } from '../support/touch';

async function createDemoSheet(title: string) {
  const session = await createTestSession({ hasDemoContent: true });
  const sheet = (await pullEntities(session, 'sheet')).find(
    (candidate) => candidate.title === title,
  )!;
  return { session, path: `/projects/${sheet.projectId}?sheetId=${sheet.id}` };
}

test('a canvas with a mind map, a note, a table and sections', async ({ openDevice }) => {
  const { session, path } = await createDemoSheet('Ideas');
  const page = await openDevice(session, { path });
  const note = getButton(page, /^Sticky note: Tram 28/);
  await note.waitFor();
  await captureScreen(page, 'canvas/ideas', { includesOtherSizes: true });

  await note.tap();
  await captureScreen(page, 'canvas/note-selected');
  await getButton(page, 'Colour').tap();
  await captureScreen(page, 'canvas/colours');
  await page.getByRole('radio', { name: 'Blue' }).tap();
  await getButton(page, /^Put in/).tap();
  await captureScreen(page, 'canvas/containers');
  await page.getByRole('radio', { name: 'Loose on the canvas' }).tap();

  await getButton(page, 'Mind map topic: Fado night').tap();
  await getButton(page, 'Add child').tap();
  await page.getByRole('textbox', { name: 'Topic text' }).fill('Book a table');
  await captureScreen(page, 'canvas/topic-editing');
});

test('a canvas with a table, a collection and a drawing', async ({ openDevice }) => {
  const { session, path } = await createDemoSheet('Budget');
  const page = await openDevice(session, { path });
  await getButton(page, 'Drawing').locator('svg').waitFor();
  await captureScreen(page, 'canvas/budget');

  await getButton(page, /Four nights/).tap();
  await getButton(page, 'Edit').tap();
  await captureScreen(page, 'canvas/cell-editing', { includesOtherSizes: true });
  await getButton(page, 'Done editing').tap();

  const start = await getCenter(getButton(page, 'Train tickets to Sintra'));
  const touch = await startTouch(page, start);
  await touch.moveFingers([{ x: start.x + 20, y: start.y - 100 }]);
  await captureScreen(page, 'canvas/entry-dragging');
});

test('an empty canvas and new containers', async ({ openDevice }) => {
  const { session, path } = await createCanvasSheet([]);
  const page = await openDevice(session, { path });
  await page.getByText('Room to think').waitFor();
  await captureScreen(page, 'canvas/empty');

  await addToBoard(page, 'Collection');
  await getButton(page, 'Done editing').tap();
  await addToBoard(page, 'Section');
  await captureScreen(page, 'canvas/new-containers');
});

test('long text, and a drag from the drawer', async ({ openDevice }) => {
  const text = 'Everything to plant along the sunny side of the balcony '.repeat(4).slice(0, 200);
  const { session, path } = await createCanvasSheet([
    { kind: 'section', w: 340, h: 130, content: { text } },
    { kind: 'mindNode', y: 150, content: { text } },
    { title: text, y: 430, w: 200, h: 84 },
    { kind: 'sticky', x: 230, y: 150, w: 180, h: 100, content: { text } },
  ]);
  await pushEntities(session, 'item', [{ type: 'memo', title: 'Seed list' }]);
  const page = await openDevice(session, { path });
  const header = await getCenter(getButton(page, /^Section: Everything/));
  await captureScreen(page, 'canvas/long-text');

  const touch = await liftDrawerItem(page, 'Seed list');
  await touch.moveFingers([{ x: header.x, y: header.y + 60 }]);
  await page.getByTestId('drag-highlight').waitFor();
  await captureScreen(page, 'canvas/drawer-drag');
});

test('a canvas with 1,000 notes', async ({ openDevice }) => {
  const { session, path } = await createCanvasSheet(createNoteGrid(1000));
  const page = await openDevice(session, { path });
  await page.getByTestId('canvas-placeholders').waitFor();
  await captureScreen(page, 'canvas/zoomed-out');
});
