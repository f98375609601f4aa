import type { ReactElement } from 'react';
import { Button } from '../../../components/atoms';
import { TitleBar } from '../../../components/molecules';
import { ScreenLayout, ScreenScroll } from '../../../components/templates';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetRunQuery } from '../../../store/api/scenariosApi';
import { selectIsOnline } from '../../../store/connectionSlice';
import { useAppSelector } from '../../../store/hooks';
import { useGradePolling } from '../../shared/scenarios/useGradePolling';
import { FallbackScreen } from '../components/FallbackScreen';
import { GradedRunView } from './components/GradedRunView';
import { RetryGradeControls } from './components/RetryGradeControls';
import { UngradedRunView } from './components/UngradedRunView';

export function ScenarioFeedbackScreen({
  navigation,
  route,
}: ScreenProps<'ScenarioFeedback'>): ReactElement {
  const { runId } = route.params;
  const isOnline = useAppSelector(selectIsOnline);
  const runQuery = useGetRunQuery(runId, { refetchOnMountOrArgChange: true });
  const run = runQuery.currentData;
  useGradePolling(run);

  // The cached run is still `in_progress` if the reply to its submit was lost.
  if (!run || run.status === 'in_progress')
    return <FallbackScreen title="Feedback" query={runQuery} />;

  const footer =
    run.status === 'grade_failed' ? (
      <RetryGradeControls runId={runId} />
    ) : (
      <Button label="Done" variant="strong" onPress={navigation.goBack} />
    );
  return (
    <ScreenLayout
      header={<TitleBar title="Feedback" closeLabel="Close feedback" onBack={navigation.goBack} />}
      footer={footer}
    >
      <ScreenScroll>
        {run.status === 'graded' ? (
          <GradedRunView run={run} />
        ) : (
          <UngradedRunView run={run} isUnreachable={!isOnline || runQuery.error !== undefined} />
        )}
      </ScreenScroll>
    </ScreenLayout>
  );
}
