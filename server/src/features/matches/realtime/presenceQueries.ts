import { defineStatement, type Statement } from '../../../database/statement.ts';

// Leases use the database's clock, so clock skew between processes cannot expire one.
const LEASE_AGE_MS = `(extract(epoch from now() - renewed_at) * 1000)::float8`;
const IS_LEASE_EXPIRED = `renewed_at < now() - interval '5 seconds'`;

export const insertLease = defineStatement<{ processId: string }>(
  'insert_process_lease',
  'insert into process_leases (process_id) values ($processId) on conflict do nothing',
);

/** Returns no row if the lease has expired. */
export const renewLease = defineStatement<{ processId: string }, { processId: string }>(
  'renew_process_lease',
  `update process_leases set renewed_at = now()
   where process_id = $processId and not ${IS_LEASE_EXPIRED} returning process_id as "processId"`,
);

export const deleteExpiredLeases = defineStatement<object, { processId: string; ageMs: number }>(
  'delete_expired_process_leases',
  `delete from process_leases where ${IS_LEASE_EXPIRED}
   returning process_id as "processId", ${LEASE_AGE_MS} as "ageMs"`,
);

export const selectOpenConnection = defineStatement<
  { profileId: string },
  { connectionId: string; processId: string; leaseAgeMs: number }
>(
  'select_open_match_connection',
  `select connection_id as "connectionId", process_id as "processId",
     ${LEASE_AGE_MS} as "leaseAgeMs"
   from match_connections join process_leases using (process_id)
   where profile_id = $profileId and disconnected_at is null`,
);

/**
 * Defines a write to `match_connections` that also increments the version of each affected match,
 * and returns those matches. A concurrent writer then reloads, and publishes to the right sockets.
 */
function definePresenceWrite<Params extends object>(
  name: string,
  sql: string,
): Statement<Params, { matchId: string }> {
  return defineStatement(
    name,
    `with connection as (${sql} returning profile_id), affected as (
       select id from matches where id = any(array(
         select match_id from connection join active_players using (profile_id)
       )) order by id for no key update
     )
     update matches set version = version + 1 where id = any(array(select id from affected))
     returning id as "matchId"`,
  );
}

interface ConnectionId {
  profileId: string;
  connectionId: string;
}

type NewConnection = ConnectionId & { sessionId: string; processId: string };

export const upsertConnection = definePresenceWrite<NewConnection>(
  'upsert_match_connection',
  `insert into match_connections (profile_id, connection_id, session_id, process_id)
   values ($profileId, $connectionId, $sessionId, $processId)
   on conflict (profile_id) do update set connection_id = $connectionId, session_id = $sessionId,
     process_id = $processId, disconnected_at = null`,
);

export const markDisconnected = definePresenceWrite<ConnectionId & { disconnectedAt: Date }>(
  'mark_match_connection_disconnected',
  `update match_connections set disconnected_at = $disconnectedAt
   where profile_id = $profileId and connection_id = $connectionId and disconnected_at is null`,
);

/** The outage does not count toward the forfeit timeout of a player who was already disconnected. */
export const markProcessDisconnected = definePresenceWrite<{
  processId: string;
  outageMs: number;
  now: Date;
}>(
  'mark_match_process_disconnected',
  `update match_connections
   set disconnected_at = least($now, disconnected_at + $outageMs * interval '1 millisecond')
   where process_id = $processId`,
);

export const markReconnected = definePresenceWrite<{ connectionIds: string[] }>(
  'mark_match_connections_reconnected',
  'update match_connections set disconnected_at = null where connection_id = any($connectionIds)',
);

export const deleteIdleConnections = defineStatement<{ cutoff: Date }>(
  'delete_idle_match_connections',
  `delete from match_connections connection where disconnected_at < $cutoff
     and not exists (select from active_players where profile_id = connection.profile_id)`,
);
