import { acquireKeyLock } from '../../database/acquireKeyLock.ts';
import type { Database } from '../../database/client.ts';
import { defineStatement } from '../../database/statement.ts';
import type { MatchRow } from './matchRecord.ts';

// Each statement is atomic, and returns no row if it lost a race with another write.

type VersionedId = Pick<MatchRow, 'id' | 'version'>;

export const insertRating = defineStatement<{ profileId: string }>(
  'insert_rating',
  'insert into ratings (profile_id) values ($profileId) on conflict do nothing',
);

/** Serializes one learner's requests to enter a match, until the transaction ends. */
export async function lockLearner(
  tx: Database,
  { profileId }: { profileId: string },
): Promise<void> {
  await acquireKeyLock(tx, { key: `match:${profileId}` });
}

/** A transaction that writes several matches locks them first, in id order, to avoid deadlock. */
export const lockMatches = defineStatement<{ ids: string[] }>(
  'lock_matches',
  'select from matches where id = any($ids) order by id for update',
);

export const insertWaitingMatch = defineStatement<
  Pick<MatchRow, 'mode' | 'code' | 'areaCode' | 'deadlineAt'> & { hostId: string; now: Date },
  { id: string }
>(
  'insert_waiting_match',
  `with match as (
     insert into matches (mode, code, area_code, host_id, host_elo, deadline_at, created_at)
     select $mode, $code, $areaCode, profile_id, elo, $deadlineAt, $now
     from ratings where profile_id = $hostId
     on conflict do nothing returning id, host_id
   )
   insert into active_players (profile_id, match_id) select host_id, id from match
   returning match_id as id`,
);

export const updateGuest = defineStatement<
  VersionedId & { guestId: string; minDeadlineAt: Date },
  { id: string }
>(
  'update_match_guest',
  `with match as (
     update matches set guest_id = profile_id, guest_elo = elo, version = version + 1,
       deadline_at = greatest(deadline_at, $minDeadlineAt)
     from ratings where id = $id and version = $version and profile_id = $guestId
     returning id, guest_id
   )
   insert into active_players (profile_id, match_id) select guest_id, id from match
   returning match_id as id`,
);

export const deleteSearch = defineStatement<VersionedId, { id: string }>(
  'delete_search',
  'delete from matches where id = $id and version = $version returning id',
);

type StateParams = MatchRow & {
  choicesJson: string;
  /** The question whose key this write reveals, if any. */
  revealedRevisionId: string | null;
  now: Date;
};

const UPDATE_STATE = `match as (
    update matches set status = $status, phase = $phase, deadline_at = $deadlineAt,
      revision_ids = $revisionIds, closed_round_count = $closedRoundCount, choices = $choicesJson,
      scores = $scores, winner_seat = $winnerSeat, elo_delta = $eloDelta, end_reason = $endReason,
      finished_at = $finishedAt, version = version + 1
    where id = $id and version = $version returning *
  ), player as (
    -- A locked profile is being deleted by a transaction that is waiting for this match.
    select profiles.id from match join profiles on profiles.id in (host_id, guest_id)
    where $revealedRevisionId::uuid is not null for key share of profiles skip locked
  ), saved_history as (
    insert into question_history as history (profile_id, area_code, question_id, marked_at)
    select player.id, area_code, item_id, $now
    from player join content_revisions revision on revision.id = $revealedRevisionId
    on conflict (profile_id, area_code, question_id)
      do update set marked_at = excluded.marked_at where history.marked_at is null
  )`;

export const updateActiveMatch = defineStatement<StateParams, { version: number }>(
  'update_active_match',
  `with ${UPDATE_STATE} select version from match`,
);

/** Writes the result and both ratings together, so a match is rated exactly once. */
export const updateEndedMatch = defineStatement<StateParams, { version: number }>(
  'update_ended_match',
  `with ${UPDATE_STATE}, released as (
     delete from active_players where match_id = (select id from match)
   ), rated as (
     update ratings set elo = elo + delta, best_elo = greatest(best_elo, elo + delta),
       matches = matches + 1, wins = wins + (seat is not distinct from winner_seat)::int
     from match, lateral (values (0, host_id, elo_delta[1]), (1, guest_id, elo_delta[2]))
       as result (seat, player_id, delta)
     where profile_id = player_id and mode = 'ranked' and status = 'finished'
   )
   select version from match`,
);

/** Searches and codes that never became a match. */
export const deleteUnplayedMatches = defineStatement<{ cutoff: Date }>(
  'delete_unplayed_matches',
  `delete from matches where end_reason in ('expired', 'withdrawn') and created_at < $cutoff`,
);
