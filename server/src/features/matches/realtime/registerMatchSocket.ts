import { MATCH_SOCKET_PATH, SOCKET_IDLE_TIMEOUT_MS } from '@droplight/core/rules/matchProtocol';
import websocket from '@fastify/websocket';
import type { ServerContext } from '../../../context.ts';
import type { App } from '../../../http/feature.ts';
import { handleSocket, MAX_MESSAGE_BYTES } from './handleSocket.ts';
import type { MatchHub } from './matchHub.ts';
import { startMatchTasks } from './startMatchTasks.ts';

/** Adds the WebSocket route, and runs the hub's background tasks for the lifetime of `app`. */
export async function registerMatchSocket(
  app: App,
  context: ServerContext,
  hub: MatchHub,
): Promise<void> {
  let stopTasks: (() => Promise<void>) | undefined;
  app.addHook('onReady', async () => {
    stopTasks = await startMatchTasks(context, hub);
  });

  await app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    // A protocol error, such as an oversized message, is the client's fault, and ws has already
    // sent the close code.
    errorHandler: (error) => context.log.debug({ err: error }, 'Match socket protocol error'),
    // The tasks stop first, so that the shutdown is not recorded as the players' disconnection.
    async preClose() {
      await stopTasks?.();
      for (const socket of app.websocketServer.clients) socket.terminate();
      hub.close();
    },
  });

  // The plugin closes an upgrade request only for routes in its own scope. ws clears this timeout.
  app.server.prependListener('upgrade', ({ socket }) => {
    socket.setTimeout(SOCKET_IDLE_TIMEOUT_MS, () => socket.destroy());
  });

  app.get(MATCH_SOCKET_PATH, { websocket: true }, (socket) => handleSocket(context, hub, socket));
}
