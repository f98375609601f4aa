import type {
  PasswordSignInRequest,
  SetPasswordRequest,
  TokenPair,
} from '@droplight/core/contract/auth';
import { MINUTE_MS } from '@droplight/core/rules/time';
import type { ServerContext } from '../../context.ts';
import { runInTransaction } from '../../database/client.ts';
import { ApiError } from '../../http/apiError.ts';
import { findCredentials, findOrCreateProfile, updatePasswordHash } from '../profiles/queries.ts';
import { redeemEmailCode } from './emailCodes.ts';
import { deleteProfileSessions } from './queries.ts';
import { hashSecret, verifySecret } from './secrets.ts';
import { startSession } from './sessions.ts';
import { consumeThrottle, resetThrottle, type ThrottlePolicy } from './throttle.ts';

export const PASSWORD_POLICY: ThrottlePolicy = {
  name: 'password',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
};

export async function signInWithPassword(
  { db, pool, clock }: ServerContext,
  { email, password }: PasswordSignInRequest,
): Promise<TokenPair> {
  const now = clock.now();
  await consumeThrottle(db, PASSWORD_POLICY, email, now);

  const credentials = await findCredentials(db, email);
  const isValid = await verifySecret(credentials?.passwordHash, password);
  if (!credentials || !isValid) {
    throw new ApiError(401, 'invalid_credentials', "That email and password don't match.");
  }

  return runInTransaction(pool, async (tx) => {
    await resetThrottle(tx, PASSWORD_POLICY, email);
    return startSession(tx, credentials.id, now);
  });
}

/** Sets or resets a password, ends the learner's existing sessions and starts a new one. */
export async function setPassword(
  context: ServerContext,
  request: SetPasswordRequest,
): Promise<TokenPair> {
  await redeemEmailCode(context, request);
  const passwordHash = await hashSecret(request.password);
  const now = context.clock.now();

  return runInTransaction(context.pool, async (tx) => {
    const profileId = await findOrCreateProfile(tx, request.email, now);
    await updatePasswordHash(tx, profileId, passwordHash);
    await deleteProfileSessions(tx, profileId);
    await resetThrottle(tx, PASSWORD_POLICY, request.email);
    return startSession(tx, profileId, now);
  });
}
