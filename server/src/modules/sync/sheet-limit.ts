import { MAX_SHEET_ELEMENT_COUNT } from '@dayleaf/core';
import { and, count, eq, inArray, isNull, notInArray } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import { boardElements } from '../../db/tables/entities';
import type { Mutation } from './schemas';

/** Returns those of `mutations` that would put more than MAX_SHEET_ELEMENT_COUNT elements on a sheet. */
export async function findMutationsOverSheetLimit(
  executor: Executor,
  ownerId: string,
  mutations: Mutation[],
): Promise<Mutation[]> {
  const getSheetId = (mutation: Mutation): string => String(mutation.changedFields?.sheetId);
  const insertions = mutations.filter(
    ({ entityType, changedFields }) =>
      entityType === 'boardElement' && changedFields?.sheetId && !changedFields.deletedAt,
  );
  if (insertions.length === 0) return [];

  const rows = await executor
    .select({ sheetId: boardElements.sheetId, elementCount: count() })
    .from(boardElements)
    .where(
      and(
        eq(boardElements.ownerId, ownerId),
        inArray(boardElements.sheetId, [...new Set(insertions.map(getSheetId))]),
        notInArray(
          boardElements.id,
          insertions.map((mutation) => mutation.entityId),
        ),
        isNull(boardElements.deletedAt),
      ),
    )
    .groupBy(boardElements.sheetId);
  const countsBySheetId = new Map(rows.map((row) => [row.sheetId, row.elementCount]));

  const excessMutations: Mutation[] = [];
  for (const mutation of insertions) {
    const elementCount = (countsBySheetId.get(getSheetId(mutation)) ?? 0) + 1;
    countsBySheetId.set(getSheetId(mutation), elementCount);
    if (elementCount > MAX_SHEET_ELEMENT_COUNT) excessMutations.push(mutation);
  }
  return excessMutations;
}
