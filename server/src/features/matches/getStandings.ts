import type {
  ChallengeSummary,
  Leaderboard,
  LeaderboardEntry,
  LeaderboardQuery,
  Rating,
} from '@droplight/core/contract/matches';
import { getNextTier, getTier, TIER_MIN_ELO, type Tier } from '@droplight/core/rules/rating';
import type { ServerContext } from '../../context.ts';
import { getFirstRow } from '../../database/client.ts';
import {
  selectPlayerCounts,
  selectStanding,
  selectTopStandings,
  type EloRange,
  type StandingRow,
} from './leaderboardQueries.ts';
import { attachQuestions } from './loadMatch.ts';
import { requireSeat } from './matchRecord.ts';
import { toMatchView } from './matchViews.ts';
import { selectRecentMatches } from './readQueries.ts';

const RECENT_MATCH_COUNT = 10;
const MAX_SQL_INTEGER = 2 ** 31 - 1;

/** Returns the ratings of `tier`, or all ratings if it is null. */
function getEloRange(tier: Tier | null): EloRange {
  const nextTier = tier && getNextTier(tier);
  return {
    minElo: Math.max(TIER_MIN_ELO[tier ?? 'bronze'], -MAX_SQL_INTEGER),
    maxElo: nextTier ? TIER_MIN_ELO[nextTier] : MAX_SQL_INTEGER,
  };
}

function toRating({ elo, matches, wins }: StandingRow, rank: number): Rating {
  return { elo, tier: getTier(elo), matches, wins, rank: matches > 0 ? rank : null };
}

export async function getChallengeSummary(
  context: ServerContext,
  profileId: string,
): Promise<ChallengeSummary> {
  const { db } = context;
  const standing = getFirstRow(await selectStanding(db, { profileId }));
  const { higherRatedCount } = getFirstRow(
    await selectPlayerCounts(db, { ...getEloRange(null), elo: standing.elo }),
  );

  const recentMatches = [];
  for (const row of await selectRecentMatches(db, { profileId, limit: RECENT_MATCH_COUNT })) {
    recentMatches.push(toMatchView(requireSeat(await attachQuestions(context, row), profileId)));
  }
  return { rating: toRating(standing, higherRatedCount + 1), recentMatches };
}

/** In the tier view, ranks count from the top of that tier. */
export async function getLeaderboard(
  { db }: ServerContext,
  profileId: string,
  query: LeaderboardQuery,
): Promise<Leaderboard> {
  const standing = getFirstRow(await selectStanding(db, { profileId }));
  const ownTier = getTier(standing.elo);
  const tier = query.view === 'tier' ? (query.tier ?? ownTier) : null;
  const range = getEloRange(tier);

  const topRows = await selectTopStandings(db, range);
  const { playerCount, higherRatedCount } = getFirstRow(
    await selectPlayerCounts(db, { ...range, elo: standing.elo }),
  );

  const toEntry = (row: StandingRow, rank: number): LeaderboardEntry => ({
    ...toRating(row, rank),
    displayName: row.displayName,
    isOwn: row.profileId === profileId,
  });
  const entries = topRows.map((row) => toEntry(row, row.rank));
  const needsOwnEntry = (tier ?? ownTier) === ownTier && !entries.some(({ isOwn }) => isOwn);
  const ownEntry = needsOwnEntry ? toEntry(standing, higherRatedCount + 1) : null;
  return { tier, playerCount, entries, ownEntry };
}
