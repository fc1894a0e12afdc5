import type { RoutesPlugin } from '../../context';
import { assetRoutes } from './page/asset-routes';
import { registerTemplates } from './page/send-page';
import { publicationRoutes } from './publication-routes';
import { transferRoutes } from './transfer-routes';
import { viewerRoutes } from './viewer-routes';

export const sharingRoutes: RoutesPlugin = async (app, { context }) => {
  // axios gives a POST without a body a form content type, which Fastify would refuse with 415.
  app.addHook('onRequest', async ({ headers }) => {
    if (headers['content-length'] === '0') delete headers['content-type'];
  });

  await registerTemplates(app);
  for (const routes of [publicationRoutes, viewerRoutes, assetRoutes, transferRoutes])
    await app.register(routes, { context });
};
