import { MAX_COMPANION_INPUT_LENGTH } from '@dayleaf/core';
import { z } from 'zod';
import { dateSchema, idSchema } from '../../../schemas';
import { companionCardSchema } from '../../companion/card-schemas';
import { keySchema, syncedEntitySchema } from './common';

export const retrospectiveSchema = syncedEntitySchema
  .extend({
    from: dateSchema,
    to: dateSchema,
    text: z.string().describe('Markdown'),
    status: z.enum(['pending', 'ready', 'failed']),
  })
  .meta({ id: 'Retrospective' });

export const companionRequestSchema = syncedEntitySchema
  .extend({
    input: z.string().max(MAX_COMPANION_INPUT_LENGTH),
    attachments: z.array(idSchema),
    state: z.enum(['sent', 'running', 'done', 'failed']),
    replyText: z.string(),
    resultCards: z.array(companionCardSchema),
    cardResolutions: z.record(keySchema, z.enum(['accepted', 'discarded'])).describe('By card id'),
  })
  .meta({ id: 'CompanionRequest' });

/** An account has one row, whose id is the account's id. */
export const companionPermissionsSchema = syncedEntitySchema
  .extend({
    createItems: z.boolean(),
    editItems: z.boolean(),
    deleteItems: z.boolean(),
    readAttachments: z.boolean(),
  })
  .meta({ id: 'CompanionPermissions' });

export type Retrospective = z.infer<typeof retrospectiveSchema>;
export type CompanionRequest = z.infer<typeof companionRequestSchema>;
