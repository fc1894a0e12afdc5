import { DRAWING_CONTENT_TYPE } from '@dayleaf/core';
import { httpErrors } from '@fastify/sensible';
import type { RoutesPlugin } from '../../context';
import { errorResponses } from '../../schemas';
import { attachmentBytesSchema } from '../attachments/routes';
import { sendAttachment } from '../attachments/service';
import { pageRoutes } from './page/routes';
import { findPublicBoard, getPublicAttachmentOwnerId } from './publication-service';
import { publicAttachmentParamsSchema, publicBoardSchema, slugParamsSchema } from './schemas';

/** The routes that a slug opens without an account. */
export const viewerRoutes: RoutesPlugin = async (app, { context }) => {
  const { database } = context;

  // A copy in a cache or a search index would outlive the slug.
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex, nofollow' });
  });

  await app.register(pageRoutes, { context });

  app.get(
    '/public/boards/:slug',
    {
      schema: {
        operationId: 'getPublicBoard',
        security: [],
        params: slugParamsSchema,
        response: { 200: publicBoardSchema, ...errorResponses },
      },
    },
    async ({ params }) => {
      const board = await findPublicBoard(database, params.slug);
      if (!board) throw httpErrors.notFound('No public board has this slug');
      return board;
    },
  );

  app.get(
    '/public/boards/:slug/attachments/:id',
    {
      schema: {
        operationId: 'downloadPublicAttachment',
        security: [],
        produces: [DRAWING_CONTENT_TYPE],
        params: publicAttachmentParamsSchema,
        response: { 200: attachmentBytesSchema, ...errorResponses },
      },
    },
    async ({ params: { slug, id } }, reply) =>
      sendAttachment(database, reply, await getPublicAttachmentOwnerId(database, slug, id), id),
  );
};
