import { addAbortListener } from 'node:events';
import { Logger, run, type TaskList } from 'graphile-worker';
import type { ServerContext } from '../context.ts';
import { defineStatement } from '../database/statement.ts';
import type { PeriodicTask } from '../http/feature.ts';

const JOB_CONCURRENCY = 4;
const RESTART_DELAY_MS = 500;

/** Adds a job. Inside a transaction, the job exists only if the transaction commits. */
export const enqueueJob = defineStatement<{
  name: string;
  payload: Record<string, unknown>;
  maxAttempts: number;
}>(
  'enqueue_job',
  'select from graphile_worker.add_job($name, $payload::json, max_attempts => $maxAttempts)',
);

async function runJobs(
  taskList: TaskList,
  { pool, log }: ServerContext,
  signal: AbortSignal,
): Promise<void> {
  const runner = await run({
    pgPool: pool,
    taskList,
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: [],
    noHandleSignals: true,
    // Without batching, a database error while releasing a job is an unhandled rejection that ends
    // the process. With it, the runner stops instead.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      if (String(level) === 'error') log.error(message);
    }),
  });

  // `runner.promise` reports a failed stop.
  const listener = addAbortListener(signal, () => void runner.stop().catch(() => {}));
  try {
    await runner.promise;
  } finally {
    listener[Symbol.dispose]();
  }
}

/** Returns a task that keeps a job runner going, and starts a new one whenever it stops. */
export function createJobRunnerTask(taskList: TaskList): PeriodicTask {
  return {
    name: 'runJobs',
    intervalMs: RESTART_DELAY_MS,
    run: (context, signal) => runJobs(taskList, context, signal),
  };
}
