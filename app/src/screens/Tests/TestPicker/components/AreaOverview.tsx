import type { AreaTestSummary } from '@droplight/core/contract/attempts';
import { countFreeTestsLeft, type Plan } from '@droplight/core/rules/allowances';
import { PASS_THRESHOLD_PCT } from '@droplight/core/rules/marking';
import { formatCount } from '@droplight/core/rules/text';
import { memo, type ReactElement } from 'react';
import { AppText, Column, Icon, IconTile, Row, Tag } from '../../../../components/atoms';
import { LabeledBar } from '../../../../components/molecules';
import { useArea } from '../../../../hooks/useAreas';

interface AreaOverviewProps {
  summary: AreaTestSummary;
  missedCount: number;
  plan: Plan;
}

export const AreaOverview = memo(function AreaOverview({
  summary,
  missedCount,
  plan,
}: AreaOverviewProps): ReactElement {
  const { areaCode, bestFullScorePct, bestWarmupScorePct, unseenCount, freeTestsUsed } = summary;
  const area = useArea(areaCode);
  const bestScorePct = bestFullScorePct ?? bestWarmupScorePct;
  const freeTestsLeft = countFreeTestsLeft(freeTestsUsed);

  return (
    <Column gap={12}>
      <Row gap={12}>
        <IconTile icon={areaCode} tone={areaCode} size={44} />
        <Column isFlexible gap={2}>
          <AppText variant="heading">{`${areaCode} ${area?.name ?? ''}`}</AppText>
          <AppText variant="caption">{`${unseenCount} unseen · ${missedCount} missed`}</AppText>
        </Column>
      </Row>
      {bestScorePct !== null && (
        <LabeledBar
          label={bestFullScorePct === null ? 'Best warm-up' : 'Best full test'}
          valueText={`${bestScorePct}%`}
          percent={bestScorePct}
          color={areaCode}
          markPercent={PASS_THRESHOLD_PCT}
        />
      )}
      <Row gap={8} justify="space-between" isWrapping>
        <Row gap={2}>
          <AppText variant="strong" color="link">
            {bestScorePct === null ? 'Get a first score' : 'Warm up'}
          </AppText>
          <Icon name="chevronRight" size={14} color="link" />
        </Row>
        {plan === 'free' && (
          <Tag
            tone="warning"
            label={
              freeTestsLeft > 0
                ? `${formatCount(freeTestsLeft, 'free test')} left`
                : 'No free tests left'
            }
          />
        )}
      </Row>
    </Column>
  );
});
