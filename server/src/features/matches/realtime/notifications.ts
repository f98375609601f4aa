import type { Database } from '../../../database/client.ts';
import { defineStatement } from '../../../database/statement.ts';
import type { MatchRow } from '../matchRecord.ts';

/** Carries ids only: the receiving process reads the state from the database. */
export type Notification = { processId: string } & (
  { type: 'match_changed'; matchId: string } | { type: 'connection_replaced'; connectionId: string }
);

const notifyChannels = defineStatement<{ channels: string[]; payloads: string[] }>(
  'notify_match_channels',
  'select pg_notify(channel, payload) from unnest($channels::text[], $payloads::text[]) as item (channel, payload)',
);

export function getChannelName(processId: string): string {
  return `matches_${processId}`;
}

/** Returns one notification for each process that holds a socket of one of the players. */
export function listChangeNotifications({ id, players }: MatchRow): Notification[] {
  const processIds = players.flatMap(({ connectionId, processId }) =>
    connectionId && processId ? [processId] : [],
  );
  return [...new Set(processIds)].map((processId) => ({
    processId,
    type: 'match_changed',
    matchId: id,
  }));
}

export async function sendNotifications(
  db: Database,
  notifications: Notification[],
): Promise<void> {
  await notifyChannels(db, {
    channels: notifications.map(({ processId }) => getChannelName(processId)),
    payloads: notifications.map((notification) => JSON.stringify(notification)),
  });
}
