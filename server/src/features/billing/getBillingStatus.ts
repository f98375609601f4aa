import type { BillingStatus } from '@droplight/core/contract/billing';
import { STORE_NAMES } from '@droplight/core/rules/subscriptions';
import type { ServerContext } from '../../context.ts';
import { findActiveSubscription } from './queries.ts';

export async function getBillingStatus(
  context: ServerContext,
  profileId: string,
): Promise<BillingStatus> {
  const availableStores = STORE_NAMES.filter((storeName) => context[storeName] !== null);
  const active = await findActiveSubscription(context.db, profileId, context.clock.now());
  if (!active?.expiresAt) return { availableStores, subscription: null };

  const { store, planId, renewal, expiresAt } = active;
  return {
    availableStores,
    subscription: { store, planId, renewal, expiresAt: expiresAt.toISOString() },
  };
}
