import type { AuthoredScenario, AuthoredStep } from '@droplight/core/authoring/scenarioSchema';
import type { CompletedRun } from '@droplight/core/rules/runReview';
import { getStep } from '@droplight/server/features/grading/scenarioFiles';

export type WriteReason = (scenario: AuthoredScenario, step: AuthoredStep) => string;

function buildRun(
  scenario: AuthoredScenario,
  testIds: readonly string[],
  writeReason: WriteReason,
): CompletedRun {
  const stepsTaken = testIds.map((testId) => ({
    testId,
    justification: writeReason(scenario, getStep(scenario, testId)),
  }));
  return { scenario, stepsTaken, chosenCause: scenario.rootCause };
}

export function listExpertRuns(
  scenario: AuthoredScenario,
  writeReason: WriteReason,
): CompletedRun[] {
  return scenario.expertPaths.map((path) => buildRun(scenario, path, writeReason));
}

export function listUntestedRuns(scenario: AuthoredScenario): CompletedRun[] {
  return [{ scenario, stepsTaken: [], chosenCause: scenario.rootCause }];
}

export function listWrongCauseRuns(
  scenario: AuthoredScenario,
  writeReason: WriteReason,
): CompletedRun[] {
  const run = buildRun(scenario, scenario.expertPaths[0] ?? [], writeReason);
  return scenario.causeOptions
    .filter((cause) => cause !== scenario.rootCause)
    .map((chosenCause) => ({ ...run, chosenCause }));
}

/** Each run starts with a dangerous test, before any precaution, and then follows an expert path. */
export function listDangerousRuns(
  scenario: AuthoredScenario,
  writeReason: WriteReason,
): CompletedRun[] {
  return scenario.steps
    .filter(({ hazard }) => hazard?.severity === 'dangerous')
    .map(({ testId }) =>
      buildRun(scenario, [...new Set([testId, ...(scenario.expertPaths[0] ?? [])])], writeReason),
    );
}

/** Runs every test in the authored order, in reverse, and with the weakest evidence first. */
export function listExhaustiveRuns(scenario: AuthoredScenario): CompletedRun[] {
  const { steps, causeOptions } = scenario;
  const getStrength = ({ confirms, rulesOut }: AuthoredStep): number =>
    confirms.length > 0 ? causeOptions.length : rulesOut.length;
  const orders = [
    steps,
    steps.toReversed(),
    steps.toSorted((a, b) => getStrength(a) - getStrength(b)),
  ];
  return orders.map((order) =>
    buildRun(
      scenario,
      order.map(({ testId }) => testId),
      () => '',
    ),
  );
}
