import type { PasswordSignInRequest } from '@droplight/core/contract/auth';
import { HOUR_MS, MINUTE_MS } from '@droplight/core/rules/time';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/apiError.ts';
import { generateToken, hashToken, verifySecret } from '../auth/secrets.ts';
import { consumeThrottle, resetThrottle, type ThrottlePolicy } from '../auth/throttle.ts';
import { findEditor, insertEditorSession } from './queries.ts';

export const EDITOR_SESSION_LIFETIME_MS = 12 * HOUR_MS;

export const EDITOR_SIGN_IN_POLICY: ThrottlePolicy = {
  name: 'editor_sign_in',
  maxCount: 5,
  windowMs: 15 * MINUTE_MS,
};

/** Starts a session and returns its token. */
export async function signInEditor(
  { db, clock }: ServerContext,
  { email, password }: PasswordSignInRequest,
): Promise<string> {
  const now = clock.now();
  await consumeThrottle(db, EDITOR_SIGN_IN_POLICY, email, now);

  const editor = await findEditor(db, email);
  const isValid = await verifySecret(editor?.passwordHash, password);
  if (!editor || !isValid) {
    throw new ApiError(401, 'invalid_credentials', "That email and password don't match.");
  }

  await resetThrottle(db, EDITOR_SIGN_IN_POLICY, email);
  const token = generateToken();
  await insertEditorSession(db, {
    tokenHash: hashToken(token),
    editorId: editor.id,
    expiresAt: new Date(now.getTime() + EDITOR_SESSION_LIFETIME_MS),
  });
  return token;
}
