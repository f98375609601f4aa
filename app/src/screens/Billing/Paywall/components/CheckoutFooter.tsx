import type { ReactElement } from 'react';
import { AppText, Button } from '../../../../components/atoms';
import { InlineError, MessageStrip } from '../../../../components/molecules';
import type { BillingPlan } from '../../../../services/billing';
import type { Checkout } from '../hooks/useCheckout';
import { PLAN_WORDING } from '../wording';

interface CheckoutFooterProps {
  /** Undefined while nothing can be bought. */
  plan: BillingPlan | undefined;
  checkout: Checkout;
}

export function CheckoutFooter({ plan, checkout }: CheckoutFooterProps): ReactElement {
  const { errorMessage, statusMessage, runningAction, purchasePlan } = checkout;
  return (
    <>
      {errorMessage !== null && <InlineError message={errorMessage} />}
      {statusMessage !== null && <MessageStrip message={statusMessage} />}
      <Button
        label={
          plan
            ? `Subscribe for ${plan.displayPrice} a ${PLAN_WORDING[plan.id].period}`
            : 'Subscribe'
        }
        isDisabled={!plan || runningAction === 'restore'}
        isLoading={runningAction === 'purchase'}
        onPress={() => plan && purchasePlan(plan.id)}
      />
      <AppText variant="caption" align="center">
        Renews automatically. Cancel anytime.
      </AppText>
    </>
  );
}
