import type { ServerDependencies } from '@droplight/server/context';
import { createTemporaryDatabase, dropDatabase } from '../database/temporaryDatabases.ts';
import { startDevServer, type DevServer } from './startDevServer.ts';

/** Starts a server on a free port and its own copy of `templateUrl`. Stopping drops the copy. */
export async function startTemporaryServer(
  templateUrl: string,
  overrides?: Partial<ServerDependencies>,
): Promise<DevServer> {
  const databaseUrl = await createTemporaryDatabase(templateUrl);
  const server = await startDevServer({ databaseUrl, port: 0, overrides });
  return {
    ...server,
    async stop() {
      await server.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
