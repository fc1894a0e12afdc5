import type { Locator, Page } from '@playwright/test';
import type { BoardElement, Session } from '@/shared/api/generated';
import { splitIntoChunks } from '@/shared/utils/collections';
import { createTestSession, pullEntities, pushEntities } from './testApi';

const PUSH_BATCH_SIZE = 500;

/** An element with a `title` is a card for a new to-do. */
type ElementSeed = Partial<BoardElement> & { title?: string };

/** Creates an account with one canvas sheet that holds `elements`, and returns the sheet's deep link. */
export async function createCanvasSheet(elements: ElementSeed[]) {
  const session = await createTestSession();
  const [projectId] = await pushEntities(session, 'project', [{ title: 'Garden' }]);
  const [sheetId] = await pushEntities(session, 'sheet', [
    { projectId, title: 'Ideas', mode: 'canvas' },
  ]);
  const rows: Partial<BoardElement>[] = [];
  for (const [order, { title, ...fields }] of elements.entries()) {
    const [itemId] = title ? await pushEntities(session, 'item', [{ type: 'todo', title }]) : [];
    rows.push({ sheetId, kind: 'card', itemId, order, ...fields });
  }
  const elementIds: string[] = [];
  for (const batch of splitIntoChunks(rows, PUSH_BATCH_SIZE))
    elementIds.push(...(await pushEntities(session, 'boardElement', batch)));
  return { session, elementIds, path: `/projects/${projectId}?sheetId=${sheetId}` };
}

export function createNoteGrid(noteCount: number): ElementSeed[] {
  const colors = ['yellow', 'pink', 'blue', 'green', 'purple', 'orange', 'yellow'];
  return Array.from({ length: noteCount }, (_, index) => ({
    kind: 'sticky',
    x: (index % 25) * 170,
    y: Math.floor(index / 25) * 160,
    w: 148,
    h: 140,
    content: { text: `Note ${index + 1}`, color: colors[index % colors.length] },
  }));
}

export async function pullElement(session: Session, elementId: string) {
  return (await pullEntities(session, 'boardElement')).find(({ id }) => id === elementId);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Waits until `locator` has stopped moving. */
export async function getSettledBox(locator: Locator) {
  await (await locator.elementHandle())!.waitForElementState('stable');
  return (await locator.boundingBox())!;
}

export async function addToBoard(page: Page, kindLabel: string) {
  await getButton(page, 'Add to board').tap();
  const menu = page.getByRole('dialog', { name: 'Add to board' });
  await menu.getByRole('button', { name: new RegExp(`^${kindLabel}`) }).tap();
  await menu.waitFor({ state: 'hidden' });
}
