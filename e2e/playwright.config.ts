import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from '../dev/browser/chromium.ts';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  reporter: 'list',
  workers: 2,
  // A test that passes only on its retry is still listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
