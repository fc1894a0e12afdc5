import { addToBoard, createCanvasSheet, createNoteGrid, getButton } from '../support/canvas';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { createTestSession, pullEntities } from '../support/testApi';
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

test('a canvas with 1,000 notes', async ({ openDevice }) => {
  const { session, path } = await createCanvasSheet(createNoteGrid(1000));
  const page = await openDevice(session, { path });
  await page.getByTestId('canvas-placeholders').waitFor();
  await captureScreen(page, 'canvas/zoomed-out');
});
