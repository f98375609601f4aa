import type { ScreenGroup } from '../routes';

export type ScenarioRoutes = {
  ScenarioRunner: { scenarioId: string };
};

// PLACEHOLDER
export const SCENARIO_SCREENS: ScreenGroup<ScenarioRoutes> = {
  ScenarioRunner: () => null,
};
