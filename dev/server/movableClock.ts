import type { Clock } from '@droplight/server/context';

export interface MovableClock extends Clock {
  advance(durationMs: number): void;
}

/** Follows the system clock, plus an offset that only grows. */
export function createMovableClock(): MovableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}
