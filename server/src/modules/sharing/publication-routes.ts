import type { RoutesPlugin } from '../../context';
import { errorResponses, idParamsSchema, noContentSchema } from '../../schemas';
import { getPublication, publishProject, unpublishProject } from './publication-service';
import { publicationSchema } from './schemas';

/** The routes with which an owner manages a project's public link. */
export const publicationRoutes: RoutesPlugin = async (app, { context }) => {
  const linkSchema = {
    params: idParamsSchema,
    response: { 200: publicationSchema, ...errorResponses },
  };

  app.post(
    '/projects/:id/publication',
    { schema: { operationId: 'publishProject', ...linkSchema } },
    ({ accountId, params }) => publishProject(context, accountId, params.id),
  );

  app.get(
    '/projects/:id/publication',
    { schema: { operationId: 'getPublication', ...linkSchema } },
    ({ accountId, params }) => getPublication(context, accountId, params.id),
  );

  app.delete(
    '/projects/:id/publication',
    {
      schema: {
        operationId: 'unpublishProject',
        params: idParamsSchema,
        response: { 204: noContentSchema, ...errorResponses },
      },
    },
    async ({ accountId, params }, reply) => {
      await unpublishProject(context, accountId, params.id);
      return reply.code(204).send(null);
    },
  );
};
