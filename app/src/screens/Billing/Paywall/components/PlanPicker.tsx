import { getYearlySavingsPct, PLAN_IDS, type PlanId } from '@droplight/core/rules/subscriptions';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, GhostBlock, Row } from '../../../../components/atoms';
import { MessageStrip } from '../../../../components/molecules';
import { useGetPlansQuery } from '../../../../store/api/billingApi';
import { PlanOption } from './PlanOption';

interface PlanPickerProps {
  selectedId: PlanId | undefined;
  onSelect: (planId: PlanId) => void;
}

function LoadingPlans(): ReactElement {
  return (
    <Row accessible role="progressbar" aria-label="Loading prices" gap={12} style={styles.plans}>
      {PLAN_IDS.map((planId) => (
        <Card key={planId} padding={20} gap={16} style={styles.placeholder}>
          <GhostBlock width="55%" height={15} />
          <GhostBlock width="85%" height={24} />
          <GhostBlock width="60%" />
        </Card>
      ))}
    </Row>
  );
}

export function PlanPicker({ selectedId, onSelect }: PlanPickerProps): ReactElement {
  const { data: plans, error, isFetching, refetch } = useGetPlansQuery();

  if (!plans) {
    if (isFetching || !error) return <LoadingPlans />;
    return (
      <MessageStrip tone="danger" icon="alert" message={`Prices didn't load. ${error.message}`}>
        <Button label="Retry" variant="strong" onPress={() => refetch()} />
      </MessageStrip>
    );
  }
  if (plans.length === 0) {
    return (
      <MessageStrip message="Subscriptions are unavailable right now. The free plan still works." />
    );
  }

  return (
    <Row
      role="radiogroup"
      aria-label="Plan"
      gap={12}
      align="stretch"
      isWrapping
      style={styles.plans}
    >
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingsPct={plan.id === 'yearly' ? getYearlySavingsPct(plans) : 0}
          isSelected={plan.id === selectedId}
          onSelect={() => onSelect(plan.id)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ plans: { marginTop: 10 }, placeholder: { flex: 1 } });
