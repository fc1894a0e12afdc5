import { findExceededDocumentLimit, type FieldValues } from '@dayleaf/core';
import { z } from 'zod';
import type { RestoredRow } from '@/services/commands/restore';
import type { Entity, EntityType } from '@/shared/api/entities';
import * as schemas from '@/shared/api/generated/schemas/zod.gen';

/** These belong to one account on one server. A `shareSlug` would also give away a public link. */
const SERVER_OWNED_FIELDS = new Set([
  'ownerId',
  'revision',
  'isPublic',
  'shareSlug',
  'pendingTransferTo',
]);

const ENTITY_SCHEMAS: Record<EntityType, z.ZodObject> = {
  item: schemas.zItem,
  routineLog: schemas.zRoutineLog,
  folder: schemas.zFolder,
  project: schemas.zProject,
  sheet: schemas.zSheet,
  boardElement: schemas.zBoardElement,
  page: schemas.zPage,
  recordField: schemas.zRecordField,
  record: schemas.zRecordEntry,
  dayClose: schemas.zDayClose,
  retrospective: schemas.zRetrospective,
  companionRequest: schemas.zCompanionRequest,
  companionPermissions: schemas.zCompanionPermissions,
};

const dataFileSchema = z.array(z.looseObject({ id: z.string(), updatedAt: z.string() }));

export function toBackupRow(entity: Entity): FieldValues {
  return Object.fromEntries(
    Object.entries(entity).filter(([fieldName]) => !SERVER_OWNED_FIELDS.has(fieldName)),
  );
}

/**
 * Throws unless `json` is a list of rows. A row that the server would reject is only counted,
 * because one bad row on the exporting device must not make its whole backup useless.
 */
export function parseBackupRows(
  entityType: EntityType,
  json: string,
): { rows: RestoredRow[]; invalidCount: number } {
  const fieldSchemas = Object.entries(ENTITY_SCHEMAS[entityType].shape).filter(
    ([fieldName]) => !SERVER_OWNED_FIELDS.has(fieldName),
  );
  const allRows = dataFileSchema.parse(JSON.parse(json));
  const rows = allRows
    .filter((row) =>
      fieldSchemas.every(
        ([fieldName, schema]) =>
          findExceededDocumentLimit(row[fieldName] ?? null) === null &&
          schema.safeParse(row[fieldName]).success,
      ),
    )
    .map((row) => ({
      ...Object.fromEntries(fieldSchemas.map(([fieldName]) => [fieldName, row[fieldName]])),
      id: row.id,
      updatedAt: row.updatedAt,
    }));
  return { rows, invalidCount: allRows.length - rows.length };
}
