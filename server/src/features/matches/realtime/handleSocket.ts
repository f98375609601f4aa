import { clientMessageSchema, type ClientMessage } from '@droplight/core/contract/matches';
import {
  HEARTBEAT_INTERVAL_MS,
  SOCKET_CLOSE_CODES,
  SOCKET_IDLE_TIMEOUT_MS,
} from '@droplight/core/rules/matchProtocol';
import { isMatchActive } from '@droplight/core/rules/matchState';
import { SECOND_MS } from '@droplight/core/rules/time';
import type { WebSocket } from '@fastify/websocket';
import type { ServerContext } from '../../../context.ts';
import { findSession } from '../../auth/sessions.ts';
import { answerQuestion } from '../answerQuestion.ts';
import { loadMatch } from '../loadMatch.ts';
import { findSeat } from '../matchRecord.ts';
import { toMatchView } from '../matchViews.ts';
import type { MatchHub } from './matchHub.ts';
import { PlayerConnection } from './playerConnection.ts';

export const MAX_MESSAGE_BYTES = 1024;
const RATE_LIMIT = { maxCount: 30, windowMs: 5 * SECOND_MS };

function parseMessage(text: string): ClientMessage | null {
  try {
    return clientMessageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Returns a function that counts one message and reports whether it is within `RATE_LIMIT`. */
function createRateLimiter({ clock }: ServerContext): () => boolean {
  let window = { endsAtMs: 0, count: 0 };
  return () => {
    const nowMs = clock.now().getTime();
    if (nowMs >= window.endsAtMs) window = { endsAtMs: nowMs + RATE_LIMIT.windowMs, count: 0 };
    window.count += 1;
    return window.count <= RATE_LIMIT.maxCount;
  };
}

export function handleSocket(context: ServerContext, hub: MatchHub, socket: WebSocket): void {
  const { clock, log } = context;
  const consumeRateLimit = createRateLimiter(context);
  let connection: PlayerConnection | undefined;
  let firstMissedHeartbeatAt: Date | undefined;
  let queueTail = Promise.resolve();

  async function authenticate(sessionToken: string, lastMatchId?: string): Promise<void> {
    const session = await findSession(context, sessionToken);
    if (!session) return socket.close(SOCKET_CLOSE_CODES.unauthorized);

    connection = new PlayerConnection(socket, session, clock);
    await hub.addConnection(connection);
    if (lastMatchId && !connection.snapshot) {
      const match = await loadMatch(context, lastMatchId);
      const seat = match && findSeat(match, session.profileId);
      if (match && seat !== undefined) connection.sendSnapshot(toMatchView({ match, seat }));
    }
    connection.sendReady();
  }

  // A snapshot past its deadline suggests that the notification of the next one was lost.
  async function refreshOverdueSnapshot({ snapshot }: PlayerConnection): Promise<void> {
    if (snapshot && isMatchActive(snapshot) && new Date(snapshot.deadlineAt) < clock.now())
      await hub.republishMatch(snapshot.id);
  }

  async function handleMessage(message: ClientMessage): Promise<void> {
    if (!connection) {
      if (message.type !== 'authenticate') return socket.close(SOCKET_CLOSE_CODES.unauthorized);
      return authenticate(message.sessionToken, message.matchId);
    }
    switch (message.type) {
      case 'authenticate':
        return socket.close(SOCKET_CLOSE_CODES.invalidMessage);
      case 'heartbeat':
        connection.sendHeartbeat();
        return refreshOverdueSnapshot(connection);
      case 'answer': {
        const match = await answerQuestion(context, connection.id, message);
        return match ? hub.publishMatch(match) : socket.close(SOCKET_CLOSE_CODES.unauthorized);
      }
    }
  }

  /** Runs one socket's tasks in order. On failure the client reconnects and sends its answer again. */
  function enqueueTask(task: () => Promise<void> | void): void {
    queueTail = queueTail.then(task).catch((error: unknown) => {
      log.error({ err: error }, 'Handling a match socket message failed');
      socket.close(SOCKET_CLOSE_CODES.serverError);
    });
  }

  const idleTimer = setTimeout(() => {
    const lastMessageAtMs = clock.now().getTime() - SOCKET_IDLE_TIMEOUT_MS;
    firstMissedHeartbeatAt = new Date(lastMessageAtMs + HEARTBEAT_INTERVAL_MS);
    socket.terminate();
  }, SOCKET_IDLE_TIMEOUT_MS);

  socket.on('message', (data: Buffer) => {
    if (socket.readyState !== socket.OPEN) return;
    if (!consumeRateLimit()) return socket.close(SOCKET_CLOSE_CODES.rateLimited);
    const message = parseMessage(data.toString());
    if (!message) return socket.close(SOCKET_CLOSE_CODES.invalidMessage);
    idleTimer.refresh();
    enqueueTask(() => handleMessage(message));
  });

  socket.on('close', () => {
    clearTimeout(idleTimer);
    const disconnectedAt = firstMissedHeartbeatAt ?? clock.now();
    enqueueTask(() => connection && hub.removeConnection(connection, disconnectedAt));
  });
}
