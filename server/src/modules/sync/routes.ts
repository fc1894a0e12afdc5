import { MAX_PUSH_BATCH_BYTES } from '@dayleaf/core';
import type { RoutesPlugin } from '../../context';
import { errorResponses } from '../../schemas';
import { findMissingAttachmentIds } from '../trash/attachment-references';
import { preparePullChanges } from './pull-service';
import { pushMutations } from './push-service';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
  type PullQuery,
} from './schemas';

export const syncRoutes: RoutesPlugin = async (app, { context }) => {
  const pullChanges = preparePullChanges(context.database);

  app.post(
    '/sync/push',
    {
      bodyLimit: MAX_PUSH_BATCH_BYTES,
      schema: {
        operationId: 'pushMutations',
        body: pushRequestSchema,
        response: { 200: pushResponseSchema, ...errorResponses },
      },
    },
    async ({ accountId, body }) => {
      const results = await pushMutations(context, accountId, body);
      const validMutations = body.mutations.filter(
        (_, index) => results[index]?.status !== 'rejected',
      );
      const missingAttachmentIds = await findMissingAttachmentIds(
        context.database,
        accountId,
        validMutations,
      );
      return missingAttachmentIds.length > 0 ? { results, missingAttachmentIds } : { results };
    },
  );

  app.get<{ Querystring: PullQuery; Reply: string }>(
    '/sync/pull',
    {
      schema: {
        operationId: 'pullChanges',
        querystring: pullQuerySchema,
        response: { 200: pullResponseSchema, ...errorResponses },
      },
    },
    async ({ accountId, query }, reply) => {
      const pageJson = await pullChanges(accountId, query.cursor);
      return reply.type('application/json').send(pageJson);
    },
  );
};
