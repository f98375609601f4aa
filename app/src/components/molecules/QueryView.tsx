import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

interface QueryStatus {
  error?: { message?: string };
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryFallbackProps {
  query: QueryStatus;
  loadingCardCount?: number;
}

/** The loading or error state of a query that has no data yet. */
export function QueryFallback({ query, loadingCardCount }: QueryFallbackProps): ReactElement {
  if (query.isFetching || !query.error) return <LoadingState cardCount={loadingCardCount} />;
  return (
    <EmptyState
      icon="alert"
      tone="danger"
      title="That didn't load"
      message={query.error.message}
      action={{ label: 'Retry', onPress: () => query.refetch() }}
    />
  );
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryStatus & { currentData?: Data };
  children: (data: Data) => ReactNode;
}

/** Renders a query's data whenever there is any, even if its latest refresh failed. */
export function QueryView<Data>({ children, ...fallbackProps }: QueryViewProps<Data>): ReactNode {
  const { currentData } = fallbackProps.query;
  return currentData === undefined ? <QueryFallback {...fallbackProps} /> : children(currentData);
}
