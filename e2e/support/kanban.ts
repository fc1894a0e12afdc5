import { expect, type Page } from '@playwright/test';
import type { Session } from '@/shared/api/generated';
import { pushEntities } from './testApi';
import { getCenter, startTouch } from './touch';

/** Creates a project whose one sheet has `titles` as cards in its first column. */
export async function pushKanbanBoard(
  session: Session,
  titles: string[],
  columnNames = ['Todo', 'Doing', 'Done'],
) {
  const columns = columnNames.map((name, order) => ({ id: name.toLowerCase(), name, order }));
  const [projectId] = await pushEntities(session, 'project', [{ title: 'Lisbon' }]);
  const [sheetId] = await pushEntities(session, 'sheet', [{ projectId, title: 'Plan', columns }]);
  const itemIds = await pushEntities(
    session,
    'item',
    titles.map((title) => ({ type: 'todo', title })),
  );
  await pushEntities(
    session,
    'boardElement',
    itemIds.map((itemId, order) => ({ sheetId, kind: 'card', itemId, order, y: order * 100 })),
  );
  return { path: `/projects/${projectId}`, itemIds };
}

export function getColumn(page: Page, name: string) {
  return page.getByRole('group', { name: `${name} column` });
}

export function getCard(page: Page, columnName: string, title: string) {
  return getColumn(page, columnName).getByRole('button', { name: title, exact: true });
}

/** Holds a card until it lifts. The finger stays down. */
export async function liftCard(page: Page, columnName: string, title: string) {
  const card = getCard(page, columnName, title);
  await card.tap({ trial: true });
  const start = await getCenter(card);
  const touch = await startTouch(page, start);
  await expect(page.getByTestId('lifted-card')).toBeVisible();
  return { ...touch, start };
}

/** Opens the item drawer and holds a row until it lifts. The finger stays down. */
export async function liftDrawerItem(page: Page, title: string) {
  await page.getByRole('button', { name: 'Item drawer' }).tap();
  const row = page.getByRole('dialog').getByRole('button', { name: title, exact: true });
  await row.tap({ trial: true });
  const touch = await startTouch(page, await getCenter(row));
  await expect(page.getByTestId('drawer-drag-preview')).toBeVisible();
  return touch;
}

/** Holds a card at the right edge until the column scrolls into view, then drops it there. */
export async function dragCardToColumn(
  page: Page,
  title: string,
  sourceName: string,
  targetName: string,
) {
  const { width } = page.viewportSize()!;
  const target = getColumn(page, targetName);
  const { start, moveFingers, releaseFingers } = await liftCard(page, sourceName, title);

  await moveFingers([{ x: width - 70, y: start.y }]);
  await moveFingers([{ x: width - 36, y: start.y }], 1);
  await page.waitForFunction(
    (column) => column!.getBoundingClientRect().x < innerWidth / 2,
    await target.elementHandle(),
  );
  await moveFingers([{ x: width / 2, y: start.y }], 1);
  await moveFingers(
    [{ x: Math.min(width - 70, Math.max(70, (await getCenter(target)).x)), y: start.y }],
    3,
  );
  await releaseFingers();
}
