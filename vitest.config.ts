import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Server tests mostly wait on timers and PostgreSQL. More workers could pass its 100 connections.
    maxWorkers: 4,
    projects: [
      { test: { name: 'unit', include: ['{core,admin}/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['{server,dev}/**/*.test.ts'],
          globalSetup: 'server/test/globalSetup.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
