import { ScenarioBriefingScreen } from '../../screens/Scenarios/ScenarioBriefing';
import { ScenarioFeedbackScreen } from '../../screens/Scenarios/ScenarioFeedback';
import { ScenarioRunnerScreen } from '../../screens/Scenarios/ScenarioRunner';
import type { ScreenGroup } from '../routes';

export type ScenarioRoutes = {
  ScenarioBriefing: { scenarioId: string };
  ScenarioRunner: { runId: string };
  ScenarioFeedback: { runId: string };
};

export const SCENARIO_SCREENS: ScreenGroup<ScenarioRoutes> = {
  ScenarioBriefing: ScenarioBriefingScreen,
  ScenarioRunner: ScenarioRunnerScreen,
  ScenarioFeedback: ScenarioFeedbackScreen,
};
