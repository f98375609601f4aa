import type { PlanId } from '@droplight/core/rules/subscriptions';
import { useState } from 'react';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useServices } from '../../../../hooks/useServices';
import type { PurchaseOutcome } from '../../../../services/billing';
import { PURCHASE_UNCONFIRMED } from '../../../../store/billing/attachBillingAccount';
import { describeOutcome } from '../wording';

type CheckoutAction = 'purchase' | 'restore' | 'check';

export interface Checkout {
  purchasePlan: (planId: PlanId) => void;
  restorePurchases: () => void;
  checkPurchase: () => void;
  /** True after a pending or unconfirmed purchase, when buying again could charge twice. */
  hasOpenPurchase: boolean;
  runningAction: CheckoutAction | null;
  statusMessage: string | null;
  errorMessage: string | null;
}

/** Runs one store action at a time. Success shows up as a change in the entitlement. */
export function useCheckout(): Checkout {
  const { billing } = useServices();
  const [lastAction, setLastAction] = useState<CheckoutAction | null>(null);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  const { run, isPending, error } = useAsyncAction(
    async (action: CheckoutAction, getOutcome: () => Promise<PurchaseOutcome>) => {
      setLastAction(action);
      setOutcome(null);
      setOutcome(await getOutcome());
    },
  );

  async function getRestoreOutcome(): Promise<PurchaseOutcome> {
    return { status: 'verified', entitlement: await billing.restore() };
  }

  async function getCheckOutcome(): Promise<PurchaseOutcome> {
    const entitlement = await billing.getEntitlement();
    return entitlement.plan === 'pro' ? { status: 'verified', entitlement } : { status: 'pending' };
  }

  return {
    purchasePlan: (planId) => run('purchase', () => billing.purchase(planId)),
    restorePurchases: () => run('restore', getRestoreOutcome),
    checkPurchase: () => run('check', getCheckOutcome),
    hasOpenPurchase:
      lastAction === 'check' ||
      outcome?.status === 'pending' ||
      error?.code === PURCHASE_UNCONFIRMED,
    runningAction: isPending ? lastAction : null,
    statusMessage: outcome && describeOutcome(outcome, billing.store),
    errorMessage: error?.message ?? null,
  };
}
