import { createPool } from '@droplight/server/database/client';
import { prepareDatabase } from '@droplight/server/database/prepareDatabase';
import { createServer as createViteServer } from 'vite';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './database/devDatabase.ts';
import { DEV_ADMIN_DIRECTORY } from './paths.ts';
import { seedLogins } from './seed/seedLogins.ts';
import { startDevControls } from './server/startDevControls.ts';
import { startDevServer } from './server/startDevServer.ts';
import { buildAdmin } from './vite/buildAdmin.ts';
import { createPreviewConfig, createPreviewProxy } from './vite/previewConfig.ts';

async function startDevelopment(): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  const previewPort = Number(process.env.PREVIEW_PORT || 5173);
  await createDatabaseIfMissing(databaseUrl);
  const setupPool = createPool(databaseUrl);
  await prepareDatabase(setupPool);
  await setupPool.end();

  const server = await startDevServer({
    databaseUrl,
    port: Number(process.env.PORT || 4000),
    onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
    beforeListen: seedLogins,
  });
  const controls = await startDevControls(server);
  const proxy = createPreviewProxy({ serverUrl: server.url, controlsUrl: controls.url });
  const preview = await createViteServer(
    createPreviewConfig(true, {
      server: { host: '127.0.0.1', port: previewPort, strictPort: true, proxy },
    }),
  );
  // Vite's first call fixes NODE_ENV for the process, so the build must follow the dev server.
  await buildAdmin(DEV_ADMIN_DIRECTORY);
  await preview.listen();

  console.log(`
Droplight is running. Ctrl-C stops it.

  App preview    http://127.0.0.1:${previewPort}
  Editors' page  ${server.url}/admin
  API            ${server.url}
  Test logins    dev/logins.json
`);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await Promise.all([preview.close(), controls.stop()]);
      await server.stop();
      process.exit(0);
    });
  }
}

try {
  await startDevelopment();
} catch (error) {
  const { message } = error as Error;
  const isPortTaken = message.includes('already in use');
  console.error(
    isPortTaken ? `${message}: stop the other program, or set PORT or PREVIEW_PORT.` : message,
  );
  process.exit(1);
}
