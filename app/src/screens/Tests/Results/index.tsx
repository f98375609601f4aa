import type { ReactElement } from 'react';
import { DoubleTapGuard } from '../../../components/atoms';
import { EmptyState, QueryView, TitleBar } from '../../../components/molecules';
import { ScreenLayout, ScreenScroll } from '../../../components/templates';
import type { ScreenProps } from '../../../navigation/routes';
import { testsApi, useGetAttemptQuery } from '../../../store/api/testsApi';
import { useAppSelector } from '../../../store/hooks';
import { selectIsWritePending } from '../../../store/queue/queueSlice';
import type { RootState } from '../../../store/types';
import { PendingResult } from './components/PendingResult';
import { ResultActions } from './components/ResultActions';
import { ReviewList } from './components/ReviewList';

/** Fetching a full test's result before its submit is sent would finalize it without the answers. */
function selectIsAwaitingScore(state: RootState, id: string): boolean {
  const isUnsent =
    id in state.attempts || selectIsWritePending(state, { kind: 'submitAttempt', id });
  return isUnsent && testsApi.endpoints.getAttempt.select(id)(state).data === undefined;
}

export function ResultsScreen({ navigation, route }: ScreenProps<'Results'>): ReactElement {
  const { attemptId } = route.params;
  const isAwaitingScore = useAppSelector((state) => selectIsAwaitingScore(state, attemptId));
  const attemptQuery = useGetAttemptQuery(attemptId, { skip: isAwaitingScore });
  const attempt = attemptQuery.currentData;
  const header = <TitleBar title="Results" closeLabel="Close results" onBack={navigation.goBack} />;

  if (attempt?.status === 'submitted') {
    const footer = (
      <DoubleTapGuard>
        <ResultActions attempt={attempt} />
      </DoubleTapGuard>
    );
    return (
      <ScreenLayout header={header} footer={footer}>
        <ReviewList attempt={attempt} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout header={header}>
      <ScreenScroll>
        {isAwaitingScore ? (
          <PendingResult />
        ) : (
          <QueryView query={attemptQuery}>
            {() => (
              <EmptyState
                icon="clipboard"
                title="This test has no score"
                message="It was not submitted."
                action={{ label: 'Go back', onPress: navigation.goBack }}
              />
            )}
          </QueryView>
        )}
      </ScreenScroll>
    </ScreenLayout>
  );
}
