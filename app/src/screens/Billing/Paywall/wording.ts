import type { Subscription } from '@droplight/core/contract/billing';
import type { PlanId, StoreName } from '@droplight/core/rules/subscriptions';
import { getLocalDate } from '@droplight/core/rules/time';
import { formatCalendarDate } from '../../../formatting/dates';
import type { PurchaseOutcome } from '../../../services/billing';

export const PLAN_WORDING: Record<PlanId, { name: string; period: string }> = {
  yearly: { name: 'Yearly', period: 'year' },
  monthly: { name: 'Monthly', period: 'month' },
};

export const STORE_LABELS: Record<StoreName, string> = {
  appStore: 'the App Store',
  playStore: 'Google Play',
};

/** Explains an outcome that did not grant pro. A cancellation needs no explanation. */
export function describeOutcome(outcome: PurchaseOutcome, store: StoreName): string | null {
  if (outcome.status === 'pending') return 'Your payment is pending. Pro turns on when it clears.';
  if (outcome.status === 'verified' && outcome.entitlement.plan === 'free') {
    return `We found no active subscription in ${STORE_LABELS[store]}.`;
  }
  return null;
}

export function describeRenewal(
  { renewal, expiresAt, store }: Subscription,
  timeZone: string,
): string {
  const date = formatCalendarDate(getLocalDate(new Date(expiresAt), timeZone));
  switch (renewal) {
    case 'automatic':
      return `Renews on ${date} through ${STORE_LABELS[store]}.`;
    case 'cancelled':
      return `Canceled. You keep Pro until ${date}.`;
    case 'payment_failed':
      return `Your payment failed. Update it in ${STORE_LABELS[store]} by ${date} to keep Pro.`;
  }
}
