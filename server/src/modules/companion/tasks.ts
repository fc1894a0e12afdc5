import type { Task, TaskList } from 'graphile-worker';
import type { AppContext } from '../../context';
import { createBuiltInEngine } from './engines/built-in-engine';
import { companionJobSchema } from './job-queue';
import { runCompanionJob } from './run-job';

function createAnswerTask(context: AppContext): Task {
  const engine = context.companionEngine ?? createBuiltInEngine();
  return (payload, { abortSignal }) =>
    runCompanionJob(context, engine, companionJobSchema.parse(payload), abortSignal);
}

export function createCompanionTasks(context: AppContext): TaskList {
  return { answerTextRequest: createAnswerTask(context) };
}

/** These take seconds, so they run in a worker pool of their own and never delay a text request. */
export function createAttachmentTasks(context: AppContext): TaskList {
  return { answerAttachmentRequest: createAnswerTask(context) };
}
