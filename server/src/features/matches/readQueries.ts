import type { AreaCode } from '@droplight/core/rules/areas';
import { defineStatement } from '../../database/statement.ts';
import type { MatchRow } from './matchRecord.ts';

const SELECT_MATCHES = `select id, version, mode, code, area_code as "areaCode", status, phase,
    deadline_at as "deadlineAt", closed_round_count as "closedRoundCount", choices, scores,
    winner_seat as "winnerSeat", elo_delta as "eloDelta", end_reason as "endReason",
    finished_at as "finishedAt", to_json(revision_ids) as "revisionIds",
    (select json_agg(json_build_object(
        'profileId', player.id, 'elo', player.elo,
        'displayName', (select display_name from profiles where id = player.id),
        'connectionId',
          case when session_id is not null and disconnected_at is null then connection_id end,
        'processId', process_id, 'disconnectedAt', disconnected_at
      ) order by seat)
     from (values (0, host_id, host_elo), (1, guest_id, guest_elo)) as player (seat, id, elo)
     left join lateral (
       select * from match_connections where profile_id = player.id limit 1
     ) connection on true) as players
  from matches`;

const IS_ACTIVE_MATCH = 'id = (select match_id from active_players where profile_id = $profileId)';

export const selectMatch = defineStatement<{ id: string }, MatchRow>(
  'select_match',
  `${SELECT_MATCHES} where id = $id`,
);

export const selectActiveMatch = defineStatement<{ profileId: string }, MatchRow>(
  'select_active_match',
  `${SELECT_MATCHES} where ${IS_ACTIVE_MATCH}`,
);

export const selectMatchByCode = defineStatement<{ code: string }, MatchRow>(
  'select_match_by_code',
  `${SELECT_MATCHES} where code = $code`,
);

export const selectRecentMatches = defineStatement<{ profileId: string; limit: number }, MatchRow>(
  'select_recent_matches',
  `${SELECT_MATCHES} where id = any(array(
     (select id from matches where host_id = $profileId and status = 'finished'
      order by finished_at desc limit $limit)
     union all
     (select id from matches where guest_id = $profileId and status = 'finished'
      order by finished_at desc limit $limit)
   ))
   order by finished_at desc limit $limit`,
);

export interface SearchRow {
  id: string;
  version: number;
  profileId: string;
  elo: number;
  createdAt: Date;
}

function buildIsReachableCondition(profileIdColumn: string): string {
  return `exists (select from match_connections where profile_id = ${profileIdColumn}
    and disconnected_at is null and session_id is not null)`;
}

export const selectConnectedSearches = defineStatement<{ now: Date }, SearchRow>(
  'select_connected_searches',
  `select id, version, host_id as "profileId", host_elo as elo, created_at as "createdAt"
   from matches where status = 'waiting' and deadline_at > $now and mode = 'ranked'
     and guest_id is null and ${buildIsReachableCondition('host_id')}
   order by deadline_at limit 200`,
);

/** Waiting matches whose two seats are taken by connected players. */
export const selectStartableMatchIds = defineStatement<{ now: Date }, { id: string }>(
  'select_startable_match_ids',
  `select id from matches where status = 'waiting' and deadline_at > $now
     and ${buildIsReachableCondition('host_id')} and ${buildIsReachableCondition('guest_id')}`,
);

/**
 * Matches past a deadline or with a player past the forfeit timeout. An open round is held until
 * both players' processes have renewed their leases after its deadline: a process that has not
 * may have died with an answer unread.
 */
export const selectDueMatchIds = defineStatement<
  { now: Date; forfeitCutoff: Date },
  { id: string }
>(
  'select_due_match_ids',
  `select id from matches where status in ('waiting', 'live') and deadline_at <= $now
     and (phase is distinct from 'question' or not exists (
       select from match_connections join process_leases using (process_id)
       where profile_id in (host_id, guest_id) and disconnected_at is null
         and now() - renewed_at > $now - deadline_at))
   union
   select id from match_connections join active_players using (profile_id)
     join matches on id = match_id
   where disconnected_at < $forfeitCutoff and status = 'live'`,
);

export const selectQuestionConstraints = defineStatement<
  { profileIds: (string | null)[] },
  { targetAreas: AreaCode[]; openTestQuestionIds: string[] }
>(
  'select_match_question_constraints',
  `select target_areas as "targetAreas",
     (select coalesce(json_agg(revision.item_id), '[]')
      from attempts join content_revisions revision on revision.id = any(attempts.revision_ids)
      where profile_id = profiles.id and kind = 'full'
        and status = 'in_progress') as "openTestQuestionIds"
   from profiles where id = any($profileIds)`,
);
