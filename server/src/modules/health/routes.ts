import { httpErrors } from '@fastify/sensible';
import { z } from 'zod';
import type { RoutesPlugin } from '../../context';
import { errorResponses } from '../../schemas';

export const healthRoutes: RoutesPlugin = async (app, { context }) => {
  app.get(
    '/health',
    {
      logLevel: 'warn',
      schema: {
        operationId: 'getHealth',
        security: [],
        response: { 200: z.object({ status: z.literal('ok') }), ...errorResponses },
      },
    },
    async () => {
      await context.database.execute('select 1').catch(() => {
        throw httpErrors.serviceUnavailable('PostgreSQL does not answer');
      });
      return { status: 'ok' as const };
    },
  );
};
