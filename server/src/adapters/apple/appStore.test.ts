import { expect, test } from 'vitest';
import { createAppStoreStandIn } from '../../../test/stores/appStoreStandIn.ts';
import { getPlan, startBillingHarness } from '../../../test/stores/billingHarness.ts';
import { createChainSigner } from '../../../test/stores/keys.ts';

const {
  server,
  vendor,
  payInStore,
  subscribeLearner,
  submitToken,
  sendNotification,
  notifyChange,
} = await startBillingHarness(createAppStoreStandIn);
const untrustedSigner = createChainSigner();

test('a Sandbox purchase, as App Review makes, grants pro', async () => {
  const { reply } = await subscribeLearner({ environment: 'Sandbox' });
  expect(reply.body.plan).toBe('pro');
});

test.each([{ environment: 'Xcode' }, { environment: 'LocalTesting' }, { bundleId: 'app.other' }])(
  'a transaction with %o is refused',
  async (fields) => {
    const { reply } = await subscribeLearner(fields);
    expect(reply.body.code).toBe('invalid_purchase');
  },
);

test('a transaction signed under an untrusted root is refused', async () => {
  const { learner, subscription } = await payInStore();
  const token = await vendor.createPurchaseToken(subscription, untrustedSigner);
  expect((await submitToken(learner, token)).body.code).toBe('invalid_purchase');
});

test("a transaction with another transaction's signature is refused", async () => {
  const { learner, token } = await payInStore();
  const [header, payload] = token.split('.');
  const otherSignature = (await payInStore()).token.split('.')[2];
  const reply = await submitToken(learner, `${header}.${payload}.${otherSignature}`);
  expect(reply.body.code).toBe('invalid_purchase');
});

test('a notification signed under an untrusted root is refused', async () => {
  const notification = await vendor.wrapNotification('TEST', {}, untrustedSigner);
  expect((await sendNotification(notification)).status).toBe(401);
});

test("a notification's nested transaction is verified too", async () => {
  const { subscription } = await payInStore();
  const signedTransactionInfo = await vendor.createPurchaseToken(subscription, untrustedSigner);
  const notification = await vendor.wrapNotification('SUBSCRIBED', { signedTransactionInfo });
  expect((await sendNotification(notification)).status).toBe(401);
});

test("another app's notification is refused", async () => {
  const notification = await vendor.wrapNotification('TEST', { appAppleId: 999 });
  expect((await sendNotification(notification)).status).toBe(401);
});

test('resubscribing from another account moves the subscription to that account', async () => {
  const { learner, subscription } = await subscribeLearner();
  const newBuyer = await server.signUpLearner();

  await notifyChange(subscription, { buyerId: newBuyer.profileId.toUpperCase() });

  expect([await getPlan(learner), await getPlan(newBuyer)]).toEqual(['free', 'pro']);
});
