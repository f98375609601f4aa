import { equal } from 'node:assert/strict';
import { jwtVerify } from 'jose';
import { createGoogleIdStandIn } from './googleIdStandIn.ts';
import { exportPrivateKey, generateRsaKeyPair } from './keys.ts';
import { getBearerToken, writeTemporaryFile } from './localVendor.ts';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.droplight/purchases';
const ACCESS_TOKEN = 'access-token';
const API_EMAIL = 'api@project.example';
const PUSH_CLAIMS = { aud: 'push-audience', email: 'push@project.example', email_verified: true };
const PLAY_STATES = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  grace: 'IN_GRACE_PERIOD',
  suspended: 'ON_HOLD',
  paused: 'PAUSED',
  pending: 'PENDING',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};

function createResource({ state, productId, expiresAtMs, buyerId, replacedId, isAcknowledged }) {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${PLAY_STATES[state]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: replacedId,
    externalAccountIdentifiers: buyerId && { obfuscatedExternalAccountId: buyerId },
    lineItems: [{ productId, expiryTime: new Date(expiresAtMs).toISOString() }],
  };
}

/** Serves Google's token endpoint and the Play Developer API, from `subscriptionsById`. */
export function createPlayStoreStandIn(app, getNow) {
  const googleId = createGoogleIdStandIn(app, getNow);
  const apiKeyPair = generateRsaKeyPair();
  const subscriptionsById = new Map();

  app.post('/token', async ({ body }) => {
    await jwtVerify(body.assertion, apiKeyPair.publicKey, { issuer: API_EMAIL });
    return { access_token: ACCESS_TOKEN, expires_in: 3600 };
  });

  app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, async (request, reply) => {
    equal(getBearerToken(request), ACCESS_TOKEN);
    const subscription = subscriptionsById.get(request.params.token);
    return subscription ? createResource(subscription) : reply.status(400).send({});
  });

  app.post(`${PURCHASES_PATH}/subscriptions/:productId/tokens/:action`, async (request, reply) => {
    equal(getBearerToken(request), ACCESS_TOKEN);
    const [token, method] = request.params.action.split(':');
    const subscription = subscriptionsById.get(token);
    equal(method, 'acknowledge');
    equal(request.params.productId, subscription.productId);
    subscription.isAcknowledged = true;
    return reply.status(204).send();
  });

  async function wrapNotification(fields, pushClaims = {}) {
    const data = btoa(JSON.stringify({ version: '1.0', packageName: 'app.droplight', ...fields }));
    const pushToken = await googleId.issueToken({ ...PUSH_CLAIMS, ...pushClaims });
    return {
      path: '/billing/notifications/google',
      body: { message: { data } },
      headers: { authorization: `Bearer ${pushToken}` },
    };
  }

  return {
    store: 'playStore',
    settings: {
      PLAY_KEY_FILE: writeTemporaryFile(
        JSON.stringify({ client_email: API_EMAIL, private_key: exportPrivateKey(apiKeyPair) }),
      ),
      PLAY_PUSH_AUDIENCE: PUSH_CLAIMS.aud,
      PLAY_PUSH_EMAIL: PUSH_CLAIMS.email,
    },
    subscriptionsById,
    wrapNotification,
    createPurchaseToken: ({ id }) => id,
    createNotification: ({ id }, pushClaims) =>
      wrapNotification({ subscriptionNotification: { purchaseToken: id } }, pushClaims),
    createTestNotification: () => wrapNotification({ testNotification: { version: '1.0' } }),
  };
}
