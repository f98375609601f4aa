import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { afterAll, afterEach } from 'vitest';
import { createStoreAdapters, storeSettingsSchema } from '../../src/adapters/storeAdapters.ts';
import { startTestServer } from '../harness.ts';

export function writeTemporaryFile(contents) {
  const directory = mkdtempSync(join(tmpdir(), 'droplight-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'secret');
  writeFileSync(path, contents);
  return path;
}

export const getBearerToken = (request) => request.headers.authorization.replace('Bearer ', '');

/**
 * Starts a vendor stand-in on loopback, and a server whose production adapters all point at it.
 * `createStandIn(app, getNow)` adds its routes and returns its controls with the server's `settings`.
 */
export async function startServerWithVendor(createStandIn) {
  const app = Fastify();
  let failingPath = null;
  await app.register(formbody);
  app.addHook('onRequest', async (request, reply) => {
    if (failingPath && request.url.includes(failingPath)) await reply.status(500).send({});
  });
  const standIn = createStandIn(app, () => server.clock.now().getTime());
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  afterAll(() => app.close());

  const server = await startTestServer({
    logLevel: 'silent',
    ...createStoreAdapters(storeSettingsSchema.parse(standIn.settings), {
      appleIdUrl: url,
      appStore: {
        productionUrl: `${url}/Production`,
        sandboxUrl: `${url}/Sandbox`,
        checksRevocation: false,
      },
      google: { keysUrl: `${url}/certs`, tokenUrl: `${url}/token`, publisherUrl: url },
    }),
  });

  const vendor = {
    ...standIn,
    startOutage(path = '/') {
      failingPath = path;
    },
    endOutage() {
      failingPath = null;
    },
  };
  afterEach(vendor.endOutage);
  return { server, vendor };
}
