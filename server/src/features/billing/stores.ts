import type { Renewal } from '@droplight/core/contract/billing';
import type { PlanId, StoreName } from '@droplight/core/rules/subscriptions';

/** A subscription's current state, as its store reports it. */
export interface StoreSubscription {
  store: StoreName;
  /** The same for every renewal. */
  id: string;
  planId: PlanId;
  renewal: Renewal;
  /** The end of access, including any grace period. Null if pending, suspended or ended. */
  expiresAt: Date | null;
  /** The profile id that the app attached to the purchase. */
  buyerId: string | null;
  /** The `id` of the subscription that this one supersedes after a plan change. */
  replacedId: string | null;
  needsAcknowledgement: boolean;
}

/**
 * A purchase token or a notification only identifies a subscription. Its state is always read from
 * the store, so replayed, repeated and reordered messages cannot restore an older state.
 */
interface Store {
  /** Resolves to null if the store knows no Droplight subscription for `purchaseToken`. */
  readPurchase(purchaseToken: string): Promise<StoreSubscription | null>;
}

export interface AppStore extends Store {
  /** Resolves to null for a notification that concerns no subscription, such as a test. */
  readNotification(signedPayload: string): Promise<StoreSubscription | null>;
}

export interface PlayStore extends Store {
  /** `data` is the Pub/Sub message in base64, and `pushToken` is its request's bearer token. */
  readNotification(data: string, pushToken: string, now: Date): Promise<StoreSubscription | null>;
  acknowledgePurchase(subscription: StoreSubscription): Promise<void>;
}
