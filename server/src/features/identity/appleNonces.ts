import { hash } from 'node:crypto';
import type { AppleNonce } from '@droplight/core/contract/identity';
import { MINUTE_MS } from '@droplight/core/rules/time';
import type { ServerContext } from '../../context.ts';
import { VerificationError } from '../../http/verification.ts';
import { generateToken } from '../auth/secrets.ts';
import { deleteNonce, insertNonce } from './queries.ts';

const NONCE_LIFETIME_MS = 15 * MINUTE_MS;

/** The phone's sign-in library sends Apple this digest in place of the nonce. */
export function hashNonce(nonce: string): string {
  return hash('sha256', nonce, 'hex');
}

export async function issueNonce({ db, clock }: ServerContext): Promise<AppleNonce> {
  const nonce = generateToken();
  const expiresAt = new Date(clock.now().getTime() + NONCE_LIFETIME_MS);
  await insertNonce(db, { nonceHash: hashNonce(nonce), expiresAt });
  return { nonce };
}

/** Uses up `nonce`, or throws if the identity token's `claimedHash` belongs to another one. */
export async function redeemNonce(
  { db, clock }: ServerContext,
  nonce: string,
  claimedHash: string,
): Promise<void> {
  const isRedeemed =
    hashNonce(nonce) === claimedHash && (await deleteNonce(db, claimedHash, clock.now()));
  if (!isRedeemed) throw new VerificationError('Nonce is mismatched, unknown, expired or used');
}
