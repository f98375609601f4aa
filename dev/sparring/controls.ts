import type { FastifyInstance } from 'fastify';
import type { DevServer } from '../server/startDevServer.ts';
import { startSparring } from './sparringOpponent.ts';

export function registerSparringControls(app: FastifyInstance, server: DevServer): void {
  for (const action of ['find', 'code', 'join']) {
    app.post(`/sparring/${action}`, ({ body }) =>
      startSparring(server, `/matches/${action}`, body),
    );
  }
}
