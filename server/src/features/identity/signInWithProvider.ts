import type { TokenPair } from '@droplight/core/contract/auth';
import type {
  AppleNonce,
  AppleSignInRequest,
  GoogleSignInRequest,
  ProviderName,
} from '@droplight/core/contract/identity';
import { PROVIDER_LABELS } from '@droplight/core/rules/providers';
import type { ServerContext } from '../../context.ts';
import { acquireKeyLock } from '../../database/acquireKeyLock.ts';
import { runInTransaction } from '../../database/client.ts';
import { ApiError } from '../../http/apiError.ts';
import { runVerification, type VerificationRefusals } from '../../http/verification.ts';
import { startSession } from '../auth/sessions.ts';
import { findOrCreateProfile } from '../profiles/queries.ts';
import { issueNonce, redeemNonce } from './appleNonces.ts';
import type { AppleGrant, VerifiedIdentity } from './providers.ts';
import { findIdentityOwner, upsertIdentity } from './queries.ts';

function createUnavailableError(provider: ProviderName): ApiError {
  const message = `${PROVIDER_LABELS[provider]} sign-in is unavailable. Use your email instead.`;
  return new ApiError(503, 'provider_unavailable', message);
}

function getRefusals(provider: ProviderName): VerificationRefusals {
  const label = PROVIDER_LABELS[provider];
  return {
    invalid: {
      statusCode: 401,
      code: 'invalid_identity_token',
      message: `${label} didn't confirm that sign-in. Try again.`,
    },
    unreachable: {
      code: 'provider_unreachable',
      message: `We can't reach ${label} right now. Try again shortly.`,
    },
  };
}

/** A known identity keeps its profile even if its address changes. A new one links by address. */
function startProviderSession(
  { pool, clock }: ServerContext,
  provider: ProviderName,
  { subject, email }: VerifiedIdentity,
  appleGrant: AppleGrant | null = null,
): Promise<TokenPair> {
  const now = clock.now();
  return runInTransaction(pool, async (tx) => {
    await acquireKeyLock(tx, { key: `identity:${provider}:${subject}` });
    const profileId =
      (await findIdentityOwner(tx, provider, subject)) ??
      (await findOrCreateProfile(tx, email, now));
    await upsertIdentity(tx, { provider, subject, profileId, appleGrant });
    return startSession(tx, profileId, now);
  });
}

export async function startAppleSignIn(context: ServerContext): Promise<AppleNonce> {
  if (!context.appleSignIn) throw createUnavailableError('apple');
  return issueNonce(context);
}

export async function signInWithAppleToken(
  context: ServerContext,
  { identityToken, nonce, authorizationCode }: AppleSignInRequest,
): Promise<TokenPair> {
  const { appleSignIn, clock } = context;
  if (!appleSignIn) throw createUnavailableError('apple');

  const verified = await runVerification(getRefusals('apple'), async () => {
    const identity = await appleSignIn.verifyIdentityToken(identityToken, clock.now());
    await redeemNonce(context, nonce, identity.nonceHash);
    // The code lasts 5 minutes, and account deletion needs the grant, so sign-in requires it.
    return { identity, grant: await appleSignIn.exchangeCode(authorizationCode, identity) };
  });
  return startProviderSession(context, 'apple', verified.identity, verified.grant);
}

export async function signInWithGoogleToken(
  context: ServerContext,
  { identityToken }: GoogleSignInRequest,
): Promise<TokenPair> {
  const { googleSignIn, clock } = context;
  if (!googleSignIn) throw createUnavailableError('google');

  const identity = await runVerification(getRefusals('google'), () =>
    googleSignIn.verifyIdentityToken(identityToken, clock.now()),
  );
  return startProviderSession(context, 'google', identity);
}
