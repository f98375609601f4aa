import { MINUTE_MS } from '@droplight/core/rules/time';
import { expect, test } from 'vitest';
import { createStandInSubscription } from '../../../../dev/server/storeStandIns.ts';
import { startTestServer } from '../../../test/harness.ts';
import { getPlan } from '../../../test/stores/billingHarness.ts';
import { recordSubscription } from './recordSubscription.ts';

const server = await startTestServer({ playStore: null, logLevel: 'silent' });

function recordState(learner, changes, checkedAt = server.clock.now()) {
  const active = createStandInSubscription('appStore', 'monthly', learner.profileId, checkedAt);
  return recordSubscription(server.context, { ...active, ...changes }, { checkedAt });
}

test('a slow read from before a refund does not overwrite the refund', async () => {
  const learner = await server.signUpLearner();
  await recordState(learner, { expiresAt: null });
  await recordState(learner, {}, new Date(server.clock.now() - MINUTE_MS));
  expect(await getPlan(learner)).toBe('free');
});

test("a refund in one store leaves the other store's subscription in force", async () => {
  const learner = await server.signUpLearner();
  await recordState(learner, { store: 'playStore' });
  await recordState(learner, { store: 'appStore', expiresAt: null });
  expect(await getPlan(learner)).toBe('pro');
});

test('subscribing and lapsing keep the count of free cases used', async () => {
  const learner = await server.signUpLearner();
  await server.queryRows('update entitlements set free_cases_used = 2 where profile_id = $1', [
    learner.profileId,
  ]);
  await recordState(learner, {});
  await recordState(learner, { expiresAt: null });
  expect((await learner.get('/entitlement')).body.freeCasesUsed).toBe(2);
});

test('a store without settings says that it is unavailable', async () => {
  const learner = await server.signUpLearner();
  const reply = await learner.post('/billing/purchases', {
    store: 'playStore',
    purchaseToken: 'a',
  });
  expect(reply).toMatchObject({ status: 503, body: { code: 'store_unavailable' } });
});

test.each([
  ['an unknown store', { store: 'otherStore', purchaseToken: 'a' }],
  ['an empty token', { store: 'appStore', purchaseToken: '' }],
  ['a token that is a relative path', { store: 'appStore', purchaseToken: '..' }],
  ['a token with a NUL', { store: 'appStore', purchaseToken: 'a\0' }],
  ['an oversized token', { store: 'appStore', purchaseToken: 'a'.repeat(20_000) }],
])('a purchase with %s is an invalid request', async (_name, body) => {
  const learner = await server.signUpLearner();
  expect((await learner.post('/billing/purchases', body)).body.code).toBe('invalid_request');
});
