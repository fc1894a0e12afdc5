import { getDayCloseId, getRoutineLogId } from '@dayleaf/core';
import type { Database } from '@/repositories/database';
import { getReplacementIds } from '@/repositories/purgedIds';
import type { RestoredRow } from '@/services/commands/restore';
import type { EntityType } from '@/shared/api/entities';

/** In JSON, a whole string or key that is a UUID: a row's own id, or any reference to another row. */
const QUOTED_ID = /"([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})"/g;

async function replacePurgedIds(database: Database, rows: RestoredRow[]): Promise<RestoredRow[]> {
  const json = JSON.stringify(rows);
  const ids = Array.from(json.matchAll(QUOTED_ID), ([, id = '']) => id);
  const replacementIds = await getReplacementIds(database, ids);
  if (replacementIds.size === 0) return rows;
  return JSON.parse(
    json.replace(QUOTED_ID, (_match, id: string) => `"${replacementIds.get(id) ?? id}"`),
  );
}

function adaptRow(accountId: string, entityType: EntityType, row: RestoredRow): RestoredRow {
  switch (entityType) {
    case 'dayClose':
      return { ...row, id: getDayCloseId(accountId, String(row.date)) };
    case 'routineLog':
      return { ...row, id: getRoutineLogId(String(row.itemId), String(row.date)) };
    case 'companionPermissions':
      return { ...row, id: accountId };
    // No job stands behind a restored request, so an unfinished one would wait forever.
    case 'companionRequest':
      return row.state === 'done' ? row : { ...row, state: 'failed' };
    case 'retrospective':
      return row.status === 'pending' ? { ...row, status: 'failed' } : row;
    default:
      return row;
  }
}

/**
 * Returns `rows` with the ids that they have in this account. An id depends on nothing but its row
 * and the account's tombstones, so the parts of a backup agree in whatever order they are restored.
 */
export async function adaptRows(
  database: Database,
  entityType: EntityType,
  rows: RestoredRow[],
): Promise<RestoredRow[]> {
  const adaptedRows = (await replacePurgedIds(database, rows)).map((row) =>
    adaptRow(database.accountId, entityType, row),
  );
  // An id that adaptRow has just derived may have been purged too.
  const usableRows = await replacePurgedIds(database, adaptedRows);
  return [...new Map(usableRows.map((row) => [row.id, row])).values()];
}
