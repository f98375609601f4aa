import type { AreaProgress, ScorePoint } from '@droplight/core/contract/progress';
import type { AreaCode } from '@droplight/core/rules/areas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Column, IconTile, Row } from '../../../../components/atoms';
import { EmptyState } from '../../../../components/molecules';
import { formatCalendarDate } from '../../../../formatting/dates';
import { useArea } from '../../../../hooks/useAreas';
import { useInk } from '../../../../theme';
import { useTestLauncher } from '../../../shared/tests/useTestLauncher';
import { getDeviceDate } from '../getDeviceDate';
import { ScoreChart } from './ScoreChart';

function formatScoreDate({ submittedAt }: ScorePoint): string {
  return formatCalendarDate(getDeviceDate(submittedAt), { month: 'short', day: 'numeric' });
}

function formatDateRange(first: ScorePoint, last: ScorePoint): string {
  const [start, end] = [formatScoreDate(first), formatScoreDate(last)];
  return start === end ? start : `${start} to ${end}`;
}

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
        <AppText variant="caption">Warm-up or targeted</AppText>
      </Row>
    </Row>
  );
}

export function ScoreTrendCard({ area }: { area: AreaProgress }): ReactElement {
  const { areaCode, scores } = area;
  const areaName = useArea(areaCode)?.name;
  const { startPractice } = useTestLauncher();
  const [first] = scores;
  const latest = scores.at(-1);

  if (!first || !latest) {
    return (
      <Card padding={0}>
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
      </Card>
    );
  }
  return (
    <Card>
      <Row gap={12}>
        <IconTile icon={areaCode} tone={areaCode} size={40} />
        <Column isFlexible gap={2}>
          <AppText variant="strong">{`${areaCode} · ${areaName}`}</AppText>
          <AppText variant="caption">{`Latest ${latest.scorePct}% · ${formatDateRange(first, latest)}`}</AppText>
        </Column>
      </Row>
      <ScoreChart areaCode={areaCode} scores={scores} />
      <ChartLegend areaCode={areaCode} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fullTestMarker: { width: 12, height: 12, borderRadius: 6 },
  practiceMarker: { width: 10, height: 10, borderRadius: 5, borderWidth: 2 },
});
