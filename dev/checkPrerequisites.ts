import { runCommand } from '@droplight/server/commands/runCommand';
import { findChromium } from './browser/chromium.ts';
import { createTemporaryDatabase, dropDatabase } from './database/temporaryDatabases.ts';

// Fails with one plain sentence before any test runner prints a stack trace.
await runCommand(async () => {
  await dropDatabase(await createTemporaryDatabase());
  findChromium();
});
