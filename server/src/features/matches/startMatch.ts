import { AREA_CODES } from '@droplight/core/rules/areas';
import { selectMatchQuestions } from '@droplight/core/rules/matchmaking';
import { cancelMatch, enterPhase } from '@droplight/core/rules/matchState';
import type { ServerContext } from '../../context.ts';
import { loadMatch } from './loadMatch.ts';
import type { MatchRecord } from './matchRecord.ts';
import { selectQuestionConstraints, type SearchRow } from './readQueries.ts';
import { runOptimisticTransaction } from './runOptimisticTransaction.ts';
import { saveMatchState } from './saveMatchState.ts';
import { deleteSearch, lockMatches, updateGuest } from './writeQueries.ts';

/** Selects the questions and starts the countdown. Returns null if the match changed meanwhile. */
export async function startMatch(
  context: ServerContext,
  matchId: string,
): Promise<MatchRecord | null> {
  const { db, content, clock } = context;
  const match = await loadMatch(context, matchId);
  if (match?.status !== 'waiting') return null;

  const players = await selectQuestionConstraints(db, {
    profileIds: match.players.map(({ profileId }) => profileId),
  });
  const areaCodes = AREA_CODES.filter((code) =>
    match.mode === 'ranked'
      ? players.every(({ targetAreas }) => targetAreas.includes(code))
      : code === match.areaCode,
  );
  const questions = selectMatchQuestions(
    (await content.getAllBanks(db)).flatMap(({ examPool }) => examPool),
    { areaCodes, excludedIds: players.flatMap(({ openTestQuestionIds }) => openTestQuestionIds) },
    Math.random,
  );
  if (!questions) return saveMatchState(context, match, cancelMatch(match, 'server_fault'));

  const revisionIds = questions.map(({ revisionId }) => revisionId);
  const prepared = { ...match, questions, revisionIds };
  return saveMatchState(context, prepared, enterPhase(prepared, 'countdown', clock.now()));
}

type Search = Pick<SearchRow, 'id' | 'version' | 'profileId'>;

/** Merges two searches into one live match. Returns null if either changed since it was read. */
export function startRankedMatch(
  context: ServerContext,
  [hostSearch, guestSearch]: [Search, Search],
): Promise<MatchRecord | null> {
  return runOptimisticTransaction(context, async (txContext) => {
    const { db, clock } = txContext;
    await lockMatches(db, { ids: [hostSearch.id, guestSearch.id] });
    const [deleted] = await deleteSearch(db, guestSearch);
    if (!deleted) return undefined;

    const guest = { guestId: guestSearch.profileId, minDeadlineAt: clock.now() };
    const [updated] = await updateGuest(db, { ...hostSearch, ...guest });
    if (!updated) return undefined;
    return (await startMatch(txContext, updated.id)) ?? undefined;
  });
}
