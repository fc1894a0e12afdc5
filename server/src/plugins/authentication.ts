import { httpErrors } from '@fastify/sensible';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Database } from '../db/database';
import { findSessionAccountId } from '../modules/auth/repository';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in account. Empty on a public route. */
    accountId: string;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Requires a session on every route, except one whose schema declares `security: []` as OpenAPI does. */
export function registerAuthentication(app: FastifyInstance, database: Database): void {
  app.decorateRequest('accountId', '');
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.schema?.security?.length === 0) return;
    const accountId = await findSessionAccountId(database, getBearerToken(request));
    if (!accountId)
      throw httpErrors.unauthorized('The Authorization header has no valid session token');
    request.accountId = accountId;
  });
}
