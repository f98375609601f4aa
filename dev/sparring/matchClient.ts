import { EventEmitter, once } from 'node:events';
import type { ClientMessage, Match, ServerMessage } from '@droplight/core/contract/matches';
import { getMatchSocketUrl, HEARTBEAT_INTERVAL_MS } from '@droplight/core/rules/matchProtocol';
import { WebSocket } from 'ws';

/** A Node client of the match socket, for the sparring opponent, tests and benchmarks. */
export class MatchClient extends EventEmitter<{ snapshot: [Match]; change: [] }> {
  readonly socket: WebSocket;
  /** The type of each message received, except heartbeats. */
  readonly eventTypes: ServerMessage['type'][] = [];
  match: Match | null = null;
  closeCode: number | null = null;

  /** Resolves once the server has sent `ready`. */
  static async connect(
    serverUrl: string,
    sessionToken: string,
    matchId?: string,
  ): Promise<MatchClient> {
    const client = new MatchClient(serverUrl);
    await once(client.socket, 'open');
    client.sendMessage({ type: 'authenticate', sessionToken, matchId });
    await client.#waitUntil(() => client.eventTypes.includes('ready'));

    const heartbeatTimer = setInterval(
      () => client.sendMessage({ type: 'heartbeat' }),
      HEARTBEAT_INTERVAL_MS,
    );
    client.socket.on('close', () => clearInterval(heartbeatTimer));
    return client;
  }

  constructor(serverUrl: string) {
    super();
    this.socket = new WebSocket(getMatchSocketUrl(serverUrl));
    this.socket.on('message', (data: Buffer) => {
      const message = JSON.parse(data.toString()) as ServerMessage;
      if (message.type === 'heartbeat') return;
      this.eventTypes.push(message.type);
      this.match = message.match;
      if (message.match) this.emit('snapshot', message.match);
      this.emit('change');
    });
    // A "close" event follows every error.
    this.socket.on('error', () => {});
    this.socket.on('close', (code) => {
      this.closeCode = code;
      this.emit('change');
    });
  }

  sendMessage(message: ClientMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  sendAnswer(roundIndex: number, chosenIndex: number): void {
    if (!this.match) throw new Error('sendAnswer requires a match');
    this.sendMessage({ type: 'answer', matchId: this.match.id, roundIndex, chosenIndex });
  }

  /** Rejects if the socket closes before a snapshot satisfies `predicate`. */
  async waitForMatch(predicate: (match: Match) => boolean): Promise<Match> {
    await this.#waitUntil(() => this.match !== null && predicate(this.match));
    return this.match as Match;
  }

  async waitForClose(): Promise<number | null> {
    await this.#waitUntil(() => this.closeCode !== null);
    return this.closeCode;
  }

  async close(): Promise<void> {
    this.socket.terminate();
    await this.waitForClose();
  }

  async #waitUntil(condition: () => boolean): Promise<void> {
    while (!condition()) {
      if (this.closeCode !== null) throw new Error(`Socket closed with code ${this.closeCode}`);
      await once(this, 'change');
    }
  }
}
