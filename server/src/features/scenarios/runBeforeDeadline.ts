import type { Clock } from '../../context.ts';

const CLOCK_POLL_INTERVAL_MS = 250;

/**
 * Calls `operation` with a signal that aborts when `clock` reaches `deadline`. It polls because
 * `AbortSignal.timeout` measures elapsed time, which can differ from the injected clock.
 */
export async function runBeforeDeadline<Result>(
  clock: Clock,
  deadline: Date,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setInterval(() => {
    if (clock.now() >= deadline) {
      controller.abort(new Error(`Deadline ${deadline.toISOString()} exceeded`));
    }
  }, CLOCK_POLL_INTERVAL_MS);
  try {
    return await operation(controller.signal);
  } finally {
    clearInterval(timer);
  }
}
