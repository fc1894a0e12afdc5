import { SIGN_IN_CODE_LENGTH } from '@dayleaf/core';
import { z } from 'zod';
import { emailSchema } from '../../schemas';
import { accountSchema } from '../account/schemas';

export const codeRequestSchema = z.object({ email: emailSchema });

export const sessionRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/\s/g, ''))
    .length(SIGN_IN_CODE_LENGTH)
    .describe('Spaces are ignored'),
});

export const sessionSchema = z
  .object({ token: z.string(), account: accountSchema })
  .meta({ id: 'Session' });

export type Session = z.infer<typeof sessionSchema>;
