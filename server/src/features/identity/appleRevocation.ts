import { enqueueJob } from '../../background/jobs.ts';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/client.ts';
import type { AppleGrant } from './providers.ts';
import { listAppleGrants } from './queries.ts';

export const APPLE_REVOCATION_JOB = 'revokeAppleGrant';

// With the job runner's exponential backoff, 25 attempts span about 4 days.
const MAX_ATTEMPTS = 25;

/** Call it before deleting the profile, in the same transaction. The jobs outlive the profile. */
export async function queueAppleRevocation(tx: Database, profileId: string): Promise<void> {
  for (const grant of await listAppleGrants(tx, profileId)) {
    await enqueueJob(tx, { name: APPLE_REVOCATION_JOB, payload: grant, maxAttempts: MAX_ATTEMPTS });
  }
}

export async function revokeAppleGrant(
  { appleSignIn }: ServerContext,
  grant: AppleGrant,
): Promise<void> {
  if (!appleSignIn) throw new Error('Cannot revoke a grant: appleSignIn is not configured');
  await appleSignIn.revokeGrant(grant);
}
