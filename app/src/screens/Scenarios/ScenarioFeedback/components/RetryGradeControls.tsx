import type { ReactElement } from 'react';
import { Button } from '../../../../components/atoms';
import { InlineError } from '../../../../components/molecules';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useRequestGradeMutation } from '../../../../store/api/scenariosApi';

export function RetryGradeControls({ runId }: { runId: string }): ReactElement {
  const [requestGrade] = useRequestGradeMutation();
  const retry = useAsyncAction(() => requestGrade({ runId }).unwrap());
  return (
    <>
      {retry.error && <InlineError message={retry.error.message} />}
      <Button
        label="Retry"
        icon="refresh"
        isLoading={retry.isPending}
        onPress={() => retry.run()}
      />
    </>
  );
}
