import { MAX_COMPANION_INPUT_LENGTH } from '@dayleaf/core';
import { MAX_COMPANION_ATTACHMENT_COUNT } from '@dayleaf/core/companion';
import { z } from 'zod';
import { sanitizeText } from '../../sanitize-json';
import { idSchema, timestampSchema, timeZoneSchema } from '../../schemas';

function isLocale(locale: string): boolean {
  try {
    new Intl.Locale(locale);
    return true;
  } catch {
    return false;
  }
}

export const localeSchema = z.string().max(100).refine(isLocale, 'must be a BCP 47 language tag');

/** The device's clock and formats, in which the dates of a request are resolved. */
export const deviceSettingsSchema = z.object({
  timeZone: timeZoneSchema,
  locale: localeSchema,
  referenceTime: timestampSchema,
  weekStartsOn: z.int().min(0).max(6).default(1).describe('0 is Sunday'),
});

export const companionSubmissionSchema = deviceSettingsSchema
  .extend({
    id: idSchema,
    input: z.string().max(MAX_COMPANION_INPUT_LENGTH).overwrite(sanitizeText),
    attachments: z.array(idSchema).max(MAX_COMPANION_ATTACHMENT_COUNT).default([]),
  })
  .refine(({ input, attachments }) => input.trim() !== '' || attachments.length > 0, {
    path: ['input'],
    message: 'must not be blank when attachments is empty',
  });

export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;
export type CompanionSubmission = z.infer<typeof companionSubmissionSchema>;
