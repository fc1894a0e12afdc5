import { deriveId } from '@dayleaf/core';
import type { Database } from './database';
import { tombstones } from './schema/local';
import { selectRows } from './tableRows';

/**
 * Returns a usable id for each of `ids` that was purged, and so can never be created again. The
 * replacement is derived, so every device, backup part and repeated import arrives at the same one.
 */
export async function getReplacementIds(
  database: Database,
  ids: string[],
): Promise<Map<string, string>> {
  const rows = ids.length > 0 ? await selectRows(database, tombstones, 'entityId', ids) : [];
  if (rows.length === 0) return new Map();
  const successorIds = new Map(
    rows.map(({ entityId }) => [entityId, deriveId(entityId, 'successor')]),
  );
  const laterIds = await getReplacementIds(database, [...successorIds.values()]);
  return new Map(
    Array.from(successorIds, ([id, successorId]) => [id, laterIds.get(successorId) ?? successorId]),
  );
}
