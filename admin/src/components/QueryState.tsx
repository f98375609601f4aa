import { EmptyState, LoadingState } from '@droplight/app/src/components/molecules';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { hasFailureCode } from '../api/requestFailure';

interface QueryStateProps<Reply> {
  query: UseQueryResult<Reply>;
  children: (reply: Reply) => ReactNode;
}

/** Shows the loading or error state until `query` has data. A failed refresh keeps the data. */
export function QueryState<Reply>({ query, children }: QueryStateProps<Reply>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <LoadingState />;
  return (
    <div className="card" role="alert">
      <EmptyState
        icon={hasFailureCode(query.error, 'network_error') ? 'offline' : 'alert'}
        tone="danger"
        title="This didn't load"
        message={query.error.message}
        action={{ label: 'Try again', onPress: () => void query.refetch() }}
      />
    </div>
  );
}
