import { ENTITY_TYPES, MAX_PUSH_BATCH_SIZE } from '@dayleaf/core';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../../schemas';
import { ENTITY_SCHEMAS } from './entities';

export const mutationSchema = z
  .object({
    id: idSchema,
    entityType: z.enum(ENTITY_TYPES),
    entityId: idSchema,
    updatedAt: timestampSchema,
    changedFields: z.record(z.string(), z.unknown()).optional(),
    baseRevision: z.int().nonnegative().optional(),
    operation: z.enum(['upsert', 'purge']).optional(),
  })
  .meta({ id: 'Mutation' });

const invalidMutationSchema = z
  .looseObject({ id: idSchema })
  .describe('An invalid mutation, which is rejected alone');

export const pushRequestSchema = z
  .object({
    deviceId: z.string().regex(/^[\x20-\x7e]{1,100}$/),
    clientTimestamp: timestampSchema,
    mutations: z
      .array(z.union([mutationSchema, invalidMutationSchema]))
      .max(MAX_PUSH_BATCH_SIZE, `exceeds the limit of ${MAX_PUSH_BATCH_SIZE} mutations`),
  })
  .meta({ id: 'PushRequest' });

const mutationResultSchema = z
  .object({
    id: idSchema,
    status: z.enum(['applied', 'rejected', 'purged']),
    message: z.string().optional().describe('Why the mutation was rejected'),
  })
  .meta({ id: 'MutationResult' });

export const pushResponseSchema = z
  .object({
    results: z.array(mutationResultSchema),
    missingAttachmentIds: z
      .array(idSchema)
      .optional()
      .describe('Attachments that the mutations reference and the server lacks, if any'),
  })
  .meta({ id: 'PushResponse' });

export const pullQuerySchema = z.object({
  cursor: z.coerce.number().int().nonnegative().default(0),
});

const entityChangeSchema = z
  .union(
    ENTITY_TYPES.map((entityType) =>
      z.object({
        entityType: z.literal(entityType),
        entityId: idSchema,
        entity: ENTITY_SCHEMAS[entityType].nullable(),
      }),
    ),
  )
  .meta({ id: 'EntityChange', description: '`entity` is null after a purge' });

export const pullResponseSchema = z
  .object({
    changes: z.array(entityChangeSchema),
    cursor: z
      .int()
      .describe("Lower than the request's cursor when the device is ahead of the server"),
    hasMore: z.boolean(),
    syncEpoch: z.string(),
    latestRevision: z.int(),
    serverTimestamp: timestampSchema,
  })
  .meta({ id: 'PullResponse' });

export type Mutation = z.infer<typeof mutationSchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type MutationResult = z.infer<typeof mutationResultSchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
