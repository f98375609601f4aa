import type { OpenRun } from '@droplight/core/contract/scenarios';
import { useState, type ReactElement } from 'react';
import { Button, Column } from '../../../../components/atoms';
import { ChoiceRow, InlineError, MessageStrip } from '../../../../components/molecules';
import { BottomSheet } from '../../../../components/organisms';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useRequestGradeMutation } from '../../../../store/api/scenariosApi';
import { EvidenceSummary } from './EvidenceSummary';

const CAUSE_LETTERS = 'ABCDEFG';

interface CauseSheetProps {
  run: OpenRun;
  crossedOffCauses: string[];
  onClose: () => void;
}

export function CauseSheet({ run, crossedOffCauses, onClose }: CauseSheetProps): ReactElement {
  const [chosenCause, setChosenCause] = useState<string>();
  const [requestGrade] = useRequestGradeMutation();
  const submission = useAsyncAction(() => requestGrade({ runId: run.id, chosenCause }).unwrap());

  return (
    <BottomSheet
      title="Name the root cause"
      subtitle="This closes the repair order."
      icon="target"
      onClose={onClose}
      footer={
        <>
          {submission.error && <InlineError message={submission.error.message} />}
          <Button
            label={submission.canRetry ? 'Retry' : 'Submit diagnosis'}
            isDisabled={chosenCause === undefined}
            isLoading={submission.isPending}
            onPress={() => submission.run()}
          />
        </>
      }
    >
      {run.stepsTaken.length === 0 && (
        <MessageStrip
          tone="warning"
          icon="alert"
          message="You haven't run a test. Even a right guess won't pass."
        />
      )}
      <Column role="radiogroup" aria-label="Root cause" gap={8}>
        {run.causeOptions.map((cause, index) => (
          <ChoiceRow
            key={cause}
            label={cause}
            accessibleLabel={crossedOffCauses.includes(cause) ? `${cause}, crossed off` : cause}
            marker={{ text: CAUSE_LETTERS.charAt(index) }}
            state={cause === chosenCause ? 'selected' : 'idle'}
            isChecked={cause === chosenCause}
            isStruck={crossedOffCauses.includes(cause) && cause !== chosenCause}
            onPress={submission.isPending ? undefined : () => setChosenCause(cause)}
          />
        ))}
      </Column>
      <EvidenceSummary steps={run.stepsTaken} />
    </BottomSheet>
  );
}
