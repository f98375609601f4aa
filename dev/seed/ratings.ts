import type { ServerContext } from '@droplight/server/context';
import { ratings } from '@droplight/server/features/matches/tables';

/** Overwrites a learner's rating. They are on the leaderboard only if `matches` is above 0. */
export async function setRating(
  { db }: Pick<ServerContext, 'db'>,
  profileId: string,
  rating: { elo: number; matches?: number },
): Promise<void> {
  await db
    .insert(ratings)
    .values({ profileId, ...rating })
    .onConflictDoUpdate({ target: ratings.profileId, set: rating });
}

/** Inserts `playerCount` ranked players, with ratings from 300 to 2100 that cluster around 1200. */
export async function insertRankedPlayers(
  { pool }: Pick<ServerContext, 'pool'>,
  playerCount: number,
): Promise<void> {
  await pool.query(
    `with profile as (
       -- Inserting in id order keeps index writes sequential.
       insert into profiles (id, display_name, created_at)
       select gen_random_uuid() as id, 'Tech ' || 1000 + number, now()
       from generate_series(1, $1) as number order by id returning id
     )
     insert into ratings (profile_id, elo, matches, wins)
     select id, 300 + 600 * (random() + random() + random()), 20, 10 from profile`,
    [playerCount],
  );
}
