import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  emitStoreEvent,
  fakeIap,
  resetFakeIap,
  setCheckoutEvent,
  STORE_PURCHASE,
} from '../../../../test/fakeIap';
import { HttpFailure } from '../../../../test/fakeServer';
import { emitAppState, flushAsyncWork, launchTestApp } from '../../../../test/harness';
import { usePurchaseRecovery } from '../../../hooks/usePurchaseRecovery';
import { createStoreBilling } from '../../../services/native/storeBilling';
import { PaywallScreen } from '.';

jest.mock('react-native-iap', () => require('../../../../test/fakeIap').fakeIap);

const SUBSCRIBE_LABEL = 'Subscribe for 72,00 € a year';
const PRO_TITLE = "You're on Pro";

function SignedInPaywall() {
  usePurchaseRecovery();
  return <PaywallScreen navigation={{ goBack() {} }} route={{ params: {} }} />;
}

async function runAndFlush(action) {
  act(() => void action());
  await act(flushAsyncWork);
}

const pressButton = (name) =>
  runAndFlush(() => fireEvent.press(screen.getByRole('button', { name })));

async function renderPaywall(routes = {}) {
  const entitlement = { plan: 'free', freeCasesUsed: 0, expiresAt: null };
  const app = await launchTestApp({
    services: { billing: createStoreBilling() },
    routes: {
      'GET /entitlement': () => entitlement,
      'GET /billing': () => ({ availableStores: ['appStore'], subscription: null }),
      'POST /billing/purchases': () => Object.assign(entitlement, { plan: 'pro' }),
      ...routes,
    },
  });
  render(<SignedInPaywall />, { wrapper: app.wrapper });
  await act(flushAsyncWork);
  return app;
}

beforeEach(resetFakeIap);

test("the saving is computed from the store's prices", async () => {
  await renderPaywall();
  expect(screen.getByText('Save 40%')).toBeOnTheScreen();
});

test('Subscribe is disabled while the prices load', async () => {
  fakeIap.fetchProducts.mockReturnValue(new Promise(() => {}));
  await renderPaywall();
  expect(screen.getByLabelText('Loading prices')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test("nothing is sold if the server cannot verify this phone's store", async () => {
  await renderPaywall({ 'GET /billing': () => ({ availableStores: ['playStore'] }) });
  expect(screen.getByText(/^Subscriptions are unavailable/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test('a second tap opens no second payment sheet', async () => {
  await renderPaywall();
  await pressButton(SUBSCRIBE_LABEL);
  await pressButton(SUBSCRIBE_LABEL);
  expect(fakeIap.requestPurchase).toHaveBeenCalledTimes(1);
});

test('cancelling the payment sheet returns to the offer without a message', async () => {
  setCheckoutEvent('error', { code: 'user-cancelled' });
  await renderPaywall();
  await pressButton(SUBSCRIBE_LABEL);
  expect(screen.queryByText(/didn't go through|pending|no active/)).toBeNull();
  expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
});

test('a failed payment shows an error', async () => {
  setCheckoutEvent('error', { code: 'purchase-error' });
  await renderPaywall();
  await pressButton(SUBSCRIBE_LABEL);
  expect(screen.getByText("The purchase didn't go through. Try again.")).toBeOnTheScreen();
});

test('a deferred payment turns Pro on when it is approved', async () => {
  setCheckoutEvent('error', { code: 'deferred-payment' });
  await renderPaywall();
  await pressButton(SUBSCRIBE_LABEL);
  expect(screen.getByText(/^Your payment is pending/)).toBeOnTheScreen();

  await runAndFlush(() => emitStoreEvent('purchase', STORE_PURCHASE));

  expect(screen.getByText(PRO_TITLE)).toBeOnTheScreen();
});

test('a purchase interrupted by a crash is delivered at launch', async () => {
  fakeIap.getAvailablePurchases.mockResolvedValue([STORE_PURCHASE]);
  await renderPaywall();
  expect(screen.getByText(PRO_TITLE)).toBeOnTheScreen();
});

test('a purchase completed in the background is delivered on return', async () => {
  await renderPaywall();
  fakeIap.getAvailablePurchases.mockResolvedValue([STORE_PURCHASE]);
  await runAndFlush(() => emitAppState('active'));
  expect(screen.getByText(PRO_TITLE)).toBeOnTheScreen();
});

test('a purchase that lost its signal is delivered on reconnect', async () => {
  const app = await renderPaywall();
  await runAndFlush(() => app.setOnline(false));
  fakeIap.getAvailablePurchases.mockResolvedValue([STORE_PURCHASE]);

  await runAndFlush(() => app.setOnline(true));

  expect(screen.getByText(PRO_TITLE)).toBeOnTheScreen();
});

test('Restore says when the store holds no subscription', async () => {
  await renderPaywall();
  await pressButton('Restore purchases');
  expect(screen.getByText('We found no active subscription in the App Store.')).toBeOnTheScreen();
});

test("Restore shows the server's refusal of another account's purchase", async () => {
  fakeIap.getAvailablePurchases.mockResolvedValue([STORE_PURCHASE]);
  await renderPaywall({
    'POST /billing/purchases'() {
      throw new HttpFailure(409, 'Owned by another account.');
    },
  });
  await pressButton('Restore purchases');
  expect(screen.getByText('Owned by another account.')).toBeOnTheScreen();
});

test("a subscription from the other store points there instead of this phone's store", async () => {
  const subscription = {
    store: 'playStore',
    planId: 'yearly',
    renewal: 'cancelled',
    expiresAt: '2099-03-14T12:00:00Z',
  };
  await renderPaywall({
    'GET /entitlement': () => ({ plan: 'pro', expiresAt: subscription.expiresAt }),
    'GET /billing': () => ({ availableStores: ['appStore'], subscription }),
  });
  expect(screen.getByText(/^Manage it in Google Play/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Manage subscription' })).toBeNull();
});

test.each([
  ['Terms of Use', 'http://localhost/terms'],
  ['Privacy Policy', 'http://localhost/privacy'],
])("%s opens the server's page", async (label, url) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderPaywall();
  await pressButton(label);
  expect(openUrl).toHaveBeenLastCalledWith(url);
});
