import type { RepairOrder } from '@droplight/core/contract/scenarios';
import { quoteText } from '@droplight/core/rules/gradeWording';
import { memo, type ReactElement } from 'react';
import { AppText, Card, Column, Icon, Row, Tag } from '../../../components/atoms';
import { InsetPanel } from '../../../components/molecules';
import { createThemedStyles } from '../../../theme';
import { LabeledText } from './LabeledText';

export const RepairOrderCard = memo(function RepairOrderCard({
  order,
}: {
  order: RepairOrder;
}): ReactElement {
  const styles = useStyles();
  return (
    <Card padding={0} gap={0} style={styles.card}>
      <Column gap={6} style={styles.heading}>
        <Row gap={6}>
          <Icon name="clipboard" size={16} color="limeGlow" />
          <AppText role="heading" variant="label" color="limeGlow" isFlexible>
            Repair order
          </AppText>
          <Tag label={order.areaCode} tone={order.areaCode} icon={order.areaCode} />
        </Row>
        <AppText variant="heading" color="white">
          {order.vehicle}
        </AppText>
      </Column>
      <Column gap={14} style={styles.details}>
        <InsetPanel title="Customer states">
          <AppText variant="option">{quoteText(order.complaint)}</AppText>
        </InsetPanel>
        <Column gap={4}>
          <AppText variant="label">Symptoms</AppText>
          {order.symptoms.map((symptom, index) => (
            <Row key={index} gap={8} align="flex-start">
              <AppText aria-hidden color="link">
                •
              </AppText>
              <AppText isFlexible>{symptom}</AppText>
            </Row>
          ))}
        </Column>
        <LabeledText label="Recent work" text={order.recentWork} />
      </Column>
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { overflow: 'hidden' },
  heading: { padding: 16, backgroundColor: colors.hero },
  details: { padding: 16 },
}));
