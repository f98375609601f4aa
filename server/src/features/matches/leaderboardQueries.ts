import { INITIAL_ELO } from '@droplight/core/rules/rating';
import { defineStatement } from '../../database/statement.ts';

export interface StandingRow {
  profileId: string;
  displayName: string;
  elo: number;
  matches: number;
  wins: number;
}

/** Includes `minElo` and excludes `maxElo`. */
export interface EloRange {
  minElo: number;
  maxElo: number;
}

export const selectStanding = defineStatement<{ profileId: string }, StandingRow>(
  'select_standing',
  `select id as "profileId", display_name as "displayName", coalesce(elo, ${INITIAL_ELO}) as elo,
     coalesce(matches, 0) as matches, coalesce(wins, 0) as wins
   from profiles left join ratings on profile_id = id where id = $profileId`,
);

export const selectTopStandings = defineStatement<EloRange, StandingRow & { rank: number }>(
  'select_top_standings',
  `select profile_id as "profileId", elo, matches, wins,
     (select display_name from profiles where id = profile_id) as "displayName",
     rank() over (order by elo desc)::int
   from (
     select * from ratings where matches > 0 and elo >= $minElo and elo < $maxElo
     order by elo desc, profile_id desc limit 100
   ) top_ratings
   order by elo desc, profile_id desc`,
);

export const selectPlayerCounts = defineStatement<
  EloRange & { elo: number },
  { playerCount: number; higherRatedCount: number }
>(
  'select_player_counts',
  `select coalesce(sum(player_count), 0)::int as "playerCount",
     coalesce(sum(player_count) filter (where elo > $elo), 0)::int as "higherRatedCount"
   from rating_counts where elo >= $minElo and elo < $maxElo`,
);
