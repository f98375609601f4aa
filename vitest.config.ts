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
          // Each file has its own server and database, so files can share imported modules.
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
