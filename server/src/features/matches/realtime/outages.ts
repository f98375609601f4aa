import { applyOutage } from '@droplight/core/rules/matchState';
import type { ServerContext } from '../../../context.ts';
import { runInTransaction } from '../../../database/client.ts';
import { retryOnConflict } from '../../../database/retryOnConflict.ts';
import { loadMatch } from '../loadMatch.ts';
import { saveMatchState } from '../saveMatchState.ts';
import { deleteExpiredLeases, markProcessDisconnected } from './presenceQueries.ts';

export async function compensateOutage(
  context: ServerContext,
  matchId: string,
  outageMs: number,
): Promise<void> {
  await retryOnConflict(async () => {
    const match = await loadMatch(context, matchId);
    if (!match) return undefined;
    return saveMatchState(context, match, applyOutage(match, outageMs, context.clock.now()));
  });
}

/**
 * Marks the players of every process whose lease has expired as disconnected from now, and shifts
 * or cancels their matches. Returns the ids of those matches.
 */
export function recoverExpiredProcesses(context: ServerContext): Promise<string[]> {
  return runInTransaction(context.pool, async (tx) => {
    const matchIds: string[] = [];
    for (const { processId, ageMs: outageMs } of await deleteExpiredLeases(tx, {})) {
      const now = context.clock.now();
      for (const { matchId } of await markProcessDisconnected(tx, { processId, outageMs, now })) {
        await compensateOutage({ ...context, db: tx }, matchId, outageMs);
        matchIds.push(matchId);
      }
    }
    return matchIds;
  });
}
