import type { ServerContext } from '@droplight/server/context';

/** Returns a context whose clock is `offsetMs` ahead; a negative offset seeds past activity. */
export function shiftClock(context: ServerContext, offsetMs: number): ServerContext {
  return { ...context, clock: { now: () => new Date(context.clock.now().getTime() + offsetMs) } };
}
