import type { ReactElement } from 'react';
import { Button } from '../../../../components/atoms';
import { EmptyState, InlineError } from '../../../../components/molecules';
import { toRequestError } from '../../../../services/requestError';
import { useGetRunHistoryInfiniteQuery } from '../../../../store/api/scenariosApi';
import { ScenarioFallback } from '../../components/ScenarioFallback';
import { RunList } from './RunList';

export function PastRuns({ onBrowse }: { onBrowse: () => void }): ReactElement {
  const historyQuery = useGetRunHistoryInfiniteQuery();
  const runs = historyQuery.data?.pages.flatMap((page) => page.runs);
  if (!runs) return <ScenarioFallback query={historyQuery} />;

  if (runs.length === 0) {
    return (
      <EmptyState
        icon="clipboard"
        title="No graded runs yet"
        message="Work a case and its feedback is kept here."
        action={{ label: 'Pick a case', onPress: onBrowse }}
      />
    );
  }
  return (
    <>
      <RunList runs={runs} />
      {historyQuery.isFetchNextPageError && (
        <InlineError message={toRequestError(historyQuery.error).message} />
      )}
      {historyQuery.hasNextPage && (
        <Button
          label="Show older runs"
          variant="outline"
          isLoading={historyQuery.isFetchingNextPage}
          onPress={() => void historyQuery.fetchNextPage()}
        />
      )}
    </>
  );
}
