import type { LedgerLine } from '@droplight/core/contract/grading';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Row } from '../../../../components/atoms';
import { formatSignedPoints } from '../../../../formatting/scenarios';
import type { InkName } from '../../../../theme';

function getPointsColor(points: number): InkName {
  if (points === 0) return 'muted';
  return points > 0 ? 'success' : 'danger';
}

export function LedgerRow({ line }: { line: LedgerLine }): ReactElement {
  return (
    <Row accessible gap={8} align="flex-start">
      <AppText variant="strong" color={getPointsColor(line.points)} isTabular style={styles.points}>
        {formatSignedPoints(line.points)}
      </AppText>
      <Column isFlexible>
        {line.stepIndex !== null && (
          <AppText variant="captionStrong">{`Step ${line.stepIndex + 1}`}</AppText>
        )}
        <AppText variant="caption" color="body">
          {line.reason}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ points: { minWidth: 32 } });
