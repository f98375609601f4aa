import {
  applyAnswer,
  applyDeadline,
  SEATS,
  type MatchState,
  type SeatPair,
} from '@droplight/core/rules/matchState';
import { OPTION_LETTERS } from '@droplight/core/rules/questionFormat';
import type { ServerContext } from '@droplight/server/context';
import { getFirstRow, runInTransaction } from '@droplight/server/database/client';
import { getKeys, type MatchRecord } from '@droplight/server/features/matches/matchRecord';
import { saveMatchState } from '@droplight/server/features/matches/saveMatchState';
import { startMatch } from '@droplight/server/features/matches/startMatch';
import {
  insertRating,
  insertWaitingMatch,
  updateGuest,
} from '@droplight/server/features/matches/writeQueries';

/** Answers an open round for both seats, or else skips to the next phase. */
function getNextState(match: MatchRecord, scores: SeatPair<number>, now: Date): MatchState {
  const keys = getKeys(match);
  if (match.phase !== 'question') return applyDeadline(match, keys, match.deadlineAt);

  const roundIndex = match.closedRoundCount;
  const key = keys[roundIndex] ?? 0;
  let state: MatchState = match;
  for (const seat of SEATS) {
    const chosenIndex = roundIndex < scores[seat] ? key : (key + 1) % OPTION_LETTERS.length;
    state = applyAnswer(state, seat, { roundIndex, chosenIndex }, now);
  }
  return state;
}

/**
 * Plays a whole ranked match that ends with `scores`, and returns its id. One transaction hides it
 * from a running server, which would time out a match dated in the past.
 */
export function completeRankedMatch(
  context: ServerContext,
  [hostId, guestId]: SeatPair<string>,
  scores: SeatPair<number>,
): Promise<string> {
  const now = context.clock.now();
  return runInTransaction(context.pool, async (tx) => {
    const txContext = { ...context, db: tx };
    for (const profileId of [hostId, guestId]) await insertRating(tx, { profileId });
    const search = { mode: 'ranked', code: null, areaCode: null, deadlineAt: now } as const;
    const { id } = getFirstRow(await insertWaitingMatch(tx, { ...search, hostId, now }));
    await updateGuest(tx, { id, version: 0, guestId, minDeadlineAt: now });

    let match = await startMatch(txContext, id);
    while (match?.status === 'live')
      match = await saveMatchState(txContext, match, getNextState(match, scores, now));
    return id;
  });
}
