import { groupCardsByColumn } from '@/features/kanban/utils/kanbanColumns';
import type { Database } from '@/repositories/database';
import { loadSheetContent } from '@/repositories/sheetContent';
import { createCardWithTodo } from '@/services/commands/cards';
import { createEntity, getEntity } from '@/services/commands/entities';
import { addSheet } from '@/services/commands/sheets';
import { createTestDatabase } from './createTestDatabase';

/** A project with the sheets Plan and Ideas. Plan has `titles` as cards in its first column. */
export async function seedBoard(database: Database, titles: string[], projectId?: string) {
  const project = await createEntity(database, 'project', { id: projectId, title: 'Lisbon' });
  const { id: sheetId } = await addSheet(database, { projectId: project.id, title: 'Plan' });
  const { id: otherSheetId } = await addSheet(database, { projectId: project.id, title: 'Ideas' });
  const cards = [];
  for (const title of titles) cards.push(await createCardWithTodo(database, { sheetId, title }));
  return { database, project, sheetId, otherSheetId, cards };
}

export async function createBoardFixture(titles = ['A', 'B', 'C']) {
  return seedBoard(await createTestDatabase(), titles);
}

/** Returns the card titles of each column, by column name. */
export async function loadColumnTitles(database: Database, sheetId: string) {
  const { columns } = await getEntity(database, 'sheet', sheetId);
  const { elementsById, itemsById } = await loadSheetContent(database, sheetId);
  const entries = groupCardsByColumn(columns, Object.values(elementsById), itemsById).map(
    ({ name, cards }) => [name, cards.map(({ item }) => item.title)],
  );
  return Object.fromEntries(entries);
}
