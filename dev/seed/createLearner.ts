import { randomUUID } from 'node:crypto';
import type { TokenPair } from '@droplight/core/contract/auth';
import type { ProfileUpdate } from '@droplight/core/contract/profile';
import type { ServerContext } from '@droplight/server/context';
import { runInTransaction } from '@droplight/server/database/client';
import { hashSecret } from '@droplight/server/features/auth/secrets';
import { startSession } from '@droplight/server/features/auth/sessions';
import {
  findOrCreateProfile,
  updatePasswordHash,
  updateProfile,
} from '@droplight/server/features/profiles/queries';

export interface Learner {
  profileId: string;
  email: string;
  tokens: TokenPair;
}

/** Creates an onboarded, signed-in learner. */
export function createLearner(
  { pool, clock }: Pick<ServerContext, 'pool' | 'clock'>,
  {
    email = `${randomUUID()}@example.com`,
    password,
    ...profile
  }: ProfileUpdate & { email?: string; password?: string } = {},
): Promise<Learner> {
  return runInTransaction(pool, async (tx) => {
    const profileId = await findOrCreateProfile(tx, email, clock.now());
    await updateProfile(tx, profileId, { targetAreas: ['A5', 'A6'], ...profile });
    if (password) await updatePasswordHash(tx, profileId, await hashSecret(password));
    return { profileId, email, tokens: await startSession(tx, profileId, clock.now()) };
  });
}
