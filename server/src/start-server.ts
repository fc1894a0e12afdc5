import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import { StartupError } from './startup-error';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Listens until SIGINT or SIGTERM, then finishes running requests and jobs and closes the database. */
export async function startServer(app: FastifyInstance): Promise<void> {
  const { config, database } = app.appContext;
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err }) => {
    if (err) app.log.error({ err }, 'Closing after an uncaught error');
    await app.close();
    await database.$client.end();
  });
  await app
    .listen({ host: config.HOST, port: config.PORT })
    .catch((error: NodeJS.ErrnoException) => {
      if (error.syscall !== 'listen') throw error;
      throw new StartupError(
        `Cannot listen on ${config.HOST}:${config.PORT} (${error.code}). Check HOST and PORT.`,
      );
    });
}
