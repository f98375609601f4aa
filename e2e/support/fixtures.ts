import { join } from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { openSignedIn } from '../../dev/browser/openSignedIn.ts';
import { createLearner } from '../../dev/seed/createLearner.ts';
import { startDevControls } from '../../dev/server/startDevControls.ts';
import { startTemporaryServer } from '../../dev/server/startTemporaryServer.ts';
import { serveBuiltPreview } from '../../dev/vite/builtPreview.ts';

export { expect };

// Chromium logs every refused or offline request, and tests cause those on purpose.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

export const test = baseTest.extend({
  /** The real server, database and preview. Tests in one worker share them, one at a time. */
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    async ({}, use, { workerIndex }) => {
      const { E2E_BUILD_DIRECTORY, E2E_TEMPLATE_URL } = process.env;
      const adminDirectory = join(E2E_BUILD_DIRECTORY, `admin-${workerIndex}`);
      const server = await startTemporaryServer(E2E_TEMPLATE_URL, {
        adminDirectory,
        logLevel: 'error',
      });
      const controls = await startDevControls(server);
      const preview = await serveBuiltPreview(join(E2E_BUILD_DIRECTORY, 'preview'), {
        serverUrl: server.url,
        controlsUrl: controls.url,
      });

      await use({ ...server, previewUrl: preview.url });

      await preview.stop();
      await controls.stop();
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ stack }, use) => use(stack.previewUrl),

  /** Fails the test if the page logs a warning or error, or throws. */
  page: async ({ page }, use) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => {
      const isProblem =
        ['warning', 'error'].includes(message.type()) && !NETWORK_LOG_PATTERN.test(message.text());
      if (isProblem) problems.push(message.text());
    });
    await use(page);
    expect(problems).toEqual([]);
  },

  /** A new onboarded learner with no history. */
  learner: async ({ stack }, use) => use(await createLearner(stack.context)),

  /** Opens the app on Home as `learner`. Seed any history first. */
  openApp: ({ page, stack, learner }, use) =>
    use(() => openSignedIn(page, stack.previewUrl, learner.tokens)),
});
