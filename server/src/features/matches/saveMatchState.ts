import {
  calculateScores,
  isMatchActive,
  type MatchState,
  type SeatPair,
} from '@droplight/core/rules/matchState';
import { calculateEloDeltas } from '@droplight/core/rules/rating';
import type { ServerContext } from '../../context.ts';
import { getKeys, type MatchRecord } from './matchRecord.ts';
import { updateActiveMatch, updateEndedMatch } from './writeQueries.ts';

function getEloDelta({ mode, players }: MatchRecord, state: MatchState): SeatPair<number> {
  if (mode !== 'ranked' || state.status !== 'finished') return [0, 0];
  const hostResult = state.winnerSeat === null ? 0.5 : Number(state.winnerSeat === 0);
  return calculateEloDeltas(players[0].elo, players[1].elo, hostResult);
}

/** Stores `state` as the next version of `match`. Returns null if `match` is no longer current. */
export async function saveMatchState(
  { db, clock }: ServerContext,
  match: MatchRecord,
  state: MatchState,
): Promise<MatchRecord | null> {
  if (state === match) return match;

  const now = clock.now();
  const isActive = isMatchActive(state);
  const updated: MatchRecord = {
    ...match,
    ...state,
    scores: calculateScores(state, getKeys(match)),
    eloDelta: getEloDelta(match, state),
    finishedAt: isActive ? null : now,
  };
  const [revealedRevisionId = null] = match.revisionIds.slice(
    match.closedRoundCount,
    state.closedRoundCount,
  );

  const updateMatch = isActive ? updateActiveMatch : updateEndedMatch;
  const [saved] = await updateMatch(db, {
    ...updated,
    choicesJson: JSON.stringify(state.choices),
    revealedRevisionId,
    now,
  });
  return saved ? { ...updated, version: saved.version } : null;
}
