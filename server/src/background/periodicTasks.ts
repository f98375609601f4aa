import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerContext } from '../context.ts';
import type { PeriodicTask } from '../http/feature.ts';

async function repeatTask(
  task: PeriodicTask,
  context: ServerContext,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await sleep(task.intervalMs, undefined, { signal });
      await task.run(context, signal);
    } catch (error) {
      if (!signal.aborted)
        context.log.error({ err: error, task: task.name }, 'Periodic task failed');
    }
  }
}

/** Starts `tasks` and returns a function that stops them after their current run. */
export function startPeriodicTasks(
  tasks: PeriodicTask[],
  context: ServerContext,
): () => Promise<void> {
  const controller = new AbortController();
  const loops = tasks.map((task) => repeatTask(task, context, controller.signal));
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
