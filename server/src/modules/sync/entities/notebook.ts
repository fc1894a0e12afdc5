import { MAX_TITLE_LENGTH } from '@dayleaf/core';
import { z } from 'zod';
import { dateSchema, idSchema } from '../../../schemas';
import { keySchema, richTextSchema, syncedEntitySchema, titleSchema } from './common';

export const pageSchema = syncedEntitySchema
  .extend({
    title: z.string().max(MAX_TITLE_LENGTH),
    themeId: keySchema,
    content: richTextSchema.nullable(),
    photos: z.array(idSchema).describe('Attachment ids of the photos in content'),
  })
  .meta({ id: 'Page' });

export const recordFieldSchema = syncedEntitySchema
  .extend({
    name: titleSchema,
    unit: z.string().max(MAX_TITLE_LENGTH),
    kind: z.enum(['number', 'duration', 'text']),
    order: z.number(),
  })
  .meta({ id: 'RecordField' });

const recordValueSchema = z.union([z.number(), z.string()]);

/** In a push, null removes the value of a field. */
export const pushedRecordValuesSchema = z.record(keySchema, recordValueSchema.nullable());

// The OpenAPI name is RecordEntry, because a generated `Record` type would shadow TypeScript's.
export const recordSchema = syncedEntitySchema
  .extend({
    date: dateSchema,
    values: z
      .record(keySchema, recordValueSchema)
      .describe('By RecordField id; durations are minutes'),
  })
  .meta({ id: 'RecordEntry' });

export type RecordField = z.infer<typeof recordFieldSchema>;
export type RecordEntry = z.infer<typeof recordSchema>;
