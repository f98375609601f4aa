import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@droplight/core/rules/time';
import { startServerWithVendor } from './localVendor.ts';

export const PERIOD_MS = 30 * DAY_MS;

export const getPlan = async (learner) => (await learner.get('/entitlement')).body.plan;

/** Tests change a subscription in the store by assigning to its `state` or `expiresAtMs`. */
export async function startBillingHarness(createStandIn) {
  const { server, vendor } = await startServerWithVendor(createStandIn);

  function createSubscription(fields) {
    const subscription = {
      id: randomUUID(),
      productId: 'app.droplight.pro.monthly',
      state: 'active',
      expiresAtMs: server.clock.now().getTime() + PERIOD_MS,
      isAcknowledged: true,
      ...fields,
    };
    vendor.subscriptionsById.set(subscription.id, subscription);
    return subscription;
  }

  const submitToken = (learner, purchaseToken) =>
    learner.post('/billing/purchases', { store: vendor.store, purchaseToken });

  /** A new learner pays in the store. The server has not heard of it yet. */
  async function payInStore(fields = {}) {
    const learner = await server.signUpLearner();
    const subscription = createSubscription({ buyerId: learner.profileId, ...fields });
    return { learner, subscription, token: await vendor.createPurchaseToken(subscription) };
  }

  async function subscribeLearner(fields) {
    const purchase = await payInStore(fields);
    return { ...purchase, reply: await submitToken(purchase.learner, purchase.token) };
  }

  const sendNotification = ({ path, body, headers }) => server.anonymous.post(path, body, headers);

  async function notifyChange(subscription, changes = {}) {
    Object.assign(subscription, changes);
    return sendNotification(await vendor.createNotification(subscription));
  }

  return {
    server,
    vendor,
    createSubscription,
    submitToken,
    payInStore,
    subscribeLearner,
    sendNotification,
    notifyChange,
  };
}
