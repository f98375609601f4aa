import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { TaskList } from 'graphile-worker';
import type { ServerContext } from '../context.ts';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Runs in every server process, so `run` must be safe to execute concurrently. */
export interface PeriodicTask {
  name: string;
  intervalMs: number;
  /** `signal` aborts when the server closes. */
  run: (context: ServerContext, signal: AbortSignal) => Promise<void>;
}

/** What one feature contributes to the server. Each route registrar gets its own Fastify scope. */
export interface Feature {
  /** Routes that need no learner session. */
  registerPublicRoutes?: (app: App, context: ServerContext) => Promise<void> | void;
  /** Routes that need a learner session, available as `request.session`. */
  registerLearnerRoutes?: (app: App, context: ServerContext) => Promise<void> | void;
  periodicTasks?: PeriodicTask[];
  /** Handlers for jobs added with `enqueueJob`, by job name. */
  createJobHandlers?: (context: ServerContext) => TaskList;
}
