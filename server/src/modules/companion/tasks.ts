import type { Task } from 'graphile-worker';
import type { AppContext } from '../../context';
import { createBuiltInEngine } from './engines/built-in-engine';
import type { CompanionEngine } from './engines/engine';
import { createModelEngine } from './engines/model-engine';
import { companionJobSchema } from './job-queue';
import { runCompanionJob } from './run-job';

function createConfiguredEngine({ config, database }: AppContext): CompanionEngine {
  const {
    COMPANION_MODEL_URL: url,
    COMPANION_MODEL_NAME: name,
    COMPANION_MODEL_API_KEY: apiKey,
  } = config;
  return url ? createModelEngine(database, { url, name, apiKey }) : createBuiltInEngine(database);
}

export function createCompanionTask(context: AppContext): Task {
  const engine = context.companionEngine ?? createConfiguredEngine(context);
  return (payload, { abortSignal }) =>
    runCompanionJob(context, engine, companionJobSchema.parse(payload), abortSignal);
}
