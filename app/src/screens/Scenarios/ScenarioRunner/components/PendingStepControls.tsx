import type { ReactElement } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { Button, Row } from '../../../../components/atoms';
import { InlineError } from '../../../../components/molecules';
import { formatMinutes } from '../../../../formatting/scenarios';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useRecordStepMutation } from '../../../../store/api/scenariosApi';
import type { PendingStep } from '../hooks/usePendingStep';

export function PendingStepControls({
  runId,
  step,
}: {
  runId: string;
  step: PendingStep;
}): ReactElement {
  const { testId, minutes } = step.test;
  const [recordStep] = useRecordStepMutation();

  const submission = useAsyncAction(async () => {
    Keyboard.dismiss();
    const run = await recordStep({ runId, testId, justification: step.justification }).unwrap();
    const recorded = run.stepsTaken.find((taken) => taken.testId === testId);
    if (recorded) AccessibilityInfo.announceForAccessibility(`Finding: ${recorded.finding}`);
  });

  return (
    <>
      {submission.error && <InlineError message={submission.error.message} />}
      <Row gap={8} align="stretch">
        <Button
          label="Cancel"
          variant="neutral"
          isDisabled={submission.isPending}
          onPress={step.cancelStep}
        />
        <Button
          label={submission.canRetry ? 'Retry' : `Run it · ${formatMinutes(minutes)}`}
          icon="play"
          isFlexible
          isDisabled={step.isTooLong}
          isLoading={submission.isPending}
          onPress={() => submission.run()}
        />
      </Row>
    </>
  );
}
