import type { RoutesPlugin } from '../../context';
import { errorResponses } from '../../schemas';
import { getAccount, updateDisplayName } from './repository';
import { accountSchema, accountUpdateSchema } from './schemas';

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
};
