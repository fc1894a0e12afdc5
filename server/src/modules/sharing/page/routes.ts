import { APP_LINK_PATH_PREFIX, APP_SCHEME } from '@dayleaf/core/app-identity';
import { z } from 'zod';
import type { RoutesPlugin } from '../../../context';
import { errorResponses } from '../../../schemas';
import { findPublicBoard } from '../publication-service';
import { publicAttachmentParamsSchema, slugParamsSchema } from '../schemas';
import { renderPublicDrawing } from './render-drawing';
import { sendPage } from './send-page';
import { createSheetView } from './sheet-view';

/** Each collapsed element links to a URL that repeats these ids, so their number is bounded. */
const MAX_EXPANDED_ID_COUNT = 20;

const pageQuerySchema = z.object({
  canvas: z.string().optional().describe('The id of a sheet to open in canvas mode'),
  expand: z
    .string()
    .default('')
    .transform((ids) => ids.match(/[\da-f-]{36}/g)?.slice(-MAX_EXPANDED_ID_COUNT) ?? [])
    .describe('The ids of collapsed elements to expand, separated by commas'),
});

const htmlContent = { content: { 'text/html': { schema: z.string() } } };

/** The web page for a viewer without the app, and its pictures. */
export const pageRoutes: RoutesPlugin = async (app, { context: { database } }) => {
  app.get(
    `${APP_LINK_PATH_PREFIX}:slug`,
    {
      schema: {
        operationId: 'getPublicBoardPage',
        security: [],
        params: slugParamsSchema,
        querystring: pageQuerySchema,
        response: {
          200: { description: 'The board', ...htmlContent },
          404: { description: 'The "This project is private" page', ...htmlContent },
          ...errorResponses,
        },
      },
    },
    async ({ params: { slug }, query }, reply) => {
      const board = await findPublicBoard(database, slug);
      if (!board) return sendPage(reply.code(404), 'private', {});
      return sendPage(reply, 'board', {
        title: board.title,
        appUrl: `${APP_SCHEME}:/${APP_LINK_PATH_PREFIX}${slug}`,
        drawingsPath: `/public/boards/${slug}/drawings`,
        sheets: board.sheets.map((sheet) => createSheetView(sheet, query)),
      });
    },
  );

  app.get(
    '/public/boards/:slug/drawings/:id',
    {
      schema: {
        operationId: 'getPublicDrawingImage',
        security: [],
        produces: ['image/svg+xml'],
        params: publicAttachmentParamsSchema,
        querystring: z.object({ tone: z.enum(['light', 'dark']).default('light') }),
        response: { 200: z.string(), ...errorResponses },
      },
    },
    async ({ params, query }, reply) => {
      const svg = await renderPublicDrawing(database, params.slug, params.id, query.tone);
      return reply.type('image/svg+xml').send(svg);
    },
  );
};
