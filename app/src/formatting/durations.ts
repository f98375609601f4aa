import { SECOND_MS } from '@droplight/core/rules/time';

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats time left as "74:05". Rounds up, so "0:00" appears only at the deadline. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return `${Math.floor(totalSeconds / 60)}:${padTwoDigits(totalSeconds % 60)}`;
}
