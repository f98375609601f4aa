import type { AuthoredScenario, AuthoredStep } from '@droplight/core/authoring/scenarioSchema';
import { indexBy } from '@droplight/core/rules/collections';
import { readAllContent } from '../content/readContentFiles.ts';

export type ScenariosById = ReadonlyMap<string, AuthoredScenario>;

export function readScenarios(): ScenariosById {
  return indexBy(
    readAllContent().flatMap(({ scenarios }) => scenarios),
    ({ id }) => id,
  );
}

export function getScenario(scenarios: ScenariosById, scenarioId: string): AuthoredScenario {
  const scenario = scenarios.get(scenarioId);
  if (!scenario) throw new Error(`Unknown scenarioId "${scenarioId}".`);
  return scenario;
}

export function getStep(scenario: AuthoredScenario, testId: string): AuthoredStep {
  const step = scenario.steps.find((candidate) => candidate.testId === testId);
  if (!step) throw new Error(`Unknown testId "${testId}" in scenario "${scenario.id}".`);
  return step;
}
