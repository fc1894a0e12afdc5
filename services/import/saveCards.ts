import { deriveId, MAX_SHEET_ELEMENT_COUNT } from '@dayleaf/core';
import type { Database } from '@/repositories/database';
import { findEntity, findPurgedIds } from '@/repositories/entities';
import { listSheetElements } from '@/repositories/sheetContent';
import { createEntities, createEntity, type NewEntity } from '@/services/commands/entities';
import { findExistingIds } from './importIds';
import type { ImportedProject } from './types';

/** On the canvas, imported cards form a grid below whatever the sheet already holds. */
const GRID = { columnCount: 4, cellWidth: 196, cellHeight: 100 };

interface OpenSheet {
  id: string;
  index: number;
  capacity: number;
  addedCount: number;
  firstOrder: number;
  top: number;
}

/** Returns the project's first imported sheet from `index` on that has room, creating it if need be. */
async function openSheet(
  database: Database,
  projectId: string,
  project: ImportedProject,
  index: number,
): Promise<OpenSheet> {
  const id = deriveId(projectId, `sheet:${index}`);
  const sheet = await findEntity(database, 'sheet', id);
  const elements = await listSheetElements(database, id);
  const capacity = MAX_SHEET_ELEMENT_COUNT - elements.length;
  if (capacity <= 0 || sheet?.deletedAt || (await findPurgedIds(database, 'sheet', [id])).has(id))
    return openSheet(database, projectId, project, index + 1);

  if (!sheet) {
    const title = index === 0 ? 'Board' : `Board ${index + 1}`;
    await createEntity(database, 'sheet', {
      id,
      projectId,
      title,
      order: index,
      columns: project.columns,
    });
  }
  const top = elements.reduce((bottom, { y, h }) => Math.max(bottom, y + h + GRID.cellHeight), 0);
  return {
    id,
    index,
    capacity,
    addedCount: 0,
    firstOrder: (elements.at(-1)?.order ?? -1) + 1,
    top,
  };
}

function getNextPosition({
  id,
  addedCount,
  firstOrder,
  top,
}: OpenSheet): NewEntity<'boardElement'> {
  return {
    sheetId: id,
    kind: 'card',
    order: firstOrder + addedCount,
    x: (addedCount % GRID.columnCount) * GRID.cellWidth,
    y: top + Math.floor(addedCount / GRID.columnCount) * GRID.cellHeight,
  };
}

export interface CardWriter {
  createFirstSheet(database: Database): Promise<void>;
  /** Adds a card for each item that never had one in the project. A full sheet continues on a new one. */
  addCards(database: Database, itemIds: string[]): Promise<void>;
}

export function createCardWriter(projectId: string, project: ImportedProject): CardWriter {
  let sheet: OpenSheet | undefined;

  return {
    async createFirstSheet(database) {
      sheet = await openSheet(database, projectId, project, 0);
    },

    async addCards(database, itemIds) {
      const cards = itemIds.map((itemId) => ({ id: deriveId(projectId, itemId), itemId }));
      const cardIds = cards.map(({ id }) => id);
      const existingIds = await findExistingIds(database, 'boardElement', cardIds);
      const purgedIds = await findPurgedIds(database, 'boardElement', cardIds);
      const newCards: NewEntity<'boardElement'>[] = [];
      for (const card of cards.filter(({ id }) => !existingIds.has(id) && !purgedIds.has(id))) {
        if (!sheet || sheet.addedCount === sheet.capacity)
          sheet = await openSheet(database, projectId, project, sheet ? sheet.index + 1 : 0);
        newCards.push({ ...card, ...getNextPosition(sheet) });
        sheet.addedCount += 1;
      }
      await createEntities(database, 'boardElement', newCards);
    },
  };
}
