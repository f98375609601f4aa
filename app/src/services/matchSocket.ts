import type { ClientMessage, MatchAnswer, ServerMessage } from '@droplight/core/contract/matches';
import {
  getMatchSocketUrl,
  HEARTBEAT_INTERVAL_MS,
  SOCKET_CLOSE_CODES,
  SOCKET_IDLE_TIMEOUT_MS,
} from '@droplight/core/rules/matchProtocol';
import type { Http } from './http';

const INITIAL_RETRY_DELAY_MS = 250;
/** Low, because a player has only 30 seconds to reconnect. */
const MAX_RETRY_DELAY_MS = 2000;

interface MatchSocketOptions {
  apiUrl: string;
  http: Pick<Http, 'send' | 'getSessionToken'>;
  getMatchId(): string | undefined;
  onMessage(message: ServerMessage): void;
  /** The socket reconnects by itself, unless another device has replaced it. */
  onDisconnect(isReplaced: boolean): void;
}

export interface MatchSocket {
  /** Does nothing while disconnected. Send the answer again after the next `ready`. */
  sendAnswer(answer: MatchAnswer): void;
  close(): void;
}

interface Connection {
  sendMessage(message: ClientMessage): void;
  close(): void;
}

/** Opens one authenticated WebSocket. `onLost` is called at most once, and never after `close`. */
function openConnection(options: MatchSocketOptions, onLost: (code?: number) => void): Connection {
  const socket = new WebSocket(getMatchSocketUrl(options.apiUrl));
  // A dead network can take minutes to raise "close", so silence also counts as a disconnection.
  let idleTimer = setTimeout(() => handleLoss(), SOCKET_IDLE_TIMEOUT_MS);
  const heartbeatTimer = setInterval(
    () => sendMessage({ type: 'heartbeat' }),
    HEARTBEAT_INTERVAL_MS,
  );

  function sendMessage(message: ClientMessage): void {
    if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
  }

  function close(): void {
    clearTimeout(idleTimer);
    clearInterval(heartbeatTimer);
    socket.onmessage = null;
    socket.onclose = null;
    // Android ignores `close` on a socket that is still connecting.
    socket.onopen = () => socket.close();
    socket.close();
  }

  function handleLoss(code?: number): void {
    close();
    onLost(code);
  }

  socket.onopen = () =>
    sendMessage({
      type: 'authenticate',
      sessionToken: options.http.getSessionToken() ?? '',
      matchId: options.getMatchId(),
    });
  socket.onmessage = ({ data }) => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => handleLoss(), SOCKET_IDLE_TIMEOUT_MS);
    options.onMessage(JSON.parse(String(data)) as ServerMessage);
  };
  socket.onclose = ({ code }) => handleLoss(code);

  return { sendMessage, close };
}

/** Keeps a match socket open until `close` is called. */
export function openMatchSocket(options: MatchSocketOptions): MatchSocket {
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let connection: Connection;

  function handleMessage(message: ServerMessage): void {
    // Only a heartbeat shows that the connection has lasted; `ready` may precede another failure.
    if (message.type === 'heartbeat') retryDelayMs = INITIAL_RETRY_DELAY_MS;
    options.onMessage(message);
  }

  function handleLoss(code?: number): void {
    const isReplaced = code === SOCKET_CLOSE_CODES.replaced;
    if (code === SOCKET_CLOSE_CODES.unauthorized) {
      // Any request refreshes an expired token. If this one fails, the next refusal repeats it.
      options.http.send({ url: '/auth/session' }).catch(() => {});
    }
    if (!isReplaced) {
      // Jitter spreads out the clients of a restarted server.
      retryTimer = setTimeout(connectSocket, retryDelayMs * (1 - Math.random() / 2));
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
    options.onDisconnect(isReplaced);
  }

  function connectSocket(): void {
    connection = openConnection({ ...options, onMessage: handleMessage }, handleLoss);
  }

  connectSocket();
  return {
    sendAnswer: (answer) => connection.sendMessage({ type: 'answer', ...answer }),
    close() {
      clearTimeout(retryTimer);
      connection.close();
    },
  };
}
