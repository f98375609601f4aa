import { APPLICATION_ID, PRODUCT_IDS } from '@droplight/core/rules/subscriptions';
import { z } from 'zod';
import type { PlayStore, StoreSubscription } from '../../features/billing/stores.ts';
import { createJwtVerifier } from '../jwtVerifier.ts';
import { assertSuccess, sendVendorRequest, type VendorResponse } from '../vendorHttp.ts';
import { GOOGLE_ISSUERS } from './googleSignIn.ts';
import { convertPlayPurchase } from './playSubscription.ts';
import { createAccessTokenSource, type ServiceAccount } from './serviceAccount.ts';

// Malformed, unknown, or expired for more than 60 days.
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const purchaseReferenceSchema = z.object({ purchaseToken: z.string() }).optional();

const notificationSchema = z.object({
  packageName: z.literal(APPLICATION_ID),
  subscriptionNotification: purchaseReferenceSchema,
  voidedPurchaseNotification: purchaseReferenceSchema,
});

export interface GoogleEndpoints {
  keysUrl: string;
  tokenUrl: string;
  publisherUrl: string;
}

interface PlayStoreOptions extends GoogleEndpoints {
  serviceAccount: ServiceAccount;
  pushAudience: string;
  pushAccountEmail: string;
}

function findPurchaseToken(data: string): string | undefined {
  try {
    const { subscriptionNotification, voidedPurchaseNotification } = notificationSchema.parse(
      JSON.parse(Buffer.from(data, 'base64').toString()),
    );
    return (subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken;
  } catch {
    // Pub/Sub would redeliver a refused message for days, so an unreadable one is ignored.
    return undefined;
  }
}

export function createPlayStoreAdapter(options: PlayStoreOptions): PlayStore {
  const purchasesUrl = `${options.publisherUrl}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
  const getAccessToken = createAccessTokenSource(options.tokenUrl, options.serviceAccount);
  const verifyPushToken = createJwtVerifier({
    keysUrl: options.keysUrl,
    issuers: GOOGLE_ISSUERS,
    audiences: [options.pushAudience],
    claimsSchema: z.object({
      email: z.literal(options.pushAccountEmail),
      email_verified: z.literal(true),
    }),
  });

  async function callApi(path: string, init: RequestInit = {}): Promise<VendorResponse> {
    const headers = {
      authorization: `Bearer ${await getAccessToken()}`,
      'content-type': 'application/json',
    };
    return sendVendorRequest(purchasesUrl + path, { ...init, headers });
  }

  async function readPurchase(purchaseToken: string): Promise<StoreSubscription | null> {
    const response = await callApi(`/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`);
    if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return null;
    assertSuccess(response, 'Play subscription request');
    return convertPlayPurchase(purchaseToken, JSON.parse(response.text));
  }

  return {
    readPurchase,

    async readNotification(data, pushToken, now) {
      await verifyPushToken(pushToken, now);
      const purchaseToken = findPurchaseToken(data);
      return purchaseToken ? readPurchase(purchaseToken) : null;
    },

    async acknowledgePurchase({ id, planId }) {
      const path = `/subscriptions/${PRODUCT_IDS[planId]}/tokens/${encodeURIComponent(id)}:acknowledge`;
      assertSuccess(await callApi(path, { method: 'POST', body: '{}' }), 'Play acknowledgement');
    },
  };
}
