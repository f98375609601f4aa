const listeners = { purchase: new Set(), error: new Set() };

function addListener(kind, listener) {
  listeners[kind].add(listener);
  return { remove: () => listeners[kind].delete(listener) };
}

/** Stands in for react-native-iap, which reports a purchase's outcome only through listeners. */
export const fakeIap = {
  ErrorCode: {
    AlreadyOwned: 'already-owned',
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
    UserCancelled: 'user-cancelled',
  },
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  restorePurchases: jest.fn(),
  purchaseUpdatedListener: (listener) => addListener('purchase', listener),
  purchaseErrorListener: (listener) => addListener('error', listener),
};

export const STORE_PURCHASE = {
  id: '1000',
  productId: 'app.droplight.pro.yearly',
  purchaseState: 'purchased',
  purchaseToken: 'store-token',
};

export function emitStoreEvent(kind, event) {
  for (const listener of listeners[kind]) listener(event);
}

/** Makes the payment sheet close with a "purchase" or an "error" event. */
export function setCheckoutEvent(kind, event) {
  fakeIap.requestPurchase.mockImplementation(async () => emitStoreEvent(kind, event));
}

export function resetFakeIap() {
  const product = { platform: 'ios', type: 'subs' };
  listeners.purchase.clear();
  listeners.error.clear();
  fakeIap.initConnection.mockReset().mockResolvedValue(true);
  fakeIap.requestPurchase.mockReset().mockResolvedValue([]);
  fakeIap.finishTransaction.mockReset().mockResolvedValue(undefined);
  fakeIap.getAvailablePurchases.mockReset().mockResolvedValue([]);
  fakeIap.restorePurchases.mockReset().mockResolvedValue(undefined);
  fakeIap.fetchProducts.mockReset().mockResolvedValue([
    { ...product, id: 'app.droplight.pro.monthly', displayPrice: '10,00 €', price: 10 },
    { ...product, id: 'app.droplight.pro.yearly', displayPrice: '72,00 €', price: 72 },
  ]);
}
