import { SECOND_MS } from '@droplight/core/rules/time';
import { runCommand } from './commands/runCommand.ts';
import type { ServerDependencies } from './context.ts';
import { createProductionDependencies } from './createProductionDependencies.ts';
import { createServer } from './createServer.ts';
import { prepareDatabase } from './database/prepareDatabase.ts';
import type { App } from './http/feature.ts';
import { readSettings, type Settings } from './settings.ts';

/** Longer than the 30-second grading limit, so that a running grade can finish. */
const SHUTDOWN_TIMEOUT_MS = 40 * SECOND_MS;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

/** The handlers stay registered because npm forwards Ctrl-C, which then arrives twice. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

function scheduleForcedExit({ log }: App): void {
  setTimeout(() => {
    log.fatal({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
}

async function closeServer(app: App): Promise<void> {
  // `close` ends only the connections that are idle when it is called. One that becomes idle later
  // would delay it until the keep-alive timeout.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS).unref();
  await app.close();
}

function logUnconfiguredDependencies({ log }: App, dependencies: ServerDependencies): void {
  for (const [name, dependency] of Object.entries(dependencies)) {
    if (dependency === null) log.warn(`${name} is not configured: see .env.example`);
  }
}

async function serveUntilShutdown(
  dependencies: ServerDependencies,
  { HOST, PORT }: Settings,
): Promise<void> {
  const shutdownSignal = waitForShutdownSignal();
  const { app } = await createServer(dependencies);
  try {
    logUnconfiguredDependencies(app, dependencies);
    await app.listen({ host: HOST, port: PORT });
    const signal = await shutdownSignal;
    app.log.info({ signal }, 'Shutting down');
  } finally {
    scheduleForcedExit(app);
    await closeServer(app);
  }
}

await runCommand(async () => {
  const settings = readSettings(process.env);
  const dependencies = createProductionDependencies(settings);
  try {
    await prepareDatabase(dependencies.pool);
    await serveUntilShutdown(dependencies, settings);
  } finally {
    await dependencies.pool.end();
  }
});
