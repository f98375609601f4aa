import { randomUUID } from 'node:crypto';
import { Status } from '@apple/app-store-server-library';
import { DAY_MS } from '@droplight/core/rules/time';
import { jwtVerify } from 'jose';
import { createChainSigner, exportPrivateKey, generateEcKeyPair } from './keys.ts';
import { getBearerToken, writeTemporaryFile } from './localVendor.ts';

const APP_APPLE_ID = 1234;
const STATUS_BY_STATE = {
  active: Status.ACTIVE,
  cancelled: Status.ACTIVE,
  grace: Status.BILLING_GRACE_PERIOD,
  suspended: Status.BILLING_RETRY,
  expired: Status.EXPIRED,
  refunded: Status.REVOKED,
};

/** Serves the App Store Server API's subscription status, from `subscriptionsById`. */
export function createAppStoreStandIn(app, getNow) {
  const storeSigner = createChainSigner();
  const apiKeyPair = generateEcKeyPair();
  const subscriptionsById = new Map();

  function signTransaction(subscription, signer = storeSigner) {
    const { id, productId, buyerId, state, expiresAtMs } = subscription;
    return signer.signPayload({
      bundleId: subscription.bundleId ?? 'app.droplight',
      environment: subscription.environment ?? 'Production',
      originalTransactionId: id,
      productId,
      appAccountToken: buyerId,
      expiresDate: state === 'grace' ? getNow() - DAY_MS : expiresAtMs,
      revocationDate: state === 'refunded' ? getNow() : undefined,
    });
  }

  app.get('/:environment/inApps/v1/subscriptions/:id', async (request, reply) => {
    await jwtVerify(getBearerToken(request), apiKeyPair.publicKey, { issuer: 'ISSUER' });
    const subscription = subscriptionsById.get(request.params.id);
    const { id, state, expiresAtMs, environment = 'Production' } = subscription;
    if (environment !== request.params.environment) return reply.status(404).send({});

    const lastTransaction = {
      originalTransactionId: id,
      status: STATUS_BY_STATE[state],
      signedTransactionInfo: await signTransaction(subscription),
      signedRenewalInfo: await storeSigner.signPayload({
        environment,
        autoRenewStatus: state === 'cancelled' ? 0 : 1,
        gracePeriodExpiresDate: state === 'grace' ? expiresAtMs : undefined,
      }),
    };
    return { data: [{ lastTransactions: [lastTransaction] }] };
  });

  async function wrapNotification(notificationType, data, signer = storeSigner) {
    const signedPayload = await signer.signPayload({
      notificationType,
      notificationUUID: randomUUID(),
      data: {
        bundleId: 'app.droplight',
        appAppleId: APP_APPLE_ID,
        environment: 'Production',
        ...data,
      },
    });
    return { path: '/billing/notifications/apple', body: { signedPayload } };
  }

  return {
    store: 'appStore',
    settings: {
      APP_STORE_APP_ID: String(APP_APPLE_ID),
      APP_STORE_ISSUER_ID: 'ISSUER',
      APP_STORE_KEY_ID: 'KEY',
      APP_STORE_KEY_FILE: writeTemporaryFile(exportPrivateKey(apiKeyPair)),
      APP_STORE_ROOT_FILES: writeTemporaryFile(storeSigner.rootCertificate),
    },
    subscriptionsById,
    wrapNotification,
    createPurchaseToken: signTransaction,
    createNotification: async (subscription) =>
      wrapNotification('DID_RENEW', { signedTransactionInfo: await signTransaction(subscription) }),
    createTestNotification: () => wrapNotification('TEST', {}),
  };
}
