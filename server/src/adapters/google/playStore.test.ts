import { expect, test } from 'vitest';
import { getPlan, startBillingHarness } from '../../../test/stores/billingHarness.ts';
import { JOB_POLL_OPTIONS, waitForFailedJob } from '../../../test/stores/jobRetries.ts';
import { createPlayStoreStandIn } from '../../../test/stores/playStoreStandIn.ts';
import { convertPlayPurchase } from './playSubscription.ts';

const {
  server,
  vendor,
  createSubscription,
  payInStore,
  subscribeLearner,
  sendNotification,
  notifyChange,
} = await startBillingHarness(createPlayStoreStandIn);

test('the server acknowledges a purchase without the app, retrying after a failure', async () => {
  vendor.startOutage(':acknowledge');
  const { subscription } = await subscribeLearner({ isAcknowledged: false });
  await waitForFailedJob(server);

  vendor.endOutage();

  await expect.poll(() => subscription.isAcknowledged, JOB_POLL_OPTIONS).toBe(true);
});

test.each(['pending', 'paused'])('a %s subscription grants nothing', async (state) => {
  const { reply } = await subscribeLearner({ state });
  expect(reply.body.plan).toBe('free');
});

test('a pending purchase is not acknowledged', async () => {
  const { token } = await payInStore({ state: 'pending', isAcknowledged: false });
  expect((await server.context.playStore.readPurchase(token)).needsAcknowledgement).toBe(false);
});

test('a voided-purchase notification ends pro', async () => {
  const { learner, subscription, token } = await subscribeLearner();
  subscription.state = 'refunded';
  await sendNotification(
    await vendor.wrapNotification({ voidedPurchaseNotification: { purchaseToken: token } }),
  );
  expect(await getPlan(learner)).toBe('free');
});

test('a replacement without a buyer id goes to the owner of the replaced subscription', async () => {
  const { learner, subscription } = await subscribeLearner();
  await notifyChange(
    createSubscription({ replacedId: subscription.id, productId: 'app.droplight.pro.yearly' }),
  );
  expect((await learner.get('/billing')).body.subscription.planId).toBe('yearly');
});

test('a replaced subscription grants nothing, even if the store still reports it active', async () => {
  const { learner, subscription } = await subscribeLearner();
  await subscribeLearner({ replacedId: subscription.id });
  await notifyChange(subscription);
  expect(await getPlan(learner)).toBe('free');
});

test('a pending replacement leaves the old subscription in force', async () => {
  const { learner, subscription } = await subscribeLearner();
  await notifyChange(createSubscription({ replacedId: subscription.id, state: 'pending' }));
  expect(await getPlan(learner)).toBe('pro');
});

test('a deferred plan change reports the plan that is running', () => {
  const subscription = convertPlayPurchase('token', {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    lineItems: [
      { productId: 'app.droplight.pro.monthly' },
      { productId: 'app.droplight.pro.yearly', expiryTime: '2030-01-01T00:00:00.123456789Z' },
    ],
  });
  expect(subscription).toMatchObject({
    planId: 'yearly',
    expiresAt: new Date('2030-01-01T00:00:00.123Z'),
  });
});

test.each([
  { aud: 'web-client' },
  { email: 'other@project.example' },
  { email_verified: false },
  { exp: 1 },
])('a push token with %o is refused', async (claims) => {
  const { subscription } = await payInStore();
  const notification = await vendor.createNotification(subscription, claims);
  expect((await sendNotification(notification)).status).toBe(401);
});

test('a notification without a push token is refused', async () => {
  const notification = await vendor.createTestNotification();
  expect((await sendNotification({ ...notification, headers: {} })).status).toBe(401);
});

test('an authentic but unreadable message is accepted, so that it is not redelivered', async () => {
  const notification = await vendor.createTestNotification();
  const body = { message: { data: btoa('not JSON') } };
  expect((await sendNotification({ ...notification, body })).status).toBe(200);
});
