import type { Subscription } from '@droplight/core/contract/billing';
import type { ReactElement } from 'react';
import { AppText, Button, Card, Column, IconTile, Row } from '../../../../components/atoms';
import { QueryView } from '../../../../components/molecules';
import { useServices } from '../../../../hooks/useServices';
import { getDeviceTimeZone } from '../../../../services/timeZone';
import { useGetBillingStatusQuery } from '../../../../store/api/billingApi';
import { describeRenewal, PLAN_WORDING, STORE_LABELS } from '../wording';
import { ManageButton } from '../../../shared/ManageButton';
import { PaywallLayout } from './PaywallLayout';
import { PitchCard } from './PitchCard';
import { PlanComparison } from './PlanComparison';

const RENEWAL_TILES = {
  automatic: { icon: 'crown', tone: 'soft' },
  cancelled: { icon: 'calendar', tone: 'neutral' },
  payment_failed: { icon: 'alert', tone: 'warning' },
} as const;

function RenewalCard({ subscription }: { subscription: Subscription }): ReactElement {
  const { billing } = useServices();
  return (
    <Card>
      <Row gap={12}>
        <IconTile {...RENEWAL_TILES[subscription.renewal]} size={44} />
        <Column gap={2} isFlexible>
          <AppText variant="heading">{`${PLAN_WORDING[subscription.planId].name} plan`}</AppText>
          <AppText variant="caption" color="body">
            {describeRenewal(subscription, getDeviceTimeZone())}
          </AppText>
        </Column>
      </Row>
      {subscription.store === billing.store ? (
        <ManageButton />
      ) : (
        <AppText variant="caption">{`Manage it in ${STORE_LABELS[subscription.store]}, where you subscribed.`}</AppText>
      )}
    </Card>
  );
}

export function ProSummary({ onClose }: { onClose: () => void }): ReactElement {
  const statusQuery = useGetBillingStatusQuery();
  return (
    <PaywallLayout onClose={onClose} footer={<Button label="Keep studying" onPress={onClose} />}>
      <PitchCard title="You're on Pro" message="Every full test and every case is open." />
      <QueryView query={statusQuery} loadingCardCount={1}>
        {({ subscription }) => subscription && <RenewalCard subscription={subscription} />}
      </QueryView>
      <PlanComparison />
    </PaywallLayout>
  );
}
