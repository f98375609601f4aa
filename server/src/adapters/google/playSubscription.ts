import type { Renewal } from '@droplight/core/contract/billing';
import { uuidSchema } from '@droplight/core/contract/common';
import { findPlanId } from '@droplight/core/rules/subscriptions';
import { z } from 'zod';
import type { StoreSubscription } from '../../features/billing/stores.ts';

/** Lists only the states that give access. */
const RENEWAL_BY_STATE: Partial<Record<string, Renewal>> = {
  SUBSCRIPTION_STATE_ACTIVE: 'automatic',
  SUBSCRIPTION_STATE_CANCELED: 'cancelled',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'payment_failed',
};

const lineItemSchema = z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() });

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: uuidSchema.nullable().catch(null) })
    .optional(),
  lineItems: z.array(lineItemSchema).default([]),
});

type LineItem = z.infer<typeof lineItemSchema>;

/** A deferred plan change lists both plans, and the future one has no `expiryTime` yet. */
function findCurrentItem(lineItems: LineItem[]): LineItem | undefined {
  const getExpiryMs = (item: LineItem): number => item.expiryTime?.getTime() ?? 0;
  return lineItems
    .filter((item) => findPlanId(item.productId))
    .sort((first, second) => getExpiryMs(second) - getExpiryMs(first))[0];
}

/** Converts a `SubscriptionPurchaseV2` resource. Returns null if it holds none of our plans. */
export function convertPlayPurchase(
  purchaseToken: string,
  resource: unknown,
): StoreSubscription | null {
  const purchase = purchaseSchema.parse(resource);
  const item = findCurrentItem(purchase.lineItems);
  const planId = findPlanId(item?.productId);
  if (!item || !planId) return null;

  const renewal = RENEWAL_BY_STATE[purchase.subscriptionState];
  const hasAccess = renewal !== undefined;
  return {
    store: 'playStore',
    id: purchaseToken,
    planId,
    renewal: renewal ?? 'cancelled',
    expiresAt: hasAccess ? (item.expiryTime ?? null) : null,
    buyerId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    replacedId: purchase.linkedPurchaseToken ?? null,
    needsAcknowledgement:
      hasAccess && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}
