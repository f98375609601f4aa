import { FREE_CASE_COUNT, FREE_FULL_TESTS_PER_AREA } from '@droplight/core/rules/allowances';
import type { PlanId } from '@droplight/core/rules/subscriptions';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../../components/atoms';
import { MessageStrip } from '../../../../components/molecules';
import { useGetPlansQuery } from '../../../../store/api/billingApi';
import { selectIsOnline } from '../../../../store/connectionSlice';
import { useAppSelector } from '../../../../store/hooks';
import { useCheckout } from '../hooks/useCheckout';
import { CheckoutFooter } from './CheckoutFooter';
import { ManageButton } from '../../../shared/ManageButton';
import { PaywallLayout } from './PaywallLayout';
import { PitchCard } from './PitchCard';
import { PlanComparison } from './PlanComparison';
import { PlanPicker } from './PlanPicker';

const PITCHES = {
  general: {
    title: 'Walk in ready',
    message: 'Unlimited full tests and diagnostic cases in all eight areas. The rest stays free.',
  },
  full_tests: {
    title: 'Keep testing',
    message: `You've used this area's ${FREE_FULL_TESTS_PER_AREA} free full tests. Pro lifts the limit. Warm-ups stay free.`,
  },
  cases: {
    title: 'Work every case',
    message: `Free includes ${FREE_CASE_COUNT} cases, plus one Daily Diagnosis a day. Pro has no limit.`,
  },
};

interface ProOfferProps {
  reason?: keyof typeof PITCHES;
  onClose: () => void;
}

export function ProOffer({ reason = 'general', onClose }: ProOfferProps): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const { data: plans = [] } = useGetPlansQuery();
  const [chosenId, setChosenId] = useState<PlanId>();
  const checkout = useCheckout();
  const plan = plans.find(({ id }) => id === chosenId) ?? plans[0];

  return (
    <PaywallLayout
      onClose={onClose}
      footer={<CheckoutFooter plan={isOnline ? plan : undefined} checkout={checkout} />}
    >
      <PitchCard {...PITCHES[reason]} />
      {isOnline ? (
        <PlanPicker selectedId={plan?.id} onSelect={setChosenId} />
      ) : (
        <MessageStrip
          tone="warning"
          icon="offline"
          message="Reconnect to see prices and subscribe."
        />
      )}
      <PlanComparison />
      <Button
        label="Restore purchases"
        variant="neutral"
        trailingIcon="refresh"
        isDisabled={!isOnline || checkout.runningAction === 'purchase'}
        isLoading={checkout.runningAction === 'restore'}
        onPress={checkout.restorePurchases}
      />
      <ManageButton />
    </PaywallLayout>
  );
}
