import type { Entitlement } from '@droplight/core/contract/entitlement';
import { findPlanId } from '@droplight/core/rules/subscriptions';
import { Linking, Platform } from 'react-native';
import {
  ErrorCode,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  restorePurchases,
  type Purchase,
  type PurchaseError,
} from 'react-native-iap';
import type { Billing, BillingAccount, PurchaseOutcome } from '../billing';
import { ServiceError } from '../serviceError';
import { callStore, fetchStorePlans, openPaymentSheet } from './storeCatalog';

// The library's deep link needs a product id on Android, which a lapsed subscriber does not have.
const MANAGE_URLS = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  playStore: 'https://play.google.com/store/account/subscriptions',
};

/** For steps that repeat by themselves: the store reports an unfinished purchase again. */
function ignoreFailure(): void {}

function ignoreCancellation(error: PurchaseError): void {
  if (error.code !== ErrorCode.UserCancelled) throw error;
}

export function createStoreBilling(): Billing {
  const store = Platform.OS === 'ios' ? 'appStore' : 'playStore';
  let account: BillingAccount | null = null;
  /** Set while the payment sheet is open. */
  let settleCheckout: ((outcome: Promise<PurchaseOutcome>) => void) | null = null;

  function requireAccount(): BillingAccount {
    if (!account) throw new Error('Billing has no account; call attachAccount first');
    return account;
  }

  async function deliverPurchase(purchase: Purchase): Promise<PurchaseOutcome> {
    const { purchaseState, purchaseToken } = purchase;
    if (purchaseState !== 'purchased' || !purchaseToken) return { status: 'pending' };

    const entitlement = await requireAccount().submitPurchase({ store, purchaseToken });
    await finishTransaction({ purchase, isConsumable: false }).catch(ignoreFailure);
    return { status: 'verified', entitlement };
  }

  async function getEntitlement(): Promise<Entitlement> {
    for (const purchase of await callStore(() => getAvailablePurchases())) {
      if (findPlanId(purchase.productId)) await deliverPurchase(purchase);
    }
    return requireAccount().fetchEntitlement();
  }

  async function resolveCheckoutError(cause: PurchaseError): Promise<PurchaseOutcome> {
    switch (cause.code) {
      case ErrorCode.UserCancelled:
        return { status: 'cancelled' };
      case ErrorCode.DeferredPayment:
      case ErrorCode.Pending:
        return { status: 'pending' };
      case ErrorCode.AlreadyOwned:
        return { status: 'verified', entitlement: await getEntitlement() };
      default:
        throw new ServiceError('purchase_failed', "The purchase didn't go through. Try again.", {
          cause,
        });
    }
  }

  function handlePurchaseUpdate(purchase: Purchase): void {
    const outcome = deliverPurchase(purchase);
    if (settleCheckout) settleCheckout(outcome);
    else outcome.catch(ignoreFailure);
    settleCheckout = null;
  }

  function handlePurchaseError(error: PurchaseError): void {
    settleCheckout?.(resolveCheckoutError(error));
    settleCheckout = null;
  }

  return {
    store,
    getPlans: fetchStorePlans,
    getEntitlement,
    openManageSubscriptions: () => Linking.openURL(MANAGE_URLS[store]),

    attachAccount(nextAccount) {
      account = nextAccount;
      const listeners = [
        // Buying an owned plan repeats its transaction, and the checkout waits for that event.
        purchaseUpdatedListener(handlePurchaseUpdate, { dedupeTransactionIOS: false }),
        purchaseErrorListener(handlePurchaseError),
      ];
      initConnection().catch(ignoreFailure);
      return () => {
        for (const listener of listeners) listener.remove();
        account = null;
      };
    },

    async purchase(planId) {
      const { profileId } = requireAccount();
      // Google Play would sell the other plan on top of one that the learner already has.
      const entitlement = await getEntitlement();
      if (entitlement.plan === 'pro') return { status: 'verified', entitlement };

      try {
        return await new Promise<PurchaseOutcome>((resolve, reject) => {
          settleCheckout = resolve;
          openPaymentSheet(planId, profileId).catch(reject);
        });
      } finally {
        settleCheckout = null;
      }
    },

    async restore() {
      await callStore(() => restorePurchases().catch(ignoreCancellation));
      return getEntitlement();
    },
  };
}
