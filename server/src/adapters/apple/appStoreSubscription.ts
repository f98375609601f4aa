import {
  AutoRenewStatus,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import type { Renewal } from '@droplight/core/contract/billing';
import { uuidSchema } from '@droplight/core/contract/common';
import { findPlanId } from '@droplight/core/rules/subscriptions';
import type { StoreSubscription } from '../../features/billing/stores.ts';

interface SubscriptionStatus {
  status: number | undefined;
  transaction: JWSTransactionDecodedPayload;
  renewalInfo: JWSRenewalInfoDecodedPayload;
}

function getExpiryMs({ status, transaction, renewalInfo }: SubscriptionStatus): number | undefined {
  if (transaction.revocationDate) return undefined;
  if (status === Status.ACTIVE) return transaction.expiresDate;
  if (status === Status.BILLING_GRACE_PERIOD) return renewalInfo.gracePeriodExpiresDate;
  return undefined;
}

function getRenewal({ status, renewalInfo }: SubscriptionStatus): Renewal {
  if (status === Status.BILLING_GRACE_PERIOD) return 'payment_failed';
  return renewalInfo.autoRenewStatus === AutoRenewStatus.ON ? 'automatic' : 'cancelled';
}

/** Returns null for a product that is not one of our plans. */
export function convertAppStoreStatus(current: SubscriptionStatus): StoreSubscription | null {
  const { productId, environment, originalTransactionId, appAccountToken } = current.transaction;
  const planId = findPlanId(productId);
  if (!planId) return null;

  const expiryMs = getExpiryMs(current);
  return {
    store: 'appStore',
    id: `${environment}:${originalTransactionId}`,
    planId,
    renewal: getRenewal(current),
    expiresAt: expiryMs ? new Date(expiryMs) : null,
    buyerId: uuidSchema.safeParse(appAccountToken).data ?? null,
    replacedId: null,
    needsAcknowledgement: false,
  };
}
