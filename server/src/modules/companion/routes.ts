import type { RoutesPlugin } from '../../context';
import { errorResponses, idParamsSchema } from '../../schemas';
import { companionRequestSchema } from '../sync/entities/companion';
import { companionSubmissionSchema } from './schemas';
import { getCompanionRequest, submitCompanionRequest } from './service';

export const companionRoutes: RoutesPlugin = async (app, { context }) => {
  const response = { 200: companionRequestSchema, ...errorResponses };

  app.post(
    '/companion/requests',
    {
      schema: {
        operationId: 'submitCompanionRequest',
        description: 'Idempotent by id. Posting a failed or stuck request again retries it.',
        body: companionSubmissionSchema,
        response,
      },
    },
    (request) => submitCompanionRequest(context, request.accountId, request.body),
  );

  app.get(
    '/companion/requests/:id',
    { schema: { operationId: 'getCompanionRequest', params: idParamsSchema, response } },
    (request) => getCompanionRequest(context.database, request.accountId, request.params.id),
  );
};
