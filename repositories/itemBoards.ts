import { compareByOrder } from '@dayleaf/core';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { SheetColumn } from '@/shared/api/generated';
import type { Database } from './database';
import { boardElements, projects, sheets } from './schema/entities';
import { TRASHED_PROJECT_IDS } from './trashedContainers';

export interface ItemBoard {
  projectTitle: string;
  sortedColumns: SheetColumn[];
}

/** Returns the board that `itemId` has a card on; of several, the one opened last. */
export async function findItemBoard({ orm }: Database, itemId: string): Promise<ItemBoard | null> {
  const [row] = await orm
    .select({ projectTitle: projects.title, columns: sheets.columns })
    .from(boardElements)
    .innerJoin(sheets, eq(sheets.id, boardElements.sheetId))
    .innerJoin(projects, eq(projects.id, sheets.projectId))
    .where(
      and(
        eq(boardElements.itemId, itemId),
        isNull(boardElements.deletedAt),
        isNull(sheets.deletedAt),
        sql`${projects.id} not in ${TRASHED_PROJECT_IDS}`,
      ),
    )
    .orderBy(sql`${projects.lastOpenedAt} desc`)
    .limit(1);
  return row
    ? { projectTitle: row.projectTitle, sortedColumns: row.columns.sort(compareByOrder) }
    : null;
}
