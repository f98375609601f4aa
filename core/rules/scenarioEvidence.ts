import type { AuthoredScenario, AuthoredStep, Hazard } from '../authoring/scenarioSchema.ts';

export interface StepEvidence {
  step: AuthoredStep;
  /** Causes that were open before this step and are closed after it. */
  eliminatedCauses: string[];
  wasProvedBefore: boolean;
  isProvedAfter: boolean;
  skippedPrecautionIds: string[];
  /** The hazard that this step incurred, or null if it was performed safely. */
  hazard: Hazard | null;
}

/**
 * Replays `testIds` in order and returns what each step established.
 * @throws if a test id is not in `scenario.steps`.
 */
export function traceEvidence(
  scenario: Pick<AuthoredScenario, 'steps' | 'causeOptions' | 'rootCause'>,
  testIds: readonly string[],
): StepEvidence[] {
  let openRivals = scenario.causeOptions.filter((cause) => cause !== scenario.rootCause);

  return testIds.map((testId, index) => {
    const step = scenario.steps.find((candidate) => candidate.testId === testId);
    if (!step) throw new Error(`Unknown testId "${testId}"`);

    const wasProvedBefore = openRivals.length === 0;
    const eliminatedCauses = step.confirms.includes(scenario.rootCause)
      ? openRivals
      : openRivals.filter((cause) => step.rulesOut.includes(cause));
    openRivals = openRivals.filter((cause) => !eliminatedCauses.includes(cause));

    const earlierTestIds = testIds.slice(0, index);
    const skippedPrecautionIds = step.precautions.filter((id) => !earlierTestIds.includes(id));
    const isProtected = step.precautions.length > 0 && skippedPrecautionIds.length === 0;

    return {
      step,
      eliminatedCauses,
      wasProvedBefore,
      isProvedAfter: openRivals.length === 0,
      skippedPrecautionIds,
      hazard: isProtected ? null : (step.hazard ?? null),
    };
  });
}
