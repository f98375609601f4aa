import type { SubmittedAttempt } from '@droplight/core/contract/attempts';
import type { ReactElement } from 'react';
import { Button, Row } from '../../../../components/atoms';
import { useStackNavigation } from '../../../../hooks/useStackNavigation';
import { useTestLauncher } from '../../../shared/tests/useTestLauncher';

export function ResultActions({ attempt }: { attempt: SubmittedAttempt }): ReactElement {
  const { areaCode, kind, target } = attempt;
  const navigation = useStackNavigation();
  const launcher = useTestLauncher('replace');
  const hasMisses = attempt.answers.some(({ correct }) => !correct);

  function handleRetake(): void {
    if (kind === 'full') launcher.requestFullTest(areaCode);
    else launcher.startPractice(areaCode, target);
  }

  return (
    <>
      {(hasMisses || kind === 'warmup') && (
        <Row gap={8}>
          {hasMisses && (
            <Button
              label="Fix my misses"
              isFlexible
              onPress={() => launcher.startPractice(areaCode, { type: 'missed' })}
            />
          )}
          {kind === 'warmup' && (
            <Button
              label="Start full test"
              variant="strong"
              isFlexible
              onPress={() => launcher.requestFullTest(areaCode)}
            />
          )}
        </Row>
      )}
      <Row gap={8}>
        <Button
          label="Analysis"
          variant="neutral"
          icon="chart"
          isFlexible
          onPress={() => navigation.navigate('FocusAnalysis', { areaCode })}
        />
        <Button label="Retake" variant="neutral" icon="refresh" isFlexible onPress={handleRetake} />
      </Row>
      {launcher.dialog}
    </>
  );
}
