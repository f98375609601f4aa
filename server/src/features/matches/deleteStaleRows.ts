import { DAY_MS, MINUTE_MS } from '@droplight/core/rules/time';
import type { ServerContext } from '../../context.ts';
import { deleteIdleConnections } from './realtime/presenceQueries.ts';
import { deleteUnplayedMatches } from './writeQueries.ts';

/** Until then, a code is reported as expired instead of unknown. */
const UNPLAYED_MATCH_RETENTION_MS = 7 * DAY_MS;
const CLOSED_CONNECTION_RETENTION_MS = MINUTE_MS;

export async function deleteStaleMatchRows({ db, clock }: ServerContext): Promise<void> {
  const nowMs = clock.now().getTime();
  await deleteUnplayedMatches(db, { cutoff: new Date(nowMs - UNPLAYED_MATCH_RETENTION_MS) });
  await deleteIdleConnections(db, { cutoff: new Date(nowMs - CLOSED_CONNECTION_RETENTION_MS) });
}
