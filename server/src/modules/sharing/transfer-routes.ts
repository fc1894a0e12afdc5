import type { RoutesPlugin } from '../../context';
import { errorResponses, idParamsSchema, noContentSchema } from '../../schemas';
import {
  acceptedTransferSchema,
  outgoingTransferSchema,
  transferListSchema,
  transferOfferSchema,
} from './schemas';
import {
  acceptTransfer,
  cancelTransfer,
  declineTransfer,
  listTransfers,
  offerTransfer,
} from './transfer-service';

export const transferRoutes: RoutesPlugin = async (app, { context }) => {
  app.post(
    '/projects/:id/transfer',
    {
      schema: {
        operationId: 'offerTransfer',
        description: 'The response is the same whether or not the address has an account.',
        params: idParamsSchema,
        body: transferOfferSchema,
        response: { 200: outgoingTransferSchema, ...errorResponses },
      },
    },
    ({ accountId, params, body }) => offerTransfer(context, accountId, params.id, body.email),
  );

  app.get(
    '/transfers',
    {
      schema: {
        operationId: 'listTransfers',
        response: { 200: transferListSchema, ...errorResponses },
      },
    },
    ({ accountId }) => listTransfers(context, accountId),
  );

  app.post(
    '/transfers/:id/accept',
    {
      schema: {
        operationId: 'acceptTransfer',
        params: idParamsSchema,
        response: { 200: acceptedTransferSchema, ...errorResponses },
      },
    },
    async ({ accountId, params }) => ({
      projectId: await acceptTransfer(context, accountId, params.id),
    }),
  );

  const withdrawalSchema = {
    params: idParamsSchema,
    response: { 204: noContentSchema, ...errorResponses },
  };

  app.post(
    '/transfers/:id/decline',
    { schema: { operationId: 'declineTransfer', ...withdrawalSchema } },
    async ({ accountId, params }, reply) => {
      await declineTransfer(context, accountId, params.id);
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/transfers/:id/cancel',
    { schema: { operationId: 'cancelTransfer', ...withdrawalSchema } },
    async ({ accountId, params }, reply) => {
      await cancelTransfer(context, accountId, params.id);
      return reply.code(204).send(null);
    },
  );
};
