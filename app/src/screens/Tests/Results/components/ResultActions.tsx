import type { SubmittedAttempt } from '@droplight/core/contract/attempts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Row } from '../../../../components/atoms';
import { useStackNavigation } from '../../../../hooks/useStackNavigation';
import { useGetQuestionHistoryQuery } from '../../../../store/api/testsApi';
import { useTestLauncher } from '../../../shared/tests/useTestLauncher';

export function ResultActions({ attempt }: { attempt: SubmittedAttempt }): ReactElement {
  const { areaCode, kind, target, answers } = attempt;
  const navigation = useStackNavigation();
  const launcher = useTestLauncher('replace');
  const { data: history } = useGetQuestionHistoryQuery(areaCode);
  // Other attempts add and clear misses, so the area's current list takes precedence.
  const hasMisses = history
    ? history.missedIds.length > 0
    : answers.some(({ correct }) => !correct);
  const canRetake = target?.type !== 'missed' || hasMisses;
  const offersFullTest = kind === 'warmup' || !canRetake;
  const isLocked = launcher.isFullTestLocked(areaCode);

  function handleRetake(): void {
    if (kind === 'full') launcher.requestFullTest(areaCode);
    else launcher.startPractice(areaCode, target);
  }

  return (
    <Column gap={8}>
      {(hasMisses || offersFullTest) && (
        <Row gap={8} align="stretch">
          {hasMisses && (
            <Button
              label="Fix my misses"
              style={styles.action}
              onPress={() => launcher.startPractice(areaCode, { type: 'missed' })}
            />
          )}
          {offersFullTest && (
            <Button
              label={isLocked ? 'Full test' : 'Start full test'}
              icon={isLocked ? 'lock' : undefined}
              variant={hasMisses ? 'neutral' : 'primary'}
              style={styles.action}
              onPress={() => launcher.requestFullTest(areaCode)}
            />
          )}
        </Row>
      )}
      <Row gap={8} align="stretch">
        <Button
          label="Analysis"
          variant="neutral"
          icon="chart"
          style={styles.action}
          onPress={() => navigation.navigate('FocusAnalysis', { areaCode })}
        />
        {canRetake && (
          <Button
            label="Retake"
            variant="neutral"
            icon={attempt.kind === 'full' && isLocked ? 'lock' : 'refresh'}
            style={styles.action}
            onPress={handleRetake}
          />
        )}
      </Row>
      {launcher.dialog}
    </Column>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
