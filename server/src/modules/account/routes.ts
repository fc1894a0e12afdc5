import type { RoutesPlugin } from '../../context';
import { errorResponses, noContentSchema } from '../../schemas';
import { getAccount, updateDisplayName } from './repository';
import { accountSchema, accountUpdateSchema } from './schemas';
import { deleteAccount } from './service';

export const accountRoutes: RoutesPlugin = async (app, { context }) => {
  app.get(
    '/account',
    { schema: { operationId: 'getAccount', response: { 200: accountSchema, ...errorResponses } } },
    (request) => getAccount(context.database, request.accountId),
  );

  app.patch(
    '/account',
    {
      schema: {
        operationId: 'updateAccount',
        body: accountUpdateSchema,
        response: { 200: accountSchema, ...errorResponses },
      },
    },
    async (request) => {
      const account = await updateDisplayName(
        context.database,
        request.accountId,
        request.body.displayName,
      );
      context.events.emitProfileChanged(account.id);
      return account;
    },
  );

  app.delete(
    '/account',
    {
      schema: {
        operationId: 'deleteAccount',
        response: { 204: noContentSchema, ...errorResponses },
      },
    },
    async (request, reply) => {
      await deleteAccount(context, request.accountId);
      return reply.code(204).send(null);
    },
  );
};
