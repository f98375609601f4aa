import type { ReactElement } from 'react';
import { EmptyState, LoadingState } from '../../../../components/molecules';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { flushQueue } from '../../../../store/queue/flushQueue';

/** Shown while a full test's submit waits in the queue. Only the server can mark it. */
export function PendingResult(): ReactElement {
  const dispatch = useAppDispatch();
  const { isOnline, isFlushing, didLastFlushFail } = useAppSelector((state) => state.connection);
  if (isOnline && !didLastFlushFail) return <LoadingState />;
  return (
    <EmptyState
      icon="offline"
      tone="warning"
      title="Your answers are saved"
      message="They go in for scoring as soon as you have a signal. You can leave this screen."
      action={{ label: 'Retry', isLoading: isFlushing, onPress: () => void dispatch(flushQueue()) }}
    />
  );
}
