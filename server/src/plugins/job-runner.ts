import type { FastifyInstance } from 'fastify';
import { Logger, run, type Runner } from 'graphile-worker';
import type { AppContext } from '../context';
import { deleteExpiredSignInCodes } from '../modules/auth/repository';
import { createCompanionTasks } from '../modules/companion/tasks';
import { deleteExpiredRateLimits } from '../modules/rate-limits/service';
import { deleteOldProcessedMutations } from '../modules/sync/processed-mutations';
import { purgeExpiredTrash } from '../modules/trash/purge-expired';

const JOB_CONCURRENCY = 4;

const CRONTAB = `
0 3 * * * purgeExpiredTrash ?fill=1d
30 3 * * * deleteExpiredRows ?fill=1d
`;

async function deleteExpiredRows({ database }: AppContext): Promise<void> {
  await deleteExpiredSignInCodes(database);
  await deleteExpiredRateLimits(database);
  await deleteOldProcessedMutations(database);
}

async function startJobRunner(context: AppContext): Promise<Runner> {
  const runner = await run({
    pgPool: context.database.$client,
    concurrency: JOB_CONCURRENCY,
    crontab: CRONTAB,
    noHandleSignals: true,
    // graphile-worker's own log lines quote error messages, which can hold user content.
    logger: new Logger(() => () => undefined),
    taskList: {
      purgeExpiredTrash: () => purgeExpiredTrash(context),
      deleteExpiredRows: () => deleteExpiredRows(context),
      ...createCompanionTasks(context),
    },
  });
  runner.events.on('job:error', ({ job, error }) =>
    context.logger.error({ err: error, task: job.task_identifier }, 'Job failed'),
  );
  return runner;
}

/** Runs background jobs for as long as `app` is listening. */
export function registerJobRunner(app: FastifyInstance, context: AppContext): void {
  let runnerPromise: Promise<Runner> | undefined;
  app.addHook('onListen', async () => {
    runnerPromise = startJobRunner(context);
    await runnerPromise;
  });
  app.addHook('onClose', async () => {
    await (await runnerPromise)?.stop();
  });
}
