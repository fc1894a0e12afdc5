import { applyChangedFields, MAX_SHEET_ELEMENT_COUNT, type FieldValues } from '@dayleaf/core';
import type { Database, Transaction } from '@/repositories/database';
import { findEntities, saveEntityRows } from '@/repositories/entities';
import { countSheetElements } from '@/repositories/sheetContent';
import { enqueueMutations } from '@/services/sync/enqueueMutations';
import type { Entity, EntityType } from '@/shared/api/entities';
import { groupBy } from '@/shared/utils/collections';
import { selectChangedFields } from './changedFields';
import { createEntities } from './entities';

/** Every field of an entity that the server does not own. */
export type RestoredRow = FieldValues & { id: string; updatedAt: string };

/** `kept` means that the account's row has a newer edit, and `skipped` that a sheet has no room. */
export type RestoreOutcome = 'added' | 'updated' | 'unchanged' | 'kept' | 'skipped';

async function findElementsOverSheetLimit(
  database: Database,
  rows: RestoredRow[],
): Promise<Set<RestoredRow>> {
  const excessRows: RestoredRow[] = [];
  const liveRows = rows.filter((row) => row.deletedAt === null);
  for (const [sheetId, sheetRows] of groupBy(liveRows, (row) => String(row.sheetId))) {
    const capacity = MAX_SHEET_ELEMENT_COUNT - (await countSheetElements(database, sheetId));
    excessRows.push(...sheetRows.slice(Math.max(0, capacity)));
  }
  return new Set(excessRows);
}

/** Unlike `updateEntity`, this keeps the row's `updatedAt`, so that it also loses to a newer edit that is not yet synced. */
async function mergeRow(
  transaction: Transaction,
  entityType: EntityType,
  entity: Entity,
  { id: entityId, updatedAt, createdAt: _createdAt, ...fields }: RestoredRow,
): Promise<RestoreOutcome> {
  // The server sets the time of a deletion, so two deleted rows never have the same one.
  const deletedAt = fields.deletedAt && (entity.deletedAt ?? fields.deletedAt);
  const changedFields = selectChangedFields(entityType, entity, { ...fields, deletedAt });
  if (Object.keys(changedFields).length === 0) return 'unchanged';
  if (Date.parse(entity.updatedAt) > Date.parse(updatedAt)) return 'kept';

  await saveEntityRows(transaction, entityType, [
    { ...applyChangedFields(entityType, entity, changedFields), updatedAt },
  ]);
  await enqueueMutations(transaction, entityType, [
    { entityId, changedFields, updatedAt, baseRevision: entity.revision },
  ]);
  return 'updated';
}

/** Adds the `rows` that the account lacks, and updates those of which it has an older version. */
export function restoreEntities(
  database: Database,
  entityType: EntityType,
  rows: RestoredRow[],
): Promise<RestoreOutcome[]> {
  return database.runTransaction(async (transaction) => {
    const entities = await findEntities(
      transaction,
      entityType,
      rows.map(({ id }) => id),
    );
    const entitiesById = new Map(entities.map((entity) => [entity.id, entity]));
    const newRows = rows.filter(({ id }) => !entitiesById.has(id));
    const excessRows = await findElementsOverSheetLimit(
      transaction,
      entityType === 'boardElement' ? newRows : [],
    );
    await createEntities(
      transaction,
      entityType,
      newRows.filter((row) => !excessRows.has(row)),
    );

    const outcomes: RestoreOutcome[] = [];
    for (const row of rows) {
      const entity = entitiesById.get(row.id);
      if (entity) outcomes.push(await mergeRow(transaction, entityType, entity, row));
      else outcomes.push(excessRows.has(row) ? 'skipped' : 'added');
    }
    return outcomes;
  });
}
