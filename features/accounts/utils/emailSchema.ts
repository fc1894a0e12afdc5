import { z } from 'zod';
import { INVALID_EMAIL_MESSAGE } from './signInErrors';

export const emailSchema = z.string().trim().toLowerCase().pipe(z.email(INVALID_EMAIL_MESSAGE));
