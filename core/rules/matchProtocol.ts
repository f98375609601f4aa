import type { Match } from '../contract/matches.ts';
import { SECOND_MS } from './time.ts';

export const MATCH_SOCKET_PATH = '/matches/socket';
export const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;
/** Either side drops a socket that delivers no message for this long: two missed heartbeats. */
export const SOCKET_IDLE_TIMEOUT_MS = 12 * SECOND_MS;

export const SOCKET_CLOSE_CODES = {
  serverError: 1011,
  invalidMessage: 4400,
  unauthorized: 4401,
  replaced: 4409,
  rateLimited: 4429,
};

export function getMatchSocketUrl(apiUrl: string): string {
  return apiUrl.replace(/^http/, 'ws') + MATCH_SOCKET_PATH;
}

type Snapshot = Pick<Match, 'id' | 'version' | 'status'>;

/** Returns whether `incoming` should replace `current`. Snapshots can arrive twice or reordered. */
export function isNewerSnapshot(incoming: Snapshot, current: Snapshot | null): boolean {
  if (!current) return true;
  if (incoming.id === current.id) return incoming.version > current.version;
  // A paired search continues under the opponent's match id.
  if (incoming.status === 'live') return true;
  return incoming.status === 'waiting' && current.status !== 'live';
}
