import type { PurchaseRequest } from '@droplight/core/contract/billing';
import type { Entitlement } from '@droplight/core/contract/entitlement';
import type { PlanId, StoreName } from '@droplight/core/rules/subscriptions';

export interface BillingPlan {
  id: PlanId;
  /** The store's localized price for one period, such as "$9.99". */
  displayPrice: string;
  priceMicros: number;
}

export type PurchaseOutcome =
  { status: 'verified'; entitlement: Entitlement } | { status: 'pending' | 'cancelled' };

/** The signed-in learner's account on the server, which alone decides who has pro. */
export interface BillingAccount {
  profileId: string;
  submitPurchase(request: PurchaseRequest): Promise<Entitlement>;
  fetchEntitlement(): Promise<Entitlement>;
}

export interface Billing {
  store: StoreName;
  /**
   * Sends every purchase that the store reports to `account`, until the returned function is
   * called. `purchase`, `restore` and `getEntitlement` require an attached account.
   */
  attachAccount(account: BillingAccount): () => void;
  getPlans(): Promise<BillingPlan[]>;
  purchase(planId: PlanId): Promise<PurchaseOutcome>;
  /** Like `getEntitlement`, after a sync with the store that may ask for the store password. */
  restore(): Promise<Entitlement>;
  /** Submits the purchases that the store holds, without a prompt, and returns the result. */
  getEntitlement(): Promise<Entitlement>;
  openManageSubscriptions(): Promise<void>;
}
