import type { PlanId } from '@droplight/core/rules/subscriptions';
import { useState } from 'react';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useServices } from '../../../../hooks/useServices';
import type { PurchaseOutcome } from '../../../../services/billing';
import { STORE_LABELS } from '../wording';

type CheckoutRequest = { action: 'purchase'; planId: PlanId } | { action: 'restore' };

export interface Checkout {
  purchasePlan: (planId: PlanId) => void;
  restorePurchases: () => void;
  runningAction: CheckoutRequest['action'] | null;
  /** Why the last action ended without pro, unless it failed or was cancelled. */
  statusMessage: string | null;
  errorMessage: string | null;
}

/** Runs one purchase or restore at a time. Success shows up as a change in the entitlement. */
export function useCheckout(): Checkout {
  const { billing } = useServices();
  const [lastAction, setLastAction] = useState<Checkout['runningAction']>(null);
  const [statusMessage, setStatusMessage] = useState<string | null>(null);

  const checkout = useAsyncAction(async (request: CheckoutRequest) => {
    setLastAction(request.action);
    setStatusMessage(null);
    const outcome: PurchaseOutcome =
      request.action === 'purchase'
        ? await billing.purchase(request.planId)
        : { status: 'verified', entitlement: await billing.restore() };

    if (outcome.status === 'pending') {
      setStatusMessage('Your payment is pending. Pro turns on as soon as it clears.');
    } else if (outcome.status === 'verified' && outcome.entitlement.plan === 'free') {
      setStatusMessage(`We found no active subscription in ${STORE_LABELS[billing.store]}.`);
    }
  });

  return {
    purchasePlan: (planId) => checkout.run({ action: 'purchase', planId }),
    restorePurchases: () => checkout.run({ action: 'restore' }),
    runningAction: checkout.isPending ? lastAction : null,
    statusMessage,
    errorMessage: checkout.error?.message ?? null,
  };
}
