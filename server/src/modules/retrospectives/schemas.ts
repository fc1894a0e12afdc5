import { getRetrospectivePeriodError } from '@dayleaf/core/companion';
import { z } from 'zod';
import { dateSchema, idSchema, timeZoneSchema } from '../../schemas';
import { localeSchema } from '../companion/schemas';

export const retrospectiveSubmissionSchema = z
  .object({
    id: idSchema,
    from: dateSchema,
    to: dateSchema,
    timeZone: timeZoneSchema,
    locale: localeSchema.default('en-US').describe('Formats the dates and numbers in the text'),
  })
  .superRefine((period, context) => {
    const message = getRetrospectivePeriodError(period);
    if (message) context.addIssue({ code: 'custom', path: ['to'], message });
  });

export type RetrospectiveSubmission = z.infer<typeof retrospectiveSubmissionSchema>;
