import { DAY_MS } from '@droplight/core/rules/time';
import { describe, expect, test } from 'vitest';
import { createAppStoreStandIn } from '../../../test/stores/appStoreStandIn.ts';
import { getPlan, PERIOD_MS, startBillingHarness } from '../../../test/stores/billingHarness.ts';
import { createPlayStoreStandIn } from '../../../test/stores/playStoreStandIn.ts';

describe.each([
  ['App Store', createAppStoreStandIn],
  ['Google Play', createPlayStoreStandIn],
])('%s', async (_name, createStandIn) => {
  const {
    server,
    vendor,
    payInStore,
    subscribeLearner,
    submitToken,
    sendNotification,
    notifyChange,
  } = await startBillingHarness(createStandIn);
  const getSubscription = async (learner) => (await learner.get('/billing')).body.subscription;

  test("a purchase grants pro until the store's expiry", async () => {
    const { reply, subscription } = await subscribeLearner();
    expect(reply.body).toMatchObject({
      plan: 'pro',
      expiresAt: new Date(subscription.expiresAtMs).toISOString(),
    });
  });

  test('the billing status names the configured store and the plan', async () => {
    const { learner } = await subscribeLearner({ productId: 'app.droplight.pro.yearly' });
    expect((await learner.get('/billing')).body).toMatchObject({
      availableStores: [vendor.store],
      subscription: { store: vendor.store, planId: 'yearly', renewal: 'automatic' },
    });
  });

  test('pro ends at expiry without any notification', async () => {
    const { learner } = await subscribeLearner();
    server.clock.advance(PERIOD_MS);
    expect(await getPlan(learner)).toBe('free');
  });

  test('a renewal extends pro', async () => {
    const { learner, subscription } = await subscribeLearner();
    await notifyChange(subscription, { expiresAtMs: subscription.expiresAtMs + PERIOD_MS });
    server.clock.advance(PERIOD_MS);
    expect(await getPlan(learner)).toBe('pro');
  });

  test('resubmitting the first token recovers a renewal whose notification was lost', async () => {
    const { learner, subscription, token } = await subscribeLearner();
    subscription.expiresAtMs += PERIOD_MS;
    server.clock.advance(PERIOD_MS);
    expect((await submitToken(learner, token)).body.plan).toBe('pro');
  });

  test('a cancelled subscription stays pro until expiry', async () => {
    const { learner, subscription } = await subscribeLearner();
    await notifyChange(subscription, { state: 'cancelled' });
    expect(await getPlan(learner)).toBe('pro');
    expect(await getSubscription(learner)).toMatchObject({ renewal: 'cancelled' });
  });

  test('a grace period keeps pro after a failed payment', async () => {
    const { learner, subscription } = await subscribeLearner();
    server.clock.advance(PERIOD_MS);
    await notifyChange(subscription, {
      state: 'grace',
      expiresAtMs: subscription.expiresAtMs + 6 * DAY_MS,
    });
    expect(await getPlan(learner)).toBe('pro');
    expect(await getSubscription(learner)).toMatchObject({ renewal: 'payment_failed' });
  });

  test.each(['suspended', 'expired', 'refunded'])('the state "%s" ends pro', async (state) => {
    const { learner, subscription } = await subscribeLearner();
    await notifyChange(subscription, { state });
    expect(await getPlan(learner)).toBe('free');
  });

  test('a reversed refund restores pro', async () => {
    const { learner, subscription } = await subscribeLearner({ state: 'refunded' });
    await notifyChange(subscription, { state: 'active' });
    expect(await getPlan(learner)).toBe('pro');
  });

  test('a token replayed after a refund grants nothing', async () => {
    const { learner, subscription, token } = await subscribeLearner();
    await notifyChange(subscription, { state: 'refunded' });
    expect((await submitToken(learner, token)).body.plan).toBe('free');
  });

  test('an older notification, repeated after a refund, grants nothing', async () => {
    const { learner, subscription } = await subscribeLearner();
    const renewal = await vendor.createNotification(subscription);
    await notifyChange(subscription, { state: 'refunded' });

    const replies = [await sendNotification(renewal), await sendNotification(renewal)];

    expect(replies.map(({ status }) => status)).toEqual([200, 200]);
    expect(await getPlan(learner)).toBe('free');
  });

  test('a notification grants pro although the app never submits the purchase', async () => {
    const { learner, subscription } = await payInStore();
    await notifyChange(subscription);
    expect(await getPlan(learner)).toBe('pro');
  });

  test("another account's purchase is refused, even if submitted first", async () => {
    const { token } = await payInStore();
    const otherLearner = await server.signUpLearner();

    const reply = await submitToken(otherLearner, token);

    expect(reply).toMatchObject({ status: 409, body: { code: 'purchase_owned' } });
    expect(await getPlan(otherLearner)).toBe('free');
  });

  test('two accounts racing for a purchase without a buyer id admit one', async () => {
    const { learner, token } = await payInStore({ buyerId: undefined });
    const claimants = [learner, await server.signUpLearner()];

    await Promise.all(claimants.map((claimant) => submitToken(claimant, token)));

    expect((await Promise.all(claimants.map(getPlan))).sort()).toEqual(['free', 'pro']);
  });

  test("a new account can restore a deleted account's subscription", async () => {
    const { learner, token } = await subscribeLearner();
    await learner.delete('/account');
    expect((await submitToken(await server.signUpLearner(), token)).body.plan).toBe('pro');
  });

  test("a deleted account's refunded token grants a new account nothing", async () => {
    const { learner, subscription, token } = await subscribeLearner();
    await learner.delete('/account');
    await notifyChange(subscription, { state: 'refunded' });
    expect((await submitToken(await server.signUpLearner(), token)).body.plan).toBe('free');
  });

  test('a notification after account deletion stores nothing', async () => {
    const { learner, subscription } = await subscribeLearner();
    await learner.delete('/account');

    const reply = await notifyChange(subscription);

    expect(reply.status).toBe(200);
    expect(
      await server.queryRows('select from subscriptions where id like $1', [`%${subscription.id}`]),
    ).toEqual([]);
  });

  test('a purchase of another product is refused', async () => {
    const { reply } = await subscribeLearner({ productId: 'app.droplight.stickers' });
    expect(reply.body.code).toBe('invalid_purchase');
  });

  test('a development stand-in token is refused', async () => {
    const learner = await server.signUpLearner();
    const reply = await submitToken(learner, `stand-in:yearly:${learner.profileId}`);
    expect(reply).toMatchObject({ status: 400, body: { code: 'invalid_purchase' } });
  });

  test('a purchase during a store outage gets a retryable status', async () => {
    vendor.startOutage();
    const { reply } = await subscribeLearner();
    expect(reply).toMatchObject({ status: 503, body: { code: 'store_unreachable' } });
  });

  test('a notification during a store outage is left for the store to resend', async () => {
    const { subscription } = await subscribeLearner();
    vendor.startOutage();
    expect((await notifyChange(subscription, { state: 'refunded' })).status).toBe(503);
  });

  test("the store's test notification is accepted", async () => {
    expect((await sendNotification(await vendor.createTestNotification())).status).toBe(200);
  });
});
