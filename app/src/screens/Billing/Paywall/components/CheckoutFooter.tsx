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

function SubscribeAction({ plan, checkout }: CheckoutFooterProps): ReactElement {
  const label = plan && `Subscribe for ${plan.displayPrice} a ${PLAN_WORDING[plan.id].period}`;
  return (
    <>
      <Button
        label={label ?? 'Subscribe'}
        isDisabled={!plan || checkout.runningAction === 'restore'}
        isLoading={checkout.runningAction === 'purchase'}
        onPress={() => plan && checkout.purchasePlan(plan.id)}
      />
      <AppText variant="caption" align="center">
        Renews automatically. Cancel anytime.
      </AppText>
    </>
  );
}

export function CheckoutFooter({ plan, checkout }: CheckoutFooterProps): ReactElement {
  const { errorMessage, statusMessage, hasOpenPurchase, runningAction, checkPurchase } = checkout;
  return (
    <>
      {errorMessage !== null && <InlineError message={errorMessage} />}
      {statusMessage !== null && <MessageStrip message={statusMessage} />}
      {hasOpenPurchase ? (
        <Button
          label="Check my purchase"
          isLoading={runningAction === 'check'}
          onPress={checkPurchase}
        />
      ) : (
        <SubscribeAction plan={plan} checkout={checkout} />
      )}
    </>
  );
}
