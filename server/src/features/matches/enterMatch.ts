import { randomInt } from 'node:crypto';
import { generateMatchCode, MATCH_CODE_LIFETIME_MS } from '@droplight/core/rules/matchCodes';
import { SEARCH_TIMEOUT_MS } from '@droplight/core/rules/matchmaking';
import { cancelMatch } from '@droplight/core/rules/matchState';
import { MINUTE_MS } from '@droplight/core/rules/time';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/apiError.ts';
import { consumeThrottle, type ThrottlePolicy } from '../auth/throttle.ts';
import { retryOnConflict } from '../../database/retryOnConflict.ts';
import { loadActiveMatch, loadMatch } from './loadMatch.ts';
import { findSeat, type MatchRecord, type MatchRow } from './matchRecord.ts';
import { selectMatchByCode } from './readQueries.ts';
import { runOptimisticTransaction } from './runOptimisticTransaction.ts';
import { saveMatchState } from './saveMatchState.ts';
import {
  insertRating,
  insertWaitingMatch,
  lockLearner,
  lockMatches,
  updateGuest,
} from './writeQueries.ts';

const JOIN_POLICY: ThrottlePolicy = { name: 'match_join', maxCount: 10, windowMs: 5 * MINUTE_MS };
/** The least time that a host has to return to the app once their code is claimed. */
const HOST_RETURN_TIMEOUT_MS = MINUTE_MS;

/** Runs `enter` in a transaction until it returns the id of the match that the learner entered. */
function enterMatch(
  context: ServerContext,
  profileId: string,
  enter: (txContext: ServerContext, active?: MatchRecord) => Promise<string | undefined>,
): Promise<MatchRecord> {
  return retryOnConflict(() =>
    runOptimisticTransaction(context, async (txContext) => {
      await lockLearner(txContext.db, { profileId });
      await insertRating(txContext.db, { profileId });
      const matchId = await enter(txContext, await loadActiveMatch(txContext, profileId));
      return matchId ? loadMatch(txContext, matchId) : undefined;
    }),
  );
}

function isUnclaimed({ status, players }: MatchRow): boolean {
  return status === 'waiting' && players[1].profileId === null;
}

/** Withdraws an unclaimed search or code. Returns false if it changed since it was loaded. */
async function withdrawActiveMatch(
  context: ServerContext,
  active: MatchRecord | undefined,
): Promise<boolean> {
  if (!active) return true;
  if (!isUnclaimed(active))
    throw new ApiError(409, 'match_in_progress', "You're already in a match.");
  return (await saveMatchState(context, active, cancelMatch(active, 'withdrawn'))) !== null;
}

/** Opens a search or a code. Repeating the request returns it; a different request replaces it. */
export function hostMatch(
  context: ServerContext,
  hostId: string,
  { mode, areaCode }: Pick<MatchRow, 'mode' | 'areaCode'>,
): Promise<MatchRecord> {
  const now = context.clock.now();
  const lifetimeMs = mode === 'ranked' ? SEARCH_TIMEOUT_MS : MATCH_CODE_LIFETIME_MS;

  return enterMatch(context, hostId, async (txContext, active) => {
    const isRepeat = active?.mode === mode && active.areaCode === areaCode;
    if (isRepeat && isUnclaimed(active) && now < active.deadlineAt) return active.id;
    if (!(await withdrawActiveMatch(txContext, active))) return undefined;

    const [inserted] = await insertWaitingMatch(txContext.db, {
      mode,
      areaCode,
      hostId,
      code: mode === 'friend' ? generateMatchCode(randomInt) : null,
      deadlineAt: new Date(now.getTime() + lifetimeMs),
      now,
    });
    return inserted?.id;
  });
}

function assertJoinable(
  match: MatchRow | undefined,
  guestId: string,
  now: Date,
): asserts match is MatchRow {
  if (!match)
    throw new ApiError(404, 'code_unknown', 'No match has that code. Check it and try again.');
  if (findSeat(match, guestId) === 0)
    throw new ApiError(409, 'code_own', "That's your own code. Send it to a friend.");
  if (match.players[1].profileId || match.revisionIds.length > 0)
    throw new ApiError(409, 'code_used', 'That code has already been used. Ask for a new one.');
  if (match.status !== 'waiting' || now >= match.deadlineAt)
    throw new ApiError(410, 'code_expired', 'That code has expired. Ask for a new one.');
}

/** Claims `code`. Play starts once both players are connected. */
export async function joinMatch(
  context: ServerContext,
  guestId: string,
  code: string,
): Promise<MatchRecord> {
  const now = context.clock.now();
  await consumeThrottle(context.db, JOIN_POLICY, guestId, now);

  return enterMatch(context, guestId, async (txContext, active) => {
    const [match] = await selectMatchByCode(txContext.db, { code });
    assertJoinable(match, guestId, now);
    if (active) await lockMatches(txContext.db, { ids: [active.id, match.id] });
    if (!(await withdrawActiveMatch(txContext, active))) return undefined;

    const minDeadlineAt = new Date(now.getTime() + HOST_RETURN_TIMEOUT_MS);
    const [updated] = await updateGuest(txContext.db, { ...match, guestId, minDeadlineAt });
    return updated?.id;
  });
}
