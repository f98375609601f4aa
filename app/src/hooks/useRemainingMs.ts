import { SECOND_MS } from '@droplight/core/rules/time';
import { useSyncExternalStore } from 'react';
import { useAppSelector } from '../store/hooks';

const POLL_INTERVAL_MS = 200;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the time until `deadline` on the server's clock, rounded up to a second, at least 0. */
export function useRemainingMs(deadline: string): number {
  const serverOffsetMs = useAppSelector((state) => state.device.serverOffsetMs);
  return useSyncExternalStore(subscribeToClock, () => {
    const remainingMs = Date.parse(deadline) - (Date.now() + serverOffsetMs);
    return Math.max(0, Math.ceil(remainingMs / SECOND_MS)) * SECOND_MS;
  });
}
