import { ATTACHMENT_EXTENSIONS, MAX_ATTACHMENT_BYTES } from '@dayleaf/core';
import { httpErrors } from '@fastify/sensible';
import { z } from 'zod';
import type { RoutesPlugin } from '../../context';
import { errorResponses, idParamsSchema, noContentSchema } from '../../schemas';
import { saveAttachment, sendAttachment } from './service';

const CONTENT_TYPES = Object.keys(ATTACHMENT_EXTENSIONS);

export const attachmentBytesSchema = z.unknown().describe('The raw bytes of the attachment');

export const attachmentRoutes: RoutesPlugin = async (app, { context }) => {
  // Only these types are stored, so nothing that a browser would execute is ever served.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(CONTENT_TYPES, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  app.put(
    '/attachments/:id',
    {
      bodyLimit: MAX_ATTACHMENT_BYTES,
      schema: {
        operationId: 'uploadAttachment',
        consumes: CONTENT_TYPES,
        params: idParamsSchema,
        body: attachmentBytesSchema,
        response: { 204: noContentSchema, ...errorResponses },
      },
    },
    async ({ accountId, params, body, mediaType }, reply) => {
      if (!mediaType || !Buffer.isBuffer(body) || body.length === 0)
        throw httpErrors.badRequest('The request body is empty');
      await saveAttachment(
        context,
        { ownerId: accountId, id: params.id, contentType: mediaType },
        body,
      );
      return reply.code(204).send(null);
    },
  );

  app.get(
    '/attachments/:id',
    {
      schema: {
        operationId: 'downloadAttachment',
        produces: CONTENT_TYPES,
        params: idParamsSchema,
        response: { 200: attachmentBytesSchema, ...errorResponses },
      },
    },
    (request, reply) =>
      sendAttachment(context.database, reply, request.accountId, request.params.id),
  );
};
