import type { ServerContext } from '../../context.ts';
import { runInTransaction } from '../../database/client.ts';
import { CODE_REQUEST_POLICIES } from '../auth/emailCodes.ts';
import { PASSWORD_POLICY } from '../auth/passwords.ts';
import { resetThrottle } from '../auth/throttle.ts';
import { queueAppleRevocation } from '../identity/appleRevocation.ts';
import { releaseLearnerFromMatches } from '../matches/releaseLearner.ts';
import { deleteEmailCodes, deleteProfile } from './queries.ts';

/** Removes a learner and all of their records. Matches stay, without the id. Safe to repeat. */
export function deleteAccount(context: ServerContext, profileId: string): Promise<void> {
  return runInTransaction(context.pool, async (tx) => {
    // Both read rows that deleting the profile removes.
    await releaseLearnerFromMatches(context, tx, profileId);
    await queueAppleRevocation(tx, profileId);

    const email = await deleteProfile(tx, profileId);
    if (email === null) return;

    // These rows are keyed by address, so the cascade does not reach them.
    await deleteEmailCodes(tx, email);
    for (const policy of [...CODE_REQUEST_POLICIES, PASSWORD_POLICY]) {
      await resetThrottle(tx, policy, email);
    }
  });
}
