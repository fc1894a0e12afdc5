import type { FastifyBaseLogger } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Config } from './config';
import type { Database } from './db/database';
import type { Mailer } from './mailer';
import type { CompanionEngine } from './modules/companion/engines/engine';
import type { AccountEvents } from './plugins/account-events';

/** What `buildApp` needs from outside. The dev entry and the tests pass their own. */
export interface AppDependencies {
  config: Config;
  database: Database;
  logger: FastifyBaseLogger;
  mailer: Mailer;
  /** Replaces the engine that `config` selects. */
  companionEngine?: CompanionEngine;
}

/** What routes, services and jobs work with. */
export interface AppContext extends AppDependencies {
  events: AccountEvents;
}

export type RoutesPlugin = FastifyPluginAsyncZod<{ context: AppContext }>;
