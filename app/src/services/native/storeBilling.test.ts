import { Linking, Platform } from 'react-native';
import {
  emitStoreEvent,
  fakeIap,
  resetFakeIap,
  setCheckoutEvent,
  STORE_PURCHASE,
} from '../../../test/fakeIap';
import { createStoreBilling } from './storeBilling';

jest.mock('react-native-iap', () => require('../../../test/fakeIap').fakeIap);

const YEARLY_SKU = STORE_PURCHASE.productId;

function createAttachedBilling(os = 'ios') {
  jest.replaceProperty(Platform, 'OS', os);
  const billing = createStoreBilling();
  const entitlement = { plan: 'free' };
  const account = {
    profileId: 'profile-id',
    submitPurchase: jest.fn(async () => Object.assign(entitlement, { plan: 'pro' })),
    fetchEntitlement: async () => entitlement,
  };
  return { billing, account, detachAccount: billing.attachAccount(account) };
}

function setPlayCatalog() {
  const regularPhase = { formattedPrice: '$59.99', priceAmountMicros: '59990000' };
  const trialPhase = { formattedPrice: 'Free', priceAmountMicros: '0' };
  const createOffer = (offerTokenAndroid, pricingPhaseList) => ({
    offerTokenAndroid,
    pricingPhasesAndroid: { pricingPhaseList },
  });
  fakeIap.fetchProducts.mockResolvedValue([
    {
      id: YEARLY_SKU,
      platform: 'android',
      type: 'subs',
      displayPrice: 'Free',
      subscriptionOffers: [
        createOffer('trial-offer', [trialPhase, regularPhase]),
        createOffer('base-offer', [regularPhase]),
      ],
    },
  ]);
}

beforeEach(resetFakeIap);

test("iOS plans carry the store's prices, yearly first", async () => {
  expect(await createAttachedBilling().billing.getPlans()).toEqual([
    { id: 'yearly', displayPrice: '72,00 €', priceMicros: 72_000_000 },
    { id: 'monthly', displayPrice: '10,00 €', priceMicros: 10_000_000 },
  ]);
});

test("an Android plan carries its base price, not a trial's", async () => {
  setPlayCatalog();
  expect(await createAttachedBilling('android').billing.getPlans()).toMatchObject([
    { id: 'yearly', displayPrice: '$59.99', priceMicros: 59_990_000 },
  ]);
});

test('a purchase request names the profile and the base plan', async () => {
  setPlayCatalog();
  setCheckoutEvent('purchase', STORE_PURCHASE);

  await createAttachedBilling('android').billing.purchase('yearly');

  expect(fakeIap.requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    request: {
      apple: { sku: YEARLY_SKU, appAccountToken: 'profile-id' },
      google: {
        skus: [YEARLY_SKU],
        subscriptionOffers: [{ sku: YEARLY_SKU, offerToken: 'base-offer' }],
        obfuscatedAccountId: 'profile-id',
      },
    },
  });
});

test('a verified purchase is finished as non-consumable', async () => {
  setCheckoutEvent('purchase', STORE_PURCHASE);
  await createAttachedBilling().billing.purchase('yearly');
  expect(fakeIap.finishTransaction).toHaveBeenCalledWith({
    purchase: STORE_PURCHASE,
    isConsumable: false,
  });
});

test('a purchase that the server did not verify stays unfinished', async () => {
  const { billing, account } = createAttachedBilling();
  account.submitPurchase.mockRejectedValue(new Error('Network Error'));
  setCheckoutEvent('purchase', STORE_PURCHASE);

  await expect(billing.purchase('yearly')).rejects.toThrow('Network Error');

  expect(fakeIap.finishTransaction).not.toHaveBeenCalled();
});

test('a failure to finish does not fail a verified purchase', async () => {
  fakeIap.finishTransaction.mockRejectedValue(new Error('Already acknowledged'));
  setCheckoutEvent('purchase', STORE_PURCHASE);
  expect((await createAttachedBilling().billing.purchase('yearly')).status).toBe('verified');
});

test('a pending purchase is not submitted', async () => {
  const { billing, account } = createAttachedBilling();
  setCheckoutEvent('purchase', { ...STORE_PURCHASE, purchaseState: 'pending' });

  expect(await billing.purchase('yearly')).toEqual({ status: 'pending' });
  expect(account.submitPurchase).not.toHaveBeenCalled();
});

test('a learner who already pays for one plan is not sold the other', async () => {
  fakeIap.getAvailablePurchases.mockResolvedValue([STORE_PURCHASE]);
  await createAttachedBilling('android').billing.purchase('monthly');
  expect(fakeIap.requestPurchase).not.toHaveBeenCalled();
});

test('an already-owned error submits the existing purchase', async () => {
  const { billing, account } = createAttachedBilling('android');
  fakeIap.getAvailablePurchases.mockResolvedValueOnce([]).mockResolvedValue([STORE_PURCHASE]);
  setCheckoutEvent('error', { code: 'already-owned' });

  await billing.purchase('yearly');

  expect(account.submitPurchase).toHaveBeenCalledWith({
    store: 'playStore',
    purchaseToken: 'store-token',
  });
});

test('a purchase fails if the store cannot be reached', async () => {
  fakeIap.initConnection.mockRejectedValue(new Error('Billing unavailable'));
  await expect(createAttachedBilling().billing.purchase('yearly')).rejects.toMatchObject({
    code: 'store_unreachable',
  });
});

test('only restore asks the store to sync, which can prompt for a password', async () => {
  const { billing } = createAttachedBilling();
  await billing.getEntitlement();
  expect(fakeIap.restorePurchases).not.toHaveBeenCalled();

  await billing.restore();
  expect(fakeIap.restorePurchases).toHaveBeenCalledTimes(1);
});

test('dismissing the password prompt does not fail a restore', async () => {
  fakeIap.restorePurchases.mockRejectedValue({ code: 'user-cancelled' });
  expect(await createAttachedBilling().billing.restore()).toEqual({ plan: 'free' });
});

test('a detached account receives no purchases', () => {
  const { account, detachAccount } = createAttachedBilling();
  detachAccount();
  emitStoreEvent('purchase', STORE_PURCHASE);
  expect(account.submitPurchase).not.toHaveBeenCalled();
});

test.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  ['android', 'https://play.google.com/store/account/subscriptions'],
])("managing on %s opens that store's subscriptions page", async (os, url) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await createAttachedBilling(os).billing.openManageSubscriptions();
  expect(openUrl).toHaveBeenLastCalledWith(url);
});
