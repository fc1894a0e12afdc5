import Fastify, { type FastifyInstance } from 'fastify';
import type { AppContext, AppDependencies } from './context';
import { accountRoutes } from './modules/account/routes';
import { appLinkRoutes } from './modules/app-links/routes';
import { attachmentRoutes } from './modules/attachments/routes';
import { authRoutes } from './modules/auth/routes';
import { companionRoutes } from './modules/companion/routes';
import { healthRoutes } from './modules/health/routes';
import { retrospectiveRoutes } from './modules/retrospectives/routes';
import { sharingRoutes } from './modules/sharing/routes';
import { syncRoutes } from './modules/sync/routes';
import { registerAccountEvents } from './plugins/account-events';
import { registerAuthentication } from './plugins/authentication';
import { registerErrorHandler } from './plugins/error-handler';
import { registerJobRunner } from './plugins/job-runner';
import { registerOpenApi } from './plugins/openapi';
import { registerSecurityHeaders } from './plugins/security-headers';

declare module 'fastify' {
  interface FastifyInstance {
    appContext: AppContext;
  }
}

const ROUTE_PLUGINS = [
  healthRoutes,
  authRoutes,
  accountRoutes,
  syncRoutes,
  attachmentRoutes,
  companionRoutes,
  retrospectiveRoutes,
  sharingRoutes,
  appLinkRoutes,
];

/** Builds the server without listening. The caller closes `dependencies.database` after the app. */
export async function buildApp(dependencies: AppDependencies): Promise<FastifyInstance> {
  const { config, database, logger } = dependencies;
  const app = Fastify({ loggerInstance: logger, trustProxy: config.TRUSTED_PROXIES ?? false });
  const context: AppContext = { ...dependencies, events: registerAccountEvents(app, database) };
  app.decorate('appContext', context);

  await registerSecurityHeaders(app);
  await registerOpenApi(app);
  registerErrorHandler(app);
  registerAuthentication(app, database);
  registerJobRunner(app, context);

  for (const routes of ROUTE_PLUGINS) await app.register(routes, { context });
  return app;
}
