import type { ComponentProps, ReactElement } from 'react';
import { EmptyState, QueryFallback } from '../../../components/molecules';
import { selectIsOnline } from '../../../store/connectionSlice';
import { useAppSelector } from '../../../store/hooks';

/** The loading, error or offline state of a scenario query. Reconnecting refetches the query. */
export function ScenarioFallback(props: ComponentProps<typeof QueryFallback>): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  if (isOnline) return <QueryFallback {...props} />;
  return (
    <EmptyState
      icon="offline"
      tone="warning"
      title="Cases need a connection"
      message="This loads as soon as you have a signal. Warm-ups and flashcards work without one."
    />
  );
}
