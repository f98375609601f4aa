import { applyQuit, cancelMatch } from '@droplight/core/rules/matchState';
import type { ServerContext } from '../../context.ts';
import { retryOnConflict } from '../../database/retryOnConflict.ts';
import { loadActiveMatch, loadMatch } from './loadMatch.ts';
import { getKeys, requireSeat, type MatchRecord, type SeatedMatch } from './matchRecord.ts';
import { saveMatchState } from './saveMatchState.ts';

export function saveQuit(
  context: ServerContext,
  { match, seat }: SeatedMatch,
): Promise<MatchRecord | null> {
  return saveMatchState(context, match, applyQuit(match, seat, getKeys(match)));
}

export function quitMatch(
  context: ServerContext,
  profileId: string,
  matchId: string,
): Promise<MatchRecord> {
  return retryOnConflict(async () =>
    saveQuit(context, requireSeat(await loadMatch(context, matchId), profileId)),
  );
}

/** Withdraws a search or code. A match that has just started continues, so this never loses one. */
export function cancelWaitingMatch(
  context: ServerContext,
  profileId: string,
): Promise<MatchRecord | undefined> {
  return retryOnConflict(async () => {
    const match = await loadActiveMatch(context, profileId);
    if (match?.status !== 'waiting') return match;
    return saveMatchState(context, match, cancelMatch(match, 'withdrawn'));
  });
}
