import { expect } from 'vitest';

export const JOB_POLL_OPTIONS = { timeout: 30_000 };

export async function waitForFailedJob(server) {
  const listFailedJobs = () =>
    server.queryRows(
      'select from graphile_worker.jobs where last_error is not null and locked_at is null',
    );
  await expect.poll(listFailedJobs, JOB_POLL_OPTIONS).not.toHaveLength(0);
}
