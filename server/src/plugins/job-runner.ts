import type { FastifyInstance } from 'fastify';
import { Logger, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { AppContext } from '../context';
import { deleteExpiredSignInCodes } from '../modules/auth/repository';
import { createCompanionTask } from '../modules/companion/tasks';
import { deleteExpiredRateLimits } from '../modules/rate-limits/service';
import { deleteOldProcessedMutations } from '../modules/sync/processed-mutations';
import { purgeExpiredTrash } from '../modules/trash/purge-expired';

const JOB_CONCURRENCY = 4;
const ATTACHMENT_JOB_CONCURRENCY = 2;

const CRONTAB = `
0 3 * * * purgeExpiredTrash ?fill=1d
30 3 * * * deleteExpiredRows ?fill=1d
`;

async function deleteExpiredRows({ database }: AppContext): Promise<void> {
  await deleteExpiredSignInCodes(database);
  await deleteExpiredRateLimits(database);
  await deleteOldProcessedMutations(database);
}

async function startJobRunner(context: AppContext, options: RunnerOptions): Promise<Runner> {
  const runner = await run({
    pgPool: context.database.$client,
    noHandleSignals: true,
    // graphile-worker's own log lines quote error messages, which can hold user content.
    logger: new Logger(() => () => undefined),
    ...options,
  });
  runner.events.on('job:error', ({ job, error }) =>
    context.logger.error({ err: error, task: job.task_identifier }, 'Job failed'),
  );
  return runner;
}

async function startJobRunners(context: AppContext): Promise<Runner[]> {
  const answerRequest = createCompanionTask(context);
  const generalRunner = await startJobRunner(context, {
    concurrency: JOB_CONCURRENCY,
    crontab: CRONTAB,
    taskList: {
      purgeExpiredTrash: () => purgeExpiredTrash(context),
      deleteExpiredRows: () => deleteExpiredRows(context),
      answerTextRequest: answerRequest,
    },
  });
  // Reading a file takes seconds, so it has workers of its own and never delays a text request.
  const attachmentRunner = await startJobRunner(context, {
    concurrency: ATTACHMENT_JOB_CONCURRENCY,
    parsedCronItems: [],
    taskList: { answerAttachmentRequest: answerRequest },
  });
  return [generalRunner, attachmentRunner];
}

/** Runs background jobs for as long as `app` is listening. */
export function registerJobRunner(app: FastifyInstance, context: AppContext): void {
  let runnersPromise = Promise.resolve<Runner[]>([]);
  app.addHook('onListen', async () => {
    runnersPromise = startJobRunners(context);
    await runnersPromise;
  });
  app.addHook('onClose', async () => {
    await Promise.all((await runnersPromise).map((runner) => runner.stop()));
  });
}
