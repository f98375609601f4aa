import { randomInt } from 'node:crypto';
import type { TokenPair, VerifyCodeRequest } from '@droplight/core/contract/auth';
import { EMAIL_CODE_LENGTH } from '@droplight/core/rules/inputs';
import { DAY_MS, MINUTE_MS } from '@droplight/core/rules/time';
import type { ServerContext } from '../../context.ts';
import { runInTransaction } from '../../database/client.ts';
import { ApiError } from '../../http/apiError.ts';
import { findOrCreateProfile } from '../profiles/queries.ts';
import type { MailMessage } from './mailer.ts';
import { countCodeAttempt, deleteEmailCode, upsertEmailCode } from './queries.ts';
import { hashSecret, verifySecret } from './secrets.ts';
import { startSession } from './sessions.ts';
import { consumeThrottle, type ThrottlePolicy } from './throttle.ts';

const CODE_LIFETIME_MIN = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

export const CODE_REQUEST_POLICIES: ThrottlePolicy[] = [
  { name: 'email_code_burst', maxCount: 5, windowMs: 15 * MINUTE_MS },
  { name: 'email_code_daily', maxCount: 20, windowMs: DAY_MS },
];

function composeCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Droplight code`,
    text:
      `Your Droplight code is ${code}.\n\n` +
      `It works once and expires in ${CODE_LIFETIME_MIN} minutes. ` +
      'If you did not ask for it, you can ignore this message.\n',
  };
}

/** Behaves identically for registered and unregistered addresses. */
export async function sendEmailCode(
  { db, clock, mailer }: ServerContext,
  email: string,
): Promise<void> {
  if (!mailer)
    throw new ApiError(503, 'mail_unavailable', 'Email codes are unavailable on this server.');

  const now = clock.now();
  for (const policy of CODE_REQUEST_POLICIES) await consumeThrottle(db, policy, email, now);

  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  await upsertEmailCode(db, {
    email,
    codeHash: await hashSecret(code),
    attemptCount: 0,
    expiresAt: new Date(now.getTime() + CODE_LIFETIME_MIN * MINUTE_MS),
  });

  try {
    await mailer.send(composeCodeMessage(email, code));
  } catch (cause) {
    throw new ApiError(
      503,
      'mail_failed',
      "We couldn't send the code. Check the address and try again.",
      { cause },
    );
  }
}

/** Uses up the code for `email`, or throws if `code` is wrong, expired or already used. */
export async function redeemEmailCode(
  { db, clock }: ServerContext,
  { email, code }: VerifyCodeRequest,
): Promise<void> {
  const stored = await countCodeAttempt(db, email, clock.now());
  if (stored && stored.attemptCount > MAX_ATTEMPTS_PER_CODE) {
    throw new ApiError(429, 'code_locked', 'Too many wrong codes. Ask for a new one.');
  }
  const isRedeemed =
    stored && (await verifySecret(stored.codeHash, code)) && (await deleteEmailCode(db, stored));
  if (!isRedeemed) throw new ApiError(400, 'invalid_code', 'That code is wrong or has expired.');
}

export async function signInWithCode(
  context: ServerContext,
  request: VerifyCodeRequest,
): Promise<TokenPair> {
  await redeemEmailCode(context, request);
  const now = context.clock.now();
  return runInTransaction(context.pool, async (tx) => {
    const profileId = await findOrCreateProfile(tx, request.email, now);
    return startSession(tx, profileId, now);
  });
}
