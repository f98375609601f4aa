import { Logger, run, type Runner, type TaskList } from 'graphile-worker';
import type { ServerContext } from '../context.ts';
import { defineStatement } from '../database/statement.ts';

const JOB_CONCURRENCY = 4;

/** Adds a job. Inside a transaction, the job exists only if the transaction commits. */
export const enqueueJob = defineStatement<{
  name: string;
  payload: Record<string, unknown>;
  maxAttempts: number;
}>(
  'enqueue_job',
  'select from graphile_worker.add_job($name, $payload::json, max_attempts => $maxAttempts)',
);

export function startJobRunner(taskList: TaskList, { pool, log }: ServerContext): Promise<Runner> {
  return run({
    pgPool: pool,
    taskList,
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: [],
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (String(level) === 'error') log.error(message);
    }),
  });
}
