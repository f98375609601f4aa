import { useState, type ReactElement } from 'react';
import { MenuRow, TitleBar } from '../../../components/molecules';
import { ScreenLayout, ScreenScroll } from '../../../components/templates';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetScenarioQuery } from '../../../store/api/scenariosApi';
import { FallbackScreen } from '../components/FallbackScreen';
import { RepairOrderCard } from '../components/RepairOrderCard';
import { ScoringSheet } from '../components/ScoringSheet';
import { StartControls } from './components/StartControls';

/** The repair order before a run starts. Reading it uses no allowance. */
export function ScenarioBriefingScreen({
  navigation,
  route,
}: ScreenProps<'ScenarioBriefing'>): ReactElement {
  const scenarioQuery = useGetScenarioQuery(route.params.scenarioId);
  const [isScoringOpen, setIsScoringOpen] = useState(false);
  const scenario = scenarioQuery.currentData;
  if (!scenario) return <FallbackScreen title="Repair order" query={scenarioQuery} />;

  const { title, lastSubmittedRunId, bestGrade } = scenario;
  return (
    <ScreenLayout
      header={<TitleBar title={title} onBack={navigation.goBack} />}
      footer={<StartControls scenario={scenario} />}
    >
      <ScreenScroll>
        <RepairOrderCard order={scenario} />
        <MenuRow
          icon="info"
          tone="info"
          title="How this is scored"
          detail="Pick tests, say why, then name the cause."
          onPress={() => setIsScoringOpen(true)}
        />
        {lastSubmittedRunId !== null && (
          <MenuRow
            icon="clipboard"
            tone="soft"
            title="See your last feedback"
            detail={bestGrade === null ? undefined : `Your best grade is ${bestGrade}.`}
            onPress={() => navigation.navigate('ScenarioFeedback', { runId: lastSubmittedRunId })}
          />
        )}
      </ScreenScroll>
      {isScoringOpen && <ScoringSheet onClose={() => setIsScoringOpen(false)} />}
    </ScreenLayout>
  );
}
