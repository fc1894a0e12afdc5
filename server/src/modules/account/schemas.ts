import { MAX_DISPLAY_NAME_LENGTH } from '@dayleaf/core';
import { z } from 'zod';
import { sanitizeText } from '../../sanitize-json';
import { idSchema, timestampSchema } from '../../schemas';

export const accountSchema = z
  .object({
    id: idSchema,
    displayName: z.string().describe('Empty until the user has chosen one'),
    email: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Account' });

export const accountUpdateSchema = z.object({
  displayName: z.string().overwrite(sanitizeText).trim().min(1).max(MAX_DISPLAY_NAME_LENGTH),
});

export type Account = z.infer<typeof accountSchema>;
