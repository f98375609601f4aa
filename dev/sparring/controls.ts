import type { FastifyInstance } from 'fastify';
import type { DevServer } from '../server/startDevServer.ts';

// PLACEHOLDER
export function registerSparringControls(_app: FastifyInstance, _server: DevServer): void {}
