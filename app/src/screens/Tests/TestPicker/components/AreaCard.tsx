import type { AreaTestSummary } from '@droplight/core/contract/attempts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Row, Touchable } from '../../../../components/atoms';
import { usePlan } from '../../../../hooks/usePlan';
import { useGetQuestionHistoryQuery } from '../../../../store/api/testsApi';
import { AreaOverview } from './AreaOverview';

interface AreaCardProps {
  summary: AreaTestSummary;
  isFullTestLocked: boolean;
  onWarmup: () => void;
  onFullTest: () => void;
  onTargeted: () => void;
}

export function AreaCard({
  summary,
  isFullTestLocked,
  onWarmup,
  onFullTest,
  onTargeted,
}: AreaCardProps): ReactElement {
  const { areaCode } = summary;
  const plan = usePlan();
  const { missedCount, savedCount } = useGetQuestionHistoryQuery(areaCode, {
    selectFromResult: ({ data }) => ({
      missedCount: data?.missedIds.length ?? 0,
      savedCount: data?.savedIds.length ?? 0,
    }),
  });
  const hasScore = summary.bestWarmupScorePct !== null || summary.bestFullScorePct !== null;

  return (
    <Card padding={0} gap={0}>
      <Touchable
        onPress={onWarmup}
        accessibilityHint="Starts a 5-question warm-up"
        style={styles.overview}
      >
        <AreaOverview summary={summary} missedCount={missedCount} plan={plan} />
      </Touchable>
      {(hasScore || missedCount + savedCount > 0) && (
        <Row gap={8} style={styles.actions}>
          {hasScore && (
            <Button
              label="Full test"
              aria-label={`Full test for ${areaCode}`}
              variant="strong"
              icon={isFullTestLocked ? 'lock' : 'clock'}
              isFlexible
              onPress={onFullTest}
            />
          )}
          <Button
            label="Targeted"
            aria-label={`Targeted test for ${areaCode}`}
            variant="neutral"
            icon="target"
            isFlexible
            onPress={onTargeted}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  overview: { padding: 16 },
  actions: { paddingHorizontal: 16, paddingBottom: 16 },
});
