import { STATUS_CODES } from 'node:http';
import { httpErrors } from '@fastify/sensible';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';

const MEGABYTE = 1024 * 1024;

function getClientMessage(
  error: FastifyError,
  statusCode: number,
  request: FastifyRequest,
): string {
  // The message of an unexpected error can hold SQL and its parameters.
  if (statusCode === 500) return 'The server failed to process the request';
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return `The request body exceeds the limit of ${request.routeOptions.bodyLimit / MEGABYTE} MB`;
  }
  return error.message;
}

export function registerErrorHandler(app: FastifyInstance): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const statusCode = error.statusCode ?? 500;
    if (statusCode === 500) request.log.error({ err: error }, 'Request failed');
    return reply.code(statusCode).send({
      statusCode,
      error: STATUS_CODES[statusCode],
      message: getClientMessage(error, statusCode, request),
    });
  });

  // Fastify's default handler logs the URL, which can hold a share slug.
  app.setNotFoundHandler(() => {
    throw httpErrors.notFound('No route matches the method and path');
  });
}
