import { expect, test, vi } from 'vitest';
import { startTestServer } from '../../test/harness.ts';
import { APPLE_REVOCATION_JOB } from '../features/identity/appleRevocation.ts';
import { enqueueJob } from './jobs.ts';

const WAIT_OPTIONS = { timeout: 30_000 };

const revokeGrant = vi.fn();
const server = await startTestServer({ appleSignIn: { revokeGrant }, logLevel: 'silent' });

function enqueueRevocation(refreshToken) {
  return enqueueJob(server.context.db, {
    name: APPLE_REVOCATION_JOB,
    payload: { refreshToken },
    maxAttempts: 1,
  });
}

test('jobs keep running after a database error while completing one', async () => {
  const logError = vi.spyOn(server.context.log, 'error');
  await server.queryRows(`
    create function fail_statement() returns trigger language plpgsql as $$ begin raise 'outage'; end $$;
    create trigger outage before delete on graphile_worker._private_jobs execute function fail_statement()`);
  await enqueueRevocation('first');
  await vi.waitFor(() => expect(logError).toHaveBeenCalled(), WAIT_OPTIONS);
  await server.queryRows('drop function fail_statement cascade');

  await enqueueRevocation('second');

  await vi.waitFor(() => expect(revokeGrant).toHaveBeenCalledTimes(2), WAIT_OPTIONS);
});
