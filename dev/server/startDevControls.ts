import Fastify from 'fastify';
import { z } from 'zod';
import logins from '../logins.json' with { type: 'json' };
import { registerSparringControls } from '../sparring/controls.ts';
import type { DevServer } from './startDevServer.ts';

/** Starts the dev panel's API on its own loopback listener, apart from the server's routes. */
export async function startDevControls(
  server: DevServer,
): Promise<{ url: string; stop(): Promise<void> }> {
  const app = Fastify({ forceCloseConnections: true });

  app.get('/state', () => ({
    logins,
    messages: server.mailbox.messages.slice(0, 3),
    isGraderStalled: server.judge.isStalled,
    adminUrl: `${server.url}/admin`,
  }));

  app.post('/grader', (request) => {
    server.judge.isStalled = z.object({ isStalled: z.boolean() }).parse(request.body).isStalled;
    return {};
  });

  app.post('/clock', (request) => {
    server.clock.advance(z.object({ advanceMs: z.number().min(0) }).parse(request.body).advanceMs);
    return {};
  });

  registerSparringControls(app, server);

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, stop: () => app.close() };
}
