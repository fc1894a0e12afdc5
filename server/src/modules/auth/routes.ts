import type { RoutesPlugin } from '../../context';
import { getBearerToken } from '../../plugins/authentication';
import { errorResponses, noContentSchema } from '../../schemas';
import { deleteSession } from './repository';
import { codeRequestSchema, sessionRequestSchema, sessionSchema } from './schemas';
import { sendSignInCode, signInWithCode } from './service';

export const authRoutes: RoutesPlugin = async (app, { context }) => {
  app.post(
    '/auth/codes',
    {
      schema: {
        operationId: 'requestSignInCode',
        security: [],
        body: codeRequestSchema,
        response: { 204: noContentSchema, ...errorResponses },
      },
    },
    async (request, reply) => {
      await sendSignInCode(context, request.body.email, request.ip);
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/auth/sessions',
    {
      schema: {
        operationId: 'createSession',
        security: [],
        body: sessionRequestSchema,
        response: { 200: sessionSchema, ...errorResponses },
      },
    },
    (request) => signInWithCode(context, request.body, request.ip),
  );

  app.delete(
    '/auth/sessions/current',
    {
      schema: {
        operationId: 'deleteSession',
        response: { 204: noContentSchema, ...errorResponses },
      },
    },
    async (request, reply) => {
      const token = getBearerToken(request);
      await deleteSession(context.database, token);
      context.events.disconnectSession(token);
      return reply.code(204).send(null);
    },
  );
};
