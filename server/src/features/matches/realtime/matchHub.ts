import { randomUUID } from 'node:crypto';
import { SOCKET_CLOSE_CODES } from '@droplight/core/rules/matchProtocol';
import { SEATS } from '@droplight/core/rules/matchState';
import { SECOND_MS } from '@droplight/core/rules/time';
import type { ServerContext } from '../../../context.ts';
import { loadActiveMatch, loadMatch } from '../loadMatch.ts';
import type { MatchRecord } from '../matchRecord.ts';
import { toMatchView } from '../matchViews.ts';
import { NotificationChannel } from './notificationChannel.ts';
import { listChangeNotifications, type Notification } from './notifications.ts';
import { compensateOutage } from './outages.ts';
import type { PlayerConnection } from './playerConnection.ts';
import {
  markDisconnected,
  markReconnected,
  selectOpenConnection,
  upsertConnection,
} from './presenceQueries.ts';

/** A lease older than this has missed renewals, although it may not have expired yet. */
const STALE_LEASE_AGE_MS = 1.5 * SECOND_MS;

/** Holds this process's sockets, and delivers each match change to both players' sockets. */
export class MatchHub {
  readonly processId = randomUUID();
  readonly #context: ServerContext;
  readonly #channel: NotificationChannel;
  readonly #connectionsById = new Map<string, PlayerConnection>();
  readonly #unsavedDisconnects = new Map<PlayerConnection, Date>();

  constructor(context: ServerContext) {
    this.#context = context;
    this.#channel = new NotificationChannel(context);
  }

  get isListening(): boolean {
    return this.#channel.isListening;
  }

  /** Call it after the change to `match` has been committed. */
  publishMatch(match: MatchRecord): void {
    this.#deliverLocally(match);
    for (const notification of listChangeNotifications(match)) {
      if (notification.processId !== this.processId) this.#channel.send(notification);
    }
  }

  async republishMatch(matchId: string): Promise<void> {
    const match = await loadMatch(this.#context, matchId);
    if (match) this.publishMatch(match);
  }

  /** Makes `connection` the learner's only socket. */
  async addConnection(connection: PlayerConnection): Promise<void> {
    const { db } = this.#context;
    const { id: sessionId, profileId } = connection.session;
    this.#connectionsById.set(connection.id, connection);

    const [previous] = await selectOpenConnection(db, { profileId });
    const [active] = await upsertConnection(db, {
      profileId,
      sessionId,
      connectionId: connection.id,
      processId: this.processId,
    });
    if (previous) {
      const { processId, connectionId, leaseAgeMs } = previous;
      this.#channel.send({ processId, type: 'connection_replaced', connectionId });
      if (active && leaseAgeMs > STALE_LEASE_AGE_MS)
        await compensateOutage(this.#context, active.matchId, leaseAgeMs);
    }
    // Loaded by learner, because a search may have been merged into another match meanwhile.
    const match = await loadActiveMatch(this.#context, profileId);
    if (match) this.publishMatch(match);
  }

  removeConnection(connection: PlayerConnection, disconnectedAt: Date): void {
    this.#connectionsById.delete(connection.id);
    this.#unsavedDisconnects.set(connection, disconnectedAt);
  }

  /** Separate from `removeConnection`, so that a failed write is retried. */
  async saveDisconnects(): Promise<void> {
    for (const [connection, disconnectedAt] of this.#unsavedDisconnects) {
      const [active] = await markDisconnected(this.#context.db, {
        profileId: connection.session.profileId,
        connectionId: connection.id,
        disconnectedAt,
      });
      this.#unsavedDisconnects.delete(connection);
      if (active) await this.republishMatch(active.matchId);
    }
  }

  /** Listens, and then brings every socket up to date, since notifications may have been missed. */
  async resynchronize(): Promise<void> {
    if (!this.isListening) {
      await this.#channel.listen(this.processId, (notification) => {
        this.#handleNotification(notification).catch((error: unknown) =>
          this.#context.log.error({ err: error }, 'Handling a match notification failed'),
        );
      });
    }
    const connections = [...this.#connectionsById.values()];
    const activeMatches = await markReconnected(this.#context.db, {
      connectionIds: connections.map(({ id }) => id),
    });
    const matchIds = new Set([
      ...connections.flatMap(({ snapshot }) => snapshot?.id ?? []),
      ...activeMatches.map(({ matchId }) => matchId),
    ]);
    for (const matchId of matchIds) await this.republishMatch(matchId);
  }

  close(): void {
    this.#channel.close();
  }

  async #handleNotification(notification: Notification): Promise<void> {
    if (notification.type === 'connection_replaced') {
      this.#connectionsById.get(notification.connectionId)?.close(SOCKET_CLOSE_CODES.replaced);
      return;
    }
    const match = await loadMatch(this.#context, notification.matchId);
    if (match) this.#deliverLocally(match);
  }

  #deliverLocally(match: MatchRecord): void {
    for (const seat of SEATS) {
      const { connectionId } = match.players[seat];
      if (connectionId)
        this.#connectionsById.get(connectionId)?.sendSnapshot(toMatchView({ match, seat }));
    }
  }
}
