import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import type { Database } from './database/client.ts';
import type { Mailer } from './features/auth/mailer.ts';
import type { ContentCache } from './features/content/contentCache.ts';
import type { ReasoningJudge } from './features/grading/reasoningJudge.ts';
import type { StoreDependencies } from './storeDependencies.ts';

export interface Clock {
  now(): Date;
}

/** What an entry point passes to `createServer`. A null adapter makes its feature unavailable. */
export interface ServerDependencies extends StoreDependencies {
  pool: pg.Pool;
  clock: Clock;
  mailer: Mailer | null;
  judge: ReasoningJudge;
  /** The directory that holds the built editors' page. */
  adminDirectory: string;
  /** Who runs this server, as named in the privacy policy and terms. */
  operator: { name: string; contactEmail: string } | null;
  logLevel: string;
  /** The number of reverse proxies in front of the server. */
  trustedProxyCount: number;
  /** Per learner on learner routes, and per client address on public routes. */
  requestsPerMinute: number;
}

export interface ServerContext extends ServerDependencies {
  db: Database;
  content: ContentCache;
  log: FastifyBaseLogger;
}
