// graphile-worker keeps the job of a killed server locked for four hours. Each request therefore
// has a standby job, due shortly, which the running job keeps postponing and finally removes.
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../db/database';
import { idSchema } from '../../schemas';
import { deviceSettingsSchema } from './schemas';

export const STANDBY_DELAY_MS = 10_000;

export const companionJobSchema = z.object({
  taskName: z.enum(['answerTextRequest', 'answerAttachmentRequest']),
  ownerId: idSchema,
  requestId: idSchema,
  settings: deviceSettingsSchema,
  interruptionCount: z.int(),
});

export type CompanionJob = z.infer<typeof companionJobSchema>;

function getJobKey({ ownerId, requestId }: CompanionJob, role: 'primary' | 'standby'): string {
  return `companion:${ownerId}:${requestId}:${role}`;
}

/** Adds `job`, or replaces the waiting job that has `jobKey`. */
async function addJob(
  executor: Executor,
  job: CompanionJob,
  jobKey: string,
  delayMs: number,
): Promise<void> {
  await executor.execute(sql`
    select from graphile_worker.add_job(
      ${job.taskName}, ${JSON.stringify(job)}::json, job_key => ${jobKey}, max_attempts => 3,
      run_at => now() + ${delayMs} * interval '1 millisecond')`);
}

export function scheduleStandbyJob(executor: Executor, job: CompanionJob): Promise<void> {
  const standbyJob = { ...job, interruptionCount: job.interruptionCount + 1 };
  return addJob(executor, standbyJob, getJobKey(job, 'standby'), STANDBY_DELAY_MS);
}

export async function removeStandbyJob(executor: Executor, job: CompanionJob): Promise<void> {
  await executor.execute(sql`select from graphile_worker.remove_job(${getJobKey(job, 'standby')})`);
}

export async function enqueueCompanionJob(executor: Executor, job: CompanionJob): Promise<void> {
  await addJob(executor, job, getJobKey(job, 'primary'), 0);
  await scheduleStandbyJob(executor, job);
}
