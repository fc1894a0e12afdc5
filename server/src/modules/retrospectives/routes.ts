import type { RoutesPlugin } from '../../context';
import { errorResponses } from '../../schemas';
import { retrospectiveSchema } from '../sync/entities/companion';
import { retrospectiveSubmissionSchema } from './schemas';
import { createRetrospective } from './service';

export const retrospectiveRoutes: RoutesPlugin = async (app, { context }) => {
  app.post(
    '/retrospectives',
    {
      schema: {
        operationId: 'createRetrospective',
        description: 'Returns the retrospective with status ready. Idempotent by id.',
        body: retrospectiveSubmissionSchema,
        response: { 200: retrospectiveSchema, ...errorResponses },
      },
    },
    (request) => createRetrospective(context, request.accountId, request.body),
  );
};
