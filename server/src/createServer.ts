import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { createJobRunnerTask } from './background/jobs.ts';
import { startPeriodicTasks } from './background/periodicTasks.ts';
import type { ServerContext, ServerDependencies } from './context.ts';
import { createDatabase } from './database/client.ts';
import { requireSession } from './features/auth/requireSession.ts';
import { ContentCache } from './features/content/contentCache.ts';
import { FEATURES } from './features/index.ts';
import { ApiError } from './http/apiError.ts';
import { handleError, handleNotFound } from './http/errorHandler.ts';
import type { App } from './http/feature.ts';
import { createLoggerOptions } from './http/logging.ts';

const MAX_BODY_BYTES = 256 * 1024;

export interface Server {
  app: App;
  context: ServerContext;
}

async function registerPlugins(
  app: App,
  { clock, requestsPerMinute }: ServerContext,
): Promise<void> {
  app.setValidatorCompiler(validatorCompiler);
  // Reply schemas type the handlers and describe the API; replies are not parsed again at run time.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  app.addHook('onSend', (_request, reply, _payload, done) => {
    void reply.header('x-server-time', clock.now().getTime());
    done();
  });

  await app.register(helmet);
  await app.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: '1 minute',
    // Runs after authentication, so that learners who share an address have separate limits.
    hook: 'preParsing',
    keyGenerator: (request) => request.session?.profileId ?? request.ip,
    errorResponseBuilder: () =>
      new ApiError(429, 'rate_limited', 'Too many requests. Wait a minute and try again.'),
  });
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Droplight', version: '1.0.0' } },
    transform: jsonSchemaTransform,
  });
}

async function registerRoutes(app: App, context: ServerContext): Promise<void> {
  for (const { registerPublicRoutes, registerLearnerRoutes } of FEATURES) {
    await app.register(async (scope: App) => registerPublicRoutes?.(scope, context));
    await app.register(async (scope: App) => {
      requireSession(scope, context);
      await registerLearnerRoutes?.(scope, context);
    });
  }
}

function startBackgroundWork(app: App, context: ServerContext): void {
  const jobHandlers = FEATURES.flatMap((feature) =>
    Object.entries(feature.createJobHandlers?.(context) ?? {}),
  );
  const periodicTasks = FEATURES.flatMap((feature) => feature.periodicTasks ?? []);

  const jobRunnerTask = createJobRunnerTask(Object.fromEntries(jobHandlers));
  const stopTasks = startPeriodicTasks([...periodicTasks, jobRunnerTask], context);
  app.addHook('onClose', stopTasks);
}

/** Builds the server and starts its background work. The caller listens, and closes the pool. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const app = Fastify({
    logger: createLoggerOptions(dependencies.logLevel),
    trustProxy: (_address, hop) => hop < dependencies.trustedProxyCount,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  const context: ServerContext = {
    ...dependencies,
    db: createDatabase(dependencies.pool),
    content: new ContentCache(),
    log: app.log,
  };

  await registerPlugins(app, context);
  await registerRoutes(app, context);
  startBackgroundWork(app, context);
  return { app, context };
}
