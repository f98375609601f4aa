import type { AreaProgress } from '@droplight/core/contract/progress';
import type { AreaCode } from '@droplight/core/rules/areas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Column, Row } from '../../../../components/atoms';
import { EmptyState } from '../../../../components/molecules';
import { useArea } from '../../../../hooks/useAreas';
import { useInk } from '../../../../theme';
import { useTestLauncher } from '../../../shared/tests/useTestLauncher';
import { formatFullTestTrend } from '../formatFullTestTrend';
import { ScoreChart } from './ScoreChart';

function ChartLegend({ areaCode }: { areaCode: AreaCode }): ReactElement {
  const ink = useInk(areaCode);
  return (
    <Row aria-hidden gap={16} justify="center" isWrapping>
      <Row gap={6}>
        <View style={[styles.fullTestMarker, { backgroundColor: ink }]} />
        <AppText variant="caption">Full test</AppText>
      </Row>
      <Row gap={6}>
        <View style={[styles.practiceMarker, { borderColor: ink }]} />
        <AppText variant="caption">Short practice test</AppText>
      </Row>
    </Row>
  );
}

export function ScoreTrend({ area }: { area: AreaProgress }): ReactElement {
  const { areaCode, scores } = area;
  const areaName = useArea(areaCode)?.name;
  const { startPractice } = useTestLauncher();

  if (scores.length === 0) {
    return (
      <EmptyState
        icon={areaCode}
        tone={areaCode}
        title="Take a warm-up to see your breakdown."
        message={`No scores in ${areaName} yet.`}
        action={{
          label: `Start an ${areaCode} warm-up`,
          onPress: () => startPractice(areaCode, null),
        }}
      />
    );
  }
  return (
    <Column gap={8}>
      <Column gap={2}>
        <AppText variant="strong">{`${areaCode} · ${areaName}`}</AppText>
        <AppText variant="caption">{formatFullTestTrend(scores)}</AppText>
      </Column>
      <ScoreChart areaCode={areaCode} scores={scores} />
      <ChartLegend areaCode={areaCode} />
    </Column>
  );
}

const styles = StyleSheet.create({
  fullTestMarker: { width: 12, height: 12, borderRadius: 6 },
  practiceMarker: { width: 10, height: 10, borderRadius: 5, borderWidth: 2 },
});
