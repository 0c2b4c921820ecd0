import { Logger, parseCronItems, type RunnerOptions, type Task, type TaskList } from 'graphile-worker';
import * as v from 'valibot';
import { runCompanyTransaction } from '../database/transactions.ts';
import type { ServerDependencies } from '../module.ts';
import { enqueueForEachCompany, type Job } from './job.ts';

const WORKER_CONCURRENCY = 3;
const SCHEDULER_TASK_NAME = 'enqueue_for_each_company';
const payloadSchema = v.object({ companyId: v.string(), recordId: v.string() });

function createTask(job: Job, dependencies: ServerDependencies): Task {
  return (payload, helpers) => {
    const { companyId, recordId } = v.parse(payloadSchema, payload);
    return job.run({
      recordId,
      isLastAttempt: helpers.job.attempts >= helpers.job.max_attempts,
      runTransaction: (callback, options) => runCompanyTransaction(dependencies, { ...options, companyId }, callback),
    });
  };
}

export function createWorkerOptions(jobs: Job[], dependencies: ServerDependencies): RunnerOptions {
  const { config, logger } = dependencies.services;
  const taskList: TaskList = Object.fromEntries(jobs.map((job) => [job.name, createTask(job, dependencies)]));
  taskList[SCHEDULER_TASK_NAME] = (payload) =>
    enqueueForEachCompany(dependencies, v.parse(v.object({ name: v.string() }), payload));
  const logLevels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

  return {
    connectionString: config.DATABASE_URL,
    concurrency: WORKER_CONCURRENCY,
    maxPoolSize: WORKER_CONCURRENCY + 1,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => logger[logLevels[level]](message)),
    taskList,
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) =>
        schedule ? [{ task: SCHEDULER_TASK_NAME, identifier: name, match: schedule, payload: { name } }] : [],
      ),
    ),
  };
}
