import type { RunSummary, ScenarioSummary } from '@droplight/core/contract/scenarios';
import { isScenarioLocked } from '@droplight/core/rules/scenarioAccess';
import { useStackNavigation } from '../../../hooks/useStackNavigation';

interface ScenarioNavigation {
  /** Resumes the scenario's open run, or opens its repair order, or the Paywall if it is locked. */
  openScenario: (scenario: ScenarioSummary) => void;
  /** Opens the runner or the feedback, according to the run's status. */
  openRun: (run: RunSummary) => void;
  openPaywall: () => void;
}

export function useScenarioNavigation(): ScenarioNavigation {
  const navigation = useStackNavigation();
  const openPaywall = (): void => navigation.navigate('Paywall', { reason: 'cases' });
  return {
    openPaywall,
    openScenario(scenario) {
      const { id, openRunId } = scenario;
      if (openRunId) navigation.navigate('ScenarioRunner', { runId: openRunId });
      else if (isScenarioLocked(scenario)) openPaywall();
      else navigation.navigate('ScenarioBriefing', { scenarioId: id });
    },
    openRun({ id: runId, status }) {
      navigation.navigate(status === 'in_progress' ? 'ScenarioRunner' : 'ScenarioFeedback', {
        runId,
      });
    },
  };
}
