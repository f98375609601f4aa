import type { TokenPair } from '@droplight/core/contract/auth';
import { DAY_MS, HOUR_MS } from '@droplight/core/rules/time';
import type { ServerContext } from '../../context.ts';
import { runInTransaction, type Database } from '../../database/client.ts';
import { ApiError } from '../../http/apiError.ts';
import {
  deleteSession,
  insertSession,
  insertTokenPair,
  lockSessionByRefreshHash,
  markRefreshTokenUsed,
  selectSessionByToken,
  type Session,
} from './queries.ts';
import { generateToken, hashToken } from './secrets.ts';

const SESSION_TOKEN_LIFETIME_MS = HOUR_MS;
const SESSION_LIFETIME_MS = 365 * DAY_MS;

async function issueTokenPair(
  tx: Database,
  sessionId: string,
  parentRefreshHash: string | null,
  now: Date,
): Promise<TokenPair> {
  const tokens = { sessionToken: generateToken(), refreshToken: generateToken() };
  await insertTokenPair(tx, {
    sessionId,
    parentRefreshHash,
    sessionTokenHash: hashToken(tokens.sessionToken),
    refreshTokenHash: hashToken(tokens.refreshToken),
    sessionTokenExpiresAt: new Date(now.getTime() + SESSION_TOKEN_LIFETIME_MS),
  });
  return tokens;
}

export async function startSession(tx: Database, profileId: string, now: Date): Promise<TokenPair> {
  const sessionId = await insertSession(
    tx,
    profileId,
    new Date(now.getTime() + SESSION_LIFETIME_MS),
  );
  return issueTokenPair(tx, sessionId, null, now);
}

export async function findSession(
  { db, clock }: ServerContext,
  sessionToken: string,
): Promise<Session | undefined> {
  const [session] = await selectSessionByToken(db, {
    tokenHash: hashToken(sessionToken),
    now: clock.now(),
  });
  return session;
}

/**
 * Rotates a token pair. A refresh token stays valid until a successor is used, so a lost reply
 * signs nobody out. Reuse after that indicates theft and ends the session.
 */
export async function refreshSession(
  { pool, clock }: ServerContext,
  refreshToken: string,
): Promise<TokenPair> {
  const refreshHash = hashToken(refreshToken);
  const now = clock.now();

  const tokens = await runInTransaction(pool, async (tx) => {
    const state = await lockSessionByRefreshHash(tx, refreshHash, now);
    if (!state) return null;

    const isRetry = refreshHash === state.lastUsedRefreshHash;
    const isSuccessor = state.parentRefreshHash === state.lastUsedRefreshHash;
    if (!isRetry && !isSuccessor) {
      await deleteSession(tx, state.sessionId);
      return null;
    }
    await markRefreshTokenUsed(tx, state.sessionId, refreshHash);
    return issueTokenPair(tx, state.sessionId, refreshHash, now);
  });

  if (!tokens) throw new ApiError(401, 'session_ended', 'Your session has ended. Sign in again.');
  return tokens;
}
