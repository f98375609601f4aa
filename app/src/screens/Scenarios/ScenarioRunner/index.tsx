import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetRunQuery } from '../../../store/api/scenariosApi';
import { FallbackScreen } from '../components/FallbackScreen';
import { OpenRunView } from './components/OpenRunView';

export function ScenarioRunnerScreen({
  navigation,
  route,
}: ScreenProps<'ScenarioRunner'>): ReactElement {
  const { runId } = route.params;
  const runQuery = useGetRunQuery(runId);
  const run = runQuery.currentData;
  const isSubmitted = run !== undefined && run.status !== 'in_progress';

  useEffect(() => {
    if (isSubmitted) navigation.replace('ScenarioFeedback', { runId });
  }, [isSubmitted, navigation, runId]);

  if (run?.status !== 'in_progress')
    return <FallbackScreen title="Repair order" query={runQuery} />;
  return <OpenRunView run={run} onBack={navigation.goBack} />;
}
