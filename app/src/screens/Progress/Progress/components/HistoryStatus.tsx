import type { ReactElement } from 'react';
import { Button } from '../../../../components/atoms';
import { LoadingState, MessageStrip } from '../../../../components/molecules';
import { selectIsOnline } from '../../../../store/connectionSlice';
import { useAppSelector } from '../../../../store/hooks';
import type { AttemptHistory } from '../hooks/useAttemptHistory';

/** The loading, error, empty or more-to-load state at the end of the history. */
export function HistoryStatus({ history }: { history: AttemptHistory }): ReactElement | null {
  const isOnline = useAppSelector(selectIsOnline);
  if (history.isFetching) return <LoadingState cardCount={1} />;
  if (history.isError && !isOnline) {
    const message = "Past tests load when you're back online.";
    return <MessageStrip tone="warning" icon="offline" message={message} />;
  }
  if (history.isError) {
    return (
      <MessageStrip tone="danger" icon="alert" message="Your history didn't load.">
        <Button label="Retry" variant="strong" onPress={history.reload} />
      </MessageStrip>
    );
  }
  if (history.hasNextPage) {
    return <Button label="Show older tests" variant="neutral" onPress={history.loadNextPage} />;
  }
  if (history.days.length === 0) {
    return <MessageStrip message="Each test you finish is kept here, with its explanations." />;
  }
  return null;
}
