import type { PurchaseRequest } from '@droplight/core/contract/billing';
import type { Entitlement } from '@droplight/core/contract/entitlement';
import { Platform } from 'react-native';
import type { Billing, BillingAccount, BillingPlan } from '../../src/services/billing';
import { ServiceError } from '../../src/services/serviceError';

const PLANS: BillingPlan[] = [
  { id: 'yearly', displayPrice: '$59.99', priceMicros: 59_990_000 },
  { id: 'monthly', displayPrice: '$9.99', priceMicros: 9_990_000 },
];

export interface StandInBillingOptions {
  /** Returns "pending", "cancelled", "failed" or "unreachable" to simulate that store state. */
  getStoreState: () => string | null;
  showMessage: (message: string) => void;
}

/** Buys without payment. The development server verifies its tokens and grants pro. */
export function createStandInBilling({
  getStoreState,
  showMessage,
}: StandInBillingOptions): Billing {
  const store = Platform.OS === 'android' ? 'playStore' : 'appStore';
  const purchasesByProfileId = new Map<string, PurchaseRequest>();
  let account: BillingAccount;

  function getEntitlement(): Promise<Entitlement> {
    const purchase = purchasesByProfileId.get(account.profileId);
    return purchase ? account.submitPurchase(purchase) : account.fetchEntitlement();
  }

  return {
    store,
    getEntitlement,
    restore: getEntitlement,
    openManageSubscriptions: async () =>
      showMessage("A release build opens the store's subscriptions page here."),

    attachAccount(nextAccount) {
      account = nextAccount;
      return () => {};
    },

    async getPlans() {
      if (getStoreState() === 'unreachable') {
        throw new ServiceError('store_unreachable', "Can't reach the store.");
      }
      return PLANS;
    },

    async purchase(planId) {
      const status = getStoreState();
      if (status === 'pending' || status === 'cancelled') return { status };
      if (status === 'failed') throw new ServiceError('purchase_failed', 'The card was declined.');

      const { profileId } = account;
      purchasesByProfileId.set(profileId, {
        store,
        purchaseToken: `stand-in:${planId}:${profileId}`,
      });
      return { status: 'verified', entitlement: await getEntitlement() };
    },
  };
}
