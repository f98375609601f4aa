import { randomUUID } from 'node:crypto';
import type { Match, MatchEventType, ServerMessage } from '@droplight/core/contract/matches';
import { isNewerSnapshot } from '@droplight/core/rules/matchProtocol';
import type { WebSocket } from '@fastify/websocket';
import type { Clock } from '../../../context.ts';
import type { Session } from '../../auth/queries.ts';

/** Names the most significant difference between two snapshots. */
function getEventType(previous: Match | null, match: Match): MatchEventType {
  if (match.status === 'waiting') return 'match.waiting';
  if (match.status !== 'live') return 'finished';
  if (previous?.id !== match.id || previous.status !== 'live') return 'match.found';
  if (previous.phase !== match.phase || previous.round?.index !== match.round?.index)
    return match.phase === 'question' ? 'question' : 'round.closed';
  return previous.round?.chosenIndex === match.round?.chosenIndex ? 'opponent.progress' : 'answer';
}

/** An authenticated socket, and the latest snapshot that it was given. */
export class PlayerConnection {
  readonly id = randomUUID();
  readonly session: Session;
  readonly #socket: WebSocket;
  readonly #clock: Clock;
  #snapshot: Match | null = null;
  #isReady = false;

  constructor(socket: WebSocket, session: Session, clock: Clock) {
    this.session = session;
    this.#socket = socket;
    this.#clock = clock;
  }

  get snapshot(): Match | null {
    return this.#snapshot;
  }

  /** Before `sendReady`, only stores `match`, so that `ready` is always the first message. */
  sendSnapshot(match: Match): void {
    if (!isNewerSnapshot(match, this.#snapshot)) return;
    const type = getEventType(this.#snapshot, match);
    this.#snapshot = match;
    if (this.#isReady) this.#sendMessage({ type, match, serverTimeMs: this.#getTimeMs() });
  }

  sendReady(): void {
    this.#isReady = true;
    this.#sendMessage({ type: 'ready', match: this.#snapshot, serverTimeMs: this.#getTimeMs() });
  }

  sendHeartbeat(): void {
    this.#sendMessage({ type: 'heartbeat', serverTimeMs: this.#getTimeMs() });
  }

  close(code: number): void {
    this.#socket.close(code);
  }

  #getTimeMs(): number {
    return this.#clock.now().getTime();
  }

  #sendMessage(message: ServerMessage): void {
    this.#socket.send(JSON.stringify(message));
  }
}
