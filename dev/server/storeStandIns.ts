import { uuidSchema } from '@droplight/core/contract/common';
import {
  APPLICATION_ID,
  PLAN_IDS,
  type PlanId,
  type StoreName,
} from '@droplight/core/rules/subscriptions';
import { DAY_MS } from '@droplight/core/rules/time';
import type { Clock } from '@droplight/server/context';
import type { StoreSubscription } from '@droplight/server/features/billing/stores';
import { hashNonce } from '@droplight/server/features/identity/appleNonces';
import type { AppleIdentity } from '@droplight/server/features/identity/providers';
import { VerificationError } from '@droplight/server/http/verification';
import type { StoreDependencies } from '@droplight/server/storeDependencies';

// The app's stand-ins issue "stand-in:<subject>[:<nonce>]" and "stand-in:<planId>:<profileId>".
const TOKEN_PATTERN = /^stand-in:([a-z0-9-]{1,64})(?::([\w-]+))?$/;
const PERIOD_DAYS: Record<PlanId, number> = { monthly: 30, yearly: 365 };

export function createStandInSubscription(
  store: StoreName,
  planId: PlanId,
  buyerId: string,
  now: Date,
): StoreSubscription {
  return {
    store,
    id: `stand-in:${buyerId}`,
    planId,
    renewal: 'automatic',
    expiresAt: new Date(now.getTime() + PERIOD_DAYS[planId] * DAY_MS),
    buyerId,
    replacedId: null,
    needsAcknowledgement: false,
  };
}

function parsePurchaseToken(store: StoreName, token: string, now: Date): StoreSubscription | null {
  const [, planName, profileId] = TOKEN_PATTERN.exec(token) ?? [];
  const planId = PLAN_IDS.find((id) => id === planName);
  const buyerId = uuidSchema.safeParse(profileId).data;
  return planId && buyerId ? createStandInSubscription(store, planId, buyerId, now) : null;
}

async function verifyIdentityToken(token: string): Promise<AppleIdentity> {
  const [, subject, nonce = ''] = TOKEN_PATTERN.exec(token) ?? [];
  if (!subject) throw new VerificationError('identityToken is not a stand-in token');
  return {
    subject,
    email: `${subject}@example.com`,
    clientId: APPLICATION_ID,
    nonceHash: hashNonce(nonce),
  };
}

/** Accepts the unsigned tokens of the app's stand-ins. Each read of a purchase renews it. */
export function createStoreStandIns(clock: Clock): StoreDependencies {
  return {
    appleSignIn: {
      verifyIdentityToken,
      exchangeCode: async (_code, { clientId }) => ({ clientId, refreshToken: 'stand-in' }),
      revokeGrant: async () => {},
    },
    googleSignIn: { verifyIdentityToken },
    appStore: {
      readPurchase: async (token) => parsePurchaseToken('appStore', token, clock.now()),
      readNotification: async () => null,
    },
    playStore: {
      readPurchase: async (token) => parsePurchaseToken('playStore', token, clock.now()),
      readNotification: async () => null,
      acknowledgePurchase: async () => {},
    },
  };
}
