import {
  ENTITY_TYPES,
  findExceededDocumentLimit,
  MAX_DOCUMENT_BYTES,
  MAX_DOCUMENT_DEPTH,
  type EntityType,
  type FieldValues,
} from '@dayleaf/core';
import { z } from 'zod';
import { sanitizeJson } from '../../sanitize-json';
import { ENTITY_SCHEMAS } from './entities';
import { pushedRoutineRuleSchema } from './entities/item';
import { pushedRecordValuesSchema } from './entities/notebook';
import { mutationSchema, type Mutation } from './schemas';

/** A push that names one of these has that field ignored. */
const SERVER_OWNED_FIELDS = new Set([
  'id',
  'ownerId',
  'revision',
  'updatedAt',
  'isPublic',
  'shareSlug',
  'pendingTransferTo',
]);

/** Fields whose pushed form differs from the stored form. */
const PUSHED_FIELD_SCHEMAS: Partial<Record<EntityType, z.ZodRawShape>> = {
  item: { routineRule: pushedRoutineRuleSchema.nullable() },
  record: { values: pushedRecordValuesSchema },
};

const LIMIT_DESCRIPTIONS = {
  depth: `the depth limit of ${MAX_DOCUMENT_DEPTH}`,
  size: `the size limit of ${MAX_DOCUMENT_BYTES} bytes`,
};

function createChangedFieldsSchema(entityType: EntityType): z.ZodType<FieldValues> {
  const fieldEntries = Object.entries({
    ...ENTITY_SCHEMAS[entityType].shape,
    ...PUSHED_FIELD_SCHEMAS[entityType],
  });
  return z
    .object(
      Object.fromEntries(fieldEntries.filter(([fieldName]) => !SERVER_OWNED_FIELDS.has(fieldName))),
    )
    .partial();
}

const changedFieldsSchemas = Object.fromEntries(
  ENTITY_TYPES.map((entityType) => [entityType, createChangedFieldsSchema(entityType)]),
) as Record<EntityType, z.ZodType<FieldValues>>;

function describeFirstIssue({ issues: [issue] }: z.ZodError): string {
  return `${issue?.path.join('.')}: ${issue?.message}`;
}

/** Returns `input` as a mutation with valid, sanitized fields, or the reason to reject it. */
export function validateMutation(input: unknown): { mutation: Mutation } | { message: string } {
  const envelope = mutationSchema.safeParse(input);
  if (!envelope.success) return { message: describeFirstIssue(envelope.error) };

  const { entityType, changedFields = {} } = envelope.data;
  for (const [fieldName, value] of Object.entries(changedFields)) {
    const limit = findExceededDocumentLimit(value);
    if (limit) return { message: `${fieldName} exceeds ${LIMIT_DESCRIPTIONS[limit]}` };
  }

  const fields = changedFieldsSchemas[entityType].safeParse(sanitizeJson(changedFields));
  if (!fields.success) return { message: describeFirstIssue(fields.error) };
  return { mutation: { ...envelope.data, changedFields: fields.data } };
}
