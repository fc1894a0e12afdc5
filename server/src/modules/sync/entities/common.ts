import { MAX_TITLE_LENGTH, type DocumentNode } from '@dayleaf/core';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../../../schemas';

export const titleSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);
export const keySchema = z.string().min(1).max(100);

export const syncedEntitySchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  revision: z.int().nonnegative(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

const attributesSchema = z.record(z.string(), z.unknown());

export const richTextSchema: z.ZodType<DocumentNode, DocumentNode> = z
  .object({
    type: z.string(),
    text: z.string().optional(),
    attrs: attributesSchema.optional(),
    marks: z.array(z.object({ type: z.string(), attrs: attributesSchema.optional() })).optional(),
    content: z.array(z.lazy(() => richTextSchema)).optional(),
  })
  .meta({ id: 'RichText' });
