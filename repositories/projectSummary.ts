import { and, countDistinct, eq, isNull, sql } from 'drizzle-orm';
import type { Database } from './database';
import { boardElements, items, sheets } from './schema/entities';
import { listProjectSheets } from './sheets';

const PREVIEW_TODO_COUNT = 2;

/** A to-do with cards on several sheets counts once. Archived sheets and cards do not count. */
export interface ProjectSummary {
  sheetCount: number;
  openCount: number;
  doneCount: number;
  nextTodos: { id: string; title: string }[];
}

export async function loadProjectSummary(
  database: Database,
  projectId: string,
): Promise<ProjectSummary> {
  const isProjectTodo = and(
    eq(sheets.projectId, projectId),
    isNull(sheets.deletedAt),
    isNull(sheets.archivedAt),
    eq(boardElements.sheetId, sheets.id),
    isNull(boardElements.deletedAt),
    isNull(boardElements.archivedAt),
    eq(items.id, boardElements.itemId),
    isNull(items.deletedAt),
    eq(items.type, 'todo'),
  );
  // A cross join fixes the join order. Otherwise SQLite starts from every to-do of the account.
  const [projectSheets, statusCounts, nextTodos] = await Promise.all([
    listProjectSheets(database, projectId),
    database.orm
      .select({ status: items.status, todoCount: countDistinct(items.id) })
      .from(sheets)
      .crossJoin(boardElements)
      .crossJoin(items)
      .where(isProjectTodo)
      .groupBy(items.status),
    database.orm
      .selectDistinct({ id: items.id, title: items.title })
      .from(sheets)
      .crossJoin(boardElements)
      .crossJoin(items)
      .where(and(isProjectTodo, eq(items.status, 'open')))
      .orderBy(
        sheets.order,
        sql`coalesce(${items.columnStatusId}, 'todo') <> 'todo'`,
        boardElements.order,
      )
      .limit(PREVIEW_TODO_COUNT),
  ]);
  const getCount = (status: string): number =>
    statusCounts.find((row) => row.status === status)?.todoCount ?? 0;
  return {
    sheetCount: projectSheets.filter((sheet) => sheet.archivedAt === null).length,
    openCount: getCount('open'),
    doneCount: getCount('done'),
    nextTodos,
  };
}
